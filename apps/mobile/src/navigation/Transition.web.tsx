import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../ui';

/** The browser plays the animation whenever the screen comes into view: from the right, or from the left on return. */
export function Transition({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const [pushed] = useState(() => navigation.canGoBack());
  const [wasCovered, setWasCovered] = useState(false);
  if (!useIsFocused() && !wasCovered) setWasCovered(true);
  const motion = wasCovered ? styles.back : pushed && styles.forward;
  return <View style={[styles.fill, !useReducedMotion() && motion]}>{children}</View>;
}

// No fade, so that the new screen can be read from its first frame.
function slideFrom(x: number) {
  return {
    animationKeyframes: [{ from: { transform: `translateX(${x}px)` } }],
    animationDuration: '240ms',
    animationTimingFunction: 'cubic-bezier(0.2, 0.9, 0.2, 1)',
  } as ViewStyle;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, forward: slideFrom(36), back: slideFrom(-24) });
