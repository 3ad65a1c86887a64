import type { SyncList } from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import type { Environment } from '../environment.ts';
import { openDatabase, type Sql } from './database.ts';
import { createScrubber } from './scrub.ts';
import { listTables, type Content, type Guard, type ListedAnswer } from './list-tables.ts';
import { loadValues } from './values.ts';

export type Store = Awaited<ReturnType<typeof openStore>>;

const CLOCK = 'device:clockOffset';
/** A reply's time is late by its journey, so a small difference says nothing about the clock. */
const CLOCK_TOLERANCE_MS = 5_000;
const isDraft = (key: string) => key.startsWith('draft:');

/** The device's copy of the account. Screens read it; the network only fills it. */
export async function openStore(env: Environment) {
  const database = await openDatabase(env.database);
  const values = await loadValues(database, env.monitor);
  const scrubber = createScrubber(env, database, values);
  /** Rises with every change to a list, which tells its screens to read it again. */
  const versions = createStore<Record<SyncList, number>>(() => ({ history: 0, saved: 0 }));
  const changed = (list: SyncList) => versions.setState((state) => ({ [list]: state[list] + 1 }));

  /** The server's time, so that a wrong clock on the device neither misplaces an entry nor prolongs the cache. */
  const now = () => env.now() + (values.get<number>(CLOCK) ?? 0);

  async function put(sql: Sql, list: SyncList, items: ListedAnswer[]): Promise<void> {
    if (items.length === 0) return;
    await listTables[list].put(sql, items);
    changed(list);
  }

  async function clear(sql: Sql, list: SyncList): Promise<void> {
    await listTables[list].clear(sql);
    await scrubber.afterDeleting(sql, 'all');
    if (list === 'history') {
      await values.removeIn(sql, isDraft);
      env.photoFiles.emptyCaches().catch(env.monitor.error);
    }
    changed(list);
  }

  return {
    ...database,
    values,
    versions,
    changed,
    put,
    clear,
    now,
    scrub: scrubber.now,

    async setClock(sql: Sql, serverTime: number): Promise<void> {
      if (Math.abs(serverTime - now()) > CLOCK_TOLERANCE_MS) await values.setIn(sql, CLOCK, serverTime - env.now());
    },

    async remove(sql: Sql, list: SyncList, ids: string[], guard?: Guard): Promise<void> {
      if (!(await listTables[list].remove(sql, ids, guard))) return;
      changed(list);
      await scrubber.afterDeleting(sql, 'some');
      if (list === 'history') await values.removeIn(sql, (key) => isDraft(key) && ids.some((id) => key.endsWith(id)));
    },

    /** Stores newer content for an answer, wherever it is kept. One that was deleted meanwhile stays deleted. */
    async update(sql: Sql, content: Content, guard?: Guard): Promise<void> {
      if (await listTables.history.update(sql, content, guard)) changed('history');
      else if (guard) return;
      if (content.answer.status !== 'streaming' && (await listTables.saved.update(sql, content))) changed('saved');
    },

    async wipe(sql: Sql): Promise<void> {
      await clear(sql, 'history');
      await clear(sql, 'saved');
      for (const table of ['outbox', 'feed_items', 'hidden_threads']) await sql(`DELETE FROM ${table}`);
      await values.removeIn(sql, (key) => !key.startsWith('device:'));
    },
  };
}
