import type { BlockOf, BlockType, SectionIcon } from '@visual-ai-answer/contract';
import type { ComponentType } from 'react';

export interface BlockProps<Type extends BlockType> {
  block: BlockOf<Type>;
  /** More of this block may still arrive. */
  growing: boolean;
}

export interface Renderer<Type extends BlockType> {
  Body: ComponentType<BlockProps<Type>>;
  /** Used when the block names no icon that the app has. */
  icon: SectionIcon;
  /** The heading of a block that brings none. */
  heading?: string;
  /** The block in words, as Markdown, for copying and reading aloud. */
  words: (payload: BlockOf<Type>['payload']) => string;
}
