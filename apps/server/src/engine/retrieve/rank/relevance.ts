import { hashedTerms, type Chunks } from './chunks.ts';

/** Low, since in a short chunk one more of the query's words says more than the same word again. */
const SATURATION = 0.5;
/** An answer often stands just after or before the words that ask for it. */
const NEIGHBOUR_WEIGHT = 0.2;

/** Without the correction for length, as chunks are of about one size. */
function bm25(texts: Chunks[], query: string): Float32Array[] {
  const holders = new Map(
    hashedTerms(query).map((term) => [term, [] as { text: number; chunk: number; count: number }[]]),
  );
  let chunkCount = 0;
  for (const [text, { termStarts, terms, headings }] of texts.entries()) {
    chunkCount += headings.length;
    for (let at = 0, chunk = 0; at < terms.length; at++) {
      const list = holders.get(terms[at] ?? 0);
      if (!list) continue;
      while ((termStarts[chunk + 1] ?? Infinity) <= at) chunk++;
      const last = list.at(-1);
      if (last?.text === text && last.chunk === chunk) last.count++;
      else list.push({ text, chunk, count: 1 });
    }
  }

  const scores = texts.map(({ headings }) => new Float32Array(headings.length));
  let best = 0;
  for (const list of holders.values()) {
    const rarity = Math.log(1 + (chunkCount - list.length + 0.5) / (list.length + 0.5));
    for (const { text, chunk, count } of list) {
      const row = scores[text] as Float32Array;
      const gain = (rarity * count) / (count + SATURATION);
      best = Math.max(best, (row[chunk] = (row[chunk] ?? 0) + gain));
    }
  }
  return scores.map((row) => row.map((score) => score / (best || 1)));
}

/** How each chunk of each text bears on the query that it suits best. Every query's best chunk scores about 1. */
export function relevance(texts: Chunks[], queries: string[]): Float32Array[] {
  const byQuery = queries.map((query) => bm25(texts, query));
  return texts.map(({ headings }, text) => {
    const own = Float32Array.from(headings, (_, chunk) =>
      Math.max(0, ...byQuery.map((scores) => scores[text]?.[chunk] ?? 0)),
    );
    return own.map((score, chunk) => score + NEIGHBOUR_WEIGHT * Math.max(own[chunk - 1] ?? 0, own[chunk + 1] ?? 0));
  });
}
