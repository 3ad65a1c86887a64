import { instantOf, localTimeAt, type Source } from '@visual-ai-answer/contract';
import type { Question } from '../../evidence/types.ts';
import { DAY, HOUR, MINUTE } from '../../time.ts';
import { filled, wordingIn } from './wording.ts';

export const lifetimes = { lasting: 7 * DAY, aboutNow: HOUR, degraded: 10 * MINUTE };

/** An answer about now also ends at the user's midnight, when "today" changes its meaning. */
export function expiryOf(now: Date, lifetimeMs: number, timeZone = 'UTC'): Date {
  const end = now.getTime() + lifetimeMs;
  if (lifetimeMs > lifetimes.aboutNow) return new Date(end);
  const midnight = instantOf(localTimeAt(end, timeZone).date, '00:00', timeZone);
  return new Date(midnight > now.getTime() ? midnight : end);
}

/** A search result without a date is the page as it stands today. */
function isCurrent({ date }: Source, now: Date): boolean {
  return date === null || now.getTime() - Date.parse(date) < 400 * DAY;
}

/** What an answer about now must add when it rests on old sources alone. */
export function asOfSentence({ aboutNow, language }: Question, restsOn: Source[], now: Date): string | undefined {
  if (!aboutNow || restsOn.length === 0 || restsOn.some((source) => isCurrent(source, now))) return undefined;
  const year = Math.max(...restsOn.map(({ date }) => parseInt(date ?? '')));
  return filled(wordingIn(language).asOf, year);
}
