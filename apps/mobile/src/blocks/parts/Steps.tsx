import type { PartOf } from '@visual-ai-answer/contract';
import Check from 'lucide-react-native/icons/check';
import { use } from 'react';
import { View } from 'react-native';
import { useStoredValue } from '../../data';
import { Card, haptics, Icon, makeStyles, radius, space, Text, textUnits, Touchable } from '../../ui';
import { BlockContext } from '../context';
import { Inline } from '../markdown/Inline';
import { Markdown } from '../markdown/Markdown';
import { Photos } from '../photos/Photos';

const NONE: number[] = [];
/** The width of a step's number and margins. */
const BESIDE_WORDS = 62;

/** The step's number is the box that ticks it off. */
function Tick({ number, checked, onPress }: { number: number; checked: boolean; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={`Step ${number}`}
      onPress={onPress}
      style={styles.tick}
    >
      <View style={[styles.ring, checked && styles.checked]}>
        {checked ? (
          <Icon icon={Check} size={16} color="onAccent" />
        ) : (
          <Text variant="caption" weight="semibold" color="accent">
            {number}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function Steps({ steps }: PartOf<'steps'>) {
  const styles = useStyles();
  const { growing, storageKey = '' } = use(BlockContext);
  const [done, setDone] = useStoredValue(storageKey, NONE);
  const toggle = (index: number) => {
    haptics.select();
    setDone(done.includes(index) ? done.filter((other) => other !== index) : [...done, index]);
  };
  return (
    <View role="list" style={styles.steps}>
      {steps.map(({ number, title, text, photo }, index) => {
        const checked = done.includes(index);
        const color = checked ? 'muted' : 'ink';
        return (
          <Card key={index} role="listitem" padded={false} style={styles.step}>
            <Tick number={number ?? index + 1} checked={checked} onPress={() => toggle(index)} />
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

const useStyles = makeStyles((colors) => ({
  steps: { gap: space.sm },
  step: { flexDirection: 'row', borderRadius: radius.md },
  tick: { padding: 11 },
  ring: {
    minWidth: textUnits(26),
    minHeight: textUnits(26),
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  checked: { backgroundColor: colors.accent },
  words: { flex: 1, gap: space.xs, paddingVertical: 13, paddingEnd: space.md },
  photo: { marginTop: space.sm },
}));
