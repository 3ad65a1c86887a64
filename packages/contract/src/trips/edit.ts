import { z } from 'zod';
import { limits } from '../limits.ts';
import { placeSchema } from './place.ts';
import { sightCategories } from './plan.ts';

const stopId = z.string().min(1).max(300);

export const dayIndexSchema = z
  .int()
  .min(0)
  .max(limits.tripDays - 1);

/** The body of `POST /answers/:id/edits`. A sight's id is its stop's, so `add` and `swap` also undo. */
export const tripEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('remove'), stopId }),
  z.object({ type: z.literal('swap'), stopId, sightId: stopId }),
  z.object({ type: z.literal('add'), day: dayIndexSchema, sightId: stopId }),
]);
export type TripEdit = z.infer<typeof tripEditSchema>;

/** A sight that is not in the trip and fits the day. */
export const alternativeSchema = z.object({
  sightId: z.string(),
  place: placeSchema,
  category: z.enum(sightCategories),
  note: z.string(),
  minutes: z.int(),
  /** From the stop that it would replace, or else from the day's nearest stop. */
  km: z.number(),
  priceBase: z.number().nullable(),
});
export type Alternative = z.infer<typeof alternativeSchema>;
