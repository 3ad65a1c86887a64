import { z } from 'zod';

const written = z.union([z.string(), z.number(), z.boolean()], 'expected a single value').transform(String);

/** Degrees stay under 1,000, so a comma can only be a decimal mark. */
function degrees(limit: number) {
  const message = `expected degrees from -${limit} to ${limit}`;
  return written
    .transform((text) => Number(text.replace(',', '.').replace('−', '-').replace('°', '')))
    .pipe(z.number(message).min(-limit, message).max(limit, message));
}

/** A count is whole, so a mark between groups of three digits can only group thousands. */
function toCount(text: string): number {
  const whole = text.replace(/[.,]0{1,2}$/, '');
  const isGrouped = /^[1-9]\d{0,2}(?:[\s,.'’]\d{3})+$/.test(whole);
  return Number(isGrouped ? whole.replace(/\D/g, '') : whole.replace(',', '.'));
}

/** Field types that read values as people and spreadsheets write them. */
export const cell = {
  text: written.transform((text) => text.normalize()),
  latitude: degrees(90),
  longitude: degrees(180),
  count: written.transform(toCount).pipe(z.int('expected a whole number').nonnegative('expected a whole number')),
  flag: written.pipe(z.stringbool('expected true or false')),
  url: written.pipe(z.url({ protocol: /^https?$/, error: 'expected a web address' })),
};
