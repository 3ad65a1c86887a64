import { calculate, surcharge } from '../calculate.ts';
import { withPlainNumbers } from './plain-numbers.ts';
import type { Reader } from './reader.ts';

const asking =
  /^(?:what(?: is|['’]?s)|how much is|calc(?:ulate)?|compute|work out|cu[aá]nto es|combien font|was ist) (?:the )?| ?=$| equals$/gi;

/** Dates, years, phone numbers and names such as 9/11, 24/7 and 4x4 are written like sums. */
const lookalike =
  /^(?:\d+([-/])\d+(?:\1\d+)+|\d{3,4}[-–/]\d{4}|\d{4}[-–/]\d\d|9\/11|24\/7|4x4|20\/20|50\/50|7-11|\+[\d ()-]+)$/;
/** People disagree on these, or mean no sum. */
const disputed = [
  /[/÷] ?[\d.]+ ?(?:[(π√]|pi)/, // 6/2(1+2)
  /[%)] ?\d|% ?\(/, // 8 % 3, (555) 123
  /[+-] ?[\d.]+% ?[*x×/÷^]/, // 100 + 10% × 2
  /\bof [\d.]+ ?(?:[+-]|plus|minus)/, // 20% of 50 + 10
  /\^1\/|^-[\d.]+ (?:squared|to the)/, // 2^1/2, -3 squared
  /(?<![a-z])x ?[+-]/, // 2x + 3
  /!!|^(?!\d+!$)[^!]*!$/, // 5 + 5!
  /(?<![\d.])0\d/, // 007
];

/** N stands for one number or fraction, so a phrase cannot take hold of half an expression. */
const phrase = (words: string) => new RegExp(`^${words.replaceAll('N', String.raw`(-?[\d.]+|\([\d+]+/\d+\))`)}$`);

const phrases = Object.entries({
  'add N(%?) to N': '$3 + $1$2',
  '(?:subtract|take) N(%?) (?:from|off) N': '$3 - $1$2',
  'increase N by N(%?)': '$1 + $2$3',
  '(?:decrease|reduce) N by N(%?)': '$1 - $2$3',
  'N% (?:off|discount)(?: of| on)? N': '$2 - $1%',
  'N with (?:an? )?N% (?:off|discount)': '$1 - $2%',
  'N (?:plus|\\+) (?:an? )?N% (?:tip|tax|vat)': '$1 + $2%',
  'multiply N (?:by|and) N': '$1 * $2',
  'divide N by N': '$1 / $2',
  '(?:divide|split) N (?:(?:by|between|among) N(?: people)?|N ways)': '$1 / $2$3',
  'half of N': '$1 / 2',
  '(?:a|one) third of N': '$1 / 3',
  '(?:a|one) quarter of N': '$1 / 4',
  '(?:square root|sqrt)(?: of)? N': 'sqrt($1)',
  'cube root of N': 'cbrt($1)',
  'sum of (?:all )?(?:the )?(?:numbers |integers )?(?:from )?N (?:to|through) N': 'sum($1:$2)',
  'what% of N is N': '$2 / $1 * 100 as %',
  'N (?:is what|as a)% of N': '$1 / $2 * 100 as %',
  'N out of N (?:as a|as|in)%': '$1 / $2 * 100 as %',
  '% (?:change|increase) from (?!-)N to N': '($2 - $1) / $1 * 100 as %',
  '% decrease from (?!-)N to N': '($1 - $2) / $1 * 100 as %',
}).map(([words, expression]) => ({ pattern: phrase(words), expression }));
const tipOrTax = phrase('(?:an? )?N% (?:tip|tax|vat) (?:on|for) (?:an? )?N(?: bill)?');

const operatorWords: [RegExp, string][] = [
  [/\bplus\b|\bmás\b/g, '+'],
  [/\bminus\b|\bmenos\b/g, '-'],
  [/\b(?:times|multiplied by|por|fois|mal)\b|(?<![a-z])x(?![a-z])|[×·]|(?<=[%)] )of\b/g, '*'],
  [/\bdivided by\b|÷/g, '/'],
  [/\b(?:raised )?to the power(?: of)?\b/g, '^'],
  [/ squared\b/g, '^2'],
  [/ cubed\b/g, '^3'],
  [/ factorial\b/g, '!'],
];

/** A fraction written without spaces is one number: 10 divided by 1/2 is 20. */
function inSymbols(text: string): string {
  return text
    .replace(/ ?(?:per ?cent(?:age)?\b|%)/g, '%')
    .replaceAll('**', '^')
    .replace(/[²³]+/g, (power) => `^${power.normalize('NFKC')}`)
    .replace(/√ ?([\d.]+)/g, 'sqrt($1)')
    .replaceAll('√', 'sqrt')
    .replaceAll('π', ' pi ')
    .replace(/(?<![\w.^/])(?:(\d+) )?(\d+\/\d+)(?![\d.^/!%e])/g, (all, whole: string | undefined, fraction: string) =>
      all === text ? all : `(${whole ? `${whole}+` : ''}${fraction})`,
    );
}

/** "average of 3, 4 and 8" */
function listExpression(text: string): string | undefined {
  const [, word, list = ''] = /^(average of|mean of|sum of|add) (.+)$/.exec(text) ?? [];
  const numbers = list.split(/,? and |, /);
  if (numbers.length < 2 || !numbers.every((each) => phrase('N').test(each))) return undefined;
  const sum = numbers.join(' + ');
  return word === 'add' || word === 'sum of' ? sum : `(${sum}) / ${numbers.length}`;
}

function plainExpression(text: string): string | undefined {
  const expression = operatorWords.reduce((rest, [words, sign]) => rest.replace(words, sign), text);
  const skeleton = expression.replaceAll('sqrt', '1*').replace(/\bpi\b|(?<=\d)e(?=[+-]?\d)/g, '1');
  return /^[\d .+*/^%!()-]+$/.test(skeleton) && /[\d)%] *[+*/^!-]|\) ?\(/.test(skeleton) ? expression : undefined;
}

/** A lone slash or hyphen also joins a reading (140/90), a code (90210-1234) or a span (1939 - 1945). */
function mayOnlyJoin(text: string): boolean {
  const [, from, to] = /^(\d+) [-–] (\d+)$/.exec(text) ?? [];
  return Number(from) < Number(to) || /^\d{1,3}\/\d+$|^[\d /]*\d[-–]\d+$/.test(text);
}

export const readSum: Reader = (text, asker) => {
  const written = text.replace(asking, '').toLowerCase();
  const mixesCurrencies = new Set(written.match(/\p{Sc}/gu)).size > 1;
  if (lookalike.test(written) || mixesCurrencies) return undefined;
  const plain = withPlainNumbers(written, asker).replace(/\p{Sc}(?=\d)|(?<=\d) ?\p{Sc}/gu, '');
  if (disputed.some((form) => form.test(plain))) return undefined;

  const said = inSymbols(plain);
  const [, percent, bill] = tipOrTax.exec(said) ?? [];
  if (percent && bill) return surcharge(percent, bill, asker);
  const worded = phrases.find(({ pattern }) => pattern.test(said));
  // In a list, a comma between digits may part two numbers.
  const listed = /\d,\d/.test(written) ? undefined : listExpression(said);
  const read = worded ? said.replace(worded.pattern, worded.expression) : (listed ?? plainExpression(said));
  const [expression, unit] = read?.split(' as ') ?? [];
  const isGuess = mayOnlyJoin(written) && !/^calc|^compute|=$/i.test(text);
  return expression ? { ...calculate(expression, asker, unit), isGuess } : undefined;
};
