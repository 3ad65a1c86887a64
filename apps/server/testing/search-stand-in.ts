import { setTimeout as sleep } from 'node:timers/promises';
import { listenOnLoopback } from './loopback.ts';

export interface SearchResult {
  url: string;
  title: string;
  content: string;
  publishedDate?: string | null;
}

/** `blocked` is SearXNG's reply when its engines refuse: 200, no results, and `unresponsive_engines`. */
export type SearchFault = 'status-500' | 'status-403' | 'html' | 'blocked' | 'hang' | 'reset';

export interface SearchBehaviour {
  results?: SearchResult[] | ((query: string) => SearchResult[]);
  delayMs?: number;
  fault?: SearchFault;
}

/** Speaks SearXNG's JSON format on loopback. Give `url` to the server as SEARXNG_URL. */
export async function startSearchStandIn(initial: SearchBehaviour = {}) {
  let behaviour = initial;
  const requests: { query: string; params: URLSearchParams }[] = [];

  const server = await listenOnLoopback(async (request, response, url) => {
    const { results = [], delayMs, fault } = behaviour;
    const query = url.searchParams.get('q') ?? '';
    requests.push({ query, params: url.searchParams });
    if (delayMs) await sleep(delayMs);
    if (fault === 'hang') return;
    if (fault === 'reset') return request.socket.destroy();
    if (url.pathname !== '/search') return response.writeHead(404).end();
    if (fault === 'status-500') return response.writeHead(500).end('Internal Server Error');
    if (fault === 'status-403' || url.searchParams.get('format') !== 'json') return response.writeHead(403).end();
    if (fault === 'html') return response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Bad gateway</h1>');

    const found = fault === 'blocked' ? [] : typeof results === 'function' ? results(query) : results;
    const body = {
      query,
      number_of_results: found.length,
      results: found.map((result, index) => ({ engine: 'duckduckgo', score: 1 / (index + 1), ...result })),
      answers: [],
      infoboxes: [],
      suggestions: [],
      unresponsive_engines: fault === 'blocked' ? [['duckduckgo', 'CAPTCHA']] : [],
    };
    return response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });

  return {
    ...server,
    requests,
    /** Replaces the whole behaviour. */
    set(next: SearchBehaviour) {
      behaviour = next;
    },
  };
}
