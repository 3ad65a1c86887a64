import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { haptics, makeStyles, radius, space, Text, Touchable, touchTarget, useColors } from '../../ui';
import { markerName, Pin } from './Pin';
import { scaleOf, toScreen } from './projection';
import { spread } from './spread';
import type { Camera, MapProps, Size } from './types';

const LABEL_WIDTH = 200;
const PIN_GAP = 26;
const SCALE_PX = 80;
/** Farther out, the scale differs too much across the map for one bar. */
const LEAST_SCALE_ZOOM = 5;

/** Centres a label on its marker, or near an edge lets it run inwards from there. */
function beside(x: number, width: number): ViewStyle {
  const overhang = touchTarget / 2;
  if (x < LABEL_WIDTH / 2) return { left: x - overhang, alignItems: 'flex-start' };
  if (x > width - LABEL_WIDTH / 2) return { right: width - x - overhang, alignItems: 'flex-end' };
  return { left: x - LABEL_WIDTH / 2, alignItems: 'center' };
}

function ScaleBar({ camera }: { camera: Camera }) {
  const styles = useStyles();
  const { metres, px } = scaleOf(camera, SCALE_PX);
  return (
    <View aria-hidden style={[styles.scale, styles.inert]}>
      <Text variant="micro">{metres < 1000 ? `${metres} m` : `${metres / 1000} km`}</Text>
      <View style={[styles.bar, { width: px }]} />
    </View>
  );
}

/** The route and the markers, drawn without any map library, so they show at once and offline. */
export function Sketch({ markers, route, camera, size }: MapProps & { camera: Camera; size: Size }) {
  const styles = useStyles();
  const { accent } = useColors();
  const [selected, setSelected] = useState<number>();
  const pins = spread(
    markers.map((marker) => ({ ...marker, ...toScreen(marker, camera, size) })),
    PIN_GAP,
  );
  const line = route.map((point) => toScreen(point, camera, size)).map(({ x, y }) => `${x},${y}`);
  // A marker on its own is always named.
  const shown = pins.length === 1 ? 0 : selected;
  const labelled = shown === undefined ? undefined : pins[shown];
  return (
    <>
      {line.length > 1 && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
          <Svg {...size}>
            <Polyline points={line.join(' ')} fill="none" stroke={accent} strokeWidth={3} strokeLinejoin="round" />
          </Svg>
        </View>
      )}
      {camera.zoom >= LEAST_SCALE_ZOOM && <ScaleBar camera={camera} />}
      {pins.map(({ label, number, x, y }, index) => (
        <Touchable
          key={index}
          aria-label={markerName({ label, number })}
          aria-expanded={index === shown}
          onPress={() => {
            haptics.select();
            setSelected(index === selected ? undefined : index);
          }}
          style={[styles.pin, { transform: [{ translateX: x }, { translateY: y }] }]}
        >
          <Pin number={number} />
        </Touchable>
      ))}
      {labelled && (
        <View
          style={[
            styles.labelRoom,
            styles.inert,
            beside(labelled.x, size.width),
            labelled.y > 70 ? { bottom: size.height - labelled.y + 18 } : { top: labelled.y + 18 },
          ]}
        >
          <Text testID="marker-label" variant="control" color="background" style={styles.label}>
            {labelled.label}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  inert: { pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    left: -touchTarget / 2,
    top: -touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scale: { position: 'absolute', left: space.md, bottom: space.sm },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
  labelRoom: { position: 'absolute', width: LABEL_WIDTH },
  label: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.ink,
  },
}));
