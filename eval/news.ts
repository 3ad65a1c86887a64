import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { indexEntryOf } from '../apps/server/src/engine/feeds/index-entry.ts';
import { readFeed } from '../apps/server/src/engine/feeds/read-feed.ts';
import { summaryOf } from '../apps/server/src/engine/feeds/wording.ts';
import { cluster } from '../apps/server/src/features/news/stories/cluster.ts';
import { compileEdition } from '../apps/server/src/features/news/stories/edition.ts';
import { StoryIndex } from '../apps/server/src/features/news/story-index.ts';
import { DAY } from '../apps/server/src/base/time.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { dataPath, halves, readLines, readText } from './support/data.ts';
import sameStories from './support/news-stories.json' with { type: 'json' };

interface Labelled {
  story: string;
  title: string;
  body: string;
  time: number;
}

/** Compares the reader with plain searches of each feed's text for items and for pictures. */
function feedFigures(options: RunOptions): Figure[] {
  const folder = dataPath(options, 'knowledge/news/feeds');
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.xml'));
  const counts = { items: 0, read: 0, pictured: 0, found: 0 };
  for (const file of files) {
    const body = readFileSync(join(folder, file));
    const items = body.toString().match(/<(item|entry)[ >][^]*?<\/\1>/g) ?? [];
    const feed = { url: 'https://feeds.example/', body, contentType: '', now: Date.now(), maxAgeMs: Infinity };
    const { reports } = readFeed(feed);
    counts.items += items.length;
    counts.read += reports.length;
    counts.pictured += items.filter((item) =>
      /<media:(?:content|thumbnail)|type="image|(?:<|&lt;)img (?![^>]*tracking)/.test(item),
    ).length;
    counts.found += reports.filter(({ imageUrl }) => imageUrl).length;
  }
  return [
    { name: `Items read from ${files.length} recorded feeds`, value: counts.read, target: counts.items, atLeast: true },
    { name: 'Their pictures found', value: counts.found, target: counts.pictured, atLeast: true },
  ];
}

function pairsSharing<Item>(items: Item[], keyOf: (item: Item) => unknown): number {
  return [...Map.groupBy(items, keyOf).values()].reduce((sum, { length }) => sum + (length * (length - 1)) / 2, 0);
}

function pairwise(name: string, labelled: Labelled[], target?: number): Figure[] {
  const articles = labelled
    .toSorted((a, b) => a.time - b.time)
    .map(({ story, title, body, time }, place) => ({
      story,
      publishedAt: new Date(time).toISOString(),
      language: 'en',
      // AllSides takes one article from each outlet, so the outlets' names would give a part of the answer away.
      publisher: String(place),
      ...indexEntryOf(title, summaryOf(body, title), 'en'),
    }));
  const placed = cluster(articles).flatMap((members, group) => members.map(({ story }) => ({ story, group })));
  const right = pairsSharing(placed, ({ story, group }) => `${group} ${story}`);
  const [made, wanted] = [pairsSharing(placed, ({ group }) => group), pairsSharing(placed, ({ story }) => story)];
  return [
    { name: `${name}: pairwise F1`, value: (2 * right) / (made + wanted), target, atLeast: true },
    { name: `${name}: precision, recall`, value: `${(right / made).toFixed(2)}, ${(right / wanted).toFixed(2)}` },
  ];
}

interface AllSidesStory {
  id: number;
  date: string;
  news: Record<string, { newsTitle?: string; newBody?: string[] }>;
}

/** Articles have no date, and their story's exact time would give the answer away. Each gets one in the day before. */
function allSides(options: RunOptions): Labelled[] {
  const { reported } = halves(readLines<AllSidesStory>(options, 'knowledge/news/allsides-stories-2021.jsonl.gz'));
  let seed = 1;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  return reported.flatMap(({ id, date, news }) =>
    Object.values(news).flatMap(({ newsTitle: title, newBody = [] }) =>
      title ? { story: String(id), title, body: newBody.join(' '), time: Date.parse(date) - random() * DAY } : [],
    ),
  );
}

/** Its times are those of the crawl, story by story, so they are left out. */
function uci(options: RunOptions): Labelled[] {
  const text = readText(options, 'knowledge/news/uci-news-aggregator-sample.csv');
  const rows = parse<{ STORY: string; TITLE: string }>(text, { columns: true });
  return rows
    .map(({ STORY, TITLE }) => ({ story: STORY, title: TITLE, body: '', time: 0 }))
    .sort((a, b) => a.title.localeCompare(b.title));
}

/** The labels are a model's, made by reading these stories: each line has the ids of the articles on one event. */
async function homeFigures(options: RunOptions): Promise<Figure[]> {
  const folder = dataPath(options, 'knowledge/news/feeds/2026-08-13T0424Z');
  const now = Date.parse('2026-08-13T04:24:00Z');
  const arrived = readdirSync(folder).flatMap(
    (file) =>
      readFeed({ url: `https://feeds.example/${file}`, body: readFileSync(join(folder, file)), contentType: '', now })
        .reports,
  );
  const { changed } = compileEdition({ stored: [], arrived, feeds: arrived.map(({ feed }) => feed), now });
  const stories = (await StoryIndex.of(changed)).home({ preferences: {} }, new Date(now));
  const joined = stories.filter(({ articles }) => articles.length > 1);
  const mixed = joined.filter(
    ({ articles }) => !sameStories.some((ids) => articles.every(({ id }) => ids.includes(id))),
  );
  return [
    {
      name: `Of Home’s ${stories.length} stories, those on one event`,
      value: stories.length - mixed.length,
      target: 97,
      atLeast: true,
    },
    { name: `Of the ${joined.length} with several articles`, value: joined.length - mixed.length },
  ];
}

export async function run(options: RunOptions): Promise<Figure[]> {
  const dated = allSides(options);
  return [
    ...feedFigures(options),
    ...(await homeFigures(options)),
    ...pairwise(`AllSides, ${dated.length} articles`, dated, 0.8),
    ...pairwise(
      'AllSides, six months without dates',
      dated.map((article) => ({ ...article, time: 0 })),
    ),
    ...pairwise('UCI headlines', uci(options)),
  ];
}
