import { cellsOf, fitCells, MOST_CHART_ROWS, plainInline, tablePart, type BlockOf } from '@visual-ai-answer/contract';
import { kindOf } from '../markdown/lines.ts';
import { amountsOf, type Amount } from './amounts.ts';

export type Comparison = BlockOf<'comparison'>['payload'];
type Grid<Cell> = (Cell | undefined)[][];

export const amountsIn = ({ columns, rows }: Comparison) =>
  amountsOf(rows.map(({ cells }) => columns.map((_, at) => cells[at]?.text ?? '')));

/** The unit that a heading gives for bare figures, as in "Area (km²)". */
export const unitInHeading = (heading = '') => /[(（]([^()]+)[)）]\W*$/.exec(heading)?.[1] ?? '';

const transposed = <Cell>(grid: Grid<Cell>) => (grid[0] ?? []).map((_, column) => grid.map((row) => row[column]));
const countOf = (bars: Grid<number>) => bars.flat().filter((bar) => bar !== undefined).length;

/** Each amount's share of the largest, if most of the cells have one and all are of one kind. */
function sharesOf(cells: (Amount | undefined)[], headings: string[] = []): (number | undefined)[] {
  const amounts = cells.filter((amount) => amount !== undefined);
  const kinds = new Set(cells.flatMap((amount, at) => (amount ? amount.kind || unitInHeading(headings[at]) : [])));
  const largest = amounts.reduce((most, { value, factor }) => Math.max(most, value * factor), 0);
  const isMost = amounts.length > Math.max(1, cells.length / 2);
  const comparable = isMost && kinds.size === 1 && largest > 0 && amounts.every(({ isSize }) => isSize);
  return cells.map((amount) =>
    comparable && amount ? Math.round(((amount.value * amount.factor) / largest) * 1000) / 1000 : undefined,
  );
}

/** Equal bars say nothing, and a figure left without one, such as a range, would seem the smallest. */
function ifTelling(shares: (number | undefined)[], texts: (string | undefined)[] = []): (number | undefined)[] {
  const differ = new Set(shares.filter((share) => share !== undefined)).size > 1;
  const isTelling =
    differ && shares.every((share, at) => share !== undefined || !/\d/.test(plainInline(texts[at] ?? '')));
  return isTelling ? shares : shares.map(() => undefined);
}

const hasUnit = (amount?: Amount) => /[^+\s]/.test(amount?.kind ?? '');

/** Bars run along the rows or down the columns, whichever share a unit. Where that cannot be told there are none. */
function barsOf(table: Comparison): Grid<number> {
  const { corner, columns, rows } = table;
  if (rows.length > MOST_CHART_ROWS) return [];
  const amounts = amountsIn(table);
  const labels = rows.map(({ label }) => label);
  const along = amounts.map((cells) => sharesOf(cells, columns));
  const down = transposed(transposed(amounts).map((cells) => sharesOf(cells, labels)));
  const texts = rows.map(({ cells }) => cells.map(({ text }) => text));
  if (countOf(down) > countOf(along)) {
    const textsDown = transposed(texts);
    return transposed(transposed(down).map((shares, column) => ifTelling(shares, textsDown[column])));
  }
  if (countOf(along) > countOf(down) || !corner) {
    // Under a corner the rows may be the things, and then each column's bare figure measures something else.
    const isOneMeasure = (row: number) =>
      !corner || amounts[row]?.some(hasUnit) || unitInHeading(labels[row]) || columns.every(unitInHeading);
    return along.map((shares, row) => (isOneMeasure(row) ? ifTelling(shares, texts[row]) : []));
  }
  if (!amounts.flat().every((amount) => !amount || amount.kind)) return [];
  const onOneScale = ifTelling(sharesOf(amounts.flat()), texts.flat());
  return rows.map((_, row) => onOneScale.slice(row * columns.length, (row + 1) * columns.length));
}

/** A table as it was written. Undefined until it has a header, two columns and a row. */
export function comparisonOf(lines: string[]): Comparison | undefined {
  const [header = [], ...body] = lines.filter((line) => kindOf(line) !== 'tableRule').map(cellsOf);
  if (header.length < 2 || body.length === 0) return undefined;
  const { corner, columns, rows } = tablePart(
    header,
    body.map((cells) => fitCells(cells, header.length)),
  );
  const bars = barsOf({ corner, columns, rows });
  const withBar = (text: string, bar?: number) => (bar === undefined ? { text } : { text, bar });
  return {
    ...(corner && { corner }),
    columns,
    rows: rows.map(({ label, cells }, row) => ({
      label,
      cells: cells.map(({ text }, at) => withBar(text, bars[row]?.[at])),
    })),
  };
}
