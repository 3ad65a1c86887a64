import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { usePulse } from './motion';

/** A shape that breathes while something loads. */
export function Pulse({ style }: { style: StyleProp<ViewStyle> }) {
  return <Animated.View aria-hidden style={[style, { opacity: usePulse() }]} />;
}
