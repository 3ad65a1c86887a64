import type { Change, SyncList, SyncReply, SyncRequest } from '@visual-ai-answer/contract';
import { syncListSchema } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import type { Platform } from '../../base/platform.ts';
import { sealed } from '../../engine/answers/seal.ts';
import { parseAnswer } from '../../engine/answers/store.ts';
import { lastCheckpoint } from '../../engine/answers/timeline.ts';

/** The first page is small because a screen waits for it. Deletions carry no content, so many fit. */
const pageLimits = { latest: 24, older: 120, changes: 1_000, chars: 1_000_000 };

interface Content {
  json: string | null;
  savedAt?: string | null;
  changedAt?: number;
}

async function contentOf(db: Database, userId: string, list: SyncList, ids: string[]): Promise<Map<string, Content>> {
  if (ids.length === 0) return new Map();
  // Given the user as well, SQLite would walk that user's whole history instead of looking up the ids.
  const query =
    list === 'history'
      ? db.selectFrom('answers').select(['id', 'user_id', 'body as json']).where('id', 'in', ids)
      : db
          .selectFrom('bookmarks')
          .select(['answer_id as id', 'user_id', 'snapshot as json', 'saved_at as savedAt', 'changed_at as changedAt'])
          .where('answer_id', 'in', ids)
          .where('user_id', '=', userId);
  const owned = (await query.execute()).filter((row) => row.user_id === userId);
  return new Map(owned.map((row) => [row.id, row]));
}

/**
 * One page of a user's changes, newest first. An item is on the feed once, at its latest revision, so one that
 * changes while a device fills a gap leaves that gap and comes with the device's next latest page.
 */
export async function readFeed(
  platform: Pick<Platform, 'db' | 'fingerprint'>,
  userId: string,
  { revision: seen, gap }: SyncRequest,
): Promise<Pick<SyncReply, 'timeline' | 'revision' | 'changes' | 'gaps'>> {
  const { db } = platform;
  const { timeline, revision } = await lastCheckpoint(db, userId);
  // A device that is ahead of the server knew it before a backup was restored, and reads everything again.
  const after = gap?.after ?? (seen > revision ? 0 : seen);
  const lists = gap ? [gap.list] : syncListSchema.options;
  const rows = await db
    .selectFrom('changes')
    .select(['list', 'item_id as id', 'revision', 'deleted'])
    .where('user_id', '=', userId)
    .where('revision', '>', after)
    .where('revision', '<', gap?.before ?? revision + 1)
    .where('list', 'in', lists)
    .orderBy('revision', 'desc')
    .limit(pageLimits.changes + 1)
    .execute();

  const wanted = rows.filter((row) => !row.deleted).slice(0, gap ? pageLimits.older : pageLimits.latest);
  const load = (list: SyncList) =>
    contentOf(
      db,
      userId,
      list,
      wanted.flatMap((row) => (row.list === list ? row.id : [])),
    );
  const content = { history: await load('history'), saved: await load('saved') };

  const changes: Change[] = [];
  let chars = 0;
  for (const row of rows) {
    if (changes.length === pageLimits.changes || chars > pageLimits.chars || !(row.deleted || wanted.includes(row))) {
      return { timeline, revision, changes, gaps: lists.map((list) => ({ list, after, before: row.revision + 1 })) };
    }
    const { json, savedAt, changedAt } = content[row.list].get(row.id) ?? {};
    chars += json?.length ?? 0;
    changes.push({
      list: row.list,
      id: row.id,
      answer: json ? sealed(platform, parseAnswer(json)) : null,
      savedAt: savedAt ?? undefined,
      changedAt,
    });
  }
  return { timeline, revision, changes, gaps: [] };
}
