import type { Marker } from '@visual-ai-answer/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { openInMaps } from '../../platform/maps-app';
import { Icon, makeStyles, NumberBadge, space, Text, toast, Touchable } from '../../ui';

function open({ label: name, lat, lon }: Marker): void {
  openInMaps({ name, lat, lon, osmId: null }).catch(() => toast('No maps app could be opened'));
}

/** A card for each place on a map, which opens it in the maps app. */
export function PlaceRows({ markers }: { markers: Marker[] }) {
  const styles = useStyles();
  return (
    <View role="list" aria-label="Places on the map">
      {markers.map((marker, index) => (
        <View key={index} role="listitem">
          <Touchable role="link" accessibilityHint="Opens the maps app" onPress={() => open(marker)} style={styles.row}>
            {marker.number === undefined ? (
              <Icon icon={MapPin} color="accent" />
            ) : (
              <NumberBadge number={marker.number} />
            )}
            <View style={styles.words}>
              <Text variant="label">{marker.label}</Text>
              {marker.detail ? (
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {marker.detail}
                </Text>
              ) : null}
            </View>
            <Icon icon={ArrowUpRight} size={18} color="muted" />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
}));
