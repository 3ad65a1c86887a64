import { useLayoutEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Animated, type View } from 'react-native';
import { ease } from '../ui';

/** In a live answer, fades a block in, and eases it to its new place when one above it changes height. */
export function Glide({ live, children }: { live: boolean; children: ReactNode }) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const top = useRef<number>(undefined);
  const [offset] = useState(() => new Animated.Value(0));
  const [opacity] = useState(() => new Animated.Value(live ? 0.3 : 1));

  useLayoutEffect(() => {
    if (live) ease(opacity, 1).start();
  }, [live, opacity]);

  useLayoutEffect(() => {
    const previous = top.current;
    // A screen that another one covers has no layout to measure.
    top.current = live && view.current?.offsetHeight ? view.current.offsetTop : undefined;
    if (previous === undefined || top.current === undefined || previous === top.current) return;
    const moved = previous - top.current;
    offset.stopAnimation((remaining) => {
      offset.setValue(remaining + moved);
      ease(offset, 0, 280).start();
    });
  });

  return (
    <Animated.View ref={view} style={live && { opacity, transform: [{ translateY: offset }] }}>
      {children}
    </Animated.View>
  );
}
