import { DatabaseSync } from 'node:sqlite';
import { shorten } from '../apps/server/src/base/language/sentences.ts';
import { isStopWord, words } from '../apps/server/src/base/language/words.ts';
import type { ModelRequest, Reply } from '../apps/server/testing/model-stand-in.ts';
import { articlePage, type SearchBehaviour } from '../apps/server/testing/search-stand-in.ts';
import { percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { startAsking } from './support/asking.ts';
import { readLines } from './support/data.ts';

interface Passage {
  title: string;
  text: string;
}

/** Its question names an earlier hop's answer as `#1`. */
interface Hop extends Passage {
  question: string;
  answer: string;
}

const QUESTIONS = 150;
const RESULTS = 10;
const SNIPPET_CHARS = 200;
const FINISHED = 'Done.';

const phraseOf = (text: string) => ` ${words(text).join(' ')} `;

/** BM25 over the corpus. A result shows its passage's opening, and its page has all of it. */
function webOf(corpus: Passage[]): SearchBehaviour {
  const db = new DatabaseSync(':memory:');
  db.exec("CREATE VIRTUAL TABLE passages USING fts5(title, text, tokenize = 'porter unicode61'); BEGIN");
  const insert = db.prepare('INSERT INTO passages (rowid, title, text) VALUES (?, ?, ?)');
  for (const [id, { title, text }] of corpus.entries()) insert.run(id, title, text);
  db.exec('COMMIT');
  const best = db.prepare(`SELECT rowid AS id, title, text FROM passages(?) ORDER BY rank LIMIT ${RESULTS}`);
  return {
    results(query) {
      const match = words(query).flatMap((word) => (isStopWord(word) ? [] : `"${word.replaceAll('"', '')}"`));
      const rows = best.all(match.join(' OR ') || '""') as unknown as (Passage & { id: number })[];
      return rows.map(({ id, title, text }) => ({ url: `/${id}`, title, content: shorten(text, SNIPPET_CHARS) }));
    },
    pages(path) {
      const passage = corpus[Number(path.slice(1))];
      return passage && articlePage(passage.title, passage.text);
    },
  };
}

/** Only the sources count: the question and the model's own queries are no evidence. */
function holderOf({ prompt }: Pick<ModelRequest, 'prompt'>): (hop?: Hop) => boolean {
  const evidence = phraseOf(
    (prompt.match(/<sources>[^]*?<\/sources>/g) ?? []).join('\n').replace(/^\[\d+\]|\(127\.0\.0\.1\)/gm, ''),
  );
  return (hop) => hop !== undefined && evidence.includes(phraseOf(hop.answer));
}

/** Searches for each hop once, as soon as the prompt holds the answers of the hops that it builds on. */
function following(hops: Hop[]): (request: ModelRequest) => Reply {
  const searched = new Set<Hop | undefined>();
  const named = (reference: string) => hops[Number(reference.slice(1)) - 1];
  return (request) => {
    const holds = holderOf(request);
    const isKnown = (reference: string) => searched.has(named(reference)) && holds(named(reference));
    const ready = hops.filter((hop) => !searched.has(hop) && (hop.question.match(/#\d/g) ?? []).every(isKnown));
    if (ready.length === 0 || !request.tools.includes('search')) return FINISHED;
    for (const hop of ready) searched.add(hop);
    const queries = ready.map(({ question }) =>
      question.replace(/#\d/g, (reference) => named(reference)?.answer ?? '').replace(' >> ', ' '),
    );
    return { toolCalls: [{ name: 'search', input: { queries } }] };
  };
}

/** Measures the loop, not a model: the steps are MuSiQue's own, so the planning is perfect. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const { offset = 0, size = QUESTIONS } = options;
  const rows = readLines<{ question: string; steps: Hop[] }>(options, 'web/musique-questions.jsonl.gz').slice(
    offset,
    offset + size,
  );
  await using asking = await startAsking();
  const { model, search, user } = asking;
  search.set(webOf(readLines<Passage>(options, 'web/musique-corpus.jsonl.gz')));

  const outcomes: Record<'quick' | 'deep', { held: boolean; wasSeen: boolean }>[] = [];
  for (const { question, steps } of rows) {
    const outcomeOf = async (depth: string) => {
      model.play({ reply: depth === 'deep' ? following(steps) : FINISHED });
      await user.ask(question, { depth });
      const holders = model.requests.splice(0).map(holderOf);
      return {
        held: steps.every((hop) => holders.at(-1)?.(hop)),
        wasSeen: steps.every((hop) => holders.some((holds) => holds(hop))),
      };
    };
    // Deep goes first, so that the one search finds its pages read already and loses none to its short wait.
    outcomes.push({ deep: await outcomeOf('deep'), quick: await outcomeOf('quick') });
  }
  const [quick, deep] = [percentOf(outcomes, (each) => each.quick.held), percentOf(outcomes, (each) => each.deep.held)];
  return [
    { name: `Every hop’s answer in the prompt after one search, ${rows.length} questions`, value: quick, unit: '%' },
    { name: 'In the final prompt of deep research', value: deep, unit: '%' },
    { name: 'In some prompt of deep research', value: percentOf(outcomes, (each) => each.deep.wasSeen), unit: '%' },
    { name: 'Deep research over one search', value: deep / quick, unit: 'times', target: 2, atLeast: true },
  ];
}
