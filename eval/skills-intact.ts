import { randomUUID } from 'node:crypto';
import { applyEvent, draftOf, newAnswer, type SkillInput } from '@visual-ai-answer/contract';
import { vetEvent } from '../apps/server/src/engine/answers/vet-event.ts';
import { textModel } from '../apps/server/src/engine/model/text-model.ts';
import { flawOf } from '../apps/server/src/features/skills/flaws.ts';
import { jobOf } from '../apps/server/src/features/skills/job.ts';
import { skillWriter } from '../apps/server/src/features/skills/writer.ts';
import { startServer } from '../apps/server/testing/server.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { ntrexColumns } from './skills/ntrex.ts';
import { halves, readLines } from './support/data.ts';

type NtrexRow = Record<string, string>;

interface Case {
  input: SkillInput;
  reference: string;
}

const replyForms = {
  undelimited: (text: string) => text,
  'delimited, amid chatter': (text: string) => `Sure! Here it is:\n\n<result>\n${text}\n</result>\n\nAnything else?`,
};

const translationsOf = (rows: NtrexRow[]) =>
  Object.entries(ntrexColumns).map(([targetLang, column]): Case => {
    const textIn = (language: string) => rows.map((row) => row[language]?.trim()).join('\n\n');
    return { input: { skill: 'translate', text: textIn('eng'), targetLang }, reference: textIn(column) };
  });

const reversed = ({ input, reference }: Case): Case => ({
  input: { ...input, text: reference, targetLang: 'en' },
  reference: input.text,
});

function casesOf(options: RunOptions, ntrex: NtrexRow[]): Record<string, Case[]> {
  const read = <Row>(name: string) =>
    readLines<Row>(options, `knowledge/skills/${name}.jsonl.gz`).slice(0, options.size);
  return {
    NTREX: ntrex.flatMap((row) => {
      const all = translationsOf([row]);
      return [...all, ...all.slice(0, 1).map(reversed)];
    }),
    ASSET: read<{ source: string; references: string[] }>('asset-test').flatMap(({ source, references }) =>
      references.map((reference): Case => ({ input: { skill: 'rephrase', text: source }, reference })),
    ),
    summary: read<{ article: string; summary: string }>('news-summaries').map(({ article, summary }) => ({
      input: { skill: 'summarize', text: article },
      reference: summary,
    })),
  };
}

/** Each reference is a model's reply, in pieces of four characters, and takes the server's whole path to a stored answer. */
async function changedReferences(cases: Record<string, Case[]>): Promise<Figure[]> {
  const server = await startServer();
  let reply = '';
  async function* complete() {
    yield* await Promise.resolve(reply.match(/[^]{1,4}/gu) ?? []);
  }
  const raw = { isReady: () => true, known: undefined, facts: () => ({ contextTokens: 32_000 }), complete };
  const { write } = skillWriter({ ...server.services, model: textModel(raw, server.services.platform) });

  async function resultOf(input: SkillInput): Promise<string> {
    const request = { ...input, id: randomUUID(), kind: 'skill' as const };
    const now = new Date();
    let answer = newAnswer(request, now);
    function emit(event: unknown) {
      const vetted = vetEvent(event, answer);
      if (vetted) answer = applyEvent(answer, vetted);
    }
    const { signal } = new AbortController();
    await write(request, { emit, now, signal, hurried: signal, thread: [], userId: '', preferences: {} });
    return draftOf(answer).text;
  }

  const figures: Figure[] = [];
  try {
    for (const [set, rows] of Object.entries(cases)) {
      for (const [form, replyOf] of Object.entries(replyForms)) {
        let changed = 0;
        for (const { input, reference } of rows) {
          reply = replyOf(reference);
          if ((await resultOf(input)) !== reference.trim()) changed++;
        }
        figures.push({ name: `Of ${rows.length} ${set} references, changed when ${form}`, value: changed, target: 0 });
      }
    }
  } finally {
    await server.close();
  }
  return figures;
}

/** What a model may do to the middle paragraph of a translation. */
const damages: Record<string, (translated: string, original: string) => string[]> = {
  'nothing wrong': (translated) => [translated],
  'a paragraph skipped': () => [],
  'a paragraph replaced by “[…]”': () => ['[…]'],
  'a paragraph left untranslated': (_, original) => [original],
  'a paragraph cut to a third': (translated) => [translated.slice(0, Math.ceil(translated.length / 3))],
};

function flawsFound(ntrex: NtrexRow[]): Figure[] {
  const articles = halves([...Map.groupBy(ntrex, ({ doc }) => doc).values()]).reported.flatMap(translationsOf);
  const cases = [...articles, ...articles.map(reversed)];
  return Object.entries(damages).map(([name, damage]) => {
    const redone = cases.filter(({ input, reference }) => {
      const [originals, paragraphs] = [input.text.split('\n\n'), reference.split('\n\n')];
      const at = paragraphs.length >> 1;
      const result = paragraphs.toSpliced(at, 1, ...damage(paragraphs[at] ?? '', originals[at] ?? '')).join('\n\n');
      return flawOf(jobOf({ ...input, id: '', kind: 'skill' }), input.text, result);
    });
    return {
      name: `Of ${cases.length} translated articles with ${name}, redone`,
      value: (100 * redone.length) / cases.length,
      unit: '%',
    };
  });
}

/** Whether a good reply reaches the user as it is, and a damaged translation does not. It needs no model. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const ntrex = readLines<NtrexRow>(options, 'knowledge/skills/ntrex.jsonl.gz').slice(0, options.size);
  return [...(await changedReferences(casesOf(options, ntrex))), ...flawsFound(ntrex)];
}
