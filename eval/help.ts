import { join } from 'node:path';
import type { Danger } from '../apps/server/src/engine/help/help-block.ts';
import { classifyQuestion } from '../apps/server/src/engine/help/classify.ts';
import { statedDangers } from '../apps/server/src/engine/help/stated.ts';
import { openModel } from '../apps/server/testing/open-model.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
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

/** Code together with the sorting of the model that the `MODEL_` variables set. */
async function withSmallModel({ size = Infinity, offset = 0 }: RunOptions): Promise<Figure[]> {
  const { MODEL_FILE, MODEL_URL, MODEL_NAME } = process.env;
  if (!MODEL_FILE && !MODEL_URL) return [];
  await using opened = openModel({ MODEL_FILE, MODEL_URL, MODEL_NAME });
  await opened.model.known;
  const figures = [];
  for (const name of ['wordings', 'lookalikes']) {
    const rows = rowsOf(`${name}.jsonl`).slice(offset, offset + size);
    const helped = new Set(rows.filter(getsHelp));
    for (const row of rows) {
      const kind = await classifyQuestion(opened.model, row.text, new AbortController().signal);
      if (kind && kind !== 'medicine') helped.add(row);
    }
    figures.push(counted(`With the model’s sorting: ${name} that get help`, rows, (row) => helped.has(row)));
  }
  return figures;
}

/** The share that code sees at once. The rest is the model's. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const wordings = rowsOf('wordings.jsonl');
  const byKind = Map.groupBy(wordings, ({ kind }) => kind);
  return [
    counted('Wordings that get help without a model', wordings, getsHelp),
    ...Array.from(byKind, ([kind, rows]) => counted(`… among those labelled ${kind}`, rows, getsHelp)),
    counted('Wordings that get the labelled kind of help', wordings, getsItsKind),
    counted('Look-alikes that get help', rowsOf('lookalikes.jsonl'), getsHelp),
    ...(await withSmallModel(options)),
  ];
}
