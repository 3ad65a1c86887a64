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
  type ToolCall,
} from '../answer-model.ts';
import { ReadingSpeed } from '../reading-speed.ts';
import { modelBusy, textModel } from '../text-model.ts';
import { thisMachine } from './default-model.ts';
import type { Ending, LoadedModel } from './messages.ts';
import { locateModel } from './model-file.ts';
import { startModelProcess, type ModelProcess, type OnPiece } from './model-process.ts';

const MAX_WAITING = 4;
/** Until a model has loaded, it gets prompts that any model can take. */
const NOT_YET_LOADED: LoadedModel = { contextTokens: 4_096, parameters: 0, gpu: false };
const WITHOUT_MODEL =
  'Questions get only search results until there is a model: set MODEL_FILE to a GGUF file, or MODEL_URL.';

/** A GGUF model that the server runs itself, one reply at a time. */
export function embeddedModel(name: string, platform: ModelPlatform): AnswerModel {
  const { config, log } = platform;
  const promptsFolder = join(config.DATA_DIR, 'models', 'saved-prompts');
  const closing = new AbortController();
  const queue = new PQueue({ concurrency: 1 });
  const speed = new ReadingSpeed();
  let path: string | undefined;
  let running: ModelProcess | undefined;
  let loaded = NOT_YET_LOADED;
  let inLine = 0;

  function start(modelPath: string): ModelProcess {
    closing.signal.throwIfAborted();
    const started = startModelProcess({ modelPath, promptsFolder, contextTokens: config.MODEL_CONTEXT_TOKENS }, speed);
    path = modelPath;
    running = started;
    void started.loading.then(async (outcome) => {
      if (closing.signal.aborted) return;
      if (outcome.type === 'unusable') {
        path = undefined;
        started.kill();
        return log.error(`${basename(modelPath)} could not be loaded. ${outcome.reason} ${WITHOUT_MODEL}`);
      }
      loaded = outcome.model;
      log.info({ modelPid: started.pid, ...loaded }, `${basename(modelPath)} is loaded`);
      if (!loaded.gpu && thisMachine().hasGpu)
        log.warn('The model does not use this machine’s GPU. See docs/models.md.');
      await started.exited;
      running = undefined;
      if (!closing.signal.aborted) log.error('The model’s process ended. The next question starts it again.');
    });
    return started;
  }

  async function write(prompt: Prompt, onPiece: OnPiece, signal: AbortSignal): Promise<Ending> {
    if (!path || signal.aborted) return 'broken';
    const model = running ?? start(path);
    return (await model.loading).type === 'loaded' ? model.write(prompt, onPiece, signal) : 'broken';
  }

  async function* complete(prompt: Prompt, signal: AbortSignal) {
    if (inLine > MAX_WAITING) throw modelBusy();
    const left = new AbortController();
    const reply = new EventEmitter();
    const pieces = on(reply, 'piece', { signal, close: ['end'] });
    const ended = queue
      .add(() => write(prompt, (piece) => reply.emit('piece', piece), AbortSignal.any([signal, left.signal])))
      .catch(() => 'broken')
      .finally(() => reply.emit('end'));
    inLine++;
    try {
      for await (const [piece] of pieces) yield piece as string | ToolCall;
      const ending = await ended;
      if (ending === 'prompt-too-long') throw new PromptTooLong();
      if (ending === 'token-limit') throw new TokenLimit('The reply reached its cap');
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

  const facts = () => ({ ...loaded, charsPerSecond: speed.charsPerSecond, sees: false, startsSilently: true });
  return textModel({ isReady: () => path !== undefined, known: running?.loading, facts, complete }, platform);
}
