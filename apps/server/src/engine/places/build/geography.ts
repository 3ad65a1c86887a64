import timeZoneAt from '@photostructure/tz-lookup';
import type { Point } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import { z } from 'zod';
import { cell } from '../../pack/cells.ts';
import { readCsv } from '../../pack/rows.ts';
import { guideTable } from '../guide/entry.ts';
import { landRows } from './land.ts';

const linkRow = z.object({ lat: cell.latitude, lon: cell.longitude, to_lat: cell.latitude, to_lon: cell.longitude });

/** A row with just a code stands for an airport that has closed. */
const airportRow = z.object({
  code: cell.text,
  name: cell.text.optional(),
  country: cell.text.optional(),
  lat: cell.latitude.optional(),
  lon: cell.longitude.optional(),
  large: cell.count.default(1),
});

async function writeAirports(db: Database): Promise<void> {
  db.exec('CREATE TABLE airports (code PRIMARY KEY, name, country, timeZone, lat REAL, lon REAL, isLarge)');
  const insert = db.prepare('INSERT OR REPLACE INTO airports VALUES (?, ?, ?, ?, ?, ?, ?)');
  const remove = db.prepare('DELETE FROM airports WHERE code = ?');
  for (const table of ['airports', 'airport-changes'] as const) {
    for await (const { code, name, country, lat, lon, large } of readCsv(guideTable(table), airportRow)) {
      if (lat === undefined || lon === undefined) remove.run(code);
      else insert.run(code, name, country, timeZoneAt(lat, lon), lat, lon, large);
    }
  }
  db.exec('CREATE INDEX airports_by_point ON airports (lat, lon)');
}

/** Airports, land and the bridges and tunnels that join it. */
export async function build(db: Database): Promise<void> {
  await writeAirports(db);

  db.exec('CREATE TABLE land (row INTEGER PRIMARY KEY, runs)');
  const links: [Point, Point][] = [];
  for await (const { lat, lon, to_lat, to_lon } of readCsv(guideTable('fixed-links'), linkRow)) {
    links.push([
      { lat, lon },
      { lat: to_lat, lon: to_lon },
    ]);
  }
  const addRow = db.prepare('INSERT INTO land VALUES (?, ?)');
  for (const [row, runs] of landRows(links)) addRow.run(row, Buffer.from(runs.buffer));
}
