import { z } from 'zod';
import { formatMoney } from './money.ts';
import { currencyCode, photoSchema } from './primitives.ts';
import { formatDuration } from './trips/clock.ts';

/** What one page's structured data says of a thing. */
const detailsSchema = z.object({
  publisher: z.string(),
  price: z.object({ amount: z.number().positive(), currency: currencyCode }).optional(),
  rating: z.object({ value: z.number(), best: z.number(), count: z.number().optional() }).optional(),
  minutes: z.number().positive().optional(),
});

/** An item of a list of things to see, buy, cook or watch. */
export const listCardSchema = z.object({
  /** In a numbered list. */
  number: z.int().nonnegative().optional(),
  /** Inline Markdown. Empty for an item that opens with no name. */
  name: z.string(),
  /** Markdown with [n] citations. */
  text: z.string(),
  photo: photoSchema.optional(),
  details: detailsSchema.optional(),
});
export type ListCard = z.infer<typeof listCardSchema>;

/** "£279 · Rated 4.6/5 · 35 min". */
export function detailsText({ price, rating, minutes }: z.infer<typeof detailsSchema>): string {
  return [
    price && formatMoney(price.amount, price.currency),
    rating && `Rated ${Number(rating.value.toFixed(1))}/${rating.best}`,
    minutes && formatDuration(minutes),
  ]
    .filter(Boolean)
    .join(' · ');
}
