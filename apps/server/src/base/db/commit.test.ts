import { expect, it, onTestFinished } from 'vitest';
import { startServer } from '../../../testing/server.ts';
import type { Database } from './tables.ts';

it.each(['durably', 'provisionally'] as const)('%s keeps the work of all but the one that fails', async (mode) => {
  const server = await startServer();
  onTestFinished(server.close);
  const { db, commit } = server.services.platform;
  const add = (key: string) => async (trx: Database) => {
    await trx.insertInto('rate_limits').values({ key, used: 1, resets_at: '9999' }).execute();
    if (key === 'b') throw new Error('Refused');
    return key;
  };

  const more = Array.from({ length: 120 }, (_, index) => `d${index}`);

  const outcomes = await Promise.allSettled(['a', 'b', 'c', ...more].map((key) => commit[mode](add(key))));

  expect(outcomes.slice(0, 3)).toMatchObject([{ value: 'a' }, { reason: { message: 'Refused' } }, { value: 'c' }]);
  const stored = await db.selectFrom('rate_limits').select('key').execute();
  expect(stored.map(({ key }) => key).sort()).toEqual(['a', 'c', ...more].sort());
});
