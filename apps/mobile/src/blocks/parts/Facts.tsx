import { citedNumbers, plainInline, type PartOf } from '@visual-ai-answer/contract';
import { StyleSheet, View } from 'react-native';
import { Card, radius, space, useTextScale } from '../../ui';
import { Inline } from '../markdown/Inline';
import { useColumnWidth } from '../photos/Photos';

const SHORT_VALUE_CHARS = 24;

/** What a value takes on one line, with the tile's padding. A citation is as wide as two figures. */
const widthOf = (value: string) => 26 + 10.5 * (plainInline(value).length + 2 * citedNumbers(value).length);

export function Facts({ facts }: PartOf<'facts'>) {
  const scale = useTextScale();
  const isWordy = facts.some(({ value }) => plainInline(value).length > SHORT_VALUE_CHARS);
  // Three abreast when all are short, else two; four make a square.
  const isNarrow = ({ label, value }: (typeof facts)[number]) =>
    label.length <= SHORT_VALUE_CHARS && widthOf(value) <= 112;
  const narrow = facts.length !== 4 && facts.every(isNarrow);
  // A figure or a range is not broken over two lines.
  const unbroken = facts.flatMap(({ value }) => (plainInline(value).includes(' ') ? [] : widthOf(value)));
  const minWidth = Math.min(useColumnWidth(), Math.max(narrow ? 100 : 130, ...unbroken) * scale);
  return (
    <View role="list" style={styles.strip}>
      {facts.map(({ label, value }, index) => (
        <Card key={index} role="listitem" style={[styles.fact, { minWidth, flexBasis: narrow ? '30%' : '45%' }]}>
          <Inline text={label} variant="caption" color="muted" />
          <Inline text={value} variant={isWordy ? 'label' : 'heading'} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: space.md,
    paddingVertical: 9,
    borderRadius: radius.md,
  },
});
