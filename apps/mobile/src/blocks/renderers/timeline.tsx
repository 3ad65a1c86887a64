import { instant } from '@visual-ai-answer/contract';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { makeStyles, space, Text } from '../../ui';
import { readableDate } from '../citations/wording';
import { Inline } from '../markdown/Inline';
import type { BlockProps, Renderer } from '../renderer';

/** News is timed to the minute, which shows in the phone's zone. */
function when(date: string): string {
  return instant.safeParse(date).success ? format(date, 'd MMM yyyy, HH:mm') : readableDate(date);
}

function TimelineBlock({ block: { payload } }: BlockProps<'timeline'>) {
  const styles = useStyles();
  return (
    <View role="list">
      {payload.events.map(({ date, label, detail }, index) => (
        <View key={index} role="listitem" style={[styles.event, index === payload.events.length - 1 && styles.last]}>
          <View style={styles.rail} />
          <View style={styles.dot} />
          <Text variant="caption" weight="semibold" color="accent">
            {when(date)}
          </Text>
          <Inline text={label} variant="callout" />
          {detail ? <Inline text={detail} variant="caption" color="muted" /> : null}
        </View>
      ))}
    </View>
  );
}

export const timeline: Renderer<'timeline'> = {
  Body: TimelineBlock,
  icon: 'clock',
  heading: 'How it unfolded',
  words: ({ events }) => events.map(({ date, label, detail }) => `- ${when(date)}: ${label} ${detail}`).join('\n'),
};

const useStyles = makeStyles((colors) => ({
  event: { paddingLeft: 36, paddingBottom: space.md },
  last: { paddingBottom: 0 },
  rail: { position: 'absolute', left: 13, top: 8, bottom: -6, width: 2, backgroundColor: colors.line },
  dot: {
    position: 'absolute',
    left: 9,
    top: 4,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.accent,
  },
}));
