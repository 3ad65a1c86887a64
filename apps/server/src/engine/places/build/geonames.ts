import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { geoNamesFile } from '../guide/entry.ts';

/** GeoNames' places of 500 people or more, as `scripts/update-place-tables.ts` writes them. */
export function* geoNamesTowns() {
  for (const line of brotliDecompressSync(readFileSync(geoNamesFile)).toString().split('\n')) {
    const [id, name = '', lat, lon, featureCode = '', country = '', regionCode = '', ...rest] = line.split('\t');
    const [timeZone = '', modified = '', population, nameCount, otherNames] = rest;
    yield {
      id: Number(id),
      name,
      otherNames: otherNames ? otherNames.split(',') : [],
      /** How many other names GeoNames has for it, kept or not. */
      nameCount: Number(nameCount),
      lat: Number(lat),
      lon: Number(lon),
      featureCode,
      country,
      regionCode,
      population: Number(population),
      timeZone,
      /** The year of its last change. */
      modified,
    };
  }
}
