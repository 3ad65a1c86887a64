import type { Country } from 'world-countries';
import { geoNamesTowns } from '../../../../places/build/geonames.ts';
import { extentOf } from '../../../../wikimedia/extent.ts';
import type { Entry } from '../../entry.ts';
import { allNouns, sensesOf } from '../../wordnet.ts';
import { countries, countryInSentence } from './countries.ts';
import { usStates } from './us-states.ts';
import { factsOf, grouped, inLines, statement } from './wording.ts';

type Town = ReturnType<typeof geoNamesTowns> extends Iterable<infer Row> ? Row : never;

const LEAST_PEOPLE = 15_000;
const WELL_KNOWN_PEOPLE = 500_000;
/** A town has a name to itself when it has this many times the people of any namesake. */
const DOMINANCE = 4;
const geoNames = { publisher: 'GeoNames', licence: 'CC BY 4.0' };
const countryByCode = new Map(countries.map((country) => [country.cca2, country]));
const nouns = allNouns();
const stateTitles: Partial<Record<string, string>> = {
  GA: 'Georgia (U.S. state)',
  NY: 'New York (state)',
  WA: 'Washington (state)',
};

const isCapital = ({ featureCode }: Town) => featureCode === 'PPLC';
const isSeatOfState = ({ country, featureCode }: Town) => country === 'US' && featureCode === 'PPLA';
const withoutAccents = (name: string) => name.normalize('NFD').replace(/\p{M}/gu, '');
const spellingsOf = (name: string) => [...new Set([name, withoutAccents(name)])];

function isListed(town: Town): boolean {
  const isDistrict = town.featureCode === 'PPLX';
  const matters = town.population >= LEAST_PEOPLE || isCapital(town) || isSeatOfState(town);
  return matters && !isDistrict && countryByCode.has(town.country);
}

/** Whether the name by itself means this town, rather than a namesake, an island (Bali) or a person (Darwin). */
function ownsName(town: Town, next: Town | undefined): boolean {
  if (next && !isCapital(town) && town.population < DOMINANCE * next.population) return false;
  const [usual] = nouns.has(town.name.toLowerCase()) ? sensesOf(town.name, 'noun', 1) : [];
  return !usual || /\b(?:city|town|capital|port)\b/.test(usual.definition.split(';', 1)[0] ?? '');
}

function townEntry(town: Town, isLargest: boolean, hasTitle: boolean): Entry {
  const { name, population, timeZone, lat, lon } = town;
  const country = countryByCode.get(town.country) as Country;
  const state = town.country === 'US' ? usStates.get(town.regionCode) : undefined;
  const inFull = `${name}, ${state ?? country.name.common}`;
  const role = isCapital(town) ? 'the capital of' : `a ${population < 50_000 ? 'town' : 'city'} in`;
  const year = town.modified.slice(0, 4);
  return {
    ...geoNames,
    title: isLargest ? name : inFull,
    titles: [...(hasTitle ? [name] : []), inFull].flatMap(spellingsOf),
    names: [isLargest ? name : inFull],
    isFoundByNameOnly: true,
    importance: Math.min(0.6, Math.log10(1 + population / LEAST_PEOPLE) / 4),
    url: `https://www.geonames.org/${town.id}`,
    date: year,
    text: inLines(
      `${name} is ${role} ${state ? `${state}, United States` : countryInSentence(country)}.`,
      `${name} has a population of ${grouped(population)} people.`,
      `The time zone of ${name} is ${timeZone}.`,
    ),
    point: { lat, lon },
    extentKm: extentOf('city'),
    facts: factsOf({
      Country: country.name.common,
      Population: `${grouped(population)} (${year})`,
      'Time zone': timeZone.replaceAll('_', ' '),
    }),
  };
}

function stateEntry(code: string, name: string, towns: Town[]): Entry {
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const capitals = towns.filter(isSeatOfState);
  return {
    ...geoNames,
    title: name,
    titles: [stateTitles[code] ?? name],
    url: `https://www.geonames.org/advanced-search.html?country=US&adminCode1=${code}`,
    date: capitals[0]?.modified.slice(0, 4) ?? null,
    text: inLines(
      `${name} is a state in the United States.`,
      statement(
        ['capital', 'capitals'],
        name,
        capitals.map((town) => town.name),
      ),
    ),
    point: { lat: middle(towns.map(({ lat }) => lat)), lon: middle(towns.map(({ lon }) => lon)) },
    extentKm: 2 * extentOf('state'),
  };
}

/** GeoNames' capitals, larger towns and American states. A lesser town's bare name is trusted only for its point. */
export function townTables() {
  const listed = geoNamesTowns().filter(isListed).toArray();
  const byName = Map.groupBy(
    listed.sort((a, b) => b.population - a.population),
    // A name is also looked up without its accents, so towns that differ only in those are namesakes.
    ({ name }) => withoutAccents(name),
  );
  const owners = new Set(byName.values().flatMap(([town, next]) => (town && ownsName(town, next) ? [town] : [])));
  const byRegion = Map.groupBy(listed, ({ country, regionCode }) => `${country} ${regionCode}`);

  const towns = listed.toReversed().map((town) => {
    const isWellKnown = isCapital(town) || town.population >= WELL_KNOWN_PEOPLE;
    return townEntry(town, byName.get(withoutAccents(town.name))?.[0] === town, isWellKnown && owners.has(town));
  });
  const states = Array.from(usStates, ([code, name]) => stateEntry(code, name, byRegion.get(`US ${code}`) ?? []));
  const points = [...owners].flatMap((town) =>
    spellingsOf(town.name).map((title) => ({ title, point: town, extentKm: extentOf('city') })),
  );
  return { entries: [...towns, ...states], points };
}
