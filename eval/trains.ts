import type { Point } from '@visual-ai-answer/contract';
import { routeBetween } from '../apps/server/src/features/trips/journey/route.ts';
import { trainBetween } from '../apps/server/src/features/trips/journey/trains.ts';
import { openPlanner } from '../apps/server/src/features/trips/testing/planning.ts';
import { median, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

interface Timetabled {
  from: string;
  to: string;
  fromAt: [number, number];
  toAt: [number, number];
  railMinutes: number;
}

const pointAt = ([lat, lon]: [number, number]): Point => ({ lat, lon });

function errors(name: string, ratios: number[]): Figure[] {
  const tooFast = ratios.filter((ratio) => ratio < 0.7).length / ratios.length;
  const error = median(ratios.map((ratio) => Math.abs(ratio - 1)));
  return [
    { name: `${name} (${ratios.length}): median error`, value: 100 * error, unit: '%', target: 15 },
    { name: `${name}: under 70% of the real time`, value: 100 * tooFast, unit: '%', target: 5 },
  ];
}

export async function run(options: RunOptions): Promise<Figure[]> {
  const { places } = await openPlanner();
  const rows = readLines<Timetabled>(options, 'travel/transport/europe-journeys-2024.jsonl.gz').slice(0, options.size);
  const ratiosOf = (minutesBetween: (from: Point, to: Point) => number | undefined) =>
    rows.flatMap(({ fromAt, toAt, railMinutes }) => {
      const minutes = minutesBetween(pointAt(fromAt), pointAt(toAt));
      return minutes === undefined ? [] : minutes / railMinutes;
    });
  const planned = ratiosOf((from, to) => {
    const route = routeBetween(places, from, to);
    return route?.mode === 'rail' ? route.minutesOut : undefined;
  });
  return [
    { name: 'Pairs of cities', value: String(rows.length) },
    ...errors(
      'Pairs with a train',
      ratiosOf((from, to) => trainBetween(places, from, to)?.minutes),
    ),
    ...errors('Pairs planned by train', planned),
  ];
}
