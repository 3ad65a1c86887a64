import { openingBlockId, sourceRefsOf, type BlockOf, type Claim } from '@visual-ai-answer/contract';

export function textBlock(text: string, id = openingBlockId): BlockOf<'text'> {
  return { type: 'text', id, icon: 'sparkles', payload: { text }, sourceRefs: [] };
}

/** A source's own words. */
export function quoteBlock(claim: Claim, id = openingBlockId): BlockOf<'text'> {
  return {
    type: 'text',
    id,
    icon: 'quote',
    payload: { text: claim.text, quote: true },
    sourceRefs: sourceRefsOf([claim]),
    claims: [claim],
  };
}
