import type { Database } from 'better-sqlite3';

// FTS5 takes a microsecond to rank each chunk that matches, which is too slow for a question with a common word.
// Here a term's chunks are stored with their scores ready, and a search only adds them up.

/** A row holds one term's entries for this many chunks, which bounds what a write to the live shelf copies. */
const blockSize = 1 << 16;
/** An entry is a chunk's place in its block, above a score of this many bits. */
const scoreBits = 10;
const topScore = (1 << scoreBits) - 1;

export interface IndexedChunk {
  id: number;
  /** How often it has each term. */
  counts: Map<string, number>;
  /** From 0 to 1: how likely it is to be wanted, whatever the question. */
  prior: number;
}

/** The forms of one word of a question, with their weights. A chunk scores for the best form that it has. */
export type WantedWord = Map<string, number>;

export interface Hit {
  chunk: number;
  score: number;
}

const blockOf = (chunk: number) => Math.floor(chunk / blockSize);
const toBlob = (entries: Iterable<number>) => Buffer.from(Uint32Array.from(entries).buffer);
const toEntries = (blob: Buffer) => new Uint32Array(blob.buffer, blob.byteOffset, blob.length / 4);

/** BM25's curve. It has no penalty for length, which would favour one-line entries over the texts that answer. */
const saturated = (count: number) => count / (count + 0.7);

/** Takes chunks in the order of their ids. */
export function createIndexWriter(db: Database) {
  const append = db.prepare(`INSERT INTO word_index VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET entries = CAST(entries || excluded.entries AS BLOB)`);
  const pending = new Map<string, number[]>();
  let block = 0;

  function flush() {
    for (const term of [...pending.keys()].sort()) append.run(term, block, toBlob(pending.get(term) ?? []));
    pending.clear();
  }

  function add({ id, counts, prior }: IndexedChunk) {
    if (blockOf(id) !== block) flush();
    block = blockOf(id);
    for (const [term, count] of counts) {
      const entries = pending.get(term) ?? [];
      pending.set(term, entries);
      entries.push(((id % blockSize) << scoreBits) | Math.round(saturated(count) * prior * topScore));
    }
  }
  return { add, flush };
}

export function removeFromIndex(db: Database, chunks: { id: number; terms: string[] }[]) {
  const take = db
    .prepare<[string, number], Buffer>('DELETE FROM word_index WHERE term = ? AND block = ? RETURNING entries')
    .pluck();
  const put = db.prepare('INSERT INTO word_index VALUES (?, ?, ?)');
  for (const [block, gone] of Map.groupBy(chunks, ({ id }) => blockOf(id))) {
    const places = new Set(gone.map(({ id }) => id % blockSize));
    for (const term of new Set(gone.flatMap(({ terms }) => terms))) {
      const blob = take.get(term, block);
      const kept = blob ? toEntries(blob).filter((entry) => !places.has(entry >>> scoreBits)) : [];
      if (kept.length > 0) put.run(term, block, toBlob(kept));
    }
  }
}

// Scores by place in a block. Whoever reads one sets it back to 0, so a search costs only what it touches.
const totals = new Float32Array(blockSize);
const wordScores = new Float32Array(blockSize);

/** A chunk scores for the best of the word's forms. */
function addWord(forms: { entries: Uint32Array; weight: number }[]) {
  for (const { entries, weight } of forms) {
    for (const entry of entries) {
      const place = entry >>> scoreBits;
      wordScores[place] = Math.max(wordScores[place] as number, ((entry & topScore) * weight) / topScore);
    }
  }
  for (const { entries } of forms) {
    for (const entry of entries) {
      const place = entry >>> scoreBits;
      totals[place] = (totals[place] as number) + (wordScores[place] as number);
      wordScores[place] = 0;
    }
  }
}

function collect(entries: Uint32Array, block: number, best: Hit[], limit: number) {
  let least = best[limit - 1]?.score ?? 0;
  for (const entry of entries) {
    const place = entry >>> scoreBits;
    const score = totals[place] as number;
    totals[place] = 0;
    if (score <= least) continue;
    insertInOrder(best, { chunk: block * blockSize + place, score }, limit);
    least = best[limit - 1]?.score ?? 0;
  }
}

function insertInOrder(best: Hit[], hit: Hit, limit: number) {
  best.splice(best.findLastIndex(({ score }) => score >= hit.score) + 1, 0, hit);
  if (best.length > limit) best.pop();
}

/** Returns a function that gives the chunks that score best, best first. */
export function createIndexReader(db: Database) {
  const selectRows = db
    .prepare<[string], [term: string, block: number, entries: Buffer]>(
      'SELECT word_index.* FROM json_each(?) AS asked CROSS JOIN word_index ON term = asked.value',
    )
    .raw();

  return (words: WantedWord[], limit: number): Hit[] => {
    const rows = selectRows
      .all(JSON.stringify([...new Set(words.flatMap((forms) => [...forms.keys()]))]))
      .map(([term, block, blob]) => ({ term, block, entries: toEntries(blob) }));
    const best: Hit[] = [];
    for (const [block, own] of Map.groupBy(rows, (row) => row.block)) {
      for (const forms of words) {
        const held = own.filter(({ term }) => forms.has(term));
        addWord(held.map(({ term, entries }) => ({ entries, weight: forms.get(term) ?? 0 })));
      }
      for (const { entries } of own) collect(entries, block, best, limit);
    }
    return best;
  };
}
