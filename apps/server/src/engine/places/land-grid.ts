import type { Point } from '@visual-ai-answer/contract';

/** The map of land is a grid of cells about a kilometre high. */
export const CELLS_PER_DEGREE = 100;
export const COLUMNS = 360 * CELLS_PER_DEGREE;
/** The coast is drawn coarsely, so a harbour can lie this many cells out at sea. */
export const SHORE_CELLS = 3;

export function cellOf({ lat, lon }: Point): { row: number; column: number } {
  const column = Math.floor((lon + 180) * CELLS_PER_DEGREE);
  return { row: Math.floor((lat + 90) * CELLS_PER_DEGREE), column: ((column % COLUMNS) + COLUMNS) % COLUMNS };
}

/** The point at a share of the way from `a` to `b` on a flat map, the short way round. */
export function pointBetween(a: Point, b: Point, share: number): Point {
  const east = ((b.lon - a.lon + 540) % 360) - 180;
  return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + east * share };
}
