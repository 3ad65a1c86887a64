import { geoNamesTowns } from '../../../features/places/build/geonames.ts';
import type { LibraryDocument } from '../document.ts';
import { countries, countryInSentence, namesOfCountry } from './countries.ts';

const minPopulation = 15_000;
const minPopulationForOtherNames = 200_000;

// The United States reuses town names so often that only the state tells them apart.
const usStates = new Map(
  `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,CT Connecticut,DE Delaware,FL Florida,
  GA Georgia,HI Hawaii,ID Idaho,IL Illinois,IN Indiana,IA Iowa,KS Kansas,KY Kentucky,LA Louisiana,ME Maine,MD Maryland,
  MA Massachusetts,MI Michigan,MN Minnesota,MS Mississippi,MO Missouri,MT Montana,NE Nebraska,NV Nevada,
  NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York,NC North Carolina,ND North Dakota,OH Ohio,OK Oklahoma,
  OR Oregon,PA Pennsylvania,RI Rhode Island,SC South Carolina,SD South Dakota,TN Tennessee,TX Texas,UT Utah,VT Vermont,
  VA Virginia,WA Washington,WV West Virginia,WI Wisconsin,WY Wyoming`
    .split(/,\s*/)
    .map((entry) => [entry.slice(0, 2), entry.slice(3)]),
);

function zoneName(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return `${parts.find(({ type }) => type === 'timeZoneName')?.value} (${timeZone})`;
}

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
    if (!zoneNames.has(timeZone)) zoneNames.set(timeZone, zoneName(timeZone));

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
