import type { Config } from '../../../base/settings/config.ts';
import { shorten } from '../../../base/language/sentences.ts';
import { words } from '../../../base/language/words.ts';

/** Each publisher's name, the domains of its site and its feeds. */
const publishers: [name: string, domains: string[], ...feeds: string[]][] = [
  [
    'BBC News',
    ['bbc.co.uk', 'bbc.com'],
    'https://feeds.bbci.co.uk/news/world/rss.xml',
    'https://feeds.bbci.co.uk/news/business/rss.xml',
    'https://feeds.bbci.co.uk/news/science_and_environment/rss.xml',
  ],
  ['The Guardian', ['theguardian.com'], 'https://www.theguardian.com/world/rss'],
  ['DW', ['dw.com'], 'https://rss.dw.com/rdf/rss-en-all'],
  ['France 24', ['france24.com'], 'https://www.france24.com/en/rss'],
  [
    'The New York Times',
    ['nytimes.com'],
    'https://rss.nytimes.com/services/xml/rss/nyt/HomePage.xml',
    'https://rss.nytimes.com/services/xml/rss/nyt/World.xml',
  ],
  ['NPR', ['npr.org'], 'https://feeds.npr.org/1001/rss.xml'],
  ['CBC News', ['cbc.ca'], 'https://www.cbc.ca/webfeed/rss/rss-world'],
  ['MercoPress', ['mercopress.com'], 'https://en.mercopress.com/rss/'],
  ['Al Jazeera', ['aljazeera.com'], 'https://www.aljazeera.com/xml/rss/all.xml'],
  ['Africanews', ['africanews.com'], 'https://www.africanews.com/feed/rss'],
  ['The Hindu', ['thehindu.com'], 'https://www.thehindu.com/news/international/feeder/default.rss'],
  ['The Japan Times', ['japantimes.co.jp'], 'https://www.japantimes.co.jp/feed/'],
  ['CNA', ['channelnewsasia.com'], 'https://www.channelnewsasia.com/api/v1/rss-outbound-feed?_format=xml'],
  ['ABC Australia', ['abc.net.au'], 'https://www.abc.net.au/news/feed/51120/rss.xml'],
];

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
