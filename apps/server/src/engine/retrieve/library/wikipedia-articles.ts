import { z } from 'zod';
import { normalTitle, type Entry } from './entry.ts';
import type { Wikimedia } from '../../wikimedia/client.ts';
import { extentOf } from '../../wikimedia/extent.ts';
import { inGroupsOf, pagesReply } from '../../wikimedia/pages.ts';

const ARTICLE_CHARS = 200_000;
const INTRODUCTIONS_AT_ONCE = 20;

const geotag = z.object({
  lat: z.number(),
  lon: z.number(),
  globe: z.string().default('earth'),
  type: z.string().optional(),
});
const page = z.object({
  title: z.string(),
  index: z.number().default(0),
  extract: z.string().optional(),
  fullurl: z.url({ protocol: /^https?$/ }).optional(),
  length: z.number().default(0),
  pageimage: z.string().optional(),
  coordinates: z.array(geotag).optional(),
  pageprops: z.record(z.string(), z.string()).catch({}),
});
export type ArticlePage = z.infer<typeof page>;
export const articlesReply = pagesReply(page);

/** Asks for all that the library keeps of an article. Without `exintro`, only one page's text comes back. */
export const articleParams = {
  prop: 'extracts|pageimages|coordinates|pageprops|info',
  redirects: 1,
  explaintext: 1,
  piprop: 'name',
  pilicense: 'free',
  coprop: 'globe|type',
  colimit: 'max',
  ppprop: 'wikibase_item|wikibase-shortdesc|disambiguation',
  inprop: 'url',
};
export const introductionParams = { ...articleParams, exintro: 1, exlimit: INTRODUCTIONS_AT_ONCE };

/** Nothing for a missing page or a list of meanings. The text is dated by the day it was read. */
export function toArticle(found: ArticlePage, wikimedia: Wikimedia, language: string, today: Date): Entry | undefined {
  const { title, pageprops } = found;
  if (!found.extract?.trim() || pageprops.disambiguation !== undefined) return undefined;
  const onEarth = found.coordinates?.find(({ globe }) => globe === 'earth');
  return {
    title,
    titles: language === 'en' ? [title] : [],
    url: found.fullurl ?? wikimedia.pageUrl({ site: 'wikipedia', language }, title),
    publisher: 'Wikipedia',
    date: today.toISOString().slice(0, 10),
    licence: 'CC BY-SA',
    text: found.extract.slice(0, ARTICLE_CHARS).trim(),
    description: pageprops['wikibase-shortdesc'],
    // Much-read articles grow long.
    importance: Math.min(1, found.length / ARTICLE_CHARS),
    point: onEarth && { lat: onEarth.lat, lon: onEarth.lon },
    extentKm: onEarth?.type ? extentOf(onEarth.type) : undefined,
    wiki: { title, language, image: found.pageimage, qid: pageprops.wikibase_item },
  };
}

/** The introductions of English articles. Each has among its `titles` those given that lead to it. */
export async function articlesTitled(wikimedia: Wikimedia, titles: string[], today: Date): Promise<Entry[]> {
  const articles: Entry[] = [];
  const possible = titles.map(normalTitle).filter((title) => /^[^|#<>[\]{}]{1,255}$/.test(title));
  for (const group of inGroupsOf(INTRODUCTIONS_AT_ONCE, possible)) {
    const params = { ...introductionParams, titles: group.join('|') };
    const { pages, titleOf } = await wikimedia.request({ site: 'wikipedia' }, params, articlesReply);
    for (const article of pages.flatMap((found) => toArticle(found, wikimedia, 'en', today) ?? [])) {
      const asked = group.filter((title) => titleOf(title) === article.title);
      articles.push({ ...article, isExcerpt: true, titles: [article.title, ...asked] });
    }
  }
  return articles;
}
