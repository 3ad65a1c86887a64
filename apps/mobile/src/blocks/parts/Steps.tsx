import type { PartOf } from '@visual-ai-answer/contract';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, radius, space } from '../../ui';
import { BlockContext } from '../context';
import { Inline } from '../markdown/Inline';
import { Markdown } from '../markdown/Markdown';
import { Photos } from '../photos/Photos';
import { Tick, useTicks } from './Tick';

/** The width of a step's number and margins. */
const BESIDE_WORDS = 62;

export function Steps({ steps }: PartOf<'steps'>) {
  const { growing } = use(BlockContext);
  const ticks = useTicks();
  return (
    <View role="list" style={styles.steps}>
      {steps.map(({ number: written, title, text, photo }, index) => {
        const [number, tick] = [written ?? index + 1, ticks(index)];
        const color = tick.checked ? 'muted' : 'ink';
        return (
          <Card key={index} role="listitem" padded={false} style={styles.step}>
            <Tick {...tick} number={number} label={`Step ${number}`} />
            <View style={styles.words}>
              {title ? <Inline text={title} variant="label" color={color} /> : null}
              <Markdown text={text} variant="callout" color={color} growing={growing && index === steps.length - 1} />
              {photo && (
                <View style={styles.photo}>
                  <Photos photo={photo} inset={BESIDE_WORDS} />
                </View>
              )}
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.sm },
  step: { flexDirection: 'row', borderRadius: radius.md },
  words: { flex: 1, gap: space.xs, paddingVertical: 13, paddingEnd: space.md },
  photo: { marginTop: space.sm },
});
