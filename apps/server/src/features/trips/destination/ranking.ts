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
/** Beyond this, a sight takes a day of its own. So does one across water that is worth so many minutes. */
const DAY_OUT = { km: 20, minutes: 180 };

const inModelsOrder = (sights: Candidate[]) =>
  sights.filter(({ choice }) => choice !== undefined).sort((a, b) => Number(a.choice) - Number(b.choice));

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

/** The best-known places, and no long tail of one kind. */
function bestKnown(sights: Candidate[], around: Surroundings): Candidate[] {
  const least = sights[2] ? Math.min(appealOf(sights[2], around) * FILLER_SHARE, WELL_KNOWN / 3) : 0;
  return [...Map.groupBy(sights, ({ category }) => category).values()]
    .map((alike) => alike.filter((sight, nth) => nth < MOST_MINOR_BUILDINGS || !isMinorBuilding(sight)))
    .flatMap((alike) => alike.map((sight, nth) => ({ sight, appeal: appealOf(sight, around) * 0.88 ** nth })))
    .filter(({ appeal }) => appeal >= least)
    .sort((a, b) => b.appeal - a.appeal)
    .map(({ sight }) => sight);
}

/** The places that something vouches for. The model's order comes first, as it knows more than an article's length tells. */
export function worthVisiting(candidates: Candidate[], around: Surroundings, places: Places) {
  const landmass = places.landmassAt(around.base);
  // Outside Europe, a border is more than a stroll.
  const isAbroad = (sight: Point) =>
    !around.timeZone.startsWith('Europe/') &&
    (places.townsAround(sight, 5, 0)[0]?.country ?? around.country) !== around.country;
  const vouched = byAppeal(
    candidates.filter(({ standing }) => standing === 'vouched'),
    around,
  );
  const sights = distinctSights(vouched, MOST_SIGHTS * 2).filter((sight) => !isAbroad(sight));
  const isOverland = (sight: Point) => places.landmassAt(sight) === landmass;
  const daysOut = inModelsOrder(sights).filter((sight) =>
    isOverland(sight)
      ? distanceKm(around.base, sight) > Math.max(DAY_OUT.km, around.radiusKm)
      : (sight.minutes ?? 0) >= DAY_OUT.minutes,
  );
  const near = sights.filter((sight) => isOverland(sight) && !daysOut.includes(sight));
  return { inTown: [...new Set([...inModelsOrder(near), ...bestKnown(near, around)])].slice(0, MOST_SIGHTS), daysOut };
}
