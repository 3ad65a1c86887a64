import type { DayPace, TripRequest } from '@visual-ai-answer/contract';
import { childrenOf } from './party.ts';

const paces = {
  light: {
    setsOut: 10.5 * 60,
    sightsUntil: 17 * 60,
    mostSights: 2,
    sightMinutes: 140,
    linger: 1.15,
    lunch: 80,
    dinner: 95,
  },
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
const longestWalkKm = { light: 1.1, relaxed: 1.1, balanced: 1.4, packed: 1.4, withChildren: 1.1, littleWalking: 0.45 };
const TEENAGER = 13;

export type Rhythm = ReturnType<typeof rhythmOf>;

/** How a party spends a day. Times are minutes since midnight; `linger` stretches each visit. */
export function rhythmOf(request: TripRequest, dayPace: DayPace = request.pace) {
  const pace = dayPace === 'free' ? 'light' : dayPace;
  const youngest = Math.min(...childrenOf(request));
  const rhythm = {
    ...paces[pace],
    longestWalkKm: longestWalkKm[request.littleWalking ? 'littleWalking' : youngest < Infinity ? 'withChildren' : pace],
    /** An evening sight waits for the dark, but no longer than this. */
    eveningBy: 19.5 * 60,
    homeBy: 23.5 * 60,
    latestDinner: 21 * 60,
    /** How long before the locals the party dines. */
    dinesEarly: 0,
  };
  if (youngest === Infinity && !request.littleWalking) return rhythm;
  return {
    ...rhythm,
    mostSights: Math.max(Math.min(3, rhythm.mostSights), rhythm.mostSights - 1),
    sightMinutes: rhythm.sightMinutes * 0.85,
    ...(youngest < Infinity && { homeBy: 22 * 60, latestDinner: 19.5 * 60 }),
    ...(youngest < TEENAGER && {
      sightsUntil: Math.min(rhythm.sightsUntil, 18 * 60),
      eveningBy: 17 * 60,
      homeBy: 20 * 60,
      latestDinner: 19 * 60,
      dinesEarly: 60,
      dinner: 70,
    }),
  };
}
