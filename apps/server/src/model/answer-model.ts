import type { BlockEvent } from '@visual-ai-answer/contract';
import { AnswerFailure } from '../features/answers/writer.ts';
import type { Platform } from '../platform.ts';

export type ModelPlatform = Pick<Platform, 'config' | 'log' | 'onClose'>;

export interface Prompt {
  /** Keep it the same from call to call, so that models can reuse their work on it. */
  system: string;
  messages: { role: 'user' | 'assistant'; content: string }[];
  maxTokens: number;
  temperature?: number;
}

/**
 * Both streams leave out reasoning and control tokens, and end normally only when the model finished.
 * Before the first word they throw `AnswerFailure` (`busy` or `failed`). After it a stall throws `busy`,
 * and a reset, an early end or the token limit throws `BrokenStream`.
 */
export interface AnswerModel {
  /** False while there is no model, or it is still downloading. */
  readonly ready: boolean;
  /** Prompt and reply together. */
  readonly contextTokens: number;
  /** How many characters of evidence it can read and still start soon. */
  readonly evidenceChars: number;
  /** It takes many seconds for a table, so what data can show does not wait for it. */
  readonly isSlow?: boolean;
  /**
   * The reply as blocks, word by word. The first paragraph has the id `openingBlockId`. A block is
   * finished once another id appears or the stream ends, and is sent whole once more just before that.
   */
  blocks: (prompt: Prompt, signal: AbortSignal) => AsyncIterable<BlockEvent>;
  /** The reply as the model wrote it, piece by piece. */
  text: (prompt: Prompt, signal: AbortSignal) => AsyncIterable<string>;
}

export class BrokenStream extends Error {}

/** The reply ran into `maxTokens` or the end of the context, or went round in a loop that would have. */
export class TokenLimit extends BrokenStream {}

export class PromptTooLong extends AnswerFailure {
  constructor() {
    super('failed', 'That is too long for this model.');
  }
}
