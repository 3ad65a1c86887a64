import { distanceKm, type Point } from '@visual-ai-answer/contract';
import { cellOf, CELLS_PER_DEGREE, pointBetween, SHORE_CELLS } from './land-grid.ts';

type LandIn = (row: number) => { first: number; last: number }[];

const CELL_KM = 111.2 / CELLS_PER_DEGREE;
/** The search is on square blocks, about this many from one point to the other, so its cost is bounded. */
const BLOCKS_APART = 50;
/** Rather than go farther than this, one would sail or fly. */
const longestWayKm = (straightKm: number) => Math.max(straightKm * 2.5, Math.min(straightKm * 5, 200));
/** A straight step costs 5 and a diagonal one 7. Such steps overstate a line by about a twentieth. */
const STEPS = [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => ({ north, east, cost: north && east ? 7 : 5 })));
const COST_OF_A_BLOCK = 5.25;

/** A square of blocks around two points, large enough for the longest detour. A block with any land is land. */
function blocksAround(a: Point, b: Point, landIn: LandIn) {
  const middle = pointBetween(a, b, 0.5);
  const height = Math.ceil(distanceKm(a, b) / CELL_KM / BLOCKS_APART);
  const width = height / Math.cos((middle.lat * Math.PI) / 180);
  const blockKm = height * CELL_KM;
  const half = Math.ceil(longestWayKm(distanceKm(a, b)) / 2 / blockKm) + SHORE_CELLS;
  const side = 2 * half + 1;
  const centre = cellOf(middle);
  const xOf = (column: number) => Math.floor((column - centre.column) / width) + half;
  const yOf = (row: number) => Math.floor((row - centre.row) / height) + half;

  const land = Array.from({ length: side }, () => new Uint8Array(side));
  const fill = (row: number, first: number, last: number) =>
    land[yOf(row)]?.fill(1, Math.max(0, xOf(first)), Math.max(0, xOf(last) + 1));
  for (let row = centre.row - half * height; row < centre.row + (half + 1) * height; row++) {
    for (const { first, last } of landIn(row)) fill(row, first, last);
  }
  function blockOf(point: Point) {
    const { row, column } = cellOf(point);
    for (let north = -SHORE_CELLS; north <= SHORE_CELLS; north++) {
      fill(row + north, column - SHORE_CELLS, column + SHORE_CELLS);
    }
    return { x: xOf(column), y: yOf(row) };
  }
  return { land, blockKm, start: blockOf(a), goal: blockOf(b) };
}

/** The shortest way over land, round bays and across bridges: Dijkstra's search, with a list for each cost. */
export function wayRoundKm(a: Point, b: Point, landIn: LandIn): number | undefined {
  const { land, blockKm, start, goal } = blocksAround(a, b, landIn);
  const kmOf = (cost: number) => (cost / COST_OF_A_BLOCK) * blockKm;
  const km = distanceKm(a, b);
  const reachedAt = [[start]];
  for (let cost = 0; cost < reachedAt.length && kmOf(cost) <= longestWayKm(km); cost++) {
    for (const { x, y } of reachedAt[cost] ?? []) {
      const row = land[y];
      if (!row?.[x]) continue;
      if (x === goal.x && y === goal.y) return Math.max(km, kmOf(cost));
      row[x] = 0;
      for (const step of STEPS) {
        const next = { x: x + step.east, y: y + step.north };
        if (land[next.y]?.[next.x]) (reachedAt[cost + step.cost] ??= []).push(next);
      }
    }
  }
  return undefined;
}
