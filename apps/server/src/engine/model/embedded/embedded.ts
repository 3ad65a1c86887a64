import { EventEmitter, on } from 'node:events';
import { basename, join } from 'node:path';
import PQueue from 'p-queue';
import {
  BrokenStream,
  PromptTooLong,
  TokenLimit,
  type AnswerModel,
  type ModelPlatform,
  type Prompt,
} from '../answer-model.ts';
import { evidenceCharsFor, modelBusy, textModel } from '../text-model.ts';
import type { Ending } from './messages.ts';
import { locateModel } from './model-file.ts';
import { startModelProcess, type ModelProcess } from './model-process.ts';

const CONTEXT_TOKENS = 4_096;
const MAX_WAITING = 4;
/** Evidence is cut to what this machine reads in that time, but never below two or three passages. */
const READING_SECONDS = 4;
const LEAST_EVIDENCE_CHARS = 1_500;
const WITHOUT_MODEL =
  'Answers are quoted passages until there is a model: set MODEL_FILE to a GGUF file, or MODEL_URL.';

/** A GGUF model that the server runs itself, one reply at a time. */
export function embeddedModel(name: string, platform: ModelPlatform): AnswerModel {
  const { config, log } = platform;
  const contextTokens = config.MODEL_CONTEXT_TOKENS ?? CONTEXT_TOKENS;
  const promptsFolder = join(config.DATA_DIR, 'models', 'saved-prompts');
  const closing = new AbortController();
  const queue = new PQueue({ concurrency: 1 });
  let path: string | undefined;
  let running: ModelProcess | undefined;
  let charsPerSecond = 0;
  let inLine = 0;

  function start(modelPath: string): ModelProcess {
    closing.signal.throwIfAborted();
    const started = startModelProcess({ modelPath, contextTokens, promptsFolder }, (speed) => {
      charsPerSecond = charsPerSecond ? (charsPerSecond + speed) / 2 : speed;
    });
    path = modelPath;
    running = started;
    void started.loadFailure.then(async (failure) => {
      if (closing.signal.aborted) return;
      if (failure) {
        path = undefined;
        started.kill();
        return log.error(`${basename(modelPath)} could not be loaded. ${failure} ${WITHOUT_MODEL}`);
      }
      log.info({ modelPid: started.pid }, `${basename(modelPath)} is loaded`);
      await started.exited;
      running = undefined;
      if (!closing.signal.aborted) log.error('The model’s process ended. The next question starts it again.');
    });
    return started;
  }

  async function write(prompt: Prompt, onPiece: (text: string) => void, signal: AbortSignal): Promise<Ending> {
    if (!path || signal.aborted) return 'broken';
    const model = running ?? start(path);
    return (await model.loadFailure) ? 'broken' : model.write(prompt, onPiece, signal);
  }

  async function* complete(prompt: Prompt, signal: AbortSignal) {
    if (inLine > MAX_WAITING) throw modelBusy();
    const left = new AbortController();
    const reply = new EventEmitter();
    const pieces = on(reply, 'piece', { signal, close: ['end'] });
    const ended = queue
      .add(() => write(prompt, (text) => reply.emit('piece', text), AbortSignal.any([signal, left.signal])))
      .catch(() => 'broken')
      .finally(() => reply.emit('end'));
    inLine++;
    try {
      for await (const [text] of pieces) yield text as string;
      const ending = await ended;
      if (ending === 'prompt-too-long') throw new PromptTooLong();
      if (ending === 'token-limit') throw new TokenLimit();
      if (ending !== 'finished') throw new BrokenStream('The model did not finish');
    } finally {
      inLine--;
      left.abort();
    }
  }

  const located = locateModel(name, platform);
  if (typeof located === 'string') start(located);
  else {
    located(closing.signal)
      .then(start)
      .catch((error: Error) => {
        if (!closing.signal.aborted) log.error(`The model was not downloaded. ${error.message} ${WITHOUT_MODEL}`);
      });
  }
  platform.onClose(() => {
    closing.abort();
    running?.kill();
    return running?.exited;
  });

  return {
    get ready() {
      return path !== undefined;
    },
    contextTokens,
    isSlow: true,
    get evidenceChars() {
      const readable = Math.max(LEAST_EVIDENCE_CHARS, Math.round(charsPerSecond * READING_SECONDS));
      return Math.min(readable, evidenceCharsFor(contextTokens));
    },
    ...textModel(complete, config.MODEL_STALL_MS),
  };
}
