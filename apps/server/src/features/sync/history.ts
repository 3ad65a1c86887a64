import { inThreadOrder, linkOf, type Answer } from '@visual-ai-answer/contract';
import { sql } from 'kysely';
import type { Database } from '../../base/db/tables.ts';
import { unlistedIds } from '../../engine/answers/retries.ts';
import { parseAnswer } from '../../engine/answers/store.ts';
import { deleteUnused } from '../../engine/attachments/store.ts';
import { olderThan, pageOf, type PageQuery } from '../../base/db/paging.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** When a thread, or all history, was last deleted. It covers answers that only a device still holds. */
    erasures: { user_id: string; scope: string; erased_at: string };
  }
}

const ALL_HISTORY = 'all';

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

async function recordErasure(trx: Database, userId: string, scope: string, at: Date): Promise<void> {
  const erased_at = at.toISOString();
  await trx
    .insertInto('erasures')
    .values({ user_id: userId, scope, erased_at })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'scope']).doUpdateSet({ erased_at }).where('erasures.erased_at', '<', erased_at),
    )
    .execute();
}

/** Whether its thread or all history has been deleted since this answer was asked. */
export async function wasCleared(db: Database, userId: string, { threadId, createdAt }: Answer): Promise<boolean> {
  const erasure = db
    .selectFrom('erasures')
    .select('scope')
    .where('user_id', '=', userId)
    .where('scope', 'in', [ALL_HISTORY, threadId])
    .where('erased_at', '>=', createdAt);
  return (await erasure.executeTakeFirst()) !== undefined;
}

/** Begins to delete a thread, and returns the turns to erase. */
export async function closeThread(trx: Database, userId: string, threadId: string, at: Date): Promise<string[]> {
  const rows = await ownedBy(trx, userId).select('id').where('thread_id', '=', threadId).execute();
  if (rows.length > 0) await recordErasure(trx, userId, threadId, at);
  return rows.map((row) => row.id);
}

/**
 * Begins a Clear all, and returns the answers to erase: every one asked until then, and every one up to the revision
 * that the device had seen. It withdraws all links, also those to saved answers, and deletes files that were never sent.
 */
export async function closeHistory(trx: Database, userId: string, at: Date, seenRevision?: number): Promise<string[]> {
  const until = at.toISOString();
  await recordErasure(trx, userId, ALL_HISTORY, at);
  await trx.deleteFrom('shares').where('user_id', '=', userId).where('created_at', '<=', until).execute();
  await deleteUnused(trx).where('user_id', '=', userId).where('created_at', '<=', until).execute();
  let known = ownedBy(trx, userId).select('id').orderBy('created_at', 'desc');
  if (seenRevision !== undefined) {
    const seen = trx
      .selectFrom('changes')
      .select('item_id')
      .where('changes.user_id', '=', userId)
      .where('list', '=', 'history')
      .where('revision', '<=', seenRevision);
    known = known.where((eb) => eb('created_at', '<=', until).or('id', 'in', seen));
  }
  return (await known.execute()).map((row) => row.id);
}
