import { setTimeout as sleep } from 'node:timers/promises';
import { applyEvent, type Answer, type FinalEvent, type Preferences } from '@visual-ai-answer/contract';
import { prepared } from '../../base/db/prepared.ts';
import type { Database } from '../../base/db/tables.ts';
import type { Platform } from '../../base/platform.ts';
import { spareTime } from '../../base/spare-time.ts';
import { isoAfter, SECOND } from '../../base/time.ts';
import { repeat } from '../../base/repeat.ts';
import { lockUser } from './changes.ts';
import { appendEvents, compactLog } from './event-log.ts';
import { LiveAnswer } from './live-answer.ts';
import { enterHistory } from './retries.ts';
import { storeEnding } from './store.ts';
import { incomplete, write } from './write.ts';
import type { Writers } from '../writing.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** A server's claim on an answer. Once it lapses, any server may finish the answer from its log. */
    running_answers: {
      answer_id: string;
      server_id: string;
      held_until: string;
      stop_requested: 0 | 1;
      hurry_requested: 0 | 1;
    };
  }
}

export const CHECKPOINT_MS = 250;
const LOGGED_TOGETHER = 50;
/** With more answers than that, each checkpoint waits this much longer, and leaves the time to first words. */
const CROWDED_MS = SECOND;
const CLAIM_MS = 10 * SECOND;
const SAVE_RETRY_MS = [100, 500, 1500, 3000];

const unsaved: FinalEvent = {
  type: 'error',
  code: 'failed',
  message: 'The server could not save this answer. Try again in a moment.',
};

const insertClaim = prepared((db, claim: { answer_id: string; server_id: string; held_until: string }) =>
  db.insertInto('running_answers').values({ ...claim, stop_requested: 0, hurry_requested: 0 }),
);

export interface Job {
  userId: string;
  answer: Answer;
  thread: Answer[];
  preferences: Preferences;
  cacheKey: string;
  refund: (trx: Database) => Promise<void>;
}

export type Runner = ReturnType<typeof createRunner>;

/** The answers that this server is writing, and their way into the database. */
export function createRunner(platform: Platform, writers: Writers) {
  const { commit, log, now, serverId, metrics } = platform;
  const running = new Map<string, LiveAnswer>();

  /** Ends an answer whose row is gone. Nothing more of it is sent or stored. */
  function abandon(id: string): void {
    const live = running.get(id);
    running.delete(id);
    live?.end(incomplete);
    live?.stop();
  }

  function save(live: LiveAnswer, job: Job, final: FinalEvent): Promise<boolean> {
    const { lastId, lines } = live.since(0);
    const whole = { answerId: job.answer.id, lastId: lastId + 1, lines: [...lines, JSON.stringify(final)] };
    return commit.durably(async (trx) => {
      await lockUser(trx, job.userId);
      const answer = applyEvent(live.answer, final);
      if (!(await storeEnding(trx, { ...job, answer, lastEventId: whole.lastId, withdrawn: live.withdrawn })))
        return false;
      await enterHistory(trx, job.userId, answer);
      await compactLog(trx, whole, now());
      if (final.type === 'error') await job.refund(trx);
      return true;
    });
  }

  /** The final event is sent only once it is stored, so that no answer seen finished is ever lost. */
  async function finish(live: LiveAnswer, job: Job, final: FinalEvent): Promise<FinalEvent> {
    for (let attempt = 0; running.has(job.answer.id); attempt++) {
      try {
        return (await save(live, job, final)) ? final : incomplete;
      } catch (err) {
        if (attempt === SAVE_RETRY_MS.length) {
          log.error({ err, answerId: job.answer.id }, 'An answer could not be saved');
          return unsaved;
        }
        await sleep(SAVE_RETRY_MS[attempt]);
      }
    }
    return incomplete;
  }

  async function run(live: LiveAnswer, job: Job): Promise<void> {
    const { id, request } = job.answer;
    const final = await finish(live, job, await write(platform, writers, live, job));
    if (request.retryOf) await platform.scrub().catch((err: unknown) => log.warn({ err }, 'A scrub was put off'));
    running.delete(id);
    live.end(final);
    const outcome = final.type === 'done' ? final.status : final.code;
    metrics.answerEnded(request.kind, outcome);
    metrics.answersRunning(running.size);
    log.info({ answerId: id, kind: request.kind, outcome, firstByteMs: live.answer.firstByteMs }, 'Answer ended');
  }

  /** For all running answers at once, logs their new events, and learns of Stop, Answer now and erasure elsewhere. */
  async function checkpoint(): Promise<void> {
    if (running.size > LOGGED_TOGETHER) await sleep(CROWDED_MS);
    if (running.size === 0) return;
    const lives = [...running.values()];
    const claims = await commit.provisionally((trx) =>
      trx
        .updateTable('running_answers')
        .set({ held_until: isoAfter(now(), CLAIM_MS) })
        .where('server_id', '=', serverId)
        .where('answer_id', 'in', [...running.keys()])
        .returning(['answer_id', 'stop_requested', 'hurry_requested'])
        .execute(),
    );
    const claimOf = new Map(claims.map((claim) => [claim.answer_id, claim]));
    for (const live of lives) {
      const claim = claimOf.get(live.answer.id);
      if (!claim && !live.sealed) abandon(live.answer.id);
      if (claim?.stop_requested) live.stop();
      if (claim?.hurry_requested) live.hurry();
    }
    while (lives.length > 0) await spareTime().then(() => logEvents(lives.splice(0, LOGGED_TOGETHER)));
  }

  async function logEvents(lives: LiveAnswer[]): Promise<void> {
    const open = lives.filter((live) => !live.sealed);
    const batches = open.map((live) => ({ live, answerId: live.answer.id, ...live.since(live.loggedId) }));
    await commit.provisionally((trx) => appendEvents(trx, batches, now()));
    for (const { live, lastId } of batches) live.loggedId = lastId;
  }

  platform.onClose(repeat(log, 'event log', CHECKPOINT_MS, checkpoint));

  return {
    running: running as ReadonlyMap<string, LiveAnswer>,
    abandon,

    /** Call in the transaction that stores the new answer. */
    async claim(trx: Database, answerId: string): Promise<void> {
      await insertClaim(trx, { answer_id: answerId, server_id: serverId, held_until: isoAfter(now(), CLAIM_MS) });
    },

    start(job: Job): LiveAnswer {
      const live = new LiveAnswer(platform, job.userId, job.answer);
      running.set(job.answer.id, live);
      metrics.answersRunning(running.size);
      void run(live, job);
      return live;
    },

    /** Lets the running answers finish, and stops those that take longer than `graceMs`. */
    async drain(graceMs: number): Promise<void> {
      const timer = setTimeout(() => running.forEach((live) => live.stop()), graceMs);
      await Promise.all([...running.values()].map((live) => live.ended));
      clearTimeout(timer);
    },
  };
}
