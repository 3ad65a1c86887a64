import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { leftToRight, makeStyles } from '../../ui';
import type { Size } from './types';

/** Fills its parent with the grey ground of a map, and draws on it once its size is known. */
export function Frame({ children }: { children: (size: Size) => ReactNode }) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map"
      {...leftToRight}
      style={[leftToRight.style, useStyles().frame]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({ frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.land } }));
