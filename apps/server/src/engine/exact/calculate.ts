import type { BigNumber } from 'mathjs';
import { lifetimes } from '../lifetimes.ts';
import { resultBlock, type Asker, type Card } from './card.ts';
import { evaluate } from './expression.ts';

const EXACT_DIGITS = 40;
const ROUNDED_DIGITS = 10;
/** Beyond these, digits are left over from rounding on the way: 1 ÷ 3 × 3 is 1. */
const TRUSTED_DIGITS = 55;

/** In the asker's notation, digit for digit. */
function localised(text: string, { locale = 'en' }: Asker): string {
  const decimalMark = (1.5).toLocaleString(locale, { numberingSystem: 'latn' }).charAt(1);
  return text.replace(/(\d+)(?:\.(\d+))?/g, (_, whole: string, decimals?: string) =>
    [BigInt(whole).toLocaleString(locale, { numberingSystem: 'latn' }), decimals ?? []].flat().join(decimalMark),
  );
}

function digitsOf(result: BigNumber): { digits: string; isExact: boolean } {
  const value = result.toSignificantDigits(TRUSTED_DIGITS);
  const isExact = value.precision() <= EXACT_DIGITS;
  const isPlain = value.e < EXACT_DIGITS && value.e > -ROUNDED_DIGITS;
  const rounded = isExact ? value : value.toSignificantDigits(Math.max(ROUNDED_DIGITS, isPlain ? value.e + 3 : 0));
  return { digits: isPlain ? rounded.toFixed() : rounded.toExponential().replace(/e\+?/, ' × 10^'), isExact };
}

/** `unit` follows the result, as % does that of "20 ÷ 80 × 100". */
export function calculate(expression: string, asker: Asker, unit = ''): Card {
  const { value, shown, isPercent } = evaluate(expression);
  const { digits, isExact } = digitsOf(isPercent ? value.times(100) : value);
  const [read, result] = [localised(shown, asker), localised(digits, asker) + (isPercent ? '%' : unit)];
  return {
    sentence: `${read} ${isExact ? '=' : '≈'} **${result}**`,
    blocks: [resultBlock('calculator', read, result, isExact ? undefined : 'Rounded')],
    lifetimeMs: lifetimes.lasting,
  };
}

/** A tip or tax is money, and comes with the total. */
export function surcharge(percent: string, bill: string, asker: Asker): Card {
  const { value, shown } = evaluate(`${percent}% * ${bill}`);
  const [added = '', total] = [value, evaluate(`${bill} + ${percent}%`).value].map((amount) =>
    localised(amount.toFixed(2), asker),
  );
  const read = localised(shown.replace('×', 'of'), asker);
  return {
    sentence: `${read} is **${added}**, which makes ${total} in all.`,
    blocks: [resultBlock('calculator', read, added, `${total} in all`)],
    lifetimeMs: lifetimes.lasting,
  };
}
