import type { Point } from '@visual-ai-answer/contract';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export type Whereabouts = Point | 'refused' | 'unavailable';

/** Asks for permission first. A rough fix is enough to name a town. */
export async function locateDevice(): Promise<Whereabouts> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'refused';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
