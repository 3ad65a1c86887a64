import { z } from 'zod';
import { splitArticle } from '../retrieve/library/article-text.ts';
import type { LibraryDocument } from '../retrieve/library/document.ts';
import type { Wikimedia } from './client.ts';
import { pagesReply } from './pages.ts';

const maxArticleChars = 200_000;

const page = z.object({
  title: z.string(),
  index: z.number().default(0),
  extract: z.string().optional(),
  fullurl: z.url({ protocol: /^https?$/ }).optional(),
  length: z.number().default(0),
  pageimage: z.string().optional(),
  coordinates: z.array(z.object({ lat: z.number(), lon: z.number(), globe: z.string().default('earth') })).optional(),
  pageprops: z.object({ wikibase_item: z.string().optional(), disambiguation: z.string().optional() }).catch({}),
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
  coprop: 'globe',
  colimit: 'max',
  ppprop: 'wikibase_item|disambiguation',
  inprop: 'url',
};
export const introductionParams = { ...articleParams, exintro: 1, exlimit: 20 };

/** Nothing for a missing page or a list of meanings. The text is dated by the day it was read. */
export function toArticle(
  found: ArticlePage,
  wikimedia: Wikimedia,
  language: string,
  today: Date,
): LibraryDocument | undefined {
  if (!found.extract?.trim() || found.pageprops.disambiguation !== undefined) return undefined;
  const onEarth = found.coordinates?.find(({ globe }) => globe === 'earth');
  return {
    title: found.title,
    url: found.fullurl ?? wikimedia.pageUrl({ site: 'wikipedia', language }, found.title),
    publisher: 'Wikipedia',
    date: today.toISOString().slice(0, 10),
    licence: 'CC BY-SA',
    language,
    ...splitArticle(found.extract.slice(0, maxArticleChars)),
    // Much-read articles grow long.
    importance: Math.min(0.9, Math.max(0.3, Math.log10(found.length + 1) / 3 - 1)),
    // Only English introductions can be read for what their subject is.
    kind: language !== 'en' && onEarth ? 'place' : undefined,
    point: onEarth && { lat: onEarth.lat, lon: onEarth.lon },
    image: found.pageimage,
    qid: found.pageprops.wikibase_item,
  };
}
