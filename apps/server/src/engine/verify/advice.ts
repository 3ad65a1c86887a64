import { valueOf, type Figure } from '../../base/language/figures/figures.ts';
import { isEverydayWord } from '../../base/language/names.ts';
import type { Sentence } from './compare/sentence.ts';

const personal = /\b(?:(?<!War )I|[Mm]y|me|[Ww]e|[Oo]ur|[Yy]ou|[Yy]our)\b/;
const finiteVerb = /\b(?:is|are|was|were|has|have|had|\w{3,}ed)\b/;

/** Whether a sentence asks, leads in, or speaks to or for the reader, as advice and drafts do. English, but for the first two. */
export function isAddressed({ text, words: [first, second], names }: Sentence): boolean {
  if (/[?？:：]$/.test(text) || personal.test(text)) return true;
  const opensWithVerb =
    first?.term && second && isEverydayWord(first.plain) && !/(?:[^s]s|ed|[aeiouy]\w*ing|ly)$/.test(first.plain);
  return (
    Boolean(opensWithVerb) && names[0]?.start !== 0 && !/^[^.]{0,40}:/.test(text) && !finiteVerb.test(text.slice(0, 40))
  );
}

/** Whether the user gave a figure to work from, as in a recipe for seven or a meal at 2 pm. */
export function givesFigure(given: Sentence[]): boolean {
  return given.some(({ figures }) => figures.some(({ form, vague }) => form !== 'year' && !vague));
}

/** In a sentence without a citation, small counts and lengths of time are mostly the model's own advice or arithmetic. */
export function isWorthUnderlining(figure: Figure): boolean {
  return figure.unit ? figure.unit.dimension !== 'time' : valueOf(figure) >= 100;
}
