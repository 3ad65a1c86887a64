import type { Stop } from '@visual-ai-answer/contract';
import { StyleSheet, View } from 'react-native';
import { Text, textUnits } from '../../../ui';
import { dayShift, localTimes } from './stop-words';

/** A stop's start over its end, or both in one line. */
export function StopTimes({ stop, inLine }: { stop: Stop; inLine: boolean }) {
  const shift = dayShift(stop);
  if (inLine) {
    return (
      <Text variant="caption" weight="semibold" color="muted">
        {localTimes(stop)}
      </Text>
    );
  }
  return (
    <View style={styles.times}>
      <Text variant="caption" weight="semibold" style={styles.time}>
        {stop.start}
      </Text>
      {(stop.end !== stop.start || shift !== '') && (
        <Text variant="caption" color="muted" style={styles.time}>
          {stop.end}
        </Text>
      )}
      {shift ? (
        <Text variant="micro" color="accent">
          {shift} day
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { minWidth: textUnits(42), marginRight: 5, paddingTop: 2 },
  time: { fontVariant: ['tabular-nums'] },
});
