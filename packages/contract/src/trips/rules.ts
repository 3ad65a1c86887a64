import { distanceKm } from '../distance.ts';
import { sumMoney } from '../money.ts';
import { dateAfter, localTimeAt, minutesOf, weekdayOf } from './clock.ts';
import { isSamePlace } from './place.ts';
import { instantsOf, type Leg, type Stop, type Trip, type TripDay } from './plan.ts';

export interface Violation {
  rule: 'days' | 'order' | 'legs' | 'base' | 'journey' | 'closed' | 'daylight' | 'meals' | 'repeat' | 'past' | 'total';
  day?: number;
  stopId?: string;
}

const SHORTEST_LEG_MINUTES = 5;
const TWILIGHT_MINUTES = 20;
/** The time to get ready, on a trip that starts at once. */
const GETTING_READY_MS = 60 * 60_000;
/** An appointment this close to a meal time may leave no room for the meal. */
const AROUND_APPOINTMENT_MINUTES = 90;
const mealTimes = [
  { from: '11:30', until: '14:30' },
  { from: '17:30', until: '21:30' },
];
/** In a straight line. A leg that is faster cannot be travelled. */
const topKmPerHour: Record<Leg['mode'], number> = {
  walk: 6,
  transit: 80,
  taxi: 110,
  car: 110,
  bus: 110,
  ferry: 90,
  rail: 300,
};

function* checkLegs({ stops, legs }: TripDay, times: ReturnType<typeof instantsOf>[]): Generator<Violation> {
  if (legs.length !== Math.max(0, stops.length - 1)) yield { rule: 'legs' };
  for (const [at, { minutes, mode }] of legs.entries()) {
    const [from, to, left, reached] = [stops[at], stops[at + 1], times[at], times[at + 1]];
    if (!from || !to || !left || !reached) continue;
    const isTooFast = (distanceKm(from.place, to.transfer?.from ?? to.place) / minutes) * 60 > topKmPerHour[mode];
    if (minutes < SHORTEST_LEG_MINUTES || isTooFast) yield { rule: 'legs', stopId: to.id };
    if (reached.start - left.end < minutes * 60_000) yield { rule: 'order', stopId: to.id };
  }
}

function* checkSight({ id: stopId, sight, start, end }: Stop, { date, daylight }: TripDay): Generator<Violation> {
  if (!sight) return;
  const isOutOfHours = sight.hours && (start < sight.hours.opens || end > sight.hours.closes);
  if (isOutOfHours || sight.closedOn.includes(weekdayOf(date))) yield { rule: 'closed', stopId };
  if (!sight.needsDaylight || !daylight) return;
  if (start < daylight.sunrise || minutesOf(end) > minutesOf(daylight.sunset) + TWILIGHT_MINUTES)
    yield { rule: 'daylight', stopId };
}

type MealTime = (typeof mealTimes)[number];

/** How much of a day is there to be planned. */
interface Extent {
  /** It neither follows a journey nor leads to one. */
  isWhole: boolean;
  /** The time of day before which it is past. */
  from: string;
}

/** Every meal is at a meal time, and there is one for each meal time that is spent at the base's town and is not taken. */
function hasItsMeals(inTown: Stop[], extent: Extent): boolean {
  const meals = inTown.filter(({ kind }) => kind === 'meal');
  const during = ({ from, until }: MealTime) => meals.filter(({ start }) => start >= from && start <= until);
  const [arrives = '', leaves = ''] = [inTown[0]?.start, inTown.at(-1)?.end];
  const isSpentThere = ({ from, until }: MealTime) =>
    extent.from <= from && (extent.isWhole || (arrives <= from && minutesOf(leaves) >= minutesOf(until) + 60));
  const isTaken = ({ from, until }: MealTime) =>
    inTown.some(
      ({ appointment, start, end }) =>
        appointment &&
        minutesOf(start) < minutesOf(until) + AROUND_APPOINTMENT_MINUTES &&
        minutesOf(end) > minutesOf(from) - AROUND_APPOINTMENT_MINUTES,
    );
  const isCovered = (time: MealTime) => during(time).length === 1 || !isSpentThere(time) || isTaken(time);
  return mealTimes.every(isCovered) && mealTimes.flatMap(during).length === meals.length;
}

/** The parts of a day between its journeys, each spent at one base. */
function stretchesOf(stops: Stop[]): Stop[][] {
  const stretches: Stop[][] = [[]];
  for (const stop of stops) {
    if (stop.kind === 'transfer') stretches.push([]);
    else stretches.at(-1)?.push(stop);
  }
  return stretches.filter(({ length }) => length > 0);
}

function* checkDay(day: TripDay, times: ReturnType<typeof instantsOf>[], extent: Extent): Generator<Violation> {
  for (const [at, stop] of day.stops.entries()) {
    if ((times[at]?.end ?? 0) <= (times[at]?.start ?? 0)) yield { rule: 'order', stopId: stop.id };
    if (stop.kind === 'transfer' && !stop.onward && at > 0 && at < day.stops.length - 1)
      yield { rule: 'journey', stopId: stop.id };
    yield* checkSight(stop, day);
  }
  yield* checkLegs(day, times);
  const stretches = stretchesOf(day.stops);
  if (stretches.length === 0 && day.kind !== 'travel') yield { rule: 'base' };
  for (const inTown of stretches) {
    const [first, last] = [inTown[0], inTown.at(-1)];
    if (first?.kind !== 'lodging' || last?.kind !== 'lodging' || first.stay !== last.stay) yield { rule: 'base' };
    if (!hasItsMeals(inTown, extent)) yield { rule: 'meals' };
  }
}

function extentOf({ stops, date }: TripDay, everyStop: Stop[], { notBefore, timeZone }: Trip): Extent {
  const first = stops[0] ? everyStop.indexOf(stops[0]) : 0;
  const withNeighbours = everyStop.slice(Math.max(0, first - 1), first + stops.length + 1);
  const ready = notBefore ? localTimeAt(Date.parse(notBefore) + GETTING_READY_MS, timeZone) : undefined;
  return {
    isWhole: withNeighbours.every(({ kind }) => kind !== 'transfer'),
    from: !ready || ready.date < date ? '' : ready.date > date ? '24:00' : ready.time,
  };
}

/** The rules that a plan breaks; none for one that can be followed. */
export function checkTrip(trip: Trip, days: TripDay[]): Violation[] {
  const violations: Violation[] = [];
  const stops = days.flatMap((day) => day.stops);
  const isDated = days.every((day, at) => day.index === at && day.date === dateAfter(trip.startDate, at));
  if (days.length !== trip.days || !isDated) violations.push({ rule: 'days' });

  for (const { id, transfer, onward } of stops.slice(1, -1))
    if (transfer && !onward) violations.push({ rule: 'journey', stopId: id });

  let lastEnd = -Infinity;
  const earliest = trip.notBefore ? Date.parse(trip.notBefore) : -Infinity;
  for (const day of days) {
    const times = day.stops.map((stop) => instantsOf(day.date, stop));
    for (const violation of checkDay(day, times, extentOf(day, stops, trip)))
      violations.push({ ...violation, day: day.index });
    if ((times[0]?.start ?? Infinity) < lastEnd) violations.push({ rule: 'order', day: day.index });
    lastEnd = times.at(-1)?.end ?? lastEnd;
    for (const [at, { id, kind, booked }] of day.stops.entries()) {
      if (kind !== 'lodging' && !booked && (times[at]?.start ?? 0) < earliest)
        violations.push({ rule: 'past', day: day.index, stopId: id });
    }
  }

  const sights = stops.filter(({ kind, appointment }) => kind === 'sight' && !appointment);
  for (const [at, { id, place }] of sights.entries()) {
    if (sights.slice(0, at).some((other) => other.id === id || isSamePlace(other.place, place)))
      violations.push({ rule: 'repeat', stopId: id });
  }

  const prices = stops.map(({ priceBase }) => priceBase ?? 0);
  if (sumMoney(prices, trip.baseCurrency) !== trip.totalBase) violations.push({ rule: 'total' });
  return violations;
}
