import type { Block, BlockOf, Box, Photo } from '@visual-ai-answer/contract';
import type { Composition } from '../composer.ts';
import type { Content } from '../content.ts';
import type { Reshaper } from '../markdown/draft.ts';

/** What a direction can do to the answer. The first block of words waits for none of it. */
export interface Layout {
  /** The model's blocks that are whole. */
  blocks: readonly Block[];
  /** The names of the directions so far. */
  followed: ReadonlySet<string>;
  /**
   * Shows the content here, with a `standIn` meanwhile. The words under it wait a moment, and content that comes
   * later goes to the end of the answer. With none, or on a failure, the place is given up.
   */
  show: (content: Promise<Content | undefined>, standIn?: BlockOf<'placeholder'>['payload']['of']) => void;
  /** Aborts on Stop, and shortly after the last word. What is known by then may still be shown. */
  timeUp: AbortSignal;
  /** The model's Markdown so far. */
  written: () => string;
  /** Present when the direction stands within a step. `find` is given the step's words so far. */
  illustrateStep?: (find: (step: string) => Promise<Photo | undefined>) => void;
  reshapeNext: (reshaper: Reshaper) => void;
  setNextIcon: (icon: string) => void;
  boxNext: (box: Box) => void;
}

export interface Direction {
  /** It has no brackets, so words after it are the model's own. */
  takesNothing?: boolean;
  /** `argument` is what the model wrote in the brackets. */
  follow: (argument: string, composition: Composition, layout: Layout) => void;
}

/** Runs whatever the model wrote, for what an answer shows by default. */
export type Default = (composition: Composition, layout: Layout) => void;

export interface Directions {
  named: Record<string, Direction>;
  /** After the first block and the directions that stand under it. */
  afterOpening?: Default;
  /** After the last block of a reply that ended well. */
  atEnd?: Default;
}
