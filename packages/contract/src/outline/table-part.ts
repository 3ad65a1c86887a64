import type { PartOf } from './part.ts';

/** A table as Markdown has it. Its first column names the rows. */
export function tablePart([corner, ...columns]: string[], rows: string[][]): PartOf<'table'> {
  return {
    type: 'table',
    ...(corner && { corner }),
    columns,
    rows: rows.map(([label = '', ...cells]) => ({ label, cells: cells.map((text) => ({ text })) })),
  };
}
