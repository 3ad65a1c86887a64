import { isDeepStrictEqual } from 'node:util';
import {
  articleParams,
  articlesReply,
  toArticle,
} from '../apps/server/src/engine/retrieve/library/wikipedia-articles.ts';
import { createWikimedia } from '../apps/server/src/engine/wikimedia/client.ts';
import { commonsPictures } from '../apps/server/src/engine/wikimedia/commons.ts';
import { wikidataFacts } from '../apps/server/src/engine/wikimedia/facts.ts';
import { openMeteoReply, reportOf } from '../apps/server/src/engine/exact/forecasts.ts';
import { OutsideError } from '../apps/server/src/base/net/download.ts';
import { membersReply } from '../apps/server/src/features/pack/pages.ts';
import { listenOnLoopback } from '../apps/server/testing/loopback.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

interface Page {
  title: string;
  extract?: string;
  pageimage?: string;
  pageprops?: { wikibase_item?: string; disambiguation?: string };
  imageinfo?: { descriptionurl?: string; extmetadata?: Record<string, { value: string } | undefined> }[];
}

/** The fields against which the product's reading is compared. */
interface Reply {
  error?: { code: string };
  batchcomplete?: unknown;
  continue?: object;
  query?: { pages?: Record<string, Page>; categorymembers?: { title: string }[] };
  entities?: object;
  current?: { temperature_2m?: number };
  daily?: { time: string[]; temperature_2m_max?: number[]; temperature_2m_min?: number[] };
}

/** Read from the recordings' statements, apart from the converter. Any other entity has no fact to show. */
const recordedFacts: Partial<Record<string, string>> = {
  Q42: 'Born 11 Mar 1952; Died 11 May 2001; Height 1.96 m',
  Q414: 'Population 43,417,000 (2015); Area 2,780,400 km²; Dates from 1816',
  Q1299: 'Dates from 1960',
  Q8646: 'Population 7,409,800 (2017); Elevation 7 m; Area 2,755.03 km² (2016); Dates from 1 Jul 1997',
};

const pagesOf = (reply: Reply) => Object.values(reply.query?.pages ?? {});
const lettersOf = (html: string) => html.replace(/<[^>]*>|&\w+;|\P{L}/gu, '');

export async function run(options: RunOptions): Promise<Figure[]> {
  let playing: Reply = {};
  const server = await listenOnLoopback((_, response) => response.end(JSON.stringify(playing)));
  const config = { WIKIPEDIA_URL: server.url, COMMONS_URL: server.url, WIKIDATA_URL: server.url };
  const wikimedia = createWikimedia({ config, now: () => new Date() }, () => {});
  const requestPages = () => wikimedia.request({ site: 'wikipedia' }, articleParams, articlesReply);
  const figures: Figure[] = [];

  async function count(
    name: string,
    file: string,
    applies: (reply: Reply) => unknown,
    isRight: (reply: Reply) => boolean | Promise<boolean>,
  ) {
    const recordings = readLines<{ body: string }>(options, `knowledge/http/${file}.jsonl.gz`);
    const replies = recordings.map(({ body }) => JSON.parse(body) as Reply).filter(applies);
    let value = 0;
    for (playing of replies) if (await isRight(playing)) value += 1;
    figures.push({ name: `Recordings read rightly: ${name}`, value, target: replies.length, atLeast: true });
  }

  async function readsArticles(reply: Reply) {
    const { pages } = await requestPages();
    const articles = pages.flatMap((page) => toArticle(page, wikimedia, 'en', new Date()) ?? []);
    const wanted = pagesOf(reply).filter((page) => page.extract && page.pageprops?.disambiguation === undefined);
    const isRead = ({ title, extract = '', pageimage, pageprops }: Page, index: number) => {
      const article = articles[index];
      const lastWord =
        extract
          .split('\n')[0]
          ?.match(/\p{L}{4,}(?![^<]*>)/gu)
          ?.at(-1) ?? '';
      const hasIdentity = article?.title === title && article.wiki?.qid === pageprops?.wikibase_item;
      return hasIdentity && article.wiki?.image === pageimage && article.text.includes(lastWord);
    };
    return pages.length === pagesOf(reply).length && articles.length === wanted.length && wanted.every(isRead);
  }

  async function readsCredits(reply: Reply) {
    const nameOf = ({ title }: Page) => title.replace('File:', '');
    const pictures = await commonsPictures(wikimedia, pagesOf(reply).map(nameOf));
    return pagesOf(reply).every((page) => {
      const { extmetadata = {}, descriptionurl } = page.imageinfo?.[0] ?? {};
      const picture = pictures.get(nameOf(page));
      const [artist, licence] = [extmetadata.Artist?.value, extmetadata.LicenseShortName?.value];
      if (!artist && !/public domain|cc0/i.test(licence ?? '')) return !picture;
      if (!picture || picture.licence !== licence || picture.sourceUrl !== descriptionurl) return false;
      return !picture.credit.includes('<') && (!artist || lettersOf(picture.author) === lettersOf(artist));
    });
  }

  async function readsFacts({ entities = {} }: Reply) {
    const [id = ''] = Object.keys(entities);
    const facts = (await wikidataFacts(wikimedia, [id])).get(id) ?? [];
    return facts.map(({ label, value }) => `${label} ${value}`).join('; ') === (recordedFacts[id] ?? '');
  }

  async function readsMembers(reply: Reply) {
    const read = await wikimedia.request({ site: 'wikipedia' }, {}, membersReply);
    const titles = reply.query?.categorymembers?.map(({ title }) => ({ title }));
    return isDeepStrictEqual([read.query.categorymembers, read.continue], [titles, reply.continue]);
  }

  function readsForecast({ current, daily }: Reply) {
    const { now, days } = reportOf(openMeteoReply.parse({ current, daily }));
    return isDeepStrictEqual(
      [now.temperature, days.map(({ date }) => date), days.map(({ high }) => high), days.map(({ low }) => low)],
      [current?.temperature_2m, daily?.time, daily?.temperature_2m_max, daily?.temperature_2m_min],
    );
  }

  const reportsError = (reply: Reply) =>
    requestPages().then(
      () => false,
      (error: unknown) => error instanceof OutsideError && error.message.endsWith(` ${reply.error?.code}`),
    );
  const hasText = (reply: Reply) => pagesOf(reply).some(({ extract }) => extract);
  const listsBarePages = (reply: Reply) =>
    !hasText(reply) && (reply.query ? reply.query.pages : 'batchcomplete' in reply);

  try {
    await count('articles with text', 'mediawiki-action', hasText, readsArticles);
    await count('pages without text, missing or none', 'mediawiki-action', listsBarePages, readsArticles);
    await count('errors under HTTP 200', 'mediawiki-action', ({ error }) => error, reportsError);
    await count('category members', 'mediawiki-action', ({ query }) => query?.categorymembers, readsMembers);
    await count('Commons credits', 'commons-imageinfo', ({ query }) => query, readsCredits);
    await count('Wikidata facts', 'wikidata', ({ entities }) => entities, readsFacts);
    await count('forecasts', 'open-meteo', ({ daily }) => daily?.temperature_2m_min, readsForecast);
  } finally {
    await server.close();
  }
  return figures;
}
