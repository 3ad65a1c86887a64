import { z } from 'zod';

export const instant = z.iso.datetime({ offset: true });
export const longitude = z.number().min(-180).max(180);
export const latitude = z.number().min(-90).max(90);
export const currencyCode = z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code such as EUR');

/** Only these schemes may be opened or loaded, whoever supplied the address. */
export const webUrl = z.url({ protocol: /^https?$/ });

/** A picture on the web, or in the server's media cache. */
export const pictureUrl = z.union([z.string().regex(/^\/media\/[\w-]+$/), webUrl]);

export const photoSchema = z.object({
  url: pictureUrl,
  width: z.int().positive(),
  height: z.int().positive(),
  credit: z.string(),
  sourceUrl: webUrl,
  /** It shows a thing on white, as a shop does, and must not be cropped. */
  isCutOut: z.boolean().optional(),
  /** A perceptual hash, by which a later turn knows the picture again. */
  hash: z
    .string()
    .regex(/^[\da-f]{16}$/)
    .optional(),
});
export type Photo = z.infer<typeof photoSchema>;

export interface Point {
  lat: number;
  lon: number;
}
