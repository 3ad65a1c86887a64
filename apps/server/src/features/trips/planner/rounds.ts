import { distanceKm, type Point } from '@visual-ai-answer/contract';

interface Round<Stop> {
  order: Stop[];
  /** How much longer than the shortest it is, as a share of that. */
  excess: number;
}

/** The round trips from `base` through every stop that are at most `slack` longer than the shortest, shortest first. */
export function shortestRounds<Stop extends Point>(
  base: Point,
  stops: Stop[],
  slack: number,
  limit: number,
): Round<Stop>[] {
  const count = stops.length;
  const points = [...stops, base];
  const size = points.length;
  const km = Float64Array.from(points.flatMap((from) => points.map((to) => distanceKm(from, to))));
  const between = (from: number, to: number) => km[from * size + to] as number;

  // Held–Karp: the shortest way from a point through a set of stops and back to the base.
  const rest = new Float64Array((1 << count) * size);
  const restFrom = (at: number, left: number) => rest[left * size + at] as number;
  for (let left = 0; left < 1 << count; left++) {
    for (let at = 0; at < size; at++) {
      if (left & (1 << at)) continue;
      let shortest = left === 0 ? between(at, count) : Infinity;
      for (let next = 0; next < count; next++) {
        if (left & (1 << next)) shortest = Math.min(shortest, between(at, next) + restFrom(next, left ^ (1 << next)));
      }
      rest[left * size + at] = shortest;
    }
  }

  // With exact bounds, taking the most promising start first finds whole rounds in order of length.
  const everything = (1 << count) - 1;
  const shortest = restFrom(count, everything);
  const longest = shortest * (1 + slack) + 1e-9;
  const rounds: Round<Stop>[] = [];
  const open = [{ order: [] as Stop[], at: count, left: everything, gone: 0, bound: shortest }];
  for (let start = open.pop(); start && rounds.length < limit; start = open.pop()) {
    if (start.left === 0) rounds.push({ order: start.order, excess: shortest > 0 ? start.bound / shortest - 1 : 0 });
    for (let next = 0; next < count; next++) {
      if (!(start.left & (1 << next))) continue;
      const [left, gone] = [start.left ^ (1 << next), start.gone + between(start.at, next)];
      const bound = gone + restFrom(next, left);
      if (bound > longest) continue;
      const place = open.findLastIndex((other) => other.bound >= bound - 1e-12) + 1;
      open.splice(place, 0, { order: [...start.order, stops[next] as Stop], at: next, left, gone, bound });
    }
  }
  return rounds;
}
