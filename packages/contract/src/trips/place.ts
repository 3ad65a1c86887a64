import { z } from 'zod';
import { distanceKm } from '../distance.ts';
import { latitude, longitude, type Point } from '../primitives.ts';

export const placeSchema = z.object({
  name: z.string().trim().min(1).max(200),
  lon: longitude,
  lat: latitude,
  osmId: z.string().max(40).nullable().default(null),
});
export type Place = z.infer<typeof placeSchema>;

/** A place as `GET /places` gives it. */
export const foundPlaceSchema = placeSchema.extend({
  kind: z.enum(['city', 'landmark', 'island', 'region', 'country']),
  /** ISO 3166-1 alpha-2. */
  country: z.string(),
  timeZone: z.string(),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

/** "Lisbon" for "Lisbon, Portugal". */
export function shortName(place: Pick<Place, 'name'>): string {
  return place.name.split(',')[0]?.trim() || place.name;
}

const SAME_SIGHT_KM = 2;

/** Many towns have a cathedral or an old town, so a name alone does not tell. */
export function isSamePlace(a: Point & { name: string }, b: Point & { name: string }): boolean {
  return a.name === b.name && distanceKm(a, b) < SAME_SIGHT_KM;
}
