import { distanceKm, type FoundPlace, type Point } from '@visual-ai-answer/contract';
import { placeWords } from './names.ts';
import type { Match, PlaceIndex, PlaceRow } from './place-index.ts';

const MOST_WORDS = 8;
const MOST_NAMESAKES = 12;
const MOST_AREAS = 3;
const SAME_PLACE_KM = 30;
/** No borders are known, so a place may be in an area that has a town this close to it. */
const inAreaKm = { town: 40, other: 150 };
/** What being in the guide adds to a city's fame. */
const GUIDE_BONUS = 0.6;
/** Being next door counts as much as fifty times the people. At `halfKm` it counts half as much. */
const nearness = { bonus: 1.7, halfKm: 700 };

export type Gazetteer = ReturnType<typeof createGazetteer>;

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

  function rank(text: string, limit: number, near: Point | undefined, isWhole = true) {
    const words = placeWords(text);
    if (words.length === 0 || words.length > MOST_WORDS) return [];
    const closeness = (place: Point) => (near ? nearness.bonus / (1 + distanceKm(near, place) / nearness.halfKm) : 0);
    const matches = indexes
      .flatMap((index) => [...index.named(words), ...(isWhole ? [] : index.begun(words))])
      .map(withGuide)
      .map(({ place, score }) => ({ place, score: score + closeness(place) }));
    return bestFirst(matches, limit);
  }

  const neighboursOf = (place: PlaceRow) => cities.around(place, inAreaKm[place.kind === 'city' ? 'town' : 'other'], 0);

  /** Whether a place may be in the state or province that `area` names, or whose town it names. Other areas have no towns. */
  function mayBeIn(place: PlaceRow, area: string, meant: PlaceRow): boolean {
    const readings = cities.named(placeWords(area)).filter((reading) => reading.place.country === place.country);
    const isOfficial = meant.kind === 'city' || readings.some((reading) => reading.place.label === meant.label);
    if (!isOfficial || readings.some((reading) => reading.place.kind === 'country')) return true;
    const regions = bestFirst(readings, MOST_AREAS).map((reading) => townAt(reading.place)?.region);
    return [townAt(place), ...neighboursOf(place)].some((town) => town?.region && regions.includes(town.region));
  }

  /** What follows a name may be a county or province that the index lacks: "Killarney, County Kerry, Ireland". */
  function named(text: string, near?: Point): FoundPlace | undefined {
    const [whole] = rank(text, 1, near);
    if (whole) return found(whole.place);
    const [name = '', ...areas] = text.split(/[,()]/).filter((part) => part.trim());
    if (areas.length === 0) return undefined;
    const widest = areas.at(-1) ?? '';
    const [area] = rank(widest, 1, near);
    const isThere = ({ place }: Match) =>
      !area || (place.country === area.place.country && mayBeIn(place, widest, area.place));
    // Hong Kong is a country of its own here. And no one places a town by a lesser one, so "Kent" is then a county.
    const isMeant = ({ place, score }: Match) =>
      area?.place.kind === 'country'
        ? neighboursOf(place).some(({ country }) => country === area.place.country)
        : area?.place.kind === 'city' && place.kind === 'city' && score > area.score;
    const namesakes = rank(name, MOST_NAMESAKES, area?.place ?? near).filter(isThere);
    const bestKnown = rank(name, 1, near).filter(isMeant);
    const [match] = [
      ...rank(`${name} ${widest}`, 1, near),
      ...namesakes.filter(({ place }) => !area || distanceKm(place, area.place) < SAME_PLACE_KM),
      ...bestKnown,
      ...namesakes,
    ];
    // A county may share its name with a town anywhere, so of the areas between only a region counts.
    const isElsewhere = (place: PlaceRow) =>
      areas.slice(0, -1).some((between) => {
        const region = rank(`${between} ${widest}`, 1, near)[0]?.place;
        return region?.kind === 'region' && !mayBeIn(place, between, region);
      });
    return match && !isElsewhere(match.place) ? found(match.place) : undefined;
  }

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
    search: (text: string, limit = 8, near?: Point) => rank(text, limit, near, false).map(({ place }) => found(place)),

    /** The place that the text names in full, by its fame and its nearness: "rome", "paris tx", "NYC", "Tuscany". */
    named,

    /** The places of that name, best first. A point of `score` is about ten times the people. */
    namesakes: (text: string, near?: Point) =>
      rank(text, MOST_NAMESAKES, near).map(({ place, score }) => ({
        ...found(place),
        score,
      })),

    nearest(point: Point): FoundPlace | undefined {
      const town = townAt(point);
      return town && found(withGuide({ place: town, score: 0 }).place);
    },

    /** Best known first. */
    guideTownsIn: (country: string) =>
      inGuide
        .filter((town) => town.country === country)
        .sort((a, b) => b.fame - a.fame)
        .map(found),
    townAt,
    townsAround: (point: Point, km: number, leastPeople: number) => cities.around(point, km, leastPeople),
    /** The guide's sights, and the landmarks, islands and regions of its table. */
    landmarksAround: (point: Point, km: number) => destinations.around(point, km).filter(({ kind }) => kind !== 'city'),
  };
}
