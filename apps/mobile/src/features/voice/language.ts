import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { useUser } from '../../data';
import { bareLanguage, speechLocale } from './locales';

export const deviceLocales = () => getLocales().map(({ languageTag }) => languageTag);

/** The one chosen under About me, or the device's. That is slow to read, so it is read only when it is needed. */
export function useUsersLanguage(): () => string {
  const chosen = useUser().preferences?.language;
  return () => chosen ?? getLocales()[0].languageTag;
}

/** Android's voices take only a bare language, and read anything else in the phone's own. */
export function voiceFor(language: string): string {
  return Platform.OS === 'android' ? bareLanguage(language) : speechLocale(language, deviceLocales());
}
