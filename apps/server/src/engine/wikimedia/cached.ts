import { LRUCache } from 'lru-cache';
import { DAY } from '../../base/time.ts';

/** Loads the keys that are new in one batch, and remembers for a day what each gave, be it nothing. */
export function cachedInBatches<Value>(load: (keys: string[]) => Promise<Map<string, Value>>) {
  const batches = new LRUCache<string, Promise<Map<string, Value>>>({ max: 2000, ttl: DAY });

  return async (keys: string[]): Promise<Map<string, Value>> => {
    const unknown = [...new Set(keys)].filter((key) => !batches.has(key));
    if (unknown.length > 0) {
      // A failed batch gives nothing, and is tried again when next asked for.
      const batch = load(unknown).catch(() => {
        for (const key of unknown) batches.delete(key);
        return new Map<string, Value>();
      });
      for (const key of unknown) batches.set(key, batch);
    }
    const loaded = await Promise.all(new Set(keys.flatMap((key) => [batches.get(key) ?? []].flat())));
    return new Map(loaded.flatMap((batch) => [...batch]));
  };
}
