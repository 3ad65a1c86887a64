import { nameKey } from '../../../base/language/words.ts';
import type { Subject } from '../types.ts';

const placeNouns =
  `city|cities|capital|town|village|municipality|commune|borough|district|county|province|region|prefecture|
  state|territory|country|island|archipelago|peninsula|continent|mountain|peak|volcano|stratovolcano|massif|range|hill|
  river|lake|sea|ocean|bay|gulf|strait|canal|waterfall|desert|valley|canyon|glacier|reef|forest|park|garden|beach|
  square|street|bridge|dam|tower|skyscraper|building|castle|fortress|citadel|palace|temple|shrine|church|cathedral|
  basilica|abbey|monastery|mosque|mausoleum|tomb|monument|memorial|statue|sculpture|museum|stadium|amphitheatre|airport|
  port|site|neighbou?rhood|metropolis|resort|settlement|landmark|pyramid`.replace(/\s/g, '');
// The noun must head the phrase: "a city in Peru" is a place, "a state university" is not.
const placeHead = new RegExp(
  `(?:${placeNouns})s?(?:,|\\.|;|$| (?:and|above|lying|comprising|spanning|consisting|built|that|which|whose|\\w+ed)\\b)`,
  'i',
);
const copula = /\b(?:is|was|are|were) (?:one of )?/;
const phraseEnd = / (?:of|in|on|at|by|for|from|between|near|with|who|to|off|along|within) /;
const lifeDates = /\((?:[^()]*\bborn\b|[^()]*\d[^()]*[-–—][^()]*\d)/;
const personalPronoun = /(?:^|[.,] )(?:[Hh]e|[Ss]he|[Hh]is|Her) /;

/** What an introduction's first sentence says that its subject is. */
export function classify(sentences: string[]): { kind: Subject['kind']; living?: boolean } {
  const [first = ''] = sentences;
  const verb = copula.exec(first);
  if (!verb) return { kind: 'other' };
  const naming = first.slice(0, verb.index);
  const head = first.slice(verb.index + verb[0].length).split(phraseEnd)[0] ?? '';
  if (/\bborn\b.*\d{4}/.test(naming)) return { kind: 'person', living: verb[0].startsWith('is') };
  if (placeHead.test(head) && /^\p{Lu}/u.test(naming) && !/^An? /.test(naming)) return { kind: 'place' };
  const hasPronoun = sentences.slice(1, 5).some((sentence) => personalPronoun.test(sentence));
  // Ships are "she" too.
  const isThing = /^(?:The|It|This) /.test(naming) || /(?:ship|liner|vessel|carrier|cruiser|submarine)\b/.test(head);
  if (!isThing && (lifeDates.test(naming) ? verb[0].startsWith('was') : hasPronoun && !/^An? /.test(naming))) {
    return { kind: 'person' };
  }
  return { kind: 'other' };
}

/** "Mercury (element)" and "Paris, Texas" without what tells them from their namesakes. */
export function bareTitle(title: string): string {
  return title.replace(/ \([^()]*\)$|, .*$/, '');
}

const properName = /\p{Lu}[\p{L}.'’-]*(?: (?:of |the |de |van |von |da )?\p{Lu}[\p{L}.'’-]*){0,5}/u.source;
// "Hansen's disease" does not make "Hansen" a name of leprosy, nor does "or UK:" open anything but a pronunciation.
const nameEnds = /(?= ?[",;()]| (?:or|and|in|by|to|for|from|until)\b| ?$)/.source;
const otherName = new RegExp(
  `(?:known (?:\\w+ )?as|called|officially|nicknamed|initials|abbreviated(?: as)?|or) (?:the )?"? ?(${properName})${nameEnds}`,
  'gu',
);
const openingName = new RegExp(
  `^(?!(?:In|Under|Within|Since|During|On|At|For) )(?:The |Sir )?(${properName})(?: \\(|,(?! \\p{Lu}\\p{Ll})| is | was )`,
  'u',
);

export const surnameStrength = 0.4;
const workOfArt = /\b(?:film|musical|album|song|series|band|game|opera)\)$/;

/** The names that a question may use for a document, each with how surely it means that document. */
export function namesOf(
  title: string,
  aliases: string[],
  kind: Subject['kind'],
  opening?: string,
): Map<string, number> {
  const names = new Map<string, number>();
  const add = (name: string | undefined, strength: number) => {
    const key = nameKey(name ?? '');
    if (key && !names.has(key)) names.set(key, strength);
  };
  const bare = bareTitle(title);
  add(title, 1);
  // A work is often named after something better known.
  add(bare, workOfArt.test(title) ? 0.5 : 0.8);
  add(/^(?:RMS|HMS|USS|SS) (.+)/.exec(bare)?.[1], 0.7);
  for (const alias of aliases) add(alias, 0.8);
  if (opening) {
    const naming = opening.slice(0, copula.exec(opening)?.index ?? 0);
    // "Geography of Peru" opens with "Peru", and is not what that name means.
    const opensWith = openingName.exec(opening)?.[1];
    if (![' of ', ' of the ', ' in '].some((link) => bare.endsWith(link + opensWith))) add(opensWith, 0.7);
    for (const [, name] of naming.matchAll(otherName)) add(name, /^[A-Z]+$/.test(name ?? '') ? 0.6 : 0.7);
    add(/\b(?:published|styled|styli[sz]ed) as (\w+),/.exec(naming)?.[1], 0.7);
    for (const [, acronym] of naming.matchAll(/[(,;] ?([A-Z]{2,6})(?=[),;])/g)) add(acronym, 0.6);
  }
  if (kind === 'person') {
    const parts = bare.replace(/ (?:Jr\.?|of .*|the .*)$/, '').split(' ');
    add(parts.join(' '), 0.7);
    if (parts.length > 2) add(`${parts[0]} ${parts.at(-1)}`, 0.6);
    if (!/^[IVX]+$/.test(parts.at(-1) ?? '')) add(parts.at(-1), surnameStrength);
  }
  return names;
}
