import { changesBetween, type Edit } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../base/language/detect.ts';
import { splitSentences } from '../../base/language/sentences.ts';
import { words } from '../../base/language/words.ts';
import { withoutLinks } from '../../engine/converse/links.ts';
import type { Job } from './job.ts';
import { linesOf, unwrapped } from './parts.ts';
import { lengthOf } from './size.ts';

export type Flaw = 'content_missing' | 'untranslated';

/** A whole translation has this share of its text's length, less an allowance that matters only in short texts. */
const LEAST_SHARE = 0.6;
const ALLOWANCE = 20;
/** A correction removes a few words at most. */
const LONGEST_CUT = 25;
/** No language has this code, so a text is only taken for one that it shows signs of. */
const NO_LANGUAGE = 'zz';

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;
const elision = /[[(（] ?(?:…+|\.{3}) ?[\])）]|^ *(?:…+|\.{3}) *$/gm;
const blankLine = /\n\s*\n/g;

const isElided = (text: string, result: string) => count(result, elision) > count(text, /…+|\.{3}|\. \. \./g);
const isAbridged = (text: string, result: string) =>
  isElided(text, result) || lengthOf(result) < lengthOf(text) * LEAST_SHARE - ALLOWANCE;

/** Each line of a text beside the result's, if the result has as many. */
export function pairedLines(text: string, result: string) {
  const own = linesOf(text);
  const theirs = [result, unwrapped(result)].map(linesOf).find(({ length }) => length === own.length);
  return theirs && own.map((line, at) => ({ ...line, result: theirs[at]?.text ?? '' }));
}

function dropsContent(text: string, result: string): boolean {
  if (isAbridged(text, result)) return true;
  const lines = pairedLines(text, result);
  if (lines) return lines.some((line) => isAbridged(line.text, line.result));
  return linesOf(unwrapped(result)).length < linesOf(text).length || count(result, blankLine) < count(text, blankLine);
}

/** A corrected text may have other line breaks, since its edits go back on the text's own lines. */
function dropsWords(text: string, result: string): boolean {
  if (isAbridged(text, result)) return true;
  const lines = new Set(linesOf(text).map((line) => line.text));
  const isLost = ({ before, after }: Edit) =>
    before.length > after.length + LONGEST_CUT || (!after.trim() && lines.has(before.trim()));
  return dropsContent(text, result) && changesBetween(text, result).some(isLost);
}

const isIn = (text: string, { tag }: NonNullable<Job['language']>) =>
  detectLanguage(text, NO_LANGUAGE) === detectLanguage('', tag);

/** Names, addresses and code stay as they are in any language. */
function isProse(sentence: string): boolean {
  if (/[={}_]|\w\(/.test(sentence)) return false;
  return count(sentence, /(?<!\S)\p{Ll}{2,}(?![\p{L}@]|\.\p{L})/gu) > 2 || count(sentence, /\p{Lo}/gu) > 9;
}

function leavesUntranslated(text: string, result: string, language: NonNullable<Job['language']>): boolean {
  const keyOf = (sentence: string) => words(sentence).join(' ');
  const returned = new Set(splitSentences(unwrapped(result)).map(keyOf));
  return splitSentences(text.replace(/```[^]*?```/g, ''))
    .filter((sentence) => returned.has(keyOf(sentence)) && isProse(withoutLinks(sentence)))
    .some((sentence) => !isIn(sentence, language) && !isIn(lineHolding(sentence, text), language));
}

const lineHolding = (sentence: string, text: string) => text.split('\n').find((line) => line.includes(sentence)) ?? '';

/** Why a result cannot stand for the whole of its text, if it cannot. */
export function flawOf(
  { size, language }: Pick<Job, 'size' | 'language'>,
  text: string,
  result: string,
): Flaw | undefined {
  if (!result || isElided(text, result)) return 'content_missing';
  if (size !== 'line by line') return undefined;
  if (!language) return dropsWords(text, result) ? 'content_missing' : undefined;
  if (dropsContent(text, result)) return 'content_missing';
  return leavesUntranslated(text, result, language) ? 'untranslated' : undefined;
}
