import { plainInline } from '@visual-ai-answer/contract';
import { use } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps } from '../../ui';
import { CitingContext, type Citing } from '../citations/context';
import { PendingSuperscript, Superscript } from '../citations/Superscript';
import { evidenceName } from '../citations/wording';
import { InlineFormula } from './Formula';
import { piecesOf, type Piece } from './pieces';
import { Words } from './Words';

function drawn(piece: Piece) {
  if (piece.kind === 'pending') return <PendingSuperscript key={piece.id} />;
  if (piece.kind === 'superscript') return <Superscript key={piece.id} {...piece} />;
  return piece.kind === 'math' ? <InlineFormula key={piece.id} {...piece} /> : <Words key={piece.id} {...piece} />;
}

/** VoiceOver cannot reach a view inside a text, so the text offers its superscripts as actions. */
function voiceOverActions(pieces: Piece[], citing?: Citing): TextProps | undefined {
  const marks = pieces.filter((piece) => piece.kind === 'superscript');
  if (Platform.OS !== 'ios' || !citing || marks.length === 0) return undefined;
  // iOS tells actions apart by their labels.
  const place = (index: number) => (marks.length > 1 ? `, ${index + 1} of ${marks.length}` : '');
  return {
    accessibilityActions: marks.map(({ source }, index) => ({
      name: String(index),
      label: evidenceName(source) + place(index),
    })),
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      citing.open({ ...marks[Number(actionName)], quoted: citing.quoted }),
  };
}

/** One run of inline Markdown, with its superscripts. */
export function Inline({ text, ...props }: TextProps & { text: string }) {
  const citing = use(CitingContext);
  const pieces = piecesOf(text, citing);
  // A phone's screen reader passes over a drawing inside a text.
  const isDrawn = Platform.OS !== 'web' && pieces.some(({ kind }) => kind === 'math');
  return (
    <Text aria-label={isDrawn ? plainInline(text) : undefined} {...voiceOverActions(pieces, citing)} {...props}>
      {pieces.map(drawn)}
    </Text>
  );
}
