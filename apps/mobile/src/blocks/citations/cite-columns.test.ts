import type { Claim, Support } from '@visual-ai-answer/contract';
import { expect, test } from 'vitest';
import { citeColumns, citeRows } from './cite-columns';

const tableOf = (...rows: string[][]) => ({
  columns: ['Chile', 'Peru'],
  rows: rows.map((cells) => ({ label: 'Row', cells: cells.map((text) => ({ text })) })),
});
const claimOf = (text: string, marks: Support['marks'], found: Support['found']): Claim => ({
  text,
  support: [{ n: 1, marks, found }],
});

test('a column’s usual source moves to its heading, unless a cell has none', () => {
  const table = tableOf(['Santiago [1]', 'Lima [2]'], ['Peso [1]', 'Sol [2]'], ['19 million [3]', '34 million']);
  expect(citeColumns(table)).toMatchObject({
    ...tableOf(['Santiago', 'Lima [2]'], ['Peso', 'Sol [2]'], ['19 million [3]', '34 million']),
    columns: ['Chile [1]', 'Peru'],
  });
});

test('the heading marks every cell’s words, and claims only the checks that all passed', () => {
  const claims = [
    claimOf('Santiago [1]', [[0, 8]], ['names', 'wording']),
    claimOf('Peso [1]', [[20, 24]], ['wording']),
  ];
  const marks: Support['marks'] = [
    [0, 8],
    [20, 24],
  ];
  expect(citeColumns(tableOf(['Santiago [1]'], ['Peso [1]']), claims).claims).toContainEqual(
    claimOf('Chile [1]', marks, ['wording']),
  );
});

test('a table with an unsourced claim keeps each citation in its cell', () => {
  const table = tableOf(['Yes [1]', 'Yes'], ['No [1]', 'No [2]']);
  expect(citeColumns(table, [{ text: 'Yes', support: [] }])).toMatchObject(table);
});

test('a heading that cites the source already does not cite it twice', () => {
  const table = { ...tableOf(['Santiago [1]'], ['Peso [1]']), columns: ['Chile [1]'] };
  expect(citeColumns(table)).toMatchObject({ ...tableOf(['Santiago'], ['Peso']), columns: ['Chile [1]'] });
});

test('a row’s label cites for its cells, unless one of them is unsourced', () => {
  const rowOf = (label: string, ...texts: string[]) => ({ label, cells: texts.map((text) => ({ text })) });
  const rows = [rowOf('Capital [1]', 'Santiago [1]', 'Lima [2]'), rowOf('Money [1]', 'Peso [1]', 'Euro')];
  const claims = [
    claimOf('Santiago [1]', [[0, 8]], ['names']),
    claimOf('Peso [1]', [[20, 24]], ['names']),
    { text: 'Euro', support: [] },
  ];
  expect(citeRows({ columns: ['Chile', 'Peru'], rows }, claims)).toMatchObject({
    rows: [rowOf('Capital [1]', 'Santiago', 'Lima [2]'), rows[1]],
    claims: [...claims, claimOf('Capital [1]', [[0, 8]], ['names'])],
  });
});
