import { z } from 'zod';
import { defineBlock } from '../define.ts';

/** Stands at the end of an answer for a block that is on its way. That block replaces it, or it is withdrawn. */
export const placeholder = defineBlock({
  payload: z.object({ of: z.enum(['photo', 'map', 'facts']) }),
  icon: 'image',
  parts: () => [],
});
