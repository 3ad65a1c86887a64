import { isFound, markedSpans, type MarkedSpan } from '@visual-ai-answer/contract';
import type { Citing, Evidence } from '../citations/context';

export type Piece = Exclude<MarkedSpan, { kind: 'citation' }> | ({ kind: 'superscript'; follows: boolean } & Evidence);

/** Inline Markdown as words, with a superscript for each citation of a source that exists. */
export function piecesOf(text: string, citing?: Citing): Piece[] {
  const spans = markedSpans(text, { cited: Boolean(citing), sources: citing?.sources, claims: citing?.claims });
  return spans.flatMap((span, index): Piece[] => {
    if (span.kind !== 'citation') return [span];
    const source = citing?.sources.find(({ n }) => n === span.n);
    const unchecked = span.claim ? !isFound(span.claim) : citing?.needsCheck;
    const follows = spans[index - 1]?.kind === 'citation';
    return source
      ? [{ kind: 'superscript', source, claim: span.claim, quoted: citing?.quoted, unchecked, follows }]
      : [];
  });
}
