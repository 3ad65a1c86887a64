import { distanceKm, isSamePlace } from '@visual-ai-answer/contract';
import { everySight, type Destination, type Sight } from '../destination/types.ts';
import type { Base } from './problem.ts';
import { SAME_TOWN_KM } from './travel.ts';

export function keepingSights(destination: Destination, isKept: (sight: Sight) => boolean): Destination {
  return {
    ...destination,
    sights: destination.sights.filter(isKept),
    excursions: destination.excursions
      .filter(isKept)
      .map((place) => ({ ...place, parts: place.parts?.filter(isKept) })),
  };
}

/** Two bases may offer the same sight, or the same day out. */
export function withoutSeen(destination: Destination, seen: Sight[]): Destination {
  const repeats = (sight: Sight, other: Sight) =>
    isSamePlace(sight, other) || (sight.category === 'excursion' && distanceKm(sight, other) < SAME_TOWN_KM);
  return keepingSights(destination, (sight) => !seen.some((other) => repeats(sight, other)));
}

function withIds(destination: Destination, idOf: (id: string) => string): Destination {
  const renamed = (sight: Sight): Sight => ({
    ...sight,
    id: idOf(sight.id),
    ticketWith: sight.ticketWith && idOf(sight.ticketWith),
    partOf: sight.partOf && idOf(sight.partOf),
    parts: sight.parts?.map(renamed),
  });
  return {
    ...destination,
    sights: destination.sights.map(renamed),
    excursions: destination.excursions.map(renamed),
    sources: destination.sources.map((source) => ({ ...source, stopIds: source.stopIds?.map(idOf) })),
  };
}

/** No base makes a day out to another, and two towns' cathedrals get different ids. */
export function withOwnSights(bases: Base[]): Base[] {
  const taken = new Set<string>();
  return bases.map((base, at) => {
    const isAnotherBase = (sight: Sight) =>
      sight.category === 'excursion' &&
      !sight.wanted &&
      bases.some((other) => other !== base && distanceKm(other.destination.center, sight) < 2 * SAME_TOWN_KM);
    const own = keepingSights(base.destination, (sight) => !isAnotherBase(sight));
    const destination = withIds(own, (id) => (taken.has(id) ? `${id}-stay${at + 1}` : id));
    for (const { id } of everySight(destination)) taken.add(id);
    return { ...base, destination };
  });
}
