import { expect, test, vi } from 'vitest';
import { nodeEnvironment, sqliteAt } from '../testing/environment.ts';
import { openDatabase } from './database.ts';
import { createScrubber } from './scrub.ts';
import { loadValues } from './values.ts';

async function storeOf(bytes: number) {
  const connection = sqliteAt(':memory:');
  await connection.execute(`CREATE TABLE filler AS SELECT zeroblob(${bytes})`);
  const execute = vi.spyOn(connection, 'execute');
  const timers = new Set<() => void>();
  const later = (_ms: number, task: () => void) => (timers.add(task), () => void timers.delete(task));
  const env = { ...nodeEnvironment({ later }), database: connection };
  const database = await openDatabase(connection);
  const start = async () => createScrubber(env, database, await loadValues(database, env.monitor));
  const rewrites = () => database.run(async () => execute.mock.calls.filter(([sql]) => sql === 'VACUUM').length);
  return { database, timers, start, rewrites };
}

test('a small store is rewritten straight after a deletion', async () => {
  const { database, start, rewrites } = await storeOf(1_000);
  const scrubber = await start();
  await database.write((sql) => scrubber.afterDeleting(sql, 'some'));
  expect(await rewrites()).toBe(1);
});

test('a large store is rewritten once for several deletions, when the app leaves the screen', async () => {
  const { database, start, rewrites } = await storeOf(9_000_000);
  const scrubber = await start();
  for (let count = 0; count < 3; count++) await database.write((sql) => scrubber.afterDeleting(sql, 'some'));
  expect(await rewrites()).toBe(0);
  await scrubber.now();
  await scrubber.now();
  expect(await rewrites()).toBe(1);
});

test('a rewrite that was still owed when the app was killed follows the next start', async () => {
  const { database, timers, start, rewrites } = await storeOf(9_000_000);
  const scrubber = await start();
  await database.write((sql) => scrubber.afterDeleting(sql, 'some'));
  await start();
  timers.forEach((task) => task());
  expect(await rewrites()).toBe(1);
});
