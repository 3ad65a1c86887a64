import { geoNamesTowns } from '../../../places/build/geonames.ts';
import type { LibraryDocument } from '../document.ts';
import { statement, zoneName } from './countries.ts';

export const usStates = new Map(
  `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,CT Connecticut,DE Delaware,FL Florida,
  GA Georgia,HI Hawaii,ID Idaho,IL Illinois,IN Indiana,IA Iowa,KS Kansas,KY Kentucky,LA Louisiana,ME Maine,MD Maryland,
  MA Massachusetts,MI Michigan,MN Minnesota,MS Mississippi,MO Missouri,MT Montana,NE Nebraska,NV Nevada,
  NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York,NC North Carolina,ND North Dakota,OH Ohio,OK Oklahoma,
  OR Oregon,PA Pennsylvania,RI Rhode Island,SC South Carolina,SD South Dakota,TN Tennessee,TX Texas,UT Utah,VT Vermont,
  VA Virginia,WA Washington,WV West Virginia,WI Wisconsin,WY Wyoming`
    .split(/,\s*/)
    .map((entry) => [entry.slice(0, 2), entry.slice(3)]),
);

/** Each state's capital and time zones, as its towns give them. */
export function stateDocuments(): LibraryDocument[] {
  const townsOf = Map.groupBy(
    Iterator.from(geoNamesTowns()).filter(({ country }) => country === 'US'),
    ({ regionCode }) => regionCode,
  );
  return [...usStates].map(([code, name]) => {
    const towns = townsOf.get(code) ?? [];
    const capitals = towns.filter(({ featureCode }) => featureCode === 'PPLA').map((town) => town.name);
    // A border town or two may keep the neighbouring state's time.
    const zones = [...Map.groupBy(towns, ({ timeZone }) => timeZone)]
      .filter(([, own]) => own.length > 4)
      .sort(([, a], [, b]) => b.length - a.length)
      .map(([zone]) => zoneName(zone));
    return {
      title: name,
      url: `https://www.geonames.org/advanced-search.html?country=US&adminCode1=${code}`,
      publisher: 'GeoNames',
      date: towns.reduce((latest, { modified }) => (modified > latest ? modified : latest), '').slice(0, 4),
      licence: 'CC BY 4.0',
      lead: [
        `${name} is a state in the United States.`,
        statement(['capital', 'capitals'], name, capitals),
        statement(['time zone', 'time zones'], name, [...new Set(zones)]),
      ].join('\n'),
      importance: 0.35,
      kind: 'place',
      form: 'record',
    };
  });
}
