import { distanceKm, shortName, type Place, type Point } from '@visual-ai-answer/contract';
import countryToCurrency from 'country-to-currency';
import { countryName, placeKey } from '../../../engine/places/names.ts';
import type { Places } from '../../../engine/places/places.ts';
import { WELL_KNOWN } from '../../../engine/places/sights/known-sight.ts';
import { cityAround, townNamed } from './from-guide.ts';
import { Unplannable } from './types.ts';
import type { Candidate } from './usual-sight.ts';

export type Surroundings = ReturnType<typeof surroundingsOf>;

const FARTHEST_TOWN_KM = 120;
const AREA_KM = 25;
/** After the town's own, a well-known sight is worth a ride, unless it belongs to the next town. */
const OUTSKIRTS_KM = 14;
const NEXT_TOWN_PEOPLE = 50_000;
/** A place this close to a town of the guide's short entries is in that town, unless it is a town itself. */
const inTownKm = { place: 4, town: 1.5 };

/** The town that a trip to this place is based in, how far its sights spread, and those that the pack has. */
export function surroundingsOf(places: Places, asked: Place) {
  const name = shortName(asked);
  const itself = townNamed(places, asked);
  const town = itself ?? places.townAt(asked, FARTHEST_TOWN_KM);
  if (!town) throw new Unplannable(`No town to stay in is known near ${name}. Choose a larger place nearby.`);

  const listed = places.landmarksAround(asked, 0.5)[0];
  const isArea = listed !== undefined && listed.kind !== 'landmark' && !itself;
  const staysThere = !itself && (isArea || places.landmassAt(town) !== places.landmassAt(asked)) && town.km > 3;
  const { lat, lon } = staysThere ? asked : town;
  const centre = { name: staysThere ? name : town.name, lat, lon };
  const [nearest] = [asked, centre].flatMap((point) => places.townEntriesAround(point, inTownKm.place));
  const isApart = (other: { name: string; center: Point }) =>
    Boolean(itself?.population) &&
    placeKey(other.name) !== placeKey(name) &&
    distanceKm(other.center, asked) > inTownKm.town;
  const own = nearest && !isApart(nearest) ? nearest : undefined;
  // A village that is a sight of its neighbour, as Positano is of Amalfi, shares that entry.
  const entry =
    nearest ??
    places.townEntriesAround(asked, AREA_KM).find(({ sights }) => sights.some((sight) => distanceKm(sight, asked) < 1));
  const base = own ? { name: own.name, ...own.center } : centre;
  const townKm = Math.min(OUTSKIRTS_KM, 4 + Math.sqrt(town.population) / 100);
  const radiusKm = isArea ? AREA_KM : townKm;
  const { country, timeZone } = staysThere && listed ? listed : town;
  const city = cityAround(places, base);

  const isOnOutskirts = (sight: Candidate) =>
    sight.standing === 'vouched' &&
    sight.renown >= WELL_KNOWN * 2 &&
    places.townsAround(sight, 4, NEXT_TOWN_PEOPLE).length === 0;
  const known = places.packRowsAround(base, Math.max(radiusKm, OUTSKIRTS_KM)).flatMap((sight): Candidate[] => {
    if (sight.km <= (own ? townKm : radiusKm)) return [sight];
    return isOnOutskirts(sight) ? [{ ...sight, renown: WELL_KNOWN * 2 }] : [];
  });
  return {
    ...{ asked, name, base, entry, country, timeZone, radiusKm, known },
    /** A city of the guide that the town lies beside. */
    city,
    label: base.name === town.name ? town.label : `${base.name}, ${countryName(country)}`,
    stayName: own?.stay ?? `central ${base.name}`,
    currency: (countryToCurrency as Partial<Record<string, string>>)[country] ?? 'USD',
    people: town.population,
  };
}
