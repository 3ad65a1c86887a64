import { Ambiguous, NoCard, NoPlace, NoResult, type Asker, type Card } from '../card.ts';
import type { ExactParts } from '../parts.ts';
import { readConversion } from './conversion.ts';
import { readDates } from './dates.ts';
import { readDistance } from './distance.ts';
import { readSum } from './sum.ts';
import { readTime } from './time.ts';
import { readWeather } from './weather.ts';

export const LONGEST_QUESTION = 160;
const readers = [readSum, readTime, readDates, readDistance, readWeather, readConversion];

/** The exclamation mark after a digit is a factorial. */
export function bare(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/^[¿ ]*(?:please,? )?|(?:,? please)?(?:[ ?.]|(?<![\d!])!+)*$/gi, '');
}

/**
 * The card of a text that is one exact question from end to end, or else what keeps such a question from having one.
 * Any other text gets nothing.
 */
export async function instantCard(text: string, asker: Asker, parts: ExactParts): Promise<Card | NoCard | undefined> {
  if (text.length > LONGEST_QUESTION) return undefined;
  const question = bare(text);
  for (const read of readers) {
    try {
      const card = await read(question, asker, parts);
      if (card) return card;
    } catch (error) {
      if (!(error instanceof NoCard)) throw error;
      if ([Ambiguous, NoPlace, NoResult].some((kind) => error instanceof kind)) return error;
    }
  }
  return undefined;
}
