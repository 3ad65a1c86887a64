/** The main region of languages whose code does not name it, as `de` does Germany. */
const mainRegions: Partial<Record<string, string>> = { en: 'US', 'zh-Hans': 'CN', 'zh-Hant': 'TW', zh: 'CN' };

export const bareLanguage = (tag: string) => tag.replace(/[-_].*/, '').toLowerCase();
const scriptOf = (tag: string) => /^[a-z]+-[A-Z][a-z]{3}\b/.exec(tag)?.[0];
const regionOf = (tag: string) => /^[a-z]+(?:-[a-z]{4})?-([a-z]{2}|\d{3})\b/i.exec(tag)?.[1]?.toUpperCase();

/**
 * A language as speech services name it: with a region and without a script. The region is the tag's own, or the one
 * that the device has for that language. Given the locales that are `supported`, the nearest of those is chosen.
 */
export function speechLocale(tag: string, deviceLocales: string[], supported?: string[]): string {
  const language = bareLanguage(tag);
  const isSame = (other: string) => bareLanguage(other) === language;
  const withRegions = (...regions: (string | undefined)[]) =>
    regions.flatMap((region) => (region ? `${language}-${region}` : []));

  const wanted = withRegions(
    regionOf(tag),
    mainRegions[scriptOf(tag) ?? ''],
    ...deviceLocales.filter(isSame).map(regionOf),
  );
  const nearest = [...wanted, ...withRegions(mainRegions[language], language.toUpperCase())];
  return nearest.find((locale) => supported?.includes(locale)) ?? supported?.find(isSame) ?? wanted[0] ?? language;
}
