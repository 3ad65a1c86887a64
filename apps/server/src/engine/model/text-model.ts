import { CutOff } from '../../base/wait.ts';
import { AnswerFailure } from '../writing.ts';
import {
  BrokenStream,
  TokenLimit,
  ToolsRefused,
  type AnswerModel,
  type ModelPlatform,
  type Prompt,
  type ToolCall,
} from './answer-model.ts';
import { ControlTokenFilter } from './control-tokens.ts';
import { loopWatch } from './repetition.ts';
import { traitsOf, type ModelFacts } from './traits.ts';
import { hasPictures, withoutPictures } from './unseen-pictures.ts';

type Pieces = AsyncIterable<string | ToolCall>;

export interface RawModel {
  isReady: () => boolean;
  known: AnswerModel['known'];
  facts: () => ModelFacts;
  /**
   * Ends normally only when the model finished, and throws once `signal` aborts.
   * An empty piece says that the model is reading, thinking or writing a tool call, which is no stall.
   */
  complete: (prompt: Prompt, signal: AbortSignal) => Pieces;
}

/** Reasoning in the text counts too. */
const MAX_REPLY_CHARS = 64_000;
/** A model that starts silently has this many times `MODEL_STALL_MS` for its first piece. */
const SILENT_START_FACTOR = 15;

export const modelBusy = () => new AnswerFailure('busy', 'The model is busy. Try again in a moment.');
export const modelFailed = () => new AnswerFailure('failed', 'The model gave no answer. Try again.');

/** The model's pieces, or `busy` once it has been silent for too long. */
async function* timely(raw: RawModel, { config, log }: ModelPlatform, prompt: Prompt, signal: AbortSignal): Pieces {
  using stalled = new CutOff(signal);
  let extensions = SILENT_START_FACTOR;
  const timer = setTimeout(() => {
    if (--extensions > 0 && raw.facts().startsSilently) timer.refresh();
    else stalled.abort();
  }, config.MODEL_STALL_MS);
  try {
    for await (const piece of raw.complete(prompt, stalled.signal)) {
      if (typeof piece !== 'string' || !/^\s+$/.test(piece)) {
        extensions = 0;
        timer.refresh();
      }
      yield piece;
    }
  } catch (error) {
    if (signal.aborted || !stalled.signal.aborted) throw error;
    log.error('The model was silent for too long. If it is only slow, raise MODEL_STALL_MS.');
    throw modelBusy();
  } finally {
    clearTimeout(timer);
  }
}

/** Only what is for the reader, up to the limits of size and repetition. */
async function* cleaned(pieces: Pieces, prompt: Prompt, isSmall: boolean): Pieces {
  const isInPrompt = (text: string) => prompt.messages.some(({ content }) => content.includes(text));
  const filter = new ControlTokenFilter(isInPrompt);
  const loops = loopWatch(isInPrompt, isSmall);
  let hasWords = false;
  let hasCalls = false;
  let size = 0;

  function* shown(passed: string) {
    const text = hasWords ? passed : passed.trimStart();
    if (!text) return;
    hasWords = true;
    yield text;
    if (loops(text)) throw new TokenLimit('The model repeated itself');
  }

  for await (const piece of pieces) {
    if (typeof piece !== 'string') {
      hasCalls = true;
      yield piece;
      continue;
    }
    // The limits hold however much arrives at once.
    for (const part of piece.match(/[^]{1,200}/gu) ?? []) {
      size += part.length;
      if (size > MAX_REPLY_CHARS) throw new BrokenStream('The reply is too long');
      yield* shown(filter.pass(part));
    }
  }
  yield* shown(filter.pass('', true));
  if (hasWords || hasCalls) return;
  throw filter.hidToolCall && prompt.tools?.length ? new ToolsRefused() : new BrokenStream('The reply has no words');
}

/** Gives a raw model the traits, the two streams and the guarantees of `AnswerModel`. */
export function textModel(raw: RawModel, platform: ModelPlatform): AnswerModel {
  const traits = () => traitsOf(raw.facts(), platform.config);

  async function* reply(given: Prompt, signal: AbortSignal): Pieces {
    const { callsTools, sees, isSmall } = traits();
    if (given.tools?.length && !callsTools) throw new ToolsRefused();
    if (!sees && given.messages.some(hasPictures)) given.onPicturesUnseen?.();
    const prompt = sees ? given : { ...given, messages: withoutPictures(given.messages) };
    let started = false;
    try {
      for await (const piece of cleaned(timely(raw, platform, prompt, signal), prompt, isSmall)) {
        started = true;
        yield piece;
      }
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof AnswerFailure && (error.code === 'busy' || !started)) throw error;
      if (error instanceof ToolsRefused && !started) throw error;
      // Only our own messages are logged: a library's may quote the reply.
      const broken = error instanceof BrokenStream ? error : new BrokenStream('The reply broke off');
      platform.log.warn({ reason: broken.message }, 'The model’s reply was not whole');
      throw started ? broken : modelFailed();
    }
  }

  async function* text(prompt: Prompt, signal: AbortSignal): AsyncIterable<string> {
    let hasWords = false;
    for await (const piece of reply({ ...prompt, tools: undefined }, signal)) {
      if (typeof piece !== 'string') continue;
      hasWords = true;
      yield piece;
    }
    if (!hasWords) throw modelFailed();
  }

  return {
    get ready() {
      return raw.isReady();
    },
    get contextTokens() {
      return traits().contextTokens;
    },
    get evidenceChars() {
      return traits().evidenceChars;
    },
    get isSlow() {
      return traits().isSlow;
    },
    get isSmall() {
      return traits().isSmall;
    },
    get callsTools() {
      return traits().callsTools;
    },
    get sees() {
      return traits().sees;
    },
    known: raw.known,
    reply,
    text,
  };
}
