import type { PartOf } from '@visual-ai-answer/contract';
import { StyleSheet, View } from 'react-native';
import { Card, NumberBadge, radius, space } from '../../ui';
import { Inline } from '../markdown/Inline';

export function Steps({ steps }: PartOf<'steps'>) {
  return (
    <View role="list" style={styles.steps}>
      {steps.map(({ title, text }, index) => (
        <Card key={index} role="listitem" style={styles.step}>
          <NumberBadge number={index + 1} />
          <View style={styles.words}>
            {title ? <Inline text={title} variant="label" /> : null}
            {text ? <Inline text={text} variant="callout" color={title ? 'muted' : 'ink'} /> : null}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: 14, borderRadius: radius.md },
  words: { flex: 1, gap: 2 },
});
