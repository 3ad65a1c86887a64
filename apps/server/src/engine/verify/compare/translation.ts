import { agrees } from '../../../base/language/figures/agreement.ts';
import { valueOf, type Figure } from '../../../base/language/figures/figures.ts';
import type { Sentence } from './sentence.ts';

/** The claim's figures that none of the sentences has, whatever it is said of. Figures read the same in any language, but for a month. */
export function missingFigures(claim: Sentence, sentences: Sentence[]): Figure[] {
  const isStated = (figure: Figure) =>
    sentences.some(({ figures }) => figures.some((stated) => agrees(figure, stated)));
  return claim.figures.filter((figure) => !figure.vague && figure.form !== 'date' && !isStated(figure));
}

/** Whether a source may have it in a word that is not read: number words are read in English only. */
export function mayBeSpeltOut(figure: Figure, sentences: Sentence[]): boolean {
  const value = valueOf(figure);
  const isOneWord = Number.isInteger(value) && (value <= 20 || (value <= 100 && value % 10 === 0));
  return (isOneWord || figure.form === 'century') && sentences.some(({ language }) => language !== 'en');
}
