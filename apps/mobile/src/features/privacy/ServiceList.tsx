import { sentTo, type ThirdParty } from '@visual-ai-answer/contract';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text } from '../../ui';

const purposes = [
  { purpose: 'model', icon: Sparkles },
  { purpose: 'search', icon: Search },
] as const;

/** Services of one purpose get the same words, so those are said once, under all their names. */
export function ServiceList({ parties }: { parties: ThirdParty[] }) {
  const groups = purposes
    .map((kind) => ({ ...kind, members: parties.filter(({ purpose }) => purpose === kind.purpose) }))
    .filter(({ members }) => members.length > 0);
  return groups.map(({ purpose, icon, members }) => (
    <View key={purpose} style={styles.group}>
      {members.map(({ name }) => (
        <View key={name} style={styles.row}>
          <Icon icon={icon} size={18} color="accent" />
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
      <Text variant="callout" color="muted">
        {sentTo[purpose]}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: space.xs, paddingTop: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
