import { z } from 'zod';
import { limits } from './limits.ts';
import { preferencesSchema } from './preferences.ts';
import { currencyCode, instant } from './primitives.ts';

/** Full-width characters become plain ones, and the invisible marks that pasting brings along go. */
export function asTyped(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .trim();
}

const emailMessage = 'Enter an email address such as ana@example.com';
const emailPattern =
  /^[\p{L}\p{M}\d!#$%&'*+/=?^_`{|}~-]+(?:\.[\p{L}\p{M}\d!#$%&'*+/=?^_`{|}~-]+)*@(?:[\p{L}\p{M}\d-]+\.)+\p{L}[\p{L}\p{M}\d-]+$/u;

export const emailSchema = z
  .string(emailMessage)
  .overwrite((text) => asTyped(text).toLowerCase())
  .max(254, { error: emailMessage, abort: true })
  .regex(emailPattern, emailMessage);

const codeMessage = `Enter the ${limits.codeDigits}-digit code`;

export const signInCodeSchema = z
  .string(codeMessage)
  .overwrite((text) => asTyped(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^(?:\\d{${limits.codeDigits}}|\\d{${limits.longCodeDigits}})$`), codeMessage);

/** Where a sign-in code goes. The phone number's rule is in `@visual-ai-answer/contract/phone`. */
export type Address = { email: string } | { phone: string };

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  currency: currencyCode,
  preferences: preferencesSchema.optional(),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });

/** Any reply may carry a newer token under this header; the app keeps it in place of the one it sent. */
export const renewedTokenHeader = 'x-renewed-token';

/** Every error reply that comes before a stream. */
export const problemSchema = z.object({ code: z.string(), message: z.string() });

/** `GET /config`: what the app needs to know of its server, before and after sign-in. */
export const serverConfigSchema = z.object({
  /** Where sign-in codes go. `off` means that this way of signing in is not offered. */
  codes: z.object({ email: z.enum(['mail', 'log', 'off']), phone: z.enum(['sms', 'log', 'off']) }),
  mapStyleUrl: z.string().nullable(),
  model: z.object({ ready: z.boolean() }),
  /** Who receives users' text: a `model` the whole of it, a `search` its keywords. */
  thirdParties: z.array(z.object({ name: z.string(), purpose: z.enum(['model', 'search']) })),
  operatorContact: z.string().nullable(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
