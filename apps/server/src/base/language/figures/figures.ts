import { matchesIn } from '../../matches.ts';
import { notations } from './notations.ts';
import { convert, unitNamed, type Unit } from './units.ts';

/** A number as it stands in a text. */
export interface Figure {
  start: number;
  end: number;
  /** Two where separators are ambiguous: outside English, 8.848 may be eight or eight thousand. */
  readings: Reading[];
  unit?: Unit;
  /** `date` is the day or month of a date in digits. */
  form: 'amount' | 'year' | 'decade' | 'century' | 'date' | 'clock' | 'fraction';
  hedge?: 'about' | 'over' | 'under';
  /** Often no figure at all: "one", "second", or the month in 5月. */
  vague: boolean;
  /** The number at the other end of a dash, in a score or a range without a unit. */
  pairedWith?: number;
}

export interface Reading {
  value: number;
  /** The place of the last significant digit: 100 for 8,800 and 0.1 for 8.8. */
  step: number;
}

function numbered(words: string, valueAt: (index: number) => number): [string, number][] {
  return words.split(' ').map((word, index) => [word, valueAt(index)]);
}

const ordinals = new Map([
  ...numbered('first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth', (i) => i + 1),
  ...numbered('thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth', (i) => i + 13),
]);
/** From one to twenty, and the tens. */
export const cardinals = new Map([
  ...numbered('one two three four five six seven eight nine ten eleven twelve', (i) => i + 1),
  ...numbered('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', (i) => i + 13),
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety', (i) => (i + 2) * 10),
]);
const numberWords = new Map([...cardinals, ['dozen', 12], ...ordinals]);

const scales: [RegExp, number][] = [
  [/^[ -]?(?:trillions?\b|兆)/i, 1e12],
  [/^[ -]?(?:billions?\b|bn\b|mil millones|milliard\p{L}*|miliard[oi]|bilh\p{L}+|مليار)/iu, 1e9],
  [/^ ?[亿億]/, 1e8],
  [/^ ?(?:crores?\b|करोड़)/i, 1e7],
  [/^[ -]?(?:mill?i[oó]n\p{L}*|mill[oó]n\p{L}*|milh[ãõ]\p{L}+|mn\b|mio\b|مليون|मिलियन)/iu, 1e6],
  [/^ ?(?:lakhs?\b|लाख)/i, 1e5],
  [/^ ?万/, 1e4],
  [/^(?:[ -](?:thousand|mil)\b|k\b)/, 1e3],
  [/^[ -]hundred\b/i, 100],
  [/^M\b/, 1e6],
  [/^B\b/, 1e9],
];

/** 1,000,000 for "million" and 1,000 for "k". */
export const scaleNamed = (word: string) => scales.find(([name]) => name.test(word) || name.test(` ${word}`))?.[1] ?? 1;

const currencies: [before: RegExp, after: RegExp, unit: Unit][] = (
  [
    ['$', /(?:\$|USD) ?$/, /^ ?(?:(?:US )?dollars?|USD|\$)/i],
    ['€', /(?:€|EUR) ?$/, /^ ?(?:euros?\b|EUR\b|€)/i],
    ['£', /(?:£|GBP) ?$/, /^ ?(?:GBP|£)/],
  ] as const
).map(([symbol, before, after]) => [before, after, { symbol, dimension: symbol, factor: 1, offset: 0 }]);

const hedges: [RegExp, NonNullable<Figure['hedge']>][] = [
  [/\b(?:over|more than|above|at least|exceed\w*|más de|plus de|mehr als|mais de) \W{0,3}$/i, 'over'],
  [/\b(?:nearly|almost|under|less than|fewer than|up to|casi|presque|fast|quase) \W{0,3}$/i, 'under'],
  [
    /(?:\b(?:about|around|roughly|approx\w*\.?|some|circa|ca?\.|estimated|close to|unos|environ|etwa|rund|cerca de) |[~≈约約])\W{0,3}$/i,
    'about',
  ],
];

const digits = String.raw`\d{1,3}(?: \d{3})+(?:[.,]\d+)?(?!\d)|\d+(?:[.,]\d+)*`;
const anyWord = [...numberWords.keys()].join('|');
// Digits that follow a Latin letter (K2, H2O) belong to a name.
const numberPattern = new RegExp(
  String.raw`(?<![a-z\d])(?:${digits})|\b(?:${anyWord})(?:(?<=ty)[- ](?:${anyWord}))?\b`,
  'gi',
);

function reading(whole: string, decimals = ''): Reading {
  const trailingZeros = /[1-9](0*)$/.exec(whole)?.[1]?.length ?? 0;
  return { value: Number(`${whole}.${decimals}`), step: decimals ? 10 ** -decimals.length : 10 ** trailingZeros };
}

function readDigits(written: string, english: boolean): Reading[] {
  const compact = written.replace(/\s/g, '');
  const groups = compact.split(/[.,]/);
  const last = groups.at(-1) ?? '';
  const grouped = reading(groups.join(''));
  if (groups.length === 1) return [grouped];
  const decimal = reading(groups.slice(0, -1).join(''), last);
  const bothSeparators = compact.includes('.') && compact.includes(',');
  if (bothSeparators || last.length !== 3 || groups[0] === '0') return [decimal];
  if (groups.length > 2) return [grouped];
  if (!english) return [grouped, decimal];
  return [compact.includes(',') ? grouped : decimal];
}

function readWords(written: string): Reading[] {
  const words = written.toLowerCase().split(/[- ]/);
  return [{ value: words.reduce((sum, word) => sum + (numberWords.get(word) ?? 0), 0), step: 1 }];
}

/** The longest unit at the start of `text`, and how many characters it takes. */
function unitAt(text: string): [Unit, number] | undefined {
  const [, gap = '', phrase = ''] = /^([ -]?)((?:[\p{L}%°º/²³\d]+[ -]?){1,3})/u.exec(text) ?? [];
  const ends = Array.from(phrase.matchAll(/[^ -]+/g), (word) => word.index + word[0].length).reverse();
  for (const end of ends) {
    const spelling = phrase.slice(0, end);
    const unit = unitNamed(spelling);
    const preposition = spelling === 'in' && /^ [\p{L}\d]/u.test(text.slice(gap.length + end));
    if (unit && !preposition) return [unit, gap.length + end];
  }
  return undefined;
}

function formOf(written: string, after: string, plain: boolean): Figure['form'] {
  if (/^(?:st|nd|rd|th)?[ -]century/i.test(after)) return 'century';
  if (/^\d{3}0$/.test(written) && /^['’]?s\b/.test(after)) return 'decade';
  const isYear = /^(?:1\d|20)\d\d$/.test(written) || (written.length < 4 && /^ ?(?:BCE?|AD|CE)\b/.test(after));
  return plain && isYear ? 'year' : 'amount';
}

function scaled(readings: Reading[], scale: number): Reading[] {
  return readings.map(({ value, step }) => ({ value: value * scale, step: step * Math.abs(scale) }));
}

/** A number before its sign, scale and unit are read. */
type Numeral = Pick<Figure, 'start' | 'end' | 'readings'> & Partial<Figure>;
type ScaledFigure = Figure & { scale: number };

function numeralsIn(text: string, english: boolean): Numeral[] {
  const plain = ([written = '']: string[]) => ({
    readings: /\d/.test(written) ? readDigits(written, english) : readWords(written),
  });
  const taken = new Uint8Array(text.length);
  const numerals: Numeral[] = [];
  for (const [pattern, read] of [...notations, [numberPattern, plain] as const]) {
    for (const match of matchesIn(text, pattern)) {
      const [start, end] = [match.index, match.index + match[0].length];
      if (taken[start] || taken[end - 1]) continue;
      taken.fill(1, start, end);
      numerals.push({ start, end, ...read(match) });
    }
  }
  return numerals.sort((a, b) => a.start - b.start);
}

function readFigure(text: string, numeral: Numeral): ScaledFigure {
  const { start } = numeral;
  let { end } = numeral;
  const [before, written] = [text.slice(Math.max(0, start - 20), start), text.slice(start, end)];
  const ahead = () => text.slice(end, end + 40);
  const hedge = hedges.find(([pattern]) => pattern.test(before))?.[1];
  if (numeral.form === 'clock') return { ...numeral, form: 'clock', hedge, vague: false, scale: 1 };

  let unit = currencies.find(([sign]) => sign.test(before))?.[2];
  let scale = 1;
  for (const [pattern, size] of unit ? [[/^m\b/i, 1e6] as const, [/^b\b/i, 1e9] as const, ...scales] : scales) {
    const length = pattern.exec(ahead())?.[0].length;
    if (length === undefined) continue;
    scale = size;
    end += length;
    break;
  }
  unit ??= currencies.find(([, name]) => name.test(ahead()))?.[2];
  const [named, length = 0] = (unit ? undefined : unitAt(ahead())) ?? [];
  unit ??= named;

  const isTemperature = unit ? unit.dimension === 'temperature' : /^ ?(?:°|degrees)/.test(ahead());
  const sign = isTemperature && /(?:(?:^|[\s(])[-−–]|minus )$/.test(before) && !/\d \W$/.test(before) ? -1 : 1;
  const isPlain = !unit && scale === 1;
  const form = (isPlain && numeral.form) || formOf(written, ahead(), isPlain);
  const isFiller = /\d/.test(written)
    ? /^(?:[12][\u3040-\u9fff]|\d+月)/.test(written + ahead())
    : ordinals.has(written.toLowerCase()) || /^(?:one|two)$/i.test(written);
  const vague = numeral.vague ?? (isFiller && form === 'amount' && scale === 1);
  return {
    start,
    end: end + length,
    readings: scaled(numeral.readings, scale * sign),
    unit,
    form,
    hedge,
    vague,
    scale,
  };
}

/** Arabic-Indic, Persian, Devanagari and full-width digits become ASCII, one for one, so offsets hold. */
export function asciiDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - 0x966));
}

export const valueOf = ({ readings }: Figure) => readings[0]?.value ?? NaN;

/** Two numbers as the one amount that they make: three and a half, 2 h 40 min, 4h 35m, 5 ft 9 in, 1億2500万. */
function compound(first: ScaledFigure, second: ScaledFigure, between: string): ScaledFigure | undefined {
  if (/^ and (?:a )?$/.test(between) && !first.unit && first.form === 'amount' && valueOf(second) === 0.5)
    return {
      ...second,
      start: first.start,
      form: 'amount',
      vague: false,
      readings: [{ value: valueOf(first) + 0.5, step: 0.1 }],
    };
  const isMinutes =
    first.unit?.symbol === 'hours' &&
    (second.unit?.symbol ?? 'm') === 'm' &&
    between === ' ' &&
    valueOf(second) >= 10 &&
    valueOf(second) < 60;
  const [large, small] = [first.unit, isMinutes ? unitNamed('min') : second.unit];
  const isScaled = between === '' && first.scale > second.scale && second.scale > 1;
  const hasUnits = large && large.dimension === small?.dimension && large.factor > small.factor * 10;
  if (!isScaled && !(hasUnits && /^(?: | and )?$/.test(between))) return undefined;
  const rest = hasUnits ? scaled(second.readings, convert(1, small, large)) : second.readings;
  return {
    ...first,
    end: second.end,
    readings: rest.map(({ value, step }) => ({ value: value + valueOf(first), step })),
  };
}

/** The ends of a range share what only one of them says: 1914–18, €90–130, 10 to 20 million km. */
function joinRange(first: ScaledFigure, second: ScaledFigure, between: string): void {
  if (!/^ ?(?:[-–—/~]|to|and|or|y|a|à|e|et|bis|und) ?$/.test(between)) return;
  const [from, to] = [valueOf(first), valueOf(second)];
  if (first.form === 'year' && second.end - second.start === 2 && between.length === 1 && to > from % 100) {
    second.readings.push({ value: from - (from % 100) + to, step: 1 });
  } else if (/\p{Sc}/u.test(first.unit?.symbol ?? '') && /^[-–]$/.test(between)) {
    second.unit ??= first.unit;
  } else if (first.form === 'amount' && !first.unit) {
    first.unit = second.unit;
    if (first.scale === 1 && second.scale > 1) first.readings.push(...scaled(first.readings, second.scale));
    if (!second.unit && /^[-–]$/.test(between)) [first.pairedWith, second.pairedWith] = [to, from];
  }
}

export function findFigures(original: string, english = true): Figure[] {
  const text = asciiDigits(original).replace(/[\u00a0\u2009\u202f]/g, ' ');
  const figures: ScaledFigure[] = [];
  for (const numeral of numeralsIn(text, english)) {
    const [last, figure] = [figures.at(-1), readFigure(text, numeral)];
    const between = text.slice(last?.end, figure.start);
    const whole = last && compound(last, figure, between);
    if (whole) figures.pop();
    else if (last) joinRange(last, figure, between);
    figures.push(whole ?? figure);
  }
  return figures;
}
