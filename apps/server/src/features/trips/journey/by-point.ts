import type { Point } from '@visual-ai-answer/contract';
import { LRUCache } from 'lru-cache';
import type { Places } from '../../../engine/places/places.ts';

/** Remembers a look-up in the bundled data, since a tour makes it for each base as often as it has bases. */
export function oncePerPoint<Result>(lookUp: (places: Places, point: Point) => Result) {
  // A result can hold stations, which only their own network knows.
  const caches = new WeakMap<Places, LRUCache<string, { result: Result }>>();
  return (places: Places, point: Point): Result => {
    const known = caches.get(places) ?? new LRUCache<string, { result: Result }>({ max: 300 });
    caches.set(places, known);
    const key = `${point.lat} ${point.lon}`;
    const found = known.get(key) ?? { result: lookUp(places, point) };
    known.set(key, found);
    return found.result;
  };
}
