import { withoutCitations, type BlockOf } from '@visual-ai-answer/contract';
import { tidy, withoutEmphasis } from './inline.ts';

type Comparison = BlockOf<'comparison'>['payload'];

const SCALES: Record<string, number> = { thousand: 1e3, million: 1e6, billion: 1e9, trillion: 1e12, bn: 1e9 };
const figure =
  /^(?:about|around|approx\.|approximately|[~≈])? ?([$€£¥]?) ?(\d{1,3}(?:[, \u202f]\d{3})+|\d+)(\.\d+|,\d{1,2})? ?(thousand|[mb]illion|trillion|bn)? ?(\D{0,24}|[a-z/]{1,6}[23])$/i;
/** Lengths of these would mislead: their zero is arbitrary, or they are no amounts. */
const noAmount = /^(?:°|[ap]\.?m\b|bce?\b|ce$|ad$|st\b|nd\b|rd\b|th\b|s$)/i;

export function cellsOf(line: string): string[] {
  const inner = line.trim().replace(/^\||(?<!\\)\|$/g, '');
  return inner.split(/(?<!\\)\|/).map((cell) => tidy(cell.replaceAll('\\|', '|')));
}

function amountOf(cell: string): { value: number; unit: string } | undefined {
  const plain = withoutEmphasis(withoutCitations(cell)).replace(/ \([^()]*\)$/, '');
  const [, currency = '', whole = '', fraction = '', scale = '', unit = ''] = figure.exec(plain) ?? [];
  const isYear = /^(?:1\d|20)\d\d$/.test(plain);
  if (!whole || isYear || noAmount.test(unit)) return undefined;
  const value = Number(whole.replace(/\D/g, '') + fraction.replace(',', '.')) * (SCALES[scale.toLowerCase()] ?? 1);
  return { value, unit: currency + unit.trim().replace(/(?<=\p{L}{3})s$/u, '') };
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
