import * as lists from 'stopword';
import { stopWords } from './english.ts';
import { fold, plainWord, writtenWords } from './words.ts';

const languagesByStopWord = new Map<string, string[]>();
for (const [code, list] of Object.entries({ ...lists, eng: [...stopWords] })) {
  if (code.length !== 3 || !Array.isArray(list)) continue;
  // The package names its lists by ISO 639-3.
  const { language } = new Intl.Locale(code);
  for (const plain of new Set(list.map(fold))) languagesByStopWord.set(plain, languagesWith(plain).concat(language));
}
const unspacedLanguages = ['ja', 'zh', 'th'];

/** The ISO 639-1 codes of the languages that have this folded word as a stop word. */
export function languagesWith(plain: string): readonly string[] {
  return languagesByStopWord.get(plain) ?? [];
}

/** Takes a folded word. */
export function isStopWordIn(language: string, plain: string): boolean {
  return languagesWith(plain).includes(language);
}

function wholeWords(text: string, language: string): string[] {
  if (!unspacedLanguages.includes(language)) return writtenWords(text);
  const segments = [...new Intl.Segmenter(language, { granularity: 'word' }).segment(text)];
  return segments.flatMap(({ segment, isWordLike }) => (isWordLike ? segment : []));
}

/** The words that carry meaning, as they are written. A capital shows that a small word is part of a name: "The Who". */
export function contentWords(text: string, language: string): string[] {
  const all = wholeWords(text, language);
  const isSmall = (word = '') => isStopWordIn(language, plainWord(word));
  const isInName = (word = '') => isSmall(word) && /^\p{Lu}/u.test(word) && /\p{Ll}/u.test(text);
  return all.filter((word, at) => !isSmall(word) || isInName(all[Math.max(at, 1)]));
}
