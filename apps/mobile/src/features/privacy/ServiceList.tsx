import { sentTo, type ThirdParty } from '@visual-ai-answer/contract';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { Icon, makeStyles, radius, space, Text } from '../../ui';

const icons = { model: Sparkles, search: Search };

export function ServiceList({ parties }: { parties: ThirdParty[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {parties.map(({ name, purpose }) => (
        <View key={`${purpose} ${name}`} style={styles.row}>
          <View style={styles.badge}>
            <Icon icon={icons[purpose]} size={18} color="accent" />
          </View>
          <View style={styles.words}>
            <Text variant="label">{name}</Text>
            <Text variant="callout" color="muted">
              {sentTo[purpose]}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { gap: space.lg, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  badge: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.tint },
  words: { flex: 1, gap: 2 },
}));
