import { StyleSheet, View } from 'react-native';
import { Card, NumberBadge, radius, space } from '../../ui';
import { Inline } from '../markdown/Inline';
import type { BlockProps, Renderer } from '../renderer';

function StepsBlock({ block: { payload } }: BlockProps<'steps'>) {
  return (
    <View role="list" style={styles.steps}>
      {payload.steps.map(({ title, text }, index) => (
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

export const steps: Renderer<'steps'> = {
  Body: StepsBlock,
  icon: 'list-ordered',
  heading: 'Step by step',
  words: (payload) =>
    payload.steps.map(({ title, text }, index) => `${index + 1}. ${title ? `${title}: ` : ''}${text}`).join('\n'),
};

const styles = StyleSheet.create({
  steps: { gap: space.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: 14, borderRadius: radius.md },
  words: { flex: 1, gap: 2 },
});
