import { fold } from './words.ts';

const languages = 'en es fr de it pt nl sv da nb pl ro tr id ru uk el ar he hi'.split(' ');

/** Each month as it stands alone and as it stands in a date, which differ in languages with cases. */
function namesIn(language: string, month: 'long' | 'short'): string[][] {
  const formats = [{}, { day: 'numeric' } as const].map(
    (more) => new Intl.DateTimeFormat(language, { ...more, month, calendar: 'gregory', timeZone: 'UTC' }),
  );
  return Array.from({ length: 12 }, (_, index) =>
    formats
      .flatMap((format) => format.formatToParts(Date.UTC(2000, index)))
      .flatMap(({ type, value }) => (type === 'month' && /\p{L}/u.test(value) ? value : [])),
  );
}

const keyOf = (word: string) => fold(word).replace(/\.$/, '');

function readerOf(locales: string[]): (word: string) => number | undefined {
  let numbers: Map<string, number> | undefined;
  const numbered = (months: string[][]) =>
    months.flatMap((names, index) => names.map((name) => [keyOf(name), index + 1] as const));
  return (word) => {
    numbers ??= new Map(
      locales.flatMap((locale) => [namesIn(locale, 'long'), namesIn(locale, 'short')]).flatMap(numbered),
    );
    return numbers.get(keyOf(word));
  };
}

export const monthNames = namesIn('en', 'long').map(([name = '']) => name);

/** From 1 to 12 for an English month in any case, in full or short: "March", "sept.". */
export const monthNumber = readerOf(['en', 'en-GB']);

/** The same for the widely used languages: "marzo", "févr.", "марта". */
export const monthNumberInAnyLanguage = readerOf(['en-GB', ...languages]);
