import type { BlockEvent, Source } from '@visual-ai-answer/contract';
import type { SourceList } from '../retrieve/source-list.ts';

/** What an answer's claims are held against. Sources and results grow while the model works. */
export interface Grounds {
  sources: Pick<SourceList, 'known'> & Partial<Pick<SourceList, 'documentOf' | 'wholeDocumentOf'>>;
  /** A bare answer is judged together with it. */
  question: string;
  /** What else the user wrote. Its figures and names are theirs, and no claims. */
  usersWords?: string[];
  /** What tools worked out. */
  results?: string[];
  signal: AbortSignal;
}

export interface JudgeGrounds {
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
