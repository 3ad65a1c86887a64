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
}

export function IconButton({ icon, label, variant = 'plain', color, filled, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.plain, styles[variant], style]}>
      <Icon icon={icon} size={22} color={color ?? (variant === 'primary' ? 'onAccent' : 'ink')} filled={filled} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
}));
