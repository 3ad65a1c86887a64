import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { answerSchema, type Answer, type AnswerRequest, type FinalEvent } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import type { Platform } from '../../base/platform.ts';
import { SECOND } from '../../base/time.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { findSnapshot } from './bookmarks.ts';
import { lockUser } from './changes.ts';
import { createAdmission, notFound } from './admission.ts';
import type { Batch } from './event-log.ts';
import { CHECKPOINT_MS, createRunner } from './runner.ts';
import { createErasure } from './erasure.ts';
import { findKept, storeKept } from './kept.ts';
import type { LiveAnswer } from './live-answer.ts';
import { requireRoom } from './quota.ts';
import { findAnswer } from './store.ts';
import { followStored, replayLog } from './stored-stream.ts';
import { beginTimeline } from './timeline.ts';
import { startUpkeep } from './upkeep.ts';
import type { Writers } from '../writing.ts';

const busy: FinalEvent = { type: 'error', code: 'busy', message: 'The server is busy. Try again in a moment.' };
const STOP_WAIT_MS = 3 * SECOND;
const ADMISSION_WAIT_MS = SECOND / 2;

export type EventStream = AsyncIterable<Batch> | Batch[];
export type Answers = Awaited<ReturnType<typeof createAnswers>>;

/** What a feature that keeps or shows stored answers is handed. */
export interface AnswerParts {
  platform: Platform;
  answers: Answers;
}

/** Answers by id, whichever server writes them. A user reaches only their own. */
export async function createAnswers(platform: Platform, writers: Writers) {
  const { db, config } = platform;
  const runner = createRunner(platform, writers);
  const admit = createAdmission(platform, writers, runner);
  const admitting = new Set<Promise<void>>();
  let draining = false;
  await beginTimeline(db);
  await startUpkeep(platform, runner);

  /** With what has been written so far, if it is still streaming. Inside a transaction, pass that as `within`. */
  async function get(userId: string, id: string, within: Database = db): Promise<Answer | undefined> {
    const stored = await findAnswer(within, id);
    if (stored?.userId !== userId) return undefined;
    if (stored.answer.status !== 'streaming') return stored.answer;
    return runner.running.get(id)?.answer ?? replayLog(within, stored.answer);
  }

  async function follow(userId: string, id: string, lastSeen: number): Promise<EventStream> {
    const live = runner.running.get(id);
    if ((live ?? (await findAnswer(db, id)))?.userId !== userId) throw notFound();
    return live ? live.follow(lastSeen) : followStored(db, id, lastSeen);
  }

  /** Another server may be admitting the answer just now, so it is given a moment to appear. */
  async function awaitAdmission(userId: string, id: string): Promise<void> {
    for (let waited = 0; (await findAnswer(db, id))?.userId !== userId; waited += CHECKPOINT_MS) {
      if (waited >= ADMISSION_WAIT_MS) throw notFound();
      await sleep(CHECKPOINT_MS);
    }
  }

  /** The answer if this server is writing it. Throws unless it is the user's. */
  async function runningHere(userId: string, id: string): Promise<LiveAnswer | undefined> {
    // A request about an answer can overtake the one that starts it.
    await Promise.allSettled(admitting);
    const live = runner.running.get(id);
    if (live?.userId === userId) return live;
    await awaitAdmission(userId, id);
    return undefined;
  }

  return {
    get,
    follow,
    ...createErasure(platform, runner),

    /** As `get`, but also an answer that only Saved still holds. */
    async find(userId: string, id: string, within: Database = db): Promise<Answer | undefined> {
      return (await get(userId, id, within)) ?? findSnapshot(within, userId, id);
    },

    async start(userId: string, request: AnswerRequest, lastSeen: number): Promise<EventStream> {
      if (draining || runner.running.size + admitting.size >= config.ANSWERS_AT_ONCE) {
        if (await findAnswer(db, request.id)) return follow(userId, request.id, lastSeen);
        platform.metrics.answerEnded(request.kind, 'shed');
        return [{ lastId: 1, lines: [JSON.stringify(busy)] }];
      }
      const admission = admit(userId, request);
      admitting.add(admission);
      await admission.finally(() => admitting.delete(admission));
      return follow(userId, request.id, lastSeen);
    },

    /** Resolves once the answer has ended, or after a few seconds if its server does not respond. */
    async stop(userId: string, id: string): Promise<void> {
      const live = await runningHere(userId, id);
      if (live) {
        live.stop();
        return live.ended;
      }
      const ask = db.updateTable('running_answers').set({ stop_requested: 1 }).where('answer_id', '=', id);
      for (let waited = 0; waited < STOP_WAIT_MS; waited += CHECKPOINT_MS) {
        if ((await ask.executeTakeFirst()).numUpdatedRows === 0n) return;
        await sleep(CHECKPOINT_MS);
      }
    },

    /** Ends an answer's research, so that it is written from what it has. Any other answer goes on as it was. */
    async hurry(userId: string, id: string): Promise<void> {
      const live = await runningHere(userId, id);
      if (live) live.hurry();
      else await db.updateTable('running_answers').set({ hurry_requested: 1 }).where('answer_id', '=', id).execute();
    },

    /**
     * Stores a user's change to a finished answer in History and Saved, and marks it as theirs. `change` may take
     * its time, as it holds no lock. If another edit lands meanwhile, it runs again on that one's result.
     */
    async edit(userId: string, id: string, change: (answer: Answer) => Answer | Promise<Answer>): Promise<Answer> {
      for (;;) {
        const before = await findKept(db, userId, id);
        if (!before) throw notFound();
        if (before.status === 'streaming')
          throw new Refusal(409, 'still_building', 'This is still being finished. Try again in a moment.');
        const edited = answerSchema.parse({
          ...before,
          ...(await change(structuredClone(before))),
          editedAt: platform.now().toISOString(),
        });
        const stored = await platform.commit.durably(async (trx) => {
          await lockUser(trx, userId);
          if (!isDeepStrictEqual(await findKept(trx, userId, id), before)) return false;
          await requireRoom(trx, config, userId, edited.unverified);
          await storeKept(trx, userId, edited);
          return true;
        });
        if (stored) return edited;
      }
    },

    get draining() {
      return draining;
    },

    async drain(): Promise<void> {
      draining = true;
      await Promise.allSettled(admitting);
      await runner.drain(config.DRAIN_SECONDS * SECOND);
    },
  };
}
