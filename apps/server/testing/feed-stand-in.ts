import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { encodeXML } from 'entities';
import { listenOnLoopback } from './loopback.ts';

export interface FeedItem {
  title: string;
  summary?: string;
  /** Null leaves the date out. */
  hoursAgo?: number | null;
  /** By default it is made from the title. */
  link?: string;
  pictured?: boolean;
}

/** A feed's items, or the way in which it fails. */
export type Script =
  FeedItem[] | 'status-500' | 'wait-an-hour' | 'gone' | 'hang' | 'reset' | 'html' | 'cut-off' | 'endless';

const PICTURE = Buffer.from('R0lGODlhAQABAIAAAAtuZgAAACH5BAAAAAAALAAAAAABAAEAAAICRAEAOw==', 'base64');

export function rssOf(publisher: string, items: FeedItem[], now = Date.now()): string {
  const site = `https://${publisher.toLowerCase().replace(/\W/g, '')}.example`;
  const entries = items.map(({ title, summary = '', hoursAgo = 1, link, pictured }) =>
    [
      `<item><title>${encodeXML(title)}</title>`,
      `<link>${encodeXML(link ?? `${site}/${hash('sha1', title).slice(0, 10)}`)}</link>`,
      `<description>${encodeXML(summary)}</description>`,
      hoursAgo === null ? '' : `<pubDate>${new Date(now - hoursAgo * 3_600_000).toUTCString()}</pubDate>`,
      pictured ? '<enclosure url="/picture.gif" type="image/gif" length="43"/>' : '',
      '</item>',
    ].join(''),
  );
  const channel = `<title>${encodeXML(publisher)}</title><link>${site}</link>${entries.join('\n')}`;
  return `<?xml version="1.0" encoding="UTF-8"?><rss version="2.0"><channel>${channel}</channel></rss>`;
}

/** Publishers' RSS feeds on loopback, by name, with validators as a web server gives them. */
export async function startFeedStandIn(initial: Record<string, Script>) {
  const scripts = new Map(Object.entries(initial));
  const startedAt = Date.now();
  const requests: { publisher: string; headers: IncomingHttpHeaders; status: number }[] = [];

  const server = await listenOnLoopback(({ headers, socket }, response, { pathname }) => {
    if (pathname === '/picture.gif') return response.end(PICTURE);
    const publisher = decodeURIComponent(pathname.slice(1));
    const script = scripts.get(publisher) ?? [];
    response.on('finish', () => requests.push({ publisher, headers, status: response.statusCode }));
    switch (script) {
      case 'hang':
        return;
      case 'reset':
        return socket.destroy();
      case 'status-500':
        return response.writeHead(500).end();
      case 'wait-an-hour':
        return response.writeHead(429, { 'retry-after': new Date(Date.now() + 3_600_000).toUTCString() }).end();
      case 'gone':
        return response.writeHead(410).end();
      case 'html':
        return response.end('<!doctype html><title>Just a moment</title>');
      case 'cut-off':
        return response.end('<rss version="2.0"><channel><item><title><![CDATA[Half a');
      case 'endless': {
        const flood = () => response.write(Buffer.alloc(2 ** 20, '<item/>'));
        response.on('drain', flood);
        return flood();
      }
    }
    const body = rssOf(publisher, script, startedAt);
    const validators = { etag: `"${hash('sha1', body)}"`, 'last-modified': new Date(startedAt).toUTCString() };
    if (headers['if-none-match'] === validators.etag) return response.writeHead(304, validators).end();
    return response.writeHead(200, { ...validators, 'content-type': 'application/rss+xml' }).end(body);
  });

  const addresses = [...scripts.keys()].map((publisher) => `${server.url}/${encodeURIComponent(publisher)}`);
  return {
    settings: { NEWS_FEEDS: addresses.join(',') },
    requests,
    set: (publisher: string, script: Script) => void scripts.set(publisher, script),
    close: server.close,
  };
}
