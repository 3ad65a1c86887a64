import {
  clockOf,
  dateAfter,
  DAY_MINUTES,
  daysBetween,
  formatDuration,
  instantOf,
  localTimeAt,
  minutesOf,
  type Stay,
  type TripRequest,
} from '@visual-ai-answer/contract';
import { MINUTE } from '../../../base/time.ts';
import { Unplannable } from '../destination/types.ts';
import { childrenOf } from '../planner/party.ts';
import type { Link } from './links.ts';

/** Minutes on the local clock since the midnight that starts the trip. */
export type TripMinutes = number;

/** A journey with its times. */
export interface Passage extends Link {
  leaves: TripMinutes;
  arrives: TripMinutes;
  /** From reaching the airport or station to leaving, and from arriving to setting out for the base. */
  checkInMinutes: number;
  exitMinutes: number;
  leavesBase: TripMinutes;
  reachesBase: TripMinutes;
  /** When the plan at the next base begins: never on a date before the journey's own, as over the date line. */
  atBase: TripMinutes;
  isBooked: boolean;
  isPaid: boolean;
}

const CHECK_IN_MINUTES = { air: 120, ferry: 30, rail: 15, road: 0, walk: 0 };
const LANDING_MINUTES = 45;
const DAYTIME = { from: 10 * 60, until: 19 * 60 };
const LEAST_DAYTIME_MINUTES = 150;
const PACKING_MINUTES = 45;
/** Checking in or out needs this much of one day. */
const AT_DESK_MINUTES = 20;
/** Whoever reaches a base before this hour needs a room for the night before. */
const DAWN = 5 * 60;

export const dayOf = (minutes: TripMinutes) => Math.floor(minutes / DAY_MINUTES);
export const timeOfDay = (minutes: TripMinutes) => minutes - dayOf(minutes) * DAY_MINUTES;
/** Night n follows day n. */
export const firstNightAfter = ({ atBase }: Passage) => dayOf(atBase - DAWN);
const isAtNight = (minutes: TripMinutes) => timeOfDay(minutes) < 5.5 * 60 || timeOfDay(minutes) > 22.5 * 60;
const upTo = (step: number, minutes: number) => Math.ceil(minutes / step) * step;
const everyHour = (first: TripMinutes, last: TripMinutes) =>
  Array.from({ length: Math.max(0, (last - first) / 60 + 1) }, (_, at) => first + at * 60);

export function tripMinutesAt(instant: number, timeZone: string, { startDate }: TripRequest): TripMinutes {
  const { date, time } = localTimeAt(instant, timeZone);
  return daysBetween(startDate, date) * DAY_MINUTES + minutesOf(time);
}

function daytimeUpTo(minutes: TripMinutes): number {
  const today = Math.min(Math.max(timeOfDay(minutes), DAYTIME.from), DAYTIME.until) - DAYTIME.from;
  return dayOf(minutes) * (DAYTIME.until - DAYTIME.from) + today;
}

export function leastBy<Item>(items: Item[], cost: (item: Item) => number): Item {
  const costs = items.map(cost);
  return items[costs.indexOf(Math.min(...costs))] as Item;
}

/** No timetable is known, so the times are those that a traveller would look for: the most daytime there, and none at night. */
export function timetableOf(request: TripRequest, notBefore: number | undefined, slackMinutes: number) {
  const { startDate, days, arrivalTime, departureTime } = request;

  function later(from: TripMinutes, fromZone: string, minutes: number, toZone: string): TripMinutes {
    const instant = instantOf(dateAfter(startDate, dayOf(from)), clockOf(timeOfDay(from)), fromZone);
    return tripMinutesAt(instant + minutes * MINUTE, toZone, request);
  }
  const checkInOf = ({ mode, isBus }: Link) => CHECK_IN_MINUTES[isBus ? 'rail' : mode] + slackMinutes;
  const arrivalOf = ({ from, minutes, to }: Link, leaves: TripMinutes) =>
    later(leaves, from.timeZone, minutes, to.timeZone);

  function timed(link: Link, leaves: TripMinutes, arrives = arrivalOf(link, leaves)): Passage {
    const checkInMinutes = checkInOf(link);
    const exitMinutes = (link.mode === 'air' ? LANDING_MINUTES : 0) + slackMinutes;
    const setsOff = leaves - checkInMinutes - link.from.minutes;
    const reachesBase = arrives + exitMinutes + link.to.minutes;
    const isAtMidnight = dayOf(reachesBase + AT_DESK_MINUTES) > dayOf(reachesBase);
    return {
      ...{ ...link, leaves, arrives, checkInMinutes, exitMinutes, reachesBase },
      leavesBase: timeOfDay(setsOff) < AT_DESK_MINUTES ? setsOff - timeOfDay(setsOff) - 5 : setsOff,
      atBase: Math.max(dayOf(leaves) * DAY_MINUTES, isAtMidnight ? upTo(DAY_MINUTES, reachesBase) : reachesBase),
      isBooked: false,
      isPaid: Boolean(request.journeyPaid),
    };
  }

  /** The best journey that sets off on `day` from the `usual` time on, and not before `ready`; or else on the day after. */
  function earliest(link: Link, day: number, usual: number, ready = -Infinity): Passage {
    const now = notBefore === undefined ? -Infinity : tripMinutesAt(notBefore, link.from.timeZone, request);
    const midnight = day * DAY_MINUTES;
    const soonest = Math.max(ready, now + PACKING_MINUTES) + link.from.minutes + checkInOf(link);
    const first = Math.max(midnight + usual, upTo(15, soonest));
    const times =
      link.mode === 'air' ? everyHour(upTo(60, first), midnight + 23 * 60) : first <= midnight + 21 * 60 ? [first] : [];
    if (times.length === 0) return earliest(link, day + 1, usual, ready);
    return leastBy(
      times.map((leaves) => timed(link, leaves)),
      ({ leaves, arrives, atBase }) => {
        const oddness =
          (isAtNight(arrives) ? 400 : 0) + (arrives < midnight ? 2000 : 0) + (dayOf(arrives) > day + 1 ? 60 : 0);
        return daytimeUpTo(atBase) + oddness - leaves / 100;
      },
    );
  }

  function out(link: Link): Passage {
    const { from, to, minutes, mode } = link;
    if (arrivalTime) {
      const time = minutesOf(arrivalTime);
      const leaves = timeOfDay(later(time, to.timeZone, -minutes, from.timeZone));
      // A clock change during the journey must not move the time that was given.
      const arrives = Math.round((arrivalOf(link, leaves) - time) / DAY_MINUTES) * DAY_MINUTES + time;
      return { ...timed(link, leaves, arrives), isBooked: true };
    }
    if (mode !== 'air') return earliest(link, 0, minutes < 60 ? 9 * 60 - minutes : 8 * 60);
    const leavesHome = days > 2 && (request.pace === 'relaxed' || childrenOf(request).length > 0) ? 7 * 60 : 5 * 60;
    return earliest(link, 0, Math.min(16 * 60, leavesHome + from.minutes + CHECK_IN_MINUTES.air));
  }

  /** A moving day starts after breakfast, so that the luggage is at the next base before the sights begin. */
  function onward(link: Link, day: number, { journeyTime, journeyPaid = false }: Stay, ready?: TripMinutes): Passage {
    if (journeyTime) {
      const on = (date: number) => timed(link, date * DAY_MINUTES + minutesOf(journeyTime));
      return { ...on(dayOf(on(day).leavesBase) < day ? day + 1 : day), isBooked: true, isPaid: journeyPaid };
    }
    const setsOff = link.mode === 'air' || link.minutes > 180 ? 8 * 60 : 9 * 60;
    const usual = Math.min(16 * 60, upTo(15, setsOff + link.from.minutes + checkInOf(link)));
    return { ...earliest(link, day, usual, ready), isPaid: journeyPaid };
  }

  function back(link: Link): Passage {
    const at = (time: number) => timed(link, (days - 1) * DAY_MINUTES + time);
    if (departureTime) return { ...at(minutesOf(departureTime)), isBooked: true };
    const latest = (days === 1 ? 19 : 18) * 60;
    if (link.mode !== 'air')
      return at(Math.max(12 * 60, Math.min(latest, Math.floor((22 * 60 - link.minutes) / 30) * 30)));
    return leastBy(everyHour(11 * 60, 22 * 60).map(at), ({ leaves, arrives }) => {
      const daysLate = Math.abs(dayOf(arrives) - dayOf(leaves));
      return Math.abs(latest - timeOfDay(leaves)) + (isAtNight(arrives) ? 400 : 0) + daysLate * 200;
    });
  }

  return { out, onward, back };
}

/** Throws `Unplannable`, with the days that it would take, if the way there and back leaves no time. */
export function requireTimeThere(out: Passage, back: Passage, { days }: TripRequest): void {
  const fits = (moreDays: number) => {
    const leaves = back.leavesBase + moreDays * DAY_MINUTES;
    const isWorthTheWay = leaves - out.atBase >= Math.min(out.minutes, 20 * 60);
    return isWorthTheWay && daytimeUpTo(leaves) - daytimeUpTo(out.atBase) >= LEAST_DAYTIME_MINUTES;
  };
  if (fits(0)) return;
  const needed = days + ([1, 2, 3].find(fits) ?? 4);
  throw new Unplannable(
    `The journey to ${out.to.name} takes about ${formatDuration(out.minutes)} each way, which does not fit ` +
      `in ${days === 1 ? 'one day' : `${days} days`}${out.isBooked || back.isBooked ? ' with these times' : ''}. Allow at least ${needed} days.`,
  );
}
