import { applyToBlocks, type Block } from '@visual-ai-answer/contract';
import { markdownBlocks } from '../../../engine/compose/markdown/blocks.ts';
import { textBlock } from '../../../engine/compose/text-block.ts';
import type { Page } from './page.ts';
import type { Cited } from './quotes.ts';

/** Each line as a block of its own, read as an answer's words are, so that a citation may be spelt in any way. */
async function* blocksOf(lines: string[]): AsyncGenerator<Block> {
  for (const [place, line] of lines.entries()) {
    const [read] = (await Array.fromAsync(markdownBlocks([line]))).reduce(applyToBlocks, []);
    yield textBlock((read?.type === 'text' && read.payload.text) || line, `line-${place}`);
  }
}

/** The model's lines in their order, with nothing in the place of one that the sources do not bear out in full. */
export async function borneOut(
  lines: string[],
  { sources, parts, writing: { now, signal } }: Page,
  { withSecondOpinion = true } = {},
): Promise<(Cited | undefined)[]> {
  const grounds = { sources, question: '', now, signal, model: withSecondOpinion ? parts.model : undefined };
  const blocks = (await Array.fromAsync(parts.claims.check(blocksOf(lines), grounds))).reduce(applyToBlocks, []);
  return lines.map((_, place) => {
    const block = blocks.find(({ id }) => id === `line-${place}`);
    const claims = block?.claims ?? [];
    const holds = block?.type === 'text' && claims.length > 0 && claims.every(({ support }) => support.length > 0);
    return holds ? { text: claims.map(({ text }) => text).join(' '), claims } : undefined;
  });
}
