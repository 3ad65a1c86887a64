import { randomUUID } from 'node:crypto';
import { newAnswer } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sqliteAt } from '../testing/environment.ts';
import { openDatabase } from './database.ts';
import { listTables } from './list-tables.ts';

const connection = sqliteAt(':memory:');
const database = await openDatabase(connection);
const titles = ['São Paulo’s NEAR future', '東京タワーの高さ', 'हिन्दी भाषा', 'Москва: C++ "quoted" 3.14'];
const listed = titles.map((text, at) => ({
  answer: newAnswer({ id: randomUUID(), kind: 'ask', text }, new Date(at)),
  at,
}));
await database.run((sql) => listTables.history.put(sql, listed));

const search = async (typed: string) =>
  (await database.run((sql) => listTables.history.entries(sql, 10, typed))).map((entry) => entry.title);

test.for([
  ['  PAULO sao ', 0],
  ["paulo's near fut", 0],
  ['タワー', 1],
  ['हिन्', 2],
  ['моск', 3],
  ['"quoted c++ 3.14', 3],
] as const)('finds %j', async ([typed, index]) => {
  expect(await search(typed)).toEqual([titles[index]]);
});

test('no typed text is read as search syntax', async () => {
  const syntax = fc.constantFrom('"', '*', ' OR ', 'NEAR(', '-', ':', '^', "'", '\0', '\u0301', 'a');
  const typed = fc.array(fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 3 }))).map((parts) => parts.join(''));
  await fc.assert(
    fc.asyncProperty(typed, async (text) => void expect(titles).toEqual(expect.arrayContaining(await search(text)))),
    { seed: 1, numRuns: 500 },
  );
});

test('opening the store again keeps what it holds', async () => {
  const again = await openDatabase(connection);
  expect(await again.run(listTables.history.ids)).toHaveLength(titles.length);
});
