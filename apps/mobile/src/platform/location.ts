import type { Point } from '@visual-ai-answer/contract';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

export type Whereabouts = Point | 'refused' | 'unavailable';

const MAX_AGE_MS = 600_000;
const TIMEOUT_MS = 15_000;

/** The library sets no time limit, and indoors a fix may never come. */
function freshFix() {
  return new Promise<LocationObject>((resolve, reject) => {
    const timer = setTimeout(reject, TIMEOUT_MS);
    void getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for permission first. A rough fix is enough to name a town. */
export async function locateDevice(): Promise<Whereabouts> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'refused';
    const { coords } = (await getLastKnownPositionAsync({ maxAge: MAX_AGE_MS })) ?? (await freshFix());
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
