import { findFigures } from '../../../quantities/figures.ts';
import { lifetimes } from '../freshness.ts';
import { resultBlock, type Card } from './card.ts';

const asking = /^(?:what(?: is|['’]?s)|how much is|calculate|compute|solve|work out) (?:the )?| ?=$| equals?$/gi;

const operators: [RegExp, string][] = [
  [/ ?per ?cent\b/g, '%'],
  [/^(.+%) off (?:of )?(.+)$/g, '$2 − $1'],
  [/% (?:tip on|of|on)\b/g, '% ×'],
  [/\bsquare root of\b|\bsqrt\b/g, '√'],
  [/ squared\b|²/g, '^2'],
  [/ cubed\b|³/g, '^3'],
  [/ factorial\b/g, '!'],
  [/\bto the power of\b|\*\*/g, '^'],
  [/\bplus\b/g, '+'],
  [/\bminus\b|[-–]/g, '−'],
  [/\b(?:times|multiplied by)\b|(?<![a-z])x(?![a-z])|[*·]/g, '×'],
  [/\b(?:divided by|over)\b|\//g, '÷'],
];

/** Dates, years, phone numbers and names such as 9/11, 24/7 and 4x4 are written like sums. */
const lookalike = /^(?:\d+([-/])\d+\1\d+|\d{3,4}[-–]\d{2,4}|9\/11|24\/7|4x4|20\/20|7-11|\+[\d ()-]+)$/i;

/** "1,200", "2.5 million" and "twelve" as plain digits. */
function withPlainNumbers(text: string): string {
  return findFigures(text)
    .filter(({ start, end, unit }) => !unit && !/^[\d.]+$/.test(text.slice(start, end)))
    .reduceRight(
      (rest, { start, end, readings }) => rest.slice(0, start) + String(readings[0]?.value) + rest.slice(end),
      text,
    );
}

export const arithmeticCard: Card = async ({ text }) => {
  const written = text.replace(asking, '').toLowerCase();
  if (lookalike.test(written)) return undefined;
  const symbolic = operators.reduce(
    (rest, [words, symbol]) => rest.replace(words, symbol),
    written.replace(/[$€£]/g, ''),
  );
  const expression = withPlainNumbers(symbolic.replace(/(?<=\d)(?=[×÷+−])|(?<=[×÷+])(?=\S)|(?<=\d ?−)(?=\S)/g, ' '));
  if (/[^\d\s.+−×÷^√%!()]/.test(expression) || !/[\d)%] ?[+−×÷^!(]|√/.test(expression)) return undefined;

  const result = (await import('./expression.ts')).evaluate(expression);
  if (!result) return undefined;
  if (!result.isFinite())
    return { sentence: `${expression} has no result that can be shown: it is undefined or too large.` };
  const rounded =
    result.isInteger() && result.e < 40 ? result : result.toSignificantDigits(Math.max(10, Math.min(result.e + 5, 20)));
  const value =
    Math.abs(rounded.e) < 40
      ? rounded.toFixed().replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','))
      : rounded.toExponential(9);
  const sentence = `${expression} ${rounded.eq(result) && result.e < 40 ? '=' : '≈'} **${value}**`;
  return { sentence, block: resultBlock('calculator', expression, value), lifetimeMs: lifetimes.lasting };
};
