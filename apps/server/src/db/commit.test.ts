import { expect, it, onTestFinished } from 'vitest';
import { startServer } from '../../testing/server.ts';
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

  const outcomes = await Promise.allSettled(['a', 'b', 'c'].map((key) => commit[mode](add(key))));

  expect(outcomes).toMatchObject([{ value: 'a' }, { reason: { message: 'Refused' } }, { value: 'c' }]);
  expect(await db.selectFrom('rate_limits').select('key').orderBy('key').execute()).toEqual([
    { key: 'a' },
    { key: 'c' },
  ]);
});
