import { Decimal } from 'decimal.js';

/** Past `maxE` a result is infinite, which keeps 9^9^9 instant. */
const Exact = Decimal.clone({ precision: 40, maxE: 1000, minE: -1000 });
const LARGEST_FACTORIAL = 400;

function factorial(value: Decimal): Decimal {
  if (!value.isInteger() || value.isNegative()) return new Exact(NaN);
  if (value.gt(LARGEST_FACTORIAL)) return new Exact(Infinity);
  return Array.from({ length: value.toNumber() }).reduce<Decimal>(
    (product, _, index) => product.times(index + 1),
    new Exact(1),
  );
}

/** The value of an expression of numbers, + − × ÷ ^ √ ∛ π % ! and brackets; undefined if it is none. */
export function evaluate(expression: string): Decimal | undefined {
  const tokens = expression.match(/\d*\.?\d+|\S/g) ?? [];
  let at = 0;
  const take = (symbol: string) => tokens[at] === symbol && ++at;

  function atom(): Decimal {
    if (take('√')) return atom().sqrt();
    if (take('∛')) return atom().cbrt();
    if (take('π')) return Exact.acos(-1);
    if (take('(')) {
      const inner = sum();
      if (!take(')')) throw new SyntaxError();
      return inner;
    }
    const token = tokens[at++] ?? '';
    if (!/\d/.test(token)) throw new SyntaxError();
    return new Exact(token);
  }

  function power(): Decimal {
    if (take('−')) return power().neg();
    let base = atom();
    if (take('!')) base = factorial(base);
    if (take('%')) base = base.div(100);
    return take('^') ? base.pow(power()) : base;
  }

  function product(): Decimal {
    let value = power();
    for (;;) {
      if (take('×') || tokens[at] === '(') value = value.times(power());
      else if (take('÷')) value = value.div(power());
      else return value;
    }
  }

  function sum(): Decimal {
    let value = product();
    while (tokens[at] === '+' || tokens[at] === '−') {
      const sign = tokens[at++] === '+' ? 1 : -1;
      // As on a pocket calculator, 80 + 15% adds 15% of 80.
      const isShare = tokens[at + 1] === '%' && tokens[at - 2] !== '%' && !['×', '÷'].includes(tokens[at + 2] ?? '');
      value = value.plus(
        product()
          .times(isShare ? value : 1)
          .times(sign),
      );
    }
    return value;
  }

  try {
    const value = sum();
    return at === tokens.length ? value : undefined;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** Whole numbers in full, others to ten digits or four decimals. */
export function formatResult(result: Decimal, decimalComma: boolean): { digits: string; isExact: boolean } {
  const rounded =
    result.isInteger() && result.e < 40 ? result : result.toSignificantDigits(Math.max(10, Math.min(result.e + 5, 20)));
  const digits =
    Math.abs(rounded.e) < 40
      ? rounded.toFixed().replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','))
      : rounded.toExponential(9);
  return {
    digits: decimalComma ? digits.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.')) : digits,
    isExact: rounded.eq(result) && result.e < 40,
  };
}
