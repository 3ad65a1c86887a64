import type { Point } from '@visual-ai-answer/contract';
import { LRUCache } from 'lru-cache';
import type { Places } from '../../../engine/places/places.ts';

/** Remembers a look-up in the bundled data, since a tour makes it for each base as often as it has bases. */
export function oncePerPoint<Result>(lookUp: (places: Places, point: Point) => Result) {
  const known = new LRUCache<string, { result: Result }>({ max: 300 });
  return (places: Places, point: Point): Result => {
    const key = `${point.lat} ${point.lon}`;
    const found = known.get(key) ?? { result: lookUp(places, point) };
    known.set(key, found);
    return found.result;
  };
}
