import { statSync } from 'node:fs';
import { homedir } from 'node:os';
import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

// Each message completes a sentence that starts with the setting's name, and says what to write instead.

export const text = z.string();

export function url(protocol: RegExp, example: string) {
  const error = `must be a full address, such as ${example}`;
  return z.url({ protocol, error, abort: true }).includes('://', { error });
}

export function webAddress(example: string) {
  return url(/^https?$/, example).overwrite((address) => address.replace(/\/+$/, ''));
}

export function wholeNumber(min: number, max = 1_000_000_000) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.preprocess(
    (value) => Number(String(value).replace(/[,_ ](?=\d{3}(?!\d))/g, '')),
    z.int({ error }).min(min, { error }).max(max, { error }),
  );
}

export const seconds = z.coerce.number('must be a number of seconds').positive('must be more than 0');

export function oneOf<const Choices extends readonly [string, ...string[]]>(choices: Choices) {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `must be one of: ${choices.join(', ')}`));
}

export const onOrOff = z.stringbool({ error: 'must be on or off' }).transform((on) => (on ? 'on' : 'off'));

export const path = z.string().overwrite((value) => resolve(value.replace(/^~(?=$|\/)/, homedir())));

export const existingFolder = path.refine((folder) => statSync(folder, { throwIfNoEntry: false })?.isDirectory(), {
  error: ({ input }) => `must name a folder that exists, and ${String(input)} is none`,
});

export function listOf(item: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) => list.split(/[,\s]+/).filter(Boolean))
    .pipe(z.array(item));
}

/** A comma may also stand inside an address, so only one before the next address or a bare host separates. */
export function addressList(example: string) {
  return z
    .string()
    .transform((list) => list.split(/[,;]*\s[,;\s]*|[,;]+(?=https?:|www\.|$)/i).filter(Boolean))
    .pipe(z.array(url(/^https?$/, example)));
}

export const proxyAddress = z
  .string()
  .toLowerCase()
  .refine(
    (name) =>
      ['loopback', 'linklocal', 'uniquelocal'].includes(name) ||
      (/[.:]/.test(name) && (ipaddr.isValid(name) || ipaddr.isValidCIDR(name))),
    'must list your proxies’ addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8',
  );
