import { onOneLine, shorten } from '../../../base/language/sentences.ts';
import { candidatesOf, GAP, labelSizeOf, passageOf, Selection, type Chunked } from './selection.ts';

export interface Result extends Chunked {
  /** From 0 to 1: how much its place among the results and its age count for it. */
  weight: number;
}

/** Snippets leave the pages this share of the room, if the pages can use it. */
const PAGES_SHARE = 0.55;
/** A page's opening says what it is about, in whatever words and language. */
const OPENING_WEIGHT = 0.3;

/** The greatest length to which the longer texts can be cut so that all fit. */
function fairLength(texts: string[], room: number): number {
  const lengths = texts.map(({ length }) => length).sort((a, b) => a - b);
  let left = room;
  for (const [at, length] of lengths.entries()) {
    const share = Math.floor(left / (lengths.length - at));
    if (length > share) return Math.max(1, share);
    left -= length;
  }
  return Infinity;
}

function withSnippet(snippet: string, passage: string): string {
  const held = onOneLine(passage);
  const isRepeated = snippet.split(/…|\.{3}/).every((part) => held.includes(onOneLine(part)));
  return isRepeated ? passage : [snippet, passage].filter(Boolean).join(GAP);
}

/** A passage for each result: its snippet, then its share of the best chunks of all the pages. */
export function pickPassages(results: Result[], queries: string[], maxChars: number): string[] {
  const total = (sizeOf: (result: Result) => number) => results.reduce((sum, result) => sum + sizeOf(result), 0);
  const room = maxChars - total(({ document }) => labelSizeOf(document));
  const forPages = Math.min(
    total(({ document }) => document.text.length),
    room * PAGES_SHARE,
  );
  const whole = results.map(({ document }) => document.snippet ?? '');
  const snippetLength = fairLength(whole, room - forPages);
  const snippets = whole.map((snippet) => shorten(snippet, snippetLength));

  const ranked = candidatesOf(results, queries)
    .map(({ of, at, score }) => ({ of, at, score: (score + OPENING_WEIGHT / (1 + at / 2)) * (of as Result).weight }))
    .sort((a, b) => b.score - a.score);
  const forBareResults = results.flatMap((result, index) =>
    snippets[index] ? [] : (ranked.find(({ of }) => of === result) ?? []),
  );
  const selection = new Selection();
  selection.fill([...forBareResults, ...ranked], room - snippets.join('').length);
  return results.map((result, index) => withSnippet(snippets[index] ?? '', passageOf(selection.of(result))));
}
