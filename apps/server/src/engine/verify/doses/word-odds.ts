import { readFileSync } from 'node:fs';
import { commonness } from '../../../base/language/vocabulary.ts';
import { fold, writtenWords } from '../../../base/language/words.ts';

/** `npm run eval -- doses-fit` writes it. */
export const weightsFile = new URL('word-weights.json', import.meta.url);

const GRAM_CHARS = { least: 2, most: 5 };

export type Features = Record<'words' | 'grams', Set<string>>;
export type Weights = Record<keyof Features, [string, number][]>;

/** A word that no dictionary has, which is where a drug's name is, in any language's spelling. Takes a folded word. */
export const isRareWord = (word: string) => /^[a-z]{5,}$/.test(word) && commonness(word) === undefined;

/**
 * A text's words, and the short runs of their letters, which survive misspelling and inflection. Beside an unknown name
 * each word counts once more, since "give my toddler" says more of Zorvadex than of porridge.
 */
export function featuresOf(text: string): Features {
  const words = writtenWords(fold(text).replace(/\p{N}/gu, ' '));
  const characters = text.match(/\p{sc=Han}/gu) ?? [];
  const grams = new Set(characters);
  for (const word of words.map((letters) => ` ${letters} `))
    for (let size = GRAM_CHARS.least; size <= GRAM_CHARS.most; size++)
      for (let at = 0; at + size <= word.length; at++) grams.add(word.slice(at, at + size));
  const unnamed = words.map((word) => (isRareWord(word) ? '?' : word));
  const sign = unnamed.includes('?') ? '?' : '=';
  for (const [at, word] of words.entries()) grams.add(`${unnamed[at]}+${unnamed[at + 1] ?? ''}`).add(sign + word);
  return { words: new Set([...words, ...characters]), grams };
}

let weights: Record<keyof Features, Map<string, number>> | undefined;

function readWeights() {
  const { words, grams } = JSON.parse(readFileSync(weightsFile, 'utf8')) as Weights;
  return { words: new Map(words), grams: new Map(grams) };
}

const weigh = (found: Set<string>, known: Map<string, number>) =>
  found.values().reduce((sum, each) => sum + (known.get(each) ?? 0), 0) / Math.sqrt(found.size || 1);

/** The log odds that an amount among these words is a dose. */
export function doseOddsOf(text: string): number {
  weights ??= readWeights();
  const { words, grams } = featuresOf(text);
  return weigh(words, weights.words) + weigh(grams, weights.grams);
}
