import { syncListSchema, type SyncList } from '@visual-ai-answer/contract';
import type { Parts } from './parts.ts';
import { listTables, type Entry } from './store/list-tables.ts';

export const ENTRIES_PER_PAGE = 40;
const IDLE_MS = 300;

export interface Listing {
  entries: Entry[];
  /** The list's version when it was read. */
  version: number;
}

/** Reads History and Saved, and keeps the top of each in memory so that its screen opens with its rows. */
export function createLists({ env, store }: Parts) {
  const tops = new Map<SyncList, Listing>();
  const versionOf = (list: SyncList) => store.versions.getState()[list];
  const top = (list: SyncList) => (tops.get(list)?.version === versionOf(list) ? tops.get(list) : undefined);
  let cancel: (() => void) | undefined;

  function read(list: SyncList, limit: number, search?: string): Promise<Listing> {
    return store.run(async (sql) => ({
      entries: await listTables[list].entries(sql, limit, search),
      version: versionOf(list),
    }));
  }

  function readTopsWhenIdle(): void {
    cancel?.();
    cancel = env.later(IDLE_MS, () => {
      for (const list of syncListSchema.options.filter((each) => !top(each))) {
        read(list, ENTRIES_PER_PAGE).then((listing) => tops.set(list, listing), env.monitor.error);
      }
    });
  }

  store.versions.subscribe(readTopsWhenIdle);
  readTopsWhenIdle();
  return { read, top };
}
