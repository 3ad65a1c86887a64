import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { stringify } from 'csv-stringify/sync';
import type { Entry } from '../../engine/retrieve/library/entry.ts';
import { toArticle } from '../../engine/retrieve/library/wikipedia-articles.ts';
import type { Wiki, Wikimedia } from '../../engine/wikimedia/client.ts';
import { commonsPictures } from '../../engine/wikimedia/commons.ts';
import { inGroupsOf } from '../../engine/wikimedia/pages.ts';
import { openJournal, writeWhole } from './journal.ts';
import { pagesNamed, titlesIn } from './pages.ts';
import { savePhoto } from './photos.ts';

export interface PackOrder {
  folder: string;
  /** Wikipedia's levels hold 1,000 (3), 10,000 (4) and 50,000 (5) articles. */
  level: number;
  photos: number;
  /** Before a failed request is tried again. */
  pauseMs: number;
  /** Goes through `steps`, showing how far it has come. */
  track: <Step>(name: string, steps: Step[]) => Iterable<Step>;
}

/** Up to this level, articles are taken whole. */
const WHOLE_LEVEL = 3;
const [wikipedia, wikivoyage]: [Wiki, Wiki] = [{ site: 'wikipedia' }, { site: 'wikivoyage' }];
const travelCategories = ['Star articles', 'Guide articles'];

type Article = Entry & { bytes: number };

function writeTable(file: string, columns: string[], rows: object[]): void {
  writeWhole(file, stringify(rows, { header: true, columns }));
}

function writeArticles(folder: string, articles: Article[], year: number): void {
  const lines = articles.map(({ title, url, publisher, text, point, wiki }) => {
    const [lead = '', body] = text.split(/^==/m, 2);
    return JSON.stringify({
      title,
      url,
      publisher,
      year,
      lead: lead.trim() || title,
      text: body && text,
      vital: publisher === 'Wikipedia',
      ...point,
      image: wiki?.image,
      qid: wiki?.qid,
    });
  });
  writeWhole(join(folder, 'articles.jsonl.gz'), gzipSync(lines.join('\n')));
}

export async function buildPack(
  { folder, level, photos, pauseMs, track }: PackOrder,
  wikimedia: Wikimedia,
  today: Date,
) {
  const journal = openJournal(folder, pauseMs);
  const articles = new Map<string, Article>();

  async function load(name: string, wiki: Wiki, categories: string[], whole: boolean): Promise<void> {
    const titles: string[] = [];
    for (const category of categories) titles.push(...(await titlesIn(category, wiki, wikimedia, journal)));
    for (const group of track(name, inGroupsOf(whole ? 1 : 20, [...new Set(titles)]))) {
      for (const page of await pagesNamed(group, whole, wiki, wikimedia, journal)) {
        const article = toArticle(page, wikimedia, 'en', today);
        const publisher = wiki === wikivoyage ? 'Wikivoyage' : 'Wikipedia';
        if (article && !articles.has(article.url))
          articles.set(article.url, { ...article, publisher, bytes: page.length });
      }
    }
  }

  const levels = Array.from({ length: level }, (_, index) => `Wikipedia level-${index + 1} vital articles`);
  await load('Whole articles', wikipedia, levels.slice(0, WHOLE_LEVEL), true);
  await load('Introductions', wikipedia, levels.slice(WHOLE_LEVEL), false);
  const places = [...articles.values()].filter(({ point }) => point).sort((a, b) => b.bytes - a.bytes);
  if (articles.size === 0) throw new RangeError(`Wikipedia lists nothing in the category "${levels.at(-1)}".`);
  if (wikimedia.has('wikivoyage')) await load('Travel guides', wikivoyage, travelCategories, true);

  const photoRows = [];
  const pictured = places
    .flatMap(({ title, wiki }) => (wiki?.image ? [{ title, image: wiki.image }] : []))
    .slice(0, photos);
  for (const group of track('Photos', inGroupsOf(20, pictured))) {
    const names = group.map(({ image }) => image);
    const credited = new Map(await journal.once(names, async () => [...(await commonsPictures(wikimedia, names))]));
    for (const { title, image } of group) {
      const picture = credited.get(image);
      if (picture)
        photoRows.push(
          ...(await journal.once(['photo', title], () => savePhoto(folder, title, picture, wikimedia.headers))),
        );
    }
  }

  const sights = places.map(({ title, point, bytes, wiki }) => ({
    title,
    ...point,
    page_bytes: bytes,
    vital: 1,
    qid: wiki?.qid,
    commons_file: wiki?.image,
  }));
  writeTable(join(folder, 'sights.csv'), ['title', 'lat', 'lon', 'page_bytes', 'vital', 'qid', 'commons_file'], sights);
  writeTable(
    join(folder, 'photos.csv'),
    ['file', 'place', 'width', 'height', 'author', 'licence', 'source_url'],
    photoRows,
  );
  writeArticles(folder, [...articles.values()], today.getUTCFullYear());
  journal.close();
  return { articles: articles.size, photos: photoRows.length };
}
