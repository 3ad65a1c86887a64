import type { Finding } from '../document.ts';
import { candidatesOf, labelSizeOf, passageOf, Selection, type Candidate, type Chunked } from './selection.ts';

/** The rest is an even sample, since "summarise this" names nothing that the text says. */
const RELEVANT_SHARE = 0.7;

/** Multiples of the golden ratio fall evenly however many of them are taken. A short text gets as many as a long one. */
function evenly(chunks: Candidate[]): Candidate[] {
  const turnOf = ({ of, at }: Candidate) => ((at * 0.618_033_988_75) % 1) * of.chunks.headings.length;
  return chunks.toSorted((a, b) => turnOf(a) - turnOf(b));
}

/** All of the documents if they fit; otherwise their openings, what bears on the queries, and an even sample. */
export function pickExcerpts(documents: Chunked[], queries: string[], maxChars: number): Finding[] {
  const all = candidatesOf(documents, queries);
  const parts = Array.from(
    Map.groupBy(all, ({ of }) => of.document),
    ([document, chunks]) => ({ document, chunks }),
  );
  const wholeSize =
    documents.reduce((sum, { document }) => sum + document.text.length, 0) +
    parts.reduce((sum, { document }) => sum + labelSizeOf(document), 0);

  const selection = new Selection();
  const isTaken = (chunk: Candidate) => wholeSize <= maxChars || selection.taken.has(chunk);
  if (wholeSize > maxChars) {
    const fellowsOf = new Map(parts.flatMap(({ chunks }) => chunks.map((chunk) => [chunk, chunks])));
    const labelSize = (chunk: Candidate) => (fellowsOf.get(chunk)?.some(isTaken) ? 0 : labelSizeOf(chunk.of.document));
    const relevant = all.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);
    const openings = all.filter(({ at }) => at === 0);
    selection.fill([...relevant.slice(0, 1), ...openings, ...relevant], maxChars * RELEVANT_SHARE, labelSize);
    selection.fill(evenly(all), maxChars, labelSize);
  }
  return parts
    .map(({ document, chunks }) => ({ document, passage: passageOf(chunks.filter(isTaken)) }))
    .filter(({ passage }) => passage);
}
