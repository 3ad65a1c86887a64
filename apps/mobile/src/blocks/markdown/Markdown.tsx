import { memo } from 'react';
import { View } from 'react-native';
import { faces, makeStyles, radius, space, Text, type TextVariant } from '../../ui';
import { Inline } from './Inline';
import { mendTail, parseLines, type Line } from './parse';

// Its props are plain values, so the lines above a growing one are not drawn again.
const MarkdownLine = memo(function MarkdownLine(props: Line & { variant: TextVariant }) {
  const { kind, text, marker, nested, variant } = props;
  const styles = useStyles();
  switch (kind) {
    case 'heading':
      return <Inline text={text} variant="heading" heading={2} style={styles.heading} />;
    case 'item':
      return (
        <View style={[styles.item, nested && styles.nested]}>
          <Text variant={variant} color="accent" style={styles.marker}>
            {marker}
          </Text>
          <Inline text={text} variant={variant} style={styles.fill} />
        </View>
      );
    case 'quote':
      return <Inline text={text} variant="passage" style={styles.quote} />;
    case 'code':
      return (
        <Text selectable variant="caption" style={styles.code}>
          {text}
        </Text>
      );
    case 'row':
      return (
        <View style={styles.row}>
          {text
            .trim()
            .replace(/^\||\|$/g, '')
            .split('|')
            .map((cell, index) => (
              <Inline key={index} text={cell.trim()} variant="callout" style={styles.fill} />
            ))}
        </View>
      );
    case 'paragraph':
      return <Inline text={text} variant={variant} />;
  }
});

interface Props {
  text: string;
  variant?: TextVariant;
  /** More text is on its way, so markup that is still open at the end is hidden. */
  growing?: boolean;
}

/** Never draws a link or loads a picture, whatever the text says. */
export function Markdown({ text, variant = 'body', growing }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {parseLines(growing ? mendTail(text) : text).map((line, index) => (
        <MarkdownLine key={index} {...line} variant={variant} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  lines: { gap: 10 },
  heading: { marginTop: space.xs },
  item: { flexDirection: 'row', gap: 6 },
  nested: { paddingStart: space.gutter },
  marker: { minWidth: 14 },
  fill: { flex: 1 },
  quote: { paddingStart: 14, borderStartWidth: 3, borderColor: colors.accent },
  code: { ...faces.mono, padding: space.md, borderRadius: radius.sm, backgroundColor: colors.skeleton },
  row: { flexDirection: 'row', gap: space.md, paddingBottom: 10, borderBottomWidth: 1, borderColor: colors.line },
}));
