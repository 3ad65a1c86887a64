import type { ServerConfig } from '@visual-ai-answer/contract';
import type { Config } from './config.ts';
import { isLoopback } from '../net/addresses.ts';

/** Nothing for a service on this machine. */
function outsideHost(address: string | undefined): string | undefined {
  if (!address) return undefined;
  const { hostname } = new URL(address.replace('{lang}.', ''));
  return hostname === 'localhost' || isLoopback(hostname.replace(/[[\]]/g, ''))
    ? undefined
    : hostname.replace(/^www\./, '');
}

/** SearXNG passes a query on even from this machine. Only a development server that stays offline has none to name. */
function webSearch({ SEARXNG_URL, PUBLIC_SOURCES, NODE_ENV }: Config): string | undefined {
  const host = outsideHost(SEARXNG_URL);
  if (host) return `${host} and the search engines it asks`;
  const staysOffline = PUBLIC_SOURCES === 'off' && NODE_ENV !== 'production';
  return SEARXNG_URL && !staysOffline ? 'Web search engines, through SearXNG' : undefined;
}

/** The outside services that are sent a user's words, for the app to name when it asks for consent. */
export function thirdParties(config: Config): ServerConfig['thirdParties'] {
  const model = outsideHost(config.MODEL_URL);
  const searches = [
    outsideHost(config.WIKIPEDIA_URL),
    webSearch(config),
    config.BRAVE_KEY && outsideHost(config.BRAVE_URL),
    config.TAVILY_KEY && outsideHost(config.TAVILY_URL),
  ];
  return [
    ...(model ? [{ name: model, purpose: 'model' as const }] : []),
    ...searches.flatMap((name) => (name ? [{ name, purpose: 'search' as const }] : [])),
  ];
}
