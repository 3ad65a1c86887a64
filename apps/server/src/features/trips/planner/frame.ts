import {
  dateAfter,
  DAY_MINUTES,
  minutesOf,
  type Leg,
  type TripDay,
  type TripRequest,
} from '@visual-ai-answer/contract';
import type { Destination, MealName } from '../destination/types.ts';
import type { Journey } from '../journey/timetable.ts';
import type { Rhythm } from './pace.ts';
import { sunOn } from './sun.ts';
import { legBetween, type Waypoint } from './travel.ts';

/** What every step of planning works from. */
export interface Setting {
  request: TripRequest;
  destination: Destination;
  journey?: Journey;
  rhythm: Rhythm;
  holidayOn: (date: string) => string | undefined;
}

export interface Span {
  from: number;
  until: number;
}

/** A day before anything is planned in it. Times are minutes since its midnight. */
export interface Frame {
  index: number;
  date: string;
  holiday?: string;
  /** Christmas Day, where it shuts nearly everything. In Asia it is a day for outings. */
  isChristmas: boolean;
  /** The part of the day at the destination, from reaching the base to leaving it; absent on a day of travel. */
  stay?: Span;
  arrives: boolean;
  leaves: boolean;
  /** Just off a long flight, or new to the altitude. */
  isTired: boolean;
  /** The earliest to set out from the base, and the latest to be back. */
  free: Span;
  daylight?: TripDay['daylight'];
  light: Span;
  /** The polar night, or nearly: `light` is the twilight around noon. */
  isDark: boolean;
  /** Too hot to be outdoors in the early afternoon. */
  isHot: boolean;
  /** Public transport cannot be counted on. */
  isOnFoot: boolean;
  leg: (from: Waypoint, to: Waypoint) => Leg;
  /** When each meal that falls within the stay may start, and when it usually does. */
  meals: Partial<Record<MealName, Span & { usual: number }>>;
}

export const AT_BASE_MINUTES = 15;
const SETTLING_IN_MINUTES = 30;
const TIRING_MINUTES = 6 * 60;
export const LAST_MINUTE = DAY_MINUTES - 1;
/** The earliest and latest that a meal may start, on a day when the journey takes its usual time. */
const widestMeals = { lunch: { from: 11.5 * 60, until: 14.5 * 60 }, dinner: { from: 17.5 * 60, until: 21.5 * 60 } };
const WALK_IN_HEAT_KM = 0.7;

/** From 1. */
export const monthOf = (date: string) => Number(date.slice(5, 7));

function mealsWithin(free: Span, { destination, rhythm }: Setting): Frame['meals'] {
  const lunch = Math.max(12 * 60, Math.min(minutesOf(destination.meals.lunch), 13.5 * 60));
  const dinner = Math.max(18 * 60, Math.min(minutesOf(destination.meals.dinner), rhythm.latestDinner));
  const windows = {
    lunch: { usual: lunch, from: Math.max(11.75 * 60, lunch - 60), until: Math.min(14.25 * 60, lunch + 75) },
    dinner: { usual: dinner, from: Math.max(18 * 60, dinner - 60), until: Math.min(21.25 * 60, dinner + 75) },
  };
  const walkThere = 20;
  const windowFor = (name: MealName) =>
    [windows[name], { ...windows[name], ...widestMeals[name] }].find(
      ({ from, until }) =>
        Math.max(from, free.from + walkThere) <= Math.min(until, free.until - rhythm[name] - walkThere),
    );
  return { lunch: windowFor('lunch'), dinner: windowFor('dinner') };
}

export function frameOf(index: number, setting: Setting): Frame {
  const { request, journey, rhythm, destination } = setting;
  const date = dateAfter(request.startDate, index);
  const from = (journey?.atBase ?? -Infinity) - index * DAY_MINUTES;
  const until = (journey?.leavesBase ?? Infinity) - index * DAY_MINUTES;
  const [arrives, leaves] = [from >= 0, until <= LAST_MINUTE];
  const stay = { from: Math.max(0, from), until: Math.min(LAST_MINUTE, until) };
  const isNewToAltitude = Boolean(destination.highAltitude) && journey !== undefined && from > -DAY_MINUTES / 2;
  const settling = request.days > 1 ? SETTLING_IN_MINUTES : 5;
  // After a night of travel that ends in the small hours, the morning is for sleep.
  const rested = arrives && from < 5 * 60 ? 11 * 60 : 0;
  const holiday = setting.holidayOn(date);
  const isChristmas = holiday !== undefined && date.endsWith('-12-25') && !destination.timeZone.startsWith('Asia/');
  const isOnFoot = isChristmas && destination.getAround === 'transit';
  const isHot = destination.hotMonths?.includes(monthOf(date)) ?? false;
  const longestWalkKm = isOnFoot ? Infinity : isHot ? WALK_IN_HEAT_KM : rhythm.longestWalkKm;
  const free = {
    from: Math.max(
      isHot ? Math.max(8 * 60, rhythm.setsOut - 60) : rhythm.setsOut,
      arrives ? from + settling : 0,
      rested,
    ),
    until: leaves ? until - AT_BASE_MINUTES : LAST_MINUTE - AT_BASE_MINUTES,
  };
  return {
    ...{ index, date, arrives, leaves, free, holiday, isChristmas, isOnFoot, isHot },
    ...sunOn(date, destination),
    isTired: (arrives && (journey?.route.minutesOut ?? 0) >= TIRING_MINUTES) || isNewToAltitude,
    leg: (start, end) => legBetween(start, end, destination.getAround, longestWalkKm),
    stay: stay.from < stay.until ? stay : undefined,
    meals: mealsWithin(free, setting),
  };
}

/** The minutes of a day that sights can take, travel between them included. */
export function daytimeOf({ stay, free }: Frame, { sightsUntil }: Rhythm): number {
  return stay ? Math.max(0, Math.min(free.until, sightsUntil) - free.from) : 0;
}
