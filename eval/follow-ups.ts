import { understand } from '../apps/server/src/engine/retrieve/question/understand.ts';
import type { Inquiry } from '../apps/server/src/engine/retrieve/types.ts';
import { terms } from '../apps/server/src/base/language/words.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { halves, readLines, readText } from './support/data.ts';

interface FollowUp extends Pick<Inquiry, 'text' | 'earlier'> {
  /** As a person rewrote it to stand alone. */
  rewrite: string;
}

const half = process.env.HALF === 'tuning' ? 'tuning' : 'reported';
const percent = (part: number, whole: number) => ({ value: (100 * part) / whole, unit: '%' });

function addedTo(text: string, rewritten: string): Set<string> {
  return new Set(terms(rewritten)).difference(new Set(terms(text)));
}

const ourAdditions = (inquiry: Pick<Inquiry, 'text' | 'earlier'>) =>
  addedTo(inquiry.text, understand(inquiry, new Date()).text);

/** Whole conversations go to one half. The article's title stands for the first question. */
function canard(options: RunOptions): FollowUp[] {
  type Row = { History: string[]; Question: string; Rewrite: string; QuAC_dialog_id: string };
  const rows = JSON.parse(readText(options, 'knowledge/questions/canard-dev.json.gz')) as Row[];
  const dialogues = [...Map.groupBy(rows, (row) => row.QuAC_dialog_id).values()];
  const turnsAsked = halves(dialogues)[half].flat();
  return turnsAsked.map(({ History: [title = '', , ...turns], Question: text, Rewrite: rewrite }) => {
    const pairs = turns.flatMap((question, at) => (at % 2 === 0 ? [{ question, answer: turns[at + 1] ?? '' }] : []));
    return { text, rewrite, earlier: [{ question: title, answer: '' }, ...pairs] };
  });
}

/** The set has no answers, though some of its follow-ups refer to one. */
function cast(options: RunOptions): FollowUp[] {
  type Conversation = { turn: { raw_utterance: string; manual_rewritten_utterance: string }[] };
  const conversations = JSON.parse(readText(options, 'knowledge/questions/trec-cast-2020.json')) as Conversation[];
  return halves(conversations)[half].flatMap(({ turn: turns }) =>
    turns.slice(1).map((turn, at) => ({
      text: turn.raw_utterance,
      rewrite: turn.manual_rewritten_utterance,
      earlier: turns.slice(0, at + 1).map(({ raw_utterance: question }) => ({ question, answer: '' })),
    })),
  );
}

function score(name: string, followUps: FollowUp[]): Figure[] {
  const rows = followUps.map((each) => ({ theirs: addedTo(each.text, each.rewrite), ours: ourAdditions(each) }));
  const total = (sizeOf: (row: (typeof rows)[number]) => number) => rows.reduce((sum, row) => sum + sizeOf(row), 0);
  const shared = total(({ theirs, ours }) => ours.intersection(theirs).size);
  const helped = total(({ theirs, ours }) => Number(!ours.isDisjointFrom(theirs)));
  return [
    {
      name: `${name}: recall of the terms that people added`,
      ...percent(
        shared,
        total(({ theirs }) => theirs.size),
      ),
    },
    {
      name: `${name}: precision of the terms that we add`,
      ...percent(
        shared,
        total(({ ours }) => ours.size),
      ),
    },
    {
      name: `${name}: rewritten follow-ups that get a right term`,
      ...percent(
        helped,
        total(({ theirs }) => Number(theirs.size > 0)),
      ),
    },
  ];
}

/** Each real search is asked after an unrelated one. */
function changesOfSubject(options: RunOptions): Figure {
  const rows = halves(
    readLines<{ question: string; answer: string[] }>(options, 'knowledge/questions/nq-open-dev.jsonl'),
  )[half];
  const untouched = rows.filter(({ question: text }, at) => {
    const { question = '', answer = [] } = rows.at(at - 1) ?? {};
    const alone = ourAdditions({ text, earlier: [] });
    return ourAdditions({ text, earlier: [{ question, answer: answer.join() }] }).size <= alone.size;
  });
  return { name: 'NQ-open: changes of subject that are left alone', ...percent(untouched.length, rows.length) };
}

/** HALF=tuning scores the half that the rules may be mended on. */
export function run(options: RunOptions): Promise<Figure[]> {
  return Promise.resolve([
    ...score('CANARD', canard(options)),
    ...score('TREC CAsT', cast(options)),
    changesOfSubject(options),
  ]);
}
