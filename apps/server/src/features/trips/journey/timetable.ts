import {
  clockOf,
  dateAfter,
  DAY_MINUTES,
  daysBetween,
  formatDuration,
  instantOf,
  localTimeAt,
  minutesOf,
  type Leg,
  type TripRequest,
} from '@visual-ai-answer/contract';
import { MINUTE } from '../../../base/time.ts';
import { Unplannable, type Destination } from '../destination/types.ts';
import { airportLeg } from '../planner/travel.ts';
import type { Route } from './route.ts';

/** Minutes on the local clock since the midnight that starts the trip. */
type TripMinutes = number;

export interface Crossing {
  leaves: TripMinutes;
  arrives: TripMinutes;
}

export interface Journey {
  route: Route;
  out: Crossing;
  back: Crossing;
  /** Between the base and the airport, station or car. */
  baseLeg: Leg;
  /** From arriving to setting out for the base, and from reaching the airport or station to leaving. */
  exitMinutes: number;
  checkInMinutes: number;
  /** When the traveller reaches the base, and has to leave it. */
  atBase: TripMinutes;
  leavesBase: TripMinutes;
}

export const CHECK_IN_MINUTES = { air: 120, ferry: 30, rail: 15, road: 0, walk: 0 };
const LANDING_MINUTES = 45;
const DAYTIME = { from: 10 * 60, until: 19 * 60 };
const LEAST_DAYTIME_MINUTES = 150;

export const dayOf = (minutes: TripMinutes) => Math.floor(minutes / DAY_MINUTES);
export const timeOfDay = (minutes: TripMinutes) => minutes - dayOf(minutes) * DAY_MINUTES;
const isAtNight = (minutes: TripMinutes) => timeOfDay(minutes) < 5.5 * 60 || timeOfDay(minutes) > 22.5 * 60;
const everyHour = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, at) => (first + at) * 60);

function daytimeUpTo(minutes: TripMinutes): number {
  const today = Math.min(Math.max(timeOfDay(minutes), DAYTIME.from), DAYTIME.until) - DAYTIME.from;
  return dayOf(minutes) * (DAYTIME.until - DAYTIME.from) + today;
}

function leastBy<Item>(items: Item[], cost: (item: Item) => number): Item {
  return items.reduce((best, item) => (cost(item) < cost(best) ? item : best));
}

function legToBase({ mode, flight }: Route, { base, getAround, inGuide }: Destination): Leg {
  if (flight) return airportLeg(flight.away, base, getAround, flight.landsAcrossWater);
  if (mode === 'road' || mode === 'walk') return { mode: 'walk', minutes: 5, km: 0.1 };
  // Stations and harbours are not in the data, so this is a usual distance for a city or a town.
  return inGuide || getAround === 'transit'
    ? { mode: getAround, minutes: 20, km: 3 }
    : { mode: 'walk', minutes: 15, km: 1 };
}

/** No timetable is known, so the times are those that a traveller would look for: the most daytime there, and none at night. */
export function timeJourney(route: Route, request: TripRequest, destination: Destination, slackMinutes = 0): Journey {
  const { startDate, days, arrivalTime, departureTime } = request;
  const baseLeg = legToBase(route, destination);
  const exitMinutes = (route.flight ? LANDING_MINUTES : 0) + slackMinutes;
  const checkInMinutes = CHECK_IN_MINUTES[route.mode] + slackMinutes;

  function later(from: TripMinutes, fromZone: string, minutes: number, toZone: string): TripMinutes {
    const instant = instantOf(dateAfter(startDate, dayOf(from)), clockOf(timeOfDay(from)), fromZone);
    const { date, time } = localTimeAt(instant + minutes * MINUTE, toZone);
    return daysBetween(startDate, date) * DAY_MINUTES + minutesOf(time);
  }
  const outAt = (leaves: TripMinutes) => ({
    leaves,
    arrives: later(leaves, route.homeZone, route.minutesOut, destination.timeZone),
  });
  const backAt = (time: number) => {
    const leaves = (days - 1) * DAY_MINUTES + time;
    return { leaves, arrives: later(leaves, destination.timeZone, route.minutesBack, route.homeZone) };
  };

  function bookedOut(time: string): Crossing {
    const leaves = timeOfDay(later(minutesOf(time), destination.timeZone, -route.minutesOut, route.homeZone));
    const { arrives } = outAt(leaves);
    // A clock change during the journey must not move the time that was given.
    return { leaves, arrives: Math.round((arrives - minutesOf(time)) / DAY_MINUTES) * DAY_MINUTES + minutesOf(time) };
  }

  function bestOut(): Crossing {
    if (!route.flight) return outAt(route.minutesOut < 60 ? 9 * 60 - route.minutesOut : 8 * 60);
    const leavesHomeHour = days > 2 && (request.pace === 'relaxed' || request.withChildren) ? 7 : 5;
    const earliestHour = Math.min(
      16,
      Math.ceil(leavesHomeHour + (route.flight.minutesToAirport + CHECK_IN_MINUTES.air) / 60),
    );
    return leastBy(everyHour(earliestHour, 23).map(outAt), ({ leaves, arrives }) => {
      const daytimeLost = daytimeUpTo(Math.max(0, arrives + exitMinutes + baseLeg.minutes));
      const oddness = (isAtNight(arrives) ? 400 : 0) + (arrives < 0 ? 2000 : 0) + (dayOf(arrives) > 1 ? 60 : 0);
      return daytimeLost + oddness - leaves / 100;
    });
  }

  function bestBack(): Crossing {
    const latestHour = days === 1 ? 19 : 18;
    if (!route.flight)
      return backAt(Math.max(12 * 60, Math.min(latestHour * 60, Math.floor((22 * 60 - route.minutesBack) / 30) * 30)));
    return leastBy(everyHour(11, 22).map(backAt), ({ leaves, arrives }) => {
      const daysLate = Math.abs(dayOf(arrives) - dayOf(leaves));
      return Math.abs(latestHour * 60 - timeOfDay(leaves)) + (isAtNight(arrives) ? 400 : 0) + daysLate * 200;
    });
  }

  const out = arrivalTime ? bookedOut(arrivalTime) : bestOut();
  const back = departureTime ? backAt(minutesOf(departureTime)) : bestBack();
  const atBase = Math.max(0, out.arrives + exitMinutes + baseLeg.minutes);
  const leavesBase = back.leaves - checkInMinutes - baseLeg.minutes;

  const fits = (moreDays: number) => {
    const leaves = leavesBase + moreDays * DAY_MINUTES;
    const isWorthTheWay = leaves - atBase >= Math.min(route.minutesOut, 20 * 60);
    return isWorthTheWay && daytimeUpTo(leaves) - daytimeUpTo(atBase) >= LEAST_DAYTIME_MINUTES;
  };
  if (!fits(0)) {
    const needed = days + ([1, 2, 3].find(fits) ?? 4);
    throw new Unplannable(
      `The journey to ${destination.name} takes about ${formatDuration(route.minutesOut)} each way, which does not fit ` +
        `in ${days === 1 ? 'one day' : `${days} days`}${arrivalTime || departureTime ? ' with these times' : ''}. Allow at least ${needed} days.`,
    );
  }
  return { route, out, back, baseLeg, exitMinutes, checkInMinutes, atBase, leavesBase };
}
