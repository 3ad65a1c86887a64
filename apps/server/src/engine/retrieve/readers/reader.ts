import type { Document } from '../document.ts';

export interface RawFile {
  bytes: Uint8Array;
  /** As in a Content-Type header, with the charset if one is known. */
  type: string;
  /** Against which its relative links are resolved. */
  url: string;
}

/** What a reader makes of a file. */
export type Content = Pick<Document, 'text' | 'pageStarts' | 'pictures' | 'items' | 'point'> & {
  title?: string;
  date?: string | null;
};

/** Text past this is left unread: about 700 printed pages. */
export const MAX_TEXT_CHARS = 2_000_000;

/** A new one is a file in this folder that exports `read`, and a line in `all.ts`. */
export interface Reader {
  /** Matched against a media type in lower case, without parameters. */
  types: RegExp;
  /** It reads a small file in milliseconds and little memory, whatever the file holds. Others get a process of their own. */
  isQuick?: boolean;
  /** Called in a worker. `read` throws `Unreadable` to name a cause. */
  load: () => Promise<{ read: (file: RawFile) => Content | Promise<Content> }>;
}

export function joinPages(pages: string[]): Required<Pick<Content, 'text' | 'pageStarts'>> {
  let end = 0;
  return { text: pages.join('\n'), pageStarts: pages.map(({ length }) => (end += length + 1) - length - 1) };
}
