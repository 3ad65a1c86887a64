import { decodeHTML } from 'entities';
import { onOneLine } from './sentences.ts';

/** The text of a fragment of HTML, on one line. */
export function plainText(html: string): string {
  return onOneLine(
    decodeHTML(html.replace(/<(?:br|\/p|\/li|\/div)\b[^<>]*>/gi, ' ').replace(/<\/?[a-z][^<>]*>/gi, '')),
  );
}
