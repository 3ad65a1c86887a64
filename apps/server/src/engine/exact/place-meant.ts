import { distanceKm, shortName, type FoundPlace } from '@visual-ai-answer/contract';
import { commonness } from '../../base/language/vocabulary.ts';
import { placeWords } from '../places/names.ts';
import type { Places } from '../places/places.ts';
import { Ambiguous, NoCard, type Asker } from './card.ts';

export interface PlaceName {
  name: string;
  /** That it names a place at all is `certain` from a tool, `likely` in "weather in X" and `possible` in "X time". */
  isPlace: 'certain' | 'likely' | 'possible';
}

/** Only small towns have the name, and some town is called almost anything: Mars, Tea, Spring. */
export class ObscurePlace extends Ambiguous {}

type Namesake = ReturnType<Places['namesakes']>[number];

/** The score of a town of some 100,000 people. */
const WELL_KNOWN = 7.2;
/** How far a namesake may fall behind the best and still be meant: anywhere, and in the asker's part of the world. */
const margins = { anywhere: 1, local: 2 };
const km = { sameTown: 30, sameArea: 100, near: 300 };
const MOST_CHOICES = 4;
const EVERYDAY_WORDS = 35;

const labelsOf = (places: FoundPlace[]) => places.slice(0, MOST_CHOICES).map(({ name }) => name);
const only = <Item>(items: Item[]) => (items.length === 1 ? items[0] : undefined);
const isWithin = (place: FoundPlace, other: FoundPlace) =>
  distanceKm(place, other) < km.sameArea || (other.kind === 'country' && other.country === place.country);

function vet({ name, isPlace }: PlaceName, best: Namesake, namesakes: Namesake[]): void {
  if (isPlace === 'certain') return;
  const words = placeWords(name);
  const saysWhere = words.length > placeWords(shortName(best)).length;
  const isObscure = best.score < WELL_KNOWN && !saysWhere;
  if (isPlace === 'likely' && !isObscure) return;
  const isEverydayWords = words.every((word) => (commonness(word) ?? Infinity) <= EVERYDAY_WORDS);
  if (isEverydayWords || (isObscure && isPlace === 'possible')) throw new NoCard('That may be no place.');
  if (isObscure) throw new ObscurePlace(name, labelsOf(namesakes));
}

/** The one place that a name means to this asker. Namesakes that `agree`, as on the time, need no choice. */
export function placeMeant(
  named: PlaceName,
  asker: Asker,
  places: Places,
  agree?: (one: FoundPlace, other: FoundPlace) => boolean,
): FoundPlace {
  const namesakes = places.namesakes(named.name);
  const [best] = namesakes;
  if (!best) throw new NoCard('No place of that name is known. Give a town, as "Town, Country".');
  const town = asker.town ? places.named(asker.town) : undefined;
  const kmAway = (place: FoundPlace) => (town ? distanceKm(town, place) : Infinity);
  const ownTown = namesakes.find((place) => kmAway(place) < km.sameTown);
  if (ownTown && named.isPlace !== 'possible') return ownTown;
  vet(named, best, namesakes);
  const inFull = named.name.includes(',') ? namesakes.find(({ name }) => name === named.name) : undefined;

  const isNear = (place: FoundPlace) => kmAway(place) < km.near;
  const isInZone = ({ timeZone }: FoundPlace) => timeZone === asker.timeZone;
  const isCloseTo = (margin: number, { score }: Namesake) => best.score - score < margin;
  const rivals = namesakes
    .filter((place) => isCloseTo(isNear(place) || isInZone(place) ? margins.local : margins.anywhere, place))
    .filter((place, at, all) => !all.slice(0, at).some((better) => isWithin(place, better)));
  const meant =
    inFull ??
    ownTown ??
    only(rivals.filter(isNear)) ??
    only(rivals.filter((place) => isInZone(place) && isCloseTo(margins.anywhere, place)));
  if (meant || rivals.every((place) => place === best || agree?.(place, best))) return meant ?? best;
  throw new Ambiguous(
    named.name,
    labelsOf(rivals.map((place) => (place.kind === 'country' && places.nearest(place)) || place)),
  );
}
