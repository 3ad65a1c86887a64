import { checkTrip, dateAfter, interests, paces, tripDaySchema, tripSchema } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Unplannable } from '../destination/types.ts';
import { excessOverBest } from '../testing/brute-force.ts';
import { openPlanner, stopsOfKind } from '../testing/planning.ts';

const { places, solveFor, destinationAt } = await openPlanner();
const anywhere = { lat: 0, lon: 0 };
const asPlace = ({ name, lat, lon }: { name: string; lat: number; lon: number }) => ({ name, lat, lon, osmId: null });
const oneOf = <Item>(items: Item[]) => fc.noBias(fc.nat(items.length - 1)).map((at) => items[at] as Item);

const inGuide = oneOf(places.guideAround(anywhere, Infinity).map(({ name, center }) => asPlace({ name, ...center })));
const towns = oneOf(places.townsAround(anywhere, Infinity, 5000).map(asPlace));
const landmarks = oneOf(
  places
    .landmarksAround(anywhere, Infinity)
    .filter(({ fame }) => fame > 5.5)
    .map(asPlace),
);
const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, { arbitrary: value, weight: 1 });
const time = oneOf(['00:30', '04:00', '07:15', '11:00', '15:30', '21:40', '23:50']);

const requests = fc.record({
  origin: fc.oneof(inGuide, towns),
  destination: fc.oneof(inGuide, inGuide, towns, landmarks),
  startDate: fc.noBias(fc.nat(730)).map((days) => dateAfter('2030-01-01', days)),
  days: fc.noBias(fc.integer({ min: 1, max: 14 })),
  travelers: fc.integer({ min: 1, max: 9 }),
  pace: oneOf([...paces]),
  currency: fc.constant('USD'),
  interests: sometimes(fc.subarray([...interests])),
  withChildren: sometimes(fc.constant(true)),
  arrivalTime: sometimes(time),
  departureTime: sometimes(time),
});

test('random trips each give a valid plan or a clear reason', { timeout: 60_000 }, async () => {
  let planned = 0;
  const property = fc.asyncProperty(requests, fc.nat(9), async (random, dice) => {
    const request = dice === 0 ? { ...random, origin: random.destination } : random;
    const outcome = await solveFor(request).catch((error: unknown) => {
      if (error instanceof Unplannable) return error;
      throw error;
    });
    if (outcome instanceof Unplannable) {
      const reason = /does not fit in .* Allow at least \d+ days/;
      if (!reason.test(outcome.message)) {
        expect(outcome.message).toMatch(/^No road, ferry or scheduled flight|^No town to stay in/);
        expect(places.guideAround(request.destination, 1)).toEqual([]);
      }
      return;
    }
    planned++;
    const { trip, days } = outcome;
    expect(checkTrip(tripSchema.parse(trip), tripDaySchema.array().parse(days))).toEqual([]);
    expect(days.every(({ tips }) => tips.length > 0)).toBe(true);
    if (destinationAt(request.destination).inGuide && request.days > 3)
      expect(stopsOfKind('sight', days)).not.toEqual([]);
    const shortDays = days.filter((day) => stopsOfKind('sight', [day]).length <= 6);
    expect(Math.max(0, ...shortDays.map(excessOverBest))).toBeLessThan(0.05);
  });
  await fc.assert(property, { seed: 4, numRuns: 120, endOnFailure: true });
  expect(planned).toBeGreaterThan(90);
});
