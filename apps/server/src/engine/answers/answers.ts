import { setTimeout as sleep } from 'node:timers/promises';
import type { Answer, AnswerRequest, FinalEvent } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import type { Platform } from '../../base/platform.ts';
import { SECOND } from '../../base/time.ts';
import { closeAccount } from '../../base/accounts/users.ts';
import { lockUser } from './changes.ts';
import { createAdmission, notFound } from './admission.ts';
import type { Batch } from './event-log.ts';
import { CHECKPOINT_MS, createRunner } from './runner.ts';
import { deleteAnswers, findAnswer, storeEdit } from './store.ts';
import { followStored, replayLog } from './stored-stream.ts';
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

  return {
    get,
    follow,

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
      // Stop can overtake the request that it is meant for.
      await Promise.allSettled(admitting);
      const live = runner.running.get(id);
      if (live?.userId === userId) {
        live.stop();
        return live.ended;
      }
      await awaitAdmission(userId, id);
      const ask = db.updateTable('running_answers').set({ stop_requested: 1 }).where('answer_id', '=', id);
      for (let waited = 0; waited < STOP_WAIT_MS; waited += CHECKPOINT_MS) {
        if ((await ask.executeTakeFirst()).numUpdatedRows === 0n) return;
        await sleep(CHECKPOINT_MS);
      }
    },

    /** Stores an edit of a finished answer, such as a changed trip. False when there is none to replace. */
    replace(userId: string, answer: Answer): Promise<boolean> {
      return db.transaction().execute(async (trx) => {
        await lockUser(trx, userId);
        return storeEdit(trx, userId, answer);
      });
    },

    /**
     * Erases the given answers, or all the user's, and leaves their text in no file. One that is streaming
     * stops, on any server, and is never written back. `also` runs in the same transaction.
     */
    async erase(userId: string, ids?: string[], also?: (trx: Database) => Promise<void>): Promise<string[]> {
      const erased = await db.transaction().execute(async (trx) => {
        await lockUser(trx, userId);
        await also?.(trx);
        return deleteAnswers(trx, userId, ids);
      });
      erased.forEach(runner.abandon);
      await platform.scrub();
      return erased;
    },

    /** Deletes the account with every row that references it, as thoroughly as `erase`. */
    async eraseUser(userId: string): Promise<void> {
      await db.transaction().execute(async (trx) => {
        await lockUser(trx, userId);
        await closeAccount(trx, userId);
        await trx.deleteFrom('users').where('id', '=', userId).execute();
      });
      for (const [id, live] of runner.running) if (live.userId === userId) runner.abandon(id);
      await platform.scrub();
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
