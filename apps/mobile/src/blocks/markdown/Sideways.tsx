import { useRef, useState, type ComponentRef } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

type Props = ScrollViewProps & { startsAtRight?: boolean };

/** Scrolls what is too wide for the screen. Only then does it take the keyboard's focus. */
export function Sideways({ contentContainerStyle, startsAtRight, ...props }: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [frame, setFrame] = useState(Infinity);
  const [content, setContent] = useState(0);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      persistentScrollbar
      tabIndex={content > frame + 1 ? 0 : undefined}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout.width)}
      onContentSizeChange={(width) => {
        // Android's scroller takes its direction from the app, which is never mirrored.
        if (startsAtRight && Platform.OS === 'android' && width !== content)
          scroller.current?.scrollToEnd({ animated: false });
        setContent(width);
      }}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
