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

/** Keeps a part mounted while it eases out. `shown` runs from 0 to 1 as it comes in. */
export function usePresence(visible: boolean, inMs: number, outMs: number) {
  const [shown] = useState(() => new Animated.Value(0));
  const [mounted, setMounted] = useState(visible);
  if (visible && !mounted) setMounted(true);

  useEffect(() => {
    if (!mounted) return;
    ease(shown, visible ? 1 : 0, visible ? inMs : outMs).start(({ finished }) => {
      if (finished && !visible) setMounted(false);
    });
  }, [mounted, shown, visible, inMs, outMs]);
  return { shown, mounted };
}
