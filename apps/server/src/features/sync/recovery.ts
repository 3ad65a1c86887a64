import type { Answer, Checkpoint, Recovered } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import type { Platform } from '../../base/platform.ts';
import { findBookmark, markRemoved, saveBookmark } from '../../engine/answers/bookmarks.ts';
import { lockUser, recordAnswer, recordChanges, recordErased, wasErased } from '../../engine/answers/changes.ts';
import { findKept, storeKept } from '../../engine/answers/kept.ts';
import { hasRoom } from '../../engine/answers/quota.ts';
import { copyToKeep } from '../../engine/answers/seal.ts';
import { deleteAnswers, insertAnswer } from '../../engine/answers/store.ts';
import { lastCheckpoint } from '../../engine/answers/timeline.ts';
import { keepAttachments } from '../../engine/attachments/uses.ts';
import { wasCleared } from './history.ts';

/** If the server no longer has all that a device has seen, the last checkpoint that they share. */
export async function restoredTo(db: Database, userId: string, seen: Checkpoint): Promise<Checkpoint | undefined> {
  const shared = await lastCheckpoint(db, userId, seen.timeline);
  return shared.revision < seen.revision ? shared : undefined;
}

/** Takes back from a device what the server has lost. Each item then goes on the feed, whichever side won. */
export async function recover(platform: Platform, userId: string, items: Recovered[]): Promise<void> {
  if (items.length === 0) return;
  const room = await hasRoom(platform.db, platform.config, userId);
  const roomForUnverified = await hasRoom(platform.db, platform.config, userId, true);
  const fits = (answer?: Answer) => (answer?.unverified ? roomForUnverified : room);

  async function mergeContent(trx: Database, sent: Answer): Promise<Answer> {
    const stored = await findKept(trx, userId, sent.id);
    const kept = copyToKeep(platform, sent, stored);
    if (stored && kept !== stored) await storeKept(trx, userId, kept);
    return kept;
  }

  /** An id is never used again, so a deletion always stands. */
  async function recoverTurn(trx: Database, id: string, answer?: Answer): Promise<void> {
    if (!answer || (await wasErased(trx, userId, id)) || (await wasCleared(trx, userId, answer))) {
      await deleteAnswers(trx, userId, [id]);
      if (room) await recordErased(trx, userId, [id]);
    } else if (fits(answer) && (await insertAnswer(trx, userId, answer))) {
      await keepAttachments(trx, userId, answer);
      await recordAnswer(trx, userId, answer);
    }
  }

  async function recoverBookmark(trx: Database, { id, changedAt, savedAt }: Recovered, answer?: Answer): Promise<void> {
    const stored = await findBookmark(trx, userId, id);
    if (stored && stored.changed_at >= changedAt) {
      await recordChanges(trx, userId, { list: 'saved', ids: [id], deleted: !stored.snapshot });
    } else if (fits(answer)) {
      const author = { userId, changedAt };
      await (answer ? saveBookmark(trx, author, answer, new Date(savedAt ?? changedAt)) : markRemoved(trx, author, id));
      if (answer) await keepAttachments(trx, userId, answer);
    }
  }

  // Deletions come last, or a file would go with the answer that a recovered retry replaced.
  const ordered = items.toSorted((a, b) => Number(!a.answer) - Number(!b.answer));
  for (const item of ordered) {
    await platform.commit[item === ordered.at(-1) ? 'durably' : 'provisionally'](async (trx) => {
      await lockUser(trx, userId);
      const answer = item.answer ? await mergeContent(trx, { ...item.answer, id: item.id }) : undefined;
      await (item.list === 'history' ? recoverTurn(trx, item.id, answer) : recoverBookmark(trx, item, answer));
    });
  }
  if (items.some(({ answer }) => !answer)) await platform.scrub();
}
