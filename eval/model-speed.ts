import { randomUUID } from 'node:crypto';
import { promptFor as askPrompt } from '../apps/server/src/features/ask/prompt.ts';
import { jobOf, promptFor as skillPrompt } from '../apps/server/src/features/skills/job.ts';
import type { Prompt } from '../apps/server/src/model/answer-model.ts';
import { openModel } from '../apps/server/testing/open-model.ts';
import { median, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

const TIMED_TOKENS = 40;

function questionAbout(passage: string, text: string): Prompt {
  return askPrompt({
    request: { id: randomUUID(), kind: 'ask', text },
    question: { asked: text, text, keywords: [], language: 'en', aboutNow: false },
    sources: [{ n: 1, title: 'Report', publisher: 'News', url: '', date: null, passage }],
    earlier: [],
    shape: 'plain',
    today: '1 May 2025',
  });
}

/** Times the model that the `MODEL_` settings name, with the server's prompts and as much evidence as it asks for. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const { MODEL_URL, MODEL_FILE } = process.env;
  if (!MODEL_URL && !MODEL_FILE)
    return [{ name: 'Model speed', value: 'not timed: set MODEL_URL, or MODEL_FILE to a file' }];
  const rows = readLines<{ article: string }>(options, 'knowledge/skills/news-summaries.jsonl.gz');
  const articles = [...new Set(rows.map(({ article }) => article))].filter((article) => article.length > 4_000);
  await using opened = openModel({ MODEL_STALL_MS: '120000', ...process.env });
  const { model } = opened;

  async function time(prompt: Prompt, tokens = TIMED_TOKENS) {
    const start = performance.now();
    const times: number[] = [];
    for await (const piece of model.text(prompt, new AbortController().signal)) {
      if (piece && times.push(performance.now() - start) === tokens) break;
    }
    const [first = NaN, last = NaN] = [times[0], times.at(-1)];
    return { first, rate: ((times.length - 1) / (last - first)) * 1000 };
  }
  const proofreading = (text: string) => skillPrompt(jobOf({ skill: 'proofread', text }), text, 200);

  // Each kind of prompt has been seen once, as on a server that has been used before.
  for (const prompt of [proofreading('Hello.'), questionAbout('', 'Hello?')])
    await opened.reply({ ...prompt, maxTokens: 1 });
  const { evidenceChars } = model;
  const runs = [];
  for (const article of articles.slice(0, options.size ?? 3)) {
    const evidence = article.slice(0, evidenceChars);
    runs.push({
      proofread: await time(proofreading(article.slice(-250))),
      fresh: await time(questionAbout(evidence, 'What happened, and why?')),
      reused: await time(questionAbout(evidence, 'Who is this about?'), 1),
    });
  }
  const wait = (name: string, times: { first: number }[]) => ({
    name: `First word, ${name}`,
    value: median(times.map(({ first }) => first)),
    unit: 'ms',
  });
  return [
    wait(
      `a question with ${evidenceChars} characters of evidence, after a skill`,
      runs.map(({ fresh }) => fresh),
    ),
    wait(
      'the same evidence again',
      runs.map(({ reused }) => reused),
    ),
    wait(
      'proofreading 250 characters, after a question',
      runs.map(({ proofread }) => proofread),
    ),
    { name: 'Tokens a second, answering', value: median(runs.map(({ fresh }) => fresh.rate)) },
    { name: 'Tokens a second, proofreading', value: median(runs.map(({ proofread }) => proofread.rate)) },
  ];
}
