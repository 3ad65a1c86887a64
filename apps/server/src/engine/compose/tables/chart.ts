import { MOST_CHART_ROWS, MOST_CHART_SERIES, plainInline, type Chart } from '@visual-ai-answer/contract';
import { momentOf, type Moment } from '../date-labels.ts';
import { amountsOf } from './amounts.ts';
import { amountsIn, unitInHeading, type Comparison } from './comparison.ts';

/** Undefined unless all lie on one scale, in rising or falling order. */
function positionsOn(moments: (Moment | undefined)[]): number[] | undefined {
  const positions: number[] = [];
  for (const moment of moments) {
    if (!moment || moment.scale !== moments[0]?.scale) return undefined;
    const { at, cycle } = moment;
    const behind = (positions.at(-1) ?? -Infinity) - at;
    positions.push(cycle && behind >= 0 ? at + cycle : at);
  }
  const directions = new Set(positions.slice(1).map((at, index) => Math.sign(at - (positions[index] ?? at))));
  return directions.size > 1 || directions.has(0) ? undefined : positions;
}

/** Rows lie along time, or along an amount such as "10 km" or "Day 3". */
function positionsOf({ rows }: Comparison): number[] | undefined {
  const labels = rows.map(({ label }) => label);
  const [amounts = []] = amountsOf([labels]);
  const measured = amounts.map((amount) => amount && { scale: amount.kind, at: amount.value * amount.factor });
  return positionsOn(measured) ?? positionsOn(labels.map((label) => momentOf(plainInline(label))));
}

/** Undefined unless the table's figures have one unit. A line needs rows that lie on an axis; others are drawn as bars. */
export function chartOf(table: Comparison, wanted: Chart['kind']): Chart | undefined {
  if (table.rows.length > MOST_CHART_ROWS) return undefined;
  const amounts = amountsIn(table);
  const units = new Set<string>();
  const series: Chart['series'] = [];
  for (const [column, heading] of table.columns.entries()) {
    const cells = table.rows.map(({ label, cells }, row) => ({
      label,
      ...cells[column],
      amount: amounts[row]?.[column],
    }));
    if (!cells.some(({ amount }) => amount)) continue;
    // A figure that cannot be drawn, such as a range, must not pass for a gap.
    if (cells.some(({ amount, text = '' }) => !amount && /\d/.test(plainInline(text)))) return undefined;
    for (const { amount } of cells) if (amount) units.add(amount.unit || unitInHeading(heading));
    series.push({ column, values: cells.map(({ amount }) => amount?.value ?? null) });
  }
  const [unit] = units;
  if (units.size !== 1 || series.length > MOST_CHART_SERIES) return undefined;
  const positions = wanted === 'line' ? positionsOf(table) : undefined;
  return { kind: positions ? 'line' : 'bar', series, ...(positions && { positions }), ...(unit && { unit }) };
}
