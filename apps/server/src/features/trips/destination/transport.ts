import type { Point } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import type { Destination } from './types.ts';

const drivingCountries = new Set(['US', 'CA', 'AU', 'NZ']);

/** How visitors get around a town that has no full entry in the guide. */
export function usualTransport(
  places: Places,
  point: Point,
  { country, population }: { country: string; population: number },
): Destination['getAround'] {
  if (places.carFreeAt(point)) return 'transit';
  const stated = places.townEntriesAround(point, 1)[0]?.getAround;
  if (stated) return stated;
  if (drivingCountries.has(country) && population < 500_000) return 'car';
  return population >= 150_000 && (places.priceLevel(country) ?? 0) >= 0.45 ? 'transit' : 'taxi';
}
