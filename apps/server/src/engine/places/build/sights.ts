import type { Database } from 'better-sqlite3';
import { cell } from '../../pack/cells.ts';
import { sightPointRow } from '../../pack/layout.ts';
import { readCsv } from '../../pack/rows.ts';
import { withoutQualifier } from '../names.ts';
import { classifySight, mayBeSight } from '../sights/classify.ts';
import { LEAST_RENOWN, renownOf, WELL_KNOWN } from '../sights/known-sight.ts';
import { openSights } from './open-sights.ts';
import { readTowns } from './towns.ts';
import { writePlaces, type NewPlace } from './place-table.ts';

const sightRow = sightPointRow.extend({
  geo_type: cell.text.optional(),
  page_bytes: cell.count.optional(),
  wikivoyage_langs: cell.count.default(0),
  sitelinks: cell.count.default(0),
  vital: cell.flag.default(false),
  qid: cell.text.optional(),
  commons_file: cell.text.optional(),
  description: cell.text.optional(),
});

const USUAL_BYTES = 8000;
/** A place with a short English article may be well known in other languages. */
const BYTES_PER_LANGUAGE = 500;
/** A "park" with a longer article than this, which no guide lists, is mostly a football ground. */
const LONGEST_PARK_BYTES = 30_000;

const lasting = new Set(['nature', 'beach', 'ruins', 'neighbourhood']);

/** From here up, a sight is also a place to travel to. */
const LANDMARK_RENOWN = 40_000;

/** A pack's sights, without what no one should be sent to. */
export async function build(db: Database, file: string): Promise<void> {
  db.exec('CREATE TABLE sights (name, category, lat REAL, lon REAL, renown, standing, description, wiki, image)');
  const insert = db.prepare('INSERT INTO sights VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const towns = readTowns();
  const kindIfOpen = openSights();
  const landmarks: NewPlace[] = [];

  for await (const row of readCsv(file, sightRow)) {
    const { title, lat, lon, description, page_bytes: pageBytes = USUAL_BYTES } = row;
    const name = withoutQualifier(title);
    const open = kindIfOpen(title);
    if (!open && (row.geo_type === 'city' || !mayBeSight(title, description) || towns.hasOneNamed(name, row))) continue;
    const kind = open ?? classifySight(title, description, row.wikivoyage_langs > 0);
    const category = kind ?? 'landmark';
    const isListed = open !== undefined || row.wikivoyage_langs > 0 || row.vital || row.qid !== undefined;
    const isPlainPark = category === 'park' && row.geo_type === 'landmark' && !isListed && !description;
    if (isPlainPark && pageBytes > LONGEST_PARK_BYTES) continue;
    const bytes = Math.max(pageBytes, row.sitelinks * BYTES_PER_LANGUAGE);
    const readership = bytes * (1 + row.wikivoyage_langs) * (row.vital ? 3 : 1) * (row.qid ? 2 : 1);
    const renown = renownOf(name, category, readership, isListed) + (open ? WELL_KNOWN * 2 : 0);
    if (renown < LEAST_RENOWN) continue;
    const isOwn = row.page_bytes === undefined && row.qid === undefined;
    // A row that no encyclopedia gave is the operator's own choice, and a landscape neither closes nor falls down.
    const isVouchedFor =
      open || row.wikivoyage_langs > 0 || description !== undefined || isOwn || lasting.has(category);
    const standing = kind ? (isVouchedFor ? 'vouched' : 'likely') : 'unknown';
    insert.run(name, category, lat, lon, renown, standing, description ?? null, title, row.commons_file ?? null);

    const town = standing === 'vouched' && renown >= LANDMARK_RENOWN ? towns.nearest(row) : undefined;
    if (town) landmarks.push({ ...town, name, lat, lon, kind: 'landmark', fame: Math.log10(renown) - 0.7 });
  }
  db.exec('CREATE INDEX sights_by_point ON sights (lat, lon, renown)');
  writePlaces(db, landmarks);
}
