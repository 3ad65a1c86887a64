import { agrees, sameKind } from '../../base/language/figures/agreement.ts';
import type { Figure } from '../../base/language/figures/figures.ts';
import type { IndexedPassage, Sentence } from './passage.ts';
import { sharesKey, tokenize, type Token } from './tokens.ts';

interface Term {
  figure: Figure;
  sentence: Sentence;
}

/** How a claim names a measure, and how a passage does. */
const measures: [claimed: RegExp, stated: RegExp][] = [
  [/\b(?:wid|narrow|diameter)/, /\b(?:wide|width|diameter|radius|across)\b/i],
  [/\b(?:far|further|closer|distan)/, /\b(?:distance|away)\b/i],
  [/\b(?:long|short|length)/, /\b(?:long|length|period|takes|lasts)\b/i],
  [/\b(?:tall|high|height)/, /\b(?:tall|high|height|elevation)\b/i],
  [/\b(?:deep|depth)/, /\b(?:deep|depth)\b/i],
  [/\b(?:heav|lighter|mass|weigh)/, /\b(?:mass|weigh\w*)\b/i],
  [/\b(?:big|large|small|size|area)/, /\b(?:area|covers|diameter|size)\b/i],
  [/\b(?:popul|people|inhabitants)/, /\b(?:population|people|inhabitants|residents)\b/i],
  [/\b(?:expensive|cheap|cost|price)/, /\b(?:costs?|price)\b/i],
  [/\b(?:fast|slow|speed)/, /\b(?:speed|velocity)\b/i],
  [/\bgravity/, /\bgravity\b/i],
];
const lesser = /^ (?:less|fewer|smaller|shorter|lower|lighter|cheaper|narrower|shallower|slower|closer)\b/;
const greater = /^ (?:more|\w{3,}er)\b/;
/** With more, some pair would give almost any ratio. */
const MOST_TERMS = 6;

const sizeOf = ({ readings, unit }: Figure) => (readings[0]?.value ?? NaN) * (unit?.factor ?? 1);

const isRelative = ({ unit }: Figure) => unit?.dimension === 'ratio' || unit?.dimension === 'share';

/** The number that a claim would give, by the words after it: 3 km is 1.5 times as long as 2 km, or 50% or 1 km longer. */
function asWritten(above: Figure, below: Figure, claimed: Figure, after: string): number {
  if (!isRelative(claimed)) {
    const difference = (sizeOf(above) - sizeOf(below)) / (claimed.unit?.factor ?? 1);
    return sameKind(above, claimed) ? difference * (lesser.test(after) ? -1 : 1) : NaN;
  }
  const ratio = sizeOf(above) / sizeOf(below);
  if (claimed.unit?.dimension === 'ratio') return lesser.test(after) ? 1 / ratio : ratio;
  return 100 * (lesser.test(after) ? 1 - ratio : greater.test(after) ? ratio - 1 : ratio);
}

/** The two figures behind "3 times as long", "20% longer" or "2 million more people": one measure of two things. */
export function comparedTerms(claimed: Figure, text: string, passages: IndexedPassage[]): [Term, Term] | undefined {
  const [before, after] = [text.slice(0, claimed.start), text.slice(claimed.end)];
  if (!isRelative(claimed) && !lesser.test(after) && !greater.test(after)) return undefined;
  const measureIn = (words: string) => measures.find(([named]) => named.test(words.toLowerCase()))?.[1];
  const stated = measureIn(after.split(' ', 4).join(' ')) ?? measureIn(before);
  if (!stated) return undefined;

  const names = tokenize(text).filter(({ capital, keys }) => capital && keys.length > 0);
  const subject = names.findLast(({ start }) => start < claimed.start);
  const standard = names.find(({ start }) => start > claimed.start);
  const isOf = ({ sentence }: Term, name?: Token) =>
    Number(!!name && (sharesKey(sentence, name) || sharesKey(sentence.passage.heading, name)));
  const fit = (above: Term, below: Term) => isOf(above, subject) + isOf(below, standard);

  const terms = passages
    .flatMap(({ sentences }) => sentences.filter((sentence) => stated.test(sentence.text)))
    .flatMap((sentence) => sentence.figures.map((figure) => ({ figure, sentence })))
    .filter(({ figure }) => figure.form === 'amount' && !figure.vague)
    .slice(0, MOST_TERMS);
  return terms
    .flatMap((above) => terms.map((below): [Term, Term] => [above, below]))
    .filter(([above, below]) => sameKind(above.figure, below.figure) && fit(above, below) > fit(below, above))
    .find(([above, below]) => {
      const value = asWritten(above.figure, below.figure, claimed, after);
      return agrees(claimed, { ...claimed, readings: [{ value, step: 1 }] });
    });
}
