import type { Point } from '@visual-ai-answer/contract';
import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useColors, useScheme } from '../../ui';
import { Frame } from './Frame';
import { markerName, Pin } from './Pin';
import { cameraFor, latitudeAt, toWorld, worldWidth } from './projection';
import { Sketch } from './Sketch';
import type { Camera, MapProps, Size } from './types';

const coordinate = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

function regionOf(camera: Camera, { width, height }: Size) {
  const { y } = toWorld(camera);
  const half = height / worldWidth(camera) / 2;
  return {
    ...coordinate(camera),
    latitudeDelta: latitudeAt(y - half) - latitudeAt(y + half),
    longitudeDelta: Math.min((width / worldWidth(camera)) * 360, 359),
  };
}

export function MapCanvas(props: MapProps) {
  const { markers, route, interactive = false } = props;
  const { accent } = useColors();
  const scheme = useScheme();

  // Google Maps crashes an Android build that has no key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey) {
    return <Frame>{(size) => <Sketch {...props} size={size} camera={cameraFor(props, size)} />}</Frame>;
  }
  return (
    <Frame>
      {(size) => (
        <MapView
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
              key={index}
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
