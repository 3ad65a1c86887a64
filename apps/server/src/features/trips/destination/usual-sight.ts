import type { SightCategory, Source } from '@visual-ai-answer/contract';
import type { KnownSight } from '../../../engine/places/sights/known-sight.ts';
import type { TownEntry } from '../../../engine/places/guide/entry.ts';
import { sightId } from './guide-sights.ts';
import type { Sight } from './types.ts';

export type Credit = Omit<Source, 'n'>;

export interface Candidate
  extends
    KnownSight,
    Partial<Pick<Sight, 'minutes' | 'hours' | 'closedOn' | 'fee' | 'months' | 'best' | 'isUnplaced'>> {
  /** The page that vouches for it, unless that is its own article, with the words that do. */
  credit?: Credit;
  /** Only the model says that it exists. */
  unconfirmed?: boolean;
  /** Its place in the model's list, from 0. */
  choice?: number;
}

type Described = Omit<Candidate, 'renown' | 'standing'>;

export const NOTE_CHARS = 140;
/** Nearer to the poles than this, beaches and amusement parks are for the warm half of the year. */
const SEASONAL_LATITUDE = 38;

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
const GREAT_SIGHT_MINUTES = 130;
const FAMOUS = 150_000;
const extensive = new Set<SightCategory>(['museum', 'gallery', 'palace', 'castle', 'ruins']);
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

export function highlightsOf(entry?: TownEntry): Described[] {
  return (entry?.sights ?? []).map(({ note, wiki = null, ...sight }) => ({
    ...sight,
    description: note,
    wiki,
    image: null,
  }));
}

function usualSeason({ category, lat }: Described): number[] | undefined {
  if ((category !== 'beach' && category !== 'amusement') || Math.abs(lat) < SEASONAL_LATITUDE) return undefined;
  return lat > 0 ? [5, 6, 7, 8, 9] : [11, 12, 1, 2, 3];
}

/** Fills in the season, and the longer visit that a famous museum, palace or site takes. */
export function withUsualVisit(sight: Candidate): Candidate {
  const isGreat = sight.renown >= FAMOUS && extensive.has(sight.category);
  const minutes = sight.minutes ?? (isGreat ? GREAT_SIGHT_MINUTES : undefined);
  return { ...sight, minutes, months: sight.months ?? usualSeason(sight) };
}

/** A sight of which little is known is taken to be like most of its kind. */
export function sightOf(candidate: Described, rank: number): Sight {
  const { name, lat, lon, category, description, wiki, image, unconfirmed, hours, months, closedOn = [] } = candidate;
  const [usualMinutes, kind] = usualVisits[category] ?? [25, 'Landmark'];
  const minutes =
    candidate.minutes ?? (/cathedral|minster|basilica|abbey/i.test(name) ? GREAT_CHURCH_MINUTES : usualMinutes);
  const note = (description ?? kind).replace(/^./, (first) => first.toUpperCase()).replace(/(?<![.!?…])$/, '.');
  return {
    ...{ id: sightId(name), name, lat, lon, category, rank, minutes, note, hours, months, closedOn },
    fee: candidate.fee ?? (freeToEnter.has(category) ? 0 : undefined),
    best: candidate.best,
    isUnplaced: candidate.isUnplaced,
    indoor: indoors.has(category),
    kids: forChildren.has(category),
    wiki: wiki ?? undefined,
    image: image ?? undefined,
    origin: unconfirmed ? 'model' : 'data',
  };
}
