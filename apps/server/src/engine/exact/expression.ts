import type { BigNumber, FunctionNode, MathNode, OperatorNode, RangeNode } from 'mathjs';
import { NoCard, NoResult } from './card.ts';
import { loadMath } from './math.ts';

const LONGEST_EXPRESSION = 500;
/** No value on the way has more digits before or zeros after its point, which bounds the work of the next step. */
const LARGEST_EXPONENT = 3_000;
/** The last digits of a sine are noise, which would keep sin(π) from being 0. */
const TRUSTED_DECIMALS = 45;

/** All that can be called, with the largest argument for those whose work grows with it. */
const largestArguments = new Map(
  Object.entries({
    'add subtract multiply divide pow mod unaryMinus unaryPlus': Infinity,
    'sqrt cbrt nthRoot abs exp log log10 log2 round floor ceil min max sum prod mean median std': Infinity,
    'sin cos tan asin acos atan gcd lcm': 1e15,
    'factorial combinations permutations': 1_000,
  }).flatMap(([names, largest]) => names.split(' ').map((name) => [name, largest])),
);
const signs: Partial<Record<string, string>> = { '*': '×', '/': '÷', '-': '−', sqrt: '√', cbrt: '∛', log: 'ln' };

export interface Term {
  value: BigNumber;
  /** As it was read. */
  shown: string;
  isPercent?: boolean;
}

function bounded(value: unknown): BigNumber {
  if (loadMath().isBigNumber(value) && value.isFinite() && Math.abs(value.e) <= LARGEST_EXPONENT) return value;
  throw new NoResult('That has no result that can be shown: it is undefined, not a real number, or out of range.');
}

function apply(name: string, terms: Term[]): BigNumber {
  const largest = largestArguments.get(name);
  if (!largest) throw new NoCard(`Use only these functions: ${[...largestArguments.keys()].join(' ')}.`);
  if (terms.some(({ value }) => value.abs().gt(largest))) throw new NoResult(`That is too large for ${name}.`);
  if (name === 'tan') return bounded(apply('sin', terms).div(apply('cos', terms)));
  const operation = Reflect.get(loadMath(), name) as (...values: BigNumber[]) => unknown;
  const result = bounded(operation(...terms.map(({ value }) => value)));
  return name === 'sin' || name === 'cos' ? result.toDecimalPlaces(TRUSTED_DECIMALS) : result;
}

function constantNamed(name: string): Term {
  const math = loadMath();
  if (name === 'pi') return { value: bounded(math.pi), shown: 'π' };
  if (name === 'e') return { value: bounded(math.e), shown: 'e' };
  if (name === 'deg') return { value: bounded(math.pi).div(180), shown: '°' };
  throw new NoCard(`"${name}" is no number. Leave out units and variables.`);
}

function operate({ op, fn, args }: OperatorNode): Term {
  const [left, right] = args.map(termOf) as [Term, Term?];
  const sign = signs[op] ?? op;
  if (!right) {
    const shown = op === '!' ? `${left.shown}!` : `${sign}${left.shown}`;
    return { value: apply(fn, [left]), shown, isPercent: left.isPercent };
  }
  // In 1 / pi 2 the product binds first, which its sign alone would hide.
  const bindsFirst = op === '/' && loadMath().isOperatorNode(args[1]) && args[1].implicit;
  const operands = [left.shown, bindsFirst ? `(${right.shown})` : right.shown];
  const shown = operands.join(op === '^' ? op : ` ${sign} `).replace(' × °', '°');
  if (op !== '+' && op !== '-') return { value: apply(fn, [left, right]), shown };

  if (left.isPercent && !right.isPercent) throw new NoCard('Put a percentage after the amount that it is of.');
  // As on a till, a percentage that is added or taken off is one of the amount so far.
  const step = right.isPercent && !left.isPercent ? { ...right, value: left.value.times(right.value) } : right;
  return { value: apply(fn, [left, step]), shown, isPercent: left.isPercent };
}

function sumOfRange({ start, end, step }: RangeNode): Term {
  const [first, last] = [termOf(start), termOf(end)];
  const count = last.value.minus(first.value).plus(1);
  if (step || !first.value.isInteger() || !count.isInteger() || count.lt(2)) {
    throw new NoCard('A range runs up from one whole number to another.');
  }
  const value = bounded(first.value.plus(last.value).times(count).div(2));
  return { value, shown: [first.shown, ...(count.gt(2) ? ['…'] : []), last.shown].join(' + ') };
}

function call({ fn, args }: FunctionNode): Term {
  const name = fn.name === 'ln' ? 'log' : fn.name;
  if (name === 'sum' && args.length === 1 && loadMath().isRangeNode(args[0])) return sumOfRange(args[0]);
  const terms = args.map(termOf);
  const only = terms.length === 1 ? terms[0] : undefined;
  if (name === 'percent' && only) return { value: only.value.div(100), shown: `${only.shown}%`, isPercent: true };
  const value = apply(name, terms);
  return { value, shown: `${(only && signs[name]) ?? name}(${terms.map(({ shown }) => shown).join(', ')})` };
}

function termOf(node: MathNode): Term {
  const math = loadMath();
  if (math.isOperatorNode(node)) return operate(node as OperatorNode);
  if (math.isFunctionNode(node)) return call(node);
  if (math.isSymbolNode(node)) return constantNamed(node.name);
  if (math.isParenthesisNode(node)) {
    const inner = termOf(node.content);
    return { ...inner, shown: `(${inner.shown.replace(/^((?:\d+ \+ )?\d+) ÷ (\d+)$/, '$1/$2')})` };
  }
  const value: unknown = math.isConstantNode(node) && node.value;
  if (math.isBigNumber(value)) return { value: bounded(value), shown: value.toString() };
  throw new NoCard('Give one expression of numbers, without lists, text or assignments.');
}

/** The library parses and computes, but never runs the tree: only the steps above can be reached. */
export function evaluate(expression: string): Term {
  if (expression.length > LONGEST_EXPRESSION) throw new NoCard(`Use at most ${LONGEST_EXPRESSION} characters.`);
  // The library would read "10% + 10%" as 10 modulo +10%.
  const plain = expression
    .replace(/\*\*/g, '^')
    .replace(/[×·]/g, '*')
    .replace(/÷/g, '/')
    .replace(/[−–]/g, '-')
    .replace(/%(?=\s*[\d(])/g, ' mod ')
    .replace(/(?<![\w.])([\d.]+)\s*%/g, 'percent($1)')
    .replace(/\bof\b/g, '*');
  if (plain.includes('%')) throw new NoCard('Put % straight after a number.');
  try {
    return termOf(loadMath().parse(plain));
  } catch (error) {
    throw error instanceof NoCard ? error : new NoCard(`That cannot be read: ${(error as Error).message}`);
  }
}
