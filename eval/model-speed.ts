import { openModel, promptOf } from '../apps/server/testing/open-model.ts';
import { median, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

/** Times the model that the `MODEL_` settings name, on as much news text as it asks for as evidence. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const { MODEL_URL, MODEL_FILE } = process.env;
  if (!MODEL_URL && !MODEL_FILE)
    return [{ name: 'Model speed', value: 'not timed: set MODEL_URL, or MODEL_FILE to a file' }];
  const rows = readLines<{ article: string }>(options, 'knowledge/skills/news-summaries.jsonl.gz');
  const articles = [...new Set(rows.map(({ article }) => article))].filter((article) => article.length > 4_000);
  await using opened = openModel({ MODEL_STALL_MS: '120000', ...process.env });
  const { model } = opened;
  await opened.reply(promptOf('Say hello.', 4));

  async function time(question: string) {
    const start = performance.now();
    const times: number[] = [];
    for await (const piece of model.text(promptOf(question, 400), new AbortController().signal)) {
      if (piece && times.push(performance.now() - start) === 40) break;
    }
    const [first = NaN, last = NaN] = [times[0], times.at(-1)];
    return { first, rate: ((times.length - 1) / (last - first)) * 1000 };
  }

  const evidenceChars = model.evidenceChars;
  const runs = [];
  for (const [index, article] of articles.slice(0, options.size ?? 3).entries()) {
    const evidence = article.slice(0, evidenceChars);
    runs.push({
      short: await time(`${index + 1}. Explain how tides work.`),
      fresh: await time(`${evidence}\n\nRetell this in five sentences.`),
      reused: await time(`${evidence}\n\nWho is this about, and why?`),
    });
  }
  return [
    { name: 'First word, short prompt', value: median(runs.map(({ short }) => short.first)), unit: 'ms' },
    {
      name: `First word, ${evidenceChars} characters of evidence`,
      value: median(runs.map(({ fresh }) => fresh.first)),
      unit: 'ms',
    },
    { name: 'First word, the same evidence again', value: median(runs.map(({ reused }) => reused.first)), unit: 'ms' },
    { name: 'Tokens a second', value: median(runs.map(({ fresh }) => fresh.rate)) },
  ];
}
