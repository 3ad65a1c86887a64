import Check from 'lucide-react-native/icons/check';
import { use } from 'react';
import { View } from 'react-native';
import { useStoredValue } from '../../data';
import { haptics, Icon, makeStyles, radius, Text, textUnits, Touchable } from '../../ui';
import { BlockContext } from '../context';

const NONE: number[] = [];

/** Which of a block's items are ticked off, kept on the device. */
export function useTicks(atFirst = NONE) {
  const [done, setDone] = useStoredValue(use(BlockContext).storageKey ?? '', atFirst);
  return (index: number) => ({
    checked: done.includes(index),
    onPress() {
      haptics.select();
      setDone(done.includes(index) ? done.filter((other) => other !== index) : [...done, index]);
    },
  });
}

interface Props extends ReturnType<ReturnType<typeof useTicks>> {
  label: string;
  /** A step's number is the box that ticks it off. */
  number?: number;
}

export function Tick({ label, number, checked, onPress }: Props) {
  const styles = useStyles();
  const isBox = number === undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      style={isBox ? styles.boxTick : styles.tick}
    >
      <View style={[styles.ring, isBox && styles.box, checked && styles.checked]}>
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

const useStyles = makeStyles((colors) => ({
  tick: { padding: 11 },
  boxTick: { paddingVertical: 11, paddingHorizontal: 13 },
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
  box: { minWidth: textUnits(22), minHeight: textUnits(22), paddingHorizontal: 0, borderRadius: 6 },
  checked: { backgroundColor: colors.accent },
}));
