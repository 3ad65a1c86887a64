import type { Edit } from '@visual-ai-answer/contract';
import { distance } from 'fastest-levenshtein';
import { isEverydayWord } from '../../base/language/names.ts';
import { commonness } from '../../base/language/vocabulary.ts';

/** Many shorter words are also names: Mark, Rose, Bill. */
const LEAST_WORD_LETTERS = 5;
const NEIGHBOUR_CHARS = 30;

const wordsIn = (text: string): string[] => text.replace(/n['’]t\b/g, '').match(/[\p{L}\p{M}]{2,}/gu) ?? [];
const looksLikeName = (word: string) => /^\p{Lu}\p{Ll}{2}/u.test(word) && !isEverydayWord(word.toLowerCase());

/**
 * English names that their capital does not give away, as they open a sentence or were typed without it. They show by
 * what the model puts in their place: "Teh" becomes a word, and "Mikael" another name.
 */
export function respelledNames(edits: Edit[]): string[] {
  return edits.flatMap(({ before, after, touches }) => {
    const own = wordsIn(before.toLowerCase());
    const renamed = wordsIn(after).some((word) => looksLikeName(word) && !own.includes(word.toLowerCase()));
    return renamed && !touches ? wordsIn(before) : [];
  });
}

/** A misspelt English word whose capital is no sign of a name, since the everyday words beside it have one too. */
export function isWordInTitleCase({ start, before, after }: Edit, text: string): boolean {
  const [typed, word] = [before.toLowerCase(), after.toLowerCase()];
  const isRespelling = commonness(typed) === undefined && isEverydayWord(word) && distance(typed, word) <= 2;
  const end = start + before.length;
  const neighbours = [
    /(\p{Lu}\p{L}*) $/u.exec(text.slice(Math.max(0, start - NEIGHBOUR_CHARS), start)),
    /^ (\p{Lu}\p{L}+)/u.exec(text.slice(end, end + NEIGHBOUR_CHARS)),
  ].flatMap((found) => found?.[1]?.toLowerCase() ?? []);
  const areWords = neighbours.length > 0 && neighbours.every((each) => each.length > 2 && isEverydayWord(each));
  return isRespelling && word.length >= LEAST_WORD_LETTERS && areWords;
}
