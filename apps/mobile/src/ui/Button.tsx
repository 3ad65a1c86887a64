import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const inks = { primary: 'onAccent', secondary: 'ink', plain: 'accent', danger: 'danger' } as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof inks;
  icon?: Glyph;
  trailingIcon?: Glyph;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({ label, variant = 'primary', icon, trailingIcon, busy, onPress, style, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const isPlain = variant === 'plain';
  const ink = isPlain && props.disabled ? 'muted' : inks[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...props}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={ink} />
      )}
      <Text variant="label" color={ink} style={[styles.label, !(isPlain && icon) && styles.centred]}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={ink} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
  label: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  // Disabled, it is muted and not dimmed, so that its words can still be read.
  plain: { paddingHorizontal: space.md, opacity: 1 },
  danger: { backgroundColor: colors.dangerTint },
}));
