import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  trailingIcon?: Glyph;
}

export function Chip({ label, icon, trailingIcon, selected, style, ...props }: Props) {
  const styles = useStyles();
  const ink = selected ? 'background' : 'ink';
  return (
    <Touchable selected={selected} {...props} style={[styles.target, style]}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={ink} />}
        <Text variant="control" color={ink} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={ink} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of a padded screen. */
export function ChipRow({ children, ref }: { children: ReactNode; ref?: Ref<ComponentRef<typeof ScrollView>> }) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs, borderRadius: radius.pill },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  rowContent: { gap: space.sm, paddingHorizontal: space.gutter },
}));
