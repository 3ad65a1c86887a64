import { decodeHTML } from 'entities';

/** The text of a fragment of HTML, on one line. */
export function plainText(html: string): string {
  return decodeHTML(html.replace(/<(?:br|\/p|\/li|\/div)\b[^<>]*>/gi, ' ').replace(/<\/?[a-z][^<>]*>/gi, ''))
    .replace(/\s+/g, ' ')
    .trim();
}
