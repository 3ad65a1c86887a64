import type { TripRequest } from '@visual-ai-answer/contract';

const paces = {
  relaxed: {
    setsOut: 10 * 60,
    sightsUntil: 18 * 60,
    mostSights: 3,
    sightMinutes: 230,
    linger: 1.15,
    lunch: 80,
    dinner: 95,
  },
  balanced: {
    setsOut: 9 * 60,
    sightsUntil: 19 * 60,
    mostSights: 6,
    sightMinutes: 370,
    linger: 1,
    lunch: 65,
    dinner: 85,
  },
  packed: {
    setsOut: 8 * 60,
    sightsUntil: 21 * 60,
    mostSights: 8,
    sightMinutes: 560,
    linger: 0.9,
    lunch: 45,
    dinner: 70,
  },
};
const longestWalkKm = { relaxed: 1.1, balanced: 1.4, packed: 1.4 };
const WALK_WITH_CHILDREN_KM = 1.1;

export type Rhythm = ReturnType<typeof rhythmOf>;

/** How a party spends a day. Times are minutes since midnight; `linger` stretches each visit. */
export function rhythmOf({ pace, withChildren }: TripRequest) {
  const rhythm = { ...paces[pace], longestWalkKm: longestWalkKm[pace], homeBy: 23.5 * 60, latestDinner: 21 * 60 };
  if (!withChildren) return rhythm;
  return {
    ...rhythm,
    mostSights: Math.max(3, rhythm.mostSights - 1),
    sightMinutes: rhythm.sightMinutes * 0.85,
    longestWalkKm: WALK_WITH_CHILDREN_KM,
    homeBy: 22 * 60,
    latestDinner: 19 * 60,
  };
}
