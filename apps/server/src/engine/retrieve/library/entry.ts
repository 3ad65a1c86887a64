import type { Fact } from '../../wikimedia/facts.ts';
import type { Document } from '../document.ts';

/** What the library holds: an article, or a row of a reference table put into sentences. */
export interface Entry extends Document {
  /** The English Wikipedia titles and redirects that mean exactly this. */
  titles?: string[];
  /** What a question may call it. Its title, less any qualifier, unless given. */
  names?: string[];
  /** For the rows of a large table, whose shared wording would match every question. */
  isFoundByNameOnly?: boolean;
  /** From 0 (the default) to 1 (known to everyone). */
  importance?: number;
  /** A few words on what it is. */
  description?: string;
  facts?: Fact[];
  /** About how far across a place is. */
  extentKm?: number;
}

/** As Wikipedia reads a title: only its first letter has no case, so "Red meat" is not "Red Meat". */
export function normalTitle(title: string): string {
  const spaced = title
    .normalize('NFC')
    .replaceAll('’', "'")
    .replace(/[\s_]+/g, ' ');
  return spaced.trim().replace(/^./u, (first) => first.toUpperCase());
}
