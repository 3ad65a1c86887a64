import type { PartOf } from '@visual-ai-answer/contract';
import { use } from 'react';
import { View } from 'react-native';
import { makeStyles, space, textUnits } from '../../ui';
import { readableMoment } from '../citations/wording';
import { BlockContext } from '../context';
import { Inline } from '../markdown/Inline';
import { Markdown } from '../markdown/Markdown';
import { mendTail } from '../markdown/mend-tail';

export function Timeline({ events }: PartOf<'timeline'>) {
  const styles = useStyles();
  const { growing } = use(BlockContext);
  const isGrowing = (index: number) => growing && index === events.length - 1;
  return (
    <View role="list">
      {events.map(({ date, label, detail }, index) => (
        <View key={index} role="listitem" style={[styles.event, index === events.length - 1 && styles.last]}>
          {index < events.length - 1 && <View style={styles.rail} />}
          <View style={styles.dot} />
          <Inline text={readableMoment(date)} variant="caption" weight="semibold" color="accent" style={styles.date} />
          <Inline text={isGrowing(index) ? mendTail(label) : label} variant="callout" />
          {detail ? <Markdown text={detail} variant="caption" color="muted" growing={isGrowing(index)} /> : null}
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
