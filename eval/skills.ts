import { basename } from 'node:path';
import { draftOf, type SkillInput } from '@visual-ai-answer/contract';
import { splitSentences } from '../apps/server/src/base/language/sentences.ts';
import { clientOf } from '../apps/server/testing/client.ts';
import { spawnServer } from '../apps/server/testing/server-process.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { chrF, gleu, mean, rouge } from './skills/metrics.ts';
import { ntrexColumns } from './skills/ntrex.ts';
import { halves, readLines } from './support/data.ts';

const SENTENCES = 40;
/** An article costs about as much as this many sentences. */
const SENTENCES_PER_ARTICLE = 8;

type Run = (input: SkillInput) => Promise<string>;

/** Evenly spread rows of the reported half. */
function sample<Row>(rows: Row[], size: number): Row[] {
  const { reported } = halves(rows);
  const step = Math.max(1, Math.floor(reported.length / size));
  return reported.filter((_, index) => index % step === 0).slice(0, size);
}

async function translation(options: RunOptions, size: number, run: Run): Promise<Figure[]> {
  const rows = sample(readLines<Record<string, string>>(options, 'knowledge/skills/ntrex.jsonl.gz'), size);
  const wanted = (process.env.EVAL_LANGUAGES ?? 'es').split(/[, ]+/);
  const figures: Figure[] = [];
  for (const [targetLang, column] of Object.entries(ntrexColumns).filter(([tag]) => wanted.includes(tag))) {
    const pairs = [];
    for (const { eng: text = '', [column]: reference = '' } of rows) {
      pairs.push({ text, reference, output: await run({ skill: 'translate', text, targetLang }) });
    }
    figures.push(
      { name: `Translate to ${targetLang}: chrF on ${rows.length} NTREX sentences`, value: chrF(pairs) },
      { name: '  left in English', value: chrF(pairs.map(({ text, reference }) => ({ output: text, reference }))) },
    );
  }
  return figures;
}

async function proofreading(options: RunOptions, size: number, run: Run): Promise<Figure[]> {
  const all = readLines<{ source: string; references: string[] }>(options, 'knowledge/skills/jfleg-test.jsonl.gz');
  const rows = [];
  for (const row of sample(all, size)) {
    const asTyped = row.source.replace(/ (?=[.,;:!?)]|n't|'(?:s|re|ve|ll|d|m)\b)|(?<=\() /g, '');
    rows.push({ ...row, output: await run({ skill: 'proofread', text: asTyped }) });
  }
  return [
    { name: `Proofread: GLEU on ${rows.length} JFLEG sentences`, value: gleu(rows) },
    { name: '  left uncorrected', value: gleu(rows.map((row) => ({ ...row, output: row.source }))) },
  ];
}

async function summaries(options: RunOptions, size: number, run: Run): Promise<Figure[]> {
  const all = readLines<{ article: string; summary: string }>(options, 'knowledge/skills/news-summaries.jsonl.gz');
  const articles = [...Map.groupBy(all, ({ article }) => article)].filter(([text]) => text.length <= 8_000);
  const rows: { text: string; output: string; references: string[] }[] = [];
  for (const [text, written] of sample(articles, size)) {
    rows.push({
      text,
      output: await run({ skill: 'summarize', text }),
      references: written.map(({ summary }) => summary),
    });
  }
  const score = (n: number, outputOf: (row: (typeof rows)[number]) => string) =>
    mean(rows.map((row) => mean(row.references.map((reference) => rouge(n, outputOf(row), reference)))));
  return [1, 2].flatMap((n) => [
    { name: `Summarize: ROUGE-${n} on ${rows.length} news articles`, value: score(n, ({ output }) => output) },
    {
      name: '  their first three sentences',
      value: score(n, ({ text }) => splitSentences(text).slice(0, 3).join(' ')),
    },
  ]);
}

/** Scores the model that the `MODEL_` settings name, through the real server. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('MODEL_'));
  const { MODEL_NAME, MODEL_URL, MODEL_FILE } = process.env;
  if (!MODEL_URL && !MODEL_FILE)
    return [{ name: 'Skills', value: 'not scored: set MODEL_URL, or MODEL_FILE to a file' }];

  const server = await spawnServer({
    MODEL_STALL_MS: '120000',
    ...Object.fromEntries(settings),
    ASKS_PER_10_MIN: '100000',
  });
  try {
    const user = clientOf(server.url, await server.tokenFor('eval@example.com'));
    let unfinished = 0;
    const runSkill: Run = async (input) => {
      const { answer } = await user.answer({ kind: 'skill', ...input });
      if (answer.status === 'failed') throw new Error(`The model failed: ${answer.failure?.message}`);
      if (answer.status !== 'complete') unfinished++;
      return draftOf(answer).text;
    };
    const size = options.size ?? SENTENCES;
    return [
      { name: 'Model', value: MODEL_NAME ?? MODEL_URL ?? basename(MODEL_FILE ?? '') },
      ...(await translation(options, size, runSkill)),
      ...(await proofreading(options, size, runSkill)),
      ...(await summaries(options, Math.ceil(size / SENTENCES_PER_ARTICLE), runSkill)),
      { name: 'Results marked incomplete', value: unfinished },
    ];
  } finally {
    await server.close();
  }
}
