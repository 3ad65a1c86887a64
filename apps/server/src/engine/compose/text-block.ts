import { openingBlockId, type BlockOf } from '@visual-ai-answer/contract';

export function textBlock(text: string, id = openingBlockId): BlockOf<'text'> {
  return { type: 'text', id, icon: 'sparkles', payload: { text }, sourceRefs: [] };
}
