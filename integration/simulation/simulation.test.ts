import { afterAll, beforeAll, expect, test } from 'vitest';
import { simulate } from './run.ts';
import { createWorld, type World } from './world.ts';

const RUNS_PER_TEST = 100;
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? RUNS_PER_TEST);
const firstSeeds = Array.from({ length: Math.ceil(SEEDS / RUNS_PER_TEST) }, (_, index) => index * RUNS_PER_TEST);

let world: World;
beforeAll(async () => void (world = await createWorld()));
afterAll(() => world.close());

test.for(firstSeeds)(
  'three devices converge, losing and reviving nothing: 100 seeds from %i',
  { timeout: 300_000 },
  async (first) => {
    const checked = { saved: 0, removed: 0, erased: 0, kept: 0 };
    for (let seed = first; seed < first + RUNS_PER_TEST; seed++) {
      const expected = await simulate(world, seed).catch((cause: unknown) => {
        throw new Error(`Seed ${seed} failed`, { cause });
      });
      for (const rule of Object.keys(checked) as (keyof typeof checked)[]) checked[rule] += expected[rule].length;
    }
    // The rules above would hold trivially if the runs never put them to the test.
    for (const count of Object.values(checked)) expect(count).toBeGreaterThan(RUNS_PER_TEST / 2);
  },
);
