import { settled, type Answer } from '@visual-ai-answer/contract';
import type { Database, Tables } from '../../base/db/tables.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { parseAnswer } from './store.ts';
import { releaseBelongings } from './belongings.ts';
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
      /** In milliseconds, and always rising. Unlike a revision, it still orders two changes after a restore. */
      changed_at: number;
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
  /** For a change that the server had lost: when it was first made. */
  changedAt?: number;
}

function ownedBy(db: Database, userId: string) {
  return db.selectFrom('bookmarks').where('user_id', '=', userId);
}

export function findBookmark(db: Database, userId: string, answerId: string) {
  return ownedBy(db, userId)
    .select(['revision', 'device_id', 'changed_at', 'saved_at', 'snapshot'])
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

type Content = Pick<Tables['bookmarks'], 'saved_at' | 'snapshot'>;

async function storeBookmark(
  trx: Database,
  { userId, deviceId, changedAt }: Author,
  answerId: string,
  content: Content,
) {
  const before = await findBookmark(trx, userId, answerId);
  const revision = await recordChanges(trx, userId, { list: 'saved', ids: [answerId], deleted: !content.snapshot });
  // A recovered change is an old one, so it overtakes nothing that waits in an outbox.
  const values =
    changedAt === undefined
      ? {
          ...content,
          revision,
          device_id: deviceId ?? null,
          changed_at: Math.max(Date.now(), (before?.changed_at ?? 0) + 1),
        }
      : { ...content, revision: before?.revision ?? 0, changed_at: changedAt };
  await trx
    .insertInto('bookmarks')
    .values({ user_id: userId, answer_id: answerId, ...values })
    .onConflict((conflict) => conflict.columns(['user_id', 'answer_id']).doUpdateSet(values))
    .execute();
}

/** Saving again keeps the bookmark's place in the list. */
export async function saveBookmark(trx: Database, author: Author, answer: Answer, at: Date): Promise<void> {
  const savedAt = (await findBookmark(trx, author.userId, answer.id))?.saved_at;
  if (!savedAt) await refuseWhenFull(trx, author.userId);
  await storeBookmark(trx, author, answer.id, {
    saved_at: savedAt ?? at.toISOString(),
    snapshot: JSON.stringify(settled(answer)),
  });
}

/** The row stays, without content, so that a device which comes back later cannot revive it. */
export async function markRemoved(trx: Database, author: Author, answerId: string): Promise<void> {
  await storeBookmark(trx, author, answerId, { saved_at: null, snapshot: null });
  await releaseBelongings(trx, author.userId, [answerId]);
}

export async function removeBookmark(trx: Database, author: Author, answerId: string): Promise<void> {
  if ((await findBookmark(trx, author.userId, answerId))?.snapshot) await markRemoved(trx, author, answerId);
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
