import type { BlockOf, BlockType } from '@visual-ai-answer/contract';

export interface BlockProps<Type extends BlockType> {
  block: BlockOf<Type>;
  /** More of this block may still arrive. */
  growing: boolean;
}
