import type { Database } from 'better-sqlite3';
import { z } from 'zod';
import { cell } from '../../pack/cells.ts';
import { readCsv } from '../../pack/rows.ts';
import { guideTable } from '../guide/entry.ts';
import { countryName, placeKey } from '../names.ts';
import { geoNamesTowns } from './geonames.ts';
import { countries, writePlaces, type NewPlace } from './place-table.ts';

type City = NewPlace & { population: number; region: string; isCapital: boolean };

async function namesIn(table: 'regions' | 'english-names'): Promise<Map<string, string>> {
  const rows = readCsv(guideTable(table), z.object({ code: cell.text, name: cell.text }));
  return new Map(await Array.fromAsync(rows, ({ code, name }) => [code, name] as const));
}

const regionNames = await namesIn('regions');
const englishNames = await namesIn('english-names');
const labelledByRegion = new Set(['US', 'CA', 'AU']);

/** Names that are still in everyday use. */
const formerNames: Partial<Record<string, string[]>> = {
  CV: ['Cape Verde'],
  CZ: ['Czech Republic'],
  GB: ['Britain'],
  MK: ['Macedonia'],
  MM: ['Burma'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
};

/** GeoNames numbers these regions, where people write their postal codes. */
const postalCodes: Partial<Record<string, string>> = Object.fromEntries(
  `CA.01 AB,CA.02 BC,CA.03 MB,CA.04 NB,CA.05 NL,CA.07 NS,CA.08 ON,CA.09 PE,CA.10 QC,CA.11 SK,CA.12 YT,CA.13 NT,CA.14 NU,
  AU.01 ACT,AU.02 NSW,AU.03 NT,AU.04 QLD,AU.05 SA,AU.06 TAS,AU.07 VIC,AU.08 WA`
    .split(/,\s*/)
    .map((pair) => pair.split(' ') as [string, string]),
);

function readCities(): City[] {
  const cities: City[] = [];
  for (const town of geoNamesTowns()) {
    const { lat, lon, timeZone, population, country, regionCode, featureCode, nameCount } = town;
    const english = englishNames.get(`${country} ${town.name}`);
    const region = `${country}.${regionCode}`;
    const isCapital = featureCode === 'PPLC';
    const isDistrict = featureCode === 'PPLX';
    // A place that has a name in many languages is known beyond its size, and one that has none is not known abroad.
    const renown = nameCount === 0 ? -0.5 : Math.min(nameCount, 60) / 100;
    cities.push({
      name: english ?? town.name,
      within: undefined,
      lat,
      lon,
      country,
      timeZone,
      region,
      isCapital,
      kind: 'city',
      population: isDistrict ? 0 : population,
      fame: Math.log10(Math.max(population, 100)) + renown + (isCapital ? 0.4 : 0) - (isDistrict ? 0.6 : 0),
      otherNames: town.otherNames,
      aliases: english ? [town.name] : undefined,
      areas: [regionNames.get(region) ?? '', country === 'US' ? regionCode : (postalCodes[region] ?? '')],
    });
  }
  return cities.sort((a, b) => b.fame - a.fame);
}

/** The region goes into a label where the country is named by regions, or has a better-known place of that name. */
function labelByRegion(cities: City[]): void {
  const seen = new Set<string>();
  for (const city of cities) {
    const key = `${city.country} ${city.name}`;
    if (seen.has(key) || labelledByRegion.has(city.country)) city.within = regionNames.get(city.region);
    seen.add(key);
  }
}

function peopleIn(cities: City[]): number {
  return cities.reduce((sum, { population }) => sum + population, 1);
}

/** A region or a country is placed at its main city, which is where a trip to it is based. */
function placedAt({ country, timeZone, lat, lon }: City) {
  return { country, timeZone, lat, lon };
}

function regionsOf(cities: City[]): NewPlace[] {
  return [...Map.groupBy(cities, ({ region }) => region)].flatMap(([code, members]) => {
    const name = regionNames.get(code);
    const [main] = members;
    if (!name || !main) return [];
    const key = placeKey(name);
    const isNamedAfterTown = members.slice(0, 10).some((city) => placeKey(city.name).startsWith(key));
    if (isNamedAfterTown || key.includes(placeKey(main.name))) return [];
    return { ...placedAt(main), name, kind: 'region', fame: Math.log10(peopleIn(members)) - 1 };
  });
}

function countriesOf(cities: City[]): NewPlace[] {
  const byCountry = Map.groupBy(cities, ({ country }) => country);
  return countries.flatMap(({ cca2, name, altSpellings, translations }) => {
    const members = byCountry.get(cca2) ?? [];
    const [largest] = members;
    if (!largest || placeKey(largest.name) === placeKey(countryName(cca2))) return [];
    const capital = members.find(({ isCapital, population }) => isCapital && population * 4 > largest.population);
    return {
      ...placedAt(capital ?? largest),
      name: countryName(cca2),
      kind: 'country',
      fame: Math.max(6, Math.min(7, Math.log10(peopleIn(members)))),
      aliases: [
        name.common,
        ...(formerNames[cca2] ?? []),
        ...altSpellings.filter((other) => other !== cca2 || cca2 === 'US'),
      ],
      otherNames: [name.official, ...Object.values(translations).map(({ common }) => common)],
    };
  });
}

export function build(db: Database): void {
  const cities = readCities();
  labelByRegion(cities);
  writePlaces(db, [...cities, ...regionsOf(cities), ...countriesOf(cities)]);
}
