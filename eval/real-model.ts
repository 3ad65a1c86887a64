import { appendFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { citedNumbers, withoutCitations, type AnswerEvent } from '@visual-ai-answer/contract';
import { clientOf, type Client } from '../apps/server/testing/client.ts';
import { startSearchStandIn } from '../apps/server/testing/search-stand-in.ts';
import { spawnServer, type ServerProcess } from '../apps/server/testing/server-process.ts';
import { median, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { holdsAnswer, recordedWeb, type QuizQuestion } from './realtime-qa.ts';
import { readLines } from './support/data.ts';

const modelSettings = Object.fromEntries(
  Object.entries(process.env).flatMap(([name, value]) => (name.startsWith('MODEL_') && value ? [[name, value]] : [])),
);

const hasModelWords = (event: AnswerEvent) =>
  event.type === 'delta' || (event.type === 'text' && event.payload.text !== '' && !event.payload.quote);

async function modelLoaded({ logs }: ServerProcess): Promise<void> {
  while (!logs.some((line) => line.includes('"modelPid"'))) {
    const failure = logs.find((line) => /could not be loaded|was not downloaded/.test(line));
    if (failure) throw new Error(failure);
    await sleep(200);
  }
}

async function ask(user: Client, row: QuizQuestion) {
  const start = performance.now();
  const stream = await user.open({ kind: 'ask', text: row.question });
  const first = await stream.until((event) => hasModelWords(event) || event.type === 'done' || event.type === 'error');
  const firstWordSeconds = hasModelWords(first) ? (performance.now() - start) / 1000 : undefined;
  const { answer, final } = await user.ask(row.question, { id: stream.id });
  await stream.disconnect();
  const text = answer.blocks.flatMap((block) => (block.type === 'text' ? block.payload.text : [])).join('\n\n');
  return {
    id: row.id,
    question: row.question,
    expected: row.answer,
    text,
    final,
    firstWordSeconds,
    isRight: holdsAnswer(withoutCitations(text), row),
    isCited: citedNumbers(text).length > 0,
    isInSources: answer.sources.some(({ title, passage }) => holdsAnswer(`${title} ${passage}`, row)),
  };
}

/** Asks a server process, whose model the `MODEL_` variables set, with the recorded web behind its search. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const { size = 60, offset = 0, checkout = '.', out } = options;
  if (!modelSettings.MODEL_URL && !modelSettings.MODEL_FILE) {
    return [{ name: 'Set MODEL_FILE or MODEL_URL to a real model', value: 'skipped' }];
  }
  const questions = readLines<QuizQuestion>(options, 'web/realtimeqa-2026.jsonl.gz').slice(offset, offset + size);
  await using cleanUp = new AsyncDisposableStack();
  const search = cleanUp.adopt(await startSearchStandIn(), ({ close }) => close());
  const settings = {
    ...modelSettings,
    SEARXNG_URL: search.url,
    ASKS_PER_10_MIN: '1000',
    // Another version lays its reference data out in its own way.
    ...(options.checkout && { CACHE_DIR: resolve('.cache/other-checkout') }),
  };
  const command = [process.execPath, resolve(checkout, 'apps/server/src/main.ts')] as const;
  const server = cleanUp.adopt(await spawnServer(settings, command), ({ close }) => close());
  if (!modelSettings.MODEL_URL) await modelLoaded(server);
  const user = clientOf(server.url, await server.tokenFor('quiz@example.com'));

  const rows = [];
  for (const question of questions) {
    search.set(recordedWeb(question));
    rows.push(await ask(user, question));
    if (out) appendFileSync(out, `${JSON.stringify(rows.at(-1))}\n`);
  }
  const waits = rows.flatMap(({ firstWordSeconds }) => firstWordSeconds ?? []);
  const unit = `of ${rows.length}`;
  return [
    {
      name: 'The sources given to the model hold the answer',
      value: rows.filter((row) => row.isInSources).length,
      unit,
    },
    { name: 'The reply holds the answer', value: rows.filter((row) => row.isRight).length, unit },
    {
      name: 'It does not, and keeps a citation',
      value: rows.filter((row) => !row.isRight && row.isCited).length,
      unit,
    },
    { name: 'The model wrote nothing', value: rows.length - waits.length, unit },
    { name: 'First word of the model, median', value: median(waits), unit: 's' },
  ];
}
