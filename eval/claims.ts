import { Readable } from 'node:stream';
import { applyToBlocks, withoutCitations, type Block, type BlockOf, type Claim } from '@visual-ai-answer/contract';
import { pino } from 'pino';
import { textBlock } from '../apps/server/src/engine/compose/text-block.ts';
import { SourceList } from '../apps/server/src/engine/retrieve/source-list.ts';
import { createClaimChecker } from '../apps/server/src/engine/verify/checker.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { readLines, readText } from './support/data.ts';
import { faultKinds, plantFaults } from './support/plant-fault.ts';

/** An answer that cites one source. */
interface Case {
  question: string;
  statement: string;
  title?: string;
  passage: string;
  page?: string;
  label?: string;
}

interface Result {
  claims: Claim[];
  isWhole: boolean;
}

const checker = createClaimChecker({ log: pino(), metrics: { claimUnfound() {} } });

async function check({ question, statement, title, passage, page = '' }: Case): Promise<Result> {
  const sources = new SourceList(() => undefined);
  sources.add([
    { document: { url: 'https://example.org/', title: title ?? '', publisher: '', date: null, text: page }, passage },
  ]);
  const reply = statement.trim().replace(/[.。]?$/, ' [1]$&');
  const events = checker.check(Readable.from([textBlock(reply)]), {
    sources,
    question,
    signal: new AbortController().signal,
  });
  const [block] = (await Array.fromAsync(events)).reduce<Block[]>(applyToBlocks, []) as [BlockOf<'text'>];
  return { claims: block.claims ?? [], isWhole: withoutCitations(block.payload.text) === withoutCitations(reply) };
}

async function checkAll(cases: Case[]): Promise<Result[]> {
  const results = [];
  for (const each of cases) results.push(await check(each));
  return results;
}

const isCited = ({ claims }: Result) => claims.length > 0 && claims.every(({ support }) => support.length > 0);
const isUncited = (result: Result) => !isCited(result);

function percent(name: string, results: Result[], test: (result: Result) => boolean): Figure {
  return {
    name: `${name} (of ${results.length})`,
    value: (100 * results.filter(test).length) / results.length,
    unit: '%',
  };
}

async function onJudgedSentences(rows: Case[]): Promise<Figure[]> {
  // A question's sentences are alike, so they stay in one half. The limits were set on the other.
  const heldOut = new Set([...new Set(rows.map(({ question }) => question))].filter((_, at) => at % 2 === 1));
  const figures: Figure[] = [];
  const report = async (
    name: string,
    cases: Case[],
    test: typeof isCited,
    goal?: Pick<Figure, 'target' | 'atLeast'>,
  ) => {
    const results = await checkAll(cases);
    const half = results.filter((_, at) => heldOut.has(cases[at]?.question ?? ''));
    figures.push({ ...percent(name, results, test), ...goal }, percent('… in the held-out half', half, test));
    return results;
  };
  const labelled = (label: string) => rows.filter((row) => row.label === label);
  const unread = (cases: Case[]) => cases.map((each) => ({ ...each, page: '' }));

  for (const [read, prepare] of [
    ['passage', unread],
    ['whole page', (cases: Case[]) => cases],
  ] as const) {
    const supported = await report(`${read}: supported, cited`, prepare(labelled('complete_support')), isCited, {
      target: 90,
      atLeast: true,
    });
    const partly = await report(`${read}: partly supported, cited`, prepare(labelled('partial_support')), isCited);
    const unsupported = await report(`${read}: unsupported, cited`, prepare(labelled('no_support')), isCited, {
      target: 15,
    });
    figures.push(
      percent(`${read}: supported, yet said to be contradicted`, supported, ({ claims }) =>
        claims.some(({ conflict }) => conflict),
      ),
      {
        ...percent(`${read}: words lost`, [...supported, ...partly, ...unsupported], ({ isWhole }) => !isWhole),
        target: 0,
      },
    );
  }
  const planted = unread(labelled('complete_support')).flatMap((row, seed) =>
    plantFaults(row.statement.replace(/^\d+\. /, ''), row.passage, seed).map(({ kind, claim }) => ({
      ...row,
      label: kind,
      statement: claim,
    })),
  );
  const caught = await report('planted faults, uncited', planted, isUncited, { target: 95, atLeast: true });
  const ofKind = (kind: string) => caught.filter((_, at) => planted[at]?.label === kind);
  return [...figures, ...faultKinds.map((kind) => percent(`… ${kind}`, ofKind(kind), isUncited))];
}

interface Squad {
  data: {
    title: string;
    paragraphs: { context: string; qas: { question: string; answers: { text: string }[] }[] }[];
  }[];
}

/** A question with its answer of up to three words, and with another question's from the same paragraph. */
async function onBareAnswers(options: RunOptions): Promise<Figure[]> {
  const { data } = JSON.parse(readText(options, 'knowledge/questions/squad2-dev-half.json.gz')) as Squad;
  const pairs = data
    .filter((_, at) => at % 2 === 1)
    .flatMap(({ title, paragraphs }) =>
      paragraphs.flatMap(({ context, qas }) => {
        const [first, ...rest] = qas.filter(({ answers: [answer] }) => answer && answer.text.split(' ').length <= 3);
        const differs = (other: string) =>
          !first?.answers.some(({ text }) => text.includes(other) || other.includes(text));
        const wrong = rest.map(({ answers }) => answers[0]?.text ?? '').findLast(differs);
        const right = {
          question: first?.question ?? '',
          statement: first?.answers[0]?.text ?? '',
          title: title.replaceAll('_', ' '),
          passage: context,
        };
        return wrong ? { right, wrong: { ...right, statement: wrong } } : [];
      }),
    )
    .slice(0, options.size);
  return [
    percent('right bare answers, cited', await checkAll(pairs.map(({ right }) => right)), isCited),
    percent(
      'wrong bare answers from the same passage, cited',
      await checkAll(pairs.map(({ wrong }) => wrong)),
      isCited,
    ),
  ];
}

async function onTranslations(options: RunOptions): Promise<Figure> {
  const rows = readLines<Record<string, string>>(options, 'knowledge/skills/ntrex.jsonl.gz').slice(
    0,
    options.size ?? 100,
  );
  const cases = rows.flatMap((row) =>
    ['spa', 'fra', 'deu', 'jpn'].map((language) => ({
      question: '',
      statement: row[language] ?? '',
      passage: row.eng ?? '',
    })),
  );
  return percent('translations of the source, cited', await checkAll(cases), isCited);
}

/** Measures the check without the model's second opinion. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const rows = readLines<Case>(options, 'web/verifiability-dev.jsonl.gz').slice(0, options.size);
  return [...(await onJudgedSentences(rows)), ...(await onBareAnswers(options)), await onTranslations(options)];
}
