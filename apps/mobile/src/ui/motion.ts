import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>(() => false);

const follow = (reduced: boolean) => useReducedMotion.setState(reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

/** Eases a value to its target, or sets it at once when the user asks for less motion. */
export function ease(value: Animated.Value, toValue: number, duration = 220) {
  return Animated.timing(value, {
    toValue,
    duration: useReducedMotion.getState() ? 0 : duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });
}

/** An opacity that breathes while something loads. */
export function usePulse(): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();
  useEffect(() => {
    if (still) return;
    const loop = Animated.loop(Animated.sequence([ease(opacity, 0.55, 800), ease(opacity, 1, 800)]));
    loop.start();
    return () => loop.stop();
  }, [opacity, still]);
  return opacity;
}
