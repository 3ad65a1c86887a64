import { rowPlaces, valueAxis } from '@visual-ai-answer/contract';
import { describe, expect, it } from 'vitest';
import { blocksOf } from '../../../../testing/composing.ts';

async function tableOf(rows: string[], direction = '') {
  const [header, ...body] = rows;
  const block = (await blocksOf(['So:', '', direction, header, '---|---', ...body].join('\n'))).at(-1);
  if (block?.type !== 'comparison') throw new Error('No table');
  return block.payload;
}

const barsOf = async (...rows: string[]) =>
  (await tableOf(rows)).rows.map(({ cells }) => cells.map(({ bar }) => bar ?? '-').join());

describe('a comparison', () => {
  it('keeps its corner, its line breaks and its order', async () => {
    expect(await tableOf(['River | Sea', 'Rhine | North<br>Sea [1]'])).toEqual({
      corner: 'River',
      columns: ['Sea'],
      rows: [{ label: 'Rhine', cells: [{ text: 'North\nSea [1]' }] }],
    });
  });

  it('has bars along a row only for sizes of one kind', async () => {
    const sizes = ['Span | 2,000 m [1] | 0.5 km', 'Cost | $1 billion | $250 million'];
    const others = ['Opened | 1937 | 1998', 'Size | 5 km | 900 kg', 'Heat | 10 °C | 20 °C', 'Toll | $5 | €4'];
    for (const other of others)
      expect(await barsOf('| | A | B |', ...sizes, other)).toEqual(['1,0.25', '1,0.25', '-,-']);
    expect(await barsOf('| | A | B |', ...sizes, ...others)).toEqual(Array(6).fill('-,-'));
  });

  it('has bars down the columns when their units show them to be the measures', async () => {
    const rows = ['A | 900 | 10', 'B | 450 | 40', 'C | 90 | 20'];
    expect(await barsOf('City | People | Area (km²)', ...rows)).toEqual(['1,0.25', '0.5,1', '0.1,0.5']);
    expect(await barsOf('City | People | Area', ...rows)).toEqual(['-,-', '-,-', '-,-']);
  });

  it('has no bars beside a range, a bound or a gap, or where all are equal', async () => {
    const rows = ['Tank | 10 l | 40–50 l', 'Doors | 4 | 4', 'Boot | 100 l | None [1]', 'Range | up to 90 km | 50 km'];
    expect(await barsOf('| | A | B |', ...rows)).toEqual(['-,-', '-,-', '-,-', '-,-']);
  });

  it('has none on a lone row, or beside a total', async () => {
    expect(await barsOf('| | A | B |', 'Life | 2 years | 5 years', 'Kind | Dry | Wet')).toEqual(['-,-', '-,-']);
    const rows = ['A | 1 kg | $5', 'B | 2 kg | $10', 'All | 3 kg | $15'];
    expect(await barsOf('Item | Weight | Cost', ...rows)).toEqual(['-,-', '-,-', '-,-']);
  });

  it('has none where nothing tells what is compared with what', async () => {
    expect(await barsOf('Item | Sum', 'Price | $50', 'Tax | $10', 'Total | $60')).toEqual(['-', '-', '-']);
    expect(await barsOf('Cancel | Keep | Saves', 'A | Gym | $5', 'B | Cloud 2 TB | $9', 'C | Club | $7')).toEqual([
      '-,-',
      '-,-',
      '-,-',
    ]);
    expect(await barsOf('Size | Chest | Waist', 'S | 80 cm | 60 cm', 'L | 99 cm | 80 cm')).toEqual(['-,-', '-,-']);
    expect(await barsOf('Feature | A | B', 'Price | $10 | $5', 'Weight | 1 kg | 4 kg')).toEqual(['1,0.5', '0.25,1']);
  });
});

describe('a chart', () => {
  const chartOf = async (...rows: string[]) => (await tableOf(rows, '::chart[line]')).chart;

  it('has a series for each column of figures, with gaps', async () => {
    expect(
      await chartOf('Year | A | B | Source', '2013 | $1.2 million [1] | n/a | [1]', '2024 | -$115 | $2000 | [2]'),
    ).toEqual({
      kind: 'line',
      unit: '$',
      positions: [2013, 2024],
      series: [
        { column: 0, values: [1_200_000, -115] },
        { column: 1, values: [null, 2000] },
      ],
    });
  });

  it.each([
    ['1990', '2000', '2030'],
    ['100 BC', 'AD 0', '300 AD'],
    ['Q1 2024', 'Q2 2024', 'Q1 2025'],
    ['2024-01', '2024-02', '2024-05'],
    ['noviembre', 'diciembre', 'marzo'],
    ['11 pm', '12 am', '3:00 am'],
    ['Day 1', 'Day 2', 'Day 5'],
  ])('spaces %s, %s and %s truly', async (...labels) => {
    const chart = await chartOf('When | Size', ...labels.map((label) => `${label} | 5`));
    expect(chart && rowPlaces(chart).map(({ share }) => share.toFixed(2))).toEqual(['0.00', '0.25', '1.00']);
  });

  it('reads the separators of the table as a whole', async () => {
    expect((await chartOf('Jahr | Zahl', '2020 | 987', '2021 | 1.234'))?.series[0]?.values).toEqual([987, 1234]);
    expect((await chartOf('Jahr | Zahl', '2020 | 1,5 %', '2021 | 12 %'))?.series[0]?.values).toEqual([1.5, 12]);
  });

  it('draws rows that lie on no axis as bars', async () => {
    expect(await chartOf('Land | Size', 'Peru | 5', 'Chad | 4')).toMatchObject({ kind: 'bar' });
  });

  it.each([
    ['two units', '2020 | 5 km', '2021 | 4 mi'],
    ['a range', '2020 | 5', '2021 | 4–6'],
    ['no figures', '2020 | yes', '2021 | no'],
  ])('stays a table with %s', async (_, ...rows) => expect(await chartOf('Year | Size', ...rows)).toBeUndefined());

  it('has an axis from zero, unless it is a line that says otherwise', () => {
    const axisOf = (kind: 'line' | 'bar', ...values: number[]) => valueAxis({ kind, series: [{ column: 0, values }] });
    expect(axisOf('line', 780, 115).ticks.map(({ label }) => label)).toEqual(['0', '200', '400', '600', '800']);
    expect(axisOf('line', -1e6, 2.5e6).ticks.map(({ label }) => label)).toEqual(['−1M', '0', '1M', '2M', '3M']);
    expect(axisOf('bar', 410, 420).shareOf(0)).toBe(0);
    expect(axisOf('line', 410, 420).caveat).toBe('Axis starts at 410');
  });
});
