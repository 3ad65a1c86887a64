import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, expect, it, vi } from 'vitest';
import { spareTime } from './spare-time.ts';

afterEach(() => void vi.restoreAllMocks());

it('resumes one caller a turn, in order, and all that have waited too long at once', async () => {
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  const resumed: number[] = [];
  for (const caller of [1, 2, 3, 4, 5]) void spareTime().then(() => resumed.push(caller));

  await nextTurn();
  await nextTurn();
  expect(resumed).toEqual([1, 2]);

  clock.mockReturnValue(5000);
  await nextTurn();
  expect(resumed).toEqual([1, 2, 3, 4, 5]);
});
