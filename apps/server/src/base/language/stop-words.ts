import * as lists from 'stopword';
import { fold, isStopWord, plainWord, writtenWords } from './words.ts';

/** By ISO 639-1 code. The package names its lists by ISO 639-3. */
const stopWordsOf = new Map(
  Object.entries(lists).flatMap(([code, list]) =>
    code.length === 3 && Array.isArray(list)
      ? [[new Intl.Locale(code).language, new Set(list.map(fold))] as const]
      : [],
  ),
);
const unspacedLanguages = ['ja', 'zh', 'th'];

export const languagesWithStopWords = [...stopWordsOf.keys()];

/** Takes a folded word. */
export function isStopWordIn(language: string, plain: string): boolean {
  return language === 'en' ? isStopWord(plain) : (stopWordsOf.get(language)?.has(plain) ?? false);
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
