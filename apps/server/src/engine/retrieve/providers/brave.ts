import { z } from 'zod';
import { downloadJson } from '../../../base/net/download.ts';
import type { Config } from '../../../base/settings/config.ts';
import type { Provider } from './provider.ts';
import { rows, searchLimits, webResults } from './web-result.ts';

const QUERY_CHARS = 400;
const QUERY_WORDS = 50;
const options = { count: '20', safesearch: 'moderate', result_filter: 'web', text_decorations: 'false' };

/** With no results, `web` is absent. */
const reply = z.object({ type: z.literal('search'), web: z.object({ results: rows }).optional() });
const photo = z.object({ original: z.string(), logo: z.literal(false).optional() });

export function brave(key: string, config: Pick<Config, 'BRAVE_URL' | 'BRAVE_STORAGE_RIGHTS'>): Provider {
  const headers = { accept: 'application/json', 'x-subscription-token': key };
  return {
    name: 'Brave Search',
    kind: 'web',
    async search({ withOperators }, signal) {
      const q = withOperators.slice(0, QUERY_CHARS).split(' ', QUERY_WORDS).join(' ');
      const address = `${config.BRAVE_URL}/res/v1/web/search?${new URLSearchParams({ q, ...options })}`;
      const { web } = await downloadJson(address, reply, { ...searchLimits, headers, signal, maxRedirects: 0 });
      return webResults(
        (web?.results ?? []).map(({ url, title, description, page_age, thumbnail }) => ({
          url,
          title,
          // An answer stores its sources. Without the right to, a result is only a link to a page that we read.
          ...(config.BRAVE_STORAGE_RIGHTS === 'on' && {
            snippet: description,
            date: page_age,
            picture: photo.safeParse(thumbnail).data?.original,
          }),
        })),
      );
    },
  };
}
