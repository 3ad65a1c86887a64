import { fold } from '../../base/language/words.ts';

const spelledOut = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);

/** The words of a place name, without case, accents or punctuation: "St. John’s" gives "saint", "johns". */
export function placeWords(name: string): string[] {
  const words =
    fold(name)
      .replace(/['’‘ʻʼ`]/g, '')
      .match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
  // The last word may be the start of another, as "st" is of "Stockholm".
  const whole = words.map((word, at) => (at < words.length - 1 && spelledOut.get(word)) || word);
  return whole.length > 1 && whole[0] === 'the' ? whole.slice(1) : whole;
}

/** Equal for two spellings of a whole name. */
export function placeKey(name: string): string {
  if (/^[A-Za-z]+$/.test(name)) return name.toLowerCase();
  return placeWords(name).join('');
}

/** Wikipedia tells titles apart by a suffix: "Dragon Bridge (Ljubljana)", "City Park, Denver". */
export function withoutQualifier(title: string): string {
  return title.replace(/ \([^()]*\)$/, '').replace(/, (?![^,]* and )\p{Lu}.*$/u, '');
}

const regionNames = new Intl.DisplayNames('en', { type: 'region' });
const plainNames: Partial<Record<string, string>> = {
  CD: 'DR Congo',
  CG: 'Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macau',
};

export function countryName(code: string): string {
  return plainNames[code] ?? regionNames.of(code) ?? code;
}
