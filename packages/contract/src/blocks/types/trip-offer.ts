import { z } from 'zod';
import { placeSchema } from '../../trips/place.ts';
import { defineBlock } from '../define.ts';

/** Opens the trip planner, filled in. It means nothing outside the app. */
export const tripOffer = defineBlock({
  payload: z.object({ destination: placeSchema, origin: placeSchema.optional(), days: z.int().positive().optional() }),
  icon: 'route',
  parts: () => [],
});
