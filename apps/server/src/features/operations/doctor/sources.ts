import { z } from 'zod';
import type { Config } from '../../../base/settings/config.ts';
import { wikipedia } from '../../../engine/retrieve/providers/wikipedia.ts';
import { queryOf } from '../../../engine/retrieve/query.ts';
import { createWikimedia } from '../../../engine/wikimedia/client.ts';
import { commonsPictures } from '../../../engine/wikimedia/commons.ts';
import { download, downloadJson } from '../../../base/net/download.ts';
import { userAgent } from '../../../base/net/user-agent.ts';
import { feedsToPoll } from '../../../engine/feeds/publishers.ts';
import { readFeed } from '../../../engine/feeds/read-feed.ts';
import { fetchQuotes } from '../../../engine/exact/rates.ts';
import { createWeather } from '../../../engine/exact/forecasts.ts';
import { counted, Finding, given, reach, TIMEOUT_MS, type Check } from '../../../base/check.ts';
import { searchChecks } from './search.ts';

const signal = () => AbortSignal.timeout(TIMEOUT_MS);

function wikimediaChecks(config: Config): Check[] {
  const now = () => new Date();
  const wikimedia = createWikimedia({ config, now });
  const check = (
    name: string,
    setting: `${'WIKIPEDIA' | 'COMMONS' | 'WIKIDATA' | 'WIKIVOYAGE'}_URL`,
    run: () => Promise<string>,
  ) => {
    const contact = 'Set OPERATOR_CONTACT to your email address: Wikimedia limits clients that give none.';
    return { name, run: given(config[setting], run), fixes: { 403: contact, 429: contact, otherwise: reach(setting) } };
  };
  const entities = z.object({ entities: z.record(z.string(), z.object({ claims: z.object({}) })) });
  const wikitext = z.object({ parse: z.object({ wikitext: z.string() }) });
  return [
    check('Wikipedia', 'WIKIPEDIA_URL', async () =>
      counted((await wikipedia(wikimedia, now).search(queryOf('Lisbon'), signal())).length, 'articles'),
    ),
    check('Commons', 'COMMONS_URL', async () =>
      counted((await commonsPictures(wikimedia, ['The Earth seen from Apollo 17.jpg'])).size, 'pictures'),
    ),
    check('Wikidata', 'WIKIDATA_URL', async () => {
      const params = { action: 'wbgetentities', ids: 'Q597', props: 'claims' };
      const reply = await wikimedia.request({ site: 'wikidata' }, params, entities);
      return counted(Object.keys(reply.entities).length, 'items');
    }),
    check('Wikivoyage', 'WIKIVOYAGE_URL', async () => {
      const params = { action: 'parse', page: 'Lisbon', prop: 'wikitext' };
      const reply = await wikimedia.request({ site: 'wikivoyage' }, params, wikitext);
      return counted(reply.parse.wikitext.length, 'characters');
    }),
  ];
}

function feedCheck(url: string, config: Config): Check {
  const { host, pathname } = new URL(url);
  return {
    name: `Feed ${host}${pathname}`,
    async run() {
      const options = { headers: { 'user-agent': userAgent(config) }, timeoutMs: TIMEOUT_MS, maxBytes: 10_000_000 };
      const { body, headers } = await download(url, options);
      const contentType = headers.get('content-type') ?? '';
      const { reports, undated } = readFeed({ url, body, contentType, now: Date.now() });
      const count = reports.length || undated.length;
      if (count === 0) throw new Finding('It has no recent articles. Leave it out of NEWS_FEEDS.');
      return counted(count, 'articles');
    },
    fixes: { otherwise: 'Give the address of an RSS or Atom feed in NEWS_FEEDS, or leave this one out.' },
  };
}

const mapStyle = z.object({ version: z.literal(8), layers: z.array(z.unknown()) });

/** What answers, trips and news are made from. Each is asked one fixed question through the server's own client. */
export function sourceChecks(config: Config): Check[] {
  return [
    ...searchChecks(config),
    ...wikimediaChecks(config),
    {
      name: 'Weather',
      run: given(config.WEATHER_URL, async () =>
        counted((await createWeather({ config }).forecast({ lat: 38.72, lon: -9.14 })).length, 'days'),
      ),
      fixes: {
        429: 'The free quota is spent. Point WEATHER_URL at your own Open-Meteo.',
        otherwise: reach('WEATHER_URL'),
      },
    },
    {
      name: 'Exchange rates',
      run: given(config.RATES_URL, async (url) => counted((await fetchQuotes(url)).length, 'currencies')),
      fixes: { 404: 'RATES_URL must serve version 2 of the Frankfurter API.', otherwise: reach('RATES_URL') },
    },
    {
      name: 'Map style',
      run: given(config.MAP_STYLE_URL, async (url) => {
        const style = await downloadJson(url, mapStyle, { timeoutMs: TIMEOUT_MS, maxBytes: 5_000_000 });
        return counted(style.layers.length, 'layers');
      }),
      fixes: { 200: 'MAP_STYLE_URL must be a MapLibre style document.', otherwise: reach('MAP_STYLE_URL') },
    },
    ...feedsToPoll(config).map((url) => feedCheck(url, config)),
  ];
}
