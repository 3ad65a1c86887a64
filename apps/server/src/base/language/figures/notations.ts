import { findFigures, type Figure } from './figures.ts';
import type { Unit } from './units.ts';

/** They bear out a figure, but are too loose to be held to one. */
const looseWords: Record<string, number> = {
  half: 0.5,
  twice: 2,
  centennial: 100,
  centenary: 100,
  hundred: 100,
  thousand: 1000,
  millennium: 1000,
};
const loosePattern = new RegExp(String.raw`\b(?:${Object.keys(looseWords).join('|')})\b`, 'gi');
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const powerOfTen = new RegExp(String.raw`(?<=\d) ?[×x] ?10(?:\^([-−]?\d\d?)|(⁻?[${SUPERSCRIPTS}]{1,2}))`, 'g');

const ratio: Unit = { symbol: '×', dimension: 'ratio', factor: 1, offset: 0 };
/** "3 times as long" is a ratio, where "won 3 times" is a count. */
const timesAsMuch = /^(?: times(?= (?:as|the|that|more|less|\w+['’]s|(?!after|over|under)\w{3,}er)\b)| ?×(?! ?\d))/;

const times = (figure: Figure, factor: number) =>
  figure.readings.map(({ value, step }) => ({ value: value * factor, step: step * factor }));

const isWithin = (figures: Figure[], index: number) => figures.some(({ start, end }) => start <= index && index < end);

/** The hedge and unit that a figure would have in the place of these characters. */
function figureInPlaceOf(text: string, start: number, end: number): Figure | undefined {
  const from = Math.max(0, start - 20);
  const sample = `${text.slice(from, start)}1${text.slice(end, end + 40)}`;
  const found = findFigures(sample).find((figure) => figure.start === start - from);
  return found && { ...found, start, end: end + found.end - found.start - 1 };
}

function looseFigures(text: string, taken: Figure[]): Figure[] {
  return Array.from(text.matchAll(loosePattern)).flatMap(({ 0: word, index }) => {
    const end = index + word.length;
    const figure = !isWithin(taken, index) && figureInPlaceOf(text, index, end);
    if (!figure) return [];
    const value = looseWords[word.toLowerCase()] ?? NaN;
    const readings = times(figure, value).map((each) => ({ ...each, step: value === 2 ? 1 : each.step }));
    const isRatio = value <= 2 && /^ (?:as|the|that)\b/.test(text.slice(end, end + 6));
    return { ...figure, readings, unit: isRatio ? ratio : figure.unit, vague: true, isTimes: value === 2 };
  });
}

const numerators = ['one', 'two', 'three', 'four'];
const denominators: Record<string, number> = { third: 3, quarter: 4, fourth: 4, fifth: 5 };
const fractionInWords = /\b(one|two|three|four)[ -](third|quarter|fourth|fifth)s?\b/gi;

function fractionsIn(text: string): Figure[] {
  return Array.from(text.matchAll(fractionInWords), ({ 0: whole, 1: count = '', 2: part = '', index: start }) => {
    const value = (numerators.indexOf(count.toLowerCase()) + 1) / (denominators[part.toLowerCase()] ?? NaN);
    return { start, end: start + whole.length, readings: [{ value, step: 0.01 }], form: 'amount', vague: true };
  });
}

/** "3 × 10⁸ m/s" is one figure. */
function withPowers(text: string, figures: Figure[]): Figure[] {
  return Array.from(text.matchAll(powerOfTen)).reduce((all, { 0: power, 1: plain, 2: raised, index }) => {
    const end = index + power.length;
    const exponent = Number((plain ?? raised ?? '').normalize('NFKC').replace('−', '-'));
    return all
      .filter(({ start }) => start < index || start >= end)
      .map((figure) => {
        const whole = figure.end === index && figureInPlaceOf(text, figure.start, end);
        return whole ? { ...whole, readings: times(figure, 10 ** exponent) } : figure;
      });
  }, figures);
}

function refined(figure: Figure, text: string): Figure {
  if (figure.unit) return figure;
  const [before, after] = [
    text.slice(Math.max(0, figure.start - 10), figure.start),
    text.slice(figure.end, figure.end + 30),
  ];
  const asMuch = timesAsMuch.exec(after)?.[0];
  if (asMuch) return { ...figure, form: 'amount', unit: ratio, end: figure.end + asMuch.length };
  if (/^[ -]?(?:times|fold|x)\b/.test(after)) return { ...figure, isTimes: true };
  // "84M" may also be a name, so the plain reading stays.
  if (/^[MB]\b/.test(after))
    return { ...figure, readings: [...times(figure, after.startsWith('M') ? 1e6 : 1e9), ...figure.readings] };

  if (!/^\d{1,4}$/.test(text.slice(figure.start, figure.end)) || /century|decade/.test(figure.form)) return figure;
  const marker = /^(?: ?(?:[-–]|to|and) ?\d{1,4})? ?(BC|AD|CE)E?\b/.exec(after)?.[1] ?? /\bAD $/.exec(before)?.[0];
  if (marker) {
    // "Around 2500 BC" is rounded like any amount.
    const isRough = figure.hedge !== undefined && figure.form === 'amount';
    return { ...figure, form: isRough ? 'amount' : 'year', era: marker === 'BC' ? 'BC' : 'AD' };
  }
  const isEarlyYear =
    figure.end - figure.start === 3 && /\b(?:in|until|since) $/i.test(before) && /^ ?(?:[.,;)]|$)/.test(after);
  return isEarlyYear ? { ...figure, form: 'year' } : figure;
}

/** The figures of a claim or its passage: also ratios, powers of ten, years before 1000 and words such as "half". */
export function findClaimFigures(text: string, english = true): Figure[] {
  const fractions = fractionsIn(text);
  const figures = withPowers(text, findFigures(text, english))
    .filter(({ start }) => !isWithin(fractions, start))
    .map((figure) => refined(figure, text));
  return [...figures, ...fractions, ...looseFigures(text, figures)].sort((a, b) => a.start - b.start);
}
