import timeZoneAt from '@photostructure/tz-lookup';
import type { Database } from 'better-sqlite3';
import { z } from 'zod';
import { cell } from '../../../pack/cells.ts';
import { readCsv } from '../../../pack/rows.ts';
import { guideTable, type GuideEntry } from '../../trips/guide/entry.ts';
import { readGuide } from '../../trips/guide/read.ts';
import { withoutQualifier } from '../names.ts';
import { writePlaces, type NewPlace } from './place-table.ts';

const landmarkRow = z.object({
  name: cell.text,
  aliases: cell.text.optional(),
  kind: z.enum(['landmark', 'island', 'region']),
  country: cell.text,
  lat: cell.latitude,
  lon: cell.longitude,
});
const priceLevelRow = z.object({ country: cell.text, level: z.coerce.number().positive() });

/** On the scale of cities, where 6 is one of a million people. */
const LANDMARK_FAME = 6.4;
const TOP_SIGHT_FAME = 5.8;
/** A destination adds to the fame of the city of its name, so this is for one that is no city. */
const DESTINATION_FAME = 6.8;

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

/** The guide, its table of landmarks and the price levels. */
export async function build(db: Database): Promise<void> {
  const guide = readGuide();
  const places = guide.flatMap(placesOf);
  for await (const row of readCsv(guideTable('landmarks'), landmarkRow)) {
    const aliases = row.aliases?.split(';');
    places.push({ ...row, aliases, timeZone: timeZoneAt(row.lat, row.lon), fame: LANDMARK_FAME });
  }
  writePlaces(db, places);

  db.exec('CREATE TABLE guide (lat REAL, lon REAL, entry); CREATE TABLE price_levels (country PRIMARY KEY, level)');
  const addEntry = db.prepare('INSERT INTO guide VALUES (?, ?, ?)');
  for (const entry of guide) addEntry.run(entry.center.lat, entry.center.lon, JSON.stringify(entry));
  db.exec('CREATE INDEX guide_by_point ON guide (lat, lon)');
  const addLevel = db.prepare('INSERT INTO price_levels VALUES (@country, @level)');
  for await (const row of readCsv(guideTable('price-levels'), priceLevelRow)) addLevel.run(row);
}
