import { distanceKm, type Point } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import { cellOf, pointBetween, SHORE_CELLS } from './land-grid.ts';
import { wayRoundKm } from './way-round.ts';

const RUN_BYTES = 12;
const SAMPLES = 40;
/** A road follows the shore of a bay this wide without much of a detour. */
const narrowWaterKm = (journeyKm: number) => Math.max(6, journeyKm / 10);

export function landOf(db: Database) {
  const runsOf = db.prepare<[number], Buffer>('SELECT runs FROM land WHERE row = ?').pluck();

  function runsIn(row: number) {
    const runs = runsOf.get(row) ?? Buffer.alloc(0);
    return Array.from({ length: runs.length / RUN_BYTES }, (_, nth) => {
      const field = (offset: number) => runs.readInt32LE(nth * RUN_BYTES + offset);
      return { first: field(0), last: field(4), landmass: field(8) };
    });
  }

  function landmassIn(row: number, west: number, east: number): number | undefined {
    const runs = runsOf.get(row) ?? Buffer.alloc(0);
    for (let at = 0; at < runs.length && runs.readInt32LE(at) <= east; at += RUN_BYTES) {
      if (runs.readInt32LE(at + 4) >= west) return runs.readInt32LE(at + 8);
    }
    return undefined;
  }

  /** The same number for two points that can be driven between. Undefined at sea, and on the smallest islands. */
  function landmassAt(point: Point): number | undefined {
    const { row, column } = cellOf(point);
    for (let reach = 0; reach <= SHORE_CELLS; reach++) {
      for (let north = -reach; north <= reach; north++) {
        const landmass = landmassIn(row + north, column - reach, column + reach);
        if (landmass) return landmass;
      }
    }
    return undefined;
  }

  function widestWaterKm(a: Point, b: Point): number {
    let [widest, current] = [0, 0];
    for (let sample = 1; sample < SAMPLES; sample++) {
      const { row, column } = cellOf(pointBetween(a, b, sample / SAMPLES));
      current = landmassIn(row, column, column) ? 0 : current + 1;
      widest = Math.max(widest, current);
    }
    return (widest * distanceKm(a, b)) / SAMPLES;
  }

  /** The length of the shortest line between two points that keeps to land; undefined where water is in the way. */
  function overlandKm(a: Point, b: Point): number | undefined {
    const landmass = landmassAt(a);
    if (landmass !== landmassAt(b)) return undefined;
    const km = distanceKm(a, b);
    if (widestWaterKm(a, b) <= narrowWaterKm(km)) return km;
    return wayRoundKm(a, b, (row) => runsIn(row).filter((run) => run.landmass === landmass));
  }

  return { landmassAt, overlandKm };
}
