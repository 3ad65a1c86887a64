import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon icon={icon} size={28} color="accent" />
      </View>
      <Text variant="subtitle" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="callout" color="muted" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  badge: { padding: 18, marginBottom: space.sm, borderRadius: radius.lg, backgroundColor: colors.tint },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: space.md },
}));
