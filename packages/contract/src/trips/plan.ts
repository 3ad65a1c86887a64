import { z } from 'zod';
import { forecastDaySchema } from '../forecast.ts';
import { ratesSchema } from '../money.ts';
import { currencyCode, instant, photoSchema } from '../primitives.ts';
import { sourceSchema } from '../source.ts';
import { clockTime, dateAfter, instantOf, weekdays } from './clock.ts';
import { placeSchema } from './place.ts';
import { comforts, staySchema, tripFields } from './request.ts';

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
  /** By road, for a party without a car. */
  isBus: z.boolean().optional(),
  from: placeSchema,
  to: placeSchema,
});
export type Transfer = z.infer<typeof transferSchema>;
export type JourneyMode = Transfer['mode'];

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
      /** The traveller has paid for it already. */
      paid: z.boolean().optional(),
      /** What is paid on the spot, where that is not in the trip's base currency. */
      local: z.object({ amount: z.number(), currency: currencyCode }).optional(),
    })
    .optional(),
  sight: sightSchema.optional(),
  /** A journey. Those there and back are the only stops that tell where the traveller lives. */
  transfer: transferSchema.optional(),
  /** Part of a journey from one base to the next. */
  onward: z.boolean().optional(),
  /** Part of a journey whose time the traveller gave. */
  booked: z.boolean().optional(),
  /** One of the traveller's own. Its `kind` is `sight`, and it has no `sight`. */
  appointment: z.boolean().optional(),
  /** The base of the trip's `route` that it belongs to. */
  stay: z.int().optional(),
  /** The answer's sources that tell of this sight. */
  sourceRefs: z.array(z.int()).optional(),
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

const baseSchema = z.object({
  place: placeSchema,
  /** The request's stay, or the one that was proposed. */
  asked: staySchema,
  /** The district to sleep in. */
  area: z.string(),
  nights: z.int(),
  firstDay: z.int(),
  lastDay: z.int(),
  /** The journey on to the next base, or home. */
  leaves: transferSchema.pick({ mode: true, isBus: true }).extend({ minutes: z.int() }).optional(),
});
export type TripBase = z.infer<typeof baseSchema>;

const conflictSchema = z.object({
  /** The field of the request that the plan does not keep. */
  about: z.string() as z.ZodType<keyof z.infer<typeof tripFields> | 'hotel' | 'nights'>,
  message: z.string(),
});
export type Conflict = z.infer<typeof conflictSchema>;

/** A must-see that the gazetteer lacks, under the traveller's name for it, as its article or the model placed it. */
const lookedUpSchema = placeSchema.pick({ name: true, lat: true, lon: true }).extend({
  ...sightSchema.pick({ category: true, unconfirmed: true }).shape,
  minutes: z.int().optional(),
  /** Its English Wikipedia title. */
  wiki: z.string().nullable(),
});
export type LookedUp = z.infer<typeof lookedUpSchema>;

const plannedTripSchema = tripFields.extend({
  id: z.string(),
  answerId: z.string(),
  state: z.enum(['building', 'ready', 'failed']),
  /** The first base's. */
  timeZone: z.string(),
  baseCurrency: currencyCode,
  /** The sum of every stop's `priceBase`. */
  totalBase: z.number(),
  /** Kept with the trip, so that a saved one can be re-priced offline. */
  rates: ratesSchema,
  /** Sentences on what the prices include and leave out. */
  priceNotes: z.array(z.string()),
  /** The messages of `conflicts` come first. */
  warnings: z.array(z.string()),
  conflicts: z.array(conflictSchema).optional(),
  route: z.array(baseSchema).optional(),
  /** Kept so that an edit need not look them up again. */
  lookedUp: z.array(lookedUpSchema).optional(),
  /** What the prices assume, once the budget has had its say. */
  standard: z.object({ rooms: z.enum(comforts), meals: z.enum(comforts) }).optional(),
  /** For a trip that was planned on its first day: nothing is planned before this. */
  notBefore: instant.optional(),
});

export const tripSchema = plannedTripSchema.extend({
  /** What the latest edit did, and what Undo brings back: the trip, and those of its days that were different. */
  lastChange: z
    .object({
      summary: z.string(),
      trip: plannedTripSchema.omit({ rates: true }),
      days: z.array(tripDaySchema),
      sources: z.array(sourceSchema),
    })
    .optional(),
});
export type Trip = z.infer<typeof tripSchema>;

/** When a stop starts and ends, in milliseconds, whatever the zone of the device. */
export function instantsOf(date: string, stop: Stop): { start: number; end: number } {
  return {
    start: instantOf(date, stop.start, stop.timeZone),
    end: instantOf(dateAfter(date, stop.endDayOffset ?? 0), stop.end, stop.endTimeZone ?? stop.timeZone),
  };
}
