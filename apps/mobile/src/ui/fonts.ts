import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import { PixelRatio, Platform, useWindowDimensions, type TextStyle } from 'react-native';

export const faces = {
  regular: { fontFamily: 'Inter_400Regular' },
  italic: { fontFamily: 'Inter_400Regular_Italic' },
  medium: { fontFamily: 'Inter_500Medium' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  serif: { fontFamily: 'Fraunces_400Regular' },
  serifBold: { fontFamily: 'Fraunces_600SemiBold' },
  mono: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
} satisfies Record<string, TextStyle>;

/** A font size or line height. The phone scales these by itself, up to the text's `maxFontSizeMultiplier`. */
export function fontUnits(points: number, _mostScale?: number): number {
  return points;
}

/** The length of a box that holds text, grown with the text size that the user had when the app started. */
export function textUnits(points: number): number {
  return points * Math.min(PixelRatio.getFontScale(), 2);
}

/** How many times larger than usual the user's text is, for choosing a layout. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, 2);
}

export function loadFonts(): Promise<unknown> {
  return loadAsync({
    Fraunces_400Regular,
    Fraunces_600SemiBold,
    Inter_400Regular,
    Inter_400Regular_Italic,
    Inter_500Medium,
    Inter_600SemiBold,
  });
}
