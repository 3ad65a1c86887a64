import { z } from 'zod';
import { chartSchema } from '../../chart.ts';
import { defineBlock } from '../define.ts';

const cell = z.object({
  /** Inline Markdown with [n] citations. */
  text: z.string(),
  /** The bar's length from 0 to 1, where the figures of a row or a column can be compared. */
  bar: z.number().min(0).max(1).optional(),
});

export const comparison = defineBlock({
  payload: z.object({
    /** The heading over the rows' labels. */
    corner: z.string().optional(),
    columns: z.array(z.string()).min(1),
    rows: z.array(z.object({ label: z.string(), cells: z.array(cell) })).min(1),
    /** The table is drawn as this chart, and stays its alternative. */
    chart: chartSchema.optional(),
  }),
  icon: 'columns-2',
  parts: (table) => [{ type: 'table', ...table }],
  revise: (table, edit) => ({
    ...table,
    rows: table.rows.map(({ label, cells }) => ({
      label,
      cells: cells.map((each, at) => ({
        ...each,
        text: edit(each.text, { labels: [label, table.columns[at] ?? ''] }),
      })),
    })),
  }),
});
