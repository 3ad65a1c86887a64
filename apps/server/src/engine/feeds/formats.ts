import { parseFeed, type AtomFeed, type MediaNs, type RssFeed } from 'feedsmith';

export interface Image {
  url?: string;
  width?: number;
}

/** What RSS, RDF, Atom and JSON Feed have in common. Text may be HTML, and addresses may be relative. */
export interface Item {
  title?: string;
  link?: string;
  /** Atom's `xml:base`. */
  base?: string;
  description?: string;
  content?: string;
  dates: (string | undefined)[];
  images: Image[];
  categories: string[];
}

export interface Channel {
  language?: string;
  title?: string;
  site?: string;
  base?: string;
  items: Item[];
}

function isImage({ url = '', type, medium }: { url?: string; type?: string; medium?: string }): boolean {
  return (type ?? medium)?.startsWith('image') ?? !/\.(?:mp[34]|m4[av]|m3u8|mov|ogg|pdf|webm)(?:\?|$)/i.test(url);
}

function mediaImages(media: MediaNs.ItemOrFeed | undefined): Image[] {
  const groups = [media ?? {}, ...(media?.groups ?? [])];
  const contents = groups.flatMap((group) => group.contents ?? []);
  return [...contents.filter(isImage), ...[...groups, ...contents].flatMap((each) => each.thumbnails ?? [])];
}

function fromRss(item: RssFeed.Item<string>): Item {
  const { title, description, guid } = item;
  return {
    title,
    description,
    link: item.link ?? (guid?.isPermaLink !== false && /^https?:/.test(guid?.value ?? '') ? guid?.value : undefined),
    content: item.content?.encoded,
    categories: [...(item.categories ?? []).flatMap(({ name }) => name ?? []), ...(item.dc?.subjects ?? [])],
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    images: [...mediaImages(item.media), ...(item.enclosures ?? []).filter(isImage)],
  };
}

function pageOf(links: AtomFeed.Entry<string>['links']): string | undefined {
  return links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
}

function fromAtom(entry: AtomFeed.Entry<string>): Item {
  const enclosures = (entry.links ?? []).flatMap(({ rel, href, type }) =>
    rel === 'enclosure' ? { url: href, type } : [],
  );
  return {
    title: entry.title?.value,
    link: pageOf(entry.links),
    base: entry.xml?.base,
    description: entry.summary?.value,
    content: entry.content?.value,
    categories: (entry.categories ?? []).flatMap(({ term }) => term ?? []),
    dates: [entry.published, entry.updated],
    images: [...mediaImages(entry.media), ...enclosures.filter(isImage)],
  };
}

/** Throws when the text is no feed. */
export function channelOf(text: string): Channel {
  const { format, feed } = parseFeed(text);
  switch (format) {
    case 'rss':
      return { title: feed.title, site: feed.link, language: feed.language, items: (feed.items ?? []).map(fromRss) };
    case 'rdf':
      return { title: feed.title, site: feed.link, items: (feed.items ?? []).map(fromRss) };
    case 'atom':
      return {
        title: feed.title?.value,
        site: pageOf(feed.links),
        base: feed.xml?.base,
        language: feed.xml?.lang,
        items: (feed.entries ?? []).map(fromAtom),
      };
    case 'json':
      return {
        title: feed.title,
        site: feed.home_page_url,
        language: feed.language,
        items: (feed.items ?? []).map((item) => ({
          title: item.title,
          link: item.url,
          description: item.summary,
          content: item.content_html ?? item.content_text,
          categories: item.tags ?? [],
          dates: [item.date_published, item.date_modified],
          images: [{ url: item.image }],
        })),
      };
  }
}
