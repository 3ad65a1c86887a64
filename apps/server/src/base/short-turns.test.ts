import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, expect, it, vi } from 'vitest';
import { yieldIfBusy } from './short-turns.ts';

afterEach(() => void vi.restoreAllMocks());

it('lets callers through in order until the turn is used up', async () => {
  let time = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => time);
  const done: number[] = [];
  async function work(caller: number) {
    await yieldIfBusy();
    done.push(caller);
    time += 15;
  }

  await work(1);
  await work(2);
  for (const caller of [3, 4, 5]) void work(caller);
  expect(done).toEqual([1, 2]);
  await nextTurn();
  expect(done).toEqual([1, 2, 3, 4]);
  await nextTurn();
  expect(done).toEqual([1, 2, 3, 4, 5]);
});
