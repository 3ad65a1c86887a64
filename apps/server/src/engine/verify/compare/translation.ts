import { agrees } from '../../../base/language/figures/agreement.ts';
import type { Figure } from '../../../base/language/figures/figures.ts';
import type { Sentence } from './sentence.ts';

/** The claim's figures that none of the sentences has, whatever it is said of. Figures read the same in any language. */
export function missingFigures(claim: Sentence, sentences: Sentence[]): Figure[] {
  const isStated = (figure: Figure) =>
    sentences.some(({ figures }) => figures.some((stated) => agrees(figure, stated)));
  return claim.figures.filter((figure) => !figure.vague && !isStated(figure));
}
