import type { ComponentProps } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from './motion';
import type * as native from './Pulse';

// In a browser, Animated runs script and repaints the page in every frame. A CSS animation does neither.
export function Pulse({ style }: ComponentProps<typeof native.Pulse>) {
  return <View aria-hidden style={[style, !useReducedMotion() && styles.breathing]} />;
}

const styles = StyleSheet.create({
  breathing: {
    animationKeyframes: [{ to: { opacity: 0.55 } }],
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
