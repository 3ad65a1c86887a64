import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createGather } from '../apps/server/src/engine/retrieve/gather.ts';
import { openLibrary } from '../apps/server/src/engine/retrieve/library/library.ts';
import type { Findings } from '../apps/server/src/engine/retrieve/types.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { packPlatform } from './evidence/library.ts';
import { holdsAnswer, questionSets, type Sample } from './evidence/questions.ts';
import { halves, readLines, readText } from './support/data.ts';

/** What the ask writer allows for a short question. */
const EVIDENCE_CHARS = 5500;
const half = process.env.HALF === 'tuning' ? 'tuning' : 'reported';
const percent = (count: number, total: number) => ({ value: (100 * count) / total, unit: '%' });

async function withEvidence<Result>(
  { platform, close }: ReturnType<typeof packPlatform>,
  use: (gather: (text: string) => Promise<Findings>) => Promise<Result>,
) {
  const library = await openLibrary(platform);
  const gather = createGather({
    platform: { now: () => new Date(), metrics: { sourceFailed() {} } },
    library,
    sources: [],
  });
  const { signal } = new AbortController();
  return use((text) => gather({ text, earlier: [], maxChars: EVIDENCE_CHARS, signal })).finally(close);
}

/** With LEADS=1 it prints every lead quote, to be read. */
function answerRecall(options: RunOptions): Promise<Figure[]> {
  const { 'NQ-open': nq, WebQuestions: web } = questionSets(options);
  return withEvidence(packPlatform(options), async (gather) => {
    async function measure(questions: Sample[]) {
      let [found, leads] = [0, 0];
      for (const { question: text, answers } of questions) {
        const { passages, lead } = await gather(text);
        if (passages.slice(0, 5).some((passage) => holdsAnswer(`${passage.title} ${passage.text}`, answers))) found++;
        if (lead) leads++;
        if (lead && process.env.LEADS)
          console.log(`    ${holdsAnswer(lead.sentence, answers) ? '+' : '-'} ${text} → ${lead.sentence}`);
      }
      return {
        found: percent(found, questions.length),
        leads: percent(leads, questions.length),
        count: questions.length,
      };
    }
    const [natural, factoid] = [
      await measure(nq[half].slice(0, options.size)),
      await measure(web[half].slice(0, options.size)),
    ];
    return [
      {
        name: `NQ-open: answer in the top 5 passages (of ${natural.count})`,
        ...natural.found,
        target: 38,
        atLeast: true,
      },
      {
        name: `WebQuestions: answer in the top 5 passages (of ${factoid.count})`,
        ...factoid.found,
        target: 55,
        atLeast: true,
      },
      { name: 'WebQuestions: a lead quote is shown', ...factoid.leads, target: 15, atLeast: true },
      { name: 'NQ-open: a lead quote is shown', ...natural.leads },
    ];
  });
}

/** SQuAD's paragraphs become a pack, and each question is asked in its clean and its disfluent form. */
async function disfluency(options: RunOptions): Promise<Figure> {
  type Squad = { data: { title: string; paragraphs: { context: string; qas: { id: string }[] }[] }[] };
  const paragraphs = (JSON.parse(readText(options, 'knowledge/questions/squad2-dev-half.json.gz')) as Squad).data
    .flatMap(({ title, paragraphs: own }) =>
      own.map((paragraph) => ({ ...paragraph, topic: title.replaceAll('_', ' ') })),
    )
    .map(({ topic, context, qas }, index) => ({
      title: `${topic} (${index})`,
      url: `https://squad.example/${index}`,
      lead: context,
      qas,
    }));
  const squad = packPlatform(options);
  const folder = join(squad.platform.config.DATA_DIR, 'squad');
  squad.platform.config = { ...squad.platform.config, DATA_DIR: folder, PACK_DIR: folder };
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'articles.jsonl'), paragraphs.map((row) => JSON.stringify(row)).join('\n'));
  const urlOf = new Map(paragraphs.flatMap(({ url, qas }) => qas.map(({ id }) => [id, url] as const)));

  const rows = readLines<{ original: string; disfluent: string; squad_half_id: string }>(
    options,
    'knowledge/questions/disfl-qa.jsonl.gz',
  );
  const found = { original: 0, disfluent: 0 };
  await withEvidence(squad, async (gather) => {
    for (const row of halves(rows)[half].slice(0, options.size)) {
      for (const form of ['original', 'disfluent'] as const) {
        if ((await gather(row[form])).passages.slice(0, 5).some(({ url }) => url === urlOf.get(row.squad_half_id)))
          found[form]++;
      }
    }
  });
  return {
    name: `Disfl-QA: passage found, against clean twins (${found.original} found)`,
    ...percent(found.disfluent, found.original),
    target: 90,
    atLeast: true,
  };
}

export async function run(options: RunOptions): Promise<Figure[]> {
  return [...(await answerRecall(options)), await disfluency(options)];
}
