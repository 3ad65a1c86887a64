import { openingBlockId, sourceRefsOf, type BlockOf, type Claim } from '@visual-ai-answer/contract';

export function textBlock(text: string, id = openingBlockId): BlockOf<'text'> {
  return { type: 'text', id, icon: 'sparkles', payload: { text }, sourceRefs: [] };
}

/** A sentence that code made from sources. */
export function claimBlock(claim: Claim, id = openingBlockId): BlockOf<'text'> {
  return { ...textBlock(claim.text, id), sourceRefs: sourceRefsOf([claim]), claims: [claim] };
}

/** A source's own words. */
export function quoteBlock(claim: Claim, id = openingBlockId): BlockOf<'text'> {
  return { ...claimBlock(claim, id), icon: 'quote', payload: { text: claim.text, quote: true } };
}
