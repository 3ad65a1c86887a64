import { expect, test } from 'vitest';
import { openPlanner } from '../testing/planning.ts';
import { airportNamed } from './airports.ts';
import { routeBetween, type RouteWishes } from './route.ts';

const { places, place } = await openPlanner();
const route = (from: string, to: string, wishes?: RouteWishes) => routeBetween(places, place(from), place(to), wishes);

test.for([
  ['Paris', 'Milan', 420],
  ['Munich', 'Venice', 420],
  ['Tokyo', 'Takayama', 260],
  ['London', 'Paris', 140],
  ['Seoul', 'Busan', 160],
  ['New York', 'Washington', 190],
  ['Tangier', 'Marrakesh', 315],
] as const)('the train from %s to %s takes about %i minutes, either way', ([from, to, minutes]) => {
  const [out, back] = [route(from, to, { mode: 'rail' }), route(to, from, { mode: 'rail' })];
  expect(out).toMatchObject({ mode: 'rail', minutesOut: back?.minutesOut });
  expect(Math.abs((out?.minutesOut ?? 0) / minutes - 1)).toBeLessThan(0.07);
});

test('a change takes time, and more where it means crossing a city', () => {
  const minutes = (from: string, to: string) => route(from, to, { mode: 'rail' })?.minutesOut ?? NaN;
  expect(route('Rouen', 'Strasbourg', { mode: 'rail' })?.via).toEqual(['Paris']);
  expect(minutes('Rouen', 'Strasbourg') - minutes('Rouen', 'Paris') - minutes('Paris', 'Strasbourg')).toBeGreaterThan(
    50,
  );
});

test('a town off the graph is reached by a slow branch, which is said, and a village by road', () => {
  expect(route('Berlin', 'Tübingen', { mode: 'rail' })).toMatchObject({
    via: expect.arrayContaining(['Stuttgart']),
    note: expect.stringContaining('local train or bus'),
  });
  expect(route('Florence', 'San Gimignano')?.mode).toBe('road');
  expect(route('Split', 'Dubrovnik', { mode: 'rail' })?.mode).not.toBe('rail');
});

test('a car-free town is reached by train, and whoever drives is told where the car stays', () => {
  expect(route('Geneva', 'Zermatt')).toMatchObject({ mode: 'rail', via: ['Visp'] });
  expect(route('Geneva', 'Zermatt', { mode: 'road' })?.note).toContain('Täsch');
  expect(route('London', 'Zermatt')?.flight).toMatchObject({ changes: 0, onward: { mode: 'rail' } });
});

test.for([
  ['Narita', 'Tokyo', 'NRT'],
  ['hnd', 'Tokyo', 'HND'],
  ['London Gatwick Airport', 'London', 'LGW'],
  ['the moon', 'London', undefined],
] as const)('the airport "%s" near %s is %s', ([name, near, code]) => {
  expect(airportNamed(places, name, place(near))?.code).toBe(code);
});
