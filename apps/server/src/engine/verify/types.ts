import type { BlockEvent, Claim } from '@visual-ai-answer/contract';
import type { AnswerModel } from '../model/answer-model.ts';
import type { Encoder } from '../model/encoder/encoder.ts';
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
  /** Whether the model saw the user's pictures, which show more than the text that was read from them. */
  sawPictures?: () => boolean;
  /** A model said so of the question, and any amount that is not of a food is then a dose. */
  isAboutMedicine?: boolean;
  /** What ages are counted to. */
  now?: Date;
  /** Asked about the claims in doubt once the answer is written, unless it is small or slow. */
  model?: Pick<AnswerModel, 'text' | 'isSmall' | 'isSlow' | 'evidenceChars'>;
  /** Asked whether an amount is a dose, where it runs. */
  encoder?: Pick<Encoder, 'embed'>;
  /** It is long, and worth a longer wait for the model's opinion. */
  isReport?: boolean;
  signal: AbortSignal;
}

/** A sentence, a cited clause or a cell, as the check reads it. */
export interface Statement {
  /** Without Markdown, citations and formulas. */
  words: string;
  /** As a reader meets it: with its code and formulas, after the heading or line that leads into it. */
  asRead: string;
  cited: number[];
  /** The citation stands in its row, its column or its block, and not in it. */
  isCitedByLabel?: boolean;
  /** What it answers: the question, or its row and column. */
  about: string;
  language: string;
  /** It stands in a step or a quotation, where what is not cited is advice or a draft. */
  isAdvice?: boolean;
}

export interface Verdict extends Pick<Claim, 'support' | 'unfound' | 'conflict' | 'isDerived'> {
  /** The model cited it, and the comparison did not find it or could not tell. */
  isInDoubt?: boolean;
}

export interface ClaimChecker {
  /**
   * Passes a model's events on without delay, and sends each finished block again with its claims marked.
   * When `events` throws, what was written so far is checked before the error is passed on.
   */
  check: (events: AsyncIterable<BlockEvent>, grounds: Grounds) => AsyncIterable<BlockEvent>;
}
