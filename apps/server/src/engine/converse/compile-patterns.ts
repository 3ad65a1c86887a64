import { citedNumbers } from '@visual-ai-answer/contract';
import { countryNamed } from '../../base/language/vocabulary.ts';
import { instantCard } from '../exact/instant/instant.ts';
import type { ExactParts } from '../exact/parts.ts';
import { statedDangers } from '../help/stated.ts';
import { amountsIn, countsIn, unfinishedAmountAt } from '../verify/doses/amounts.ts';

/** V8 compiles a pattern at its first use, again at its second, and again for text beyond Latin-1. */
const samples = ['A plain text', 'Another plain text', 'A text – with a dash'];

/** Compiles the large patterns and loads the word lists that stand before every first word, so that the first questions do not wait for that. */
export async function compilePatterns(parts: ExactParts): Promise<void> {
  for (const text of samples) {
    statedDangers(text);
    await instantCard(text, { now: new Date() }, parts);
    amountsIn(text);
    countsIn(text);
    unfinishedAmountAt(text);
    countryNamed(text);
    citedNumbers(`**${text}** [1].`);
  }
}
