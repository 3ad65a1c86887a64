import type { Entry } from '../../entry.ts';
import { namedThings, wordNetSource } from '../../wordnet.ts';

/** A line each on some 7,000 people, places and events, less those that a newer table has `covered`. */
export function namedThingEntries(covered: Set<string>): Entry[] {
  return namedThings()
    .filter(({ words }) => !words.some((word) => covered.has(word)))
    .map(({ words, definition, offset }) => {
      const [short = ''] = words;
      const name = words.find((word) => /^\p{Lu}/u.test(word) && word.endsWith(` ${short}`)) ?? short;
      const source = wordNetSource(name);
      return { ...source, url: `${source.url}#${offset}`, names: words, text: `${name}: ${definition}.` };
    });
}
