import { hasContent, type Answer } from '@visual-ai-answer/contract';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import { useData } from '../../data';
import { Icon, makeStyles, radius, space, Text, Touchable, useTextScale } from '../../ui';
import { BusyDot } from './steps/BusyDot';
import { activityOf } from './steps/wording';

function progressOf(answer: Answer): string {
  const hasWords = answer.blocks.some((block) => block.type === 'text' && hasContent(block));
  const usesTool = answer.steps?.some(({ status }) => status === 'running');
  return !hasWords ? 'Answering' : usesTool ? activityOf(answer).verb : 'Writing';
}

/** Once there are words, progress shows here rather than under the answer, where the growing text would push it along. */
export function StopBar({ answer }: { answer: Answer }) {
  const styles = useStyles();
  const { answers } = useData();
  const roomForWords = useTextScale() < 1.5;
  return (
    <View style={styles.bar}>
      <BusyDot />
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
