import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button, Icon, space, Text, type Glyph } from '../../ui';

export interface Problem {
  message: string;
  /** A phone can open the app's page in Settings for it. */
  needsPermission?: boolean;
  /** Given for a state that is no fault, which is shown muted. */
  icon?: Glyph;
}

interface Props {
  problem?: Problem;
  length: number;
  maxChars: number;
}

const COUNT_FROM = 0.9;

/** It stays mounted while empty, since a browser's screen reader reads only changes to a status. */
export function StatusLine({ problem, length, maxChars }: Props) {
  const isCounted = length >= maxChars * COUNT_FROM;
  return (
    <View style={[styles.line, (problem || isCounted) && styles.filled]}>
      {problem?.icon && <Icon icon={problem.icon} size={16} color="muted" />}
      <Text role="status" variant="caption" color={problem?.icon ? 'muted' : 'danger'} style={styles.message}>
        {problem?.message}
      </Text>
      {problem?.needsPermission && Platform.OS !== 'web' && (
        <Button variant="plain" label="Open Settings" onPress={() => void Linking.openSettings()} />
      )}
      {isCounted && (
        <Text variant="caption" color={length > maxChars ? 'danger' : 'muted'}>
          {length} / {maxChars}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.lg },
  filled: { paddingBottom: 6 },
  message: { flex: 1 },
});
