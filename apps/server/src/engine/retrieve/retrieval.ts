import type { Platform } from '../../base/platform.ts';
import { unlessAborted } from '../../base/wait.ts';
import type { Document, Finding } from './document.ts';
import { createPages, type Pages } from './pages/pages.ts';
import type { Provider } from './providers/provider.ts';
import { pickExcerpts } from './rank/excerpts.ts';
import { createSearch, type Findings, type Search } from './search.ts';
import type { Web } from './web/web.ts';

export { Unreadable } from './unreadable.ts';
export type { Findings, Search };

export interface Retrieval {
  /** Searches every provider and the library, reads the best results and picks the passages. */
  search: (search: Search) => Promise<Findings>;
  /** Throws `Unreadable`. A page that the user named is read whatever robots.txt says, and kept in no shared store. */
  read: (url: string, how: { namedByUser: boolean; signal: AbortSignal }) => Promise<Document>;
  /** All of the documents if they fit; otherwise what bears on the queries, and an even sample of the rest. */
  excerpts: (documents: Document[], how: { queries: string[]; maxChars: number }) => Promise<Finding[]>;
  chunksOf: Pages['chunksOf'];
}

interface RetrievalParts {
  platform: Pick<Platform, 'now'> & { metrics: Pick<Platform['metrics'], 'sourceFailed'> };
  providers: Provider[];
  web: Web;
}

export function createRetrieval({ platform, providers, web }: RetrievalParts): Retrieval {
  const pages = createPages(web, platform.now);

  async function readFound(url: string, signal: AbortSignal): Promise<Document> {
    for (const provider of providers) {
      const own = await provider.read?.(url, signal).catch(() => undefined);
      if (own) return own;
    }
    return unlessAborted(pages.result(url), signal);
  }

  return {
    search: createSearch({ providers, pages, metrics: platform.metrics, now: platform.now }),
    read: (url, { namedByUser, signal }) => (namedByUser ? pages.named : readFound)(url, signal),
    chunksOf: pages.chunksOf,
    async excerpts(documents, { queries, maxChars }) {
      const chunked = documents.map(async (document) => ({ document, chunks: await pages.chunksOf(document) }));
      return pickExcerpts(await Promise.all(chunked), queries, maxChars);
    },
  };
}
