import {
  hasContent,
  openingBlockId,
  type AnswerKind,
  type FinalEvent,
  type RequestOf,
} from '@visual-ai-answer/contract';
import { BrokenStream } from '../model/answer-model.ts';
import type { Platform } from '../../base/platform.ts';
import { MINUTE, SECOND } from '../../base/time.ts';
import type { LiveAnswer } from './live-answer.ts';
import { AnswerFailure, type Outcome, type Writer, type Writers, type Writing } from '../writing.ts';

const LONGEST_ANSWER_MS = 15 * MINUTE;
/** After Stop, a writer has this long to check the claims that it has already sent. */
const WIND_DOWN_MS = 2 * SECOND;

export const incomplete = { type: 'done', status: 'incomplete' } as const;

export function writerOf<Kind extends AnswerKind>(writers: Writers, request: RequestOf<Kind>): Writer<Kind> {
  return writers[request.kind as Kind];
}

/** Runs an answer's writer and turns however it ends into the one final event. It never throws. */
export async function write(
  platform: Platform,
  writers: Writers,
  live: LiveAnswer,
  { thread, preferences }: Pick<Writing, 'thread' | 'preferences'>,
): Promise<FinalEvent> {
  const { request, id: answerId, attachments } = live.answer;
  const { signal, hurried } = live;
  if (request.kind === 'ask' || request.kind === 'skill') {
    live.emit({ type: 'text', id: openingBlockId, icon: 'sparkles', payload: { text: '' }, sourceRefs: [] });
  }
  if (attachments) live.emit({ type: 'attachments', attachments });

  const abandoned = Promise.withResolvers<Outcome>();
  const timers = [setTimeout(() => live.stop(), LONGEST_ANSWER_MS)];
  const windDown = () => timers.push(setTimeout(abandoned.resolve, WIND_DOWN_MS, incomplete));
  signal.addEventListener('abort', windDown);
  try {
    const emit = (event: unknown) => live.emit(event);
    const writing = {
      emit,
      signal,
      hurried,
      thread,
      attachments,
      now: platform.now(),
      userId: live.userId,
      preferences,
    };
    const outcome = await Promise.race([writerOf(writers, request).write(request, writing), abandoned.promise]);
    if (outcome.status === 'incomplete' || signal.aborted || live.damaged) return incomplete;
    return { type: 'done', status: 'complete', expiresAt: outcome.expiresAt?.toISOString() };
  } catch (err) {
    if (signal.aborted || err instanceof BrokenStream) return incomplete;
    if (err instanceof AnswerFailure) return { type: 'error', code: err.code, message: err.message };
    platform.log.error({ err, answerId, kind: request.kind }, 'A writer failed');
    if (live.answer.blocks.some(hasContent)) return incomplete;
    return { type: 'error', code: 'failed', message: 'Something went wrong. Try again.' };
  } finally {
    live.sealed = true;
    signal.removeEventListener('abort', windDown);
    timers.forEach(clearTimeout);
  }
}
