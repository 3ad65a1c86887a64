import { AnswerFailure } from '../writing.ts';
import { BrokenStream, TokenLimit, type AnswerModel, type Prompt } from './answer-model.ts';
import { withoutControlTokens } from './control-tokens.ts';
import { loopWatch } from './repetition.ts';

/**
 * A model's raw reply. It ends normally only when the model finished, and throws once `signal` aborts.
 * An empty piece says that the model is still reading the prompt, which is no stall.
 */
export type Completion = (prompt: Prompt, signal: AbortSignal) => AsyncIterable<string>;

const MAX_REPLY_CHARS = 64_000;

export const modelBusy = () => new AnswerFailure('busy', 'The model is busy. Try again in a moment.');
export const modelFailed = () => new AnswerFailure('failed', 'The model gave no answer. Try again.');

async function* guarded(complete: Completion, stallMs: number, prompt: Prompt, signal: AbortSignal) {
  const stalled = new AbortController();
  const stallTimer = setTimeout(() => stalled.abort(), stallMs);
  const clean = withoutControlTokens();
  const loops = loopWatch(prompt.messages.at(-1)?.content ?? '');
  let started = false;
  let size = 0;

  function* visible(cleaned: string) {
    const text = started ? cleaned : cleaned.trimStart();
    if (!text) return;
    started = true;
    if (/\S/.test(text)) stallTimer.refresh();
    yield text;
    if (loops(text)) throw new TokenLimit('The model repeated itself');
  }

  try {
    for await (const piece of complete(prompt, AbortSignal.any([signal, stalled.signal]))) {
      if (piece === '') stallTimer.refresh();
      // The limits hold however much arrives at once.
      for (const part of piece.match(/[^]{1,200}/gu) ?? []) {
        size += part.length;
        if (size > MAX_REPLY_CHARS) throw new BrokenStream('The reply is too long');
        yield* visible(clean(part));
      }
    }
    yield* visible(clean('', true));
  } catch (error) {
    signal.throwIfAborted();
    if (stalled.signal.aborted) throw modelBusy();
    if (error instanceof AnswerFailure && (error.code === 'busy' || !started)) throw error;
    if (!started) throw modelFailed();
    throw error instanceof BrokenStream ? error : new BrokenStream('The reply broke off');
  } finally {
    clearTimeout(stallTimer);
  }
  if (!started) throw modelFailed();
}

/** Gives a model that writes text the two streams, and the guarantees, of `AnswerModel`. */
export function textModel(complete: Completion, stallMs: number): Pick<AnswerModel, 'text' | 'reply'> {
  const text: AnswerModel['text'] = (prompt, signal) => guarded(complete, stallMs, prompt, signal);
  return { text, reply: text };
}

/** The evidence that fits beside the instructions, a short thread and the reply, at three characters a token. */
export function evidenceCharsFor(contextTokens: number): number {
  return Math.min(5_500, Math.floor(contextTokens * 0.45 * 3));
}
