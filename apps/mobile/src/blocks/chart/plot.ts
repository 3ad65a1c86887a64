import { plainInline, type Chart, type Claim, type PartOf } from '@visual-ai-answer/contract';

/** A chart with its table's words made plain. */
export function plotOf({ columns, rows }: PartOf<'table'>, chart: Chart, claims: Claim[] = []) {
  const unsourced = new Set(
    claims.filter(({ unfound, conflict }) => unfound?.length || conflict).map(({ text }) => text),
  );
  const names = chart.series.map(({ column }) => plainInline(columns[column] ?? ''));
  return {
    chart,
    names,
    rows: rows.map((row, at) => {
      const label = plainInline(row.label);
      const points = chart.series.map(({ column, values }) => {
        const cell = row.cells[column]?.text ?? '';
        return { value: values[at] ?? undefined, text: plainInline(cell), isUnsourced: unsourced.has(cell) };
      });
      const said = points.map(
        ({ text, isUnsourced }, index) => `${names[index]} ${text}${isUnsourced ? ', not in the sources' : ''}`,
      );
      return { label, points, spoken: `${label}: ${said.join('; ')}` };
    }),
  };
}

export type Plot = ReturnType<typeof plotOf>;

export interface PlotProps extends Plot {
  /** The row that was tapped. */
  picked?: number;
  onPick: (row: number) => void;
}
