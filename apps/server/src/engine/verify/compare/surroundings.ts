import { isWithin, type Extent, type Sentence, type Word } from './sentence.ts';

interface Side {
  /** The nearest words, whatever their kind. One behind a comma differs from the same word without. */
  run: string[];
  /** Each term or number, weighted by how near it is. */
  weights: ReadonlyMap<string, number>;
}

/** What stands before and after a place in a sentence. */
export type Surroundings = [before: Side, after: Side];

export const clauseMark = /[,;，；、—•]/;
export const clauseWord = /^(?:and|but|while|whereas|until)$/;
const REACH_WORDS = 20;
/** What is left of a word's weight behind another word, in the clause before or after, and on the other side. */
const KEPT = { pastWord: 0.75, clauseBefore: 0.7, clauseAfter: 0.4, acrossSides: 0.6 };
/** Words of any kind that run on alike from both places each add to the likeness. */
const RUN = { words: 3, worth: 0.5 };

/** A word in a name is no verb: the Chrysler Building builds nothing. */
function keyOf(word: Word, { names }: Sentence): string | undefined {
  const staysAsWritten =
    /^\d/.test(word.plain) || (/(?:ing|ed)$/.test(word.plain) && names.some((name) => isWithin(word, name)));
  return staysAsWritten ? word.plain : word.term;
}

function sideOf(words: Word[], place: Extent, sentence: Sentence): Side {
  const weights = new Map<string, number>();
  const run: string[] = [];
  let [weight, last] = [1, place];
  for (const word of words) {
    const gap = sentence.text.slice(Math.min(word.end, last.end), Math.max(word.start, last.start));
    const isApart = clauseMark.test(gap);
    if (run.length < RUN.words) run.push(isApart ? `,${word.plain}` : word.plain);
    if (isApart || clauseWord.test(word.plain)) {
      weight *= word.start < place.start ? KEPT.clauseBefore : KEPT.clauseAfter;
    }
    last = word;
    const key = keyOf(word, sentence);
    if (key && !weights.has(key)) weights.set(key, weight);
    if (key) weight *= KEPT.pastWord;
  }
  return { run, weights };
}

/** Both ends of a range stand among the same words. */
function withRange(place: Extent, { figures, text }: Sentence): Extent {
  const at = figures.findIndex(({ start }) => start === place.start);
  const isJoined = (from?: Extent, to?: Extent) =>
    at >= 0 && from && to && /^ ?(?:[-–]|to|and) ?\p{Sc}?$/u.test(text.slice(from.end, to.start));
  const [before, after] = [figures[at - 1], figures[at + 1]];
  return {
    start: (isJoined(before, place) ? before : place)?.start ?? 0,
    end: (isJoined(place, after) ? after : place)?.end ?? 0,
  };
}

function readSurroundings(extent: Extent, sentence: Sentence): Surroundings {
  const place = withRange(extent, sentence);
  const before = sideOf(
    sentence.words
      .filter(({ end }) => end <= place.start)
      .slice(-REACH_WORDS)
      .reverse(),
    place,
    sentence,
  );
  return [
    before,
    sideOf(sentence.words.filter(({ start }) => start >= place.end).slice(0, REACH_WORDS), place, sentence),
  ];
}

/** Every detail of every claim asks about the same places in a source. */
const known = new WeakMap<Sentence, Record<string, Surroundings>>();

export function surroundingsOf(extent: Extent, sentence: Sentence): Surroundings {
  let places = known.get(sentence);
  if (!places) known.set(sentence, (places = {}));
  return (places[`${extent.start}-${extent.end}`] ??= readSurroundings(extent, sentence));
}

function sideLikeness(side: Side, same: Side, other: Side): number {
  let sum = 0;
  for (const [key, weight] of side.weights) {
    sum += weight * Math.max(same.weights.get(key) ?? 0, (other.weights.get(key) ?? 0) * KEPT.acrossSides);
  }
  return sum;
}

/** How many words run on alike from two places, to the left and to the right. */
export function runOf(one: Surroundings, other: Surroundings): number {
  return one.reduce((sum, { run }, side) => {
    const differs = run.findIndex((word, at) => word !== other[side]?.run[at]);
    return sum + (differs < 0 ? run.length : differs);
  }, 0);
}

/** How far two places stand among the same words, before and after the first. One shared neighbour is worth about 1. */
export function nearness([before, after]: Surroundings, [statedBefore, statedAfter]: Surroundings): [number, number] {
  return [sideLikeness(before, statedBefore, statedAfter), sideLikeness(after, statedAfter, statedBefore)];
}

export function likeness(one: Surroundings, other: Surroundings): number {
  const [before, after] = nearness(one, other);
  return before + after + RUN.worth * runOf(one, other);
}
