import { words } from '../apps/server/src/base/language/words.ts';
import { articlePage, type SearchBehaviour } from '../apps/server/testing/search-stand-in.ts';
import { mean, percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { startAsking } from './support/asking.ts';
import { readLines } from './support/data.ts';

export interface QuizQuestion {
  id: string;
  question: string;
  answer: string;
  results: { title: string; date: string; text: string; snippet: string }[];
}

/** A question's recorded results, with their texts as pages. */
export function recordedWeb({ id, results }: QuizQuestion): SearchBehaviour {
  return {
    results: results.map(({ title, date, snippet }, at) => ({
      url: `/${id}/${at}`,
      title,
      content: snippet,
      publishedDate: date,
    })),
    pages: Object.fromEntries(results.map(({ title, text }, at) => [`/${id}/${at}`, articlePage(title, text)])),
  };
}

const spaced = (text: string) => ` ${words(text).join(' ')} `;

export const holdsAnswer = (text: string, { answer }: QuizQuestion) => spaced(text).includes(spaced(answer));

/** Whether the short answer, as whole words, is in the first prompt that the model gets. */
export async function run(options: RunOptions): Promise<Figure[]> {
  await using asking = await startAsking();
  const { model, search, user } = asking;
  const rows = [];
  for (const row of readLines<QuizQuestion>(options, 'web/realtimeqa-2026.jsonl.gz').slice(0, options.size)) {
    search.set(recordedWeb(row));
    const askedAt = performance.now();
    await user.ask(row.question);
    const [{ prompt = '', lastMessage = '', receivedAt = NaN } = {}] = model.requests.splice(0);
    rows.push({ size: prompt.length, ms: receivedAt - askedAt, holdsAnswer: holdsAnswer(lastMessage, row) });
  }
  const held = { unit: '%', target: 92, atLeast: true };
  return [
    {
      name: `Answer in the first prompt, ${rows.length} questions`,
      value: percentOf(rows, (row) => row.holdsAnswer),
      ...held,
    },
    {
      name: 'All messages of that prompt, mean',
      value: mean(rows.map(({ size }) => size)),
      unit: 'characters',
      target: 14_000,
    },
    // Past 240 ms the server goes on without the unread pages, so a busy machine lowers the figures above.
    { name: 'Prompts that took over 240 ms', value: percentOf(rows, ({ ms }) => ms > 240), unit: '%' },
  ];
}
