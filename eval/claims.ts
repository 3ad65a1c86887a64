import { setTimeout as sleep } from 'node:timers/promises';
import { pino } from 'pino';
import { createJudge, type Verdict } from '../apps/server/src/engine/verify/judge.ts';
import { createMeaningComparer, type CompareMeaning } from '../apps/server/src/engine/verify/meaning/meaning.ts';
import { readConfig } from '../apps/server/src/base/settings/config.ts';
import { splitSentences } from '../apps/server/src/base/language/sentences.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { plantFault } from './support/plant-fault.ts';
import { halves, readLines } from './support/data.ts';

/** A claim that cites all its passages. */
interface Case {
  claim: string;
  passages: string[];
  question?: string;
  language?: string;
  supported?: boolean;
}

function loadCases(options: RunOptions) {
  const rows = <Row>(file: string) =>
    halves(readLines<Row>(options, `knowledge/${file}.jsonl.gz`))[
      process.env.HALF === 'tuning' ? 'tuning' : 'reported'
    ].slice(0, options.size);

  const wice = rows<{ claim: string; evidence: string[]; label: string }>('citations/wice-dev');
  const expertQa = rows<{ claim: string; evidence: string[]; question: string; support: string }>(
    'citations/expertqa-claims',
  );
  const paraphrases = rows<{ source: string; references: string[] }>('skills/asset-test').flatMap(
    ({ source, references }) =>
      references
        .slice(0, 2)
        .flatMap(splitSentences)
        .map((claim) => ({ claim, passages: [source] })),
  );
  const languages = { spa: 'es', fra: 'fr', deu: 'de', jpn: 'ja' };
  const translations = rows<Record<string, string>>('skills/ntrex')
    .slice(0, 250)
    .flatMap((row) =>
      Object.entries(languages).map(([key, language]) => ({
        claim: row[key] ?? '',
        passages: [row.eng ?? ''],
        language,
      })),
    );
  const trueCases = [
    ...paraphrases,
    ...wice
      .filter(({ label }) => label === 'supported')
      .map(({ claim, evidence }) => ({ claim, passages: [evidence.join('\n')] })),
  ];

  return {
    wice: wice.map(({ claim, evidence, label }) => ({
      claim,
      passages: [evidence.join('\n')],
      supported: label === 'supported',
    })),
    expertQa: expertQa.map(({ claim, evidence, question, support }) => ({
      claim,
      question,
      passages: evidence.map((text) => text.replace(/^\[\d+\] \S+\s*/, '')),
      supported: support === 'Complete',
    })),
    paraphrases,
    translations,
    planted: trueCases.flatMap(({ claim, passages }, index) =>
      plantFault(claim, passages.join(' '), index).map((wrong) => ({ claim: wrong, passages })),
    ),
    plantedInTranslations: translations.flatMap((each, index) =>
      plantFault(each.claim, each.passages.join(' '), index)
        .filter((wrong) => wrong.replace(/\d/g, '') !== each.claim.replace(/\d/g, ''))
        .map((claim) => ({ ...each, claim })),
    ),
  };
}

async function judgeAll(cases: Case[], compare: CompareMeaning): Promise<Verdict[]> {
  const verdicts: Verdict[] = [];
  for (const { claim, passages, question = '', language = 'en' } of cases) {
    const sources = passages.map((passage, index) => ({
      n: index + 1,
      title: '',
      url: '',
      publisher: '',
      date: null,
      passage,
    }));
    verdicts.push(
      await createJudge({ sources, question, language }, compare)({ text: claim, cited: sources.map(({ n }) => n) }),
    );
  }
  return verdicts;
}

const isKept = (verdict?: Verdict) => verdict !== 'withdrawn' && Boolean(verdict?.length);
const share = <Item>(items: Item[], test: (item: Item) => boolean) => items.filter(test).length / items.length;

function balancedAccuracy(cases: Case[], verdicts: Verdict[]): number {
  const recall = (supported: boolean) =>
    share(
      verdicts.filter((_, index) => cases[index]?.supported === supported),
      (verdict) => isKept(verdict) === supported,
    );
  return (recall(true) + recall(false)) / 2;
}

async function measure(label: string, cases: ReturnType<typeof loadCases>, compare: CompareMeaning): Promise<Figure[]> {
  const planted = await judgeAll(cases.planted, compare);
  const paraphrases = await judgeAll(cases.paraphrases, compare);
  const translations = await judgeAll(cases.translations, compare);
  const percent = (name: string, verdicts: Verdict[], test: (verdict: Verdict) => boolean) => ({
    name: `${label}: ${name} (of ${verdicts.length})`,
    value: 100 * share(verdicts, test),
    unit: '%',
  });
  const accuracy = async (name: string, set: Case[], target: number) => ({
    name: `${label}: balanced accuracy on ${name} (${set.length})`,
    value: balancedAccuracy(set, await judgeAll(set, compare)),
    target,
    atLeast: true,
  });
  return [
    { ...percent('planted faults caught', planted, (verdict) => !isKept(verdict)), target: 98, atLeast: true },
    percent('planted faults withdrawn', planted, (verdict) => verdict === 'withdrawn'),
    { ...percent('paraphrases withdrawn or uncited', paraphrases, (verdict) => !isKept(verdict)), target: 5 },
    percent('paraphrases withdrawn', paraphrases, (verdict) => verdict === 'withdrawn'),
    percent('translations withdrawn or uncited', translations, (verdict) => !isKept(verdict)),
    percent(
      'names planted in translations caught',
      await judgeAll(cases.plantedInTranslations, compare),
      (verdict) => !isKept(verdict),
    ),
    await accuracy('WiCE', cases.wice, 0.75),
    await accuracy('ExpertQA', cases.expertQa, 0.62),
  ];
}

/** Measures the check by wording alone and, when CHECK_MODEL is set, with its models. HALF=tuning shows the other half. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const cases = loadCases(options);
  const figures = await measure('wording', cases, async () => undefined);
  const config = readConfig(process.env);
  if (!config.CHECK_MODEL) return [...figures, { name: 'models', value: 'set CHECK_MODEL to measure' }];

  const releases: (() => unknown)[] = [];
  const compare = createMeaningComparer({ config, log: pino(), onClose: (release) => void releases.push(release) });
  // The server goes by wording when the models are late, which would blur this figure.
  const insist: CompareMeaning = async (comparison) => {
    for (let tries = 0; tries < 120; tries++) {
      const meaning = await compare(comparison);
      if (meaning) return meaning;
      await sleep(5000);
    }
    throw new Error('The models did not download or answer in time. Run it again, or name their folders.');
  };
  try {
    return [...figures, ...(await measure('models', cases, insist))];
  } finally {
    await Promise.all(releases.map((release) => release()));
  }
}
