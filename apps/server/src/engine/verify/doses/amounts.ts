import { fold } from '../../../base/language/words.ts';
import { matchesIn } from '../../../base/matches.ts';
import { asciiDigits, cardinals, findFigures } from '../../../base/language/figures/figures.ts';
import { measures, smallNumbers, type Use } from './measures.ts';

/** A number or a range with a unit that a dose could have. */
export interface Amount {
  start: number;
  end: number;
  use: Use;
  /** What its unit is a multiple of, such as mg or ml. For another word, its stem. */
  measure: string;
  /** How many of those the unit is: 5 for a teaspoon. */
  size: number;
  /** For each of its numbers, the ways to read it, as "500 mg" whatever the spelling and the multiple. */
  quantities: string[][];
}

/** In milligrams and millilitres. */
const BULK_FROM: Record<string, number> = { mg: 40_000, ml: 100 };

const inWords = [...cardinals.keys(), 'half', 'quarter'].join('|');

const letter = String.raw`[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}]`;
const digits = String.raw`(?:\.?\d{1,9}(?:[.,/]\d{1,4}|[ \u00a0\u202f]\d{3}(?!\d)| \d/\d){0,3}(?: ?[¼-¾⅓-⅞])?|[¼-¾⅓-⅞])`;
const counted = String.raw`(?:${digits}|(?:${inWords})(?:[ -](?:${inWords}|hundred|thousand|and a half|(?:of )?a)){0,3}(?!${letter}))`;
/** Spaces, and the Markdown or TeX that may stand between a number and its unit. */
const gap = String.raw`(?:[ \u00a0\u2009\u202f*_~$-]|\\[,; )]|\\(?:text|mathrm)\{){0,6}`;
const rangeWords = '[-–—~〜至到]|to|or|and|a|à|o|ou|bis|oder';
const numbers = `(?<!${letter}|\\d)(?:${counted}(?:${gap}(?:${rangeWords})${gap}${counted})?|(?:${[...smallNumbers.keys()].join('|')})(?!${letter}))`;
const anyUnit = `(${measures.map(({ spellings }) => spellings).join('|')})(?!${letter})`;
const perWeight = String.raw`( ?(?:\/|per |por |par |pro )(?:kg|kilo\p{L}*|lb|pound|кг))?`;
const concentration =
  /^ ?(?:\/|per |por |par |pro )(?:d?l(?!b)|decilit|[\d,. ]*(?:lit|gal)|cubic|m3|m³|km|mol|cm|100)/i;

const amountPattern = new RegExp(
  `(${numbers})${gap}(?:(?:extra|regular)[ -]strength |chewable |heap(?:ed|ing) |level )?${anyUnit}(?: and a half)?${perWeight}`,
  'giu',
);
const unitInHeading = new RegExp(`(?<!${letter}|\\d ?)${anyUnit}${perWeight}`, 'iu');
const wholeCell = new RegExp(String.raw`(?<=\|[ *~]{0,4})${numbers}(?=[ *]{0,3}(?:\[\d+\] ?)*(?:\||$))`, 'gimu');
const countPattern = new RegExp(String.raw`(${numbers})${gap}([\p{L}\p{M}]+)`, 'giu');
const begunWord = String.raw`\\?[\p{L}\p{M}-]{0,18}|(?:\S+strength|chewable|heaped|heaping|level|international|fl|cuillères?(?: à)?|çay|yemek|чайн\p{L}*|столов\p{L}*) \p{L}*`;
const unfinished = new RegExp(
  `${numbers}(?:[.,/]|${gap}(?:${rangeWords})|[ \u00a0\u202f]\\d\\d?/?)?${gap}(?:${begunWord})$`,
  'iu',
);

const STEM_CHARS = 5;

export const stemOf = (word: string) => fold(word).replace(/s$/, '').slice(0, STEM_CHARS);

function figuresOf(written: string) {
  const numerals =
    smallNumbers.get(written.toLowerCase()) ?? written.replace(/(?<!\d)\./g, '0.').replace(/^quarter/i, '¼');
  return findFigures(numerals, false);
}

function amountOf(
  start: number,
  end: number,
  [written = '', spelling = '', weight]: (string | undefined)[],
): Amount | [] {
  const unit = measures.find(({ pattern }) => pattern.test(spelling));
  // 5G is a network, and a short unit follows digits: "a UI" and "two u" are no amounts.
  const isAbbreviation = /^[a-z.]{1,2}$/i.test(spelling) && !/^m[gl]$/i.test(spelling);
  if (!unit || spelling === 'G' || (isAbbreviation && !/\p{N}/u.test(written))) return [];
  const figures = figuresOf(written);
  const isBulk =
    unit.use === 'common' &&
    figures.some(({ readings }) =>
      readings.every(({ value }) => value * unit.size >= (BULK_FROM[unit.measure] ?? Infinity)),
    );
  const quantities = figures.map(({ readings }) =>
    readings.map(
      ({ value }) => `${Number((value * unit.size).toPrecision(6))} ${unit.measure}${weight ? ' by weight' : ''}`,
    ),
  );
  return quantities.length > 0
    ? { start, end, use: isBulk ? 'bulk' : unit.use, measure: unit.measure, size: unit.size, quantities }
    : [];
}

export function amountsIn(text: string): Amount[] {
  return matchesIn(asciiDigits(text), amountPattern).flatMap((match) => {
    const end = match.index + match[0].length;
    return concentration.test(text.slice(end, end + 12)) ? [] : amountOf(match.index, end, match.slice(1));
  });
}

/** Numbers of whatever a word names. "2 Advil" is also read as two tablets. */
export function countOf(start: number, end: number, written: string, word: string): Amount {
  const measure = stemOf(word);
  const quantities = figuresOf(asciiDigits(written)).map(({ readings }) =>
    readings.flatMap(({ value }) => [`${value} ${measure}`, `${value} tablet`]),
  );
  return { start, end, use: 'other', measure, size: 1, quantities };
}

/** Every number with the word after it. */
export const countsIn = (text: string): Amount[] =>
  matchesIn(asciiDigits(text), countPattern).map(({ 0: whole, 1: written = '', 2: word = '', index }) =>
    countOf(index, index + whole.length, written, word),
  );

/** The bare numbers in a table's row, whose unit stands in the row's label or over their column: "Dose (mg)". */
export function amountsInCells(row: string, header: string): Amount[] {
  const cellsOf = (line: string) => line.replace(/^ *\|/, '').split('|');
  return matchesIn(asciiDigits(row), wholeCell).flatMap(({ 0: written, index }) => {
    const [label, ...before] = cellsOf(row.slice(0, index));
    const unit = unitInHeading.exec(`${cellsOf(header)[before.length]} | ${label}`);
    return unit ? amountOf(index, index + written.length, [written, ...unit.slice(1)]) : [];
  });
}

/** Where the text ends in what may yet become an amount; otherwise its length. */
export function unfinishedAmountAt(text: string): number {
  return unfinished.exec(asciiDigits(text))?.index ?? text.length;
}
