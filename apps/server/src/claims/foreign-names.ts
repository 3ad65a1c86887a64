import { distance } from 'fastest-levenshtein';
import { commonness } from '../text/vocabulary.ts';
import type { Stretch } from './passage.ts';
import { sharesKey, tokenize, type Token } from './tokens.ts';

// Things whose names are translated take an article: la Casa Blanca, l'Union européenne. People and towns take none.
const determiners = new Set(
  `el la los las del al lo un una unos unas su sus este esta le les du des au aux une son sa ses ce cet cette il gli i
  dello della dei degli delle nel nella nei alla ai dal dalla sul sulla o os as do da dos das no na nos nas ao pelo pela
  um uma het een`.split(/\s+/),
);
const joiners =
  /^ (?:(?:de|di|da|do|del|della|du|des|dos|das|van|von|of|y|e|et|para|pour) (?:la |los |las |el )?)?$|^-$/;
/** German capitalises every noun, so only a pair of words in these places is taken for a name. */
const germanLead = /^(?:von|durch|laut|ist|war|heisst|hiess|sagte)$/;
const germanNoun = /(?:ung|heit|keit|schaft|ion|tat|en|ern)$/;
const LIKENESS = 0.5;

const soundOf = (plain: string) =>
  plain
    .replace(/ph/g, 'f')
    .replace(/ch|qu|[cq]/g, 'k')
    .replace(/[yj]/g, 'i')
    .replace(/w/g, 'v')
    .replace(/h|(.)(?=\1)/g, '');

/** Londres and London, Ginebra and Geneva. */
function soundsLike(one: string, other: string): boolean {
  const [a, b] = [soundOf(one), soundOf(other)];
  return a[0] === b[0] && distance(a, b) <= Math.max(a.length, b.length) * LIKENESS;
}

/** Runs of capitalised words, each with the word before it. */
function namesIn(text: string): { lead?: Token; words: Token[] }[] {
  const names: { lead?: Token; words: Token[] }[] = [];
  const tokens = tokenize(text);
  for (const [at, token] of tokens.entries()) {
    if (!token.capital || !/^[a-z]{3,}$/.test(token.plain) || !/\p{Ll}/u.test(token.written)) continue;
    if (determiners.has(token.plain)) continue;
    const last = names.at(-1)?.words;
    if (last && joiners.test(text.slice(last.at(-1)?.end, token.start))) last.push(token);
    else
      names.push({ lead: /\p{L},? $/u.test(text.slice(0, token.start)) ? tokens[at - 1] : undefined, words: [token] });
  }
  return names;
}

/**
 * Whether a claim in another language than English names a country, person or town that the stretches lack under any
 * likely spelling. Only names in Latin letters can be compared.
 */
export function hasInventedName(text: string, language: string, stretches: () => Stretch[]): boolean {
  const names = namesIn(text);
  if (names.length === 0) return false;
  const known = stretches();
  const stated = known.flatMap(({ tokens }) => tokens.filter(({ keys }) => keys.length > 0));
  const isStated = (word: Token) =>
    known.some((stretch) => sharesKey(stretch, word)) || stated.some(({ plain }) => soundsLike(word.plain, plain));
  const isTranslatable = (token?: Token) => !!token?.capital && (commonness(token.plain) ?? Infinity) <= 35;
  /** "Nueva York": the passage has an ordinary word beside the part that stays. */
  const isPartlyTranslated = (word: Token) =>
    stated.some(
      ({ plain }, at) => soundsLike(word.plain, plain) && [stated[at - 1], stated[at + 1]].some(isTranslatable),
    );

  return names.some(({ lead, words }) => {
    const isCountry = words.every(({ keys }) => keys.some((key) => key.startsWith('@')));
    if (isCountry) return !words.some(isStated);
    if (words.every(isStated) || words.some(isPartlyTranslated)) return false;
    if (language === 'de') {
      const isPlaced = germanLead.test(lead?.plain ?? '') && words.length === 2;
      return isPlaced && !words.some(({ plain }) => germanNoun.test(plain));
    }
    // A sentence's first word is capitalised whatever it is.
    if (!lead) return words.length > 1 && !words.slice(1).every(isStated) && !/^\W*\p{L}{1,3}[ '’]/u.test(text);
    return !determiners.has(lead.plain);
  });
}
