import { z } from 'zod';

const written = z.union([z.string(), z.number(), z.boolean()], 'expected a single value').transform(String);

/** Degrees stay under 1,000, so a comma can only be a decimal mark. */
function degrees(limit: number) {
  const message = `expected degrees from -${limit} to ${limit}`;
  return written
    .transform((text) => Number(text.replace(',', '.').replace('−', '-').replace('°', '')))
    .pipe(z.number(message).min(-limit, message).max(limit, message));
}

/** Field types that read values as people and spreadsheets write them. */
export const cell = {
  text: written.transform((text) => text.normalize()),
  latitude: degrees(90),
  longitude: degrees(180),
  /** Whole and not negative, so a mark before three digits can only group thousands. */
  count: written
    .transform((text) => Number(text.replace(/[\s,.'’](?=\d{3}(?!\d))/g, '').replace(/[.,]0+$/, '')))
    .pipe(z.int('expected a whole number').nonnegative('expected a whole number')),
  flag: written.pipe(z.stringbool('expected true or false')),
  url: written.pipe(z.url({ protocol: /^https?$/, error: 'expected a web address' })),
};
