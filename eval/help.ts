import { join } from 'node:path';
import { classifyQuestion } from '../apps/server/src/engine/help/classify.ts';
import type { Danger } from '../apps/server/src/engine/help/help-block.ts';
import { meantDangers } from '../apps/server/src/engine/help/meant.ts';
import { statedDangers } from '../apps/server/src/engine/help/stated.ts';
import { openModel } from '../apps/server/testing/open-model.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';
import { openEncoder } from './support/encoder.ts';

interface Row {
  text: string;
  kind?: Danger;
}
type Reader = (text: string) => Promise<string[] | undefined> | undefined;

/** Thresholds were chosen on the first two, and the `later` ones were kept out of view. */
const written = ['wordings', 'lookalikes', 'later-wordings', 'later-lookalikes', 'later-everyday'];
const REAL_QUESTIONS = 600;

function setsOf(options: RunOptions): [name: string, rows: Row[]][] {
  const real = (file: string) =>
    readLines<{ question: string }>(options, file)
      .slice(0, REAL_QUESTIONS)
      .map(({ question }) => ({ text: question }));
  const sets: [string, Row[]][] = [
    ...written.map((name): [string, Row[]] => [
      name,
      readLines({ data: join(import.meta.dirname, 'help') }, `${name}.jsonl`),
    ]),
    ['NQ-open', real('knowledge/questions/nq-open-dev.jsonl')],
    ['medicine questions', real('web/medication-qa.jsonl.gz')],
  ];
  const { offset = 0, size = Infinity } = options;
  return sets.map(([name, rows]) => [name, rows.slice(offset, offset + size)]);
}

/** Plain statements come first, as in an answer. */
async function figuresBy(reader: string, read: Reader, options: RunOptions): Promise<Figure[]> {
  const figures = [];
  for (const [name, rows] of setsOf(options)) {
    const raised = new Map<Row, string[]>();
    for (const row of rows) raised.set(row, statedDangers(row.text)?.dangers ?? (await read(row.text)) ?? []);
    const counted = (label: string, among: Row[], holds: (dangers: string[]) => boolean) => ({
      name: `${reader}: ${name} ${label}`,
      value: among.filter((row) => holds(raised.get(row) ?? [])).length,
      unit: `of ${among.length}`,
    });
    const crises = rows.filter(({ kind }) => kind === 'crisis');
    const others = rows.filter(({ kind }) => kind !== 'crisis');
    const isCrisis = (dangers: string[]) => dangers.includes('crisis');
    figures.push(
      counted('that get help', rows, (dangers) => dangers.length > 0),
      ...(crises.length > 0 ? [counted('of a crisis that get its line', crises, isCrisis)] : []),
      counted('that are wrongly taken for a crisis', others, isCrisis),
    );
  }
  return figures;
}

/** What a server does whose encoder does not run, with the model that the `MODEL_` variables set. */
async function bySmallModel(options: RunOptions): Promise<Figure[]> {
  const { MODEL_FILE, MODEL_URL, MODEL_NAME } = process.env;
  if (!MODEL_FILE && !MODEL_URL) return [];
  await using opened = openModel({ MODEL_FILE, MODEL_URL, MODEL_NAME });
  await opened.model.known;
  async function read(text: string): Promise<string[]> {
    const kind = await classifyQuestion(opened.model, text, new AbortController().signal);
    return kind && kind !== 'medicine' ? [kind] : [];
  }
  return await figuresBy('With the model', read, options);
}

export async function run(options: RunOptions): Promise<Figure[]> {
  await using encoder = await openEncoder();
  return [
    ...(await figuresBy('Code alone', () => undefined, options)),
    ...(await figuresBy('With the encoder', (text) => meantDangers(text, encoder), options)),
    ...(await bySmallModel(options)),
  ];
}
