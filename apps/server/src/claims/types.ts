import type { BlockEvent, Source } from '@visual-ai-answer/contract';

export interface Grounds {
  sources: Source[];
  /** The user's own words: names and figures in them are not the model's invention. */
  question: string;
  /** ISO 639-1 code of the answer's language. */
  language: string;
}

export interface ClaimChecker {
  /**
   * Passes a model's events on without delay, and sends each finished block again with its claims checked,
   * or withdraws it. When `events` throws, what was written so far is checked before the error is passed on.
   */
  check: (events: AsyncIterable<BlockEvent>, grounds: Grounds) => AsyncIterable<BlockEvent>;
}
