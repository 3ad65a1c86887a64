import { distanceKm, type Point } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import { prepareAround } from './around.ts';
import { cellOf, pointBetween } from './land-grid.ts';

const RUN_BYTES = 12;
/** The coast is drawn coarsely, so a harbour can lie this many cells out at sea. */
const SHORE_CELLS = 3;
const SAMPLES = 40;
/** A road follows the shore of a bay this wide without much of a detour. */
const narrowWaterKm = (journeyKm: number) => Math.max(6, journeyKm / 10);
/** How far to the side a way round water is sought, as shares of the distance. */
const SIDESTEPS = [0.15, 0.3, 0.5, 0.8].flatMap((share) => [share, -share]);

export function landOf(db: Database) {
  const runsOf = db.prepare<[number], Buffer>('SELECT runs FROM land WHERE row = ?').pluck();
  const linksAround = prepareAround<Point & { toLat: number; toLon: number }>(db, 'links');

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

  function waysRound(a: Point, b: Point): Point[][] {
    const middle = pointBetween(a, b, 0.5);
    const stretch = Math.cos((middle.lat * Math.PI) / 180);
    const [north, east] = [b.lat - a.lat, (middle.lon - a.lon) * 2 * stretch];
    const sidesteps = SIDESTEPS.map((share) => [
      { lat: middle.lat + east * share, lon: middle.lon - (north * share) / stretch },
    ]);
    const links = linksAround(middle, distanceKm(a, b)).map(({ lat, lon, toLat, toLon }) =>
      [
        { lat, lon },
        { lat: toLat, lon: toLon },
      ].sort((one, other) => distanceKm(a, one) - distanceKm(a, other)),
    );
    return [[], ...sidesteps, ...links].map((via) => [a, ...via, b]);
  }

  /** The length of the shortest line between two points that keeps to land; undefined where water is in the way. */
  function overlandKm(a: Point, b: Point): number | undefined {
    if (landmassAt(a) !== landmassAt(b)) return undefined;
    const narrow = narrowWaterKm(distanceKm(a, b));
    return waysRound(a, b)
      .map((way) => way.slice(1).map((to, at) => ({ from: way[at] as Point, to })))
      .map((parts) => ({ parts, km: parts.reduce((sum, { from, to }) => sum + distanceKm(from, to), 0) }))
      .sort((one, other) => one.km - other.km)
      .find(({ parts }) => parts.every(({ from, to }) => widestWaterKm(from, to) <= narrow))?.km;
  }

  return { landmassAt, overlandKm };
}
