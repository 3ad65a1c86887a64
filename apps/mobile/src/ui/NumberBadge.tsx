import { View } from 'react-native';
import { textUnits } from './fonts';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius } from './tokens';

export function NumberBadge({ number }: { number: number | string }) {
  return (
    <View style={useStyles().badge}>
      <Text variant="caption" weight="semibold" color="onAccent">
        {number}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    minWidth: textUnits(23),
    minHeight: textUnits(23),
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
