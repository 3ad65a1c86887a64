import { unescape } from 'node:querystring';
import type { Document } from '../document.ts';

function keyOf({ url, text }: Document): string {
  const { host, pathname, search, hash } = new URL(url);
  const query = search ? [...new URLSearchParams(search)].filter(([name]) => !/^utm_|clid$|^srsltid$/.test(name)) : [];
  const path = (pathname.includes('%') ? unescape(pathname) : pathname).replace(/\/$/, '');
  return `${host.replace(/^www\.|(?<=^|\.)m\./, '')}${path}?${query.join('&')}${text && hash}`;
}

const knownKeys = new WeakMap<Document, string>();

/** Equal for the addresses under which engines give one page. What has its own text, as a table's row, keeps its `#`. */
export function pageKey(page: Document): string {
  let key = knownKeys.get(page);
  if (!key) knownKeys.set(page, (key = keyOf(page)));
  return key;
}

/** The first of every list, then the second, and so on. A page that is found again keeps its place and gains the snippet. */
export function mergeLists(lists: Document[][]): Document[] {
  const inTurn = lists.flatMap((list) => [...list.entries()]).sort(([a], [b]) => a - b);
  const merged = new Map<string, Document>();
  for (const [, found] of inTurn) {
    const key = pageKey(found);
    const first = merged.get(key);
    if (first) {
      const isNew = found.snippet && !first.snippet?.includes(found.snippet);
      const snippet = [first.snippet, isNew && found.snippet].filter(Boolean).join(' … ');
      merged.set(key, { ...first, snippet, date: first.date ?? found.date });
    } else merged.set(key, found);
  }
  return [...merged.values()];
}
