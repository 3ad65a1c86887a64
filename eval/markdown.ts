import { plainText, type Block } from '@visual-ai-answer/contract';
import { blocksOf, onScreen } from '../apps/server/testing/composing.ts';
import { percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

interface Conversation {
  turns: { replies: Record<string, string> }[];
}

const wordsOf = (text: string): string[] => text.match(/[\p{L}\p{N}]+/gu) ?? [];

/** List numbers are drawn as badges and citations as superscripts, and a formula is compared as it reads. */
function isWhole(reply: string, blocks: Block[]): boolean {
  const written = reply
    .replace(/^\s*\d+[.)] |\[\d+\]|^\s*```\w+|<br>/gm, ' ')
    .replace(/\\[([][^]*?\\[)\]]/g, (tex) => plainText(tex));
  const shown = wordsOf(blocks.flatMap(onScreen).join(' '));
  let from = 0;
  return wordsOf(written).every((word) => (from = shown.indexOf(word, from) + 1) > 0);
}

/** Streams real models' replies through the composer, and reads the blocks as the screen does. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const replies = readLines<Conversation>(options, 'web/conversations-mtrag.jsonl.gz')
    .flatMap(({ turns }) => turns.flatMap((turn) => Object.values(turn.replies)))
    .slice(0, options.size);
  const verdicts: boolean[] = [];
  for (const reply of replies) verdicts.push(isWhole(reply, await blocksOf(reply.match(/.{1,4}/gs) ?? [])));
  const name = `Replies whose every word reaches the screen in order, of ${replies.length}`;
  return [{ name, value: percentOf(verdicts, Boolean), unit: '%' }];
}
