import type { Answer } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { recordAnswer, recordErased } from './changes.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    answers: {
      id: string;
      user_id: string;
      thread_id: string;
      parent_id: string | null;
      status: Answer['status'];
      created_at: string;
      /** Set only while the answer may be served from the cache. */
      cache_key: string | null;
      expires_at: string | null;
      last_event_id: number;
      /** JSON: the ids of blocks that were sent and then removed. */
      withdrawn: string;
      /** JSON: the Answer. It has no content until it is finished. */
      body: string;
    };
  }
}

const THREAD_TURNS = 100;
const IDS_PER_QUERY = 500;

export interface StoredAnswer {
  userId: string;
  answer: Answer;
  parentId: string | null;
  lastEventId: number;
  withdrawn: string[];
}

export function parseAnswer(body: string): Answer {
  return JSON.parse(body) as Answer;
}

export async function findAnswer(db: Database, id: string): Promise<StoredAnswer | undefined> {
  const row = await db
    .selectFrom('answers')
    .select(['user_id', 'parent_id', 'last_event_id', 'withdrawn', 'body'])
    .where('id', '=', id)
    .executeTakeFirst();
  return (
    row && {
      userId: row.user_id,
      answer: parseAnswer(row.body),
      parentId: row.parent_id,
      lastEventId: row.last_event_id,
      withdrawn: JSON.parse(row.withdrawn) as string[],
    }
  );
}

export async function findCached(db: Database, cacheKey: string, now: Date): Promise<Answer | undefined> {
  const row = await db
    .selectFrom('answers')
    .select('body')
    .where('cache_key', '=', cacheKey)
    .where('expires_at', '>', now.toISOString())
    .orderBy('created_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && parseAnswer(row.body);
}

/** The latest turns up to and including `last`, oldest first. */
export async function threadUpTo(db: Database, last: StoredAnswer): Promise<Answer[]> {
  const turns: Answer[] = [];
  let turn: StoredAnswer | undefined = last;
  while (turn?.userId === last.userId && turns.unshift(turn.answer) < THREAD_TURNS) {
    turn = turn.parentId ? await findAnswer(db, turn.parentId) : undefined;
  }
  return turns;
}

/** False when the id is taken, as when two servers get the same request at once. */
export async function insertAnswer(trx: Database, userId: string, answer: Answer): Promise<boolean> {
  const { request } = answer;
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('answers')
    .values({
      id: answer.id,
      user_id: userId,
      thread_id: answer.threadId,
      parent_id: request.kind === 'ask' ? request.parentId : null,
      status: answer.status,
      created_at: answer.createdAt,
      last_event_id: 0,
      withdrawn: '[]',
      body: JSON.stringify(answer),
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export interface Ending extends Omit<StoredAnswer, 'parentId'> {
  cacheKey?: string;
}

/** False when the answer has been erased or finished meanwhile: it is then left alone. */
export async function storeEnding(trx: Database, ending: Ending): Promise<boolean> {
  const { answer } = ending;
  const { numUpdatedRows } = await trx
    .updateTable('answers')
    .set({
      status: answer.status,
      cache_key: answer.expiresAt ? ending.cacheKey : null,
      expires_at: answer.expiresAt,
      last_event_id: ending.lastEventId,
      withdrawn: JSON.stringify(ending.withdrawn),
      body: JSON.stringify(answer),
    })
    .where('id', '=', answer.id)
    .where('status', '=', 'streaming')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;
  await trx.deleteFrom('running_answers').where('answer_id', '=', answer.id).execute();
  return true;
}

/** Stores a user's edit of a finished answer, which then no longer answers its request from the cache. */
export async function storeEdit(trx: Database, userId: string, answer: Answer): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('answers')
    .set({ cache_key: null, body: JSON.stringify(answer) })
    .where('id', '=', answer.id)
    .where('user_id', '=', userId)
    .where('status', '!=', 'streaming')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;
  await trx.deleteFrom('answer_events').where('answer_id', '=', answer.id).execute();
  await recordAnswer(trx, userId, answer);
  return true;
}

/** Deletes the given answers of a user, or all of them, with their event logs. Returns the ids that were there. */
export async function deleteAnswers(trx: Database, userId: string, ids?: string[]): Promise<string[]> {
  const owned = trx.deleteFrom('answers').where('user_id', '=', userId).returning('id');
  const rows = ids ? [] : await owned.execute();
  for (let start = 0; ids && start < ids.length; start += IDS_PER_QUERY) {
    rows.push(...(await owned.where('id', 'in', ids.slice(start, start + IDS_PER_QUERY)).execute()));
  }
  const deleted = rows.map(({ id }) => id);
  await recordErased(trx, userId, deleted);
  return deleted;
}
