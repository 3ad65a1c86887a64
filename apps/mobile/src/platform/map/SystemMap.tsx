import { cameraFor, regionOf, type Point } from '@visual-ai-answer/contract';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useColors, useScheme } from '../../ui';
import { Frame } from './Frame';
import { markerName, Pin } from './Pin';
import type { MapProps } from './types';

const coordinate = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

/** Apple's map on iOS, and Google's on Android. */
export function SystemMap(props: MapProps) {
  const { markers, route, interactive = false } = props;
  const { accent } = useColors();
  const scheme = useScheme();
  return (
    <Frame>
      {(size) => (
        <MapView
          // Google's map reads its colour scheme only when it is made.
          key={scheme}
          style={StyleSheet.absoluteFill}
          initialRegion={regionOf(cameraFor(props, size), size)}
          region={interactive ? undefined : regionOf(cameraFor(props, size), size)}
          userInterfaceStyle={scheme}
          scrollEnabled={interactive}
          zoomEnabled={interactive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
        >
          {route.length > 1 && <Polyline coordinates={route.map(coordinate)} strokeColor={accent} strokeWidth={3} />}
          {markers.map((marker, index) => (
            <Marker
              // Google's map draws a marker from a snapshot, which a new number would not renew.
              key={`${index} ${marker.number}`}
              coordinate={coordinate(marker)}
              title={marker.label}
              accessibilityLabel={markerName(marker)}
              anchor={{ x: 0.5, y: 0.5 }}
            >
              <Pin number={marker.number} />
            </Marker>
          ))}
        </MapView>
      )}
    </Frame>
  );
}
