import { diets, interests, paces, type Point, type Stay, type TripRequest } from '@visual-ai-answer/contract';
import { z } from 'zod';
import type { Places } from '../places/places.ts';

const USUAL_APPOINTMENT_MINUTES = 90;

// Plain strings and numbers, since a pattern or a range would be in every prompt. The contract checks the result.
const [text, number, yes] = [z.string(), z.number(), z.boolean()];
const booking = z.object({ time: text, airport: text }).partial();

/** A trip as a model writes it: names for places, and only what the user said. */
export const wishFields = z
  .object({
    stays: z.array(z.object({ place: text, nights: number.optional(), hotel: text.optional(), paid: yes.optional() })),
    inOrder: yes,
    from: text,
    start: text,
    days: number,
    adults: number,
    childAges: z.array(number),
    pace: z.enum(paces),
    interests: z.array(z.enum(interests)),
    diets: z.array(z.enum(diets)),
    littleWalking: yes,
    mustSee: z.array(text),
    budget: number,
    currency: text,
    arrive: booking,
    leave: booking,
    journeyPaid: yes,
    appointments: z.array(
      z.object({
        title: text,
        date: text,
        start: text,
        minutes: number.optional(),
        where: text.optional(),
        isMeal: yes.optional(),
      }),
    ),
  })
  .partial();
export type Wishes = z.infer<typeof wishFields>;

/** Models leave a value out by sending null or "", at any depth. */
export function withoutBlanks(value: unknown): unknown {
  const isGiven = (item: unknown) => item !== null && item !== '';
  if (Array.isArray(value)) return value.filter(isGiven).map(withoutBlanks);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).flatMap(([key, item]) => (isGiven(item) ? [[key, withoutBlanks(item)]] : [])),
  );
}

interface Known {
  places: Pick<Places, 'named'>;
  /** The trip that the wishes change. */
  trip?: TripRequest;
  /** What settles namesakes. */
  near?: Point;
}

/** The fields of a request that the wishes set, unchecked, and the names that match no place. */
export function readWishes(wishes: Wishes, { places, trip, near }: Known) {
  const { pace, interests, diets, littleWalking, mustSee, journeyPaid, childAges, days, arrive, leave } = wishes;
  const clock = (time?: string) => time?.padStart(5, '0');
  const origin = wishes.from ? places.named(wishes.from, near) : undefined;
  const unknownPlaces: string[] = [];

  const stays: Stay[] = [];
  for (const { place: name, paid, ...stay } of wishes.stays ?? []) {
    const place = places.named(name, stays.at(-1)?.place ?? trip?.destination ?? origin ?? near);
    if (place) stays.push({ ...stay, place, ...(paid !== undefined && { hotelPaid: paid }) });
    else unknownPlaces.push(name);
  }

  const adults = wishes.adults ?? (trip ? trip.travelers - (trip.childAges?.length ?? 0) : 2);
  const currency = wishes.currency ?? trip?.currency;
  const fields: Partial<TripRequest> = {
    ...{ origin, pace, interests, diets, littleWalking, mustSee, journeyPaid, childAges, days },
    stays: stays.length > 0 ? stays : undefined,
    keepOrder: wishes.inOrder,
    startDate: wishes.start,
    travelers:
      (wishes.adults ?? childAges) === undefined ? undefined : adults + ((childAges ?? trip?.childAges)?.length ?? 0),
    currency: wishes.currency,
    budget: wishes.budget ? { amount: wishes.budget, currency: currency ?? '' } : undefined,
    arrivalTime: clock(arrive?.time),
    arrivalAirport: arrive?.airport,
    departureTime: clock(leave?.time),
    departureAirport: leave?.airport,
    appointments: wishes.appointments?.map(({ minutes = USUAL_APPOINTMENT_MINUTES, start, ...rest }) => ({
      ...rest,
      minutes,
      start: clock(start) ?? start,
    })),
  };
  return {
    fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as typeof fields,
    unknownPlaces,
    unknownOrigin: origin ? undefined : wishes.from,
  };
}
