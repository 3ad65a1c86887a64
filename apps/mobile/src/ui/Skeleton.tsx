import { Animated, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { usePulse } from './motion';
import { useColors } from './theme';

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height = 14, radius = 7, style }: Props) {
  const shape = { width, height, borderRadius: radius, backgroundColor: useColors().skeleton };
  return <Animated.View aria-hidden style={[shape, { opacity: usePulse() }, style]} />;
}
