import timeZoneAt from '@photostructure/tz-lookup';
import type { Point } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import { z } from 'zod';
import { cell } from '../../pack/cells.ts';
import { readCsv } from '../../pack/rows.ts';
import { guideTable, type GuideEntry } from '../guide/entry.ts';
import { readGuide, readLandmarks, readTownEntries } from '../guide/read.ts';
import { placeKey, withoutQualifier } from '../names.ts';
import { writePlaces, type NewPlace } from './place-table.ts';

const priceLevelRow = z.object({ country: cell.text, level: z.coerce.number().positive() });
const basesRow = z.object({ country: cell.text, area: cell.text.default(''), bases: cell.text });
const carFreeRow = z.object({
  name: cell.text,
  lat: cell.latitude,
  lon: cell.longitude,
  gateway: cell.text.optional(),
  minutes: cell.count.default(0),
});

/** On the scale of cities, where 6 is one of a million people. */
const LANDMARK_FAME = 6.4;
const TOP_SIGHT_FAME = 5.8;
/** A destination adds to the fame of the city of its name, so this is for one that is no city. */
const DESTINATION_FAME = 6.8;
/** Enough for a town that is visited to come before a namesake that is only larger. */
const TOWN_FAME = 5.8;

function placesOf(entry: GuideEntry): NewPlace[] {
  const { name, aliases, country, timeZone } = entry;
  return [
    { ...entry.center, name, aliases, country, timeZone, kind: 'city', fame: DESTINATION_FAME },
    ...entry.sights.map((sight, rank): NewPlace => {
      const otherNames = sight.wiki ? [withoutQualifier(sight.wiki)] : [];
      const fame = TOP_SIGHT_FAME - Math.log2(1 + rank) / 2.5;
      return { ...sight.at, name: sight.name, within: name, otherNames, country, timeZone, kind: 'landmark', fame };
    }),
  ];
}

function writeEntries(db: Database, table: 'guide' | 'towns' | 'car_free', entries: { center: Point }[]): void {
  db.exec(`CREATE TABLE ${table} (lat REAL, lon REAL, entry); CREATE INDEX ${table}_by_point ON ${table} (lat, lon)`);
  const add = db.prepare(`INSERT INTO ${table} VALUES (?, ?, ?)`);
  for (const entry of entries) add.run(entry.center.lat, entry.center.lon, JSON.stringify(entry));
}

async function writeBases(db: Database): Promise<void> {
  db.exec('CREATE TABLE bases (country, area, name, nights INTEGER)');
  const add = db.prepare('INSERT INTO bases VALUES (?, ?, ?, ?)');
  for await (const { country, area, bases } of readCsv(guideTable('bases'), basesRow)) {
    for (const [, name, nights] of bases.matchAll(/([^;]+) (\d+)/g)) add.run(country, placeKey(area), name, nights);
  }
}

/** The guide, and its tables of landmarks, bases, car-free places and price levels. */
export async function build(db: Database): Promise<void> {
  const guide = readGuide();
  const places = guide.flatMap(placesOf);
  const towns = readTownEntries();
  for await (const row of readLandmarks()) {
    // A trip to a landmark with an entry of its own is based where that entry says.
    const { lat, lon } = towns.find(({ name, country }) => name === row.name && country === row.country)?.center ?? row;
    const names = { aliases: row.aliases?.split(';'), label: row.international ? row.name : undefined };
    places.push({ ...row, ...names, lat, lon, timeZone: timeZoneAt(lat, lon), fame: LANDMARK_FAME });
  }
  for (const { name, aliases, country, center } of towns) {
    const timeZone = timeZoneAt(center.lat, center.lon);
    places.push({ ...center, name, aliases, country, timeZone, kind: 'city', fame: TOWN_FAME });
  }
  writePlaces(db, places);

  writeEntries(db, 'guide', guide);
  writeEntries(db, 'towns', towns);
  const carFree = readCsv(guideTable('car-free'), carFreeRow);
  writeEntries(
    db,
    'car_free',
    await Array.fromAsync(carFree, ({ lat, lon, ...row }) => ({ ...row, center: { lat, lon } })),
  );
  await writeBases(db);
  db.exec('CREATE TABLE price_levels (country PRIMARY KEY, level)');
  const addLevel = db.prepare('INSERT INTO price_levels VALUES (@country, @level)');
  for await (const row of readCsv(guideTable('price-levels'), priceLevelRow)) addLevel.run(row);
}
