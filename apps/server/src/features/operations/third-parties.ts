import type { ServerConfig } from '@visual-ai-answer/contract';
import type { Config } from '../../config.ts';
import { isLoopback } from '../../net/addresses.ts';

/** Nothing for a service on this machine. */
function outsideHost(address: string | undefined): string | undefined {
  if (!address) return undefined;
  const { hostname } = new URL(address.replace('{lang}.', ''));
  return hostname === 'localhost' || isLoopback(hostname.replace(/[[\]]/g, ''))
    ? undefined
    : hostname.replace(/^www\./, '');
}

/** The outside services that are sent a user's words, for the app to name when it asks for consent. */
export function thirdParties(config: Config): ServerConfig['thirdParties'] {
  const model = outsideHost(config.MODEL_URL);
  const searxng = outsideHost(config.SEARXNG_URL);
  const searches = [outsideHost(config.WIKIPEDIA_URL), searxng && `${searxng} and the search engines it asks`];
  return [
    ...(model ? [{ name: model, purpose: 'model' as const }] : []),
    ...searches.flatMap((name) => (name ? [{ name, purpose: 'search' as const }] : [])),
  ];
}
