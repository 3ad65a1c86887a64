import { distanceKm, type JourneyMode, type Point } from '@visual-ai-answer/contract';
import { busMinutes } from '../planner/travel.ts';
import type { Destination, Sight } from './types.ts';

const SAME_CITY_KM = 6;

function byBus(sight: Sight): Sight {
  const { reach, parts, tip } = sight;
  if (reach?.mode !== 'car') return sight;
  return {
    ...sight,
    reach: { ...reach, mode: 'bus', minutes: busMinutes(reach.minutes) },
    parts: parts?.map(byBus),
    tip: tip ?? 'Check the times of the buses, or book a day tour.',
  };
}

/**
 * A destination as it is for someone who comes this `way` from `from`. They have a car if they drove, and may hire one
 * at an airport where everyone drives. Someone from the city next door has not come to see that city.
 */
export function asReachedBy(
  destination: Destination,
  way: { mode: JourneyMode; isBus: boolean } | undefined,
  from: Point,
): Destination {
  const mode = way?.isBus ? 'bus' : way?.mode;
  const { getAround, excursions, inGuide } = destination;
  const sights = destination.sights.filter(
    ({ inCity, wanted }) => wanted ?? !(inCity && distanceKm(inCity, from) < SAME_CITY_KM),
  );
  if (mode === undefined || (mode === 'air' && getAround === 'car')) return { ...destination, sights };
  if (mode === 'road') {
    return { ...destination, sights, getAround: getAround === 'taxi' && !inGuide ? 'car' : getAround };
  }
  return {
    ...destination,
    sights,
    getAround: getAround === 'car' ? 'taxi' : getAround,
    excursions: excursions.map(byBus),
  };
}
