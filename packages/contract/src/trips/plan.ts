import { z } from 'zod';
import { forecastDaySchema } from '../forecast.ts';
import { ratesSchema } from '../money.ts';
import { currencyCode, photoSchema } from '../primitives.ts';
import { clockTime, dateAfter, instantOf, weekdays } from './clock.ts';
import { placeSchema } from './place.ts';
import { tripRequestSchema } from './request.ts';

export const sightCategories = [
  ...(['museum', 'gallery', 'landmark', 'palace', 'castle', 'worship', 'ruins', 'park', 'garden'] as const),
  ...(['viewpoint', 'market', 'square', 'street', 'neighbourhood', 'beach', 'nature', 'zoo', 'aquarium'] as const),
  ...(['amusement', 'theatre', 'excursion'] as const),
] as const;
export type SightCategory = (typeof sightCategories)[number];

export const costCategories = ['lodging', 'meals', 'tickets', 'transport', 'journey'] as const;
export type CostCategory = (typeof costCategories)[number];

const legSchema = z.object({
  mode: z.enum(['walk', 'transit', 'taxi', 'car', 'bus', 'rail', 'ferry']),
  minutes: z.int(),
  km: z.number(),
  /** What the rest of the gap between the two stops is for, such as "1 h 30 min free" or checking in. */
  note: z.string().optional(),
});
export type Leg = z.infer<typeof legSchema>;

const sightSchema = z.object({
  category: z.enum(sightCategories),
  /** The usual hours, where they are known. */
  hours: z.object({ opens: clockTime, closes: clockTime }).optional(),
  closedOn: z.array(z.enum(weekdays)),
  needsDaylight: z.boolean(),
  /** The rest of a long visit, after the meal that is the next stop. */
  resumes: z.object({ start: clockTime, end: clockTime }).optional(),
  /** Named by the model and found in no data. */
  unconfirmed: z.boolean().optional(),
});

const transferSchema = z.object({
  mode: z.enum(['walk', 'road', 'rail', 'ferry', 'air']),
  from: placeSchema,
  to: placeSchema,
});
export type JourneyMode = z.infer<typeof transferSchema>['mode'];

const stopSchema = z.object({
  /** Unique in its trip, and the same after an edit. */
  id: z.string(),
  kind: z.enum(['sight', 'meal', 'lodging', 'transfer']),
  /** The row's heading: "Colosseum", "Lunch in Monti", "Fly to Rome". */
  title: z.string(),
  /** For a transfer, its end at the destination, so that a day's route never leaves the destination. */
  place: placeSchema,
  start: clockTime,
  end: clockTime,
  timeZone: z.string(),
  endTimeZone: z.string().optional(),
  endDayOffset: z.int().optional(),
  note: z.string(),
  /** An estimate for the whole party, in major units. 0 is free or included; null is unknown, or nothing to pay for. */
  priceBase: z.number().nonnegative().nullable(),
  /** What the price is for. A day's fares are on the stop where it sets out. */
  cost: z
    .object({
      category: z.enum(costCategories),
      /** Ready to show: "2 tickets", "1 room for the night", "Fee not known". */
      basis: z.string(),
      perPersonBase: z.number().optional(),
      /** Covered by the ticket of another stop. */
      included: z.boolean().optional(),
    })
    .optional(),
  sight: sightSchema.optional(),
  /** Only on the journey there and back. These are the only stops that tell where the traveller lives. */
  transfer: transferSchema.optional(),
});
export type Stop = z.infer<typeof stopSchema>;

export const tripDaySchema = z.object({
  tripId: z.string(),
  /** From 0. */
  index: z.int(),
  date: z.iso.date(),
  /** An `excursion` leaves town. A `travel` day has no time at the destination, and no stops if spent in the air. */
  kind: z.enum(['sights', 'excursion', 'free', 'travel']),
  title: z.string(),
  photo: photoSchema.nullable(),
  /** The stop that the photo shows. */
  photoStopId: z.string().optional(),
  stops: z.array(stopSchema),
  /** `legs[i]` joins stops i and i + 1. */
  legs: z.array(legSchema),
  walkKm: z.number(),
  /** Absent where the sun does not rise or does not set. */
  daylight: z.object({ sunrise: clockTime, sunset: clockTime }).optional(),
  tips: z.array(z.string()),
  warnings: z.array(z.string()),
  /** In °C. */
  forecast: forecastDaySchema.optional(),
});
export type TripDay = z.infer<typeof tripDaySchema>;

export const tripSchema = tripRequestSchema.extend({
  id: z.string(),
  answerId: z.string(),
  state: z.enum(['building', 'ready', 'failed']),
  /** The destination's. */
  timeZone: z.string(),
  baseCurrency: currencyCode,
  /** The sum of every stop's `priceBase`. */
  totalBase: z.number(),
  /** Kept with the trip, so that a saved one can be re-priced offline. */
  rates: ratesSchema,
  /** Sentences on what the prices include and leave out. */
  priceNotes: z.array(z.string()),
  warnings: z.array(z.string()),
});
export type Trip = z.infer<typeof tripSchema>;

/** When a stop starts and ends, in milliseconds, whatever the zone of the device. */
export function instantsOf(date: string, stop: Stop): { start: number; end: number } {
  return {
    start: instantOf(date, stop.start, stop.timeZone),
    end: instantOf(dateAfter(date, stop.endDayOffset ?? 0), stop.end, stop.endTimeZone ?? stop.timeZone),
  };
}
