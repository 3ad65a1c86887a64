import { fold } from '../../../base/language/words.ts';
import type { Amount } from './amounts.ts';

const letter = String.raw`[a-z\p{sc=Cyrillic}]`;

/** Patterns in lower case, apart by commas. One that ends in * is a stem. Scripts without spaces or with prefixes match anywhere. */
function cue(list: string): (text: string) => boolean {
  const entries = list.split(/,\s+/).map(fold);
  const spaced = entries.filter((entry) => new RegExp(letter, 'u').test(entry));
  const wholeWords = spaced.map((entry) => entry.replace(/\*$/, `${letter}*`)).join('|');
  const others = entries.filter((entry) => !spaced.includes(entry));
  const pattern = new RegExp([`(?<!${letter})(?:${wholeWords})(?!${letter})`, ...others].join('|'), 'u');
  return (text) => pattern.test(fold(text));
}

const namesFood =
  cue(`foods?, protein*, fib(?:er|re), fat, carbs, coffees?, espressos?, teas?, colas?, sodas?, chocolate, water, milk, formula, juice,
    wine, beer, alcohol, stock, broth, flour, sugar, salt, butter, honey, vinegar, sauce, rice, eggs?, meat, fish, fruits?, cheese, cafe,
    kaffee, caffe, agua, eau, wasser, acqua, leche, lait, milch, latte, leite, harina, farin*, mehl, azucar, sucre, zucker,
    кофе, вод[аы], молок*, мук[аи], сахар*, 咖啡, コーヒー, 茶, 水, 奶, 牛乳, 糖, 커피, 우유, قهوة, حليب, ماء, दूध, पानी`);

/** "With a glass of water" says how a thing is taken, not what it is. */
const withoutAccompaniment = (text: string) =>
  text.replace(/\b(?:with|without|con|com|avec|mit|after|before)(?: [\p{L}']+){1,5}/giu, '');

/** Whether the amount is of a food that is named right beside it, as the "200 ml of water" that a dose is stirred into. */
export function isOfFood({ start, end, use }: Amount, sentence: string): boolean {
  if (use !== 'common' && use !== 'bulk') return false;
  const before = /(?:\p{L}+[:*| (]{2,5}|[^\p{ASCII}]{1,4})$/u.exec(sentence.slice(Math.max(0, start - 24), start))?.[0];
  const after = /^[*_]*(?: ?[\p{L}'’]{1,14}){1,3}/u.exec(withoutAccompaniment(sentence.slice(end, end + 40)))?.[0];
  return namesFood(`${before ?? ''} ${after?.replace(/ (?:in|into|en|dans) .*/, '') ?? ''}`);
}
