import { expect, test } from 'vitest';
import { instantOf, localTimeAt } from './clock.ts';
import type { Stop, Trip, TripDay } from './plan.ts';
import { priceTrip } from './prices.ts';
import { checkTrip } from './rules.ts';

const place = { name: 'Lisbon', lat: 38.71, lon: -9.14, osmId: null };
const timeZone = 'Europe/Lisbon';
const rates = { base: 'USD', fetchedAt: '2030-05-01T00:00:00Z', rates: { EUR: 0.9, JPY: 151 } };
const museum = {
  category: 'museum',
  hours: { opens: '10:00', closes: '17:00' },
  closedOn: [],
  needsDaylight: false,
} satisfies Stop['sight'];

function stop(id: string, kind: Stop['kind'], start: string, end: string, more: Partial<Stop> = {}): Stop {
  return { id, kind, title: id, note: '', place: { ...place, name: id }, start, end, timeZone, priceBase: 10, ...more };
}

const trip: Trip = {
  ...{ id: 't', answerId: 't', origin: place, destination: place, startDate: '2030-05-13', days: 1, travelers: 2 },
  ...{ pace: 'balanced', currency: 'EUR', state: 'ready', timeZone, baseCurrency: 'EUR', totalBase: 60, rates },
  ...{ priceNotes: [], warnings: [] },
};
const day: TripDay = {
  ...{
    tripId: 't',
    index: 0,
    date: '2030-05-13',
    kind: 'sights',
    title: 'Baixa',
    photo: null,
    walkKm: 1,
    tips: [],
    warnings: [],
  },
  daylight: { sunrise: '06:30', sunset: '15:00' },
  legs: Array.from({ length: 5 }, () => ({ mode: 'walk', minutes: 10, km: 0.2 })),
  stops: [
    stop('start', 'lodging', '09:00', '09:30'),
    stop('museum', 'sight', '10:00', '12:00', { sight: museum }),
    stop('lunch', 'meal', '12:30', '13:30'),
    stop('gallery', 'sight', '15:00', '16:30', { sight: museum }),
    stop('dinner', 'meal', '19:00', '20:30'),
    stop('end', 'lodging', '21:00', '21:15'),
  ],
};
const changed = (id: string, more: Partial<Stop>) => ({
  stops: day.stops.map((each) => (each.id === id ? { ...each, ...more } : each)),
});

test('a sound plan breaks no rule', () => expect(checkTrip(trip, [day])).toEqual([]));

test.for<[string, string, Partial<TripDay>]>([
  ['stops that overlap', 'order', changed('museum', { end: '12:45' })],
  ['too little time for a leg', 'order', changed('museum', { end: '12:25' })],
  ['clock times in order that are not as instants', 'order', changed('start', { timeZone: 'America/Chicago' })],
  ['a leg under five minutes', 'legs', { legs: day.legs.with(0, { mode: 'walk', minutes: 4, km: 0.1 }) }],
  ['a walk that is too fast', 'legs', changed('end', { place: { ...place, lat: 38.8 } })],
  ['a visit before opening', 'closed', changed('museum', { start: '09:45' })],
  ['a visit on a closed day', 'closed', changed('museum', { sight: { ...museum, closedOn: ['mon'] } })],
  ['a park after dark', 'daylight', changed('gallery', { sight: { ...museum, needsDaylight: true } })],
  ['dinner at five', 'meals', changed('dinner', { start: '17:00' })],
  ['a day that does not end at the base', 'base', changed('end', { kind: 'sight' })],
  ['a sight that comes twice', 'repeat', changed('gallery', { place: { ...place, name: 'museum' } })],
  ['a total that is not the sum', 'total', changed('lunch', { priceBase: 11 })],
  ['a day on the wrong date', 'days', { date: '2030-05-14' }],
])('%s breaks the rule "%s"', ([, rule, changes]) => {
  expect(checkTrip(trip, [{ ...day, ...changes }]).map((violation) => violation.rule)).toEqual([rule]);
});

test('re-pricing adds up rounded rows, dates old rates, and keeps the base currency without a rate', () => {
  const [soon, later] = [new Date('2030-05-01T12:00Z'), new Date('2030-05-03T00:00Z')];
  expect(priceTrip(trip, [day], 'USD', soon)).toMatchObject({ total: 66.66, dayTotals: [66.66], ratesAsOf: undefined });
  expect(priceTrip(trip, [day], 'JPY', later)).toMatchObject({ total: 6 * 1678, ratesAsOf: '2030-05-01' });
  expect(priceTrip(trip, [day], 'XTS', soon)).toMatchObject({ currency: 'EUR', hasRate: false, total: 60 });
});

test('local times hold over a clock change', () => {
  const [before, after] = [instantOf('2030-03-30', '09:00', timeZone), instantOf('2030-03-31', '09:00', timeZone)];
  expect((after - before) / 3_600_000).toBe(23);
  expect(localTimeAt(after, 'Pacific/Honolulu')).toEqual({ date: '2030-03-30', time: '22:00' });
});
