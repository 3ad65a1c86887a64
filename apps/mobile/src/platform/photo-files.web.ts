import type { PhotoFiles } from '../data/environment.ts';

/** The service worker answers requests for pictures from this cache, so a copy keeps its address. */
const CACHE = 'saved-photos';

export const photoFiles: PhotoFiles = {
  async keep(url) {
    const cache = await caches.open(CACHE);
    if (!(await cache.match(url))) await cache.add(url);
    return url;
  },

  async keepOnly(urls) {
    const cache = await caches.open(CACHE);
    const wanted = new Set(urls);
    for (const request of await cache.keys()) if (!wanted.has(request.url)) await cache.delete(request);
  },

  // A page cannot empty the browser's own cache.
  async emptyCaches() {},
};
