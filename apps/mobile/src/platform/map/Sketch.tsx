import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { haptics, makeStyles, radius, space, Text, Touchable, touchTarget, useColors } from '../../ui';
import { markerName, Pin } from './Pin';
import { toScreen } from './projection';
import type { Camera, MapProps, Size } from './types';

const LABEL_WIDTH = 200;

/** Centres a label on its marker, or near an edge lets it run inwards from there. */
function beside(x: number, width: number): ViewStyle {
  const overhang = touchTarget / 2;
  if (x < LABEL_WIDTH / 2) return { left: x - overhang, alignItems: 'flex-start' };
  if (x > width - LABEL_WIDTH / 2) return { right: width - x - overhang, alignItems: 'flex-end' };
  return { left: x - LABEL_WIDTH / 2, alignItems: 'center' };
}

/** The route and the markers, drawn without any map library, so they show at once and offline. */
export function Sketch({ markers, route, camera, size }: MapProps & { camera: Camera; size: Size }) {
  const styles = useStyles();
  const { accent } = useColors();
  const [selected, setSelected] = useState<number>();
  const pins = markers.map((marker) => ({ ...marker, ...toScreen(marker, camera, size) }));
  const line = route.map((point) => toScreen(point, camera, size)).map(({ x, y }) => `${x},${y}`);
  const labelled = selected === undefined ? undefined : pins[selected];
  return (
    <>
      {line.length > 1 && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
          <Svg {...size}>
            <Polyline points={line.join(' ')} fill="none" stroke={accent} strokeWidth={3} strokeLinejoin="round" />
          </Svg>
        </View>
      )}
      {pins.map(({ label, number, x, y }, index) => (
        <Touchable
          key={index}
          aria-label={markerName({ label, number })}
          aria-expanded={index === selected}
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
