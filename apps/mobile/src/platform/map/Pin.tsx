import { View } from 'react-native';
import { makeStyles, NumberBadge, radius } from '../../ui';
import type { Marker } from './types';

export function markerName({ label, number }: Pick<Marker, 'label' | 'number'>): string {
  return number === undefined ? `Marker: ${label}` : `Marker ${number}: ${label}`;
}

export function Pin({ number }: { number?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      {number === undefined ? <View style={styles.dot} /> : <NumberBadge number={number} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ring: {
    padding: 2.5,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: '0 1px 4px rgba(0,0,0,0.3)',
  },
  dot: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.accent },
}));
