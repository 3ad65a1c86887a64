import { minutesOf, weekdayOf, type SightCategory } from '@visual-ai-answer/contract';
import type { Sight } from '../destination/types.ts';
import { monthOf, type Frame, type Span } from './frame.ts';
import type { Rhythm } from './pace.ts';

const litAtNight = new Set<SightCategory>(['square', 'street', 'neighbourhood', 'market']);
const gated = new Set<SightCategory>(['castle', 'palace', 'ruins', 'garden', 'zoo', 'market', 'worship', 'amusement']);
const closedOnFeasts = new Set<SightCategory>(['museum', 'gallery', 'palace', 'castle']);
/** Hours that hold nearly everywhere, for a place whose own are not known. */
const safeHours = { indoor: { from: 10 * 60, until: 17 * 60 }, gated: { from: 9 * 60, until: 17 * 60 } };
const TWILIGHT_MINUTES = 15;

export function needsDaylight({ indoor, best, category, hours }: Sight): boolean {
  const isOpenLate =
    hours !== undefined && hours.closes >= '21:00' && ['viewpoint', 'landmark', 'amusement'].includes(category);
  return !indoor && best !== 'evening' && !litAtNight.has(category) && !isOpenLate;
}

export function visitMinutes({ minutes, ferry, category }: Sight, { linger }: Rhythm): number {
  // The guide counts the crossing into the visit, and here it is a leg.
  const there = ferry && minutes >= 120 ? minutes - Math.min(70, Math.round(minutes / 15) * 5) : minutes;
  return category === 'excursion' ? there : Math.max(15, Math.round((there * linger) / 5) * 5);
}

function needsStaff({ indoor, hours, fee, category }: Sight): boolean {
  if (indoor || fee || category === 'market' || category === 'theatre') return true;
  return fee === undefined && (hours !== undefined || gated.has(category));
}

function isClosed(sight: Sight, { date, dateNames, holiday, isChristmas, isOnFoot }: Frame): boolean {
  const weekday = weekdayOf(date);
  if (sight.closedOn.includes(weekday) || sight.months?.includes(monthOf(date)) === false) return true;
  if (sight.closedDates?.some((name) => dateNames.includes(name)) || (isOnFoot && (sight.reach ?? sight.ferry)))
    return true;
  if (isChristmas && needsStaff(sight) && sight.category !== 'amusement') return true;
  if (!closedOnFeasts.has(sight.category)) return false;
  const mayKeepMondays = sight.origin !== 'guide' && sight.indoor && weekday === 'mon';
  return mayKeepMondays || (holiday !== undefined && date.endsWith('-01-01'));
}

function doorsOf(sight: Sight): Span {
  if (sight.hours) return { from: minutesOf(sight.hours.opens), until: minutesOf(sight.hours.closes) };
  if (sight.best === 'evening') return { from: 0, until: 23 * 60 };
  if (sight.indoor && sight.category !== 'worship') return safeHours.indoor;
  return sight.indoor || gated.has(sight.category) ? safeHours.gated : { from: 8 * 60, until: 22 * 60 };
}

function openingOn(sight: Sight, frame: Frame): Span | undefined {
  const { rhythm } = frame;
  if (isClosed(sight, frame)) return undefined;
  let { from, until } = doorsOf(sight);
  if (sight.best === 'evening') {
    from = Math.max(
      from,
      Math.min(Math.max(17.5 * 60, frame.light.until), rhythm.eveningBy, until - visitMinutes(sight, rhythm)),
    );
    until = Math.min(until, rhythm.homeBy - 30);
  } else if (!sight.reach) {
    until = Math.min(until, rhythm.homeBy - 30, sight.best === 'sunset' ? Infinity : rhythm.sightsUntil);
  }
  if (needsDaylight(sight)) {
    from = Math.max(from, frame.light.from);
    until = Math.min(until, frame.light.until + (sight.best === 'sunset' ? TWILIGHT_MINUTES : 0));
  }
  return from < until ? { from, until } : undefined;
}

/** The part of a day within which a whole visit has to lie; nothing on a day when the place is shut. */
export function openingOf(sight: Sight, frame: Frame): Span | undefined {
  if (!frame.openings.has(sight)) frame.openings.set(sight, openingOn(sight, frame));
  return frame.openings.get(sight);
}
