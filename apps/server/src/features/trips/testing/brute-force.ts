import { distanceKm, type Point, type TripDay } from '@visual-ai-answer/contract';

function shortestKm(from: Point, left: Point[], base: Point): number {
  if (left.length === 0) return distanceKm(from, base);
  return Math.min(...left.map((next, at) => distanceKm(from, next) + shortestKm(next, left.toSpliced(at, 1), base)));
}

/** How much longer a day's round of sights is than the best of all orders, as a share. Tries every order. */
export function excessOverBest({ stops }: TripDay): number {
  const base = stops.find(({ kind }) => kind === 'lodging')?.place;
  const sights = stops.filter(({ kind }) => kind === 'sight').map(({ place }) => place);
  if (!base || sights.length < 3) return 0;
  const planned = [...sights, base].reduce((km, place, at) => km + distanceKm(sights[at - 1] ?? base, place), 0);
  return planned / shortestKm(base, sights, base) - 1;
}
