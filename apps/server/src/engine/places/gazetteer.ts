import { distanceKm, type FoundPlace, type Point } from '@visual-ai-answer/contract';
import { placeWords } from './names.ts';
import type { Match, PlaceIndex, PlaceRow } from './place-index.ts';

const MOST_WORDS = 8;
const MOST_NAMESAKES = 12;
const SAME_PLACE_KM = 30;
/** What being in the guide adds to a city's fame. */
const GUIDE_BONUS = 0.6;

function found({ label, lat, lon, kind, country, timeZone }: PlaceRow): FoundPlace {
  return { name: label, lon, lat, osmId: null, kind, country, timeZone };
}

function isSame(a: PlaceRow, b: PlaceRow): boolean {
  if (a.label === b.label) return true;
  const keys = b.keys.split(' ');
  return distanceKm(a, b) < SAME_PLACE_KM && a.keys.split(' ').some((key) => keys.includes(key));
}

function bestFirst(matches: Match[], limit: number): Match[] {
  const kept: Match[] = [];
  for (const match of matches.sort((a, b) => b.score - a.score)) {
    if (kept.length < limit && !kept.some(({ place }) => isSame(match.place, place))) kept.push(match);
  }
  return kept;
}

export function createGazetteer(cities: PlaceIndex, destinations: PlaceIndex, packSights?: PlaceIndex) {
  const indexes = packSights ? [destinations, cities, packSights] : [destinations, cities];
  const inGuide = destinations.around({ lat: 0, lon: 0 }, Infinity).filter(({ kind }) => kind === 'city');

  /** A city of the guide keeps its region, which tells it from its namesakes, and takes the guide's centre. */
  function withGuide(match: Match): Match {
    const { place, score } = match;
    const entry =
      place.population > 0 && inGuide.find((other) => other.country === place.country && isSame(place, other));
    if (!entry) return match;
    const label = place.label
      .replace(place.name, entry.name)
      .replace(`${entry.name}, ${entry.name},`, `${entry.name},`);
    const fame = Math.max(place.fame, entry.fame) + GUIDE_BONUS;
    return { ...match, place: { ...entry, label }, score: score - place.fame + fame };
  }

  function rank(text: string, limit: number, match: (index: PlaceIndex, words: string[]) => Match[]) {
    const words = placeWords(text);
    if (words.length === 0 || words.length > MOST_WORDS) return [];
    return bestFirst(indexes.flatMap((index) => match(index, words)).map(withGuide), limit);
  }

  const find = (...query: Parameters<typeof rank>) => rank(...query).map(({ place }) => found(place));

  /** A town reaches farther the more people it has, so a point in a suburb belongs to its city. */
  function townAt(point: Point, withinKm = 400): (PlaceRow & { km: number }) | undefined {
    const remoteness = ({ km, population }: PlaceRow & { km: number }) => (km + 0.5) / population ** 0.35;
    for (const km of [15, 80, 400]) {
      const [town] = cities.around(point, Math.min(km, withinKm), 1).sort((a, b) => remoteness(a) - remoteness(b));
      if (town) return town;
    }
    return undefined;
  }

  return {
    /** Suggestions for what has been typed so far, best first. */
    search: (text: string, limit = 8) =>
      find(text, limit, (index, words) => [...index.named(words), ...index.begun(words)]),

    /** The best-known place that the text names in full: "rome", "paris tx", "NYC". */
    named: (text: string): FoundPlace | undefined => find(text, 1, (index, words) => index.named(words))[0],

    /** The places of that name, best first. A point of `score` is about ten times the people. */
    namesakes: (text: string) =>
      rank(text, MOST_NAMESAKES, (index, words) => index.named(words)).map(({ place, score }) => ({
        ...found(place),
        score,
      })),

    nearest(point: Point): FoundPlace | undefined {
      const town = townAt(point);
      return town && found(withGuide({ place: town, score: 0 }).place);
    },

    townAt,
    townsAround: (point: Point, km: number, leastPeople: number) => cities.around(point, km, leastPeople),
    /** The guide's sights, and the landmarks, islands and regions of its table. */
    landmarksAround: (point: Point, km: number) => destinations.around(point, km).filter(({ kind }) => kind !== 'city'),
  };
}
