import { useRef, useState, type ComponentRef } from 'react';
import { ActivityIndicator, View, type GestureResponderEvent, type RefreshControlProps } from 'react-native';
import { makeStyles, radius, useColors } from '../ui';

/** How far a finger must travel. The spinner follows at half that. */
const PULL_DISTANCE = 100;
const SPINNER = 40;

/** react-native-web's own control does nothing. It wraps the scroll view, which it gets as its child. */
export function PullToRefresh({ refreshing, onRefresh, style, children }: RefreshControlProps) {
  const styles = useStyles();
  const { accent } = useColors();
  const frame = useRef<ComponentRef<typeof View>>(null);
  const start = useRef<{ pageX: number; pageY: number }>(undefined);
  const [pulled, setPulled] = useState(0);

  function begin({ nativeEvent: { touches } }: GestureResponderEvent): void {
    const scroller = (frame.current as unknown as Element).firstElementChild;
    start.current = scroller && scroller.scrollTop <= 0 ? touches[0] : undefined;
  }

  function follow({ nativeEvent: { touches } }: GestureResponderEvent): void {
    const [from, to] = [start.current, touches[0]];
    if (!from || !to) return;
    const down = to.pageY - from.pageY;
    setPulled(down > Math.abs(to.pageX - from.pageX) ? Math.min(1, down / PULL_DISTANCE) : 0);
  }

  function release(): void {
    if (pulled === 1 && !refreshing) void onRefresh?.();
    setPulled(0);
  }

  const shown = refreshing ? 1 : pulled;
  return (
    <View
      ref={frame}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
      style={[styles.frame, style]}
    >
      {children}
      {shown > 0 && (
        <View style={[styles.spinner, { opacity: shown, top: (shown * PULL_DISTANCE) / 2 - SPINNER }]}>
          <ActivityIndicator aria-label="Refreshing" animating={refreshing} hidesWhenStopped={false} color={accent} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  spinner: {
    position: 'absolute',
    alignSelf: 'center',
    width: SPINNER,
    height: SPINNER,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
