import { z } from 'zod';
import { limits } from '../limits.ts';
import { currencyCode } from '../primitives.ts';
import { clockTime } from './clock.ts';
import { placeSchema } from './place.ts';

export const paces = ['relaxed', 'balanced', 'packed'] as const;
export type Pace = (typeof paces)[number];

export const interests = ['history', 'art', 'nature', 'views', 'markets', 'neighbourhoods'] as const;
export type Interest = (typeof interests)[number];

const daysLimit = `Trips can be 1–${limits.tripDays} days long`;
const travelersLimit = `Trips can have 1–${limits.travelers} travelers`;

export const tripRequestSchema = z.object({
  origin: placeSchema,
  destination: placeSchema,
  /** The day of leaving the origin. The journey back starts on the last day. */
  startDate: z.iso.date('Use a start date such as 2030-05-17'),
  days: z.int(daysLimit).min(1, daysLimit).max(limits.tripDays, daysLimit),
  travelers: z.int(travelersLimit).min(1, travelersLimit).max(limits.travelers, travelersLimit),
  pace: z.enum(paces, 'Choose a pace: relaxed, balanced or packed'),
  currency: z.string().trim().toUpperCase().pipe(currencyCode),
  interests: z.array(z.enum(interests)).max(interests.length).optional(),
  withChildren: z.boolean().optional(),
  /** For a journey that is already booked: when it reaches and leaves the destination, in local time. */
  arrivalTime: clockTime.optional(),
  departureTime: clockTime.optional(),
});
export type TripRequest = z.infer<typeof tripRequestSchema>;

/** The `stage` events of a trip, in order. */
export const tripStages = ['finding places', 'timing days', 'pricing'] as const;
export type TripStage = (typeof tripStages)[number];
