import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { View } from 'react-native';
import { Icon, makeStyles, radius, space, Text, textUnits } from '../../../ui';

export function Tips({ tips }: { tips: string[] }) {
  const styles = useStyles();
  return (
    <View role="list" aria-label="Tips" style={styles.tips}>
      {tips.map((tip) => (
        <View key={tip} role="listitem" style={styles.tip}>
          <View style={styles.icon}>
            <Icon icon={Lightbulb} size={16} color="warning" />
          </View>
          <Text variant="control" weight="regular" color="warning" style={styles.words}>
            {tip}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tips: { gap: 10, padding: space.md, borderRadius: radius.md, backgroundColor: colors.warningTint },
  tip: { flexDirection: 'row', gap: 10 },
  icon: { height: textUnits(20), justifyContent: 'center' },
  words: { flex: 1 },
}));
