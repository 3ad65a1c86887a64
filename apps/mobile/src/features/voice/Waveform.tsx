import { Animated, View } from 'react-native';
import { makeStyles, space, useReducedMotion } from '../../ui';

const heights = [7, 13, 24, 14, 30, 18, 10, 22, 13, 7];
const IN_SILENCE = 0.45;

/** Bars that rise with the voice. `level` runs from 0 to 1. */
export function Waveform({ level }: { level: Animated.Value }) {
  const styles = useStyles();
  const scaleY = useReducedMotion() ? 1 : level.interpolate({ inputRange: [0, 1], outputRange: [IN_SILENCE, 1.1] });
  return (
    <View aria-hidden style={styles.bars}>
      {heights.map((height, index) => (
        <Animated.View key={index} style={[styles.bar, { height, transform: [{ scaleY }] }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bars: { height: 44, flexDirection: 'row', alignItems: 'center', gap: 3, marginRight: space.sm },
  bar: { width: 3, borderRadius: 2, backgroundColor: colors.accent },
}));
