import { distanceKm, type Leg, type Point } from '@visual-ai-answer/contract';
import type { Destination, Sight } from '../destination/types.ts';

/** Anywhere a day can pass through. */
export type Waypoint = Point & Pick<Sight, 'ferry' | 'reach' | 'area'>;

const SHORTEST_LEG_MINUTES = 5;
/** Streets against the straight line. */
const DETOUR = { walk: 1.2, road: 1.4 };
const SAME_ISLAND_KM = 0.9;
export const SAME_TOWN_KM = 6;
const BOARDING_MINUTES = 10;
/** A bus stops on the way. */
const BUS_OVER_CAR = 1.25;

/** Door to door, from the straight distance. Fitted to one half of the Helsinki Region Travel Time Matrix. */
export const minutesBy = {
  walk: (km: number) => 16.8 * km,
  transit: (km: number) => 5 + 9.5 * Math.min(km, 3) ** 0.5 + 2.5 * Math.max(0, km - 1.5),
  car: (km: number) => 6.5 + 2.5 * Math.min(km, 4) + 1.28 * Math.max(0, km - 4),
};

export const inFives = (minutes: number) => Math.max(5, Math.round(minutes / 5) * 5);

export const busMinutes = (byCar: number) => inFives(byCar * BUS_OVER_CAR);

function leg(mode: Leg['mode'], minutes: number, km: number): Leg {
  return { mode, minutes: Math.max(SHORTEST_LEG_MINUTES, Math.round(minutes)), km: Math.round(km * 10) / 10 };
}

/** Between towns, where roads are faster than streets. */
export function roadMinutes(km: number): number {
  return km <= 25 ? minutesBy.car(km) : minutesBy.car(25) + (km - 25) * 0.82;
}

export function legBetween(
  from: Waypoint,
  to: Waypoint,
  getAround: Destination['getAround'],
  longestWalkKm: number,
): Leg {
  const km = distanceKm(from, to);
  const walk = leg('walk', minutesBy.walk(km), km * DETOUR.walk);
  const reach = from.reach ?? to.reach;
  if (reach && !(from.reach && to.reach)) return leg(reach.mode, reach.minutes, km * DETOUR.walk);
  const staysAboard = reach?.mode === 'car' ? km > longestWalkKm : reach?.mode === 'bus' && km > SAME_TOWN_KM;
  if (reach && staysAboard) return leg(reach.mode, roadMinutes(km), km * DETOUR.road);
  if (from.ferry || to.ferry) {
    const isSameIsland = from.ferry === to.ferry && from.area === to.area && km < SAME_ISLAND_KM;
    return isSameIsland ? walk : leg('ferry', minutesBy.transit(km) + BOARDING_MINUTES, km);
  }
  if (km <= longestWalkKm) return walk;
  return leg(getAround, getAround === 'transit' ? minutesBy.transit(km) : roadMinutes(km), km * DETOUR.road);
}

/** Airports are served by fast lines, so the ride is not that of a city bus. */
export function airportLeg(
  airport: Point,
  base: Point,
  getAround: Destination['getAround'],
  acrossWater: boolean,
): Leg {
  const km = distanceKm(airport, base);
  if (acrossWater) return leg('ferry', inFives(30 + km * 2), km);
  return leg(getAround, inFives(roadMinutes(km) + (getAround === 'transit' ? 20 : 10)), km * DETOUR.road);
}
