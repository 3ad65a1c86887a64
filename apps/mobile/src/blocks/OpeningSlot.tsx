import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Skeleton, space, textUnits } from '../ui';

/** The most blank room that is left under an opening rather than move what stands below it: two lines. */
const SPARE_ROOM = 60;

interface Props {
  written: boolean;
  /** Blocks were already showing under it while it was written. */
  propped: boolean;
  children: ReactNode;
}

/** Until the opening is written, this only ever grows. */
export function OpeningSlot({ written, propped, children }: Props) {
  const [{ tallest, height }, setSize] = useState({ tallest: 0, height: 0 });
  const keepsRoom = !written || (propped && tallest - height <= SPARE_ROOM);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize((size) => ({ tallest: Math.max(size.tallest, layout.height), height: layout.height }));
  return (
    <View style={keepsRoom && { minHeight: tallest }}>
      <View style={!written && styles.threeLines} onLayout={written && !propped ? undefined : measure}>
        {children ?? (
          <View role="progressbar" aria-label="Preparing the answer" style={styles.skeleton}>
            <Skeleton height={15} />
            <Skeleton height={15} width="92%" />
            <Skeleton height={15} width="55%" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  threeLines: { minHeight: textUnits(81 + space.md) },
  skeleton: { gap: space.md, paddingTop: 6 },
});
