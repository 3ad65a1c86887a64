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

/** The documents whose passage has the answer. */
async function answering({ question, answers }: Sample, library: Library) {
  const documents = await library.search(question);
  const results = documents.map((document) => ({ document, chunks: chunksOf(document), weight: 1 }));
  const passages = pickPassages(results, [question], EVIDENCE_CHARS);
  return documents.filter(({ title }, at) => holdsAnswer(`${title} ${passages[at]}`, answers));
}

async function recall(set: keyof typeof targets, library: Library, options: RunOptions): Promise<Figure[]> {
  const { tuning, reported } = questionSets(options)[set];
  const hits = [];
  for (const sample of [...reported, ...tuning].slice(0, options.size)) hits.push(await answering(sample, library));
  const given = percentOf(hits, ({ length }) => length > 0);
  const shown = percentOf(hits, (documents) => documents.some(({ isDoubtful }) => !isDoubtful));
  return [
    {
      name: `${set}: answer in the five passages (${hits.length})`,
      value: given,
      unit: '%',
      target: targets[set],
      atLeast: true,
    },
    { name: `${set}: answer in those that are clearly on topic`, value: shown, unit: '%' },
  ];
}

/** The questions are model-written, and those above the blank line were used for tuning. */
async function restraint(library: Library): Promise<Figure> {
  const lines = readFileSync(join(import.meta.dirname, 'library/everyday-questions.txt'), 'utf8');
  const [, heldOut = ''] = lines.trim().split('\n\n');
  const found = await Promise.all(heldOut.split('\n').map((text) => library.search(text)));
  const name = `Everyday questions that get no source card (held-out ${found.length})`;
  return { name, value: percentOf(found, (documents) => documents.every(({ isDoubtful }) => isDoubtful)), unit: '%' };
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
