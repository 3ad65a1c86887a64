import {
  CLOSEST_OUTLINE_ZOOM,
  landInView,
  toWorld,
  worldWidth,
  type PlacedPin,
  type Ring,
} from '@visual-ai-answer/contract';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { faces, useColors } from '../../ui';
import { loadLand } from './land';
import type { Camera, Size } from './types';

const GRID_PX = 32;

interface Props {
  camera: Camera;
  size: Size;
  pins: PlacedPin[];
}

function Land({ land, camera, size, pins }: Props & { land: Ring[] }) {
  const colors = useColors();
  const { path, names } = landInView(land, camera, size, pins);
  return (
    <>
      <Rect {...size} fill={colors.water} />
      <Path testID="land" d={path} fill={colors.land} stroke={colors.border} strokeLinejoin="round" />
      {names.map(({ name, x, y }, index) => (
        <Text key={index} {...faces.medium} x={x} y={y} fontSize={11} textAnchor="middle" fill={colors.muted}>
          {name}
        </Text>
      ))}
    </>
  );
}

/** It moves with the map, so that panning shows. */
function Grid({ camera, size: { width, height } }: Props) {
  const { x, y } = toWorld(camera);
  const lines = (centre: number, length: number) =>
    Array.from({ length: length / GRID_PX + 2 }, (_, at) => at * GRID_PX - ((centre * worldWidth(camera)) % GRID_PX));
  const path = [
    ...lines(x, width).map((left) => `M${left} 0V${height}`),
    ...lines(y, height).map((top) => `M0 ${top}H${width}`),
  ];
  return <Path d={path.join('')} stroke={useColors().border} strokeOpacity={0.4} />;
}

export function Outline(props: Props) {
  const [land, setLand] = useState<Ring[]>();
  const farEnough = props.camera.zoom <= CLOSEST_OUTLINE_ZOOM;

  useEffect(() => {
    if (farEnough) void loadLand().then(setLand);
  }, [farEnough]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...props.size}>{land && farEnough ? <Land {...props} land={land} /> : <Grid {...props} />}</Svg>
    </View>
  );
}
