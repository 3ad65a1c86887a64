import * as fc from 'fast-check';
import { Unplannable } from '../apps/server/src/features/trips/destination/types.ts';
import { silentFaults } from '../apps/server/src/features/trips/testing/audit.ts';
import { openPlanner } from '../apps/server/src/features/trips/testing/planning.ts';
import { randomTours } from '../apps/server/src/features/trips/testing/random-tours.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';

const SEED = 15;

/** Seeded tours with random constraints. `--offset` starts further on in the same sequence. */
export async function run({ size = 1000, offset = 0 }: RunOptions): Promise<Figure[]> {
  const { places, solveFor } = await openPlanner();
  const counts = { kept: 0, named: 0, refused: 0, faulty: 0 };
  const tours = await fc.sample(randomTours(places), { seed: SEED, numRuns: offset + size });
  for (const [at, { request, notBefore }] of tours.entries().drop(offset)) {
    try {
      const plan = await solveFor(request, undefined, notBefore);
      const faults = silentFaults(request, plan, places);
      if (faults.length > 0) throw new Error(faults.join('; '));
      counts[plan.trip.conflicts?.length ? 'named' : 'kept']++;
    } catch (error) {
      counts[error instanceof Unplannable ? 'refused' : 'faulty']++;
      if (!(error instanceof Unplannable)) console.log(`Tour ${at}: ${String(error)}`);
    }
  }
  return [
    { name: `Of ${size} tours, planned with every constraint kept`, value: counts.kept },
    { name: 'Planned, naming each constraint that is not kept', value: counts.named },
    { name: 'Refused with the reason', value: counts.refused },
    { name: 'Breaking a rule, or dropping a constraint in silence', value: counts.faulty, target: 0 },
  ];
}
