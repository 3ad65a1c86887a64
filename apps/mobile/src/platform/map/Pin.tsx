import { View } from 'react-native';
import { makeStyles, radius, Text } from '../../ui';
import type { Marker } from './types';

export function markerName({ label, number }: Pick<Marker, 'label' | 'number'>): string {
  return number === undefined ? `Marker: ${label}` : `Marker ${number}: ${label}`;
}

/** It keeps its size under large text, or it would hide the map. The list of places has the same numbers. */
export function Pin({ number }: { number?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      {number === undefined ? (
        <View style={styles.dot} />
      ) : (
        <View style={styles.badge}>
          <Text weight="semibold" color="onAccent" allowFontScaling={false} style={styles.number}>
            {number}
          </Text>
        </View>
      )}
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
  badge: { width: 23, height: 23, justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.accent },
  number: { fontSize: 13, lineHeight: 19, textAlign: 'center' },
  dot: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.accent },
}));
