import { readFileSync } from 'node:fs';
import { percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { startAsking } from './support/asking.ts';
import { dataPath, readLines } from './support/data.ts';

interface PdfQuestion {
  file: string;
  question: string;
  pages: number[];
}

const FIRST_SOURCES = 8;

/** Whether a page that people gave as the evidence is among an answer's first sources. */
export async function run(options: RunOptions): Promise<Figure[]> {
  await using asking = await startAsking();
  const { user } = asking;
  const questions = readLines<PdfQuestion>(options, 'web/pdf-questions.jsonl.gz').slice(0, options.size);
  const places: number[] = [];
  for (const [file, own] of Map.groupBy(questions, ({ file }) => file)) {
    const { id } = await user.attach(file, readFileSync(dataPath(options, `web/pdf/${file}`)));
    for (const { question, pages } of own) {
      const { answer } = await user.ask(question, { attachments: [id] });
      places.push(answer.sources.findIndex(({ page = 0 }) => pages.includes(page)) + 1 || Infinity);
    }
  }
  const within = (count: number) => ({ value: percentOf(places, (place) => place <= count), unit: '%' });
  return [
    {
      name: `An evidence page in the first eight sources, ${places.length} questions`,
      ...within(FIRST_SOURCES),
      target: 80,
      atLeast: true,
    },
    { name: '  in the first five', ...within(5) },
    { name: '  the first', ...within(1) },
  ];
}
