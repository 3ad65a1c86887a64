import { instantOf, localTimeAt } from '@visual-ai-answer/contract';
import { DAY, HOUR, MINUTE } from '../base/time.ts';

export const lifetimes = { lasting: 7 * DAY, aboutNow: HOUR, degraded: 10 * MINUTE };

/** An answer about now also ends at the user's midnight, when "today" changes its meaning. */
export function expiryOf(now: Date, lifetimeMs: number, timeZone = 'UTC'): Date {
  const end = now.getTime() + lifetimeMs;
  if (lifetimeMs > lifetimes.aboutNow) return new Date(end);
  const midnight = instantOf(localTimeAt(end, timeZone).date, '00:00', timeZone);
  return new Date(midnight > now.getTime() ? midnight : end);
}
