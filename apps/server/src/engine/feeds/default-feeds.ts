const each = (paths: string, addressOf: (path: string) => string) => paths.split(/\s+/).map(addressOf);

/** Each publisher's name, the domains of its site and its feeds. */
export const publishers: [name: string, domains: string[], ...feeds: string[]][] = [
  [
    'BBC News',
    ['bbc.co.uk', 'bbc.com'],
    ...each(
      `news/world news/business news/technology news/science_and_environment news/health news/entertainment_and_arts
      sport news/uk news/world/africa news/world/asia news/world/europe news/world/latin_america news/world/middle_east
      news/world/us_and_canada mundo portuguese`,
      (path) => `https://feeds.bbci.co.uk/${path}/rss.xml`,
    ),
  ],
  [
    'The Guardian',
    ['theguardian.com'],
    ...each(
      'world politics uk/business uk/technology environment culture',
      (path) => `https://www.theguardian.com/${path}/rss`,
    ),
  ],
  [
    'The New York Times',
    ['nytimes.com'],
    ...each(
      'HomePage World Business Technology Science Health Arts',
      (name) => `https://rss.nytimes.com/services/xml/rss/nyt/${name}.xml`,
    ),
  ],
  ['DW', ['dw.com'], ...each('en de sp br', (edition) => `https://rss.dw.com/rdf/rss-${edition}-all`)],
  ['France 24', ['france24.com'], ...each('en fr es', (edition) => `https://www.france24.com/${edition}/rss`)],
  ['NPR', ['npr.org'], 'https://feeds.npr.org/1001/rss.xml'],
  ['CBC News', ['cbc.ca'], 'https://www.cbc.ca/webfeed/rss/rss-world'],
  ['MercoPress', ['mercopress.com'], 'https://en.mercopress.com/rss/'],
  ['Al Jazeera', ['aljazeera.com'], 'https://www.aljazeera.com/xml/rss/all.xml'],
  ['Africanews', ['africanews.com'], 'https://www.africanews.com/feed/rss'],
  ['The Hindu', ['thehindu.com'], 'https://www.thehindu.com/news/international/feeder/default.rss'],
  ['The Japan Times', ['japantimes.co.jp'], 'https://www.japantimes.co.jp/feed/'],
  ['CNA', ['channelnewsasia.com'], 'https://www.channelnewsasia.com/api/v1/rss-outbound-feed?_format=xml'],
  ['ABC Australia', ['abc.net.au'], 'https://www.abc.net.au/news/feed/51120/rss.xml'],
  ['El País', ['elpais.com'], 'https://feeds.elpais.com/mrss-s/pages/ep/site/elpais.com/portada'],
  ['Le Monde', ['lemonde.fr'], 'https://www.lemonde.fr/rss/une.xml'],
  ['Tagesschau', ['tagesschau.de'], 'https://www.tagesschau.de/xml/rss2/'],
  ['Der Spiegel', ['spiegel.de'], 'https://www.spiegel.de/schlagzeilen/index.rss'],
  ['G1', ['g1.globo.com'], 'https://g1.globo.com/rss/g1/'],
  ['ANSA', ['ansa.it'], 'https://www.ansa.it/sito/ansait_rss.xml'],
];
