import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { textUnits } from './fonts';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

/** Says where something came from. Unlike a notice, it asks for no attention. */
export function Footnote({ icon = Info, text }: { icon?: Glyph; text: string }) {
  return (
    <View style={styles.note}>
      <View style={styles.firstLine}>
        <Icon icon={icon} size={13} color="muted" />
      </View>
      <Text variant="caption" color="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6 },
  firstLine: { height: textUnits(19), justifyContent: 'center' },
  text: { flex: 1 },
});
