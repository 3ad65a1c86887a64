import {
  dateAfter,
  DAY_MINUTES,
  minutesOf,
  type Leg,
  type Stay,
  type TripDay,
  type TripRequest,
} from '@visual-ai-answer/contract';
import type { Destination, MealName, Sight } from '../destination/types.ts';
import type { Passage, TripMinutes } from '../journey/timetable.ts';
import type { Attendance, Engagement } from './appointments.ts';
import { namesOfDate } from './easter.ts';
import { rhythmOf, type Rhythm } from './pace.ts';
import { sunOn } from './sun.ts';
import { legBetween, type Waypoint } from './travel.ts';

/** What the days at one base are planned from. */
export interface Setting {
  request: TripRequest;
  destination: Destination;
  /** Its place in the route, from 0. */
  stay: number;
  asked: Stay;
  /** Absent where the trip starts or ends at the origin itself. */
  arrival?: Passage;
  departure?: Passage;
  firstDay: number;
  lastDay: number;
  /** Night n follows day n. The last is the one before `lastDay`. */
  firstNight: number;
  /** The trip's. A day may have its own. */
  rhythm: Rhythm;
  engagements: Engagement[];
  /** Nothing is planned before this. */
  now: TripMinutes;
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
  /** As `closedDates` would list it. */
  dateNames: string[];
  rhythm: Rhythm;
  /** The traveller wants nothing planned. */
  isFree: boolean;
  appointments: Attendance[];
  /** The areas that its meals keep to, when it is timed again. */
  tables?: Partial<Record<MealName, string>>;
  /** What `openingOf` has worked out, as each of many orders asks for it again. */
  openings: Map<Sight, Span | undefined>;
  holiday?: string;
  /** Christmas Day, where it shuts nearly everything. In Asia it is a day for outings. */
  isChristmas: boolean;
  /** The part of the day at the destination, from reaching the base to leaving it; absent on a day of travel. */
  stay?: Span;
  arrives: boolean;
  leaves: boolean;
  /** Just off a long flight, or new to the altitude. */
  isTired: boolean;
  /** The usual time to set out from the base, and the latest to be back. */
  free: Span;
  /** The earliest to set out, for a day out or an appointment. */
  earliest: number;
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
const GETTING_READY_MINUTES = 30;
const TIRING_MINUTES = 6 * 60;
export const LAST_MINUTE = DAY_MINUTES - 1;
/** The earliest and latest that a meal may start, on a day when the journey takes its usual time. */
const widestMeals = { lunch: { from: 11.5 * 60, until: 14.5 * 60 }, dinner: { from: 17.5 * 60, until: 21.5 * 60 } };
const WALK_IN_HEAT_KM = 0.7;

/** From 1. */
export const monthOf = (date: string) => Number(date.slice(5, 7));

export function mealsWithin(
  free: Span,
  { destination, rhythm }: Setting,
  times: 'usual' | 'widest' = 'usual',
): Frame['meals'] {
  const lunch = Math.max(12 * 60, Math.min(minutesOf(destination.meals.lunch), 13.5 * 60));
  const dinner = Math.max(
    18 * 60,
    Math.min(minutesOf(destination.meals.dinner) - rhythm.dinesEarly, rhythm.latestDinner),
  );
  const windows = {
    lunch: { usual: lunch, from: Math.max(11.75 * 60, lunch - 60), until: Math.min(14.25 * 60, lunch + 75) },
    dinner: { usual: dinner, from: Math.max(18 * 60, dinner - 60), until: Math.min(21.25 * 60, dinner + 75) },
  };
  const walkThere = 20;
  const windowFor = (name: MealName) =>
    [...(times === 'usual' ? [windows[name]] : []), { ...windows[name], ...widestMeals[name] }].find(
      ({ from, until }) =>
        Math.max(from, free.from + walkThere) <= Math.min(until, free.until - rhythm[name] - walkThere),
    );
  return { lunch: windowFor('lunch'), dinner: windowFor('dinner') };
}

export function frameOf(index: number, setting: Setting): Frame {
  const { request, arrival, departure, destination } = setting;
  const date = dateAfter(request.startDate, index);
  const pace = request.choices?.paces?.findLast(({ day }) => day === index)?.pace;
  const rhythm = rhythmOf(request, pace);
  const from = (arrival?.atBase ?? -Infinity) - index * DAY_MINUTES;
  const until = (departure?.leavesBase ?? Infinity) - index * DAY_MINUTES;
  const ready = Math.ceil(setting.now / 5) * 5 + GETTING_READY_MINUTES - index * DAY_MINUTES;
  const [arrives, leaves] = [from >= 0, until <= LAST_MINUTE];
  const stay = { from: arrives ? from : Math.max(0, leaves ? 0 : ready), until: Math.min(LAST_MINUTE, until) };
  const isNewToAltitude = Boolean(destination.highAltitude) && from > -DAY_MINUTES / 2;
  const settling = request.days > 1 ? SETTLING_IN_MINUTES : 5;
  // After a night of travel that ends in the small hours, the morning is for sleep.
  const rested = arrives && from < 5 * 60 && arrival?.atBase === arrival?.reachesBase ? 11 * 60 : 0;
  const earliest = Math.max(arrives ? from + settling : AT_BASE_MINUTES, ready);
  const holiday = setting.holidayOn(date);
  const isChristmas = holiday !== undefined && date.endsWith('-12-25') && !destination.timeZone.startsWith('Asia/');
  const lacksTransit = isChristmas && destination.getAround === 'transit';
  const isOnFoot = lacksTransit && !request.littleWalking;
  const getAround = lacksTransit ? 'taxi' : destination.getAround;
  const isHot = destination.hotMonths?.includes(monthOf(date)) ?? false;
  const longestWalkKm = isOnFoot ? Infinity : Math.min(isHot ? WALK_IN_HEAT_KM : Infinity, rhythm.longestWalkKm);
  const free = {
    from: Math.max(isHot ? Math.max(8 * 60, rhythm.setsOut - 60) : rhythm.setsOut, earliest, rested),
    until: leaves ? until - AT_BASE_MINUTES : LAST_MINUTE - AT_BASE_MINUTES,
  };
  return {
    ...{ index, date, arrives, leaves, free, holiday, isChristmas, isOnFoot, isHot, rhythm, earliest },
    dateNames: namesOfDate(date),
    isFree: pace === 'free',
    appointments: [],
    openings: new Map(),
    ...sunOn(date, destination),
    isTired: (arrives && (arrival?.minutes ?? 0) >= TIRING_MINUTES) || isNewToAltitude,
    leg: (start, end) => legBetween(start, end, getAround, longestWalkKm),
    stay: stay.from < stay.until ? stay : undefined,
    meals: mealsWithin(free, { ...setting, rhythm }),
  };
}

/** The minutes of a day that sights can take, travel between them included. */
export function daytimeOf({ stay, free, rhythm, isFree, appointments }: Frame): number {
  const until = Math.min(free.until, rhythm.sightsUntil);
  const taken = appointments.reduce(
    (sum, { start, end }) => sum + Math.max(0, Math.min(end, until) - Math.max(start, free.from)),
    0,
  );
  return stay && !isFree ? Math.max(0, until - free.from - taken) : 0;
}
