import { sentenceSpans } from '../../../base/language/sentences.ts';
import { terms } from '../../../base/language/words.ts';
import type { Document } from '../document.ts';

/** A text cut into chunks, with their terms as numbers: cheap to pass between threads, and to score. */
export interface Chunks {
  /** Chunk `i` is the text from `starts[i]` to `starts[i + 1]`. */
  starts: Uint32Array;
  /** Where the heading or table header above each chunk starts, or -1. */
  headings: Int32Array;
  /** Chunk `i` has the terms from `termStarts[i]` to `termStarts[i + 1]`. */
  termStarts: Uint32Array;
  terms: Int32Array;
}

const CHUNK_CHARS = 300;
const HEADING_CHARS = 90;
const TABLE_HEADER_CHARS = 240;

function hashOf(term: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < term.length; at++) hash = Math.imul(hash ^ term.charCodeAt(at), 0x01000193);
  return hash >> 2;
}

export const hashedTerms = (text: string): number[] => terms(text).map(hashOf);

export function lineAt(text: string, start: number): string {
  const end = text.indexOf('\n', start);
  return text.slice(start, end < 0 ? undefined : end);
}

const isRow = (line: string) => line.includes(' | ');
const isHeading = (line: string, next: string) =>
  line.length <= HEADING_CHARS &&
  (next.length > line.length || /^(?:-|1\.) /.test(next)) &&
  /^(?:#+ )?[\p{Lu}\p{Lo}\d](?!\d*\. )[^|]*[^.!。,;{}|]$/u.test(line);

/** Where a line may be cut: between sentences, and in an endless one between words. */
function cutsIn(line: string): number[] {
  if (line.length <= CHUNK_CHARS) return [0];
  return sentenceSpans(line).flatMap(({ start, end }, index) => {
    const cuts = [index === 0 ? 0 : start];
    for (let at = start + CHUNK_CHARS; end - at > CHUNK_CHARS / 2; at += CHUNK_CHARS) {
      const space = line.slice(at, at + 40).indexOf(' ');
      cuts.push(at + (space >= 0 ? space + 1 : Number(/[\udc00-\udfff]/.test(line.charAt(at)))));
    }
    return cuts;
  });
}

/** A chunk is whole lines or sentences. A heading, a table and a page each start a new one. */
export function chunksOf({ text, pageStarts = [] }: Pick<Document, 'text' | 'pageStarts'>): Chunks {
  const [starts, headings]: [number[], number[]] = [[], []];
  const pages = new Set(pageStarts);
  const lines = text.split('\n');
  let [lineStart, heading, header] = [0, -1, -1];
  let isNewPage = false;

  for (const [at, line] of lines.entries()) {
    isNewPage ||= pages.has(lineStart);
    const opensTable = isRow(line) && !isRow(lines[at - 1] ?? '');
    const opensSection = isHeading(line, lines[at + 1] || (lines[at + 2] ?? ''));
    if (opensSection) heading = lineStart;
    if (opensTable || !isRow(line)) header = opensTable && line.length <= TABLE_HEADER_CHARS ? lineStart : -1;
    const cuts = line.trim() ? cutsIn(line) : [];
    for (const [index, cut] of cuts.entries()) {
      const held = lineStart + cut - (starts.at(-1) ?? -Infinity);
      const isFull = held + (cuts[index + 1] ?? line.length) - cut > CHUNK_CHARS;
      if (!isNewPage && (held <= HEADING_CHARS || !(isFull || opensSection || opensTable))) continue;
      starts.push(lineStart + cut);
      // In a file's pages every line is short, so none can be told for a heading.
      headings.push(header >= 0 && !opensTable ? header : pages.size > 0 ? -1 : heading);
      isNewPage = false;
    }
    lineStart += line.length + 1;
  }

  const termStarts = [0];
  const all: number[] = [];
  for (const [at, start] of starts.entries()) {
    const above = headings[at] ?? -1;
    const context = above >= 0 && above < start ? lineAt(text, above) : '';
    termStarts.push(all.push(...hashedTerms(`${context}\n${text.slice(start, starts[at + 1])}`)));
  }
  return {
    starts: Uint32Array.from([...starts, text.length]),
    headings: Int32Array.from(headings),
    termStarts: Uint32Array.from(termStarts),
    terms: Int32Array.from(all),
  };
}
