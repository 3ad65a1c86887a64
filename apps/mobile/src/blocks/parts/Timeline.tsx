import type { PartOf } from '@visual-ai-answer/contract';
import { View } from 'react-native';
import { makeStyles, space, Text, textUnits } from '../../ui';
import { readableMoment } from '../citations/wording';
import { Inline } from '../markdown/Inline';

export function Timeline({ events }: PartOf<'timeline'>) {
  const styles = useStyles();
  return (
    <View role="list">
      {events.map(({ date, label, detail }, index) => (
        <View key={index} role="listitem" style={[styles.event, index === events.length - 1 && styles.last]}>
          {index < events.length - 1 && <View style={styles.rail} />}
          <View style={styles.dot} />
          <Text variant="caption" weight="semibold" color="accent" style={styles.date}>
            {readableMoment(date)}
          </Text>
          <Inline text={label} variant="callout" />
          {detail ? <Inline text={detail} variant="caption" color="muted" /> : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  event: { paddingStart: 36, paddingBottom: space.md },
  date: { alignSelf: 'flex-start' },
  last: { paddingBottom: 0 },
  rail: {
    position: 'absolute',
    start: 13,
    top: textUnits(8),
    bottom: textUnits(-8),
    width: 2,
    backgroundColor: colors.line,
  },
  dot: {
    position: 'absolute',
    start: 9,
    top: textUnits(5),
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.accent,
  },
}));
