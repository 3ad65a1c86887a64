import { openingBlockId, sourceRefsOf, type BlockOf, type Claim } from '@visual-ai-answer/contract';
import { withoutQualifier } from '../places/names.ts';
import type { SourceList } from '../../features/news/page/report-list.ts';

export function textBlock(text: string, id = openingBlockId): BlockOf<'text'> {
  return { type: 'text', id, icon: 'sparkles', payload: { text }, sourceRefs: [] };
}

/** A sentence that code made from sources. */
export function claimBlock(claim: Claim, id = openingBlockId): BlockOf<'text'> {
  return { ...textBlock(claim.text, id), sourceRefs: sourceRefsOf([claim]), claims: [claim] };
}

const opensWithPronoun = /^(?:It|Its|He|His|She|Her)\b|^[^,]{0,90}(?:, \p{Lu}\p{L}+)?, s?he /u;

/** A source's own words. Those that call their subject "he" or "it" come after the source's title. */
export function quoteBlock(url: string, sentence: string, sources: SourceList): BlockOf<'text'> | undefined {
  const claim = sources.cite(url, sentence);
  const source = sources.at(url);
  if (!claim || !source) return undefined;
  const name = withoutQualifier(source.title).replace(/ [-–|] .*/, '');
  const text = opensWithPronoun.test(sentence) && !sentence.includes(name) ? `${name}: ${claim.text}` : claim.text;
  return { ...claimBlock({ ...claim, text }), icon: 'quote', payload: { text, quote: true } };
}
