import { distanceKm, type Point } from '@visual-ai-answer/contract';
import type { GuideEntry } from '../../../engine/places/guide/entry.ts';
import type { Places } from '../../../engine/places/places.ts';
import { classifySight } from '../../../engine/places/sights/classify.ts';
import { sightsOf } from './guide-sights.ts';
import type { Surroundings } from './surroundings.ts';
import type { Sight } from './types.ts';
import { sightOf } from './usual-sight.ts';

/** The city is the larger, so it reaches more than half of the way to the town. */
const TOWN_SHARE = 0.7;
const DAY_TRIP_KM = 200;
const BORROWED_KM = 30;
const LONGEST_VISIT_MINUTES = 180;
const LANDMARK_MINUTES = 120;

export function isOnTownSide(point: Point, { base, city }: Surroundings): boolean {
  return !city || distanceKm(point, base) < distanceKm(point, city.center) * TOWN_SHARE;
}

/** What the guide's entries for other places hold of a town. Fees in another currency are left out. */
export function knownFromNeighbours(around: Surroundings, places: Places, currency: string) {
  const { base, city, radiusKm } = around;
  const isInTown = (point: Point) => distanceKm(point, base) <= radiusKm && isOnTownSide(point, around);
  const priced = (guide: GuideEntry, sights: GuideEntry['sights']) =>
    sightsOf(sights).map((sight) => (guide.currency === currency || !sight.fee ? sight : { ...sight, fee: undefined }));
  const famous = (name: string, { lat, lon }: Point, description: string | null, minutes: number): Sight => {
    const category =
      name.includes(base.name) && !classifySight(name) ? 'neighbourhood' : (classifySight(name) ?? 'landmark');
    return sightOf({ name, lat, lon, category, description, minutes, wiki: null, image: null }, 0);
  };

  const guides = places.guideAround(base, DAY_TRIP_KM);
  const citySights = city ? priced(city, city.sights) : [];
  const landmarks = places
    .landmarksAround(base, radiusKm)
    .filter((row) => row.kind === 'landmark' && isInTown(row) && row.name !== base.name)
    .filter((row) => !guides.some(({ sights }) => sights.some(({ name }) => name === row.name)))
    .map((row) => ({ ...famous(row.name, row, null, LANDMARK_MINUTES), wiki: row.name }));
  const dayTrips = guides
    .flatMap((guide) => guide.dayTrips)
    .filter(({ at, name }) => isInTown(at) && (name.includes(base.name) || places.named(name, at)?.kind !== 'city'));

  return {
    own: [...citySights, ...guides.flatMap((guide) => priced(guide, guide.dayTripSights))].filter(isInTown),
    landmarks,
    /** The town, or a place in it, as one long visit. */
    inBrief: dayTrips.map(({ name, at, note, minutes, wiki, closed, months }) => ({
      ...famous(name, at, note, Math.min(minutes, LONGEST_VISIT_MINUTES)),
      ...{ wiki, months, closedOn: closed },
    })),
    inCity: citySights
      .filter((sight) => !isInTown(sight) && distanceKm(sight, base) <= BORROWED_KM)
      .map((sight): Sight => ({ ...sight, inCity: city?.center })),
    guide: city ?? guides.find((guide) => guide.dayTrips.some(({ at }) => isInTown(at))),
  };
}
