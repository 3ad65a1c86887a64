import { z } from 'zod';
import { limits } from '../limits.ts';
import { currencyCode } from '../primitives.ts';
import { clockTime } from './clock.ts';
import { placeSchema } from './place.ts';

export const tripLimits = {
  stays: 6,
  appointments: 12,
  mustSees: 20,
  choices: 150,
  nameChars: 120,
  childAge: 17,
} as const;

export const paces = ['relaxed', 'balanced', 'packed'] as const;
export type Pace = (typeof paces)[number];

/** One day can be slower than a whole trip. */
export const dayPaces = ['free', 'light', ...paces] as const;
export type DayPace = (typeof dayPaces)[number];

export const interests = ['history', 'art', 'nature', 'views', 'markets', 'neighbourhoods'] as const;
export type Interest = (typeof interests)[number];

export const diets = ['vegetarian', 'vegan', 'halal', 'kosher', 'gluten-free'] as const;
export type Diet = (typeof diets)[number];

/** Cheapest first. */
export const comforts = ['shoestring', 'simple', 'mid-range', 'upscale'] as const;
export type Comfort = (typeof comforts)[number];

const between = (least: number, most: number, message: string) => z.int(message).min(least, message).max(most, message);
const upTo = <Item extends z.ZodType>(most: number, things: string, item: Item) =>
  z.array(item).max(most, `A trip can have up to ${most} ${things}`);

const name = z
  .string()
  .trim()
  .min(1, 'Give it a name')
  .max(tripLimits.nameChars, `A name can be up to ${tripLimits.nameChars} characters long`);
const currency = z.string().trim().toUpperCase().pipe(currencyCode);

export const dayIndexSchema = z
  .int()
  .min(0)
  .max(limits.tripDays - 1);

export const staySchema = z.object({
  /** A country or region stands for the bases that the planner proposes in it. */
  place: placeSchema,
  nights: between(1, limits.tripDays, `A stay can be 1–${limits.tripDays} nights long`).optional(),
  /** The hotel or the district, in the traveller's words. */
  hotel: name.optional(),
  hotelPaid: z.boolean().optional(),
  /** For a booked journey here from the stay before: when it leaves, in local time. */
  journeyTime: clockTime.optional(),
  journeyPaid: z.boolean().optional(),
});
export type Stay = z.infer<typeof staySchema>;

export const appointmentSchema = z.object({
  title: name,
  date: z.iso.date('Use a date such as 2030-05-17'),
  start: clockTime,
  minutes: between(5, 12 * 60, 'An appointment can last from 5 minutes to 12 hours'),
  /** A sight, district or town. */
  where: name.optional(),
  /** It takes the place of that lunch or dinner. */
  isMeal: z.boolean().optional(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** What the traveller has changed on the plan. A new plan keeps it where it still fits. */
const choicesSchema = z.object({
  removed: upTo(tripLimits.choices, 'removed sights', placeSchema).optional(),
  placed: upTo(tripLimits.choices, 'placed sights', z.object({ place: placeSchema, day: dayIndexSchema })).optional(),
  paces: upTo(limits.tripDays, 'days', z.object({ day: dayIndexSchema, pace: z.enum(dayPaces) })).optional(),
});
export type Choices = z.infer<typeof choicesSchema>;

const budgetAmount = 'Give the budget as an amount, such as 3000';

export const tripFields = z.object({
  origin: placeSchema,
  destination: placeSchema,
  /** The day of leaving the origin. The journey back starts on the last day. */
  startDate: z.iso.date('Use a start date such as 2030-05-17'),
  days: between(1, limits.tripDays, `Trips can be 1–${limits.tripDays} days long`),
  /** Children included. */
  travelers: between(1, limits.travelers, `Trips can have 1–${limits.travelers} travelers`),
  pace: z.enum(paces, 'Choose a pace: relaxed, balanced or packed'),
  currency,
  interests: z.array(z.enum(interests)).max(interests.length).optional(),
  withChildren: z.boolean().optional(),
  childAges: upTo(
    limits.travelers - 1,
    'children',
    between(0, tripLimits.childAge, `Give each child’s age, from 0 to ${tripLimits.childAge}`),
  ).optional(),
  /** A tour, which starts at `destination`. */
  stays: upTo(tripLimits.stays, 'places to stay', staySchema).optional(),
  /** Whether the stays are in the traveller's own order. By default they are if every one has its nights. */
  keepOrder: z.boolean().optional(),
  /** For a journey that is already booked: when it reaches the first stay and leaves the last, in local time. */
  arrivalTime: clockTime.optional(),
  departureTime: clockTime.optional(),
  /** A name or an IATA code. */
  arrivalAirport: name.optional(),
  departureAirport: name.optional(),
  /** The way there and back is left out of the total. */
  journeyPaid: z.boolean().optional(),
  appointments: upTo(tripLimits.appointments, 'appointments', appointmentSchema).optional(),
  mustSee: upTo(tripLimits.mustSees, 'must-sees', name).optional(),
  diets: z.array(z.enum(diets)).max(diets.length).optional(),
  littleWalking: z.boolean().optional(),
  /** Of rooms and meals; mid-range by default. A budget may lower it. */
  comfort: z.enum(comforts).optional(),
  /** For the whole party, and all that is not paid yet. */
  budget: z
    .object({ amount: z.number(budgetAmount).positive(budgetAmount).max(1e12, budgetAmount), currency })
    .optional(),
  choices: choicesSchema.optional(),
});

export const tripRequestSchema = tripFields.refine(
  ({ travelers, childAges = [] }) => childAges.length < Math.max(1, travelers),
  {
    path: ['childAges'],
    message: 'Count the children among the travelers, with at least one adult',
  },
);
export type TripRequest = z.infer<typeof tripRequestSchema>;

/** The `stage` events of a trip, in order. */
export const tripStages = ['finding places', 'timing days', 'pricing'] as const;
export type TripStage = (typeof tripStages)[number];
