import { plainInline } from '@visual-ai-answer/contract';
import { findFigures } from '../../../base/language/figures/figures.ts';

export interface Amount {
  value: number;
  /** As the cell gives it. The words around a figure with no known unit serve as its unit. */
  unit: string;
  /** Amounts of one kind can be compared, once each is multiplied by its factor. */
  kind: string;
  factor: number;
  /** False where a length would say nothing: zero is arbitrary, as for a temperature or a year, or the figure is a bound. */
  isSize: boolean;
}

const LONGEST_AMOUNT_CHARS = 40;
const noAmount = /\d(?:st|nd|rd|th)\b|\d ?[ap]\.?m\b|\b(?:BCE?|CE|AD)\b|\d[-–/:]\d|^\p{L}+\d/u;

function amountOf(cell: string): Amount | undefined {
  if (cell.length > LONGEST_AMOUNT_CHARS || !/\d/.test(cell) || noAmount.test(cell)) return undefined;
  const text = cell.replace(/^[~≈+−–-] ?/, '');
  const [figure, ...others] = findFigures(text);
  const size = figure?.readings[0]?.value;
  if (!figure || size === undefined || !Number.isFinite(size) || others.length > 0) return undefined;
  const before = figure.hedge || figure.unit ? '' : text.slice(0, figure.start);
  const after = text.slice(figure.end).replace(/(?<=\p{L}{3})s$/u, '');
  const value = /^[−–-]/.test(cell) ? -size : size;
  const isBound = /[<>≤≥+]/.test(cell) || (figure.hedge !== undefined && figure.hedge !== 'about');
  return {
    value,
    unit: `${before}${figure.unit?.symbol ?? ''}${after}`.trim(),
    kind: `${before}${figure.unit?.dimension ?? ''}${after}`.trim(),
    factor: figure.unit?.factor ?? 1,
    isSize:
      value >= 0 &&
      !isBound &&
      (figure.form === 'amount' || after !== '') &&
      !figure.unit?.offset &&
      !text.includes('°'),
  };
}

/** One figure cannot tell whether "1.234" is a thousand or one, but its table can. */
function usesDecimalComma(cells: string[]): boolean {
  const has = (pattern: RegExp) => cells.some((cell) => pattern.test(cell));
  if (has(/\d,\d\d?(?![\d,])|\d\.\d{3}\.\d{3}/)) return true;
  return has(/\d\.\d{3}/) && has(/(?<![\d.,])\d{3}(?![\d.,])/) && !has(/\d,\d|\d\.\d\d?(?!\d)|\b0\./);
}

/** The one figure of each cell that has just one. */
export function amountsOf(rows: string[][]): (Amount | undefined)[][] {
  const plain = rows.map((cells) =>
    cells.map((cell) =>
      plainInline(cell)
        .replace(/ \([^()]*\)$/, '')
        .trim(),
    ),
  );
  const swapped = (cell: string) => cell.replace(/(?<=\d)[.,](?=\d)/g, (mark) => (mark === '.' ? ',' : '.'));
  const isSwapped = usesDecimalComma(plain.flat());
  return plain.map((cells) => cells.map((cell) => amountOf(isSwapped ? swapped(cell) : cell)));
}
