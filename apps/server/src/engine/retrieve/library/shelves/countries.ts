import { createRequire } from 'node:module';
import countryToCurrency from 'country-to-currency';
import type { Country } from 'world-countries';
import type { LibraryDocument } from '../document.ts';
import { extremesOf, titlesIn } from './extremes.ts';

export const countries = createRequire(import.meta.url)('world-countries') as Country[];
const list = new Intl.ListFormat('en');
const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const withdrawnCubanPeso = 'CUC';

/** "the Netherlands", but "France". */
export function countryInSentence({ name }: Country): string {
  const takesArticle = /^United|Republic|Islands|^(Netherlands|Philippines|Bahamas|Gambia|Maldives|Seychelles)$/;
  return takesArticle.test(name.common) ? `the ${name.common}` : name.common;
}

export function namesOfCountry(country: Country): string[] {
  return [country.name.common, country.name.official, ...country.altSpellings.filter((name) => name !== country.cca2)];
}

export function zoneName(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

/** Nothing for a country of several zones, whose names would need a map. */
function onlyZoneOf({ cca2 }: Country): string[] {
  const zones = new Intl.Locale('en', { region: cca2 }).getTimeZones() ?? [];
  return zones.length === 1 ? zones.map((zone) => `${zoneName(zone)} (${zone})`) : [];
}

/** "The capital of Peru is Lima.", in the plural for several, and nothing for none. */
export function statement([one, several]: [string, string], of: string, values: string[]): string {
  if (values.length === 0) return '';
  return values.length === 1
    ? `The ${one} of ${of} is ${values[0]}.`
    : `The ${several} of ${of} are ${list.format(values)}.`;
}

/** `world-countries` lags behind changes of currency, such as Bulgaria's to the euro. */
function currenciesOf({ cca2, currencies }: Country): string[] {
  const current = (countryToCurrency as Partial<Record<string, string>>)[cca2];
  const listed = Object.keys(currencies).filter((code) => code !== withdrawnCubanPeso);
  const codes = current && listed.length > 0 && !listed.includes(current) ? [current] : listed;
  return codes.map((code) => `${currencies[code]?.name ?? currencyNames.of(code)} (${code})`);
}

/** What also holds for each of its cities. */
export function moneyAndLanguageOf(country: Country): string[] {
  const name = countryInSentence(country);
  const currencies = currenciesOf(country).map((currency) => `the ${currency}`);
  return [
    statement(['currency', 'currencies'], name, currencies),
    statement(['official language', 'official languages'], name, Object.values(country.languages)),
  ].filter(Boolean);
}

function continentOf({ region, subregion }: Country): string {
  if (region !== 'Americas') return region;
  return subregion === 'South America' ? subregion : 'North America';
}

function areaRecordsOf(country: Country): string[] {
  const states = countries.filter(({ independent }) => independent);
  const continent = continentOf(country);
  const groups = { 'the world': states, [continent]: states.filter((state) => continentOf(state) === continent) };
  return Object.entries(groups).flatMap(([scope, group]) =>
    extremesOf(
      country,
      group,
      ({ area }) => area,
      [`smallest country in ${scope}, by area,`, `largest country in ${scope}, by area,`],
      countryInSentence(country),
    ),
  );
}

function toDocument(country: Country): LibraryDocument {
  const name = countryInSentence(country);
  const opening = name.replace(/^the/, 'The');
  const currencies = currenciesOf(country);
  const languages = Object.values(country.languages);
  const neighbours = countries.filter(({ cca3 }) => country.borders.includes(cca3));
  const area = `${country.area.toLocaleString('en')} km²`;
  const continent = continentOf(country);
  const region = (country.subregion || continent).replace('Caribbean', 'the Caribbean');
  const demonym = country.demonyms.eng?.m;
  const records = areaRecordsOf(country);
  const { root, suffixes } = country.idd;
  const sentences = [
    `${opening} is a ${country.landlocked ? 'landlocked ' : ''}${country.independent ? 'country' : 'territory'} in ${region}${region.includes(continent) ? '' : `, in ${continent}`}.`,
    country.name.official === country.name.common ? '' : `The official name of ${name} is ${country.name.official}.`,
    statement(['capital', 'capitals'], name, country.capital),
    ...moneyAndLanguageOf(country),
    neighbours.length > 0 ? `${opening} borders ${list.format(neighbours.map(countryInSentence))}.` : '',
    country.area > 0 ? `${opening} has an area of ${area}.` : '',
    statement(['time zone', ''], name, onlyZoneOf(country)),
    statement(['calling code', ''], name, root ? [suffixes.length === 1 ? root + suffixes[0] : root] : []),
    ...records,
  ];
  const facts = [
    { label: 'Capital', value: country.capital.join(', ') },
    { label: 'Area', value: country.area > 0 ? area : '' },
    { label: 'Currency', value: currencies.join(', ') },
    { label: languages.length > 1 ? 'Languages' : 'Language', value: languages.slice(0, 4).join(', ') },
    { label: 'Borders', value: neighbours.map(({ name }) => name.common).join(', ') },
  ];
  return {
    title: country.name.common,
    aliases: [
      ...namesOfCountry(country).flatMap((each) => [each, each.replace(/^Republic of /, '')]),
      ...records.flatMap(titlesIn),
      ...Object.values(country.translations).map(({ common }) => common),
      ...(demonym && country.independent
        ? ['people', 'money', 'currency', 'capital'].map((noun) => `${demonym} ${noun}`)
        : []),
    ],
    url: `https://github.com/mledoze/countries/blob/master/countries.json#${country.cca3}`,
    publisher: 'World Countries',
    date: '2025',
    licence: 'ODbL 1.0',
    lead: sentences.filter(Boolean).join('\n'),
    importance: country.independent ? 0.7 : 0.5,
    kind: 'country',
    form: 'record',
    point: { lat: country.latlng[0], lon: country.latlng[1] },
    facts: facts.filter(({ value }) => value),
    marks: [
      'country',
      'sovereign',
      'republic',
      'nation',
      'kingdom',
      'monarchy',
      'territory',
      'city-state',
      'principality',
    ],
  };
}

export function countryDocuments(): LibraryDocument[] {
  return countries.map(toDocument);
}
