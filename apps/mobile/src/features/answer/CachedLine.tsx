import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import History from 'lucide-react-native/icons/history';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, useNow } from '../../ui';
import { useAskAgain } from './use-ask-again';

const MINUTE_MS = 60_000;

interface Props {
  id: string;
  cachedAt: string;
  onReplaced: (newId: string) => void;
}

export function CachedLine({ id, cachedAt, onReplaced }: Props) {
  const { busy, refresh } = useAskAgain(id, onReplaced);
  const now = useNow(MINUTE_MS);
  const madeAt = Date.parse(cachedAt);
  const age = now - madeAt < MINUTE_MS ? 'just now' : `${formatDistanceStrict(madeAt, now)} ago`;
  return (
    <View style={styles.line}>
      <Icon icon={History} size={14} color="muted" />
      <Text variant="caption" color="muted" style={styles.age}>
        Answered {age}
      </Text>
      <Touchable disabled={busy} onPress={refresh} style={styles.refresh}>
        <Text variant="caption" weight="semibold" color="accent">
          Refresh
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -12 },
  age: { flexShrink: 1 },
  refresh: { justifyContent: 'center', paddingHorizontal: 6 },
});
