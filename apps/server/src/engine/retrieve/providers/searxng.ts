import { z } from 'zod';
import { downloadJson, OutsideError } from '../../../base/net/download.ts';
import type { Provider } from './provider.ts';
import { rows, searchLimits, webResults } from './web-result.ts';

/** Left alone, SearXNG waits 3 s for its slowest engine. */
const options = { format: 'json', timeout_limit: '2', safesearch: '1', language: 'auto' };
const reply = z.object({ results: rows, unresponsive_engines: z.array(z.unknown()).default([]) });

/** Outside quotes, SearXNG takes "!g", ":de" and "<500" for an engine, a language and a time limit. */
function withoutCommands(query: string): string {
  return query.replace(/"[^"]*"|(?<!\S)(?:[!:]\S+|<\d+(?!\S))/g, (part) => (part.startsWith('"') ? part : `"${part}"`));
}

export function searxng(address: string): Provider {
  const searchWith =
    (params: Record<string, string>): Provider['search'] =>
    async ({ withOperators, locale = 'en' }, signal) => {
      const url = `${address}/search?${new URLSearchParams({ q: withoutCommands(withOperators), ...params })}`;
      const headers = { 'accept-language': locale };
      const { results, unresponsive_engines } = await downloadJson(url, reply, { ...searchLimits, headers, signal });
      if (results.length === 0 && unresponsive_engines.length > 0) {
        throw new OutsideError('was refused by its engines', { status: 200, headers: new Headers() });
      }
      return webResults(
        results.map((row) => ({
          ...row,
          snippet: row.content,
          date: row.publishedDate ?? '',
          picture: row.img_src || row.thumbnail,
        })),
      );
    };
  return {
    name: 'Web search',
    kind: 'web',
    search: searchWith(options),
    searchPictures: searchWith({ ...options, categories: 'images', safesearch: '2' }),
  };
}
