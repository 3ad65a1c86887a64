import { distanceKm, shortName } from '@visual-ai-answer/contract';
import { lifetimes } from '../../lifetimes.ts';
import { mapOf, pinAt } from '../../compose/map.ts';
import { firstMatch, regionOf, resultBlock, type Card } from './card.ts';
import { placeMeant } from './place-meant.ts';

const KM_PER_MILE = 1.609344;
const questions = [
  /^(?:how far(?: is it)?|how many (?:km|kilomet\w+|miles)(?: is it)?|(?:what(?: is|['’]?s) )?(?:the )?distance) (?:from |between )?(?<from>(?!is ).+?) (?:to|and) (?<to>.+)$/i,
  /^how far (?:away )?is (?<to>.+?) (?:away )?from (?<from>.+)$/i,
  /^how far apart are (?<from>.+?) and (?<to>.+)$/i,
];

export const distanceCard: Card = async ({ text, request: { locale = 'en' } }, parts) => {
  const names = firstMatch(questions, text.replace(/ in (?:km|kilomet\w+|miles)$/i, ''));
  if (!names) return undefined;
  const [from, to] = await Promise.all([names.from, names.to].map((name = '') => placeMeant(name, 'sure', parts)));
  // A country has no one point to measure from.
  if (!from || !to || from.kind === 'country' || to.kind === 'country') return undefined;

  const km = distanceKm(from, to);
  const about = (amount: number, unit: string) =>
    `${amount.toLocaleString(locale, { maximumSignificantDigits: 3 })} ${unit}`;
  const both = [about(km, 'km'), about(km / KM_PER_MILE, 'miles')];
  const inMiles =
    /\bmiles\b/i.test(text) || (['US', 'GB'].includes(regionOf(locale) ?? '') && !/\bk(?:m|ilom)/i.test(text));
  const [value = '', other] = inMiles ? both.reverse() : both;
  const label = `${shortName(from)} to ${shortName(to)}`;
  return {
    sentence: `${to.name} is about **${value}** (${other}) from ${from.name} in a straight line.`,
    blocks: [
      resultBlock('route', label, value, 'A route by road or rail is longer'),
      mapOf([pinAt(from), pinAt(to)]) ?? [],
    ].flat(),
    suggestions: ['Plan a trip to', 'Weather in', 'What time is it in'].map((start) => `${start} ${to.name}`),
    lifetimeMs: lifetimes.lasting,
  };
};
