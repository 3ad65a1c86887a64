import { distanceKm } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import { inFives, minutesBy, SAME_TOWN_KM } from '../planner/travel.ts';
import { sightsOf } from './guide-sights.ts';
import type { Destination, Reach, Sight, Spot } from './types.ts';
import { highlightsOf, sightOf } from './usual-sight.ts';

const SAME_PLACE_KM = 5;
const MOST_CANDIDATES = 10;
const SHORT_WALK_KM = 0.8;

interface Known {
  sights: Sight[];
  tip?: string;
  /** That of the sights' fees. */
  currency?: string;
}

/** What the guide says of the place that an excursion goes to, if it has an entry of its own. */
function entryOf(excursion: Sight, places: Places): Known {
  const isIt = ({ name }: { name: string }) => excursion.name.includes(name);
  const city = places.guideAround(excursion, SAME_PLACE_KM).find(isIt);
  const town = places.townEntriesAround(excursion, SAME_PLACE_KM).find(isIt);
  const sights = city ? sightsOf(city.sights) : highlightsOf(town).map(sightOf);
  return {
    sights: sights.filter(
      (sight) => distanceKm(sight, excursion) <= SAME_PLACE_KM && !sight.ferry && sight.best !== 'evening',
    ),
    tip: town?.tip,
    currency: city?.currency,
  };
}

/** A road passes the sights on the way. From a station or a pier, there is a last stretch to go. */
function minutesTo(sight: Sight, excursion: Sight, { mode, minutes }: Reach, base: Spot): number {
  const km = distanceKm(excursion, sight);
  if (mode === 'car' || km > SAME_TOWN_KM)
    return inFives((minutes * distanceKm(base, sight)) / distanceKm(base, excursion));
  return minutes + (km > SHORT_WALK_KM ? inFives(minutesBy.transit(km)) : 0);
}

/** Gives each excursion the sights that it is made of, where they are known. */
export function withExcursionSights(destination: Destination, places: Places, listed: Sight[] = []): Destination {
  const taken = new Set([...destination.sights, ...destination.excursions].map(({ id }) => id));

  const excursions = destination.excursions.map((excursion): Sight => {
    const { reach, name: area, id: partOf } = excursion;
    if (!reach) return excursion;
    const own = listed.filter((sight) => sight.area === area);
    const {
      sights,
      tip,
      currency = destination.currency,
    }: Known = own.length > 0 ? { sights: own } : entryOf(excursion, places);
    // Two towns may each have an "Old Town", and no name comes twice in a trip.
    const fresh = sights.filter(({ id }) => !taken.has(id)).slice(0, MOST_CANDIDATES);
    for (const { id } of fresh) taken.add(id);
    const parts = fresh.map((sight, rank) => ({
      ...sight,
      ...{ rank, area, partOf },
      fee: currency === destination.currency || sight.fee === 0 ? sight.fee : undefined,
      reach: { ...reach, minutes: minutesTo(sight, excursion, reach, destination.base) },
    }));
    return { ...excursion, parts, tip };
  });
  return { ...destination, excursions };
}
