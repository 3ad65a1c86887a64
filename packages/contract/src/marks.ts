import { hasContent, type Answer } from './answer.ts';
import { isWritten, type Block } from './blocks/block.ts';
import type { Claim } from './claims.ts';
import type { Reading } from './markdown/citation-rule.ts';
import { citationsIn } from './markdown/citations.ts';
import { parseInline, withRaisedCitations, type Span } from './markdown/spans.ts';
import type { Part } from './outline/part.ts';
import type { Source } from './source.ts';

interface Placed {
  claim: Claim;
  start: number;
  end: number;
}

/** Not as a part of a longer word or number, unless the script has no spaces. */
function indexOfWhole(text: string, words: string, from = 0): number {
  const runsOn = /\d$/.test(words) ? /^[.,]?\d/ : /[a-z]$/i.test(words) ? /^[a-z]/i : undefined;
  for (let at = text.indexOf(words, from); at >= 0; at = text.indexOf(words, at + 1)) {
    const [before, after] = [text.slice(Math.max(0, at - 2), at), text.slice(at + words.length, at + words.length + 2)];
    if (!/[a-z\d]$|\d[.,]$/i.test(before) && !runsOn?.test(after)) return at;
  }
  return -1;
}

const longestFirst = (claims: Claim[]) => [...claims].sort((a, b) => b.text.length - a.text.length);

/** Where claims stand in a text. A cell is short enough to turn up inside another, so it must start a text or a sentence. */
function placeClaims(text: string, claims: Claim[]): Placed[] {
  const placed: Placed[] = [];
  for (const claim of longestFirst(claims)) {
    const start = claim.text ? indexOfWhole(text, claim.text) : -1;
    const end = start + claim.text.length;
    const isAstray = claim.labels && start > 0 && !/[.!?\]。>] ?$/.test(text.slice(0, start));
    if (start >= 0 && !isAstray && !placed.some((other) => start < other.end && other.start < end))
      placed.push({ claim, start, end });
  }
  return placed;
}

/** The figures and names that no source has, or all of a contradicted claim that has none. */
function underlinesOf({ claim, start, end }: Placed, text: string): Placed[] {
  if (!claim.unfound) return claim.conflict ? [{ claim, start, end }] : [];
  return claim.unfound.flatMap((words) => {
    const at = indexOfWhole(text.slice(start, end), words);
    return at < 0 ? [] : { claim, start: start + at, end: start + at + words.length };
  });
}

function cutAt(span: Span, offsets: number[]): Span[] {
  if (span.kind !== 'words') return [span];
  const inside = offsets.map((at) => at - span.start).filter((at) => at > 0 && at < span.text.length);
  const starts = [...new Set([0, ...inside])].sort((a, b) => a - b);
  return starts.map((at, index) => ({ ...span, start: span.start + at, text: span.text.slice(at, starts[index + 1]) }));
}

/** On a citation, `claim` is what it is cited for. On words, it is what they are underlined for. */
export type MarkedSpan = Span & { claim?: Claim };

/** Inline Markdown as it is shown, with the marks of the claims that stand in it. */
export function markedSpans(text: string, reading: Reading & { claims?: Claim[] }): MarkedSpan[] {
  const { claims = [] } = reading;
  const placed = placeClaims(text, claims);
  const labelled = claims.filter(({ labels, unfound }) => unfound && labels?.includes(text));
  const underlines = [...placed, ...labelled.map((claim) => ({ claim, start: 0, end: text.length }))].flatMap((each) =>
    underlinesOf(each, text),
  );
  const edges = underlines.flatMap(({ start, end }) => [start, end]);
  return withRaisedCitations(parseInline(text, reading))
    .flatMap((span) => cutAt(span, edges))
    .map((span) => {
      const around = (span.kind === 'citation' ? placed : underlines).find(
        ({ start, end }) => start <= span.start && span.start < end,
      );
      return around ? { ...span, claim: around.claim } : span;
    });
}

/** Whether the check has yet to see the block, or never did because the server went down. */
export function isUnchecked(block: Block, { request, status }: Pick<Answer, 'request' | 'status'>): boolean {
  return request.kind === 'ask' && status !== 'complete' && !block.claims && hasContent(block) && isWritten(block);
}

/** A claim that kept its citation only because the check could not tell has not been found. */
export const isFound = ({ support }: Claim) => support.some(({ found }) => found.length > 0);

/** Plain text has no grey, so a citation that was not confirmed is written `[1?]`. */
export function withDoubts(markdown: string, claims: Claim[] = []): string {
  // One claim's words may stand inside another's, so a citation belongs to the longest claim around it.
  const owners: Record<number, Claim> = {};
  const present = longestFirst(claims.filter(({ text }) => markdown.includes(text)));
  for (const [index, claim] of present.entries()) {
    // Claims with the same words, as cells often are, take their places in order.
    const hasTwin = present.slice(index + 1).some(({ text }) => text === claim.text);
    for (const { end } of citationsIn(claim.text))
      for (let at = -1; (at = indexOfWhole(markdown, claim.text, at + 1)) >= 0;)
        if ((owners[at + end - 1] ??= claim) === claim && hasTwin) break;
  }
  return markdown.replace(/]/g, (bracket, at: number) =>
    owners[at]?.support.length && !isFound(owners[at]) ? '?]' : bracket,
  );
}

/** "5 of 6 claims found in the sources". */
export function claimTally(answer: Answer): string | undefined {
  const { request, blocks, sources } = answer;
  if (request.kind !== 'ask' || sources.length === 0) return undefined;
  const claims = blocks.filter(isWritten).flatMap(({ claims = [] }) => claims.filter((claim) => !claim.isDerived));
  const found = claims.filter(isFound).length;
  const unconfirmed = claims.filter(({ support }) => support.length > 0).length - found;
  const all = `${claims.length} ${claims.length === 1 ? 'claim' : 'claims'}`;
  // Where the check could tell nothing, as of a photo, "0 found" would read as a verdict.
  const hasVerdict = unconfirmed < claims.length;
  const remarks = [
    hasVerdict && `${found} of ${all} found in the sources`,
    unconfirmed > 0 && (hasVerdict ? `${unconfirmed} could not be confirmed` : `${all} could not be checked`),
    blocks.some((block) => isUnchecked(block, answer)) &&
      (claims.length > 0 ? 'the rest was not checked' : 'Not checked against the sources'),
  ];
  return remarks.filter(Boolean).join('; ') || undefined;
}

export interface Objection {
  claim: Claim;
  source: Source;
  /** "Wikipedia says otherwise:" */
  lead: string;
  /** Plain text. */
  quote: string;
}

/** What sources say against these claims, each quote once. */
export function objectionsTo(claims: Claim[], sources: Source[]): Objection[] {
  const objections = claims.flatMap((claim) => {
    const source = sources.find(({ n }) => n === claim.conflict?.n);
    return source && claim.conflict
      ? { claim, source, lead: `${source.publisher || source.title} says otherwise:`, quote: claim.conflict.quote }
      : [];
  });
  return objections.filter(({ quote }, at) => objections.findIndex((other) => other.quote === quote) === at);
}

/** A block's marks in words, for wherever it is copied or shared to. */
export function marksOf({ claims = [] }: Block, sources: Source[]): Part[] {
  const unfound = [...new Set(claims.flatMap((claim) => claim.unfound ?? []))];
  const objections = objectionsTo(claims, sources);
  return unfound.length + objections.length > 0 ? [{ type: 'marks', unfound, objections }] : [];
}
