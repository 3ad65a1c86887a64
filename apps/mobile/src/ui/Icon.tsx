import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({ icon: Drawing, size = 20, color = 'ink', filled }: Props) {
  const ink = useColors()[color];
  return (
    <View aria-hidden>
      <Drawing size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.9} />
    </View>
  );
}
