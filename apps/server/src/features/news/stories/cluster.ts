import type { Report } from '../../../engine/feeds/report.ts';
import { kinshipOf, type Named } from './kinship.ts';
import { likelyPairs, nearness, type Group, type Pair } from './pairs.ts';
import { addTo, overlapOf, vectorsOf } from './vectors.ts';

/** The mean similarity of their articles from which two groups are one story. */
const SAME_STORY = 0.17;
/** A group of this size is a big story. These say how like it another must be, in all and in one key term. */
const BIG_STORY = 5;
const ANGLE_COSINE = 0.25;
const ANGLE_KEY_TERM = 0.045;
/** Bounds the cost of comparing the names of a big story. */
const MEMBERS_COMPARED = 20;

/** How alike two groups are in their words. From 1 they are one story. */
type Rule = (large: Group, small: Group) => number;

/** Average linkage. Between a few articles one shared word is often chance, so the strongest is discounted. */
const tellsTheSame: Rule = (large, small) => {
  const [many, few] = [large.places.length, small.places.length];
  const { total, largest } = overlapOf(large.sum, small.sum);
  const mean = (total - largest / 2 / Math.sqrt(many + few - 1)) / (many * few);
  return (mean * nearness(large, small)) / SAME_STORY;
};

/** A big story is told from many angles, which have little in common but its name. */
const isAnAngle: Rule = (large, small) => {
  if (large.places.length < BIG_STORY) return 0;
  const { total, largest } = overlapOf(large.sum, small.sum);
  const cosine = total / Math.sqrt(large.square * small.square);
  const sharesKeyTerm = largest / (large.places.length * small.places.length) >= ANGLE_KEY_TERM;
  return sharesKeyTerm ? (cosine * nearness(large, small)) / ANGLE_COSINE : 0;
};

function absorb(large: Group, small: Group): void {
  const [many, few] = [large.places.length, small.places.length];
  large.square += small.square + 2 * overlapOf(large.sum, small.sum).total;
  large.meanTime += ((small.meanTime - large.meanTime) * few) / (many + few);
  addTo(large.sum, small.sum);
  for (const place of small.places) large.places.push(place);
}

function joinGroups(articles: Named[], groupAt: Group[], pairs: Pair[], likenessOf: Rule): void {
  const membersOf = ({ places }: Group) => places.slice(0, MEMBERS_COMPARED).flatMap((place) => articles[place] ?? []);
  /** For each large group, the small ones that it refused, and how many articles the two then had. */
  const refused = new Map<Group, Map<Group, number>>();
  for (const { first, second } of pairs) {
    const a = groupAt[first];
    const b = groupAt[second];
    if (!a || !b || a === b) continue;
    const large = a.places.length >= b.places.length ? a : b;
    const small = large === a ? b : a;
    const size = a.places.length + b.places.length;
    if (refused.get(large)?.get(small) === size) continue;
    const likeness = likenessOf(large, small);
    if (likeness >= 1 && likeness * kinshipOf(membersOf(large), membersOf(small)) >= 1) {
      absorb(large, small);
      for (const place of small.places) groupAt[place] = large;
    } else if (large.places.length > 1) {
      refused.set(large, (refused.get(large) ?? new Map<Group, number>()).set(small, size));
    }
  }
}

/**
 * Groups articles, given oldest first. The closest pairs join their groups if those are alike as wholes, so that one
 * article about two things cannot chain two stories together.
 */
export function cluster<Member extends Named & Pick<Report, 'publishedAt'>>(articles: Member[]): Member[][] {
  const groupAt = vectorsOf(articles).map((sum, place) => {
    return { places: [place], sum, square: 1, meanTime: Date.parse(articles[place]?.publishedAt ?? '') };
  });
  const ofArticles = likelyPairs(groupAt);
  joinGroups(articles, groupAt, ofArticles, tellsTheSame);
  // In a big story each article's closest are its near twins, so the parts meet only when compared as wholes.
  const ofGroups = likelyPairs([...new Set(groupAt)].filter(({ places }) => places.length > 1));
  joinGroups(articles, groupAt, ofGroups, tellsTheSame);
  joinGroups(articles, groupAt, [...ofGroups, ...ofArticles], isAnAngle);
  return [...Map.groupBy(articles, (_, place) => groupAt[place]).values()];
}
