import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';
import { copy, Icon, Text, Touchable } from '../../ui';

export function CopyButton({ label, text }: { label: string; text: () => string }) {
  return (
    <Touchable aria-label={label} onPress={() => void copy(text())} style={styles.copy}>
      <Icon icon={Copy} size={15} color="accent" />
      <Text variant="caption" weight="medium" color="accent">
        Copy
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  copy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingHorizontal: 14 },
});
