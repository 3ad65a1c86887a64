import type { BlockOf, Claim } from '@visual-ai-answer/contract';
import { splitSentences } from '../../text/sentences.ts';
import { terms } from '../../text/words.ts';
import type { Writing } from '../answers/writer.ts';
import { asOfSentence } from './freshness.ts';
import { mayQuote } from './medicine.ts';
import type { Research } from './research.ts';
import { quoteBlock, textBlock } from './text-block.ts';

const PASSAGES_QUOTED = 3;

/** A quote is the source's own words, so its date goes in a line of its own. */
export function sayAsOf(quoted: Claim[], { question, sources }: Research, { emit, now }: Writing): void {
  const sentence = asOfSentence(question, sources.citedBy(quoted), now);
  if (sentence) emit(textBlock(sentence, 'as-of'));
}

/** Without a model, the best passages speak for themselves, each with its closest sentence. */
export function quotesOf({ question, sources, lead, medical }: Research): BlockOf<'text'>[] {
  return sources.all.slice(0, PASSAGES_QUOTED).flatMap(({ n, url, title, passage }) => {
    const wanted = new Set(terms(question.text)).difference(new Set(terms(title)));
    const held = (sentence: string) => terms(sentence).filter((term) => wanted.has(term)).length;
    const sentences = splitSentences(passage).map((sentence) => sentence.replace(/^… | …$/g, ''));
    const [words] = sentences.filter((sentence) => !lead?.text.includes(sentence)).sort((a, b) => held(b) - held(a));
    const claim = words && (!medical || mayQuote(url, words)) ? sources.cite(url, words) : undefined;
    return claim ? [{ ...quoteBlock(claim, `quote-${n}`), title }] : [];
  });
}

export function openWithoutModel(found: Research, writing: Writing): void {
  if (found.lead) return sayAsOf([found.lead], found, writing);
  const [closest] = quotesOf(found);
  writing.emit(textBlock(closest ? 'This is what the closest sources say.' : 'No source was found for this question.'));
  sayAsOf(closest?.claims ?? [], found, writing);
}
