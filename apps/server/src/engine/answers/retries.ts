import { isRefinement, takesPlaceOf, type Answer } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { releaseBelongings } from './belongings.ts';
import { findBookmark, findSnapshot, removeBookmark, saveBookmark } from './bookmarks.ts';
import { recordAnswer } from './changes.ts';
import { moveLinks } from './share-links.ts';
import { deleteAnswers, findAnswer, parseAnswer } from './store.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** Retries that have not taken the earlier answer's place. They are in no history and on no feed. */
    retries: { answer_id: string; earlier_id: string };
  }
}

export const unlistedIds = (db: Database) => db.selectFrom('retries').select('answer_id');

export async function noteRetry(trx: Database, id: string, earlierId: string): Promise<void> {
  await trx.insertInto('retries').values({ answer_id: id, earlier_id: earlierId }).execute();
}

/** The answer that this retry is, or was, to replace. */
export async function earlierIdOf(db: Database, id: string): Promise<string | undefined> {
  const row = await db.selectFrom('retries').select('earlier_id').where('answer_id', '=', id).executeTakeFirst();
  return row?.earlier_id;
}

async function moveFollowUps(trx: Database, userId: string, fromId: string, parentId: string): Promise<void> {
  const rows = await trx.selectFrom('answers').select(['user_id', 'body']).where('parent_id', '=', fromId).execute();
  for (const row of rows.filter(({ user_id }) => user_id === userId)) {
    const followUp = parseAnswer(row.body);
    const moved = { ...followUp, request: { ...followUp.request, parentId } };
    await trx
      .updateTable('answers')
      .set({ parent_id: parentId, body: JSON.stringify(moved) })
      .where('id', '=', moved.id)
      .execute();
    if (moved.status !== 'streaming' && !(await earlierIdOf(trx, moved.id))) await recordAnswer(trx, userId, moved);
  }
}

/** The earlier answer goes with every other try at it, since they hold its question too. */
async function supersede(trx: Database, userId: string, earlierId: string, id: string): Promise<void> {
  const tries = await trx.deleteFrom('retries').where('earlier_id', '=', earlierId).returning('answer_id').execute();
  await moveFollowUps(trx, userId, earlierId, id);
  await deleteAnswers(trx, userId, [earlierId, ...tries.map((row) => row.answer_id).filter((other) => other !== id)]);
}

/** A refined text is the same piece of writing, so it keeps its link and its bookmark. */
async function handOver(trx: Database, userId: string, earlierId: string, answer: Answer): Promise<void> {
  await moveLinks(trx, userId, earlierId, answer.id);
  const savedAt = (await findBookmark(trx, userId, earlierId))?.saved_at;
  if (!savedAt) return;
  await removeBookmark(trx, { userId }, earlierId);
  await saveBookmark(trx, { userId }, answer, new Date(savedAt));
}

/** Call in the transaction that stores a finished answer. A retry may delete another here, so scrub after it. */
export async function enterHistory(trx: Database, userId: string, answer: Answer): Promise<void> {
  const earlierId = answer.request.retryOf ? await earlierIdOf(trx, answer.id) : undefined;
  if (earlierId) {
    const refines = isRefinement(answer.request);
    const listed = (await findAnswer(trx, earlierId))?.answer;
    const earlier = listed ?? (refines ? await findSnapshot(trx, userId, earlierId) : undefined);
    if (earlier && !takesPlaceOf(answer, earlier)) return;
    if (refines) await handOver(trx, userId, earlierId, answer);
    await supersede(trx, userId, earlierId, answer.id);
  }
  await recordAnswer(trx, userId, answer);
}

/** A retry that replaced nothing is kept only for a reader who has yet to learn how it ended. */
export async function dropRetriesBefore(db: Database, instant: string): Promise<boolean> {
  const dropped = await db
    .deleteFrom('answers')
    .where('id', 'in', unlistedIds(db))
    .where('status', '!=', 'streaming')
    .where('created_at', '<', instant)
    .returning(['id', 'user_id'])
    .execute();
  for (const { id, user_id } of dropped) await releaseBelongings(db, user_id, [id]);
  return dropped.length > 0;
}
