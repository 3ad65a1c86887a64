import { createRequire } from 'node:module';
import type { Point } from '@visual-ai-answer/contract';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { cellOf, CELLS_PER_DEGREE, COLUMNS, pointBetween } from '../land-grid.ts';

/** Land from one column to another, both included. `parent` leads to the run that stands for its whole landmass. */
interface Run {
  first: number;
  last: number;
  parent?: Run;
}
type Rows = Run[][];

function coastlines(): Point[][] {
  const atlas = createRequire(import.meta.url)('world-atlas/land-10m.json') as Topology<{ land: GeometryCollection }>;
  return feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : []))
    .map((ring) => {
      // A ring that crosses the date line is unrolled, so that it stays one shape.
      let previous: Point | undefined;
      return ring.map(
        ([lon = 0, lat = 0]) => (previous = previous ? pointBetween(previous, { lat, lon }, 1) : { lat, lon }),
      );
    });
}

function addRun(rows: Rows, row: number, west: number, east: number): void {
  const [first, last] = [west, east].map((lon) => cellOf({ lat: 0, lon }).column) as [number, number];
  if (first <= last) (rows[row] ??= []).push({ first, last });
  else (rows[row] ??= []).push({ first, last: COLUMNS - 1 }, { first: 0, last });
}

function drawLine(rows: Rows, from: Point, to: Point): void {
  const steps = Math.ceil(Math.hypot(to.lat - from.lat, to.lon - from.lon) * CELLS_PER_DEGREE) + 1;
  for (let step = 0; step <= steps; step++) {
    const point = pointBetween(from, to, step / steps);
    addRun(rows, cellOf(point).row, point.lon, point.lon);
  }
}

/** Fills between each odd and even crossing of a row by a coast. */
function drawLand(rows: Rows, ring: Point[]): void {
  const crossings = new Map<number, number[]>();
  ring.slice(1).forEach((to, at) => {
    const from = ring[at] as Point;
    drawLine(rows, from, to);
    const [low, high] = [cellOf(from).row, cellOf(to).row].sort((a, b) => a - b) as [number, number];
    for (let row = low + 1; row <= high; row++) {
      const share = (row / CELLS_PER_DEGREE - 90 - from.lat) / (to.lat - from.lat);
      const lons = crossings.get(row) ?? [];
      crossings.set(row, lons);
      lons.push(from.lon + (to.lon - from.lon) * share);
    }
  });
  for (const [row, lons] of crossings) {
    lons.sort((a, b) => a - b);
    for (let at = 1; at < lons.length; at += 2) addRun(rows, row, lons[at - 1] as number, lons[at] as number);
  }
}

function merged(runs: Run[]): Run[] {
  const result: Run[] = [];
  for (const run of runs.sort((a, b) => a.first - b.first)) {
    const previous = result.at(-1);
    if (previous && run.first <= previous.last + 1) previous.last = Math.max(previous.last, run.last);
    else result.push(run);
  }
  return result;
}

function rootOf(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

function joinTouching(below: Run[], above: Run[]): void {
  for (const upper of above) {
    for (const lower of below.filter(({ first, last }) => first <= upper.last + 1 && last >= upper.first - 1)) {
      const [a, b] = [rootOf(lower), rootOf(upper)];
      if (a !== b) b.parent = a;
    }
  }
}

/**
 * Natural Earth's land, as the first column, last column and landmass of each run of each row. Shores within about
 * a kilometre of each other count as bridged, as do the ends of `links`.
 */
export function landRows(links: [Point, Point][]): Map<number, Int32Array> {
  const drawn: Rows = [];
  // Antarctica's ring does not close on a flat map.
  for (const ring of coastlines()) if (ring.every(({ lat }) => lat > -60)) drawLand(drawn, ring);
  for (const [from, to] of links) drawLine(drawn, from, to);
  const rows = drawn.map(merged);
  rows.forEach((runs, row) => joinTouching(rows[row - 1] ?? [], runs));

  const landmasses = new Map<Run, number>();
  const numberOf = (root: Run) => landmasses.get(root) ?? landmasses.set(root, landmasses.size + 1).size;
  const encoded = new Map<number, Int32Array>();
  rows.forEach((runs, row) => {
    encoded.set(row, Int32Array.from(runs.flatMap((run) => [run.first, run.last, numberOf(rootOf(run))])));
  });
  return encoded;
}
