import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius } from './tokens';

interface Props {
  icon: Glyph;
  title: string;
  /** Controls at the right. */
  children?: ReactNode;
}

export function SectionHeading({ icon, title, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.badge}>
        <Icon icon={icon} size={16} color="accent" />
      </View>
      <Text heading={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 9 },
  badge: { padding: 6, borderRadius: radius.sm, backgroundColor: colors.tint },
  title: { flex: 1, minWidth: '55%' },
}));
