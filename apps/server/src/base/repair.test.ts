import { expect, test, vi } from 'vitest';
import { createRepair } from './repair.ts';

test('callers share one attempt, and one that fails is made again when health is next asked', async () => {
  const reopen = vi.fn().mockRejectedValueOnce(new Error('The disk is full')).mockResolvedValue(undefined);
  const repair = createRepair({ of: 'the library', reopen, log: { error: vi.fn() } });
  await Promise.all([repair.start(), repair.start()]);
  expect([reopen.mock.calls.length, repair.isSound()]).toEqual([1, false]);
  await repair.ended();
  expect([reopen.mock.calls.length, repair.isSound()]).toEqual([2, true]);
});
