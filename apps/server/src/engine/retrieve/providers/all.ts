import type { Config } from '../../../base/settings/config.ts';
import { brave } from './brave.ts';
import type { Provider } from './provider.ts';
import { searxng } from './searxng.ts';
import { tavily } from './tavily.ts';

/** The search engines that are set. */
export function searchEngines(config: Config): Provider[] {
  return [
    config.SEARXNG_URL ? searxng(config.SEARXNG_URL) : [],
    config.BRAVE_KEY ? brave(config.BRAVE_KEY, config) : [],
    config.TAVILY_KEY ? tavily(config.TAVILY_KEY, config) : [],
  ].flat();
}

/** What to tell an operator who has set none. */
export function searchAdvice(config: Config): string[] {
  const advice = 'Web search is off. To turn it on, put SEARXNG_URL, BRAVE_KEY or TAVILY_KEY in .env (docs/search.md).';
  return searchEngines(config).length === 0 ? [advice] : [];
}
