import { syncLimits, type Operation } from '@visual-ai-answer/contract';
import type { Parts } from './parts.ts';
import { shelves } from './store/shelf.ts';

/** Naming each id also covers a request that is still on its way to the server. */
function eraseOperations(ids: string[], threadId?: string): Operation[] {
  const size = syncLimits.idsPerOperation;
  return Array.from({ length: Math.ceil(ids.length / size) }, (_, index) => ({
    type: 'erase',
    threadId,
    answerIds: ids.slice(index * size, (index + 1) * size),
  }));
}

export function createHistory({ store, open, streams, sync }: Parts) {
  return {
    removeThread(threadId: string): Promise<void> {
      return sync.submit(async (sql) => {
        const ids = await shelves.history.turnIds(sql, threadId);
        streams.drop(ids);
        await store.remove(sql, 'history', ids);
        await open.reload(sql, ids);
        return eraseOperations(ids, threadId);
      });
    },

    /** Bookmarks stay. */
    clear(): Promise<void> {
      return sync.submit(async (sql) => {
        const unsynced = await shelves.history.unsyncedIds(sql);
        streams.drop();
        await store.clear(sql, 'history');
        await open.reloadAll(sql);
        return [{ type: 'clear' }, ...eraseOperations(unsynced)];
      });
    },
  };
}
