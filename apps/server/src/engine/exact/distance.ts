import { distanceKm, type FoundPlace } from '@visual-ai-answer/contract';
import { mapOf, pinAt } from '../compose/map.ts';
import { lifetimes } from '../lifetimes.ts';
import { NoCard, regionOf, resultBlock, type Asker, type Card } from './card.ts';

const KM_PER_MILE = 1.609344;

export function distanceBetween(from: FoundPlace, to: FoundPlace, asker: Asker): Card {
  if ([from, to].some(({ kind }) => kind === 'country' || kind === 'region')) {
    throw new NoCard('A country or region has no one point to measure from.');
  }
  const km = distanceKm(from, to);
  const about = (amount: number) => amount.toLocaleString(asker.locale ?? 'en', { maximumSignificantDigits: 3 });
  const both = [`${about(km)} km`, `${about(km / KM_PER_MILE)} miles`];
  const inMiles = asker.units ? asker.units === 'imperial' : ['US', 'GB'].includes(regionOf(asker));
  const [value = '', other] = inMiles ? both.reverse() : both;
  return {
    sentence: `${to.name} is about **${value}** (${other}) from ${from.name} in a straight line.`,
    blocks: [
      resultBlock('route', `${from.name} to ${to.name}`, value, 'A route by road or rail is longer'),
      mapOf([pinAt(from), pinAt(to)]) ?? [],
    ].flat(),
    suggestions: ['Plan a trip to', 'Weather in', 'What time is it in'].map((start) => `${start} ${to.name}`),
    lifetimeMs: lifetimes.lasting,
  };
}
