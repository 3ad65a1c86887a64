import { cellsOf, MOST_CHART_ROWS, tablePart, type BlockOf } from '@visual-ai-answer/contract';
import { kindOf } from '../markdown/lines.ts';
import { amountsOf, type Amount } from './amounts.ts';

export type Comparison = BlockOf<'comparison'>['payload'];
type Grid<Cell> = (Cell | undefined)[][];

export const amountsIn = ({ columns, rows }: Comparison) =>
  amountsOf(rows.map(({ cells }) => columns.map((_, at) => cells[at]?.text ?? '')));

/** The unit that a heading gives for bare figures, as in "Area (km²)". */
export const unitInHeading = (heading = '') => /[(（]([^()]+)[)）]\W*$/.exec(heading)?.[1] ?? '';

const transposed = <Cell>(grid: Grid<Cell>) => (grid[0] ?? []).map((_, column) => grid.map((row) => row[column]));

/** More things than these are told apart by their names, and no longer by the colours of their bars. */
const MOST_BARRED_COLUMNS = 3;
const LEAST_BARRED_ROWS = 3;

const kindsOf = (amounts: (Amount | undefined)[], headings: string[]) =>
  new Set(amounts.flatMap((amount, at) => (amount ? amount.kind || unitInHeading(headings[at]) : [])));

/** Each amount's share of the largest, if every cell is a size of one kind and they differ. */
function sharesOf(amounts: (Amount | undefined)[], headings: string[]): number[] {
  const sizes = amounts.flatMap((amount) => (amount?.isSize ? amount.value * amount.factor : []));
  if (sizes.length < amounts.length || kindsOf(amounts, headings).size > 1 || new Set(sizes).size < 2) return [];
  const largest = Math.max(...sizes);
  // Parts and their total are no things to compare.
  const rest = sizes.reduce((total, size) => total + size) - largest;
  if (sizes.length > 2 && Math.abs(rest - largest) < largest / 1000) return [];
  return sizes.map((size) => Math.round((size / largest) * 1000) / 1000);
}

/** How many kinds of amount fill whole lines. A stray figure among words is no measure. */
function measuresAmong(lines: Grid<Amount>, names: string[]): number {
  const kinds = lines.flatMap((line, at) => {
    const own = kindsOf(
      line,
      line.map(() => names[at] ?? ''),
    );
    return line.every(Boolean) && own.size === 1 ? [...own] : [];
  });
  return new Set(kinds).size;
}

/**
 * A bar sets one measure of several things side by side. The units tell whether the measures are the rows or the
 * columns: they agree along a measure and differ across them. Where they do not tell, there are no bars.
 */
function barsOf(table: Comparison): Grid<number> {
  const { corner, columns, rows } = table;
  if (rows.length > MOST_CHART_ROWS) return [];
  const labels = rows.map(({ label }) => label);
  const byRow = amountsIn(table);
  const byColumn = transposed(byRow);
  const [rowsDiffer, columnsDiffer] = [measuresAmong(byRow, labels) > 1, measuresAmong(byColumn, columns) > 1];
  if (!columnsDiffer && (rowsDiffer || !corner) && columns.length <= MOST_BARRED_COLUMNS) {
    const shares = byRow.map((line) => sharesOf(line, columns));
    // Bars on a few rows of many would only say that those matter most.
    const least = Math.max(Math.min(2, rows.length), rows.length / 2);
    return shares.filter(({ length }) => length > 0).length < least ? [] : shares;
  }
  if (!columnsDiffer || rowsDiffer || rows.length < LEAST_BARRED_ROWS) return [];
  const shares = byColumn.map((amounts) => sharesOf(amounts, labels));
  return rows.map((_, row) => shares.map((column) => column[row]));
}

/** A table as it was written. Undefined until it has a header, two columns and a row. */
export function comparisonOf(lines: string[]): Comparison | undefined {
  const [first = '', ...body] = lines.filter((line) => kindOf(line) !== 'tableRule');
  const header = cellsOf(first);
  if (header.length < 2 || body.length === 0) return undefined;
  const { corner, columns, rows } = tablePart(
    header,
    body.map((row) => cellsOf(row, header.length)),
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
