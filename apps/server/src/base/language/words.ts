import { stem as porterStem } from 'porter2';
import { irregularForms, ownStems, stopWords } from './english.ts';

const plainLetters: Record<string, string> = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ð: 'd', ı: 'i' };
const nonAscii = /[^\p{ASCII}]/u;
const unspacedScript = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ー]+/gu;
const word = /\d+(?:[.,]\d+)+|[CcFf](?:\+\+|#)|\p{L}(?:\.\p{L}(?!\p{L}))+|[\p{L}\p{N}\p{M}]+(?:['’]\p{L}+)?/gu;

/** Lower case, without accents. */
export function fold(text: string): string {
  if (!nonAscii.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ßøæœłđðı]/g, (letter) => plainLetters[letter] ?? letter);
}

/** Scripts without spaces are cut into overlapping pairs of characters, which needs no dictionary. */
function characterPairs(run: string): string {
  const characters = [...run];
  const pairs = characters.slice(1).map((character, index) => characters[index] + character);
  return ` ${pairs.join(' ') || run} `;
}

/** The words of a text as they are written. "8,848", "U.S" and "Earth's" are one word each. */
export function writtenWords(text: string): string[] {
  return (nonAscii.test(text) ? text.replace(unspacedScript, characterPairs) : text).match(word) ?? [];
}

/** One written word, folded: "U.S" gives "us", "8,848" gives "8848" and "Earth's" gives "earth". */
export function plainWord(written: string): string {
  const folded = fold(written);
  if (/^\d/.test(folded)) return folded.replace(/,(?=\d{3}\b)/g, '');
  return folded.replace(/['’]s$|^[ld]['’]|['’.]/g, '');
}

export function words(text: string): string[] {
  return writtenWords(text).map(plainWord);
}

/** Takes a folded word. English only. */
export function isStopWord(plain: string): boolean {
  return stopWords.has(plain);
}

/** Takes a folded word. "wrote", "written" and "writing" share a stem. */
export function stem(plain: string): string {
  return ownStems.get(plain) ?? porterStem(irregularForms.get(plain) ?? plain);
}

/** Most words of a text have been met before, and looking one up costs a tenth of stemming it. */
const knownTerms = new Map<string, string | null>();
const maxKnownTerms = 40_000;

function termOf(written: string): string | null {
  let term = knownTerms.get(written);
  if (term !== undefined) return term;
  const plain = plainWord(written);
  term = isStopWord(plain) ? null : stem(plain);
  if (knownTerms.size >= maxKnownTerms) knownTerms.clear();
  // V8 keeps a longer word as a view of its whole text, which must not stay in memory for it.
  if (written.length < 13) knownTerms.set(written, term);
  return term;
}

/** The stems of the words that carry meaning, in order. */
export function terms(text: string): string[] {
  return writtenWords(text)
    .map(termOf)
    .filter((term) => term !== null);
}

const spelledOut = new Map([
  ['st', 'saint'],
  ['mt', 'mount'],
  ...['ii', 'iii', 'iv'].map((numeral, at) => [numeral, String(at + 2)] as const),
]);

/** Equal for two spellings of a name: "The St. Paul’s Cathedral" and "saint pauls cathedral". */
export function nameKey(name: string): string {
  return words(name)
    .filter((plain) => plain !== 'the' && plain !== 'and')
    .map((plain) => spelledOut.get(plain) ?? plain.replace(/(?<=\p{L}{3})s$/u, ''))
    .join(' ')
    .replace(/(?<=\bwar )(?:i|one)$/, '1')
    .replace(/(?<=\bwar )two$/, '2');
}
