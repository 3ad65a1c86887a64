import { StyleSheet, View } from 'react-native';
import { Card, radius, space, Text, textUnits } from '../../ui';
import { Inline } from '../markdown/Inline';
import type { BlockProps, Renderer } from '../renderer';

const SHORT_VALUE_CHARS = 10;

function FactsBlock({ block: { payload } }: BlockProps<'facts'>) {
  // Three abreast when all are short, else two; four make a square.
  const narrow = payload.facts.length !== 4 && payload.facts.every(({ value }) => value.length <= SHORT_VALUE_CHARS);
  return (
    <View role="list" style={styles.strip}>
      {payload.facts.map(({ label, value }, index) => (
        <Card key={index} role="listitem" style={[styles.fact, narrow ? styles.third : styles.half]}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Inline text={value} variant={value.length > 24 ? 'label' : 'heading'} />
        </Card>
      ))}
    </View>
  );
}

export const facts: Renderer<'facts'> = {
  Body: FactsBlock,
  icon: 'info',
  words: (payload) => payload.facts.map(({ label, value }) => `- ${label}: ${value}`).join('\n'),
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexGrow: 1, padding: space.md, paddingVertical: 9, borderRadius: radius.md },
  third: { flexBasis: '30%', minWidth: textUnits(100) },
  half: { flexBasis: '45%', minWidth: textUnits(130) },
});
