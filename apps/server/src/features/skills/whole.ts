import PQueue from 'p-queue';
import { PromptTooLong, TokenLimit } from '../../engine/model/answer-model.ts';
import { AnswerFailure } from '../../engine/writing.ts';
import { resultSoFar } from './delimiter.ts';
import type { Job } from './job.ts';
import { partsOf } from './parts.ts';
import { frameTokensOf, promptFor } from './prompt.ts';
import { charsWithin, tokensIn } from './size.ts';
import { persistently, SMALLEST_PART_TOKENS, writeAfter, type Work } from './work.ts';

/** More would not end within an answer's time. */
const MOST_PARTS = { slow: 20, fast: 400 };
const PARTS_AT_ONCE = 4;
const NOTE_TOKENS = { least: 250, most: 1_000 };
const TOKENS_PER_WORD = 2.5;

/** Notes on each part of a text that the model cannot read at once, so that none of it is ignored. */
async function notesOn(work: Work, { instruction, reminder }: Job, text: string, room: number): Promise<string> {
  const { model, emit } = work;
  const parts = partsOf(text, room);
  if (parts.length > MOST_PARTS[model.isSlow ? 'slow' : 'fast'])
    throw new AnswerFailure('failed', 'That is too long for this server’s model to read in full. Try a part of it.');
  const share = Math.max(room / (parts.length + 1), NOTE_TOKENS.least);
  const size = Math.floor(Math.min(share, NOTE_TOKENS.most, room / 5));
  const job: Job = {
    role: 'You take exact notes, in the language of the text.',
    instruction: `This is one part of a longer text. A writer who sees only the notes on all parts will be told: ${JSON.stringify(instruction)} Note this part’s main points, in ${Math.ceil(size / TOKENS_PER_WORD)} words at most.`,
    reminder,
    temperature: 0,
    size,
  };

  const givenUp = new AbortController();
  const signal = AbortSignal.any([work.signal, givenUp.signal]);
  let read = 0;
  const report = () => emit({ type: 'stage', stage: `Reading part ${read + 1} of ${parts.length}` });

  async function noteOn(part: string): Promise<string> {
    const { prompt, tags } = promptFor(job, part, size);
    let reply = '';
    try {
      for await (const piece of model.text(prompt, signal)) reply += piece;
    } catch (error) {
      if (!(error instanceof TokenLimit)) throw error;
    }
    if (++read < parts.length) report();
    // Each round must shorten the text, however the model counts its tokens.
    const note = resultSoFar(reply, tags);
    return note.slice(0, charsWithin(note, room / 3));
  }

  report();
  const queue = new PQueue({ concurrency: model.isSlow ? 1 : PARTS_AT_ONCE });
  const taking = parts.map(
    (part) => () =>
      persistently(
        { ...work, signal },
        () => noteOn(part.text),
        () => true,
      ),
  );
  try {
    return (await queue.addAll(taking)).join('\n\n');
  } finally {
    queue.clear();
    givenUp.abort();
  }
}

/** Writes one new text about the whole of the user's, after `before`. */
export async function writeAbout(
  work: Work,
  job: Job & { size: number },
  text: string,
  before: string,
  context = work.model.contextTokens,
): Promise<void> {
  const maxTokens = Math.min(job.size, Math.floor(context / 3));
  const room = Math.max(SMALLEST_PART_TOKENS, context - maxTokens - frameTokensOf(job));
  work.page.show(before);
  try {
    let material = text;
    while (tokensIn(material) > room) material = await notesOn(work, job, material, room);
    work.page.show(before + (await writeAfter(work, before, job, material, maxTokens)));
  } catch (error) {
    if (!(error instanceof PromptTooLong) || room === SMALLEST_PART_TOKENS) throw error;
    await writeAbout(work, job, text, before, context / 2);
  }
}
