import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

const time = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const date = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
const day = new Intl.DateTimeFormat(undefined, { weekday: 'long', day: 'numeric', month: 'long' });

export const timeOf = (instant: number) => time.format(instant);
export const dateOf = (instant: number) => date.format(instant);

/** The name of an instant's day in the user's own time zone. */
export function dayOf(instant: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo <= 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return (isSameYear(now, instant) ? day : date).format(instant);
}
