// Rewrites the tables of towns, regions and airports from their publishers' files. See docs/trips.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { geoNamesFile, guideTable } from '../apps/server/src/engine/places/guide/entry.ts';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder that holds cities500.txt, admin1CodesASCII.txt and airports.csv');

const read = (file: string) => readFileSync(join(folder, file), 'utf8');
const tabbed = (file: string) =>
  read(file)
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
const degrees = (written = '') => Number(Number(written).toFixed(3));
const noLongerLivedIn = new Set(['PPLH', 'PPLQ', 'PPLW', 'PPLCH']);

const ownScript = new Set(['BG', 'BY', 'GR', 'MK', 'RS', 'RU', 'UA']);

const towns = tabbed('cities500.txt').flatMap((row) => {
  const [id, name, , names, lat, lon, , featureCode = '', country, , region] = row;
  const [population, timeZone, year] = [Number(row[14]), row[17], row[18]?.slice(0, 4)];
  if (!country || !timeZone || noLongerLivedIn.has(featureCode)) return [];
  const all = names ? names.split(',') : [];
  // Those in lower case are machine transliterations, such as "ba li" for Paris.
  const spoken = all.filter((other) => !/^[a-z]/.test(other));
  // Programs have spelled every village in other scripts. Those names are kept where someone may type them.
  const isKnownAbroad = population >= 10_000 || all.length >= 25 || !/^(?:Europe|America)\//.test(timeZone);
  const kept = spoken.filter(
    (other) => other !== name && (isKnownAbroad || ownScript.has(country) || /^\p{sc=Latin}/u.test(other)),
  );
  const where = [degrees(lat), degrees(lon), featureCode, country, region, timeZone];
  // Only the towns that the library has an entry for are cited.
  const isCited = population >= 15_000 || featureCode === 'PPLC' || featureCode === 'PPLA';
  return [isCited ? id : '', name, ...where, isCited ? year : '', population, all.length, kept.join()].join('\t');
});
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
writeFileSync(geoNamesFile, brotliCompressSync(towns.join('\n'), { params }));

const regions = tabbed('admin1CodesASCII.txt').map(([code, name]) => ({ code, name }));
writeFileSync(guideTable('regions'), stringify(regions, { header: true }));

const airports = parse<Partial<Record<string, string>>>(read('airports.csv'), { columns: true })
  .filter(({ iata_code, scheduled_service }) => iata_code && scheduled_service === 'yes')
  .filter(({ type }) => type === 'large_airport' || type === 'medium_airport')
  .map((airport) => ({
    code: airport.iata_code,
    name: airport.name?.replace(/ \(.*\)| \/ .*(?= Airport)/, '').replace(' International Airport', ' Airport'),
    country: airport.iso_country,
    lat: degrees(airport.latitude_deg),
    lon: degrees(airport.longitude_deg),
    large: Number(airport.type === 'large_airport'),
  }));
writeFileSync(guideTable('airports'), stringify(airports, { header: true }));
