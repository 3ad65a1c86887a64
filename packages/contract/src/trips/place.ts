import { z } from 'zod';
import { latitude, longitude } from '../primitives.ts';

export const placeSchema = z.object({
  name: z.string().trim().min(1).max(200),
  lon: longitude,
  lat: latitude,
  osmId: z.string().max(40).nullable().default(null),
});
export type Place = z.infer<typeof placeSchema>;
