import type { Chunks } from '../retrieve/rank/chunks.ts';
import { relevance } from '../retrieve/rank/relevance.ts';
import { candidatesOf, startOf, type Candidate } from '../retrieve/rank/selection.ts';
import type { AttachedFile } from './attachments.ts';

export interface Page {
  file: AttachedFile;
  /** From 1. */
  number: number;
  /** Those that bear most on the queries first. */
  chunks: Candidate[];
  score: number;
}

/** A question with more numbers than these is about figures, not pages. */
const MOST_NAMED = 3;

/** The chunks of each page joined into one, so that the ranker scores pages. */
function byPage({ chunks }: AttachedFile, pages: Candidate[][]): Chunks {
  const termStarts = [...pages.map(([first]) => chunks.termStarts[first?.at ?? 0] ?? 0), chunks.terms.length];
  return { ...chunks, termStarts: Uint32Array.from(termStarts), headings: new Int32Array(pages.length) };
}

/** The pages that have text, in order. Each scores for the queries' words that it has, and for having them together. */
export function scorePages(files: AttachedFile[], queries: string[]): Page[] {
  const chunksByFile = Map.groupBy(candidatesOf(files, queries), ({ of }) => of);
  const grouped = files.map((file) => {
    const { pageStarts = [] } = file.document;
    const numberOf = (chunk: Candidate) => pageStarts.findLastIndex((start) => start <= startOf(chunk)) + 1;
    return { file, pages: Map.groupBy(chunksByFile.get(file) ?? [], numberOf) };
  });
  const asWholes = relevance(
    grouped.map(({ file, pages }) => byPage(file, [...pages.values()])),
    queries,
  );
  return grouped.flatMap(({ file, pages }, fileAt) =>
    Array.from(pages, ([number, chunks], at) => {
      const [best] = chunks.sort((a, b) => b.score - a.score);
      return { file, number, chunks, score: (asWholes[fileAt]?.[at] ?? 0) + (best?.score ?? 0) };
    }),
  );
}

/**
 * The likeliest pages first: each file's best, any whose number the query gives, in whatever language, then the
 * rest by score. A file's first page, which says what it is, whose and of when, is never far down.
 */
export function likeliest(pages: Page[], query: string): Page[] {
  const numbers = query.match(/(?<!\d[.,]?|[a-z])\d{1,3}(?![\d%]|[.,]\d)/gi)?.map(Number) ?? [];
  const named = numbers.length > MOST_NAMED ? [] : pages.filter(({ number }) => numbers.includes(number));
  const matching = pages.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);
  const bestOfFiles = [...Map.groupBy(matching, ({ file }) => file).values()].flatMap((own) => own.slice(0, 1));
  const openings = pages.filter(({ file }, at) => file !== pages[at - 1]?.file);
  return [...new Set([...bestOfFiles, ...named, ...matching.slice(0, 4), ...openings, ...matching])];
}
