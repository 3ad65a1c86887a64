import { inThreadOrder, linkOf } from '@visual-ai-answer/contract';
import { sql } from 'kysely';
import type { Database } from '../../base/db/tables.ts';
import { unlistedIds } from '../../engine/answers/retries.ts';
import { parseAnswer } from '../../engine/answers/store.ts';
import { olderThan, pageOf, type PageQuery } from '../../base/db/paging.ts';

function ownedBy(db: Database, userId: string) {
  return db.selectFrom('answers').where('answers.user_id', '=', userId);
}

/** One item for each thread, under the title of its first turn and the id, time and status of its latest. */
export async function listHistory(db: Database, userId: string, { limit, cursor }: PageQuery) {
  const latest = await ownedBy(db, userId)
    .select(['id', 'thread_id', 'status', 'created_at'])
    .where('id', 'not in', unlistedIds(db))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('answers as later')
            .select('later.id')
            .whereRef('later.user_id', '=', 'answers.user_id')
            .whereRef('later.thread_id', '=', 'answers.thread_id')
            .where('later.id', 'not in', unlistedIds(db))
            .where(sql<boolean>`(later.created_at, later.id) > (answers.created_at, answers.id)`),
        ),
      ),
    )
    .where(olderThan(cursor, 'created_at', 'id'))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  if (latest.length === 0) return pageOf([], limit);

  const threadIds = latest.map((row) => row.thread_id);
  const rows = await ownedBy(db, userId)
    .select('body')
    .where('thread_id', 'in', threadIds)
    .where('id', 'not in', unlistedIds(db))
    .execute();
  const answers = rows.map((row) => parseAnswer(row.body)).toSorted((a, b) => a.createdAt.localeCompare(b.createdAt));
  const threads = Map.groupBy(answers, (answer) => answer.threadId);
  const items = latest.map(({ id, thread_id: threadId, status, created_at: createdAt }) => {
    const thread = inThreadOrder((threads.get(threadId) ?? []).map((turn) => ({ ...turn, ...linkOf(turn) })));
    const turns = thread.map((turn) => ({ id: turn.id, title: turn.title, status: turn.status }));
    return {
      id,
      answerId: id,
      threadId,
      kind: thread[0]?.request.kind,
      title: thread[0]?.title,
      status,
      createdAt,
      turns,
    };
  });
  return pageOf(items, limit);
}

export async function turnIds(db: Database, userId: string, threadId: string): Promise<string[]> {
  const rows = await ownedBy(db, userId).select('id').where('thread_id', '=', threadId).execute();
  return rows.map((row) => row.id);
}

/** What a device meant by "all" when it cleared: every answer asked until then, and every one it had seen. */
export async function idsKnownAt(db: Database, userId: string, at: Date, revision: number): Promise<string[]> {
  const seen = db
    .selectFrom('changes')
    .select('item_id')
    .where('changes.user_id', '=', userId)
    .where('list', '=', 'history')
    .where('revision', '<=', revision);
  const rows = await ownedBy(db, userId)
    .select('id')
    .where((eb) => eb('created_at', '<=', at.toISOString()).or('id', 'in', seen))
    .execute();
  return rows.map((row) => row.id);
}

/** Clearing history also withdraws the links to answers that only a bookmark still holds. */
export async function withdrawLinks(trx: Database, userId: string, madeUntil: Date): Promise<void> {
  await trx
    .deleteFrom('shares')
    .where('user_id', '=', userId)
    .where('created_at', '<=', madeUntil.toISOString())
    .execute();
}
