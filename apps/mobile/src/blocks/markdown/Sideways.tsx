import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, useState } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon, leftToRight, useColors, type ColorName } from '../../ui';

/** Scroll bars hide on most phones, so the edge itself says that more follows. */
function MoreHint({ ground }: { ground: ColorName }) {
  const id = useId();
  const color = useColors()[ground];
  return (
    <View aria-hidden testID="more-sideways" style={styles.hint}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={color} stopOpacity="0" />
            <Stop offset="0.55" stopColor={color} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
      <Icon icon={ChevronRight} size={18} color="accent" />
    </View>
  );
}

/** Scrolls what is too wide for the screen. Only then does it take the keyboard's focus. */
export function Sideways({
  ground = 'background',
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ground?: ColorName }) {
  const [frame, setFrame] = useState(Infinity);
  const [content, setContent] = useState(0);
  const [offset, setOffset] = useState(0);
  const hidden = content - frame;
  return (
    <View {...leftToRight}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={hidden > 1 ? 0 : undefined}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout.width)}
        onContentSizeChange={setContent}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...props}
      />
      {hidden - offset > 2 && <MoreHint ground={ground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hint: {
    position: 'absolute',
    top: 0,
    // Past the edge, where rounding would leave a sliver of text.
    right: -1,
    bottom: 0,
    width: 40,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
