import { LRUCache } from 'lru-cache';
import robotsParser from 'robots-parser';
import { downloadPublic, type PublicAccess } from '../../../base/net/download-public.ts';
import { OutsideError } from '../../../base/net/download.ts';
import { PRODUCT_NAME } from '../../../base/net/user-agent.ts';
import { HOUR, MINUTE, SECOND } from '../../../base/time.ts';

/** As much as RFC 9309 asks a reader to take. */
const MAX_BYTES = 512_000;
const CACHE_CHARS = 2_000_000;
const everythingForbidden = 'User-agent: *\nDisallow: /';

/** Returns whether a site's robots.txt lets this server fetch an address. It throws if the site cannot be reached. */
export function createRobots(access: PublicAccess): (url: URL) => Promise<boolean> {
  async function rulesAt(url: URL): Promise<string> {
    try {
      const limits = { timeoutMs: 4 * SECOND, maxBytes: MAX_BYTES, cutAt: () => MAX_BYTES };
      return (await downloadPublic(url, { ...access, ...limits })).body.toString();
    } catch (error) {
      if (!(error instanceof OutsideError && error.status)) throw error;
      // No file means no rules; a site in trouble is left alone.
      return error.status >= 500 || error.status === 429 ? everythingForbidden : '';
    }
  }

  const sites = new LRUCache<string, ReturnType<typeof robotsParser>>({
    max: 5_000,
    maxSize: CACHE_CHARS,
    ttl: 12 * HOUR,
    ignoreFetchAbort: true,
    async fetchMethod(origin, _stale, { options }) {
      const url = new URL('/robots.txt', origin);
      const rules = await rulesAt(url);
      options.size = rules.length + 1;
      if (rules === everythingForbidden) options.ttl = MINUTE;
      return robotsParser(url.href, rules);
    },
  });

  return async (url) => (await sites.fetch(url.origin))?.isAllowed(url.href, PRODUCT_NAME) !== false;
}
