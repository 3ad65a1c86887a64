import type { User } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { parseAnswer } from '../../engine/answers/store.ts';
import { linkRows } from '../../engine/answers/share-links.ts';
import { listBookmarks } from '../../engine/answers/bookmarks.ts';
import { everyAttachment } from '../../engine/attachments/store.ts';
import { everyItem, olderThan, pageOf, type PageQuery } from '../../base/db/paging.ts';

async function listAnswers(db: Database, userId: string, { limit, cursor }: PageQuery) {
  const rows = await db
    .selectFrom('answers')
    .select('body')
    .where('user_id', '=', userId)
    .where(olderThan(cursor, 'created_at', 'id'))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(
    rows.map((row) => parseAnswer(row.body)),
    limit,
  );
}

function listReports(db: Database, userId: string) {
  const own = db.selectFrom('reports').where('user_id', '=', userId).orderBy('created_at', 'desc');
  return own.select(['answer_id as answerId', 'reason', 'created_at as createdAt']).execute();
}

async function* field(name: string, items: AsyncIterable<unknown> | Iterable<unknown>): AsyncGenerator<string> {
  yield `,\n"${name}":[`;
  let separator = '\n';
  for await (const item of items) {
    yield separator + JSON.stringify(item);
    separator = ',\n';
  }
  yield '\n]';
}

/** Everything stored about a user as one JSON document, a page at a time so that its size does not matter. */
export async function* exportOf(db: Database, user: User, now: Date): AsyncGenerator<string> {
  yield `{"exportedAt":"${now.toISOString()}",\n"user":${JSON.stringify(user)}`;
  yield* field(
    'answers',
    everyItem((query) => listAnswers(db, user.id, query)),
  );
  yield* field(
    'bookmarks',
    everyItem((query) => listBookmarks(db, user.id, query)),
  );
  yield* field('attachments', everyAttachment(db, user.id));
  yield* field('sharedLinks', await linkRows(db, user.id).execute());
  yield* field('reports', await listReports(db, user.id));
  yield '}\n';
}
