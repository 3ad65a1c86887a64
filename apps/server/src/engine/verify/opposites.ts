import { stem } from '../../base/language/words.ts';

/** Each pair is two sides that cannot both be said of the same thing. */
const pairs = `highest tallest/lowest, longest tallest/shortest, largest biggest/smallest, oldest/youngest newest,
  fastest/slowest, hottest warmest/coldest coolest, deepest/shallowest, heaviest/lightest, richest/poorest, best/worst,
  earliest/latest, nearest closest/farthest furthest, maximum/minimum, majority/minority, northern/southern,
  eastern/western, northernmost/southernmost, easternmost/westernmost, rise rose risen increase grow grew/fall fell fallen
  decrease decline drop shrink shrank, win won/lose lost, accept approve/reject, allow permit legal/ban forbid prohibit illegal,
  safe harmless/unsafe toxic poisonous dangerous harmful, cause/prevent, import/export, guilty convict/innocent acquit,
  possible/impossible, effective/ineffective, soluble/insoluble, edible/inedible, positive/negative, succeed/fail,
  open/closed shut,
  higher taller/lower, longer taller/shorter, larger bigger greater/smaller, older/younger newer, faster/slower,
  hotter warmer/colder cooler, deeper/shallower, heavier/lighter, wider/narrower, richer/poorer, better/worse,
  stronger/weaker, earlier before/later after, nearer closer/farther further, more/less fewer, above/below,
  north/south, east/west`;

const opposites = new Map<string, string[]>();
for (const pair of pairs.split(/,\s*/)) {
  const [one = [], other = []] = pair.split('/').map((side) => side.split(/\s+/).map(stem));
  for (const word of one) opposites.set(word, [...(opposites.get(word) ?? []), ...other]);
  for (const word of other) opposites.set(word, [...(opposites.get(word) ?? []), ...one]);
}

/** The stems that say the reverse of any of these keys. */
export function oppositesOf(keys: string[]): string[] {
  return keys.flatMap((key) => opposites.get(key) ?? []);
}
