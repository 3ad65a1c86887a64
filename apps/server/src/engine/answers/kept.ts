import { linkOf, type Answer } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { findSnapshot } from './bookmarks.ts';
import { recordAnswer, updateSnapshot } from './changes.ts';
import { unlistedIds } from './retries.ts';
import { findAnswer } from './store.ts';

const THREAD_TURNS = 100;

/** A user's answer as it is stored in History, or else in Saved. */
export async function findKept(db: Database, userId: string, id: string): Promise<Answer | undefined> {
  const stored = await findAnswer(db, id);
  return stored?.userId === userId ? stored.answer : findSnapshot(db, userId, id);
}

/** Replaces a finished answer wherever it is kept. It then no longer answers its request from the cache. */
export async function storeKept(trx: Database, userId: string, answer: Answer): Promise<void> {
  const { numUpdatedRows } = await trx
    .updateTable('answers')
    .set({ cache_key: null, status: answer.status, body: JSON.stringify(answer) })
    .where('id', '=', answer.id)
    .where('user_id', '=', userId)
    .where('status', '!=', 'streaming')
    .where('id', 'not in', unlistedIds(trx))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return updateSnapshot(trx, userId, answer);
  await trx.deleteFrom('answer_events').where('answer_id', '=', answer.id).execute();
  await recordAnswer(trx, userId, answer);
}

/** The latest turns up to and including this one, oldest first. Empty if the user has no such answer. */
export async function threadUpTo(db: Database, userId: string, lastId: string): Promise<Answer[]> {
  const turns = new Map<string, Answer>();
  for (let id: string | null | undefined = lastId; id && !turns.has(id) && turns.size < THREAD_TURNS;) {
    const turn = await findKept(db, userId, id);
    if (!turn) break;
    // A follow-up takes over its thread's sources, and would publish them as the server's own.
    turns.set(id, turn.unverified ? { ...turn, sources: [] } : turn);
    id = linkOf(turn).parentId;
  }
  return [...turns.values()].reverse();
}
