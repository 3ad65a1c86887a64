import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, expect, it, vi } from 'vitest';
import { spareTime } from './spare-time.ts';

afterEach(() => void vi.restoreAllMocks());

it('resumes one caller a turn, in order, and those that have waited too long for half of the time', async () => {
  let time = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => time);
  const resumed: number[] = [];
  for (const caller of [1, 2, 3, 4, 5, 6]) {
    void spareTime().then(() => {
      resumed.push(caller);
      time += 1000;
    });
  }

  await nextTurn();
  await nextTurn();
  expect(resumed).toEqual([1, 2]);

  time += 3000;
  await nextTurn();
  expect(resumed).toEqual([1, 2, 3, 4, 5]);

  await nextTurn();
  expect(resumed).toHaveLength(6);
});
