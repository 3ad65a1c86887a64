import { applyToBlocks, citedNumbers, isFound, type Block, type Claim, type Source } from '@visual-ai-answer/contract';
import { terms } from '../../../base/language/words.ts';
import { markdownBlocks } from '../../../engine/compose/markdown/blocks.ts';
import { textBlock } from '../../../engine/compose/text-block.ts';
import { underPublisher } from '../../../engine/retrieve/fenced-sources.ts';
import { languageOf } from '../../../engine/verify/source-text.ts';
import type { Page } from './page.ts';
import type { Cited } from './quotes.ts';

const TAKEN_FROM_SHARE = 0.8;

/** The source that has most of a line's words. Small models cite nothing, and the check may take such a line for advice. */
function likelySource(line: string, sources: Source[]): number[] {
  const own = new Set(terms(line));
  const [best] = sources
    .map(({ n, passage }) => ({ n, shared: own.intersection(new Set(terms(passage))).size }))
    .sort((a, b) => b.shared - a.shared);
  return best && best.shared >= own.size * TAKEN_FROM_SHARE ? [best.n] : [];
}

/** Each line as a block of its own, read as an answer's words are, so that a citation may be spelt in any way. */
async function* blocksOf(lines: string[], sources: Source[]): AsyncGenerator<Block> {
  for (const [place, line] of lines.entries()) {
    const [read] = (await Array.fromAsync(markdownBlocks([line]))).reduce(applyToBlocks, []);
    const text = (read?.type === 'text' && read.payload.text) || line;
    const sourceRefs = citedNumbers(text).length > 0 ? [] : likelySource(text, sources);
    yield { ...textBlock(text, `line-${place}`), sourceRefs };
  }
}

/** The model's lines in their order, with nothing in the place of one that the sources do not bear out in full. */
export async function borneOut(
  lines: string[],
  { sources, parts, writing: { now, signal } }: Page,
  { withSecondOpinion = true } = {},
): Promise<(Cited | undefined)[]> {
  // The check counts a title's words for little, as they only name a subject. A headline's state the news.
  const reports = { known: sources.known.map(underPublisher), documentOf: (n: number) => sources.documentOf(n) };
  const grounds = { sources: reports, question: '', now, signal, model: withSecondOpinion ? parts.model : undefined };
  const blocks = (await Array.fromAsync(parts.claims.check(blocksOf(lines, sources.known), grounds))).reduce(
    applyToBlocks,
    [],
  );
  return lines.map((_, place) => {
    const block = blocks.find(({ id }) => id === `line-${place}`);
    const claims = block?.claims ?? [];
    // A translation cannot be compared. Any other line in doubt is left out.
    const isTranslated = ({ support }: Claim) =>
      support.some(({ n }) => languageOf(sources.numbered(n)?.passage ?? '') !== block?.language);
    const holds =
      block?.type === 'text' && claims.length > 0 && claims.every((each) => isFound(each) || isTranslated(each));
    return holds ? { text: claims.map(({ text }) => text).join(' '), claims } : undefined;
  });
}
