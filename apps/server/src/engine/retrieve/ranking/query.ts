import type { Wanted } from '../question/intent.ts';

export interface QueryTerm {
  stem: string;
  /** Its share of the question; the weights add up to 1. Rare terms weigh most. */
  weight: number;
  /** From 0 for an ordinary word to 1 for one that is only ever a name. */
  nameness: number;
  /** It frames the question, and an answer need not repeat it. */
  frames: boolean;
  synonyms: string[];
  /** Looser than synonyms: enough to rank by, not to quote by. */
  related: string[];
}

/** A question as it is matched against text. */
export interface Query {
  /** The part of the question that asks, folded. */
  text: string;
  terms: QueryTerm[];
  wanted: Wanted;
  /** The words, as typed, that were unknown and taken for typing errors. */
  mended: string[];
}

/** How well a text holds each of a query's terms, from 0 to 1. */
export type Match = number[];

const synonymMatch = 0.85;
const relatedMatch = 0.6;

/** Returns a function that matches the terms of a text against the query. */
export function matcherFor({ terms }: Query): (textTerms: string[]) => Match {
  const meanings = new Map<string, [index: number, strength: number][]>();
  terms.forEach((term, index) => {
    const add = (other: string, strength: number) =>
      meanings.set(other, [...(meanings.get(other) ?? []), [index, strength]]);
    add(term.stem, 1);
    for (const other of term.synonyms) add(other, synonymMatch);
    for (const other of term.related) add(other, relatedMatch);
  });
  return (textTerms) => {
    const match = new Array<number>(terms.length).fill(0);
    for (const term of textTerms) {
      const found = meanings.get(term);
      if (found) for (const [index, strength] of found) match[index] = Math.max(match[index] ?? 0, strength);
    }
    return match;
  };
}

export function isSureMatch(strength = 0): boolean {
  return strength >= synonymMatch;
}

export function either(a: Match, b: Match): Match {
  return a.map((strength, index) => Math.max(strength, b[index] ?? 0));
}

/** The share of the query that a match covers, with each term's weight scaled by `emphasis`. */
export function coverage(
  { terms }: Query,
  match: Match,
  emphasis?: (term: QueryTerm, index: number) => number,
): number {
  let held = 0;
  let whole = 0;
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index] as QueryTerm;
    const weight = emphasis ? term.weight * emphasis(term, index) : term.weight;
    held += weight * (match[index] ?? 0);
    whole += weight;
  }
  return whole > 0 ? held / whole : 1;
}

/** The share of the query's names that a match covers; 1 when it has none. */
export function nameCoverage(query: Query, match: Match): number {
  return coverage(query, match, ({ nameness }) => (nameness > 0.7 ? 1 : 0));
}
