import { z } from 'zod';
import { currencyCode, instant } from './primitives.ts';

export const ratesSchema = z.object({
  base: currencyCode,
  fetchedAt: instant,
  /** Units of each currency for one unit of `base`. */
  rates: z.record(z.string(), z.number().positive()),
});
export type Rates = z.infer<typeof ratesSchema>;
