import type { Point } from '@visual-ai-answer/contract';
import type { Subject } from '../types.ts';

/** What the library holds: an article, or an entry made from a table of data. */
export interface LibraryDocument {
  title: string;
  url: string;
  publisher: string;
  /** An ISO date or a year. */
  date: string | null;
  licence?: string;
  /** ISO 639-1; English unless given. */
  language?: string;
  /** The introduction, in whole sentences. The first says what the thing is. */
  lead: string;
  /** The sections after the introduction, under `== Headings ==`. */
  body?: string;
  aliases?: string[];
  /** From 0 (obscure) to 1 (known to everyone). */
  importance: number;
  /** Read from the first sentence unless given. */
  kind?: Subject['kind'];
  point?: Point;
  facts?: Subject['facts'];
  /** A file name on Wikimedia Commons. */
  image?: string;
  /** The Wikidata id. */
  qid?: string;
  /** An article unless given. A record is made from a table of data, a definition from a dictionary. */
  form?: 'article' | 'record' | 'definition';
  /** An article of the same name is about the same thing only if its introduction has one of these. */
  marks?: string[];
}

/** A document without its text, as a shelf stores it. */
export type DocumentDetails = Omit<LibraryDocument, 'lead' | 'body'> &
  Required<Pick<LibraryDocument, 'kind' | 'form' | 'language'>> & { living?: boolean };

/** Two copies of one article, say a pack's and a newer one loaded live, have the same identity. */
export function identityOf({
  publisher,
  language = 'en',
  title,
  url,
  form = 'article',
}: Omit<LibraryDocument, 'lead'>) {
  return form === 'article' ? `${publisher}|${language}|${title}` : url;
}
