import { hash } from 'node:crypto';
import { webUrl } from '@visual-ai-answer/contract';

const LONGEST_ADDRESS = 2000;
const trackingParameter = /^(?:(?:utm|at|ns|wt)_\w+|cmp|fbclid|maca|ocid|ref|smid|traffic_source)$/i;

/** The full address, if it is one that may be opened. */
export function webAddress(link: string | undefined, base: string): string | undefined {
  const url = link?.trim() && URL.parse(link.trim(), base);
  if (!url) return undefined;
  // A relative link must not inherit the password of a private feed.
  url.username = url.password = '';
  return url.href.length <= LONGEST_ADDRESS ? webUrl.safeParse(url.href).data : undefined;
}

const shortHash = (text: string) => hash('sha256', text, 'hex').slice(0, 16);

export const feedId = shortHash;

/** The same for one article in several feeds, whatever each adds to the address. */
export function articleId(address: string): string {
  const { host, pathname, searchParams, hash: fragment } = new URL(address);
  const query = [...searchParams].filter(([name]) => !trackingParameter.test(name));
  const page = [host.replace(/^www\./, ''), pathname.replace(/\/$/, ''), query, fragment];
  return shortHash(JSON.stringify(page));
}
