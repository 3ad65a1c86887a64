import { z } from 'zod';
import { currencyCode } from '../primitives.ts';
import { tripRequestSchema } from './request.ts';

export const tripSchema = tripRequestSchema.extend({
  id: z.string(),
  answerId: z.string(),
  baseCurrency: currencyCode,
  totalBase: z.number(),
  state: z.enum(['building', 'ready', 'failed']),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripDaySchema = z.object({ tripId: z.string(), index: z.int(), date: z.iso.date() });
export type TripDay = z.infer<typeof tripDaySchema>;
