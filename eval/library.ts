import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Library } from '../apps/server/src/engine/retrieve/library/library.ts';
import { chunksOf } from '../apps/server/src/engine/retrieve/rank/chunks.ts';
import { pickPassages } from '../apps/server/src/engine/retrieve/rank/passages.ts';
import { libraryAt } from '../apps/server/testing/library.ts';
import { percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { holdsAnswer, questionSets, type Sample } from './library/questions.ts';
import { dataPath } from './support/data.ts';

/** For five passages together. Most models are given more. */
const EVIDENCE_CHARS = 5500;
/** What plain BM25 finds on the whole sets, offering five passages to every question. */
const targets = { 'NQ-open': 26.9, WebQuestions: 39.8 };

async function isAnswered({ question, answers }: Sample, library: Library): Promise<boolean> {
  const documents = await library.search(question);
  const results = documents.map((document) => ({ document, chunks: chunksOf(document), weight: 1 }));
  const passages = pickPassages(results, [question], EVIDENCE_CHARS);
  return documents.some(({ title }, at) => holdsAnswer(`${title} ${passages[at]}`, answers));
}

async function recall(set: keyof typeof targets, library: Library, options: RunOptions): Promise<Figure[]> {
  const outcomes = { tuning: [] as boolean[], reported: [] as boolean[] };
  for (const half of ['tuning', 'reported'] as const) {
    for (const sample of questionSets(options)[set][half].slice(0, options.size))
      outcomes[half].push(await isAnswered(sample, library));
  }
  const rows = { all: [...outcomes.tuning, ...outcomes.reported], 'held-out': outcomes.reported };
  return Object.entries(rows).map(([which, answered]) => ({
    name: `${set}: answer in the five passages (${which} ${answered.length})`,
    value: percentOf(answered, Boolean),
    unit: '%',
    ...(which === 'all' && { target: targets[set], atLeast: true }),
  }));
}

/** The questions are model-written, and those above the blank line were used for tuning. */
async function restraint(library: Library): Promise<Figure> {
  const lines = readFileSync(join(import.meta.dirname, 'library/everyday-questions.txt'), 'utf8');
  const [, heldOut = ''] = lines.trim().split('\n\n');
  const found = await Promise.all(heldOut.split('\n').map((text) => library.search(text)));
  const name = `Everyday questions that get nothing (held-out ${found.length})`;
  return { name, value: percentOf(found, ({ length }) => length === 0), unit: '%' };
}

export async function run(options: RunOptions): Promise<Figure[]> {
  // The pack's index is kept between runs.
  const DATA_DIR = join(tmpdir(), 'visual-ai-answer-library');
  const { library, stop } = await libraryAt({ DATA_DIR, PACK_DIR: resolve(dataPath(options, 'pack')) });
  try {
    const natural = await recall('NQ-open', library, options);
    return [...natural, ...(await recall('WebQuestions', library, options)), await restraint(library)];
  } finally {
    await stop();
  }
}
