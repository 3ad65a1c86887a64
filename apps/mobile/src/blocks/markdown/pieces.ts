import { parseInline, withRaisedCitations, type Claim, type Span } from '@visual-ai-answer/contract';
import type { Citing, Evidence } from '../citations/context';
import { placeClaims, uncitedSentenceEnds } from '../citations/place-claims';

type Content =
  | Exclude<Span, { kind: 'citation' }>
  | ({ kind: 'superscript'; follows?: boolean } & Evidence)
  /** The room of a superscript whose sentence is still to be checked. */
  | { kind: 'pending' };

/** A piece keeps its id when marks come or go before it. */
export type Piece = Content & { id: number | string };

/** Cuts runs of words at these offsets, so that a mark can stand there. */
function cutAt(spans: Span[], offsets: number[]): Span[] {
  return spans.flatMap((span): Span[] => {
    if (span.kind !== 'words') return [span];
    const inside = offsets.map((at) => at - span.start).filter((at) => at > 0 && at < span.text.length);
    const starts = [0, ...inside.sort((a, b) => a - b)];
    return starts.map((at, index) => ({
      ...span,
      start: span.start + at,
      text: span.text.slice(at, starts[index + 1]),
    }));
  });
}

/** Inline Markdown as words, with a superscript for each citation and for each unsourced claim. */
export function piecesOf(text: string, citing?: Citing): Piece[] {
  const claims = placeClaims(text, citing?.sources.length ? citing.claims : []);
  const unsourced: { end: number; claim?: Claim }[] = citing?.checking
    ? uncitedSentenceEnds(text).map((end) => ({ end }))
    : claims.filter(({ claim }) => claim.support.length === 0);
  const spans = cutAt(
    withRaisedCitations(parseInline(text, { cited: Boolean(citing), sources: citing?.sources })),
    unsourced.map(({ end }) => end),
  );

  return spans.flatMap((span, index): Piece[] => {
    const next = spans[index + 1]?.start ?? Infinity;
    const marks = unsourced
      .filter(({ end }) => span.start < end && end <= next)
      .map(({ claim, end }): Piece => ({ id: `mark${end}`, kind: claim ? 'superscript' : 'pending', claim }));
    if (span.kind !== 'citation') return [{ id: index, ...span }, ...marks];
    const source = citing?.sources.find(({ n }) => n === span.n);
    if (!source) return marks;
    const claim = claims.find(({ start, end }) => start <= span.start && span.start < end)?.claim;
    return [
      { id: index, kind: 'superscript', source, claim, follows: spans[index - 1]?.kind === 'citation' },
      ...marks,
    ];
  });
}
