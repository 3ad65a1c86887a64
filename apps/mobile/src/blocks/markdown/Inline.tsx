import { use } from 'react';
import { Platform, StyleSheet, Text as Run } from 'react-native';
import { faces, Text, type TextProps } from '../../ui';
import { CitingContext, type Citing } from '../citations/context';
import { PendingSuperscript, Superscript } from '../citations/Superscript';
import { evidenceName } from '../citations/wording';
import { piecesOf, type Piece } from './pieces';

const beforeUnit = /(\d) (?=(?:[kcmµ]?m[²³]?|[km]?g|ft|mi|mph|°[CF]|%|BCE?|AD|CE|[AP]M)(?![\w’'-]))/g;

function drawn(piece: Piece) {
  if (piece.kind === 'pending') return <PendingSuperscript key={piece.id} />;
  if (piece.kind === 'superscript') return <Superscript key={piece.id} {...piece} />;
  // A figure stays on the line of its unit.
  const words = piece.text.replace(beforeUnit, '$1\u00a0');
  const style = piece.code ? styles.code : piece.bold ? styles.bold : piece.italic && styles.italic;
  if (!style) return words;
  return (
    <Run key={piece.id} style={style}>
      {words}
    </Run>
  );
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
  return (
    <Text {...voiceOverActions(pieces, citing)} {...props}>
      {pieces.map(drawn)}
    </Text>
  );
}

const styles = StyleSheet.create({ bold: faces.semibold, italic: faces.italic, code: faces.mono });
