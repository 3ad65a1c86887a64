import { setTimeout as sleep } from 'node:timers/promises';
import { BrokenStream, PromptTooLong, TokenLimit, type AnswerModel } from '../../engine/model/answer-model.ts';
import { AnswerFailure, type Writing } from '../../engine/writing.ts';
import type { Job } from './job.ts';
import type { Page } from './page.ts';
import { promptFor } from './prompt.ts';

export interface Work extends Pick<Writing, 'emit' | 'signal'> {
  model: Pick<AnswerModel, 'text' | 'contextTokens' | 'isSlow' | 'isSmall'>;
  page: Page;
  /** The wait before each further try at a part on which the model failed. */
  pausesMs: readonly number[];
}

/** Many endpoints allow no longer reply. */
export const MOST_REPLY_TOKENS = 4_000;
/** A model that fails on a part this small will not do better on half of it. */
export const SMALLEST_PART_TOKENS = 120;

export const isOutOfRoom = (error: unknown) => error instanceof TokenLimit || error instanceof PromptTooLong;

/** Streams the model's result for a text onto the page, after `before`. */
export function writeAfter({ model, page, signal }: Work, before: string, job: Job, text: string, maxTokens: number) {
  const { prompt, tags } = promptFor(job, text, maxTokens);
  return page.stream(model.text(prompt, signal), tags, before);
}

/** Tries again when the model is busy or breaks off, for as long as `isWorthIt`. */
export async function persistently<Value>(
  { pausesMs, signal }: Pick<Work, 'pausesMs' | 'signal'>,
  attempt: () => Promise<Value>,
  isWorthIt: () => boolean,
): Promise<Value> {
  for (const pause of pausesMs) {
    try {
      return await attempt();
    } catch (error) {
      const mayPass = (error instanceof AnswerFailure || error instanceof BrokenStream) && !isOutOfRoom(error);
      if (!mayPass || !isWorthIt()) throw error;
      await sleep(pause, undefined, { signal });
    }
  }
  return attempt();
}
