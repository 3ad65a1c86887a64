import { distanceKm, type Point } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import { distinctSights, WELL_KNOWN } from '../../../engine/places/sights/known-sight.ts';
import { isOnTownSide } from './next-door.ts';
import type { Surroundings } from './surroundings.ts';
import type { Candidate } from './usual-sight.ts';

export const MOST_SIGHTS = 45;
/** A sight that is less known than this share of the third best is left out as filler. */
const FILLER_SHARE = 0.1;
const MOST_MINOR_BUILDINGS = 2;
/** Most titles that do not say what they are turn out to be no sight. */
const UNKNOWN_SHARE = 0.3;

/** Many a listed palace or church is a private house or a locked chapel. */
const isMinorBuilding = ({ category, renown }: Candidate) =>
  (category === 'palace' || category === 'worship') && renown < WELL_KNOWN;

function appealOf(sight: Candidate, { base }: Surroundings): number {
  return (sight.renown * (sight.standing === 'unknown' ? UNKNOWN_SHARE : 1)) / (1 + distanceKm(base, sight) / 5);
}

/** Those that belong to the town rather than to the city beside it, best first. */
export function byAppeal(candidates: Candidate[], around: Surroundings): Candidate[] {
  return candidates
    .filter((sight) => isOnTownSide(sight, around))
    .sort((a, b) => appealOf(b, around) - appealOf(a, around));
}

/** The best-known places that something vouches for and that can be reached over land, and no long tail of one kind. */
export function worthVisiting(candidates: Candidate[], around: Surroundings, places: Places): Candidate[] {
  const landmass = places.landmassAt(around.base);
  // Outside Europe, a border is more than a stroll.
  const isAbroad = (sight: Point) =>
    !around.timeZone.startsWith('Europe/') &&
    (places.townsAround(sight, 5, 0)[0]?.country ?? around.country) !== around.country;
  const vouched = byAppeal(
    candidates.filter(({ standing }) => standing === 'vouched'),
    around,
  );
  const reachable = distinctSights(vouched, MOST_SIGHTS * 2).filter(
    (sight) => places.landmassAt(sight) === landmass && !isAbroad(sight),
  );
  const least = reachable[2] ? Math.min(appealOf(reachable[2], around) * FILLER_SHARE, WELL_KNOWN / 3) : 0;
  return [...Map.groupBy(reachable, ({ category }) => category).values()]
    .map((alike) => alike.filter((sight, nth) => nth < MOST_MINOR_BUILDINGS || !isMinorBuilding(sight)))
    .flatMap((alike) => alike.map((sight, nth) => ({ sight, appeal: appealOf(sight, around) * 0.88 ** nth })))
    .filter(({ appeal }) => appeal >= least)
    .sort((a, b) => b.appeal - a.appeal)
    .slice(0, MOST_SIGHTS)
    .map(({ sight }) => sight);
}
