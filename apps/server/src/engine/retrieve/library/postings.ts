import type { Database } from 'better-sqlite3';

// BM25, with each term's sections stored beside their scores, so that a search only adds numbers up.
// FTS5 scores every match anew, which takes 10 ms a question in a pack of 30,000 articles.

/** A posting is a section's id above a score of this many bits. */
const SCORE_BITS = 6;
const TOP_SCORE = (1 << SCORE_BITS) - 1;
/** BM25's k1. There is no penalty for length, which would favour one-line entries over the texts that answer. */
const SATURATION = 0.7;
/** A hit says in one number which of them it has. */
export const MOST_WORDS = 30;

export interface WantedWord {
  /** The postings of each of its forms. A section scores for the first that it has. */
  lists: Uint32Array[];
  weight: number;
}

export interface Hit {
  section: number;
  score: number;
  /** A bit for each of the wanted words that the section has. */
  held: number;
}

export function postingsWriter(db: Database) {
  db.exec('CREATE TABLE IF NOT EXISTS postings (term TEXT, last INTEGER, list BLOB NOT NULL, UNIQUE (term, last))');
  const insert = db.prepare('INSERT INTO postings VALUES (?, ?, ?)');
  const pending = new Map<string, number[]>();
  let last = 0;

  return {
    /** `prior` is from 0 to 1: how likely the section is to be wanted, whatever the question. */
    add(section: number, terms: string[], prior: number): void {
      const counts = new Map<string, number>();
      for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
      for (const [term, count] of counts) {
        const posting = (section << SCORE_BITS) | Math.ceil((count / (count + SATURATION)) * prior * TOP_SCORE);
        if (!pending.get(term)?.push(posting)) pending.set(term, [posting]);
      }
      last = section;
    },

    flush(): void {
      for (const term of [...pending.keys()].sort()) insert.run(term, last, new Uint32Array(pending.get(term) ?? []));
      pending.clear();
    },

    removeBefore: (section: number) => void db.prepare('DELETE FROM postings WHERE last < ?').run(section),
  };
}

export function postingsReader(db: Database): (term: string) => Uint32Array {
  const select = db.prepare<[string], Buffer | null>(
    "SELECT CAST(group_concat(list, '') AS BLOB) FROM postings WHERE term = ?",
  );
  select.pluck();
  return (term) => {
    const bytes = select.get(term);
    return bytes ? new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4) : new Uint32Array();
  };
}

// By a section's place in its file. They are kept between searches, and all zero then.
let scores = new Float32Array();
let heldWords = new Uint32Array();

/** The sections from `first` to `last` that score best, best first. */
export function bestHits(words: WantedWord[], { first, last }: { first: number; last: number }, limit: number): Hit[] {
  const size = last - first + 1;
  if (scores.length < size) [scores, heldWords] = [new Float32Array(size), new Uint32Array(size)];
  words.forEach(({ lists, weight }, at) => lists.forEach((list) => addUp(list, first, 1 << at, weight / TOP_SCORE)));

  const best: Hit[] = [];
  for (const { lists } of words) for (const list of lists) takeBest(list, first, best, limit);
  return best;
}

/** Of equal scores, the earlier section wins. */
const beats = (score: number, section: number, other: Hit) =>
  score > other.score || (score === other.score && section < other.section);

/** Puts the list's sections among `best` where they belong there, and clears their scores. */
function takeBest(list: Uint32Array, first: number, best: Hit[], limit: number): void {
  for (let at = 0; at < list.length; at++) {
    const section = (list[at] as number) >>> SCORE_BITS;
    const place = section - first;
    if (place < 0 || heldWords[place] === 0) continue;
    const score = scores[place] as number;
    if (score > 0 && (best.length < limit || beats(score, section, best[limit - 1] as Hit)))
      insert({ section, score, held: heldWords[place] as number }, best, limit);
    scores[place] = heldWords[place] = 0;
  }
}

function insert(hit: Hit, best: Hit[], limit: number): void {
  best.splice(best.findLastIndex((other) => !beats(hit.score, hit.section, other)) + 1, 0, hit);
  if (best.length > limit) best.pop();
}

function addUp(list: Uint32Array, first: number, bit: number, weight: number): void {
  for (let at = 0; at < list.length; at++) {
    const posting = list[at] as number;
    const place = (posting >>> SCORE_BITS) - first;
    if (place < 0 || (heldWords[place] as number) & bit) continue;
    (heldWords[place] as number) |= bit;
    (scores[place] as number) += (posting & TOP_SCORE) * weight;
  }
}
