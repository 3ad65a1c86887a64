import type { Database } from 'better-sqlite3';
import { createRequire } from 'node:module';
import type { Country } from 'world-countries';
import type { PlaceRow } from '../place-index.ts';
import { countryName, placeKey, placeWords } from '../names.ts';

export interface NewPlace extends Omit<PlaceRow, 'keys' | 'label' | 'population' | 'region'> {
  label?: string;
  region?: string;
  /** Its region or city, where that belongs in its label. */
  within?: string;
  population?: number;
  /** Names that count as much as its own. */
  aliases?: string[];
  /** Its names in other languages and times. */
  otherNames?: string[];
  /** What may follow its name in a search, besides `within` and its country. */
  areas?: string[];
}

export const countries = createRequire(import.meta.url)('world-countries') as Country[];

const countriesByCode = new Map(
  countries.map(({ cca2, cca3, name, altSpellings }) => {
    const names = [cca2, cca3, name.common, countryName(cca2), ...altSpellings.filter((other) => other.length <= 11)];
    return [cca2, { name: countryName(cca2), words: [...new Set(placeWords(names.join(' ')))].join(' ') }];
  }),
);

function labelOf({ label, name, within, country }: NewPlace): string {
  return label ?? [...new Set([name, within, countriesByCode.get(country)?.name])].filter(Boolean).join(', ');
}

function keysOf({ name, aliases = [] }: NewPlace): string {
  return [...new Set([name, ...aliases].map(placeKey))].join(' ');
}

/** Stores the best-known places first, so that the first rows that match a search are the ones worth ranking. */
export function writePlaces(db: Database, places: NewPlace[]): void {
  db.exec(`
    CREATE TABLE places (name, label, kind, country, timeZone, lat REAL, lon REAL, population, fame, keys, region);
    CREATE VIRTUAL TABLE place_names USING fts5(
      word, whole, area, content = '', columnsize = 0, detail = column, prefix = '1 2 3', tokenize = 'ascii');
    INSERT INTO place_names (place_names, rank) VALUES ('hashsize', 67108864)`);
  const insert = db.prepare('INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const index = db.prepare('INSERT INTO place_names (rowid, word, whole, area) VALUES (?, ?, ?, ?)');

  const ranked = places.sort((a, b) => b.fame - a.fame).map((place) => ({ place, keys: keysOf(place) }));

  for (const { place, keys } of ranked) {
    const { name, kind, country, timeZone, lat, lon, population = 0, fame, region = null } = place;
    insert.run(name, labelOf(place), kind, country, timeZone, lat, lon, population, fame, keys, region);
  }
  ranked.forEach(({ place: { name, country, within, areas = [], otherNames = [] }, keys }, at) => {
    const area = [...placeWords([within, ...areas].join(' ')), countriesByCode.get(country)?.words];
    index.run(at + 1, placeWords(name).join(' '), [keys, ...otherNames.map(placeKey)].join(' '), area.join(' '));
  });
  db.exec(`
    INSERT INTO place_names (place_names) VALUES ('optimize');
    CREATE INDEX places_by_point ON places (lat, lon, population)`);
}
