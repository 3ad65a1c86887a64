import { detectLanguage } from '../../../base/language/detect.ts';
import { DAY } from '../../../base/time.ts';
import { KEEP_MS, MOST_ARTICLES, termsOf, type Report } from '../article.ts';
import { instantIn } from './dates.ts';
import { decodeFeed } from './decode.ts';
import { channelOf, type Item } from './formats.ts';
import { articleId, feedId, webAddress } from './links.ts';
import { pictureOf } from './picture.ts';
import { publisherName } from './publishers.ts';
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

function languageOf(items: Item[]): string {
  const titles = items.slice(0, 20).map(({ title = '' }) => title.slice(0, 100));
  return detectLanguage(titles.join('. '));
}

/** The recent articles of a feed. An unusable item is passed over; a text that is no feed throws. */
export function readFeed(feed: FetchedFeed): Reading {
  const { now, maxAgeMs = KEEP_MS, servedFrom = feed.url } = feed;
  const channel = channelOf(decodeFeed(feed.body, feed.contentType));
  const items = channel.items.slice(0, MOST_ARTICLES);
  const feedBase = webAddress(channel.base, servedFrom) ?? servedFrom;
  const site = new URL(webAddress(channel.site, feedBase) ?? feed.url);
  const publisher = publisherName(titleOf(channel.title ?? '', ''), site);
  const language = languageOf(items);
  const undatedBefore = feed.undated && new Set(feed.undated);
  const reading: Reading = { reports: [], undated: [] };

  for (const item of items) {
    const base = webAddress(item.base, feedBase) ?? feedBase;
    const url = webAddress(item.link, base);
    const title = titleOf(item.title ?? '', publisher);
    if (!url || !title) continue;
    const id = articleId(url);

    const stated = item.dates.map(instantIn).find((instant) => instant !== undefined);
    if (stated === undefined) reading.undated.push(id);
    const time = stated ?? (undatedBefore?.has(id) === false ? now : undefined);
    if (time === undefined || time < now - maxAgeMs || time > now + CLOCK_ERROR_MS) continue;

    const summary = summaryOf(item.description ?? '', title) || summaryOf(item.content ?? '', title);
    reading.reports.push({
      id,
      feed: feedId(feed.url),
      publisher,
      url,
      title,
      summary,
      imageUrl: pictureOf(item, base),
      publishedAt: new Date(Math.min(time, now)).toISOString(),
      titleTerms: termsOf(title, language),
      summaryTerms: termsOf(summary, language),
    });
  }
  return reading;
}
