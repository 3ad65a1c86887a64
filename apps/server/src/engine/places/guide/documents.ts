import type { LibraryDocument } from '../../retrieve/library/document.ts';
import { countryName } from '../names.ts';
import type { GuideEntry } from './entry.ts';
import { readGuide } from './read.ts';
import { guidePublisher, mapUrl } from './source.ts';

export { guideFiles } from './entry.ts';

const list = new Intl.ListFormat('en');
const dayNames = { sun: 'Sun', mon: 'Mon', tue: 'Tues', wed: 'Wednes', thu: 'Thurs', fri: 'Fri', sat: 'Satur' };
const kindNames: Partial<Record<string, string>> = {
  worship: 'a place of worship',
  ruins: 'a historic site',
  nature: 'a natural sight',
  aquarium: 'an aquarium',
  amusement: 'an attraction',
};
const common = { publisher: guidePublisher, date: '2027', kind: 'place', form: 'record' } as const;

function sightDocument(entry: GuideEntry, sight: GuideEntry['sights'][number], rank: number): LibraryDocument {
  const { name, hours, closed, fee } = sight;
  const sentences = [
    `${name} is ${kindNames[sight.kind] ?? `a ${sight.kind}`} in ${entry.name}, ${countryName(entry.country)}.`,
    sight.note,
    hours && `${name} is usually open from ${hours.opens} to ${hours.closes}.`,
    closed.length > 0 && `${name} is usually closed on ${list.format(closed.map((day) => `${dayNames[day]}days`))}.`,
    fee === 0 && `Entry to ${name} is usually free.`,
    fee && `An adult ticket for ${name} usually costs about ${fee} ${entry.currency}.`,
  ];
  return {
    ...common,
    title: name,
    aliases: [`${name} ${entry.name}`, ...(sight.wiki && sight.wiki !== name ? [sight.wiki] : [])],
    url: mapUrl(sight.at, 17),
    lead: sentences.filter(Boolean).join('\n'),
    importance: 0.1 + 0.25 / (1 + rank / 3),
    point: sight.at,
    marks: [entry.name, ...entry.aliases],
  };
}

function destinationDocument(entry: GuideEntry): LibraryDocument {
  const { name, sights, foodAreas, dayTrips, costs, currency } = entry;
  const namesOf = (items: { name: string }[]) => list.format(items.map((item) => item.name));
  const notesOf = (items: { name: string; note: string }[]) => items.map((item) => `${item.name}: ${item.note}`);
  return {
    ...common,
    title: `Visiting ${name}`,
    aliases: [`things to do in ${name}`, `what to see in ${name}`],
    url: mapUrl(entry.center, 12),
    lead: [
      `The best sights to see and things to do in ${name}, ${countryName(entry.country)}, are ${namesOf(sights.slice(0, 8))}.`,
      `${entry.base.name} is a good area to stay in when you visit ${name}.`,
      `Good areas to eat in ${name} are ${namesOf(foodAreas)}.`,
      `The best day trips from ${name} are ${namesOf(dayTrips)}.`,
      `In ${name}, dinner usually costs about ${costs.dinner} ${currency} and a mid-range hotel room about ${costs.room} ${currency} a night.`,
    ].join('\n'),
    body: [
      ...[`== Where to eat in ${name} ==`, ...notesOf(foodAreas)],
      ...[`== Day trips from ${name} ==`, ...notesOf(dayTrips)],
      ...[`== Travel tips for ${name} ==`, ...entry.tips],
    ].join('\n'),
    importance: 0.3,
    point: entry.center,
  };
}

/** The guide as entries of the library, so that questions about travel can cite it. */
export function guideDocuments(): LibraryDocument[] {
  return readGuide().flatMap((entry) => [
    destinationDocument(entry),
    ...entry.sights.map((sight, rank) => sightDocument(entry, sight, rank)),
  ]);
}
