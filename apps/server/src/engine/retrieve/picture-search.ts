import { OutsideError } from '../../base/net/download.ts';
import type { Document } from './document.ts';
import { createProviderHealth } from './providers/health.ts';
import type { Provider } from './providers/provider.ts';
import { isAllowed, queryOf, type Sites } from './query.ts';

/** Pages, each with the picture that was found on it. A failure finds nothing. */
export type PictureSearch = (text: string, sites: Partial<Sites>, signal: AbortSignal) => Promise<Document[]>;

/** In a burst, the search engines are kept for the questions. */
const SEARCHES_AT_ONCE = 16;

/** Asks the engines in turn, until one has results. */
export function createPictureSearch(providers: Provider[], now: () => Date): PictureSearch {
  const health = createProviderHealth(now);
  let underWay = 0;

  return async (text, sites, signal) => {
    const query = queryOf(text, { sites });
    for (const { name, searchPictures } of providers) {
      if (!searchPictures || health.isPaused(name) || signal.aborted || underWay >= SEARCHES_AT_ONCE) continue;
      underWay++;
      try {
        const found = (await searchPictures(query, signal)).filter(({ url }) => isAllowed(url, query.sites));
        if (found.length > 0) return found;
      } catch (error) {
        if (error instanceof OutsideError && error.retryAfterMs) health.pause(name, error.retryAfterMs);
      } finally {
        underWay--;
      }
    }
    return [];
  };
}
