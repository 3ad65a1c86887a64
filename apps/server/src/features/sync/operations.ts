import type { Operation, SentOperation, SyncRequest } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import type { AnswerParts } from '../../engine/answers/answers.ts';
import { changePreferences, recoverPreferences } from '../../base/accounts/preferences.ts';
import { setCurrency } from '../../base/accounts/profile.ts';
import { findBookmark, removeBookmark, saveBookmark } from '../../engine/answers/bookmarks.ts';
import { lockUser, recordErased, takeRevision } from '../../engine/answers/changes.ts';
import { hasRoom, requireRoom } from '../../engine/answers/quota.ts';
import { copyToKeep } from '../../engine/answers/seal.ts';
import { changeDraft, type DraftOperation } from './drafts.ts';
import { closeHistory, closeThread } from './history.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** The last operation applied from each device. */
    devices: { user_id: string; id: string; sequence: number };
  }
}

type Erasure = Extract<Operation, { type: 'erase' | 'clear' }>;

/** Applies a device's outbox in order, each operation once. */
export async function applyOperations(
  { platform, answers }: AnswerParts,
  userId: string,
  { deviceId, revision, operations }: SyncRequest,
): Promise<void> {
  const { db, commit, config } = platform;
  const author = { userId, deviceId };
  const receivedAt = platform.now().getTime();

  async function wasApplied(within: Database, sequence: number): Promise<boolean> {
    const device = within.selectFrom('devices').select('sequence').where('user_id', '=', userId);
    return sequence <= ((await device.where('id', '=', deviceId).executeTakeFirst())?.sequence ?? -1);
  }

  async function markApplied(trx: Database, sequence: number): Promise<void> {
    await trx
      .insertInto('devices')
      .values({ user_id: userId, id: deviceId, sequence })
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'id']).doUpdateSet({ sequence }).where('devices.sequence', '<', sequence),
      )
      .execute();
  }

  /** Whether another device has saved or removed this bookmark since the sender last looked. */
  async function overtaken(trx: Database, answerId: string): Promise<boolean> {
    const bookmark = await findBookmark(trx, userId, answerId);
    return bookmark !== undefined && bookmark.revision > revision && bookmark.device_id !== deviceId;
  }

  async function change(
    trx: Database,
    operation: Exclude<Operation, Erasure | DraftOperation>,
    sent: SentOperation,
  ): Promise<void> {
    if (operation.type === 'setCurrency') return setCurrency(trx, userId, operation.currency);
    if (operation.type === 'withdrawLinks') {
      // With a revision of its own, so that the device notices a restore to before it.
      await takeRevision(trx, userId);
      return void (await trx
        .deleteFrom('shares')
        .where('user_id', '=', userId)
        .where('id', 'in', operation.ids)
        .execute());
    }
    if (operation.type === 'changePreferences' || operation.type === 'recoverPreferences') {
      await takeRevision(trx, userId);
      return operation.type === 'changePreferences'
        ? changePreferences(trx, userId, operation.change, platform.now())
        : recoverPreferences(trx, userId, operation.preferences, platform.now());
    }
    const answerId = operation.type === 'save' ? operation.answer.id : operation.answerId;
    if (sent.delayed && (await overtaken(trx, answerId))) return;
    if (operation.type === 'unsave') return removeBookmark(trx, author, answerId);

    const answer = copyToKeep(platform, operation.answer, await answers.find(userId, answerId, trx));
    await requireRoom(trx, config, userId, answer.unverified);
    const savedAt = Math.min(receivedAt - sent.ageMs, operation.savedAt ? Date.parse(operation.savedAt) : Infinity);
    await saveBookmark(trx, author, answer, new Date(savedAt));
  }

  async function erase(operation: Erasure, { ageMs }: SentOperation): Promise<void> {
    const at = new Date(receivedAt - ageMs);
    await answers.erase(userId, async (trx) => {
      if (operation.type === 'clear') return closeHistory(trx, userId, at, revision);
      const { answerIds, threadId } = operation;
      // An answer whose request has not arrived yet is erased in advance.
      if (await hasRoom(trx, config, userId)) await recordErased(trx, userId, answerIds);
      return [...answerIds, ...(threadId ? await closeThread(trx, userId, threadId, at) : [])];
    });
  }

  for (const sent of operations) {
    const { operation, sequence } = sent;
    if (operation.type === 'erase' || operation.type === 'clear' || operation.type === 'changeDraft') {
      if (await wasApplied(db, sequence)) continue;
      await (operation.type === 'changeDraft'
        ? changeDraft({ platform, answers }, userId, operation)
        : erase(operation, sent));
      // Only now, so that one which was cut short is finished when the device sends it again.
      await markApplied(db, sequence);
      continue;
    }
    await commit.durably(async (trx) => {
      await lockUser(trx, userId);
      if (await wasApplied(trx, sequence)) return;
      await markApplied(trx, sequence);
      await change(trx, operation, sent);
    });
  }
  if (
    operations.some(({ operation }) => ['unsave', 'changePreferences', 'recoverPreferences'].includes(operation.type))
  )
    await platform.scrub();
}
