import type { Answer } from '@visual-ai-answer/contract';
import { StyleSheet, View } from 'react-native';
import { space, Text, textUnits } from '../../../ui';
import { BusyDot } from './BusyDot';
import { activityOf } from './wording';

export const LIVE_LINE_HEIGHT = 36;

/** Stands where the first word will, so that it leaves no gap and moves nothing when it goes. */
export function LiveStep({ answer }: { answer: Answer }) {
  const { verb, object } = activityOf(answer);
  return (
    <View role="progressbar" aria-label={[verb, object].join(' ').trim()} accessible style={styles.line}>
      <BusyDot />
      <Text variant="control" weight="regular" color="muted" numberOfLines={1} style={styles.words}>
        <Text variant="control">{verb}</Text> {object}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: textUnits(LIVE_LINE_HEIGHT),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
  },
  words: { flex: 1 },
});
