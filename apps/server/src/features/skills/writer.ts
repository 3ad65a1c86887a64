import { writeIdeas, type Notice } from '@visual-ai-answer/contract';
import { PromptTooLong, TokenLimit, type AnswerModel } from '../../engine/model/answer-model.ts';
import { modelFailed } from '../../engine/model/text-model.ts';
import { DAY } from '../../base/time.ts';
import { AnswerFailure, type Writer, type Writing } from '../../engine/writing.ts';
import { jobOf, promptFor, type Job } from './job.ts';
import { openPage, type Page } from './page.ts';
import { cutLine, cutPart, tokensIn } from './parts.ts';
import { dropsContent, isUntranslated, resultOf, review } from './review.ts';

const CACHED_MS = 7 * DAY;
/** The role, the rules, the example and the chat template. */
const FRAME_TOKENS = 300;
/** A translation can take several times the tokens of its source, in scripts that a model spells out. */
const GROWTH = 3.5;
/** A model that fails on a part this small will not do better on half of it. */
const SMALLEST_PART_TOKENS = 150;

const NO_MODEL = 'Writing skills need a language model, and this server has none yet. One may still be downloading.';

interface Work extends Writing {
  model: AnswerModel;
  job: Job;
  page: Page;
}

const outOfRoom = (error: unknown) => error instanceof TokenLimit || error instanceof PromptTooLong;

/**
 * Goes through a text in parts that the model can return whole. A part that comes back short is done again in halves,
 * and at last a line at a time. Gives the reason if the result is still not whole.
 */
async function follow({ model, job, page, signal }: Work, text: string): Promise<Notice | undefined> {
  const room = model.contextTokens - FRAME_TOKENS;
  let partTokens = room / (1 + GROWTH);
  let cut = cutPart;
  let flaw: Notice | undefined;
  for (let remaining = text; remaining;) {
    const { part, gap, rest } = cut(remaining, partTokens);
    const size = tokensIn(part);
    const canHalve = size > SMALLEST_PART_TOKENS;
    const before = page.text;
    const prompt = promptFor(job, part, Math.min(room - size, Math.ceil(size * GROWTH) + 300));
    const result = await page.stream(model.text(prompt, signal), part).then(
      (reply) => resultOf(job, reply, part),
      (error: unknown) => (canHalve && outOfRoom(error) ? '' : Promise.reject(error)),
    );
    const short = !result || (job.skill.size === 'line by line' && dropsContent(part, result));
    if (short && (canHalve || part.includes('\n'))) {
      if (canHalve) partTokens = size / 2;
      else cut = cutLine;
      page.show(before);
      continue;
    }
    if (short) flaw = { code: 'content_missing', message: 'The model left out part of your text.' };
    else if (isUntranslated(job, part, result)) {
      flaw ??= { code: 'untranslated', message: `Text came back unchanged. Is it already in ${job.language}?` };
    }
    page.show(before + result + gap);
    remaining = rest;
  }
  return flaw;
}

/** Shortens a text that the model cannot read at once, a part at a time, so that no part of it is ignored. */
async function condense({ model, job, emit, signal }: Work, text: string, room: number): Promise<string> {
  emit({ type: 'stage', stage: 'Reading your text' });
  const noteTokens = Math.floor(room / (Math.ceil(tokensIn(text) / room) + 1));
  const instruction = `Shorten this text to its main points, in ${Math.ceil(noteTokens / 3)} words at most.`;
  const role = 'You take exact notes, in the language of the text.';
  const skill = { ...job.skill, role, example: undefined, temperature: 0 };
  let notes = '';
  for (let remaining = text; remaining; notes += '\n\n') {
    const { part, rest } = cutPart(remaining, room);
    try {
      const prompt = promptFor({ ...job, skill, instruction }, part, noteTokens);
      for await (const piece of model.text(prompt, signal)) notes += piece;
    } catch (error) {
      if (!(error instanceof TokenLimit)) throw error;
    }
    remaining = rest;
  }
  return notes.trim();
}

/** Writes one new text about the whole of the user's. */
async function compose(work: Work, text: string, resultTokens: number, context = work.model.contextTokens) {
  const { model, job, page, signal } = work;
  const maxTokens = Math.min(resultTokens, Math.floor(context / 3));
  const room = Math.max(SMALLEST_PART_TOKENS, context - maxTokens - FRAME_TOKENS - tokensIn(job.instruction));
  const before = job.earlierIdeas.length > 0 ? `${writeIdeas(job.earlierIdeas)}\n` : '';
  page.show(before);
  try {
    const material = tokensIn(text) > room ? await condense(work, text, room) : text;
    const reply = await page.stream(model.text(promptFor(job, material, maxTokens), signal), text);
    page.show(before + resultOf(job, reply, text));
  } catch (error) {
    if (!(error instanceof PromptTooLong) || room === SMALLEST_PART_TOKENS) throw error;
    await compose(work, text, resultTokens, context / 2);
  }
}

export function skillWriter({ model }: { model: AnswerModel }): Writer<'skill'> {
  return {
    vet: (request) => void jobOf(request),
    async write(request, writing) {
      if (!model.ready) throw new AnswerFailure('failed', NO_MODEL);
      const job = jobOf(request);
      const page = openPage(writing.emit);
      const work = { ...writing, model, job, page };
      const text = request.text.trim();
      const { size } = job.skill;

      let flaw: Notice | undefined;
      try {
        if (typeof size === 'number') await compose(work, text, size);
        else flaw = await follow(work, text);
      } catch (error) {
        const afterFirstWord = error instanceof AnswerFailure && error.code === 'failed' && page.text !== '';
        if (afterFirstWord) return { status: 'incomplete' };
        throw error;
      }
      if (!page.text.trim()) throw modelFailed();

      const { payload, notice } = review(job, request.text, page.text);
      page.replace(payload);
      if (flaw) {
        writing.emit({ type: 'notice', ...flaw });
        return { status: 'incomplete' };
      }
      if (notice) writing.emit({ type: 'notice', ...notice });
      return { status: 'complete', expiresAt: new Date(writing.now.getTime() + CACHED_MS) };
    },
  };
}
