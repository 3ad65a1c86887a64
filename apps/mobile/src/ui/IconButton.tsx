import { Icon, type Glyph } from './Icon';
import { makeStyles } from './theme';
import { radius, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'primary' | 'secondary';
  color?: ColorName;
  filled?: boolean;
  /** Smaller and muted, for a lesser action beside content. */
  quiet?: boolean;
}

export function IconButton({ icon, label, variant = 'plain', color, filled, quiet, style, ...props }: Props) {
  const styles = useStyles();
  const ink = variant === 'primary' ? 'onAccent' : props.selected ? 'accent' : quiet ? 'muted' : 'ink';
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.plain, styles[variant], props.selected && styles.selected, style]}
    >
      <Icon icon={icon} size={quiet ? 19 : 22} color={color ?? ink} filled={filled} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  primary: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.tint, borderWidth: 4, borderColor: colors.card },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
}));
