import { z } from 'zod';
import { defineBlock } from '../define.ts';

const cell = z.object({
  /** Inline Markdown with [n] citations. */
  text: z.string(),
  /** The bar's length from 0 to 1, where a row's figures can be compared. */
  bar: z.number().min(0).max(1).optional(),
});

export const comparison = defineBlock({
  payload: z.object({
    columns: z.array(z.string()).min(1),
    rows: z.array(z.object({ label: z.string(), cells: z.array(cell) })).min(1),
  }),
  icon: 'columns-2',
  heading: 'Side by side',
  parts: ({ columns, rows }) => [{ type: 'table', columns, rows }],
});
