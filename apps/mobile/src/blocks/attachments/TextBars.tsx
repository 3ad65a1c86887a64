import { View, type DimensionValue } from 'react-native';
import { makeStyles, radius } from '../../ui';

/** Stands for lines of text that are not shown. */
export function TextBars({ widths }: { widths: DimensionValue[] }) {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {widths.map((width, at) => (
        <View key={at} style={[styles.bar, { width }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bars: { gap: 8, marginVertical: 4 },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
}));
