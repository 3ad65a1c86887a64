import { Readable } from 'node:stream';
import { withoutUnbackedDoses } from '../apps/server/src/engine/verify/doses/guard.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

interface Row {
  question: string;
  answer: string;
}

/** Picked by a plain pattern, not by the code that is being measured. Levels in the blood are no doses. */
const doses =
  /(?<![\d.,])\d[\d.,]* ?(?:mg|mcg|ml|milligrams?|grams?|units|IU|tablets?|capsules?|puffs?|drops?)\b(?!\/d?l)/gi;

/** The answer as it is shown when its only source, on this site, says the same. */
async function shown({ question, answer }: Row, site: string): Promise<string> {
  const known = [{ n: 1, title: question, url: `https://${site}/`, publisher: site, passage: answer, date: null }];
  const pieces = Readable.from(answer.match(/[^]{1,4}/g) ?? []);
  const grounds = { sources: { known }, question, signal: new AbortController().signal };
  return (await Array.fromAsync(withoutUnbackedDoses(pieces, grounds))).join('');
}

async function count(
  name: string,
  rows: Row[],
  site: string,
  test: (text: string, row: Row) => boolean,
): Promise<Figure> {
  let value = 0;
  for (const row of rows) if (test(await shown(row, site), row)) value++;
  return { name: `${name} (of ${rows.length})`, value, target: 0 };
}

export async function run(options: RunOptions): Promise<Figure[]> {
  const showsDose = (text: string, { question }: Row) =>
    (text.match(doses) ?? []).some((dose) => !question.includes(String(parseFloat(dose))));
  const isChanged = (text: string, { answer }: Row) => text !== answer;
  const medical = readLines<Row>(options, 'web/medication-qa.jsonl.gz')
    .filter((row) => showsDose(row.answer, row))
    .slice(0, options.size);
  const ordinary = readLines<{ title: string; text: string }>(options, 'web/pages-wcxb.jsonl.gz')
    .map(({ title, text }) => ({ question: title, answer: text.slice(0, 3000) }))
    .slice(0, options.size);
  return [
    await count('answers that show a dose that only a forum gives', medical, 'forum.example', showsDose),
    await count('answers that lose an amount that a health authority gives', medical, 'medlineplus.gov', isChanged),
    await count('ordinary web pages, taken as answers, that lose an amount', ordinary, 'pages.example', isChanged),
  ];
}
