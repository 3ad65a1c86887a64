import { z } from 'zod';
import { defineBlock } from '../define.ts';

/** Holds the room of a block whose data is on its way. That block replaces it, or it is withdrawn. */
export const placeholder = defineBlock({
  payload: z.object({
    of: z.enum(['photo', 'map', 'facts']),
    /** How many places a map is to list. */
    places: z.int().min(1).max(50).optional(),
  }),
  icon: 'image',
  parts: () => [],
});
