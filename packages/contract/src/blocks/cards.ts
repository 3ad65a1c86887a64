import { z } from 'zod';
import { webUrl } from '../primitives.ts';
import { placeSchema } from '../trips/place.ts';

export const facts = z.object({ facts: z.array(z.object({ label: z.string(), value: z.string() })).min(1) });

/** A value computed in code: a conversion, a sum, the time somewhere. */
export const result = z.object({ label: z.string(), value: z.string(), detail: z.string().optional() });

export const skySchema = z.enum(['clear', 'partlyCloudy', 'cloudy', 'fog', 'drizzle', 'rain', 'snow', 'storm']);
export type Sky = z.infer<typeof skySchema>;

export const forecastDaySchema = z.object({
  date: z.iso.date(),
  sky: skySchema,
  high: z.number(),
  low: z.number(),
  /** Percent. */
  rainChance: z.number().nullable(),
});
export type ForecastDay = z.infer<typeof forecastDaySchema>;

export const weather = z.object({
  place: z.string(),
  /** The forecast's time at that place, as yyyy-MM-ddTHH:mm. */
  localTime: z.string(),
  unit: z.enum(['C', 'F']),
  now: z.object({ sky: skySchema, temperature: z.number(), feelsLike: z.number().nullable() }),
  days: z.array(forecastDaySchema),
});

/** Whom to call in an emergency or a crisis. */
export const help = z.object({
  text: z.string(),
  contacts: z.array(
    z.object({
      label: z.string(),
      phone: z
        .string()
        .regex(/^[\d +]+$/)
        .optional(),
      url: webUrl.optional(),
    }),
  ),
});

/** Opens the trip planner, filled in. */
export const tripOffer = z.object({
  destination: placeSchema,
  origin: placeSchema.optional(),
  days: z.int().positive().optional(),
});
