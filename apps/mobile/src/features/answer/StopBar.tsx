import type { Answer } from '@visual-ai-answer/contract';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import { useData } from '../../data';
import { Icon, makeStyles, Pulse, radius, space, Text, Touchable, useTextScale } from '../../ui';

function progressOf({ blocks, sources, stage }: Answer): string {
  const writing = blocks.some((block) => block.type === 'text' && block.payload.text && !block.payload.quote);
  if (writing) return 'Writing';
  if (sources.length > 0) return 'Reading';
  return stage === 'writing' ? 'Thinking' : 'Searching';
}

/** Progress shows here rather than under the answer, where the growing text would push it along. */
export function StopBar({ answer }: { answer: Answer }) {
  const styles = useStyles();
  const { answers } = useData();
  const roomForWords = useTextScale() < 1.5;
  return (
    <View style={styles.bar}>
      <Pulse style={styles.dot} />
      <Text variant="control" color="muted" numberOfLines={1} style={styles.progress}>
        {roomForWords && progressOf(answer)}
      </Text>
      <Touchable onPress={() => answers.stop(answer.id)} style={styles.stop}>
        <Icon icon={Square} size={12} color="background" filled />
        <Text variant="control" weight="semibold" color="background">
          Stop
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 1,
    paddingLeft: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
  progress: { flex: 1 },
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.xl,
    backgroundColor: colors.ink,
  },
}));
