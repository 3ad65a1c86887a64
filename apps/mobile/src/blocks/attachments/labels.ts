import { attachmentOf, type Source } from '@visual-ai-answer/contract';

export const isPicture = (source: Pick<Source, 'url'>) => attachmentOf(source)?.kind === 'picture';

/** What a citation shows: a source's number, or the place in the user's own file. */
export function citationLabel(source: Source): string {
  if (!attachmentOf(source)) return String(source.n);
  return isPicture(source) ? 'photo' : `p.\u00a0${source.page}`;
}
