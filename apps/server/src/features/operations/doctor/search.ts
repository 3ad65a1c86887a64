import type { Config } from '../../../base/settings/config.ts';
import { brave } from '../../../engine/retrieve/providers/brave.ts';
import type { Provider } from '../../../engine/retrieve/providers/provider.ts';
import { searxng } from '../../../engine/retrieve/providers/searxng.ts';
import { tavily } from '../../../engine/retrieve/providers/tavily.ts';
import { queryOf } from '../../../engine/retrieve/query.ts';
import { counted, given, reach, TIMEOUT_MS, type Check } from '../../../base/check.ts';

async function tryOut({ search }: Provider): Promise<string> {
  return counted((await search(queryOf('Lisbon'), AbortSignal.timeout(TIMEOUT_MS))).length, 'results');
}

export function searchChecks(config: Config): Check[] {
  const badBraveKey = 'Check that BRAVE_KEY is the key of a Brave Search API plan.';
  const tavilySpent = 'The plan’s credits are spent. Raise its limit.';
  return [
    {
      name: 'SearXNG',
      run: given(config.SEARXNG_URL, (url) => tryOut(searxng(url))),
      fixes: {
        403: 'JSON is switched off there. Add json to search.formats in its settings.yml.',
        429: 'Its limiter refuses this server. Set server.limiter to false, or put this machine on its pass list.',
        200: 'Check that SEARXNG_URL is a SearXNG, and see its /stats page for engines that are blocked.',
        otherwise: reach('SEARXNG_URL'),
      },
    },
    {
      name: 'Brave Search',
      run: given(config.BRAVE_KEY, (key) => tryOut(brave(key, config))),
      fixes: {
        401: badBraveKey,
        422: badBraveKey,
        429: 'The plan’s rate or quota is spent.',
        otherwise: reach('BRAVE_URL'),
      },
    },
    {
      name: 'Tavily',
      run: given(config.TAVILY_KEY, (key) => tryOut(tavily(key, config))),
      fixes: {
        401: 'Check TAVILY_KEY, which starts with tvly-.',
        403: 'TAVILY_SAFE_SEARCH needs an enterprise plan.',
        432: tavilySpent,
        433: tavilySpent,
        otherwise: reach('TAVILY_URL'),
      },
    },
  ];
}
