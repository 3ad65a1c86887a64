import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../../base/time.ts';
import type { Document } from '../document.ts';
import { chunksOf, type Chunks } from '../rank/chunks.ts';
import type { Web } from '../web/web.ts';

export type Pages = ReturnType<typeof createPages>;

/** Cutting this much into chunks takes less time than sending it to a worker. */
export const INLINE_CHARS = 6_000;
const CACHE_MS = 15 * MINUTE;
const CACHE_CHARS = 4_000_000;
/** What a page's title, pictures and items take, about. */
const DETAILS_CHARS = 4_000;

const noChunks = chunksOf({ text: '' });

/** Web pages, and what is remembered of them. */
export function createPages(web: Web, now: () => Date) {
  const cache = new LRUCache<string, { page: Promise<Document>; at: number }>({ maxSize: CACHE_CHARS });
  const knownChunks = new WeakMap<Document, Chunks>();

  async function load(...request: Parameters<Web['read']>): Promise<Document> {
    const { document, chunks } = await web.read(...request);
    knownChunks.set(document, chunks);
    return document;
  }

  return {
    /** A page that a user named. No copy of it is kept. */
    named: (url: string, signal: AbortSignal) => load({ url, occasion: 'named' }, signal),

    /** A page that a search returned. All who ask for it share one reading, which none of them can cancel. */
    result(url: string, { maxAgeMs = CACHE_MS, isBurst = false } = {}): Promise<Document> {
      const held = cache.get(url);
      if (held && now().getTime() - held.at < maxAgeMs) return held.page;
      const entry = { page: load({ url, occasion: isBurst ? 'burst' : 'result' }), at: now().getTime() };
      cache.set(url, entry, { size: DETAILS_CHARS });
      entry.page.then(
        ({ text }) => cache.set(url, { ...entry }, { size: DETAILS_CHARS + text.length }),
        () => cache.delete(url),
      );
      return entry.page;
    },

    /** Of any document. At no cost for a page that was read here. */
    async chunksOf(document: Document): Promise<Chunks> {
      const { text, pageStarts } = document;
      if (!text) return noChunks;
      const chunks =
        knownChunks.get(document) ??
        (text.length <= INLINE_CHARS ? chunksOf(document) : await web.chunksOf({ text, pageStarts }));
      knownChunks.set(document, chunks);
      return chunks;
    },
  };
}
