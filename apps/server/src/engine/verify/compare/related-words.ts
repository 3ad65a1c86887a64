import { monthNames } from '../../../base/language/months.ts';
import { stem } from '../../../base/language/words.ts';

const stemsOf = (words: string) => words.trim().split(/\s+/).map(stem);

/** The words for a measure or a plain event, which answers and sources swap freely. */
const synonyms = `tall high height elevation altitude, tallest highest, big large size, biggest largest, bigger larger,
  long length, wide width diameter, deep depth, weigh weight mass, build construct erect, found establish, begin start,
  end finish complete, write author, die death dead kill, born birth, people population inhabitant resident,
  buy purchase acquire, film movie, make create produce, need require, fast speed, cost price, old age, floor storey`;

const commonTerms = new Map(
  [...synonyms.split(','), ...monthNames.map((month) => `${month} ${month.slice(0, 3)}`.toLowerCase())].flatMap(
    (group) => stemsOf(group).map((term, _, [first = term]) => [term, first] as const),
  ),
);

export function commonTermFor(term: string): string {
  return commonTerms.get(term) ?? term;
}

/** Each pair is two sides that cannot both be said of one thing. */
const opposites = `rise rose risen raise increase grow boost higher/fall lower decrease decline drop reduce cut shrink,
  highest/lowest, longest tallest/shortest, largest/smallest, oldest/youngest newest, fastest/slowest, best/worst,
  hottest warmest/coldest coolest, heaviest/lightest, richest/poorest, nearest closest/farthest furthest,
  maximum/minimum, majority/minority, most/least, longer taller/shorter, larger greater/smaller, older/younger newer,
  faster/slower, hotter warmer/colder cooler, heavier/lighter, better improve/worse worsen, more/less fewer,
  stronger strengthen/weaker weaken, earlier/later, north northern/south southern, east eastern/west western, win/lose,
  accept approve/reject, allow permit legal/ban forbid prohibit illegal, cause/prevent, import/export, succeed/fail,
  safe harmless/unsafe toxic poisonous dangerous harmful, guilty convict/innocent acquit, possible/impossible,
  effective/ineffective, positive/negative, open/closed shut, support/oppose, bc bce/ad ce`;

const sides = opposites
  .split(',')
  .map((pair) => pair.split('/').map((side) => stemsOf(side).map(commonTermFor)))
  .flatMap(([one = [], other = []]) => [[one, other] as const, [other, one] as const]);

const oppositeTerms = new Map<string, string[]>();
for (const [side, other] of sides) for (const term of side) oppositeTerms.set(term, [...oppositesOf(term), ...other]);

export function oppositesOf(term: string): string[] {
  return oppositeTerms.get(term) ?? [];
}
