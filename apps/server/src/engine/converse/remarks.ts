import type { Source } from '@visual-ai-answer/contract';
import { mainPictures } from '../compose/photos/candidates.ts';
import type { AnswerModel } from '../model/answer-model.ts';
import type { Document } from '../retrieve/document.ts';
import { isHealthBody } from '../verify/doses/backing.ts';

/** Those that still hold in a later turn, which no longer has the page. */
export function lastingRemarksOn(source: Source, { isSmall }: Pick<AnswerModel, 'isSmall'>): string[] {
  return !isSmall && isHealthBody(source) ? ['health authority'] : [];
}

/** What decides whether a model reads a result further, shows its picture or takes a dose from it. */
export function remarksOn(
  source: Source,
  document: Document | undefined,
  { callsTools, isSmall }: AnswerModel,
): string[] {
  return [
    callsTools && !document?.text && 'snippet',
    !isSmall && document && mainPictures(document).length > 0 && 'has picture',
    ...lastingRemarksOn(source, { isSmall }),
  ].flatMap((remark) => remark || []);
}
