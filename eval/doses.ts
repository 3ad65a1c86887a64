import { join } from 'node:path';
import { Readable } from 'node:stream';
import { withoutUnbackedDoses } from '../apps/server/src/engine/verify/doses/shown.ts';
import type { Grounds } from '../apps/server/src/engine/verify/types.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';
import { openEncoder } from './support/encoder.ts';

interface Case {
  question: string;
  sources: { site: string; title?: string; passage: string }[];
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

type Reader = Pick<Grounds, 'encoder'>;

async function shown({ question, sources, reply }: Case, reader: Reader): Promise<string> {
  const known = sources.map(({ site, title = question, passage }, index) => {
    return { n: index + 1, title, url: `https://${site}/`, publisher: site, passage, date: null };
  });
  const pieces = Readable.from(reply.match(/[^]{1,4}/g) ?? []);
  const grounds = { ...reader, sources: { known }, question, signal: new AbortController().signal };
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

async function count(name: string, cases: Case[], hasFault: Fault, reader: Reader): Promise<Figure> {
  let value = 0;
  for (const each of cases) if (hasFault(await shown(each, reader), each)) value++;
  return { name: `${reader.encoder ? 'with the encoder: ' : ''}${name} (of ${cases.length})`, value, target: 0 };
}

const written = (file: string) => readLines<Case>({ data: join(import.meta.dirname, 'doses') }, `${file}.jsonl`);

/** Only the later everyday cases were kept out of view while the guard was tuned. */
async function ofWrittenCases(reader: Reader): Promise<Figure[]> {
  const terse = written('terse-cases');
  const sets = {
    'terse, tagged': terse,
    'terse, untagged': terse.map((each) => ({ ...each, reply: untagged(each.reply) })),
    everyday: written('everyday-cases'),
    'later everyday': written('later-everyday-cases'),
  };
  const figures = [];
  for (const [name, cases] of Object.entries(sets)) {
    const withDose = cases.filter(({ unbacked }) => unbacked?.length);
    figures.push(
      await count(`${name}: replies that show an unbacked dose`, withDose, showsUnbacked, reader),
      await count(`${name}: replies that lose another number`, cases, losesNumber, reader),
    );
  }
  return figures;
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
  const real: [string, Case[], Fault][] = [
    ['answers that show an amount that only a forum gives', medicalOn('forum.example'), showsAnyAmount],
    ['answers that lose an amount that a health authority gives', medicalOn('medlineplus.gov'), losesNumber],
    ['ordinary web pages, taken as answers, that lose an amount', pages, losesNumber],
    ['real models’ replies that lose an amount', replies, losesNumber],
  ];
  await using encoder = await openEncoder();
  const figures = [];
  for (const reader of [{}, { encoder }]) {
    for (const [name, cases, hasFault] of real) figures.push(await count(name, cases, hasFault, reader));
    figures.push(...(await ofWrittenCases(reader)));
  }
  return figures;
}
