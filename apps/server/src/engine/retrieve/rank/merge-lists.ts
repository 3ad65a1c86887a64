import { unescape } from 'node:querystring';
import type { Document } from '../document.ts';

/** Equal for the addresses under which engines give one page. */
export function pageKey({ url }: Pick<Document, 'url'>): string {
  const { host, pathname, search } = new URL(url);
  const query = search ? [...new URLSearchParams(search)].filter(([name]) => !/^utm_|clid$|^srsltid$/.test(name)) : [];
  const path = unescape(pathname).replace(/\/$/, '');
  return `${host.replace(/^www\.|(?<=^|\.)m\./, '')}${path}?${query.join('&')}`;
}

/** The first of every list, then the second, and so on. A page that is found again keeps its place and gains the snippet. */
export function mergeLists(lists: Document[][]): Document[] {
  const inTurn = lists.flatMap((list) => [...list.entries()]).sort(([a], [b]) => a - b);
  const merged = new Map<string, Document>();
  for (const [, found] of inTurn) {
    const key = pageKey(found);
    const first = merged.get(key);
    const isNew = found.snippet && !first?.snippet?.includes(found.snippet);
    const snippet = [first?.snippet, isNew && found.snippet].filter(Boolean).join(' … ');
    merged.set(key, first ? { ...first, snippet, date: first.date ?? found.date } : found);
  }
  return [...merged.values()];
}
