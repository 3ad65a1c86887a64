import { z } from 'zod';
import { downloadJson } from '../../../base/net/download.ts';
import type { Config } from '../../../base/settings/config.ts';
import type { Provider } from './provider.ts';
import { RESULTS_PER_QUERY, rows, searchLimits, webResults } from './web-result.ts';

const MAX_EXCLUDED = 150;
const reply = z.object({ results: rows });

export function tavily(key: string, config: Pick<Config, 'TAVILY_URL' | 'TAVILY_SAFE_SEARCH'>): Provider {
  const headers = { authorization: `Bearer ${key}` };
  return {
    name: 'Tavily',
    kind: 'web',
    async search({ text, sites }, signal) {
      const json = {
        query: text || sites.only.join(' '),
        search_depth: 'basic',
        max_results: RESULTS_PER_QUERY,
        include_domains: sites.only,
        exclude_domains: sites.blocked.slice(0, MAX_EXCLUDED),
        ...(config.TAVILY_SAFE_SEARCH === 'on' && { safe_search: true }),
      };
      const options = { ...searchLimits, headers, json, signal, maxRedirects: 0 };
      const { results } = await downloadJson(`${config.TAVILY_URL}/search`, reply, options);
      return webResults(results.map((row) => ({ ...row, snippet: row.content, date: row.published_date })));
    },
  };
}
