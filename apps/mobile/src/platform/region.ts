import { clockOf, localeSchema, timeZoneSchema } from '@visual-ai-answer/contract';
import { getCalendars, getLocales } from 'expo-localization';

/** A tag that Intl accepts, whatever the device reports. */
export function deviceLocale(): string {
  // Android appends regional preferences, such as -u-fw-mon.
  return localeSchema.safeParse(getLocales()[0].languageTag.replace(/-[a-z]-.*/, '')).data ?? 'en';
}

/** A zone whose name means nothing to Intl goes by its present offset. */
export function deviceTimeZone(): string {
  const behind = new Date().getTimezoneOffset();
  return (
    timeZoneSchema.safeParse(getCalendars()[0].timeZone).data ?? (behind > 0 ? '-' : '+') + clockOf(Math.abs(behind))
  );
}
