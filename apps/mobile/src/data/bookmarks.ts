import { settled } from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import type { Parts } from './parts.ts';
import { listTables, type ListedAnswer } from './store/list-tables.ts';

export async function createBookmarks({ env, store, open, sync }: Parts) {
  const readIds = async () => new Set(await store.run(listTables.saved.ids));
  /** A tap changes this set before the disk or the server hears of it. */
  const ids = createStore<ReadonlySet<string>>(() => new Set());
  let writes = 0;

  async function refreshIds(): Promise<void> {
    const stored = await readIds();
    if (writes === 0) ids.setState(stored, true);
  }

  async function change(id: string, saved: boolean, write: Parameters<typeof sync.submit>[0]): Promise<void> {
    ids.setState((current) => new Set(saved ? [...current, id] : [...current].filter((each) => each !== id)), true);
    writes++;
    try {
      await sync.submit(write);
    } finally {
      writes--;
      await refreshIds();
    }
  }

  await refreshIds();
  store.versions.subscribe((now, before) => {
    if (now.saved !== before.saved && writes === 0) refreshIds().catch(env.monitor.error);
  });

  function restore({ answer, at }: ListedAnswer): Promise<void> {
    return change(answer.id, true, async (sql) => {
      await store.put(sql, 'saved', [{ answer, at }]);
      await open.reload(sql, open.get(answer.id) === null ? [answer.id] : []);
      return [{ type: 'save', answer, savedAt: new Date(at).toISOString() }];
    });
  }

  return {
    ids,

    /** An answer that is still streaming is saved as it stands, and its bookmark follows it to the end. */
    save(id: string): Promise<void> {
      return change(id, true, async (sql) => {
        const shown = await open.load(sql, id);
        if (!shown) return [];
        const { problem, setback, ...content } = shown;
        const answer = settled(content);
        await store.put(sql, 'saved', [{ answer, at: store.now() }]);
        return [{ type: 'save', answer }];
      });
    },

    /** Resolves to a function that undoes it. The snapshot lives on only in that function. */
    async remove(id: string): Promise<() => Promise<void>> {
      let removed: ListedAnswer | undefined;
      await change(id, false, async (sql) => {
        removed = await listTables.saved.get(sql, id);
        await store.remove(sql, 'saved', [id]);
        return removed ? [{ type: 'unsave', answerId: id }] : [];
      });
      return async () => removed && restore(removed);
    },
  };
}
