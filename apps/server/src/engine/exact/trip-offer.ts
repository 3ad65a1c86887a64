import { limits, type BlockOf } from '@visual-ai-answer/contract';
import { findFigures } from '../../base/language/figures/figures.ts';
import type { Places } from '../places/places.ts';

const LENGTH = String.raw`\b(\d{1,2}|an?|one|two|three|four|five|six|seven|eight|nine|ten)[ -](days?|nights?|weeks?|(?:long )?weekend)\b|\bweekend\b`;
const lengthPattern = new RegExp(LENGTH, 'i');
const aboutTravel = new RegExp(
  String.raw`\b(?:itinerary|trip to|(?:holiday|vacation|getaway) (?:in|to)|(?:do|see|visit) in)\b|^(?:(?:plan|spend|spending|how to spend|i have|we have) )?(?:${LENGTH}) (?:trip )?(?:in|to)\b|\b(?:in|for) (?:${LENGTH})$`,
  'i',
);

function daysIn(text: string): number | undefined {
  const [found, count = '', span = 'weekend'] = lengthPattern.exec(text.toLowerCase()) ?? [];
  if (!found) return undefined;
  const number = findFigures(count)[0]?.readings[0]?.value ?? 1;
  const days = span.includes('weekend')
    ? 2
    : span.startsWith('week')
      ? number * 7
      : number + Number(span.startsWith('night'));
  return days > 0 && days <= limits.tripDays ? days : undefined;
}

/** "3 days in Rome" and "plan a trip from Oslo to Bergen" offer the planner, filled in. */
export function tripOfferFor(question: string, places: Places): BlockOf<'tripOffer'> | undefined {
  const text = question.replace(/\s+/g, ' ').replace(/[ ?.!]+$/, '');
  if (text.length > 200 || !aboutTravel.test(text)) return undefined;
  const placeAfter = (words: string) =>
    Array.from(
      text.matchAll(
        new RegExp(`(?=(?:${words})(.+?)(?: (?:from|to|for|in|with|on|next|this|itinerary|trip)\\b|$))`, 'gi'),
      ),
    )
      .map(([, name = '']) => places.named(name))
      .findLast(Boolean);
  const destination = placeAfter('\\b(?:in|to|for|visit) ') ?? placeAfter('^|\\bday ');
  if (!destination) return undefined;
  return {
    type: 'tripOffer',
    id: 'trip-offer',
    icon: 'route',
    payload: { destination, origin: placeAfter('\\bfrom '), days: daysIn(text) },
    sourceRefs: [],
  };
}
