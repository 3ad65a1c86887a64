import { numbered, type Point } from '@visual-ai-answer/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useServerConfig } from '../../server-config';
import { MapCanvas } from '../../platform/map/MapCanvas';
import type { Camera, Marker } from '../../platform/map/types';
import { Card, FullScreen, Icon, IconButton, makeStyles, space, Text } from '../../ui';
import { PlaceRows } from './PlaceRows';

const MAP_HEIGHT = 210;

/** The map's text equivalent, and all that is left to read when tiles fail. */
function MarkerList({ markers }: { markers: Marker[] }) {
  const styles = useStyles();
  if (markers.length === 0) return null;
  return (
    <View role="list" aria-label="Places on the map" style={styles.list}>
      {markers.map(({ label, number }, index) => (
        <View key={index} role="listitem" style={styles.place}>
          {number === undefined ? (
            <Icon icon={MapPin} size={14} color="accent" />
          ) : (
            <Text variant="caption" weight="semibold" color="accent">
              {number}
            </Text>
          )}
          <Text variant="caption" style={styles.name}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  label: string;
  markers: Marker[];
  route?: Point[];
  /** Used for a single marker or none. Several are fitted to the card. */
  camera?: Camera;
  height?: number;
  /** Sets the markers' names beside them. */
  named?: boolean;
  /** Gives each place a card, in place of a line of names. */
  withCards?: boolean;
  note?: string;
  /** The caller lists the places under the card, so only the full-screen map names them. */
  isListedBelow?: boolean;
}

export function MapCard(props: Props) {
  const {
    label,
    markers: given,
    route = [],
    camera,
    height = MAP_HEIGHT,
    named,
    withCards,
    note,
    isListedBelow,
  } = props;
  const styles = useStyles();
  const [full, setFull] = useState(false);
  const styleUrl = useServerConfig()?.mapStyleUrl ?? undefined;
  const markers = numbered(given);
  const List = withCards ? PlaceRows : MarkerList;
  const map = { markers, route, camera, styleUrl, named };
  return (
    <Card padded={false} role="group" aria-label={label}>
      <View style={{ height }}>
        <MapCanvas {...map} />
        <IconButton
          icon={Maximize}
          label="Open the map full screen"
          variant="secondary"
          onPress={() => setFull(true)}
          style={styles.expand}
        />
      </View>
      {!isListedBelow && <List markers={markers} />}
      {note ? (
        <Text variant="caption" color="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
      <FullScreen visible={full} label={label} onClose={() => setFull(false)}>
        <MapCanvas {...map} interactive />
        <ScrollView tabIndex={0} style={styles.fullList}>
          <List markers={markers} />
        </ScrollView>
      </FullScreen>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  expand: { position: 'absolute', top: space.xs, right: space.xs, borderColor: colors.line },
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: space.xs, padding: space.md, paddingLeft: 14 },
  place: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
  note: { paddingHorizontal: 14, paddingBottom: space.md },
  fullList: { flexGrow: 0, maxHeight: '25%' },
}));
