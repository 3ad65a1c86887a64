import { geoNamesTowns } from '../../../places/build/geonames.ts';
import type { LibraryDocument } from '../document.ts';
import { countries, countryInSentence, moneyAndLanguageOf, namesOfCountry, zoneName } from './countries.ts';
import { usStates } from './us-states.ts';

const minPopulation = 15_000;
const minPopulationForOtherNames = 200_000;

/** GeoNames' capitals and larger towns. */
export function* cityDocuments(): Generator<LibraryDocument> {
  const countryByCode = new Map(countries.map((country) => [country.cca2, country]));
  const zoneNames = new Map<string, string>();
  for (const city of geoNamesTowns()) {
    const country = countryByCode.get(city.country);
    const { name, population, timeZone } = city;
    const isCapital = city.featureCode === 'PPLC';
    const isDistrict = city.featureCode === 'PPLX';
    if (!country || isDistrict || (population < minPopulation && !isCapital)) continue;
    if (!zoneNames.has(timeZone)) zoneNames.set(timeZone, `${zoneName(timeZone)} (${timeZone})`);

    // The United States reuses town names so often that only the state tells them apart.
    const state = city.country === 'US' ? usStates.get(city.regionCode) : undefined;
    const where = state ? `${state}, United States` : countryInSentence(country);
    const role = isCapital ? 'the capital of' : `a ${population < 50_000 ? 'town' : 'city'} in`;
    const year = city.modified.slice(0, 4);
    const people = population.toLocaleString('en');
    const otherNames = isCapital || population >= minPopulationForOtherNames ? city.otherNames : [];
    yield {
      title: name,
      aliases: [
        `${name} ${state ?? country.name.common}`,
        ...(state ? [`${name} ${city.regionCode}`] : []),
        // Codes and lower-case transliterations collide with ordinary words.
        ...otherNames.filter((other) => !/^[a-z]|^[A-Z]+$|^[A-Za-z]{1,4}$/.test(other)),
      ],
      url: `https://www.geonames.org/${city.id}`,
      publisher: 'GeoNames',
      date: year,
      licence: 'CC BY 4.0',
      lead: [
        `${name} is ${role} ${where}.`,
        `${name} has a population of ${people}.`,
        `The time zone of ${name} is ${zoneNames.get(timeZone)}.`,
        ...moneyAndLanguageOf(country),
      ].join('\n'),
      importance: Math.max(0.05, (Math.log10(population + 1) - 4) / 6) + (isCapital ? 0.15 : 0),
      kind: 'place',
      form: 'record',
      point: { lat: city.lat, lon: city.lon },
      facts: [
        { label: 'Country', value: country.name.common },
        { label: 'Population', value: `${people} (${year})` },
        { label: 'Time zone', value: timeZone.replaceAll('_', ' ') },
      ],
      marks: state
        ? [state]
        : [
            ...namesOfCountry(country),
            country.demonyms.eng?.m ?? '',
            ...(city.country === 'GB' ? ['England', 'Scotland', 'Wales', 'Northern Ireland'] : []),
          ].filter(Boolean),
    };
  }
}
