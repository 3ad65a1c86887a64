import { expect, test } from 'vitest';
import { bundledRates } from '../../../engine/exact/rates.ts';
import { openPlanner } from '../testing/planning.ts';
import { fromData, surroundingsOf } from './from-data.ts';
import type { Candidate } from './usual-sight.ts';

const { places, place } = await openPlanner();

function namesKept(town: string, names: string[], kind: Pick<Candidate, 'category' | 'renown'>): string[] {
  const around = surroundingsOf(places, place(town));
  const { lat, lon } = around.base;
  const found = names.map((name, at) => ({ name, lat: lat - (at + 1) / 300, lon, wiki: null, image: null, ...kind }));
  return fromData(around, found, places, bundledRates).sights.flatMap(({ name }) => (names.includes(name) ? name : []));
}

test('a small town gets two of its little-known palaces, and all of its famous ones', () => {
  const palaces = ['Palazzo Rossi', 'Palazzo Bianchi', 'Palazzo Verdi', 'Palazzo Neri'];
  expect(namesKept('Orvieto', palaces, { category: 'palace', renown: 3000 })).toHaveLength(2);
  expect(namesKept('Orvieto', palaces, { category: 'palace', renown: 30_000 })).toHaveLength(4);
});

test('a national park is not a stop of a trip to it', () => {
  const names = ['Grand Canyon National Park', 'Shoshone Point'];
  expect(namesKept('Grand Canyon', names, { category: 'nature', renown: 50_000 })).toEqual(['Shoshone Point']);
});
