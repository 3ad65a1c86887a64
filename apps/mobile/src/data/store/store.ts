import type { SyncList } from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import type { Environment } from '../environment.ts';
import { openDatabase, type Sql } from './database.ts';
import { shelves, type Shelved } from './shelf.ts';
import { loadValues } from './values.ts';

export type Store = Awaited<ReturnType<typeof openStore>>;

/** The device's copy of the account. Screens read it; the network only fills it. */
export async function openStore(env: Environment) {
  const database = await openDatabase(env.database);
  const values = await loadValues(database, env.monitor);
  /** Rises with every change to a list, which tells its screens to read it again. */
  const versions = createStore<Record<SyncList, number>>(() => ({ history: 0, saved: 0 }));
  const changed = (list: SyncList) => versions.setState((state) => ({ [list]: state[list] + 1 }));

  async function put(sql: Sql, list: SyncList, items: Shelved[]): Promise<void> {
    await shelves[list].put(sql, items);
    if (items.length > 0) changed(list);
  }

  async function clear(sql: Sql, list: SyncList): Promise<void> {
    await shelves[list].clear(sql);
    if (list === 'history') {
      await values.removeIn(sql, (key) => key.startsWith('draft:'));
      env.photoFiles.emptyCaches().catch(env.monitor.error);
    }
    changed(list);
  }

  return {
    ...database,
    values,
    versions,
    put,
    clear,

    /** The server's time, so that a wrong clock on the device neither misplaces an entry nor prolongs the cache. */
    now: () => env.now() + (values.get<number>('device:clockOffset') ?? 0),
    setClock: (sql: Sql, serverTime: number) => values.setIn(sql, 'device:clockOffset', serverTime - env.now()),

    async remove(sql: Sql, list: SyncList, ids: string[]): Promise<void> {
      if (ids.length === 0) return;
      await shelves[list].remove(sql, ids);
      changed(list);
    },

    /** Stores newer content for an answer, wherever it is kept. One that was deleted meanwhile stays deleted. */
    async update(sql: Sql, content: Pick<Shelved, 'answer' | 'lastEventId'>, lists: SyncList[]): Promise<void> {
      for (const list of lists) {
        const stored = await shelves[list].get(sql, content.answer.id);
        if (stored) await put(sql, list, [{ at: stored.at, synced: stored.synced, ...content }]);
      }
    },

    async wipe(sql: Sql): Promise<void> {
      await clear(sql, 'history');
      await clear(sql, 'saved');
      await sql('DELETE FROM outbox');
      await values.removeIn(sql, (key) => !key.startsWith('device:'));
    },
  };
}
