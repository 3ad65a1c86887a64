import {
  applyEvent,
  cacheKey,
  isRefinement,
  newAnswer,
  type Answer,
  type AnswerRequest,
} from '@visual-ai-answer/contract';
import { preferencesOf } from '../../base/accounts/preferences.ts';
import type { Database } from '../../base/db/tables.ts';
import type { Platform } from '../../base/platform.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { MINUTE } from '../../base/time.ts';
import { createRateLimit } from '../../base/rate-limit.ts';
import { attachmentGone, attachmentsFor, keepAttachments } from '../attachments/uses.ts';
import { findSnapshot } from './bookmarks.ts';
import { lockUser, wasErased } from './changes.ts';
import { threadUpTo } from './kept.ts';
import { requireRoom } from './quota.ts';
import { earlierIdOf, enterHistory, noteRetry } from './retries.ts';
import type { Runner } from './runner.ts';
import { findAnswer, findCached, insertAnswer } from './store.ts';
import { writerOf } from './write.ts';
import type { Writers } from '../writing.ts';

/** A cached answer costs a row and no model call, so it counts against a far higher cap. */
const REPEATS_PER_ASK = 20;

export function notFound(message = 'That answer is not in your history.'): Refusal {
  return new Refusal(404, 'not_found', message);
}

function copyOf(cached: Answer, blank: Answer, now: Date): Answer {
  const { id, queryId, threadId, request, createdAt } = blank;
  return {
    ...cached,
    ...{ id, queryId, threadId, request, createdAt },
    title: request.kind === 'ask' ? blank.title : cached.title,
    trip: cached.trip && { ...cached.trip, answerId: id },
    cachedAt: cached.createdAt,
    firstByteMs: Math.max(0, now.getTime() - Date.parse(createdAt)),
  };
}

/** Takes a request in: once it resolves, the answer is stored under its id, whole from the cache or running. */
export function createAdmission(platform: Platform, writers: Writers, runner: Runner) {
  const { db, commit, now, config } = platform;
  const rule = { windowMs: 10 * MINUTE, reason: 'You have asked a lot in a short time.' };
  const quota = createRateLimit(platform, { ...rule, name: 'asks', allowed: config.ASKS_PER_10_MIN });
  const repeatsAllowed = Math.max(600, config.ASKS_PER_10_MIN * REPEATS_PER_ASK);
  const repeats = createRateLimit(platform, { ...rule, name: 'repeats', allowed: repeatsAllowed });

  async function related(userId: string, id: string | null | undefined) {
    const found = id ? await findAnswer(db, id) : undefined;
    if (found && found.userId !== userId) throw notFound();
    return found;
  }

  /** The answer to replace may never have been stored, as when the server was busy. */
  async function earlierOf(userId: string, request: AnswerRequest) {
    if (!request.retryOf) return undefined;
    const id = (await earlierIdOf(db, request.retryOf)) ?? request.retryOf;
    const listed = await related(userId, id);
    const saved = !listed && isRefinement(request) ? await findSnapshot(db, userId, id) : undefined;
    return saved ? { answer: saved, parentId: null } : listed;
  }

  /** A retry follows the turn that the earlier answer follows now, whichever its sender knew. */
  async function placeInThread(userId: string, sent: AnswerRequest) {
    const earlier = await earlierOf(userId, sent);
    const request = sent.kind === 'ask' && earlier ? { ...sent, parentId: earlier.parentId ?? undefined } : sent;
    const parentId = request.kind === 'ask' ? request.parentId : undefined;
    const thread = parentId ? await threadUpTo(db, userId, parentId) : [];
    const parent = thread.at(-1);
    if (parentId && !parent && !earlier)
      throw notFound('The answer that this follows is no longer in your history. Ask it as a new question.');
    return { request, thread, threadId: (earlier?.answer ?? parent)?.threadId, earlierId: earlier?.answer.id };
  }

  function store(
    userId: string,
    answer: Answer,
    earlierId: string | undefined,
    charge: (trx: Database) => Promise<unknown>,
  ) {
    const work = async (trx: Database) => {
      await lockUser(trx, userId);
      if (await wasErased(trx, userId, answer.id)) throw notFound('That answer was deleted.');
      await requireRoom(trx, config, userId);
      if (!(await insertAnswer(trx, userId, answer))) return false;
      if (!(await keepAttachments(trx, userId, answer))) throw attachmentGone();
      await charge(trx);
      if (earlierId) await noteRetry(trx, answer.id, earlierId);
      if (answer.status !== 'streaming') await enterHistory(trx, userId, answer);
      return true;
    };
    return answer.status === 'streaming' ? commit.provisionally(work) : commit.durably(work);
  }

  return async function admit(userId: string, sent: AnswerRequest): Promise<void> {
    const receivedAt = now();
    const [admitted, preferences] = await Promise.all([related(userId, sent.id), preferencesOf(db, userId)]);
    if (admitted) return;
    const { request, thread, threadId, earlierId } = await placeInThread(userId, sent);
    const blank = newAnswer(request, receivedAt, threadId);
    const attachments = await attachmentsFor(db, userId, request, thread);
    const answer = attachments ? applyEvent(blank, { type: 'attachments', attachments }) : blank;
    const version = (await writerOf(writers, request).version?.(request, preferences)) ?? '';
    const key = platform.fingerprint('answer', userId + cacheKey(request) + (preferences.changedAt ?? '') + version);

    const cached = request.refresh ? undefined : await findCached(db, key, receivedAt);
    if (cached) {
      await store(userId, copyOf(cached, answer, now()), earlierId, (trx) => repeats.take(userId, trx));
      if (earlierId) await platform.scrub();
      return platform.metrics.answerEnded(request.kind, 'cached');
    }

    const writer = writerOf(writers, request);
    await writer.vet?.(request);
    const cost = writer.costOf?.(request);
    const stored = await store(userId, answer, earlierId, async (trx) => {
      await quota.take(userId, trx, cost);
      await runner.claim(trx, answer.id);
    });
    if (stored)
      runner.start({
        userId,
        answer,
        thread,
        preferences,
        cacheKey: key,
        refund: (trx) => quota.giveBack(userId, trx, cost),
      });
  };
}
