import type { Answer, SyncList } from '@visual-ai-answer/contract';
import { prepared } from '../../base/db/prepared.ts';
import type { Database } from '../../base/db/tables.ts';
import { advanceTimeline } from './timeline.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    revisions: { user_id: string; revision: number };
    /** One row per item, at the revision of its latest change. It holds no content. */
    changes: { user_id: string; list: SyncList; item_id: string; revision: number; deleted: 0 | 1 };
  }
}

const ROWS_PER_INSERT = 500;

const addRevisions = prepared((db, { userId, count }: { userId: string; count: number }) =>
  db
    .insertInto('revisions')
    .values({ user_id: userId, revision: count })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet((eb) => ({ revision: eb('revisions.revision', '+', count) })),
    )
    .returning('revision'),
);

/**
 * Reserves `count` revisions and returns the last. The counter's row stays locked until the transaction ends,
 * so a user's revisions become visible in order, however many servers write.
 */
async function reserveRevisions(trx: Database, userId: string, count: number): Promise<number> {
  return (await addRevisions(trx, { userId, count })).rows[0]?.revision ?? count;
}

/** Makes the user's other writers wait for this transaction. Take it before any other row, or two can deadlock. */
export async function lockUser(trx: Database, userId: string): Promise<void> {
  await reserveRevisions(trx, userId, 0);
}

/** Locks the user for a change that is not on the feed, so that a device which saw it notices if a restore undoes it. */
export async function takeRevision(trx: Database, userId: string): Promise<void> {
  await advanceTimeline(trx, userId, await reserveRevisions(trx, userId, 1));
}

/** Puts items on the user's sync feed, and returns the revision of the last. */
export async function recordChanges(
  trx: Database,
  userId: string,
  { list, ids, deleted }: { list: SyncList; ids: string[]; deleted: boolean },
): Promise<number> {
  const last = await reserveRevisions(trx, userId, ids.length);
  await advanceTimeline(trx, userId, last);
  const rows = ids.map((id, index) => ({
    user_id: userId,
    list,
    item_id: id,
    revision: last - ids.length + index + 1,
    deleted: deleted ? (1 as const) : (0 as const),
  }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await trx
      .insertInto('changes')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'list', 'item_id']).doUpdateSet((eb) => ({
          revision: eb.ref('excluded.revision'),
          deleted: eb.ref('excluded.deleted'),
        })),
      )
      .execute();
  }
  return last;
}

/** Call in the transaction that stores a finished or edited answer. Its bookmark follows it. */
export async function recordAnswer(trx: Database, userId: string, answer: Answer): Promise<void> {
  await recordChanges(trx, userId, { list: 'history', ids: [answer.id], deleted: false });
  await updateSnapshot(trx, userId, answer);
}

export async function updateSnapshot(trx: Database, userId: string, answer: Answer): Promise<void> {
  const { numUpdatedRows } = await trx
    .updateTable('bookmarks')
    .set({ snapshot: JSON.stringify(answer) })
    .where('user_id', '=', userId)
    .where('answer_id', '=', answer.id)
    .where('snapshot', 'is not', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await recordChanges(trx, userId, { list: 'saved', ids: [answer.id], deleted: false });
}

export async function recordErased(trx: Database, userId: string, ids: string[]): Promise<void> {
  if (ids.length > 0) await recordChanges(trx, userId, { list: 'history', ids: [...new Set(ids)], deleted: true });
}

const historyChange = prepared((db, { userId, id }: { userId: string; id: string }) =>
  db
    .selectFrom('changes')
    .select('deleted')
    .where('user_id', '=', userId)
    .where('list', '=', 'history')
    .where('item_id', '=', id),
);

/** An erased id is never used again, so a request that arrives late cannot bring its answer back. */
export async function wasErased(db: Database, userId: string, id: string): Promise<boolean> {
  return (await historyChange(db, { userId, id })).rows[0]?.deleted === 1;
}
