import { useState } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** Scrolls what is too wide for the screen. Only then does it take the keyboard's focus. */
export function Sideways({ contentContainerStyle, ...props }: ScrollViewProps) {
  const [frame, setFrame] = useState(Infinity);
  const [content, setContent] = useState(0);
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={content > frame + 1 ? 0 : undefined}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout.width)}
      onContentSizeChange={setContent}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
