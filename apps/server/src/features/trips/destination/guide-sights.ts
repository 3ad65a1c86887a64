import { placeWords } from '../../../engine/places/names.ts';
import type { GuideEntry } from '../../../engine/places/guide/entry.ts';
import type { Sight } from './types.ts';

export function sightId(name: string): string {
  return `sight-${placeWords(name).join('-')}`;
}

export function sightsOf(sights: GuideEntry['sights']): Sight[] {
  return sights.map(({ at, kind, closed, ticketWith, ...sight }, rank) => ({
    ...sight,
    ...at,
    id: sightId(sight.name),
    category: kind,
    rank,
    closedOn: closed,
    ticketWith: ticketWith && sightId(ticketWith),
    origin: 'guide',
  }));
}
