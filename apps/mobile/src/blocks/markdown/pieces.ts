import { isFound, markedSpans, type Callable, type JointCitation, type MarkedSpan } from '@visual-ai-answer/contract';
import type { Citing, Evidence } from '../citations/context';

/** `callable` is the source that gives the phone number which these words are. */
export type WordsPiece = Extract<MarkedSpan, { text: string }> & { callable?: Evidence };
export type Piece =
  WordsPiece | Extract<MarkedSpan, { kind: 'math' }> | ({ kind: 'superscript'; follows: boolean } & Evidence);

/** Where a line may break, which it otherwise cannot before a superscript. */
const mayBreak: MarkedSpan = { kind: 'words', text: '\u200b', start: 0, end: 0 };

function indexOfNumber(text: string, phone: Callable): number {
  const at = text.indexOf(phone.text);
  return /\d/.test(text.charAt(at - 1) + text.charAt(at + phone.text.length)) ? -1 : at;
}

/** Words, cut around each phone number that can be called. One that is underlined or a link stays so. */
function withCallables(span: WordsPiece, citing?: Citing): WordsPiece[] {
  if (span.kind !== 'words' || span.claim || span.href) return [span];
  for (const phone of citing?.phones ?? []) {
    const [at, source] = [indexOfNumber(span.text, phone), citing?.sources.find(({ n }) => n === phone.n)];
    if (at < 0 || !source) continue;
    const around = (text: string) => withCallables({ ...span, text }, citing);
    return [
      ...around(span.text.slice(0, at)),
      { ...span, text: phone.text, callable: { source, phone } },
      ...around(span.text.slice(at + phone.text.length)),
    ];
  }
  return [span];
}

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
    if (span.kind === 'math') return [span];
    if (span.kind !== 'citation') return withCallables(span, citing);
    const source = citing?.sources.find(({ n }) => n === span.n);
    const unchecked = span.claim ? !isFound(span.claim) : citing?.needsCheck;
    const follows = spans[index - 1]?.kind === 'citation';
    return source
      ? [{ kind: 'superscript', source, claim: span.claim, quoted: citing?.quoted, unchecked, follows }]
      : [];
  });
}
