import { DAY } from '../../../base/time.ts';
import { overlapOf, type Vector } from './vectors.ts';

/** Articles that are taken to tell one story. */
export interface Group {
  /** Its articles, by their place in the list. */
  places: number[];
  sum: Vector;
  /** The square of the length of `sum`. */
  square: number;
  meanTime: number;
}

/** One article of each of two groups. */
export interface Pair {
  first: number;
  second: number;
  similarity: number;
}

type Candidate = { other: Group; estimate: number };

const HALF_SIMILARITY_AFTER_MS = 3 * DAY;
/** How alike a pair must be in its weighty terms alone, and in all. */
const WORTH_A_LOOK = 0.08;
const WORTH_COMPARING = 0.11;
/** These keep the cost linear: a group meets only the latest holders of its weighty terms, and keeps its best pairs. */
const WEIGHTY = 0.1;
const HOLDERS_MET = 60;
const PAIRS_KEPT = 8;

export function nearness(a: Group, b: Group): number {
  const gap = (a.meanTime - b.meanTime) / HALF_SIMILARITY_AFTER_MS;
  return 1 / (1 + gap * gap);
}

function pairOf(a: Group, b: Group): Pair {
  const cosine = overlapOf(a.sum, b.sum).total / Math.sqrt(a.square * b.square);
  return { first: a.places[0] ?? 0, second: b.places[0] ?? 0, similarity: cosine * nearness(a, b) };
}

/** Adds to a list that is kept sorted and short. Most candidates fall at the first comparison. */
function keepIfClose(closest: Candidate[], other: Group, estimate: number): void {
  let at = closest.length;
  while (at > 0 && (closest[at - 1]?.estimate ?? 0) < estimate) at--;
  if (at === PAIRS_KEPT) return;
  closest.splice(at, 0, { other, estimate });
  if (closest.length > PAIRS_KEPT) closest.pop();
}

/** The pairs among groups, given oldest first, that may belong together. The most similar come first. */
export function likelyPairs(groups: Group[]): Pair[] {
  const holders = new Map<number, { indexes: number[]; weights: number[] }>();
  const overlaps = new Float64Array(groups.length);

  function meetEarlier({ sum, square }: Group, index: number): number[] {
    const met: number[] = [];
    const length = Math.sqrt(square);
    sum.forEach((total, term) => {
      const weight = total / length;
      if (weight < WEIGHTY) return;
      const { indexes, weights } = holders.get(term) ?? { indexes: [], weights: [] };
      if (indexes.length === 0) holders.set(term, { indexes, weights });
      for (let at = Math.max(0, indexes.length - HOLDERS_MET); at < indexes.length; at++) {
        const earlier = indexes[at] ?? 0;
        const overlap = overlaps[earlier] ?? 0;
        if (overlap === 0) met.push(earlier);
        overlaps[earlier] = overlap + weight * (weights[at] ?? 0);
      }
      indexes.push(index);
      weights.push(weight);
    });
    return met;
  }

  const pairs = groups.flatMap((group, index) => {
    const closest: Candidate[] = [];
    for (const earlier of meetEarlier(group, index)) {
      const overlap = overlaps[earlier] ?? 0;
      const other = groups[earlier];
      if (other && overlap >= WORTH_A_LOOK) keepIfClose(closest, other, overlap * nearness(group, other));
      overlaps[earlier] = 0;
    }
    return closest.map(({ other }) => pairOf(other, group)).filter(({ similarity }) => similarity >= WORTH_COMPARING);
  });
  return pairs.sort((a, b) => b.similarity - a.similarity);
}
