import { distanceKm, shortName } from '@visual-ai-answer/contract';
import { placeKey, placeWords } from '../../../engine/places/names.ts';
import type { Places } from '../../../engine/places/places.ts';
import type { Destination, Spot } from '../destination/types.ts';

/** A place farther from the centre is another town. */
const IN_TOWN_KM = 20;

/** 3 for the same name, 2 if the typed words are a part of it, 1 if they hold it, and a little more for a longer one. */
function likeness(typed: string, name: string): number {
  if (placeKey(typed) === placeKey(name)) return 3;
  const [said, known] = [new Set(placeWords(typed)), new Set(placeWords(name))];
  if (said.size === 0 || known.size === 0) return 0;
  if (said.isSubsetOf(known)) return 2;
  return known.isSubsetOf(said) || said.has(placeKey(name)) ? 1 + known.size / 100 : 0;
}

/** The item that a traveller's words name; of equals, the first. Only `loosely` may they say more than its name. */
export function bestNamed<Item>(
  typed: string,
  items: Item[],
  namesOf: (item: Item) => (string | undefined)[],
  how: 'strictly' | 'loosely' = 'loosely',
): Item | undefined {
  const scores = items.map((item) => Math.max(0, ...namesOf(item).map((name) => (name ? likeness(typed, name) : 0))));
  const best = Math.max(0, ...scores);
  return best >= (how === 'strictly' ? 2 : 1) ? items[scores.indexOf(best)] : undefined;
}

/** The district of a town that the words point to: "Hotel Artemide, Monti", "by the Pantheon". Hotels are not in the data. */
export function districtNamed(
  typed: string,
  { base, foodAreas, sights, center, name }: Destination,
  places: Places,
): Spot | undefined {
  if (placeKey(typed) === placeKey(name)) return base;
  const spots: (Spot & { area?: string; ferry?: boolean })[] = [base, ...foodAreas, ...sights];
  const known = bestNamed(
    typed,
    spots.filter(({ ferry }) => !ferry),
    (spot) => [spot.name, ...(spot.area?.split(' and ') ?? [])],
  );
  if (known) return { name: known.area ?? known.name, lat: known.lat, lon: known.lon };
  const found = typed
    .split(',')
    .map((part) => places.named(part, center))
    .find((place) => place && shortName(place) !== name && distanceKm(place, center) < IN_TOWN_KM);
  return found && { name: shortName(found), lat: found.lat, lon: found.lon };
}
