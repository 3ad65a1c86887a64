import type { Answer, BlockEvent } from '@visual-ai-answer/contract';
import type { Document } from '../retrieve/document.ts';
import type { Sites } from '../retrieve/query.ts';
import type { SourceList } from '../retrieve/source-list.ts';
import { allDirections } from './directions/all.ts';
import { bestSourceVisuals } from './directions/defaults.ts';
import { markdownBlocks } from './markdown/blocks.ts';
import type { VisualParts } from './parts.ts';
import { typesetBlocks } from './typeset/typeset-blocks.ts';
import { createTypesetter } from './typeset/typesetter.ts';

/** The answer that a reply is composed for. */
export interface Composition {
  question: string;
  sources: SourceList;
  /** A source's whole page, for its pictures and data. Nothing for a page or file that is the user's own. */
  publicPageOf: (n: number) => Promise<Document | undefined>;
  /** Those that the user chose or blocked. */
  sites: Partial<Sites>;
  /** The earlier turns, oldest first. */
  thread: Answer[];
  /** The thread holds a file or a draft of the user's, so no name in the reply may be looked up outside. */
  isPrivate: boolean;
  signal: AbortSignal;
  /** For `::next[…]`. */
  suggest: (question: string) => void;
  /** For `::help[…]`, with what stands in the brackets. */
  raiseHelp: (kind: string) => void;
  /** For `::now`. */
  markAboutNow: () => void;
  /** For `::nearby`. */
  offerLocation: () => void;
}

export interface Composer {
  /**
   * A reply's Markdown and directions as blocks, word by word. The first paragraph has the id `openingBlockId`.
   * When `markdown` throws, what has come is delivered before the error is passed on.
   */
  blocks: (markdown: AsyncIterable<string>, composition: Composition) => AsyncIterable<BlockEvent>;
  /** With no model: the picture and map of the best source, when the question names its title. */
  withoutModel: (composition: Composition) => AsyncIterable<BlockEvent>;
}

export function createComposer(parts: VisualParts): Composer {
  const directions = allDirections(parts);
  const typeset = createTypesetter();
  return {
    blocks: (markdown, composition) => typesetBlocks(markdownBlocks(markdown, { directions, composition }), typeset),
    withoutModel: (composition) => bestSourceVisuals(composition, parts),
  };
}
