import { dateAfter, daysBetween, localTimeAt } from '@visual-ai-answer/contract';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { intervalToDuration } from 'date-fns/intervalToDuration';
import { lifetimes } from '../lifetimes.ts';
import { formatDay, NoCard, resultBlock, type Asker, type Card } from './card.ts';

/** Earlier dates are usually given in the Julian calendar, whose days differ. */
const GREGORIAN_SINCE = '1752-09-14';
const LONGEST_STEP_YEARS = 1_000;

export const todayOf = ({ now, timeZone = 'UTC' }: Asker) => localTimeAt(now.getTime(), timeZone).date;

/** Calendar libraries count in this process's zone, where noon is safe from any change of the clocks. */
export const noonOf = (date: string) => new Date(`${date}T12:00`);
export const dayOf = (noon: Date) => formatISO(noon, { representation: 'date' });

function vet(...dates: string[]): void {
  if (dates.some((date) => !/^\d{4}-/.test(date) || date < GREGORIAN_SINCE)) {
    throw new NoCard(`Only dates from ${GREGORIAN_SINCE} to the year 9999 are counted.`);
  }
}

/** "2 weeks and 1 day" */
function counted(amounts: Record<string, number | undefined>): string {
  const parts = Object.entries(amounts).flatMap(([unit, amount]) =>
    amount ? amount.toLocaleString('en', { style: 'unit', unit, unitDisplay: 'long' }) : [],
  );
  return new Intl.ListFormat('en-GB').format(parts) || '0 days';
}

export function daysApart(one: string, other: string, asker: Asker, unit: 'days' | 'weeks' = 'days'): Card {
  vet(one, other);
  const [from, to] = one < other ? [one, other] : [other, one];
  const day = daysBetween(from, to);
  const { years, months, days } = intervalToDuration({ start: noonOf(from), end: noonOf(to) });
  const [inDays, inWeeks] = [counted({ day }), counted({ week: Math.floor(day / 7), day: day % 7 })];
  const split = years ? counted({ year: years, month: months, day: days }) : inWeeks;
  const [value, detail] = unit === 'weeks' ? [inWeeks, inDays] : [inDays, split];
  const range = `${formatDay(from, asker)} to ${formatDay(to, asker)}`;
  return {
    sentence: `It is **${value}** from ${range}.`,
    details: [detail],
    blocks: [resultBlock('clock', range, value, day < 7 ? undefined : detail)],
    lifetimeMs: lifetimes.aboutNow,
  };
}

/** A day with its weekday. `label` says how it was arrived at. */
export function namedDay(date: string, label: string, asker: Asker): Card {
  vet(date);
  return {
    sentence: `That ${date < todayOf(asker) ? 'was' : 'is'} **${formatDay(date, asker)}**.`,
    details: [label],
    blocks: [resultBlock('clock', label, formatDay(date, asker))],
    lifetimeMs: lifetimes.aboutNow,
  };
}

/** Months are added first, and stop at the end of a shorter month. */
export function dayAfter(from: string, { months = 0, days = 0 }, asker: Asker): Card {
  const years = Math.abs(months) / 12 + Math.abs(days) / 365;
  if (![months, days].every(Number.isInteger) || years > LONGEST_STEP_YEARS) {
    throw new NoCard(`Add whole days and months, up to ${LONGEST_STEP_YEARS} years.`);
  }
  const monthsLater = dayOf(addMonths(noonOf(from), months));
  vet(from, monthsLater);
  const steps = Object.entries({ month: months, day: days }).map(([unit, amount]) =>
    amount ? ` ${amount < 0 ? '−' : '+'} ${counted({ [unit]: Math.abs(amount) })}` : '',
  );
  return namedDay(dateAfter(monthsLater, days), years ? formatDay(from, asker) + steps.join('') : from, asker);
}
