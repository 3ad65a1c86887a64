import type { Database } from 'better-sqlite3';
import { indexWriter } from '../index-file.ts';
import { countryEntries } from './tables/countries.ts';
import { elementEntries } from './tables/elements.ts';
import { guideTables } from './tables/guide.ts';
import { namedThingEntries } from './tables/named-things.ts';
import { planetEntries } from './tables/planets.ts';
import { townTables } from './tables/towns.ts';

export async function build(db: Database): Promise<void> {
  const writer = indexWriter(db);
  const [towns, guide] = [townTables(), await guideTables()];
  // Where two claim a title, the later one has it: Singapore is first of all a country.
  const tables = [...towns.entries, ...countryEntries(), ...(await elementEntries()), ...planetEntries()];
  const covered = new Set(tables.flatMap(({ titles = [] }) => titles));
  for (const entry of [...namedThingEntries(covered), ...guide.entries, ...tables]) writer.add(entry);
  for (const { title, point, extentKm } of [...towns.points, ...guide.points]) writer.addPoint(title, point, extentKm);
  writer.flush();
}
