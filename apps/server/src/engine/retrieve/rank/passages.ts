import { onOneLine, shorten } from '../../../base/language/sentences.ts';
import { fairShare } from './fair-share.ts';
import { candidatesOf, GAP, labelSizeOf, passageOf, Selection, type Candidate, type Chunked } from './selection.ts';

export interface Result extends Chunked {
  /** From 0 to 1: how much its place among the results and its age count for it. */
  weight: number;
}

/** Snippets leave the pages this share of the room, if the pages can use it. */
const PAGES_SHARE = 0.55;
/** A page's opening says what it is about, in whatever words and language. */
const OPENING_WEIGHT = 0.3;
/** What a chunk keeps of its score when better ones have all its words. */
const REPEAT_WORTH = 0.4;
const CONTENDERS = 300;

const byScore = (a: Candidate, b: Candidate) => b.score - a.score;

/** Pages on one subject say much the same, so a chunk is worth what it adds to the better ones. */
function bestFirst(candidates: Candidate[]): Candidate[] {
  const sorted = candidates.toSorted(byScore);
  const said = new Set<number>();
  const contenders = sorted.slice(0, CONTENDERS).map(({ of, at, score }) => {
    const terms = of.chunks.terms.subarray(of.chunks.termStarts[at], of.chunks.termStarts[at + 1]);
    const newShare = terms.reduce((count, term) => count + Number(!said.has(term)), 0) / (terms.length || 1);
    for (const term of terms) said.add(term);
    return { of, at, score: score * (REPEAT_WORTH + (1 - REPEAT_WORTH) * newShare) };
  });
  return [...contenders.sort(byScore), ...sorted.slice(CONTENDERS)];
}

function isWithin(snippet: string, passage: string): boolean {
  const held = onOneLine(passage);
  return snippet.split(/…|\.{3}/).every((part) => held.includes(onOneLine(part)));
}

function withoutTitle(passage: string, { document: { title } }: Result): string {
  const end = passage.indexOf('\n');
  return end > 0 && title.startsWith(passage.slice(0, end)) ? passage.slice(end + 1) : passage;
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
  const snippetLength = fairShare(
    whole.map(({ length }) => length),
    room - forPages,
  );
  const snippets = whole.map((snippet) => shorten(snippet, snippetLength));

  const ranked = bestFirst(
    candidatesOf(results, queries).map(({ of, at, score }) => ({
      of,
      at,
      score: (score + OPENING_WEIGHT / (1 + at / 2)) * (of as Result).weight,
    })),
  );
  const forBareResults = results.flatMap((result, index) =>
    snippets[index] ? [] : (ranked.find(({ of }) => of === result) ?? []),
  );
  const selection = new Selection();
  const roomBeside = (texts: string[]) => room - texts.join(GAP).length - GAP.length;
  selection.fill([...forBareResults, ...ranked], roomBeside(snippets));
  // A snippet that the chosen chunks repeat gives its room to further chunks.
  const kept = results.map((result, at) =>
    isWithin(snippets[at] ?? '', passageOf(selection.of(result))) ? '' : (snippets[at] ?? ''),
  );
  selection.fill(ranked, roomBeside(kept));
  return results.map((result, at) =>
    [kept[at], withoutTitle(passageOf(selection.of(result)), result)].filter(Boolean).join(GAP),
  );
}
