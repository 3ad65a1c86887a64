import { detectLanguage } from '../../base/language/detect.ts';
import { DAY } from '../../base/time.ts';
import { instantIn } from './dates.ts';
import { decodeFeed } from './decode.ts';
import { channelOf, type Item } from './formats.ts';
import { indexEntryOf } from './index-entry.ts';
import { articleId, feedId, webAddress } from './links.ts';
import { pictureOf } from './picture.ts';
import { publisherName } from './publishers.ts';
import { KEEP_MS, MOST_ARTICLES, splitList, type Report } from './report.ts';
import { sectionsOf, sectionsOfFeed } from './sections.ts';
import { summaryOf, titleOf } from './wording.ts';

export interface FetchedFeed {
  url: string;
  /** Its address after redirects, which relative links start from. */
  servedFrom?: string;
  body: Uint8Array;
  contentType: string;
  now: number;
  /** The undated items of the last reading. Absent at the first, when nothing tells how old they are. */
  undated?: string[];
  maxAgeMs?: number;
}

export interface Reading {
  reports: Report[];
  undated: string[];
}

/** A time further ahead than this is no slip of a clock or a zone. */
const CLOCK_ERROR_MS = DAY;

const TITLES_SAMPLED = 20;
const CATEGORIES_READ = 20;

const isInLatin = (title = '') => !/^[^]{0,60}[^\P{L}\p{sc=Latin}]{2}/u.test(title);

/** One headline is too short to tell its language, so it takes that of the feed's others in its script. */
function languageReader(items: Item[], declared?: string): (title: string) => string {
  const languages = new Map(
    Array.from(
      Map.groupBy(items, ({ title }) => isInLatin(title)),
      ([latin, own]) => {
        const titles = own.slice(0, TITLES_SAMPLED).map(({ title = '' }) => title.slice(0, 100));
        return [latin, detectLanguage(titles.join('. '), declared)];
      },
    ),
  );
  return (title) => languages.get(isInLatin(title)) ?? detectLanguage(title, declared);
}

/** The recent articles of a feed. An unusable item is passed over; a text that is no feed throws. */
export function readFeed(feed: FetchedFeed): Reading {
  const { now, maxAgeMs = KEEP_MS, servedFrom = feed.url } = feed;
  const channel = channelOf(decodeFeed(feed.body, feed.contentType));
  const items = channel.items.slice(0, MOST_ARTICLES);
  const feedBase = webAddress(channel.base, servedFrom) ?? servedFrom;
  const site = new URL(webAddress(channel.site, feedBase) ?? feed.url);
  const publisher = publisherName(titleOf(channel.title ?? '', ''), site);
  const languageOf = languageReader(items, channel.language);
  const ofFeed = sectionsOfFeed(feed.url, channel.title ?? '');
  const undatedBefore = feed.undated && new Set(feed.undated);
  const reading: Reading = { reports: [], undated: [] };

  for (const item of items) {
    const base = webAddress(item.base, feedBase) ?? feedBase;
    const url = webAddress(item.link, base);
    const title = titleOf(item.title ?? '', publisher);
    if (!url || !title) continue;
    const id = articleId(url);

    const stated = item.dates.map((date) => instantIn(date)).find((instant) => instant !== undefined);
    if (stated === undefined) reading.undated.push(id);
    const time = stated ?? (undatedBefore?.has(id) === false ? now : undefined);
    if (time === undefined || time < now - maxAgeMs || time > now + CLOCK_ERROR_MS) continue;

    const summary = summaryOf(item.description ?? '', title) || summaryOf(item.content ?? '', title);
    const language = languageOf(title);
    const entry = indexEntryOf(title, summary, language);
    const categories = item.categories.slice(0, CATEGORIES_READ);
    reading.reports.push({
      id,
      feed: feedId(feed.url),
      publisher,
      url,
      title,
      summary,
      imageUrl: pictureOf(item, base),
      publishedAt: new Date(Math.min(time, now)).toISOString(),
      arrivedAt: new Date(now).toISOString(),
      language,
      sections: sectionsOf({ ofFeed, url, categories, countries: splitList(entry.countries) }).join(' '),
      ...entry,
    });
  }
  return reading;
}
