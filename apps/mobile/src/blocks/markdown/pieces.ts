import { isFound, markedSpans, type JointCitation, type MarkedSpan } from '@visual-ai-answer/contract';
import type { Citing, Evidence } from '../citations/context';

export type Piece = Exclude<MarkedSpan, { kind: 'citation' }> | ({ kind: 'superscript'; follows: boolean } & Evidence);

/** Where a line may break, which it otherwise cannot before a superscript. */
const mayBreak: MarkedSpan = { kind: 'words', text: '\u200b', start: 0, end: 0 };

/** Inline Markdown as words, with a superscript for each citation of a source that exists, and then for `cites`. */
export function piecesOf(text: string, citing?: Citing, cites: JointCitation[] = []): Piece[] {
  // After a word that may fill its column, they get a line of their own.
  const standsApart = cites.length > 1 || (cites.length > 0 && !/ .{1,6}$/.test(text));
  const spans = [
    ...markedSpans(text, { cited: Boolean(citing), sources: citing?.sources, claims: citing?.claims }),
    ...(standsApart ? [mayBreak] : []),
    ...cites.map((each): MarkedSpan => ({ ...each, kind: 'citation', start: 0, end: 0 })),
  ];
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
