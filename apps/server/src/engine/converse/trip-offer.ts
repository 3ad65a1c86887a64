import type { BlockOf } from '@visual-ai-answer/contract';
import { findFigures } from '../../base/language/figures/figures.ts';
import { NoCard, type Asker } from '../exact/card.ts';
import { bare, LONGEST_QUESTION } from '../exact/instant/instant.ts';
import { wholeText } from '../exact/instant/reader.ts';
import { placeMeant } from '../exact/place-meant.ts';
import type { Places } from '../places/places.ts';

type Offer = BlockOf<'tripOffer'>;

const LENGTH = String.raw`(?:an? )?(?:(?<count>\w+)[ -](?<unit>day|night|week)s?|(?<span>week|weekend|long weekend))`;
const PLAN = '(?:plan )?';
const request = wholeText(
  `${PLAN}${LENGTH} (?:in|trip to) (?<to>.+?)(?: from (?<from>.+))?`,
  `${PLAN}(?:a )?trip from (?<from>.+?) to (?<to>.+)`,
  `${PLAN}(?:a )?trip to (?<to>.+?)(?: from (?<from>.+))?`,
  `${PLAN}(?:${LENGTH} )?(?<to>.+) itinerary`,
  `${PLAN}(?<to>.+?)(?:,| for| in) ${LENGTH}`,
);
const daysIn: Partial<Record<string, number>> = { day: 1, night: 1, week: 7, weekend: 2, 'long weekend': 3 };

export const tripOffer = (payload: Offer['payload']): Offer => ({
  type: 'tripOffer',
  id: 'trip-offer',
  icon: 'route',
  payload,
  sourceRefs: [],
});

/** The offer for a text that is a trip to one known place from end to end, as "3 days in Rome" is. The model reads any other. */
export function instantTripOffer(text: string, asker: Asker, places: Places): Offer | undefined {
  if (text.length > LONGEST_QUESTION) return undefined;
  const { to, from, count, unit, span } = request(bare(text).toLowerCase()) ?? {};
  const times = count && !/^an?$/.test(count) ? findFigures(count)[0]?.readings[0]?.value : 1;
  if (!to || !times || !Number.isSafeInteger(times)) return undefined;
  const each = daysIn[unit ?? span ?? ''];
  const days = each && times * each + Number(unit === 'night');
  const placeOf = (name: string) => placeMeant({ name, isPlace: 'likely' }, asker, places);
  try {
    return tripOffer({ destination: placeOf(to), origin: from ? placeOf(from) : undefined, days });
  } catch (error) {
    if (error instanceof NoCard) return undefined;
    throw error;
  }
}
