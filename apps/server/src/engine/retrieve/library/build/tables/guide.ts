import type { GuideEntry } from '../../../../places/guide/entry.ts';
import { readGuide, readLandmarks } from '../../../../places/guide/read.ts';
import { guidePublisher, mapUrl } from '../../../../places/guide/source.ts';
import { countryName, withoutQualifier } from '../../../../places/names.ts';
import { extentOf } from '../../../../wikimedia/extent.ts';
import type { Entry } from '../../entry.ts';
import { inLines, list } from './wording.ts';

const dayNames = { sun: 'Sun', mon: 'Mon', tue: 'Tues', wed: 'Wednes', thu: 'Thurs', fri: 'Fri', sat: 'Satur' };
const kindNames: Partial<Record<string, string>> = {
  worship: 'a place of worship',
  ruins: 'a historic site',
  nature: 'a natural sight',
  aquarium: 'an aquarium',
  amusement: 'an attraction',
};
const landmarkKinds = {
  landmark: ['a landmark', 'city'],
  island: ['an island', 'isle'],
  region: ['a region', 'adm1st'],
};
const common = { publisher: guidePublisher, date: '2027', isFoundByNameOnly: true, importance: 0.3 };

function sightEntry(entry: GuideEntry, sight: GuideEntry['sights'][number]): Entry {
  const { name, hours, closed, fee } = sight;
  const titles = sight.wiki ? [sight.wiki] : [];
  return {
    ...common,
    title: name,
    titles,
    names: [name, ...titles.map(withoutQualifier)],
    url: mapUrl(sight.at, 17),
    text: inLines(
      `${name} is ${kindNames[sight.kind] ?? `a ${sight.kind}`} in ${entry.name}, ${countryName(entry.country)}.`,
      sight.note,
      hours && `The usual opening hours of ${name} are ${hours.opens} to ${hours.closes}.`,
      closed.length > 0 && `${name} is usually closed on ${list.format(closed.map((day) => `${dayNames[day]}days`))}.`,
      fee === 0 && `Entry to ${name} is usually free.`,
      fee && `An adult ticket for ${name} usually costs about ${fee} ${entry.currency}.`,
    ),
    point: sight.at,
    extentKm: extentOf('landmark'),
  };
}

function destinationEntry(entry: GuideEntry): Entry {
  const { name, sights, foodAreas, dayTrips, costs, currency } = entry;
  const namesOf = (items: { name: string }[]) => list.format(items.map((item) => item.name));
  const notesOf = (items: { name: string; note: string }[]) => items.map((item) => `${item.name}: ${item.note}`);
  return {
    ...common,
    title: `Visiting ${name}`,
    names: [name, ...entry.aliases],
    url: mapUrl(entry.center, 12),
    text: inLines(
      `The best sights to see and things to do in ${name}, ${countryName(entry.country)}, are ${namesOf(sights.slice(0, 8))}.`,
      `${entry.base.name} is a good area to stay in when you visit ${name}.`,
      `In ${name}, dinner usually costs about ${costs.dinner} ${currency} and a mid-range hotel room about ${costs.room} ${currency} a night.`,
      ...[`== Good areas to eat in ${name} ==`, ...notesOf(foodAreas)],
      ...[`== The best day trips from ${name} ==`, ...notesOf(dayTrips)],
      ...[`== Travel tips for ${name} ==`, ...entry.tips],
    ),
    point: entry.center,
    extentKm: extentOf('city'),
  };
}

/** The trip guide's destinations, sights and landmarks, so that questions about travel can cite them. */
export async function guideTables() {
  const guide = readGuide();
  const landmarks = await Array.fromAsync(readLandmarks(), ({ name, aliases, kind, country, ...point }): Entry => {
    const [what, geoType] = landmarkKinds[kind];
    return {
      ...common,
      title: name,
      titles: [name],
      names: [name, ...(aliases?.split(';') ?? [])],
      url: mapUrl(point, 10),
      text: `${name} is ${what} in ${countryName(country)}.`,
      point,
      extentKm: extentOf(geoType),
    };
  });
  const destinations = guide.flatMap((entry) => [
    destinationEntry(entry),
    ...entry.sights.map((sight) => sightEntry(entry, sight)),
  ]);
  const points = guide.map(({ name, center }) => ({ title: name, point: center, extentKm: extentOf('city') }));
  return { entries: [...landmarks, ...destinations], points };
}
