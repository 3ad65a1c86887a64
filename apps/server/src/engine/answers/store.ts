import type { Answer } from '@visual-ai-answer/contract';
import { prepared } from '../../base/db/prepared.ts';
import type { Database, Tables } from '../../base/db/tables.ts';
import { releaseBelongings } from './belongings.ts';
import { recordErased } from './changes.ts';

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

const answerById = prepared((db, { id }: { id: string }) =>
  db.selectFrom('answers').select(['user_id', 'parent_id', 'last_event_id', 'withdrawn', 'body']).where('id', '=', id),
);

export async function findAnswer(db: Database, id: string): Promise<StoredAnswer | undefined> {
  const [row] = (await answerById(db, { id })).rows;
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

const newestCached = prepared((db, { cacheKey, now }: { cacheKey: string; now: string }) =>
  db
    .selectFrom('answers')
    .select('body')
    .where('cache_key', '=', cacheKey)
    .where('expires_at', '>', now)
    .orderBy('created_at', 'desc')
    .limit(1),
);

export async function findCached(db: Database, cacheKey: string, now: Date): Promise<Answer | undefined> {
  const [row] = (await newestCached(db, { cacheKey, now: now.toISOString() })).rows;
  return row && parseAnswer(row.body);
}

const insertRow = prepared((db, row: Omit<Tables['answers'], 'cache_key' | 'expires_at'>) =>
  db
    .insertInto('answers')
    .values(row)
    .onConflict((conflict) => conflict.doNothing()),
);

/** False when the id is taken, as when two servers get the same request at once. */
export async function insertAnswer(trx: Database, userId: string, answer: Answer): Promise<boolean> {
  const { request } = answer;
  const { numAffectedRows } = await insertRow(trx, {
    id: answer.id,
    user_id: userId,
    thread_id: answer.threadId,
    parent_id: (request.kind === 'ask' && request.parentId) || null,
    status: answer.status,
    created_at: answer.createdAt,
    last_event_id: 0,
    withdrawn: '[]',
    body: JSON.stringify(answer),
  });
  return numAffectedRows === 1n;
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

/** Deletes those of the answers that are the user's, with their event logs. Their bookmarks stay. */
export async function deleteAnswers(trx: Database, userId: string, ids: string[]): Promise<void> {
  // Given the user as well, SQLite would walk that user's whole history instead of looking up the ids.
  const rows = await trx.selectFrom('answers').select(['id', 'user_id']).where('id', 'in', ids).execute();
  const owned = rows.filter((row) => row.user_id === userId).map((row) => row.id);
  if (owned.length === 0) return;
  await trx.deleteFrom('answers').where('id', 'in', owned).execute();
  await recordErased(trx, userId, owned);
  await releaseBelongings(trx, userId, owned);
}
