import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { touchTarget } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Give true or false for a button that toggles or is one of a choice. */
  selected?: boolean;
}

const selectedState = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** The base of everything tappable: a button of thumb size that shows when it is pressed. */
export function Touchable({ style, disabled, selected, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...{ [selectedState]: selected }}
      {...props}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.55 },
});
