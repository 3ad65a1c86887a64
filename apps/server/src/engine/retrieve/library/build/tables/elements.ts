import { join } from 'node:path';
import { z } from 'zod';
import { cell } from '../../../../pack/cells.ts';
import { readCsv } from '../../../../pack/rows.ts';
import type { Entry } from '../../entry.ts';
import { factsOf, inLines } from './wording.ts';

const ifKnown = cell.text.optional();
const elementRow = z.object({
  number: cell.text,
  symbol: cell.text,
  names: cell.text.transform((names) => names.split(';')),
  mass: cell.text,
  state: ifKnown,
  melts_celsius: ifKnown,
  boils_celsius: ifKnown,
  density: ifKnown,
  discovered: ifKnown,
});

function toEntry({ number, symbol, names, state, discovered, ...row }: z.infer<typeof elementRow>): Entry {
  const [name = ''] = names;
  const measures = factsOf({
    'Atomic mass': `${row.mass} u`,
    'Melting point': row.melts_celsius && `${row.melts_celsius} °C`,
    'Boiling point': row.boils_celsius && `${row.boils_celsius} °C`,
    Density: row.density && `${row.density} g/cm³`,
  });
  return {
    title: name,
    names,
    titles: [...(name === 'Mercury' ? [] : names), `${name} (element)`],
    url: `https://github.com/andrejewski/periodic-table/blob/master/data.json#${symbol}`,
    publisher: 'Periodic Table',
    date: '2017',
    text: inLines(
      `${name} is a chemical element with the symbol ${symbol} and atomic number ${number}.`,
      state && `${name} is a ${state} at room temperature.`,
      ...measures.map(({ label, value }) => `The ${label.toLowerCase()} of ${name.toLowerCase()} is ${value}.`),
      discovered && `${name} was discovered in ${discovered}.`,
    ),
    facts: [...factsOf({ Symbol: symbol, 'Atomic number': number }), ...measures],
  };
}

export function elementEntries(): Promise<Entry[]> {
  return Array.fromAsync(readCsv(join(import.meta.dirname, 'elements.csv'), elementRow), toEntry);
}
