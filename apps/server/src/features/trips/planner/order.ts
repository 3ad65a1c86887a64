import { distanceKm, type Point } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import { gatewayOf } from '../journey/links.ts';
import { routeBetween } from '../journey/route.ts';
import type { Base, Problem } from './problem.ts';
import { roadMinutes } from './travel.ts';

/** Checking in, and leaving the terminal. */
const AIRPORT_MINUTES = 165;
/** The order that was given stands unless another saves this much. */
const WORTH_REORDERING_MINUTES = 45;
const NO_WAY_MINUTES = 100_000;

export function doorToDoorMinutes(places: Places, from: Point, to: Point): number {
  const route = routeBetween(places, from, to);
  const { flight, minutesOut = NO_WAY_MINUTES } = route ?? {};
  return (
    minutesOut + (flight ? AIRPORT_MINUTES + flight.minutesToAirport + roadMinutes(distanceKm(flight.away, to)) : 0)
  );
}

function permutations<Item>(items: Item[]): Item[][] {
  if (items.length < 2) return [items];
  return items.flatMap((first, at) => permutations(items.toSpliced(at, 1)).map((rest) => [first, ...rest]));
}

/** The orders that the bases may be visited in, by the time that they spend travelling, from home and back to it. */
export function ordersOf({ bases, inOrder, request, places }: Problem): Base[][] {
  if (inOrder >= bases.length - 1) return [bases];
  const centres = bases.map(({ destination }) => destination.center);
  const exits = centres.flatMap((centre) => gatewayOf(places, request.departureAirport, centre) ?? []).slice(0, 1);
  const points = [request.origin, ...centres, ...exits];
  const end = exits.length > 0 ? points.length - 1 : 0;
  const table = points.map((to, at) => points.slice(0, at).map((from) => doorToDoorMinutes(places, from, to)));

  function minutesOf(order: Base[]): number {
    const stops = order.map((base) => bases.indexOf(base) + 1);
    const between = (a = 0, b = 0) => table[Math.max(a, b)]?.[Math.min(a, b)] ?? 0;
    return [...stops, end].reduce((sum, stop, at) => sum + between(stops[at - 1], stop), 0);
  }
  return permutations(bases.slice(inOrder))
    .map((rest) => [...bases.slice(0, inOrder), ...rest])
    .map((order, at) => ({
      order,
      minutes: minutesOf(order) - WORTH_REORDERING_MINUTES * (Number(at === 0) + Number(order[0] === bases[0])),
    }))
    .sort((a, b) => a.minutes - b.minutes)
    .map(({ order }) => order);
}
