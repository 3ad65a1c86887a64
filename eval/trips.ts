import { paces } from '@visual-ai-answer/contract';
import { readGuide } from '../apps/server/src/engine/places/guide/read.ts';
import { minutesBy } from '../apps/server/src/features/trips/planner/travel.ts';
import { excessOverBest } from '../apps/server/src/features/trips/testing/brute-force.ts';
import { openPlanner, stopsOfKind } from '../apps/server/src/features/trips/testing/planning.ts';
import { median, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { halves } from './support/data.ts';
import { guidePointErrors } from './trips/guide-points.ts';
import { readTable } from './trips/table.ts';

type PointErrors = ReturnType<typeof guidePointErrors>['Guide'];

const NEAR_KM = 0.3;
const CITY_LEG_KM = 8;

function guidePoints([part, { total, matched }]: [string, PointErrors]): Figure[] {
  const off = matched.filter(({ km }) => km > NEAR_KM).sort((a, b) => b.km - a.km);
  for (const { city, name, kind, km } of off)
    console.log(`Look again: ${name}, ${city} (${kind}), ${km.toFixed(1)} km off`);
  return [
    { name: `${part} sights that the data has by name`, value: `${matched.length} of ${total}` },
    {
      name: 'Of those, within 300 m',
      value: 100 * (1 - off.length / matched.length),
      unit: '%',
      target: 90,
      atLeast: true,
    },
  ];
}

function legTimes(options: RunOptions): Figure[] {
  const { reported } = halves(readTable(options, 'travel/ground-truth/helsinki-to-station.csv.gz'));
  const columns = { walk: 'walk_min', transit: 'transit_midday_min', car: 'car_midday_min' } as const;
  return (['walk', 'transit', 'car'] as const).flatMap((mode) => {
    const legs = reported.map((row) => ({ km: Number(row.straight_m) / 1000, minutes: Number(row[columns[mode]]) }));
    const error = (withinKm: number) =>
      100 *
      median(
        legs
          .filter(({ km, minutes }) => km <= withinKm && minutes > 0)
          .map(({ km, minutes }) => Math.abs(minutesBy[mode](km) / minutes - 1)),
      );
    return [
      { name: `Leg time by ${mode}, median error`, value: error(Infinity), unit: '%', target: 20 },
      {
        name: `Leg time by ${mode} up to ${CITY_LEG_KM} km, median error`,
        value: error(CITY_LEG_KM),
        unit: '%',
        target: 20,
      },
    ];
  });
}

async function routes({ size }: RunOptions): Promise<Figure[]> {
  const { plan } = await openPlanner();
  const excesses: number[] = [];
  for (const { name } of readGuide().slice(0, size)) {
    for (const pace of paces) {
      const { days } = await plan(name, name, { pace });
      excesses.push(...days.filter((day) => stopsOfKind('sight', [day]).length >= 3).map(excessOverBest));
    }
  }
  const name = `Longest route against brute force, of ${excesses.length} days`;
  return [{ name, value: 100 * Math.max(...excesses), unit: '% longer', target: 5 }];
}

export async function run(options: RunOptions): Promise<Figure[]> {
  return [
    ...Object.entries(guidePointErrors(options)).flatMap(guidePoints),
    ...legTimes(options),
    ...(await routes(options)),
  ];
}
