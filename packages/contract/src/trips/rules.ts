import { sumMoney } from '../money.ts';
import { dateAfter, minutesOf, weekdayOf } from './clock.ts';
import { distanceKm } from './place.ts';
import { instantsOf, type Leg, type Stop, type Trip, type TripDay } from './plan.ts';

export interface Violation {
  rule: 'days' | 'order' | 'legs' | 'base' | 'journey' | 'closed' | 'daylight' | 'meals' | 'repeat' | 'total';
  day?: number;
  stopId?: string;
}

const SHORTEST_LEG_MINUTES = 5;
const TWILIGHT_MINUTES = 20;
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
    const isTooFast = (distanceKm(from.place, to.place) / minutes) * 60 > topKmPerHour[mode];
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

/** Every meal is at a meal time, and there is one for each meal time that is spent at the destination. */
function hasItsMeals(inTown: Stop[], isWholeDay: boolean): boolean {
  const meals = inTown.filter(({ kind }) => kind === 'meal');
  const during = ({ from, until }: (typeof mealTimes)[number]) =>
    meals.filter(({ start }) => start >= from && start <= until);
  const [arrives = '', leaves = ''] = [inTown[0]?.start, inTown.at(-1)?.end];
  const isCovered = (time: (typeof mealTimes)[number]) =>
    during(time).length === 1 ||
    !(isWholeDay || (arrives <= time.from && minutesOf(leaves) >= minutesOf(time.until) + 60));
  return mealTimes.every(isCovered) && mealTimes.flatMap(during).length === meals.length;
}

function* checkDay(day: TripDay, times: ReturnType<typeof instantsOf>[], isWholeDay: boolean): Generator<Violation> {
  for (const [at, stop] of day.stops.entries()) {
    if ((times[at]?.end ?? 0) <= (times[at]?.start ?? 0)) yield { rule: 'order', stopId: stop.id };
    if (stop.kind === 'transfer' && at > 0 && at < day.stops.length - 1) yield { rule: 'journey', stopId: stop.id };
    yield* checkSight(stop, day);
  }
  yield* checkLegs(day, times);
  const inTown = day.stops.filter(({ kind }) => kind !== 'transfer');
  if (day.kind === 'travel' && inTown.length === 0) return;
  if (inTown[0]?.kind !== 'lodging' || inTown.at(-1)?.kind !== 'lodging') yield { rule: 'base' };
  if (!hasItsMeals(inTown, isWholeDay)) yield { rule: 'meals' };
}

/** The rules that a plan breaks; none for one that can be followed. */
export function checkTrip(trip: Trip, days: TripDay[]): Violation[] {
  const violations: Violation[] = [];
  const stops = days.flatMap((day) => day.stops);
  const isDated = days.every((day, at) => day.index === at && day.date === dateAfter(trip.startDate, at));
  if (days.length !== trip.days || !isDated) violations.push({ rule: 'days' });

  const journeys = stops.filter(({ transfer }) => transfer);
  const endsAreJourneys = journeys.length === 2 && journeys[0] === stops[0] && journeys[1] === stops.at(-1);
  if (journeys.length > 0 && !endsAreJourneys) violations.push({ rule: 'journey' });

  const there = days.filter(({ kind }) => kind !== 'travel');
  let lastEnd = -Infinity;
  for (const day of days) {
    const times = day.stops.map((stop) => instantsOf(day.date, stop));
    const isWholeDay = journeys.length === 0 || (day !== there[0] && day !== there.at(-1));
    for (const violation of checkDay(day, times, isWholeDay)) violations.push({ ...violation, day: day.index });
    if ((times[0]?.start ?? Infinity) < lastEnd) violations.push({ rule: 'order', day: day.index });
    lastEnd = times.at(-1)?.end ?? lastEnd;
  }

  const seen = new Set<string>();
  for (const { kind, place, id } of stops) {
    if (kind !== 'sight') continue;
    if (seen.has(place.name)) violations.push({ rule: 'repeat', stopId: id });
    seen.add(place.name);
  }

  const prices = stops.map(({ priceBase }) => priceBase ?? 0);
  if (sumMoney(prices, trip.baseCurrency) !== trip.totalBase) violations.push({ rule: 'total' });
  return violations;
}
