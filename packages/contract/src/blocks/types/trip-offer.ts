import { z } from 'zod';
import { placeSchema } from '../../trips/place.ts';
import { tripFields } from '../../trips/request.ts';
import { defineBlock } from '../define.ts';

/** Opens the trip planner, filled in. It means nothing outside the app. */
export const tripOffer = defineBlock({
  payload: tripFields.partial().extend({
    destination: placeSchema,
    // These may pass their limits, which the form then explains.
    days: z.int().positive().optional(),
    travelers: z.int().positive().optional(),
    /** Names that match no place. The form shows them as typed. */
    unknownPlaces: z.array(z.string()).optional(),
    unknownOrigin: z.string().optional(),
  }),
  icon: 'route',
  parts: () => [],
});
