import { settled, type Answer } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { parseAnswer } from './store.ts';
import { recordChanges } from './changes.ts';
import { olderThan, pageOf, type PageQuery } from '../../base/db/paging.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    bookmarks: {
      user_id: string;
      answer_id: string;
      /** When, and on which device, it was last saved or removed. Newer content alone changes neither. */
      revision: number;
      device_id: string | null;
      /** Null once the bookmark is removed, as is the snapshot. */
      saved_at: string | null;
      /** JSON: the Answer. */
      snapshot: string | null;
    };
  }
}

const BOOKMARKS_PER_USER = 20_000;

export interface Author {
  userId: string;
  deviceId?: string;
}

function ownedBy(db: Database, userId: string) {
  return db.selectFrom('bookmarks').where('user_id', '=', userId);
}

export function findBookmark(db: Database, userId: string, answerId: string) {
  return ownedBy(db, userId)
    .select(['revision', 'device_id', 'saved_at', 'snapshot'])
    .where('answer_id', '=', answerId)
    .executeTakeFirst();
}

export async function findSnapshot(db: Database, userId: string, answerId: string): Promise<Answer | undefined> {
  const snapshot = (await findBookmark(db, userId, answerId))?.snapshot;
  return snapshot ? parseAnswer(snapshot) : undefined;
}

async function refuseWhenFull(trx: Database, userId: string): Promise<void> {
  const last = ownedBy(trx, userId).select('saved_at').where('saved_at', 'is not', null);
  if (
    await last
      .limit(1)
      .offset(BOOKMARKS_PER_USER - 1)
      .executeTakeFirst()
  ) {
    throw new Refusal(400, 'too_many', `You can keep up to ${BOOKMARKS_PER_USER} bookmarks. Remove some first.`);
  }
}

/** Saving again keeps the bookmark's place in the list. */
export async function saveBookmark(trx: Database, { userId, deviceId }: Author, answer: Answer, at: Date) {
  const before = await findBookmark(trx, userId, answer.id);
  if (!before?.snapshot) await refuseWhenFull(trx, userId);
  const values = {
    revision: await recordChanges(trx, userId, { list: 'saved', ids: [answer.id], deleted: false }),
    device_id: deviceId ?? null,
    saved_at: before?.saved_at ?? at.toISOString(),
    snapshot: JSON.stringify(settled(answer)),
  };
  await trx
    .insertInto('bookmarks')
    .values({ user_id: userId, answer_id: answer.id, ...values })
    .onConflict((conflict) => conflict.columns(['user_id', 'answer_id']).doUpdateSet(values))
    .execute();
}

/** The row stays, without content, so that a device which comes back later cannot revive it. */
export async function removeBookmark(trx: Database, { userId, deviceId }: Author, answerId: string): Promise<void> {
  if (!(await findBookmark(trx, userId, answerId))?.snapshot) return;
  const revision = await recordChanges(trx, userId, { list: 'saved', ids: [answerId], deleted: true });
  await trx
    .updateTable('bookmarks')
    .set({ revision, device_id: deviceId ?? null, saved_at: null, snapshot: null })
    .where('user_id', '=', userId)
    .where('answer_id', '=', answerId)
    .execute();
  await trx
    .deleteFrom('shares')
    .where('user_id', '=', userId)
    .where('answer_id', '=', answerId)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('answers').select('id').where('id', '=', answerId).where('answers.user_id', '=', userId))),
    )
    .execute();
}

export async function listBookmarks(db: Database, userId: string, { limit, cursor }: PageQuery) {
  const rows = await ownedBy(db, userId)
    .select(['answer_id', 'saved_at', 'snapshot'])
    .where('saved_at', 'is not', null)
    .where(olderThan(cursor, 'saved_at', 'answer_id'))
    .orderBy('saved_at', 'desc')
    .orderBy('answer_id', 'desc')
    .limit(limit + 1)
    .$narrowType<{ saved_at: string; snapshot: string }>()
    .execute();
  const items = rows.map(({ answer_id: id, saved_at: createdAt, snapshot: json }) => {
    const snapshot = parseAnswer(json);
    return { id, answerId: id, kind: snapshot.request.kind, title: snapshot.title, createdAt, snapshot };
  });
  return pageOf(items, limit);
}
