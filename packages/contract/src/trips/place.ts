import { z } from 'zod';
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

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** As the crow flies. */
export function distanceKm(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}
