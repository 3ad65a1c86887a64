import { scaleOf, toScreen, type PlacedPin, type Point } from '@visual-ai-answer/contract';
import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Polyline, Text as SvgText } from 'react-native-svg';
import { faces, haptics, makeStyles, radius, space, Text, Touchable, touchTarget, useColors } from '../../ui';
import { markerName, Pin } from './Pin';
import type { Camera, Size } from './types';

const LABEL_WIDTH = 200;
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
  const { label, px } = scaleOf(camera, SCALE_PX);
  return (
    <View aria-hidden style={[styles.scale, styles.inert]}>
      <Text variant="micro">{label}</Text>
      <View style={[styles.bar, { width: px }]} />
    </View>
  );
}

/** Drawn twice: first as a halo, which keeps it readable over any ground. */
function PinName({ name, y, label }: PlacedPin) {
  const { ink, land } = useColors();
  if (!name) return null;
  const text = { ...faces.semibold, x: name.x, y: y + 4.5, textAnchor: name.anchor, fontSize: 13, children: label };
  return (
    <>
      <SvgText {...text} stroke={land} strokeWidth={3} strokeLinejoin="round" />
      <SvgText {...text} fill={ink} />
    </>
  );
}

interface Props {
  pins: PlacedPin[];
  route: Point[];
  camera: Camera;
  size: Size;
}

/** The route and the markers, drawn without any map library, so they show at once and offline. */
export function Sketch({ pins, route, camera, size }: Props) {
  const styles = useStyles();
  const { accent } = useColors();
  const [selected, setSelected] = useState<number>();
  const line = route.map((point) => toScreen(point, camera, size)).map(({ x, y }) => `${x},${y}`);
  // A marker on its own is always named.
  const shown = pins.length === 1 ? 0 : selected;
  const labelled = shown === undefined ? undefined : pins[shown];
  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
        <Svg {...size}>
          {line.length > 1 && (
            <Polyline points={line.join(' ')} fill="none" stroke={accent} strokeWidth={3} strokeLinejoin="round" />
          )}
          {pins.map((pin, index) => (
            <PinName key={index} {...pin} />
          ))}
        </Svg>
      </View>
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
    // A square's corner would take the taps meant for the marker beside it.
    borderRadius: radius.pill,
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
