import PQueue from 'p-queue';
import { z } from 'zod';
import { downloadJson, OutsideError } from '../../base/net/download.ts';
import { userAgent } from '../../base/net/user-agent.ts';
import type { Platform } from '../../base/platform.ts';
import { ownQuota, QuotaError, type Purpose, type Quota } from './quota.ts';

/** `language` picks Wikipedia's edition; English unless given. */
export interface Wiki {
  site: 'wikipedia' | 'wikidata' | 'wikivoyage' | 'commons';
  language?: string;
}

export interface Wikimedia {
  /** False when the site is switched off, which is not a failure. */
  has: (site: Wiki['site']) => boolean;
  /** One Action API request, in JSON format version 2. Throws an OutsideError, also for an error under HTTP 200. */
  request: <T>(
    wiki: Wiki,
    params: Record<string, string | number>,
    schema: z.ZodType<T>,
    signal?: AbortSignal,
  ) => Promise<T>;
  /** What Wikimedia asks of every request, those for pictures too. */
  headers: Record<string, string>;
  /** The address of an article. */
  pageUrl: (wiki: Wiki, title: string) => string;
  /** The same client for what an answer can do without. It gets only what searches can spare of the quota. */
  forExtras: () => Wikimedia;
  /** The same for a search's second and later queries. */
  forFurtherQueries: () => Wikimedia;
}

type Settings = Pick<
  Platform['config'],
  'WIKIPEDIA_URL' | 'WIKIDATA_URL' | 'WIKIVOYAGE_URL' | 'COMMONS_URL' | 'OPERATOR_CONTACT'
>;

// What Wikimedia allows one client.
const concurrency = 3;
const defaultPauseMs = 5_000;
const apiError = z.object({ error: z.object({ code: z.string() }) });

export function createWikimedia(
  { config, now }: { config: Partial<Settings>; now: () => Date },
  spendQuota: Quota = ownQuota({ config, now }),
): Wikimedia {
  const addresses = {
    wikipedia: config.WIKIPEDIA_URL,
    wikidata: config.WIKIDATA_URL,
    wikivoyage: config.WIKIVOYAGE_URL,
    commons: config.COMMONS_URL,
  };
  const headers = { 'user-agent': userAgent(config) };
  const queue = new PQueue({ concurrency });
  let pausedUntil = 0;

  function addressOf({ site, language = 'en' }: Wiki): string {
    const address = addresses[site];
    if (!address) throw new OutsideError('is switched off');
    return address.replace('{lang}', /^[a-z]{2,3}$/.test(language) ? language : 'en');
  }

  async function send(url: string, purpose: Purpose, signal?: AbortSignal): Promise<unknown> {
    if (now().getTime() < pausedUntil) throw new QuotaError(pausedUntil - now().getTime());
    await spendQuota(purpose);
    try {
      const body = await downloadJson(url, z.unknown(), { headers, signal, timeoutMs: 10_000, maxBytes: 8_000_000 });
      const code = apiError.safeParse(body).data?.error.code;
      if (code === 'ratelimited' || code === 'maxlag') pausedUntil = now().getTime() + defaultPauseMs;
      if (code) throw new OutsideError(`reported the error ${code}`, { status: 200, headers: new Headers() });
      return body;
    } catch (error) {
      if (error instanceof OutsideError && (error.status === 429 || error.retryAfterMs)) {
        pausedUntil = now().getTime() + (error.retryAfterMs ?? defaultPauseMs);
      }
      throw error;
    }
  }

  const clientFor = (purpose: Purpose): Wikimedia => ({
    headers,
    forExtras: () => clientFor('extra'),
    forFurtherQueries: () => clientFor('further'),
    has: (site) => Boolean(addresses[site]),
    pageUrl: (wiki, title) => `${addressOf(wiki)}/wiki/${encodeURIComponent(title.replaceAll(' ', '_'))}`,
    async request(wiki, params, schema, signal) {
      const query = new URLSearchParams({ action: 'query', format: 'json', formatversion: '2' });
      for (const [name, value] of Object.entries(params)) query.set(name, String(value));
      const url = `${addressOf(wiki)}/w/api.php?${query}`;
      const priority = purpose === 'extra' ? 0 : 1;
      const reply = schema.safeParse(await queue.add(() => send(url, purpose, signal), { signal, priority }));
      if (reply.success) return reply.data;
      throw new OutsideError('sent a reply of the wrong shape', { status: 200, headers: new Headers() });
    },
  });
  return clientFor('evidence');
}
