import { z } from 'zod';
import { limits } from '../limits.ts';
import { currencyCode } from '../primitives.ts';
import { placeSchema } from './place.ts';
import { sightCategories } from './plan.ts';
import { dayIndexSchema } from './request.ts';

const stopId = z.string().min(1).max(300);

/** The body of `POST /answers/:id/edits`. A sight's id is its stop's. */
export const tripEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('remove'), stopId }),
  z.object({ type: z.literal('swap'), stopId, sightId: stopId }),
  z.object({ type: z.literal('add'), day: dayIndexSchema, sightId: stopId }),
  z.object({ type: z.literal('move'), stopId, day: dayIndexSchema }),
  z.object({ type: z.literal('currency'), currency: currencyCode }),
  z.object({ type: z.literal('undo') }),
]);
export type TripEdit = z.infer<typeof tripEditSchema>;

/** The body of `POST /answers/:id/changes`. */
export const changeInWordsSchema = z.object({
  text: z.string().trim().min(1, 'Say what to change').max(limits.questionChars),
  /** The day on screen, which is what "this day" means. */
  day: dayIndexSchema.optional(),
});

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
