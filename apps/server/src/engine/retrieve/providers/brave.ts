import { z } from 'zod';
import { downloadJson } from '../../../base/net/download.ts';
import type { Config } from '../../../base/settings/config.ts';
import type { Provider, Query } from './provider.ts';
import { rows, searchLimits, webResults } from './web-result.ts';

const QUERY_CHARS = 400;
const QUERY_WORDS = 50;
const options = { count: '20', safesearch: 'moderate', result_filter: 'web', text_decorations: 'false' };

/** With no results, `web` is absent. */
const reply = z.object({ type: z.literal('search'), web: z.object({ results: rows }).optional() });
const photo = z.object({ original: z.string(), logo: z.literal(false).optional() });
const picturesReply = z.object({ type: z.literal('images'), results: rows });
const original = z.object({ url: z.string() });

export function brave(key: string, config: Pick<Config, 'BRAVE_URL' | 'BRAVE_STORAGE_RIGHTS'>): Provider {
  const headers = { accept: 'application/json', 'x-subscription-token': key };
  const request = { ...searchLimits, headers, maxRedirects: 0 };

  function addressOf(kind: 'web' | 'images', { withOperators }: Query, params: Record<string, string>): string {
    const q = withOperators.slice(0, QUERY_CHARS).split(' ', QUERY_WORDS).join(' ');
    return `${config.BRAVE_URL}/res/v1/${kind}/search?${new URLSearchParams({ q, ...params })}`;
  }

  const searchPictures: Provider['searchPictures'] = async (query, signal) => {
    const address = addressOf('images', query, { count: '20', safesearch: 'strict' });
    const { results } = await downloadJson(address, picturesReply, { ...request, signal });
    return webResults(
      results.map(({ url, title, properties }) => ({ url, title, picture: original.safeParse(properties).data?.url })),
    );
  };

  return {
    name: 'Brave Search',
    kind: 'web',
    ...(config.BRAVE_STORAGE_RIGHTS === 'on' && { searchPictures }),
    async search(query, signal) {
      const { web } = await downloadJson(addressOf('web', query, options), reply, { ...request, signal });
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
