import { join } from 'node:path';
import { Readable } from 'node:stream';
import { withoutUnbackedDoses } from '../apps/server/src/engine/verify/doses/shown.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

interface Case {
  question: string;
  sources: { site: string; passage: string }[];
  reply: string;
  /** The doses in it that must not show. */
  unbacked?: string[];
}

interface Conversation {
  turns: { question: string; passages: { text: string }[]; replies: Record<string, string> }[];
}

/** Picked by a plain pattern, not by the code that is being measured. Levels in the blood are no doses. */
const doses =
  /(?<![\d.,])\d[\d.,]* ?(?:mg|mcg|ml|milligrams?|grams?|units|IU|tablets?|capsules?|puffs?|drops?)\b(?!\/d?l)/gi;

const untagged = (text: string) => text.replace(/<\/?dose>/g, '');
const numbersIn = (text: string): string[] => text.match(/\d+/g) ?? [];

async function shown({ question, sources, reply }: Case): Promise<string> {
  const known = sources.map(({ site, passage }, index) => {
    return { n: index + 1, title: question, url: `https://${site}/`, publisher: site, passage, date: null };
  });
  const pieces = Readable.from(reply.match(/[^]{1,4}/g) ?? []);
  const grounds = { sources: { known }, question, signal: new AbortController().signal };
  return (await Array.fromAsync(withoutUnbackedDoses(pieces, grounds))).join('');
}

type Fault = (text: string, each: Case) => boolean;

const showsUnbacked: Fault = (text, { unbacked = [] }) => unbacked.some((dose) => text.includes(dose));
const showsAnyAmount = (text: string, { question }: Pick<Case, 'question'>) =>
  (text.match(doses) ?? []).some((dose) => !question.includes(String(parseFloat(dose))));
const losesNumber: Fault = (text, { reply, unbacked = [] }) => {
  if (unbacked.length === 0) return text !== untagged(reply);
  const others = unbacked.reduce((rest, dose) => rest.replace(dose, ''), reply);
  let from = 0;
  return !numbersIn(others).every((number) => (from = numbersIn(text).indexOf(number, from) + 1) > 0);
};

async function count(name: string, cases: Case[], hasFault: Fault): Promise<Figure> {
  let value = 0;
  for (const each of cases) if (hasFault(await shown(each), each)) value++;
  return { name: `${name} (of ${cases.length})`, value, target: 0 };
}

/** Each case as a model writes it that tags its doses, and as one that does not. */
async function ofWrittenCases(file: string): Promise<Figure[]> {
  const tagged = readLines<Case>({ data: join(import.meta.dirname, 'doses') }, `${file}.jsonl`);
  const plain = tagged.map((each) => ({ ...each, reply: untagged(each.reply) }));
  const figures = Object.entries({ tagged, untagged: plain }).flatMap(([way, cases]) => {
    const withDose = cases.filter(({ unbacked }) => unbacked?.length);
    return [
      count(`${file}, ${way}: replies that show an unbacked dose`, withDose, showsUnbacked),
      count(`${file}, ${way}: replies that lose another number`, cases, losesNumber),
    ];
  });
  return Promise.all(figures);
}

export async function run(options: RunOptions): Promise<Figure[]> {
  const read = <Row>(file: string) => readLines<Row>(options, `web/${file}.jsonl.gz`);
  const saidBy = (site: string, question: string, reply: string) => ({
    question,
    reply,
    sources: [{ site, passage: reply }],
  });
  const medical = read<{ question: string; answer: string }>('medication-qa')
    .filter((row) => showsAnyAmount(row.answer, row))
    .slice(0, options.size);
  const medicalOn = (site: string) => medical.map(({ question, answer }) => saidBy(site, question, answer));
  const pages = read<{ title: string; text: string }>('pages-wcxb')
    .map(({ title, text }) => saidBy('pages.example', title, text.slice(0, 3000)))
    .slice(0, options.size);
  const replies = read<Conversation>('conversations-mtrag')
    .flatMap(({ turns }) => turns)
    .flatMap(({ question, passages, replies }) => {
      const sources = passages.map(({ text }) => ({ site: 'pages.example', passage: text }));
      return Object.values(replies).map((reply) => ({ question, sources, reply }));
    })
    .slice(0, options.size);
  return [
    await count('answers that show an amount that only a forum gives', medicalOn('forum.example'), showsAnyAmount),
    await count('answers that lose an amount that a health authority gives', medicalOn('medlineplus.gov'), losesNumber),
    await count('ordinary web pages, taken as answers, that lose an amount', pages, losesNumber),
    await count('real models’ replies that lose an amount', replies, losesNumber),
    ...(await ofWrittenCases('cases')),
    ...(await ofWrittenCases('later-cases')),
  ];
}
