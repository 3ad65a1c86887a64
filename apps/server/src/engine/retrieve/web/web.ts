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
import { QUICK_FILE_BYTES, tooMuchToRead, type ReaderPool } from '../readers/pool.ts';

/**
 * `named`: by a user. It is theirs to open, so robots.txt is not asked.
 * `burst`: a result that is read only if that can be done at once.
 */
export type Occasion = 'named' | 'result' | 'burst';

/** The part of retrieval that talks to the web. The server runs it in a thread: see `thread.ts`. */
export interface Web {
  engines: Provider[];
  /** Throws `Unreadable`. */
  read: (page: { url: string; occasion: Occasion }, signal?: AbortSignal) => Promise<Chunked>;
  chunksOf: ReaderPool['chunksOf'];
}

const limits = {
  result: { timeoutMs: 8 * SECOND, maxBytes: 8_000_000 },
  burst: { timeoutMs: 8 * SECOND, maxBytes: QUICK_FILE_BYTES },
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
    async read({ url, occasion }, signal) {
      const isBurst = occasion === 'burst';
      if (loading >= PAGES_AT_ONCE || (isBurst && readers.isBehind())) throw tooMuchToRead();
      loading++;
      try {
        const publisher = publisherOf(url);
        const options = { ...access, ...limits[occasion], signal, permit: occasion === 'named' ? undefined : permit };
        return await readers.read(await fetchPage(url, options), { url, publisher, title: publisher }, isBurst);
      } finally {
        loading--;
      }
    },
  };
}
