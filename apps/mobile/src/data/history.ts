import { syncLimits, type Operation } from '@visual-ai-answer/contract';
import type { Parts } from './parts.ts';
import { listTables } from './store/list-tables.ts';

/** Naming each id also covers a request that is still on its way to the server. */
function eraseOperations(ids: string[], threadId?: string): Operation[] {
  const size = syncLimits.idsPerOperation;
  return Array.from({ length: Math.ceil(ids.length / size) }, (_, index) => ({
    type: 'erase',
    threadId,
    answerIds: ids.slice(index * size, (index + 1) * size),
  }));
}

/** A little longer than Undo is offered. */
const UNDO_MS = 6_000;

export function createHistory({ env, store, open, streams, sync }: Parts) {
  function removeThread(threadId: string): Promise<void> {
    return sync.submit(async (sql) => {
      const ids = await listTables.history.turnIds(sql, threadId);
      streams.drop(ids);
      await store.remove(sql, 'history', ids);
      await sql('DELETE FROM hidden_threads WHERE id = ?', threadId);
      await open.reload(sql, ids);
      return eraseOperations(ids, threadId);
    });
  }

  async function changeHidden(statement: string, threadId: string): Promise<void> {
    await store.run((sql) => sql(statement, threadId));
    store.changed('history');
  }

  return {
    removeThread,

    /** Deleting is final, so the thread is only hidden at first. Resolves to a function that undoes it. */
    async removeThreadSoon(threadId: string): Promise<() => Promise<void>> {
      await changeHidden('REPLACE INTO hidden_threads VALUES (?)', threadId);
      const cancel = env.later(UNDO_MS, () => void removeThread(threadId).catch(env.monitor.error));
      return () => {
        cancel();
        return changeHidden('DELETE FROM hidden_threads WHERE id = ?', threadId);
      };
    },

    /** Ends the wait for Undo: when the app leaves the screen, starts again or signs out. */
    async removeHidden(): Promise<void> {
      const hidden = await store.run((sql) => sql<{ id: string }>('SELECT id FROM hidden_threads'));
      for (const { id } of hidden) await removeThread(id);
    },

    /** Bookmarks stay. */
    clear(): Promise<void> {
      return sync.submit(async (sql) => {
        const unsynced = await listTables.history.unsyncedIds(sql);
        streams.drop();
        await store.clear(sql, 'history');
        await open.reloadAll(sql);
        return [{ type: 'clear' }, ...eraseOperations(unsynced)];
      });
    },
  };
}
