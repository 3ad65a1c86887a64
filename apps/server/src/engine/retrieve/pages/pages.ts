import { setMaxListeners } from 'node:events';
import { LRUCache } from 'lru-cache';
import { publicAccess } from '../../../base/net/download-public.ts';
import { OutsideError } from '../../../base/net/download.ts';
import type { Platform } from '../../../base/platform.ts';
import { MINUTE, SECOND } from '../../../base/time.ts';
import { publisherOf, type Document } from '../document.ts';
import type { ReaderPool } from '../readers/pool.ts';
import { Unreadable } from '../unreadable.ts';
import { fetchPage } from './fetch-page.ts';
import { createRobots } from './robots.ts';

export type Pages = ReturnType<typeof createPages>;

const limits = {
  result: { timeoutMs: 8 * SECOND, maxBytes: 8_000_000 },
  named: { timeoutMs: 15 * SECOND, maxBytes: 25_000_000 },
};
/** Each may hold megabytes until it is read. */
const PAGES_AT_ONCE = 256;
const CACHE_MS = 15 * MINUTE;
const CACHE_CHARS = 4_000_000;
/** What a page's title, pictures and items take, about. */
const DETAILS_CHARS = 4_000;

/** Fetches and reads web pages. */
export function createPages(
  { config, now, onClose }: Pick<Platform, 'config' | 'now' | 'onClose'>,
  pool: Pick<ReaderPool, 'read'>,
) {
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  onClose(() => closing.abort(new Unreadable('the server is stopping')));
  const access = { ...publicAccess(config), signal: closing.signal };
  const robotsAllow = createRobots(access);
  const cache = new LRUCache<string, { page: Promise<Document>; at: number }>({ maxSize: CACHE_CHARS });
  let loading = 0;

  async function permit(url: URL): Promise<void> {
    if (!(await robotsAllow(url))) throw new OutsideError('is closed to automatic readers by the site’s robots.txt');
  }

  async function load(url: string, options: Parameters<typeof fetchPage>[1]): Promise<Document> {
    if (loading >= PAGES_AT_ONCE) throw new Unreadable('the server has too much to read just now');
    loading++;
    try {
      const publisher = publisherOf(url);
      return await pool.read(await fetchPage(url, options), { url, publisher, title: publisher });
    } finally {
      loading--;
    }
  }

  return {
    /** A page that a user named. It is theirs to open, so robots.txt is not asked, and no copy is kept. */
    named: (url: string, signal: AbortSignal) => load(url, { ...access, ...limits.named, signal }),

    /** A page that a search returned. All who ask for it share one reading, which none of them can cancel. */
    result(url: string, maxAgeMs = CACHE_MS): Promise<Document> {
      const held = cache.get(url);
      if (held && now().getTime() - held.at < maxAgeMs) return held.page;
      const entry = { page: load(url, { ...access, ...limits.result, permit }), at: now().getTime() };
      cache.set(url, entry, { size: DETAILS_CHARS });
      entry.page.then(
        ({ text }) => cache.set(url, { ...entry }, { size: DETAILS_CHARS + text.length }),
        () => cache.delete(url),
      );
      return entry.page;
    },
  };
}
