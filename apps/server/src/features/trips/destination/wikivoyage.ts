import { z } from 'zod';
import type { Wikimedia } from '../../../engine/wikimedia/client.ts';
import { pagesReply } from '../../../engine/wikimedia/pages.ts';
import { plainText } from '../../../base/language/html.ts';
import { shorten, splitSentences } from '../../../base/language/sentences.ts';
import { classifySight, isEvent } from '../../../engine/places/sights/classify.ts';
import type { Surroundings } from './surroundings.ts';
import { NOTE_CHARS, type Candidate, type Credit } from './usual-sight.ts';

/** Travellers chose these, so a listing counts as much as a long article, and more if it has one. */
const RENOWN = { listed: 22_000, withArticle: 40_000 };
const MOST_PAGES = 3;
const nearbyPages = pagesReply(z.object({ title: z.string(), index: z.number().default(0) }));
const pageText = z.object({ parse: z.object({ wikitext: z.string() }) });

/** Links become their labels, and templates within a listing are dropped. */
function withoutMarkup(wikitext: string): string {
  return wikitext
    .replace(/<!--[^<>]*-->/g, '')
    .replace(/\[\[(?:[^[\]|]*\|)*([^[\]|]*)\]\]/g, '$1')
    .replace(/\[https?:[^\s[\]]* ?([^[\]]*)\]/g, '$1')
    .replace(/\{\{(?!\s*(?:see|listing)\s*\|)[^{}]*\}\}/gi, '')
    .replace(/'{2,}/g, '');
}

/** The page's sights that have a point and are not marked as closed. */
function listingsIn(wikitext: string, page: Omit<Credit, 'passage'>): Candidate[] {
  return [...withoutMarkup(wikitext).matchAll(/\{\{\s*(see|listing)\s*\|([^{}]*)\}\}/gi)].flatMap(
    ([, template = '', body = '']) => {
      const pairs = body.split('|').map((field) => field.split('='));
      const fields = new Map(pairs.map(([key = '', ...value]) => [key.trim(), plainText(value.join('=')).trim()]));
      const [name = '', content = '', wiki, image] = ['name', 'content', 'wikipedia', 'image'].map(
        (key) => fields.get(key) || undefined,
      );
      const [lat = NaN, lon = NaN] = ['lat', 'long'].map((key) => Number(fields.get(key) || NaN));
      const isSight = template.toLowerCase() === 'see' || fields.get('type') === 'see';
      const isClosed = /\b(?:permanently|temporarily|currently|now) closed|closed (?:for renovation|until)/i.test(
        `${content} ${fields.get('hours')}`,
      );
      if (!isSight || isClosed || !name || name.length > 120 || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))
        return [];
      const [sentence] = splitSentences(content);
      const details = ['hours', 'price'].flatMap((key) => shorten(fields.get(key) ?? '', NOTE_CHARS) || []);
      return {
        credit: { ...page, passage: [name, ...details].join('; ') },
        standing: isEvent(name) ? 'unknown' : 'vouched',
        ...{ name, lat, lon, wiki: wiki ?? null, image: image ?? null },
        category: classifySight(name) ?? 'landmark',
        renown: wiki ? RENOWN.withArticle : RENOWN.listed,
        description: sentence ? shorten(sentence, NOTE_CHARS) : null,
      };
    },
  );
}

/** Pages are found by their point, which keeps Paris, Texas apart from Paris, and finds a city's districts. */
export async function wikivoyageSights(wikimedia: Wikimedia, { base }: Surroundings, signal: AbortSignal) {
  const wiki = { site: 'wikivoyage' } as const;
  const params = { generator: 'geosearch', ggscoord: `${base.lat}|${base.lon}`, ggsradius: 6000, ggslimit: 10 };
  const { pages } = await wikimedia.request(wiki, params, nearbyPages, signal);
  const own = pages.filter(({ title }) => title.startsWith(base.name));
  const titles = (own.length > 0 ? own : pages).sort((a, b) => a.index - b.index).slice(0, MOST_PAGES);
  const read = titles.map(async ({ title }) => {
    const { parse } = await wikimedia.request(
      wiki,
      { action: 'parse', page: title, prop: 'wikitext', redirects: 1 },
      pageText,
      signal,
    );
    const url = wikimedia.pageUrl(wiki, title);
    return listingsIn(parse.wikitext, { title, url, publisher: 'Wikivoyage', date: null, licence: 'CC BY-SA 4.0' });
  });
  return (await Promise.all(read)).flat();
}
