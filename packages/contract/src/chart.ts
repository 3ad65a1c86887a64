import { z } from 'zod';

export const MOST_CHART_SERIES = 4;
export const MOST_CHART_ROWS = 120;

export const chartSchema = z.object({
  kind: z.enum(['line', 'bar']),
  /** Each is a column of the table, with a value for each row, or null for a gap. */
  series: z
    .array(z.object({ column: z.int().nonnegative(), values: z.array(z.number().nullable()).max(MOST_CHART_ROWS) }))
    .min(1)
    .max(MOST_CHART_SERIES),
  /** For a line: where each row lies in time, or along whatever its labels measure. */
  positions: z.array(z.number()).max(MOST_CHART_ROWS).optional(),
  /** What the cells write around their figures, such as `$` or `km`. */
  unit: z.string().optional(),
});
export type Chart = z.infer<typeof chartSchema>;

/** A line whose values all lie within this share of the largest would look flat on an axis from zero. */
const NARROW_RANGE = 0.25;
const INTERVALS = 4;
const magnitudes = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

const valuesOf = ({ series }: Chart) => series.flatMap(({ values }) => values).filter((value) => value !== null);

function tickLabel(value: number, step: number): string {
  const [size, suffix] = (step >= 1e3 && magnitudes.find(([least]) => Math.abs(value) >= least)) || [1, ''];
  return `${Number((value / size).toPrecision(10))}${suffix}`.replace('-', '−');
}

/** An axis of round steps. Shares run from 0 at its low end to 1. Bars always start at zero; a line says when it does not. */
export function valueAxis(chart: Chart) {
  const values = valuesOf(chart);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const isCut = chart.kind === 'line' && least < most && least > most * (1 - NARROW_RANGE);
  const [from, to] = isCut ? [least, most] : [Math.min(least, 0), Math.max(most, 0)];
  const rough = (to - from || 1) / INTERVALS;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 2.5, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.floor(from / step);
  const count = Math.min(Math.max(Math.ceil(to / step) - first, 1), INTERVALS + 1);
  const ticks = Array.from({ length: count + 1 }, (_, at) => ({
    share: at / count,
    label: tickLabel((first + at) * step, step),
  }));
  return {
    ticks,
    shareOf: (value: number) => (value / step - first) / count,
    caveat: first > 0 ? `Axis starts at ${tickLabel(first * step, step)}` : undefined,
  };
}

/** Where a value's bar lies in its track. The track spans zero and all the values. */
export function barSpanner(chart: Chart): (value: number) => { x: string; width: string } {
  const [least, most] = [Math.min(0, ...valuesOf(chart)), Math.max(0, ...valuesOf(chart))];
  const percent = (length: number) => `${((100 * length) / (most - least || 1)).toFixed(2)}%`;
  return (value) => ({ x: percent(Math.min(value, 0) - least), width: percent(Math.abs(value)) });
}
