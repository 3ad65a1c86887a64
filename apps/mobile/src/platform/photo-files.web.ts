import type { PhotoFiles } from '../data/environment.ts';

/** The service worker answers requests for pictures from this cache, so a copy keeps its address. */
const CACHE = 'saved-photos';

export const photoFiles: PhotoFiles = {
  async keep(url) {
    const cache = await caches.open(CACHE);
    await cache.add(url);
    return url;
  },

  async keepOnly(urls) {
    const cache = await caches.open(CACHE);
    const wanted = new Set(urls);
    const kept = new Set((await cache.keys()).map((request) => request.url));
    for (const url of kept) if (!wanted.has(url)) await cache.delete(url);
    return urls.map((url) => (kept.has(url) ? url : undefined));
  },

  // A page cannot empty the browser's own cache.
  async emptyCaches() {},
};
