import type { BlockOf, BlockType } from '@visual-ai-answer/contract';

/** A block before it has its place in an answer. */
export type Content = {
  [Type in BlockType]: Omit<BlockOf<Type>, 'id' | 'sourceRefs'> & { sourceRefs?: number[] };
}[BlockType];
