import { readdirSync } from 'node:fs';
import { distanceKm, type Point } from '@visual-ai-answer/contract';
import { placeKey, withoutQualifier } from '../../apps/server/src/engine/places/names.ts';
import { readGuide, readTownEntries } from '../../apps/server/src/engine/places/guide/read.ts';
import type { RunOptions } from '../../bench/support/figure.ts';
import { dataPath, readText } from '../support/data.ts';

import { readTable } from './table.ts';

const GEOHASH = '0123456789bcdefghjkmnpqrstuvwxyz';
/** A point of the same name farther away than this is another place. */
const NAMESAKE_KM = 25;
const tables = {
  'pack/sights.csv.gz': 'title',
  'travel/pois/eight-cities-osm-wikidata.csv': 'wikipedia_title',
  'travel/pois/castles-palaces.csv': 'name',
  'travel/pois/wikipedia-es-fr-gap-cell.csv.gz': 'title',
  'travel/pois/wikivoyage-listings-de-fr-ru-2016.csv.gz': 'name',
};

function fromGeohash(hash: string): Point {
  const bits = [...hash].flatMap((letter) => [...GEOHASH.indexOf(letter).toString(2).padStart(5, '0')]);
  const share = (parity: number) => {
    const own = bits.filter((_, at) => at % 2 === parity).join('');
    return (parseInt(own, 2) + 0.5) / 2 ** own.length;
  };
  return { lon: share(0) * 360 - 180, lat: share(1) * 180 - 90 };
}

/** Each of the guide's sights that the data has by name, with the distance to the data's nearest point of that name. */
export function guidePointErrors(options: RunOptions) {
  const full = readGuide().flatMap(({ name: city, sights, dayTripSights }) =>
    [...sights, ...dayTripSights].map((sight) => ({ ...sight, city, km: Infinity })),
  );
  const short = readTownEntries().flatMap(({ name: city, sights }) =>
    sights.map(({ lat, lon, category: kind, ...sight }) => ({ ...sight, kind, at: { lat, lon }, city, km: Infinity })),
  );
  const sights = [...full, ...short];
  const keyOf = (title: string) => placeKey(withoutQualifier(title));
  const named = sights.flatMap((sight) =>
    [sight.name, sight.wiki ?? sight.name].map((name) => ({ key: keyOf(name), sight })),
  );
  const byKey = Map.groupBy(named, ({ key }) => key);
  function compare(title: string | undefined, point: () => Point): void {
    for (const { sight } of byKey.get(keyOf(title ?? '')) ?? [])
      sight.km = Math.min(sight.km, distanceKm(sight.at, point()));
  }

  for (const [file, column] of Object.entries(tables)) {
    for (const row of readTable(options, file))
      compare(row[column], () => ({ lat: Number(row.lat), lon: Number(row.lon) }));
  }
  const geotags = 'travel/pois/wikipedia-geotags';
  for (const file of readdirSync(dataPath(options, geotags))) {
    for (const line of readText(options, `${geotags}/${file}`).split('\n').slice(1)) {
      const [hash = '', title, label] = line.split('\t');
      compare(label || title, () => fromGeohash(hash));
    }
  }
  const errorsOf = (own: typeof sights) => ({ total: own.length, matched: own.filter(({ km }) => km < NAMESAKE_KM) });
  return { Guide: errorsOf(full), 'Short entry': errorsOf(short) };
}
