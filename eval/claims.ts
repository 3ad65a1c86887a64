import { Readable } from 'node:stream';
import {
  applyToBlocks,
  isFound,
  withoutCitations,
  type Block,
  type BlockOf,
  type Claim,
} from '@visual-ai-answer/contract';
import { pino } from 'pino';
import { textBlock } from '../apps/server/src/engine/compose/text-block.ts';
import { SourceList } from '../apps/server/src/engine/retrieve/source-list.ts';
import { createClaimChecker } from '../apps/server/src/engine/verify/checker.ts';
import { Judge } from '../apps/server/src/engine/verify/judge.ts';
import { percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import * as sets from './claims/cases.ts';
import { faultKinds } from './claims/plant-fault.ts';

interface Result {
  label: string;
  claims: Claim[];
  isWhole: boolean;
}

const checker = createClaimChecker({ log: pino(), metrics: { claimUnfound() {} } });

async function check({ question, statement, title, passage, page = '', label }: sets.Case): Promise<Result> {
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
  return {
    label,
    claims: block.claims ?? [],
    isWhole: withoutCitations(block.payload.text) === withoutCitations(reply),
  };
}

/** A short claim may be a table's cell, so it goes to the judge without a block around it. */
async function judge({ statement: words, labels: about = '', passage, label }: sets.Case): Promise<Result> {
  const known = [{ n: 1, title: '', passage, url: 'https://example.org/', publisher: '', date: null }];
  const grounds = { sources: { known }, question: '', signal: new AbortController().signal };
  const verdict = await new Judge(grounds).verdictOn({ words, asRead: words, cited: [1], about, language: 'en' });
  return { label, claims: verdict ? [{ text: words, ...verdict }] : [], isWhole: true };
}

async function checkAll(cases: sets.Case[], checkOne = check): Promise<Result[]> {
  const results = [];
  for (const each of cases) results.push(await checkOne(each));
  return results;
}

const isCited = ({ claims }: Result) => claims.length > 0 && claims.every(({ support }) => support.length > 0);
const tests = {
  cited: isCited,
  uncited: (result: Result) => !isCited(result),
  'shown as found': ({ claims }: Result) => claims.length > 0 && claims.every(isFound),
  underlined: ({ claims }: Result) => claims.some(({ unfound }) => unfound),
  'said to be contradicted': ({ claims }: Result) => claims.some(({ conflict }) => conflict),
  'with words lost': ({ isWhole }: Result) => !isWhole,
};

/** The share of a set's results, or of those with a label, that pass a test. */
function sharesOf(set: string, results: Result[]) {
  return (label: string | undefined, test: keyof typeof tests, goal?: Pick<Figure, 'target' | 'atLeast'>): Figure => {
    const own = results.filter((result) => result.label === (label ?? result.label));
    const name = `${set}: ${label ?? 'all'}, ${test} (of ${own.length})`;
    return { name, value: percentOf(own, tests[test]), unit: '%', ...goal };
  };
}

async function onJudged(set: string, cases: sets.Case[], hasTargets = false): Promise<Figure[]> {
  const share = sharesOf(set, await checkAll(cases));
  return [
    share('supported', 'cited', hasTargets ? { target: 90, atLeast: true } : {}),
    share('partly supported', 'cited'),
    share('unsupported', 'cited', hasTargets ? { target: 15 } : {}),
    share('supported', 'shown as found'),
    share('unsupported', 'shown as found'),
    share('supported', 'underlined'),
    share('supported', 'said to be contradicted'),
    ...(hasTargets ? [share(undefined, 'with words lost', { target: 0 })] : []),
  ].filter(({ value }) => !Number.isNaN(value));
}

/** Measures the check without the model's second opinion. `claims-fit` says what its weights are fitted to. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const judged = sets.verifiability(options);
  const planted = sharesOf('planted faults', await checkAll(sets.withPlantedFaults(judged)));
  const bare = sharesOf('bare answers', await checkAll(sets.bareAnswers(options, 'reported')));
  const short = sharesOf('short claims', await checkAll(sets.shortClaims('later-short-claims'), judge));
  const translated = sharesOf('translations', await checkAll(sets.translations(options)));
  return [
    ...(await onJudged('passage', sets.withoutPage(judged), true)),
    ...(await onJudged('whole page', judged, true)),
    planted(undefined, 'uncited', { target: 95, atLeast: true }),
    ...faultKinds.map((kind) => planted(kind, 'uncited')),
    planted(undefined, 'shown as found'),
    ...(['cited', 'shown as found'] as const).flatMap((test) =>
      [bare, short].flatMap((share) => [share('supported', test), share('unsupported', test)]),
    ),
    translated(undefined, 'cited'),
    ...(await onJudged('ExpertQA', sets.expertQa(options))),
    ...(await onJudged('WiCE', sets.wice(options))),
    ...(await onJudged('MTRAG', sets.mtrag(options))),
  ];
}
