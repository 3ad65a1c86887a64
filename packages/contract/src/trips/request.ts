import { z } from 'zod';
import { limits } from '../limits.ts';
import { currencyCode } from '../primitives.ts';
import { placeSchema } from './place.ts';

const daysLimit = `Trips can be 1–${limits.tripDays} days long`;
const travelersLimit = `Trips can have 1–${limits.travelers} travelers`;

export const tripRequestSchema = z.object({
  origin: placeSchema,
  destination: placeSchema,
  startDate: z.iso.date(),
  days: z.int(daysLimit).min(1, daysLimit).max(limits.tripDays, daysLimit),
  travelers: z.int(travelersLimit).min(1, travelersLimit).max(limits.travelers, travelersLimit),
  pace: z.enum(['relaxed', 'balanced', 'packed']),
  currency: currencyCode,
});
export type TripRequest = z.infer<typeof tripRequestSchema>;
