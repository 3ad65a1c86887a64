import type { SightCategory } from '@visual-ai-answer/contract';
import type { KnownSight } from '../../../engine/places/sights/known-sight.ts';
import type { TownEntry } from '../../../engine/places/guide/entry.ts';
import { sightId } from './guide-sights.ts';
import type { Sight } from './types.ts';

export type Candidate = KnownSight & { minutes?: number; unconfirmed?: boolean };

/** For each kind of place: a usual visit in minutes, and what a visitor does there. */
const usualVisits: Partial<Record<SightCategory, [number, string]>> = {
  museum: [80, 'Museum'],
  gallery: [70, 'Art gallery'],
  palace: [60, 'Palace'],
  castle: [70, 'Castle or fort'],
  worship: [30, 'Place of worship'],
  ruins: [50, 'Historic site'],
  park: [45, 'Park'],
  garden: [50, 'Garden'],
  market: [40, 'Market'],
  square: [20, 'Square'],
  neighbourhood: [70, 'Old quarter'],
  beach: [90, 'Beach'],
  nature: [100, 'Natural sight'],
  zoo: [150, 'Zoo'],
  aquarium: [90, 'Aquarium'],
  amusement: [240, 'Amusement park'],
};
const GREAT_CHURCH_MINUTES = 50;
const indoors = new Set<SightCategory>(['museum', 'gallery', 'palace', 'worship', 'aquarium']);
const forChildren = new Set<SightCategory>([
  'castle',
  'park',
  'garden',
  'beach',
  'nature',
  'zoo',
  'aquarium',
  'amusement',
]);
const freeToEnter = new Set<SightCategory>(['park', 'square', 'street', 'neighbourhood', 'market', 'beach']);

export function highlightsOf(entry?: TownEntry): Candidate[] {
  return (entry?.sights ?? []).map(({ note, wiki = null, ...sight }) => ({
    ...sight,
    renown: Infinity,
    description: note,
    wiki,
    image: null,
  }));
}

/** A sight of which little is known is taken to be like most of its kind. */
export function sightOf(candidate: Candidate, rank: number): Sight {
  const { name, lat, lon, category, description, wiki, image, unconfirmed } = candidate;
  const [usualMinutes, kind] = usualVisits[category] ?? [25, 'Landmark'];
  const minutes =
    candidate.minutes ?? (/cathedral|minster|basilica|abbey/i.test(name) ? GREAT_CHURCH_MINUTES : usualMinutes);
  const note = (description ?? kind).replace(/^./, (first) => first.toUpperCase()).replace(/(?<![.!?…])$/, '.');
  return {
    ...{ id: sightId(name), name, lat, lon, category, rank, minutes, note, closedOn: [] },
    fee: freeToEnter.has(category) ? 0 : undefined,
    indoor: indoors.has(category),
    kids: forChildren.has(category),
    wiki: wiki ?? undefined,
    image: image ?? undefined,
    origin: unconfirmed ? 'model' : 'data',
  };
}
