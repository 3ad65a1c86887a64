import { plainInline, type PartOf } from '@visual-ai-answer/contract';
import { StyleSheet, View } from 'react-native';
import { Card, radius, space, useTextScale } from '../../ui';
import { Inline } from '../markdown/Inline';

const SHORT_VALUE_CHARS = 10;

export function Facts({ facts }: PartOf<'facts'>) {
  const longest = Math.max(...facts.map(({ value }) => plainInline(value).length));
  const isCited = facts.some(({ value }) => value.endsWith(']'));
  // Three abreast when all are short, else two; four make a square.
  const narrow = facts.length !== 4 && longest <= SHORT_VALUE_CHARS - (isCited ? 4 : 0);
  const minWidth = (narrow ? 100 : 130) * useTextScale();
  return (
    <View role="list" style={styles.strip}>
      {facts.map(({ label, value }, index) => (
        <Card key={index} role="listitem" style={[styles.fact, { minWidth, flexBasis: narrow ? '30%' : '45%' }]}>
          <Inline text={label} variant="caption" color="muted" />
          <Inline text={value} variant={longest > 24 ? 'label' : 'heading'} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexGrow: 1, padding: space.md, paddingVertical: 9, borderRadius: radius.md },
});
