import { distance } from 'fastest-levenshtein';
import { commonness } from '../../base/language/vocabulary.ts';
import { fold } from '../../base/language/words.ts';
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

const soundOf = (plain: string) =>
  plain
    .replace(/ph/g, 'f')
    .replace(/ch|qu|[cq]/g, 'k')
    .replace(/[yj]/g, 'i')
    .replace(/w/g, 'v')
    .replace(/h|(.)(?=\1)/g, '');

/** Londres and London, Ginebra and Geneva. */
function isSpellingOf(word: Token, stated: Token): boolean {
  const [a, b] = [soundOf(word.plain), soundOf(stated.plain)];
  return a[0] === b[0] && distance(a, b) <= Math.max(a.length, b.length) * (stated.capital ? 0.5 : 0.25);
}

const isTranslatable = ({ plain }: Token) => plain === 'st' || (commonness(plain) ?? Infinity) <= 35;

/** The capitalised word right before or after another, if there is one. */
function neighbour(tokens: Token[], at: number, side: number): Token[] {
  const [first, second] = side < 0 ? [tokens[at - 1], tokens[at]] : [tokens[at], tokens[at + 1]];
  return first?.capital && second?.capital && second.start - first.end === 1 ? [side < 0 ? first : second] : [];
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
    known.some((stretch) => sharesKey(stretch, word)) || stated.some((token) => isSpellingOf(word, token));
  /** The words that stand beside this one in a name of the passage, and that the claim lacks. */
  const droppedBeside = (word: Token | undefined, sides: number[]) =>
    stated
      .flatMap((token, at) =>
        word && isSpellingOf(word, token) ? sides.flatMap((side) => neighbour(stated, at, side)) : [],
      )
      .filter(({ plain }) => !fold(text).includes(plain));
  const isInLatinLetters = !/[^\p{sc=Latin}\P{L}]{2}/u.test(text);

  return names.some(({ lead, words }) => {
    const isCountry = words.every(({ keys }) => keys.some((key) => key.startsWith('@')));
    if (isCountry) return !words.some(isStated);
    if (words.every(isStated)) return false;
    // "Ana Dubois" for Ana Reyes.
    const changesSurname = (word: Token, at: number) =>
      !isStated(word) &&
      text.slice(words[at - 1]?.end, word.start) === ' ' &&
      droppedBeside(words[at - 1], [1]).some((each) => !isTranslatable(each));
    if (!isInLatinLetters || words.some(changesSurname)) return true;
    // "Nueva York" for New York.
    if (words.some((word) => droppedBeside(word, [-1, 1]).some(isTranslatable))) return false;
    if (language === 'de') {
      const isPlaced = germanLead.test(lead?.plain ?? '') && words.length === 2;
      return isPlaced && !words.some(({ plain }) => germanNoun.test(plain));
    }
    // A sentence's first word is capitalised whatever it is.
    if (!lead) return words.length > 1 && !words.slice(1).every(isStated) && !/^\W*\p{L}{1,3}[ '’]/u.test(text);
    return !determiners.has(lead.plain);
  });
}
