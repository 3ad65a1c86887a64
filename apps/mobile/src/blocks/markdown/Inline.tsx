import { plainInline, type JointCitation } from '@visual-ai-answer/contract';
import { use } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps } from '../../ui';
import { CitingContext, type Citing } from '../citations/context';
import { Superscript } from '../citations/Superscript';
import { callableName, evidenceName, unfoundName } from '../citations/wording';
import { InlineFormula } from './Formula';
import { piecesOf, type Piece } from './pieces';
import { Words } from './Words';

function drawn(piece: Piece, index: number) {
  if (piece.kind === 'superscript') return <Superscript key={index} {...piece} />;
  return piece.kind === 'math' ? <InlineFormula key={index} {...piece} /> : <Words key={index} {...piece} />;
}

/** VoiceOver cannot reach a view inside a text, so the text offers its superscripts, underlines and phone numbers as actions. */
function voiceOverActions(pieces: Piece[], citing?: Citing): TextProps | undefined {
  if (Platform.OS !== 'ios' || !citing) return undefined;
  const actions = pieces.flatMap((piece) => {
    if (piece.kind === 'superscript') return { label: evidenceName(piece), run: () => citing.open(piece) };
    if (piece.kind === 'math') return [];
    const { claim, callable, text } = piece;
    if (callable) return { label: callableName(text), run: () => citing.open(callable) };
    return claim ? { label: unfoundName(text), run: () => citing.open({ doubted: [claim] }) } : [];
  });
  if (actions.length === 0) return undefined;
  // iOS tells actions apart by their labels.
  const place = (index: number) => (actions.length > 1 ? `, ${index + 1} of ${actions.length}` : '');
  return {
    accessibilityActions: actions.map(({ label }, index) => ({ name: String(index), label: label + place(index) })),
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => actions[Number(actionName)]?.run(),
  };
}

/** One run of inline Markdown, with its superscripts. */
export function Inline({ text, cites, ...props }: TextProps & { text: string; cites?: JointCitation[] }) {
  const citing = use(CitingContext);
  const pieces = piecesOf(text, citing, cites);
  // A phone's screen reader passes over a drawing inside a text.
  const isDrawn = Platform.OS !== 'web' && pieces.some(({ kind }) => kind === 'math');
  return (
    <Text aria-label={isDrawn ? plainInline(text) : undefined} {...voiceOverActions(pieces, citing)} {...props}>
      {pieces.map(drawn)}
    </Text>
  );
}
