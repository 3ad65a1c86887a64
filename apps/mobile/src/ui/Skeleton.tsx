import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import { Pulse } from './Pulse';
import { useColors } from './theme';

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height = 14, radius = 7, style }: Props) {
  const shape = { width, height, borderRadius: radius, backgroundColor: useColors().skeleton };
  return <Pulse style={[shape, style]} />;
}
