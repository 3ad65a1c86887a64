import { isStopWord, plainWord, stem, writtenWords } from '../../base/language/words.ts';
import { synonymKeys } from './synonyms.ts';
import { countryNamed } from '../../base/language/vocabulary.ts';

export interface Token {
  written: string;
  plain: string;
  start: number;
  end: number;
  capital: boolean;
  /** Two words say the same if they share a key: a stem, a synonym group, a name's root or a country. Empty for a stop word. */
  keys: string[];
}

const LONGEST_COUNTRY_NAME = 4;

/** "Italian" and "Italy", "Darwinism" and "Darwin". */
function nameRoot(plain: string): string {
  const root = plain.replace(/(?:ians?|eans?|ans?|ese|ish|is[mt]s?|ic|ia|[aeioy])$/, '');
  return root.length >= 4 ? root : plain;
}

function keysOf(plain: string, capital: boolean): string[] {
  const stemmed = stem(plain);
  return [stemmed, ...synonymKeys(stemmed), ...(capital ? [`^${nameRoot(plain)}`] : [])];
}

function markCountries(tokens: Token[], text: string): void {
  for (const [index, first] of tokens.entries()) {
    if (!first.capital || first.keys.length === 0) continue;
    for (let length = LONGEST_COUNTRY_NAME; length > 0; length--) {
      const last = tokens[index + length - 1];
      const code = last?.capital ? countryNamed(text.slice(first.start, last.end)) : undefined;
      if (!code) continue;
      for (const token of tokens.slice(index, index + length)) if (token.keys.length > 0) token.keys.push(`@${code}`);
      break;
    }
  }
}

export function tokenize(text: string): Token[] {
  let from = 0;
  const tokens = writtenWords(text).map((written) => {
    const start = text.indexOf(written, from);
    // Words of unspaced scripts are overlapping pairs of characters.
    from = start + Math.max(1, written.length - 1);
    const plain = plainWord(written);
    const capital = /^\p{Lu}/u.test(written);
    const keys = isStopWord(plain) && !/^\p{Lu}{2,}$/u.test(written) ? [] : keysOf(plain, capital);
    return { written, plain, start, end: start + written.length, capital, keys };
  });
  markCountries(tokens, text);
  return tokens;
}

const negation = /\b(?:not|no|never|neither|nor|cannot|without|unlike|(?<!\ba )few|rarely)\b(?! only|[.,])|n['’]t\b/gi;

/** Where each denial in an English text ends. */
export function negationsIn(text: string): number[] {
  return Array.from(text.matchAll(negation), (match) => match.index + match[0].length);
}

/** A chemical formula is a word for its substance, though it has capitals. */
export function isFormula({ written }: Token): boolean {
  return /[₀-₉]|^(?=.*\d)(?:[CHON]\d{0,2})+$/.test(written);
}

export function sharesKey(stretch: { keys: Set<string> }, { keys }: Token): boolean {
  return keys.some((key) => stretch.keys.has(key));
}

export const pointsBack = /\b(?:its?|he|his|him|she|her|they|their|them|this|these|there)\b/i;
