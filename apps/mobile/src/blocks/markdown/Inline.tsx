import type { Claim } from '@visual-ai-answer/contract';
import { use } from 'react';
import { StyleSheet, Text as Run } from 'react-native';
import { faces, Text, type TextProps } from '../../ui';
import { CitingContext } from '../citations/context';
import { placeClaims, uncitedSentenceEnds } from '../citations/place-claims';
import { PendingSuperscript, Superscript } from '../citations/Superscript';
import { parseInline, type Span } from './parse';

/** Cuts runs of words at these offsets, so that a mark can stand there. */
function cutAt(spans: Span[], offsets: number[]): Span[] {
  return spans.flatMap((span): Span[] => {
    if (!('text' in span)) return [span];
    const inside = offsets.map((at) => at - span.start).filter((at) => at > 0 && at < span.text.length);
    const starts = [0, ...inside.sort((a, b) => a - b)];
    return starts.map((at, index) => ({
      ...span,
      start: span.start + at,
      text: span.text.slice(at, starts[index + 1]),
    }));
  });
}

/** One run of inline Markdown, with a superscript for each citation and for each unsourced claim. */
export function Inline({ text, ...props }: TextProps & { text: string }) {
  const citing = use(CitingContext);
  const claims = placeClaims(text, citing?.sources.length ? citing.claims : []);
  const unsourced: { end: number; claim?: Claim }[] = citing?.checking
    ? uncitedSentenceEnds(text).map((end) => ({ end }))
    : claims.filter(({ claim }) => claim.support.length === 0);
  const spans = cutAt(
    parseInline(text, Boolean(citing)),
    unsourced.map(({ end }) => end),
  );

  const pieces = spans.flatMap((span, index) => {
    const next = spans[index + 1]?.start ?? Infinity;
    const marks = unsourced
      .filter(({ end }) => span.start < end && end <= next)
      .map(({ claim, end }) =>
        claim ? <Superscript key={`mark${end}`} claim={claim} /> : <PendingSuperscript key={`mark${end}`} />,
      );
    if ('text' in span) {
      const style = span.code ? styles.code : span.bold ? styles.bold : span.italic && styles.italic;
      return [
        style ? (
          <Run key={index} style={style}>
            {span.text}
          </Run>
        ) : (
          span.text
        ),
        ...marks,
      ];
    }
    const source = citing?.sources.find(({ n }) => n === span.cites);
    if (!source) return marks;
    const claim = claims.find(({ start, end }) => start <= span.start && span.start < end)?.claim;
    const follows = 'cites' in (spans[index - 1] ?? {});
    return [<Superscript key={index} source={source} claim={claim} follows={follows} />, ...marks];
  });

  return <Text {...props}>{pieces}</Text>;
}

const styles = StyleSheet.create({ bold: faces.semibold, italic: faces.italic, code: faces.mono });
