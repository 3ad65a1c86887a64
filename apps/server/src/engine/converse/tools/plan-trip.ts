import { blockSchema, limits } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { lifetimes } from '../../lifetimes.ts';
import { askerOf } from '../cards.ts';
import { tripOffer } from '../trip-offer.ts';
import { readWishes, wishFields, withoutBlanks } from '../trip-wishes.ts';
import { defineTool } from './tool.ts';

export const planTrip = defineTool({
  name: 'plan_trip',
  description:
    'For an itinerary: offers the app’s timed, priced planner. Give only what the user said. stays: "Town, Country", a region or a country, in English. Dates yyyy-MM-dd, times HH:mm, budget in total with its ISO currency.',
  input: z.preprocess(withoutBlanks, wishFields.required({ stays: true })),
  run(wishes, turn) {
    const { places } = turn.parts;
    const { town } = askerOf(turn);
    const { fields, ...unknown } = readWishes(wishes, { places, near: town ? places.named(town) : undefined });
    const destination = fields.stays?.[0]?.place;
    if (!destination) return { note: 'No such place is known. Give a town as "Town, Country", or a country.' };

    const nights = wishes.stays.map((stay) => stay.nights ?? 0);
    const days = fields.days ?? (nights.every(Boolean) ? nights.reduce((sum, each) => sum + each, 1) : undefined);
    const { data: offer, error } = blockSchema.safeParse(tripOffer({ ...fields, ...unknown, destination, days }));
    if (error) return { note: `The planner cannot take this:\n${z.prettifyError(error)}` };
    turn.writing.emit(offer);
    // "Next Friday" is another date tomorrow.
    if (fields.startDate) turn.limitLifetime(lifetimes.aboutNow);
    const limit =
      (days ?? 0) > limits.tripDays
        ? ` It plans up to ${limits.tripDays} days at a time: say so, and where to split the trip.`
        : '';
    return {
      note: `The user now has a button that plans each day. Write no days, times or prices: say in a few lines what suits this trip and what to book early.${limit}`,
    };
  },
});
