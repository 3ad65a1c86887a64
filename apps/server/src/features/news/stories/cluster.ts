import { DAY } from '../../../time.ts';
import type { Report } from '../article.ts';
import { addTo, overlapOf, vectorsOf, type Vector, type Worded } from './vectors.ts';

/** The mean similarity of their articles from which two groups are one story. */
const SAME_STORY = 0.16;
const WORTH_COMPARING = 0.11;
/** A group of this size is a big story. These say how like it another must be, in all and in one key term. */
const BIG_STORY = 5;
const ANGLE_COSINE = 0.25;
const ANGLE_KEY_TERM = 0.045;
const HALF_SIMILARITY_AFTER_MS = 3 * DAY;
/** These two keep the cost linear: an article meets only the latest holders of each term, and keeps its best pairs. */
const HOLDERS_COMPARED = 100;
const PAIRS_KEPT = 8;

interface Group {
  places: number[];
  sum: Vector;
  /** The square of the length of `sum`. */
  square: number;
  meanTime: number;
}

interface Pair {
  earlier: number;
  later: number;
  similarity: number;
}

function nearness(gapMs: number): number {
  return 1 / (1 + (gapMs / HALF_SIMILARITY_AFTER_MS) ** 2);
}

/** The pairs that may belong together, most similar first. */
function likelyPairs(vectors: Vector[], times: number[]): Pair[] {
  const holders: { places: number[]; weights: number[] }[] = [];
  const overlaps = new Float64Array(vectors.length);

  const pairs = vectors.flatMap((vector, later) => {
    const met: number[] = [];
    vector.forEach((weight, term) => {
      const { places, weights } = (holders[term] ??= { places: [], weights: [] });
      for (let at = Math.max(0, places.length - HOLDERS_COMPARED); at < places.length; at++) {
        const earlier = places[at] ?? 0;
        const overlap = overlaps[earlier] ?? 0;
        if (overlap === 0) met.push(earlier);
        overlaps[earlier] = overlap + weight * (weights[at] ?? 0);
      }
      places.push(later);
      weights.push(weight);
    });

    const own: Pair[] = [];
    for (const earlier of met) {
      const similarity = (overlaps[earlier] ?? 0) * nearness((times[later] ?? 0) - (times[earlier] ?? 0));
      if (similarity >= WORTH_COMPARING) own.push({ earlier, later, similarity });
      overlaps[earlier] = 0;
    }
    return own.sort((a, b) => b.similarity - a.similarity).slice(0, PAIRS_KEPT);
  });
  return pairs.sort((a, b) => b.similarity - a.similarity);
}

type Rule = (large: Group, small: Group) => boolean;

/** Average linkage. Between a few articles one shared word is often chance, so the strongest is discounted. */
const tellsTheSame: Rule = (large, small) => {
  const [many, few] = [large.places.length, small.places.length];
  const { total, largest } = overlapOf(large.sum, small.sum);
  const mean = (total - largest / 2 / Math.sqrt(many + few - 1)) / (many * few);
  return mean * nearness(large.meanTime - small.meanTime) >= SAME_STORY;
};

/** A big story is told from many angles, which have little in common but its name. */
const isAnAngle: Rule = (large, small) => {
  if (large.places.length < BIG_STORY) return false;
  const { total, largest } = overlapOf(large.sum, small.sum);
  const cosine = total / Math.sqrt(large.square * small.square);
  const sharesKeyTerm = largest / (large.places.length * small.places.length) >= ANGLE_KEY_TERM;
  return sharesKeyTerm && cosine * nearness(large.meanTime - small.meanTime) >= ANGLE_COSINE;
};

function absorb(large: Group, small: Group): void {
  const [many, few] = [large.places.length, small.places.length];
  large.square += small.square + 2 * overlapOf(large.sum, small.sum).total;
  large.meanTime += ((small.meanTime - large.meanTime) * few) / (many + few);
  addTo(large.sum, small.sum);
  for (const place of small.places) large.places.push(place);
}

function joinGroups(groupAt: Group[], pairs: Pair[], belongTogether: Rule): void {
  const refused = new Set<string>();
  for (const { earlier, later } of pairs) {
    const [a, b] = [groupAt[earlier], groupAt[later]];
    if (!a || !b || a === b) continue;
    const [large, small] = a.places.length >= b.places.length ? [a, b] : [b, a];
    const meeting = `${large.places[0]} ${large.places.length} ${small.places[0]} ${small.places.length}`;
    if (!refused.has(meeting) && belongTogether(large, small)) {
      absorb(large, small);
      for (const place of small.places) groupAt[place] = large;
    } else {
      refused.add(meeting);
    }
  }
}

/**
 * Groups articles, given oldest first. The closest pairs join their groups if those are alike as wholes, so that one
 * article about two things cannot chain two stories together.
 */
export function cluster<Member extends Worded & Pick<Report, 'publishedAt'>>(articles: Member[]): Member[][] {
  const vectors = vectorsOf(articles);
  const times = articles.map(({ publishedAt }) => Date.parse(publishedAt));
  const pairs = likelyPairs(vectors, times);
  const groupAt = vectors.map((sum, place) => ({ places: [place], sum, square: 1, meanTime: times[place] ?? 0 }));
  joinGroups(groupAt, pairs, tellsTheSame);
  joinGroups(groupAt, pairs, isAnAngle);
  return [...Map.groupBy(articles, (_, place) => groupAt[place]).values()];
}
