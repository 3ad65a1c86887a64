import { stem } from '../../base/language/words.ts';

/**
 * Words that answers and sources use for the same plain fact. Retrieval has wider groups of its own: "son" may find a
 * passage about a daughter, but must not be borne out by one.
 */
const groups = `tall high height elevation altitude, tallest highest, big large size, biggest largest, bigger larger,
  long length, wide width across diameter, deep depth, weigh weight mass, small little, build construct construction erect,
  found establish, begin start, end finish complete completion, write author, die death dead, born birth,
  people population inhabitant resident, buy purchase acquire, film movie, make create produce, get receive obtain,
  show display, live reside inhabit, big major, main chief principal primary, near close, world earth, mountain peak,
  speak language, use employ, help assist aid, need require, famous renowned, fast quick rapid speed, cost price,
  invent inventor invention, discover discovery discoverer, paint painter, convert turn transform change, old age,
  win won, toxic poisonous, h2o water, co2 dioxide, o2 oxygen, n2 nitrogen, h2 hydrogen, ch4 methane, o3 ozone`;

const groupKeys = new Map<string, string[]>();
for (const [index, group] of groups.split(/,\s*/).entries()) {
  for (const word of group.split(' ').map(stem)) groupKeys.set(word, [...(groupKeys.get(word) ?? []), `~${index}`]);
}

export function synonymKeys(stemmed: string): string[] {
  return groupKeys.get(stemmed) ?? [];
}
