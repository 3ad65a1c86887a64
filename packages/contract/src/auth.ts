import { z } from 'zod';
import { currencyCode, instant } from './primitives.ts';

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  currency: currencyCode,
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });

/** Every error reply that comes before a stream. */
export const problemSchema = z.object({ code: z.string(), message: z.string() });
export type Problem = z.infer<typeof problemSchema>;
