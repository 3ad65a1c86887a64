import { publicAccess } from '../../../base/net/download-public.ts';
import { OutsideError } from '../../../base/net/download.ts';
import type { Config } from '../../../base/settings/config.ts';
import { SECOND } from '../../../base/time.ts';
import { publisherOf } from '../document.ts';
import { fetchPage } from '../pages/fetch-page.ts';
import { createRobots } from '../pages/robots.ts';
import { searchEngines } from '../providers/all.ts';
import type { Provider } from '../providers/provider.ts';
import type { Chunked } from '../rank/selection.ts';
import type { ReaderPool } from '../readers/pool.ts';
import { Unreadable } from '../unreadable.ts';

/** The part of retrieval that talks to the web. The server runs it in a thread: see `thread.ts`. */
export interface Web {
  engines: Provider[];
  /** Throws `Unreadable`. A page that a user named is theirs to open, so robots.txt is not asked. */
  read: (page: { url: string; isNamed: boolean }, signal?: AbortSignal) => Promise<Chunked>;
  chunksOf: ReaderPool['chunksOf'];
}

const limits = {
  result: { timeoutMs: 8 * SECOND, maxBytes: 8_000_000 },
  named: { timeoutMs: 15 * SECOND, maxBytes: 25_000_000 },
};
/** Each may hold megabytes until it is read. */
const PAGES_AT_ONCE = 256;

export function createWeb(config: Config, readers: ReaderPool): Web {
  const access = publicAccess(config);
  const robotsAllow = createRobots(access);
  let loading = 0;

  async function permit(url: URL): Promise<void> {
    if (!(await robotsAllow(url))) throw new OutsideError('is closed to automatic readers by the site’s robots.txt');
  }

  return {
    engines: searchEngines(config),
    chunksOf: readers.chunksOf,
    async read({ url, isNamed }, signal) {
      if (loading >= PAGES_AT_ONCE) throw new Unreadable('the server has too much to read just now');
      loading++;
      try {
        const publisher = publisherOf(url);
        const file = await fetchPage(url, {
          ...access,
          ...(isNamed ? limits.named : { ...limits.result, permit }),
          signal,
        });
        return await readers.read(file, { url, publisher, title: publisher });
      } finally {
        loading--;
      }
    },
  };
}
