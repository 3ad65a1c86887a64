import type { Notice } from '@visual-ai-answer/contract';
import { onOneLine, shorten } from '../../base/language/sentences.ts';
import { flawOf, pairedLines, type Flaw } from './flaws.ts';
import { loosened, type Job } from './job.ts';
import { halvesOf, partsOf, type Part } from './parts.ts';
import { frameTokensOf } from './prompt.ts';
import { lengthOf, tokensIn } from './size.ts';
import { isOutOfRoom, MOST_REPLY_TOKENS, persistently, SMALLEST_PART_TOKENS, writeAfter, type Work } from './work.ts';

/** A result may be longer than its text, and a model may spell out a script that it knows little of. */
const SPARE_TOKENS_PER_LETTER = 0.35;
const SPARE_TOKENS = 200;
const QUOTED_CHARS = 40;

interface Task extends Part {
  /** Set when an earlier reply had this part right. */
  result?: string;
  isLastTry?: boolean;
}

/** The most tokens that a result should take. A language's own name shows what its script costs. */
function replyTokensFor({ language }: Job, text: string): number {
  const sample = language?.own ?? text;
  return Math.ceil(lengthOf(text) * (tokensIn(sample) / lengthOf(sample) + SPARE_TOKENS_PER_LETTER));
}

/** Parts that fit the model's context together with their results. */
export function partsFor(job: Job, text: string, contextTokens: number): Part[] {
  const room = contextTokens - frameTokensOf(job) - SPARE_TOKENS;
  const growth = replyTokensFor(job, text) / tokensIn(text);
  const fitting = Math.min(room / (1 + growth), (MOST_REPLY_TOKENS - SPARE_TOKENS) / growth);
  return partsOf(text, Math.max(SMALLEST_PART_TOKENS, fitting));
}

const isLong = (text: string) => tokensIn(text) > SMALLEST_PART_TOKENS;

/** What to do in place of a part that came back flawed: its bad lines, or its halves, or itself once more. */
function redoOf(job: Job, { text, gap, isLastTry }: Task, result: string): Task[] {
  const lines = text.includes('\n') ? pairedLines(text, result) : undefined;
  const mended = lines?.map((line) => (flawOf(job, line.text, line.result) ? { ...line, result: undefined } : line));
  const canHalve = text.includes('\n') || (isLong(text) && /[.!?।؟]\s|[。！？].|^[^.]*$/.test(text));
  const tasks = mended?.some((line) => !line.result) ? mended : canHalve ? halvesOf(text) : undefined;
  if (!tasks) return isLastTry ? [] : [{ text, gap, isLastTry: true }];
  return tasks.map((task, at) => (at === tasks.length - 1 ? { ...task, gap } : task));
}

const quoted = (text: string) => `“${shorten(onOneLine(text), QUOTED_CHARS)}”`;

function noticeOf([first, ...others]: { flaw: Flaw; text: string }[]): Notice | undefined {
  if (!first) return undefined;
  const what = first.flaw === 'untranslated' ? 'did not translate' : 'left out some of';
  const more = others.length > 0 ? `, and failed on ${others.length} more` : '';
  return { code: first.flaw, message: `The model ${what} the passage ${quoted(first.text)}${more}.` };
}

/**
 * Goes through a text from start to end, in parts that the model can return whole, and redoes what comes back flawed.
 * Gives the reason if the result is still not whole.
 */
export async function follow(work: Work, job: Job, text: string, before = ''): Promise<Notice | undefined> {
  const { model, page, emit } = work;
  const room = model.contextTokens - frameTokensOf(job);
  const tasks: Task[] = partsFor(job, text, model.contextTokens);
  const failed: Parameters<typeof noticeOf>[0] = [];
  let done = before;

  async function resultFor({ text: part, isLastTry }: Task): Promise<string> {
    const wanted = job.size === 'freely' && !model.isSmall ? Infinity : replyTokensFor(job, part) + SPARE_TOKENS;
    const maxTokens = Math.max(SPARE_TOKENS, Math.min(room - tokensIn(part), wanted, MOST_REPLY_TOKENS));
    const attempt = () => writeAfter(work, done, isLastTry ? loosened(job) : job, part, maxTokens);
    try {
      // While there is little to lose, the user is told at once.
      return await persistently(work, attempt, () => page.text !== '' && isLong(text));
    } catch (error) {
      if (isOutOfRoom(error) && isLong(part)) return '';
      if (done !== before)
        emit({
          type: 'notice',
          code: 'content_missing',
          message: `It stops short: your text is not done from ${quoted(part)} on.`,
        });
      throw error;
    }
  }

  for (let task = tasks.shift(); task; task = tasks.shift()) {
    const result = task.result ?? (await resultFor(task));
    const flaw = flawOf(job, task.text, result);
    const redo = flaw ? redoOf(job, task, result) : [];
    tasks.unshift(...redo);
    if (redo.length > 0) continue;
    if (flaw) failed.push({ flaw, text: task.text });
    done += (result || task.text) + task.gap;
    page.show(done);
  }
  return noticeOf(failed);
}
