import type { Edit } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../base/language/detect.ts';
import { isEverydayWord } from '../../base/language/names.ts';

const wordsIn = (text: string): string[] => text.replace(/n['’]t\b/g, '').match(/[\p{L}\p{M}]{2,}/gu) ?? [];
const looksLikeName = (word: string) => /^\p{Lu}\p{Ll}{2}/u.test(word) && !isEverydayWord(word.toLowerCase());

/**
 * Names that their capital does not give away, as they open a sentence or were typed without it. They show by what
 * the model puts in their place: "Teh" becomes an English word, and "Mikael" another name.
 */
export function respelledNames(text: string, edits: Edit[]): string[] {
  if (detectLanguage(text) !== 'en') return [];
  return edits.flatMap(({ before, after, touches }) => {
    const own = wordsIn(before.toLowerCase());
    const renamed = wordsIn(after).some((word) => looksLikeName(word) && !own.includes(word.toLowerCase()));
    return renamed && !touches ? wordsIn(before) : [];
  });
}
