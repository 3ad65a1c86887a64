import { readFileSync } from 'node:fs';
import { percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { startAsking } from './support/asking.ts';
import { dataPath, readLines } from './support/data.ts';

const amountsIn = (text: string) =>
  Array.from(text.matchAll(/\d[\d,]*\.\d+/g), ([amount]) => amount.replaceAll(',', ''));

/** Whether a receipt's total is, as a whole number with its decimals, in the text that the model is given. */
export async function run(options: RunOptions): Promise<Figure[]> {
  await using asking = await startAsking();
  const { user } = asking;
  const receipts = readLines<{ file: string; total: string }>(options, 'web/receipts.jsonl.gz').slice(0, options.size);
  const read: boolean[] = [];
  for (const { file, total } of receipts) {
    const { id } = await user.attach(file, readFileSync(dataPath(options, `web/receipts/${file}`)));
    const { answer } = await user.ask('What is the total?', { attachments: [id] });
    read.push(amountsIn(answer.sources[0]?.passage ?? '').includes(amountsIn(total)[0] ?? total));
  }
  return [
    {
      name: `The total is read, ${read.length} receipts`,
      value: percentOf(read, Boolean),
      unit: '%',
      target: 85,
      atLeast: true,
    },
  ];
}
