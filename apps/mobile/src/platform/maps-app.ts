import type { Place } from '@visual-ai-answer/contract';
import { Linking, Platform } from 'react-native';

/** Rejects when the phone has no maps app. */
export async function openInMaps({ name, lat, lon }: Place): Promise<void> {
  // Android reads the label up to the first closing bracket, encoded or not.
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${lat},${lon}&q=${encodeURIComponent(name)}`
      : `geo:${lat},${lon}?q=${lat},${lon}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
  await Linking.openURL(url);
}
