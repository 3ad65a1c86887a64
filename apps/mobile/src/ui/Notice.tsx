import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLiveRole } from './announce';
import { textUnits } from './fonts';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

const tones = {
  neutral: { ink: 'ink', ground: 'skeleton' },
  info: { ink: 'accent', ground: 'tint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
} as const;

interface Props {
  message: string;
  icon?: Glyph;
  tone?: keyof typeof tones;
  action?: { label: string; onPress: () => void };
  role?: ViewProps['role'];
}

/** A tinted line: a tip, a warning, or an error with its remedy. */
export function Notice({ message, icon = Info, tone = 'neutral', action, role }: Props) {
  const { ink, ground } = tones[tone];
  useLiveRole(role, message);
  return (
    <View role={role} style={[styles.notice, { backgroundColor: useColors()[ground] }]}>
      <View style={styles.firstLine}>
        <Icon icon={icon} size={17} color={ink} />
      </View>
      <Text variant="control" weight="regular" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="control" weight="semibold" color={ink}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.md,
  },
  firstLine: { alignSelf: 'flex-start', height: textUnits(20), marginTop: space.md, justifyContent: 'center' },
  message: { flex: 1, minWidth: '58%', paddingVertical: space.md },
  action: { marginLeft: 'auto', alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs },
});
