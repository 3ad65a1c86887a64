import { createRequire } from 'node:module';
import countryToCurrency from 'country-to-currency';
import type { Country } from 'world-countries';
import type { Entry } from '../../entry.ts';
import { extremeOf, factsOf, grouped, inLines, list, statement } from './wording.ts';

export const countries = createRequire(import.meta.url)('world-countries') as Country[];
const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const withdrawnCubanPeso = 'CUC';
/** Where Wikipedia's title is not the table's name. */
const wikipediaTitles: Partial<Record<string, string[]>> = {
  CG: ['Republic of the Congo'],
  FM: ['Federated States of Micronesia'],
  GE: ['Georgia (country)'],
  TR: ['Turkey', 'Türkiye'],
};

/** "the Netherlands", but "France". */
export function countryInSentence({ name }: Country): string {
  const takesArticle = /^United|Republic|Islands|^(Netherlands|Philippines|Bahamas|Gambia|Maldives|Seychelles)$/;
  return takesArticle.test(name.common) ? `the ${name.common}` : name.common;
}

/** `world-countries` lags behind changes of currency, such as Bulgaria's to the euro. */
function currenciesOf({ cca2, currencies }: Country): string[] {
  const current = (countryToCurrency as Partial<Record<string, string>>)[cca2];
  const listed = Object.keys(currencies).filter((code) => code !== withdrawnCubanPeso);
  const codes = current && listed.length > 0 && !listed.includes(current) ? [current] : listed;
  return codes.map((code) => `${currencies[code]?.name ?? currencyNames.of(code)} (${code})`);
}

function continentOf({ region, subregion }: Country): string {
  if (region !== 'Americas') return region;
  return subregion === 'South America' ? subregion : 'North America';
}

function areaRecordsOf(country: Country): string[] {
  if (!country.independent) return [];
  const states = countries.filter(({ independent }) => independent);
  const continent = continentOf(country);
  const groups = { 'the world': states, [continent]: states.filter((state) => continentOf(state) === continent) };
  return Object.entries(groups).map(([scope, group]) => {
    const [areas, title] = [group.map(({ area }) => area), `country in ${scope}, by area,`];
    return extremeOf(countryInSentence(country), country.area, areas, [`smallest ${title}`, `largest ${title}`]);
  });
}

function toEntry(country: Country): Entry {
  const { common, official } = country.name;
  const name = countryInSentence(country);
  const opening = name.replace(/^the/, 'The');
  const [currencies, languages] = [currenciesOf(country), Object.values(country.languages)];
  const neighbours = countries.filter(({ cca3 }) => country.borders.includes(cca3));
  const area = country.area > 0 && `${grouped(country.area)} km²`;
  const continent = continentOf(country);
  const region = (country.subregion || continent).replace('Caribbean', 'the Caribbean');
  const kind = `${country.landlocked ? 'landlocked ' : ''}${country.independent ? 'country' : 'territory'}`;
  const { root, suffixes } = country.idd;
  const titles = wikipediaTitles[country.cca2] ?? [common, opening, official];
  return {
    title: common,
    titles,
    names: [...new Set([common, ...titles, ...country.altSpellings.filter((other) => other !== country.cca2)])],
    url: `https://github.com/mledoze/countries/blob/master/countries.json#${country.cca3}`,
    publisher: 'World Countries',
    date: '2025',
    importance: 0.6,
    licence: 'ODbL 1.0',
    text: inLines(
      `${opening} is a ${kind} in ${region}${region.includes(continent) ? '' : `, in ${continent}`}.`,
      ...areaRecordsOf(country),
      official !== common && `The official name of ${name} is ${official}.`,
      statement(['capital', 'capitals'], name, country.capital),
      statement(
        ['currency', 'currencies'],
        name,
        currencies.map((currency) => `the ${currency}`),
      ),
      statement(['official language', 'official languages'], name, languages),
      neighbours.length > 0 && `${opening} borders ${list.format(neighbours.map(countryInSentence))}.`,
      area && `${opening} has an area of ${area}.`,
      root && `The calling code of ${name} is ${suffixes.length === 1 ? root + suffixes[0] : root}.`,
    ),
    point: { lat: country.latlng[0], lon: country.latlng[1] },
    extentKm: Math.ceil(1.5 * Math.sqrt(Math.max(country.area, 1))),
    facts: factsOf({
      Capital: country.capital.join(', '),
      Area: area,
      Currency: currencies.join(', '),
      [languages.length > 1 ? 'Languages' : 'Language']: languages.slice(0, 4).join(', '),
      Borders: neighbours.map((neighbour) => neighbour.name.common).join(', '),
    }),
  };
}

export function countryEntries(): Entry[] {
  return countries.map(toEntry);
}
