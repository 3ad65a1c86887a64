import { useLayoutEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Animated, type View } from 'react-native';
import { ease } from '../ui';

interface Props {
  /** Changes whenever something above may have changed height. Measuring at other times would only cost a layout. */
  above: number;
  /** Text that arrives word by word needs no fade. */
  fadeIn: boolean;
  children: ReactNode;
}

/** Fades a live answer's block in, and eases it to its new place when one above it changes height. */
export function Glide({ above, fadeIn, children }: Props) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const top = useRef<number>(undefined);
  const [offset] = useState(() => new Animated.Value(0));
  const [opacity] = useState(() => (fadeIn ? new Animated.Value(0.3) : undefined));

  useLayoutEffect(() => opacity && ease(opacity, 1).start(), [opacity]);

  useLayoutEffect(() => {
    const previous = top.current;
    // A screen that another one covers has no layout to measure.
    top.current = view.current?.offsetHeight ? view.current.offsetTop : undefined;
    if (previous === undefined || top.current === undefined || previous === top.current) return;
    const moved = previous - top.current;
    offset.stopAnimation((remaining) => {
      offset.setValue(remaining + moved);
      ease(offset, 0, 280).start();
    });
  }, [above, offset]);

  return (
    <Animated.View ref={view} style={{ opacity, transform: [{ translateY: offset }] }}>
      {children}
    </Animated.View>
  );
}
