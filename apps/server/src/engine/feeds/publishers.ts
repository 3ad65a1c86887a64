import type { Config } from '../../base/settings/config.ts';
import { shorten } from '../../base/language/sentences.ts';
import { words } from '../../base/language/words.ts';
import { publishers } from './default-feeds.ts';

export function feedsToPoll({ NEWS_FEEDS, PUBLIC_SOURCES }: Pick<Config, 'NEWS_FEEDS' | 'PUBLIC_SOURCES'>): string[] {
  const defaults = PUBLIC_SOURCES === 'on' ? publishers.flatMap(([, , ...feeds]) => feeds) : [];
  return [...new Set(NEWS_FEEDS ?? defaults)];
}

const NAME_CHARS = 48;
const sectionWords = new Set(
  `all and articles atom breaking business feed front headlines home homepage international latest local national news
  page politics rss science sport sports stories technology the top world`.split(/\s+/),
);

/** One name for all of a publisher's feeds: "Harbour Times - World" and "Sport | Harbour Times" are one outlet. */
export function publisherName(feedTitle: string, site: URL): string {
  const host = site.hostname.replace(/^www\./, '');
  const known = publishers.find(([, domains]) => domains.some((domain) => `.${host}`.endsWith(`.${domain}`)));
  if (known) return known[0];

  const parts = feedTitle.split(/ [-–—|>»·/:] |: /).filter((part) => words(part).some((w) => !sectionWords.has(w)));
  const inHost = (part: string) => host.replaceAll('-', '').includes(words(part.replace(/^the /i, '')).join(''));
  return shorten(parts.find(inHost) ?? parts.join(' – '), NAME_CHARS) || host;
}
