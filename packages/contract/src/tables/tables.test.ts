import { describe, expect, it } from 'vitest';
import type { Claim } from '../claims.ts';
import { cellsOf } from '../markdown/cells.ts';
import { tablePart } from '../outline/table-part.ts';
import { citeOnce, type JointCitation } from './citations.ts';
import { TABLE_GAP, tableLayout } from './layout.ts';

const tableOf = (header: string, ...rows: string[]) =>
  tablePart(
    cellsOf(header),
    rows.map((row) => cellsOf(row)),
  );

describe('a layout', () => {
  const ROOM = 320;
  const sentence = 'Needs a wide drive and a permit from the town';
  const figures = tableOf('Model | Size | Power | Weight | Warranty', 'Small | 13.5 kWh | 11.5 kW | 130 kg | 10 years');

  it.each([
    ['grid', tableOf('| | Cabin | House |', 'Price | $120,000–$150,000 | $200,000–$260,000')],
    ['bands', tableOf('| | Cabin | House |', `Disadvantages | ${sentence} | ${sentence}`)],
    ['cards', tableOf('Kind | Good | Bad | Cost', `Cabin | ${sentence} | ${sentence} | ${sentence}`)],
  ])('is %s where that is the first form that fits', (form, table) => expect(tableLayout(table, ROOM).form).toBe(form));

  it('takes just the room that there is, and gives way to large text', () => {
    const { widths } = tableLayout(figures, ROOM);
    expect(widths.reduce((total, width) => total + width + TABLE_GAP)).toBeCloseTo(ROOM);
    expect(tableLayout(figures, ROOM, 2).form).toBe('cards');
  });

  it('is the same once the cells have been cited', () => {
    expect(tableLayout(tableOf('A | B', 'One | Two [1][2]'), ROOM)).toEqual(
      tableLayout(tableOf('A | B', 'One | Two'), ROOM),
    );
  });
});

describe('citations', () => {
  const numbers = (cites: JointCitation[]) => cites.map(({ n }) => n).join('');
  function citesOf(rows: string[], form?: 'cards') {
    const { cited } = citeOnce(tableOf('| | Chile | Peru |', ...rows), [], form);
    return [numbers(cited.table), cited.rows.map(numbers).join(), cited.columns.map(numbers).join()];
  }

  it('stand once, for whichever of the table, its rows and its columns tells the sources apart', () => {
    expect(citesOf(['A | a [1] | b [1]', 'B | c [1] | d'])).toEqual(['1', '', '']);
    expect(citesOf(['A | a [1] | b [1]', 'B [2] | c | d'])).toEqual(['', '1,2', '']);
    expect(citesOf(['A [1] | a | b', 'B [1] | c | d', 'C [2] | e | f'])).toEqual(['12', '', '']);
    expect(citesOf(['A | a [1] | b [2]', 'B | c [1] | d [2]'])).toEqual(['', '', '1,2']);
    expect(citesOf(['A | a [1] | b [2]', 'B | c [1] | d [2]'], 'cards')).toEqual(['12', '', '']);
  });

  it('cover only in part a table with a cell that could not be confirmed', () => {
    const claims = (['Yes', 'No'] as const).map((word): Claim => ({
      text: `${word} [1]`,
      support: [{ n: 1, marks: [], found: word === 'Yes' ? ['wording'] : [] }],
    }));
    expect(citeOnce(tableOf('A | B | C', 'One | Yes [1] | No [1]'), claims).credit).toBe('Based on');
    expect(citeOnce(tableOf('A | B', 'One | Yes [1]'), claims).credit).toBe('From');
  });

  it('take in the corner’s, and do not call a table that it alone cites the source’s own', () => {
    const { corner, cited, credit } = citeOnce(tableOf('Score [1] | Worth', 'Goal | 3'));
    expect([corner, cited.table, credit]).toEqual(['Score', [{ n: 1 }], 'Based on']);
  });

  it('stay in a column of sources', () => {
    const { rows, cited } = citeOnce(tableOf('A | Source', 'One | [1]'));
    expect([rows[0]?.cells, cited.table]).toEqual([[{ text: '[1]' }], []]);
  });

  it('open the words of every cell, and say when they do not cover one', () => {
    const claims: Claim[] = [
      { text: 'Yes [1]', labels: ['Coast', 'Chile'], support: [{ n: 1, marks: [[0, 8]], found: ['names'] }] },
      { text: 'Sol [1]', labels: ['Money', 'Peru'], support: [{ n: 1, marks: [[9, 12]], found: ['wording'] }] },
      { text: 'Yes', labels: ['Coast', 'Peru'], support: [] },
    ];
    const { credit, cited } = citeOnce(
      tableOf('| | Chile | Peru |', 'Coast | Yes [1] | Yes', 'Money | Peso | Sol [1]'),
      claims,
    );
    expect(credit).toBe('Based on');
    expect(cited.table[0]?.claim?.support).toEqual([
      {
        n: 1,
        marks: [
          [0, 8],
          [9, 12],
        ],
        found: ['names', 'wording'],
      },
    ]);
  });
});
