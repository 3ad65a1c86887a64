import { applyEvent } from '@visual-ai-answer/contract';
import type { Platform } from '../../base/platform.ts';
import { isoAfter, MINUTE, SECOND } from '../../base/time.ts';
import { repeat } from '../../base/repeat.ts';
import { lockUser } from './changes.ts';
import { appendEvents, dropLogsBefore } from './event-log.ts';
import { MAX_EVENTS } from './live-answer.ts';
import { dropRetriesBefore, enterHistory } from './retries.ts';
import type { Runner } from './runner.ts';
import { findAnswer, storeEnding } from './store.ts';
import { replayLog } from './stored-stream.ts';
import { incomplete } from './write.ts';

/** Longer than any answer may run. After it, a stream is retold from the stored answer. */
const LOG_LIFETIME_MS = 30 * MINUTE;

async function finishFromLog({ db, now, scrub }: Platform, id: string): Promise<void> {
  const stored = await findAnswer(db, id);
  if (!stored) return;
  const answer = applyEvent(await replayLog(db, stored.answer), incomplete);
  // A reader may have seen events that never reached the log, so the final id is above any that was sent.
  const lastEventId = MAX_EVENTS + 1;
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, stored.userId);
    if (!(await storeEnding(trx, { ...stored, answer, lastEventId }))) return;
    await enterHistory(trx, stored.userId, answer);
    await appendEvents(trx, [{ answerId: id, lastId: lastEventId, lines: [JSON.stringify(incomplete)] }], now());
  });
  if (answer.request.retryOf) await scrub();
}

/** Finishes the answers of servers that died, and keeps the event log short. */
export async function startUpkeep(platform: Platform, runner: Runner): Promise<void> {
  const { db, log, now } = platform;

  async function finishOrphans(): Promise<void> {
    const lapsed = await db
      .selectFrom('running_answers')
      .select('answer_id')
      .where('held_until', '<', now().toISOString())
      .execute();
    for (const { answer_id } of lapsed) {
      if (runner.running.has(answer_id)) continue;
      await finishFromLog(platform, answer_id);
      log.warn({ answerId: answer_id }, 'An answer that its server left unfinished was closed as incomplete');
    }
  }

  await finishOrphans();
  platform.onClose(repeat(log, 'unfinished answers', 2 * SECOND, finishOrphans));
  platform.schedule('old event logs', MINUTE, () => dropLogsBefore(db, isoAfter(now(), -LOG_LIFETIME_MS)));
  platform.schedule('failed retries', MINUTE, async () => {
    if (await dropRetriesBefore(db, isoAfter(now(), -LOG_LIFETIME_MS))) await platform.scrub();
  });
}
