import { withoutCitations, type BlockOf } from '@visual-ai-answer/contract';
import { findFigures } from '../../../base/language/figures/figures.ts';
import { tidy, withoutEmphasis } from './inline.ts';

type Comparison = BlockOf<'comparison'>['payload'];

/** Bars for these would mislead: their zero is arbitrary, or they are no amounts. */
const noAmount = /°|[-−] ?\d|\d(?:st|nd|rd|th|s)\b|\d ?[ap]\.?m\b|\b(?:BCE?|CE|AD)\b/;

export function cellsOf(line: string): string[] {
  const inner = line.trim().replace(/^\||(?<!\\)\|$/g, '');
  return inner.split(/(?<!\\)\|/).map((cell) => tidy(cell.replaceAll('\\|', '|')));
}

/** A cell's one figure, in the base unit of its kind. The words around a figure with no known unit serve as its unit. */
function amountOf(cell: string): { value: number; unit: string } | undefined {
  const plain = withoutEmphasis(withoutCitations(cell)).replace(/ \([^()]*\)$/, '');
  const [figure, ...others] = findFigures(plain);
  const value = figure?.readings[0]?.value;
  if (!figure || value === undefined || others.length > 0) return undefined;
  if (figure.form !== 'amount' || figure.vague || figure.unit?.offset || noAmount.test(plain)) return undefined;
  const before = figure.hedge || figure.unit ? '' : plain.slice(0, figure.start);
  const after = plain.slice(figure.end).replace(/(?<=\p{L}{3})s$/u, '');
  return { value: value * (figure.unit?.factor ?? 1), unit: `${before}|${figure.unit?.dimension}|${after}` };
}

/** Each figure's share of the largest, if all are amounts of one unit. */
function barsOf(cells: string[]): number[] | undefined {
  const amounts = cells.map(amountOf).filter((amount) => amount !== undefined);
  const largest = Math.max(...amounts.map(({ value }) => value));
  const comparable = amounts.length === cells.length && amounts.every(({ unit }) => unit === amounts[0]?.unit);
  if (!comparable || cells.length < 2 || !(largest > 0 && largest < Infinity)) return undefined;
  return amounts.map(({ value }) => Math.round((value / largest) * 1000) / 1000);
}

const transposed = (table: string[][]) => (table[0] ?? []).map((_, column) => table.map((row) => row[column] ?? ''));

function comparisonFrom([header = [], ...body]: string[][]): Comparison {
  const rows = body.map(([label = '', ...cells]) => {
    const bars = barsOf(cells);
    return {
      label: withoutEmphasis(label),
      cells: cells.map((text, at) => (bars ? { text, bar: bars[at] } : { text })),
    };
  });
  return { columns: header.slice(1).map((column) => withoutEmphasis(withoutCitations(column))), rows };
}

const countBars = ({ rows }: Comparison) => rows.filter(({ cells }) => cells[0]?.bar !== undefined).length;

/** The first column names the rows. A finished table of two or three things, one a row, is turned to set them side by side. */
export function comparisonOf(lines: string[][], finished: boolean): Comparison | undefined {
  const width = lines[0]?.length ?? 0;
  if (width < 2 || lines.length < 2) return undefined;
  const table = lines.map((row) => Array.from({ length: width }, (_, column) => row[column] ?? ''));
  const asWritten = comparisonFrom(table);
  if (!finished || table.length > 4 || width < 3 || countBars(asWritten) > 0) return asWritten;
  const turned = comparisonFrom(transposed(table));
  return countBars(turned) > 0 ? turned : asWritten;
}
