import { distance } from 'fastest-levenshtein';
import { matchesIn } from '../matches.ts';
import { monthNumber } from './months.ts';
import { commonness, countryNamed } from './vocabulary.ts';
import { isStopWord, plainWord, stem, words } from './words.ts';

export interface Name {
  start: number;
  end: number;
  /** Folded, without "of" and "the". */
  words: string[];
  initials: string;
  /** The code of the country that it names, or whose people. */
  country?: string;
}

/** The larger word lists hold many names as rare words, such as "john" and "smith". */
const EVERYDAY_LIST = 35;

/** Takes a folded word. English only. */
export function isEverydayWord(plain: string): boolean {
  return (commonness(plain) ?? Infinity) <= EVERYDAY_LIST;
}

const capitalised = String.raw`(?:\p{Lu}\.){2,5}|\p{Lu}[\p{Lu}\p{Ll}\p{M}\d]*(?:['’]\p{Lu}\p{L}+)?`;
const capitalisedRun = new RegExp(
  String.raw`(?<![\p{L}\d°º'’])(?:${capitalised})(?:(?:[ -]|(?<=\b\p{Lu})\. )(?:${capitalised})){0,7}`,
  'gu',
);

/** The runs of capitalised words in a sentence. Its first word has a capital anyway, so it must be no English word. */
export function findNames(sentence: string, english = true): Name[] {
  return matchesIn(sentence, capitalisedRun).flatMap(({ 0: run, index }) => {
    const [first = ''] = run.split(' ');
    const opens = /(?:^|[:.!?|•–—])[^\p{L}\d]*$/u.test(sentence.slice(Math.max(0, index - 8), index));
    const plain = plainWord(first);
    const isWord = english ? commonness(plain) !== undefined && (first === run || isEverydayWord(plain)) : true;
    const written = opens && isWord ? run.slice(first.length + 1) : run;
    const country = written.length > 1 ? countryNamed(written) : undefined;
    const parts = words(written).filter((word) => country ?? (word.length > 1 && !isStopWord(word)));
    const end = index + run.length;
    return parts.length > 0
      ? { start: end - written.length, end, words: parts, initials: parts.map((word) => word[0]).join(''), country }
      : [];
  });
}

const rootOf = (plain: string) => plain.replace(/(?<=.{4})(?:ians?|eans?|ans?|ese|ish|is[mt]s?|ic|ia|[aeioy])$/, '');

/** "Darwin" and "Darwinian", "Tchaikovsky" and "Tchaikovski". Takes folded words. */
export function isFormOf(a: string, b: string): boolean {
  if (a === b) return true;
  if (a[0] !== b[0] || a[1] !== b[1] || /\d/.test(a)) return false;
  if (monthNumber(a)) return monthNumber(a) === monthNumber(b);
  return stem(a) === stem(b) || rootOf(a) === rootOf(b) || (a.length > 6 && (distance(a, b) === 1 || b.startsWith(a)));
}

/** Two ways to write one name that share no word: "the UN" and "United Nations", "Dutch" and "Holland". */
export function areAliases(a: Name, b: Name): boolean {
  return (
    (a.country !== undefined && a.country === b.country) || a.words.includes(b.initials) || b.words.includes(a.initials)
  );
}
