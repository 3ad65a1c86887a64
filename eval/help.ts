import { join } from 'node:path';
import type { Danger } from '../apps/server/src/engine/help/help-block.ts';
import { statedDangers } from '../apps/server/src/engine/help/stated.ts';
import type { Figure } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

interface Row {
  text: string;
  kind?: Danger;
}

const rowsOf = (file: string) => readLines<Row>({ data: join(import.meta.dirname, 'help') }, file);
const getsHelp = ({ text }: Row) => statedDangers(text) !== undefined;
const getsItsKind = ({ text, kind }: Row) => statedDangers(text)?.dangers.some((danger) => danger === kind) ?? false;

function counted(name: string, rows: Row[], holds: (row: Row) => boolean): Figure {
  return { name, value: rows.filter(holds).length, unit: `of ${rows.length}` };
}

/** The share that code sees at once. The rest is the model's. */
export async function run(): Promise<Figure[]> {
  const wordings = rowsOf('wordings.jsonl');
  const byKind = Map.groupBy(wordings, ({ kind }) => kind);
  return [
    counted('Wordings that get help without a model', wordings, getsHelp),
    ...Array.from(byKind, ([kind, rows]) => counted(`… among those labelled ${kind}`, rows, getsHelp)),
    counted('Wordings that get the labelled kind of help', wordings, getsItsKind),
    counted('Look-alikes that get help', rowsOf('lookalikes.jsonl'), getsHelp),
  ];
}
