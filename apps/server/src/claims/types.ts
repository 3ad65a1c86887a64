import type { BlockEvent, Source } from '@visual-ai-answer/contract';

export interface Grounds {
  sources: Source[];
  /** The user's own words: names in them are not the model's invention. */
  question: string;
  /** ISO 639-1 code of the answer's language. */
  language: string;
  /**
   * Set for a question about medicine: the numbers of the sources that may back a dose.
   * Blocks are then shown only once they are checked, so that no other dose is ever seen.
   */
  doseSources?: number[];
  /** Earlier questions of the thread. A source must not be able to make the answer repeat them. */
  earlier?: string[];
}

export interface ClaimChecker {
  /**
   * Passes a model's events on without delay, and sends each finished block again with its claims checked,
   * or withdraws it. When `events` throws, what was written so far is checked before the error is passed on.
   */
  check: (events: AsyncIterable<BlockEvent>, grounds: Grounds) => AsyncIterable<BlockEvent>;
}
