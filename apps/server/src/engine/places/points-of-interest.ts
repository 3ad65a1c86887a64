import { distanceKm, type Point } from '@visual-ai-answer/contract';
import type { Places } from './places.ts';
import { distinctSights } from './sights/known-sight.ts';

const MOST_POINTS = 100;
/** How far a guide's sights can lie from its centre. */
const GUIDE_REACH_KM = 60;

/** The guide's sights by rank, then the pack's. */
export function pointsOfInterest(places: Places, point: Point, km: number) {
  const fromGuide = places
    .guideAround(point, km + GUIDE_REACH_KM)
    .flatMap(({ sights }) => sights.map(({ name, at, kind }, rank) => ({ name, ...at, category: kind, rank })))
    .sort((a, b) => a.rank - b.rank);
  const fromTowns = places.townEntriesAround(point, km + GUIDE_REACH_KM).flatMap(({ sights }) => sights);
  const guided = [...fromGuide, ...fromTowns].filter((sight) => distanceKm(point, sight) <= km);
  return distinctSights([...guided, ...places.packSightsAround(point, km)], MOST_POINTS).map(
    ({ name, lat, lon, category }) => ({ osmId: null, name, lat, lon, category }),
  );
}
