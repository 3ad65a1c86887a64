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
}
