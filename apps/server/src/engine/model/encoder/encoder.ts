import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { MINUTE, SECOND } from '../../../base/time.ts';
import type { AnswerModel, ModelPlatform } from '../answer-model.ts';
import { downloadFromHub, hubPath } from '../hub/download.ts';
import { publishedFiles } from './convert.ts';

/** MIT licence, about 100 languages. The heads are fitted to this model's vectors. */
export const ENCODER_REPO = 'intfloat/multilingual-e5-base';
export const encoderFile = { repo: ENCODER_REPO, file: 'encoder-q8.gguf' };

const WAIT_MS = 3 * SECOND;
const MOST_WAITING = 20;
const MOST_CHARS = 1000;
const RESTART_MS = MINUTE;

/** A sentence encoder. It tells what a text is about where the language model is too small to, or missing. */
export interface Encoder {
  /** Settles once it runs, or it is clear that it will not. */
  readonly known: Promise<unknown>;
  /** A vector of length 1. Nothing while the encoder does not run, or has too much to do. */
  embed: (text: string) => Promise<number[] | undefined>;
}

/** A capable endpoint understands a text better, so then the encoder is not worth its memory. */
async function isWanted(platform: ModelPlatform, model: Pick<AnswerModel, 'known' | 'isSmall'>): Promise<boolean> {
  const { MODEL_ENCODER, MODEL_URL, MODEL_REPLAY, PUBLIC_SOURCES } = platform.config;
  if (MODEL_ENCODER) return MODEL_ENCODER === 'on';
  if (MODEL_REPLAY || (PUBLIC_SOURCES === 'off' && !existsSync(hubPath(encoderFile, platform)))) return false;
  if (MODEL_URL) await model.known;
  return !MODEL_URL || Boolean(model.isSmall);
}

/** The process's next vector, or nothing once it has ended. */
async function nextVector(child: ChildProcess): Promise<number[] | undefined> {
  const settled = new AbortController();
  const [first] = await Promise.race(['message', 'exit'].map((event) => once(child, event, settled))).catch(() => []);
  settled.abort();
  return Array.isArray(first) ? (first as number[]) : undefined;
}

export function createEncoder(platform: ModelPlatform, model: Pick<AnswerModel, 'known' | 'isSmall'>): Encoder {
  const { log } = platform;
  const path = hubPath(encoderFile, platform);
  const closing = new AbortController();
  const queue = new PQueue({ concurrency: 1 });
  let running: ChildProcess | undefined;

  async function start(): Promise<void> {
    const { signal } = closing;
    if (!existsSync(path))
      for (const file of publishedFiles) await downloadFromHub({ repo: ENCODER_REPO, file }, platform, signal);
    const child = fork(join(import.meta.dirname, 'embedding.ts'), [path], {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      signal,
      killSignal: 'SIGKILL',
    }).on('error', () => undefined);
    if (!(await nextVector(child))) throw new Error('Its process ended, which is most often a lack of memory or disk.');
    running = child;
    log.info({ encoderPid: child.pid }, 'The encoder is loaded');
    child.once('exit', () => {
      running = undefined;
      if (!signal.aborted) log.error('The encoder’s process ended. It starts again in a minute.');
      sleep(RESTART_MS, undefined, { signal, ref: false }).then(start).catch(complain);
    });
  }

  function complain({ message }: Error): void {
    if (!closing.signal.aborted)
      log.error(`The encoder does not run, so indirect calls for help and terse doses may be missed. ${message}`);
  }

  async function ask(text: string): Promise<number[] | undefined> {
    const child = running;
    child?.send(text.slice(0, MOST_CHARS), () => undefined);
    return child && nextVector(child);
  }

  platform.onClose(() => closing.abort());
  return {
    known: isWanted(platform, model)
      .then((wanted) => (wanted ? start() : undefined))
      .catch(complain),
    async embed(text) {
      if (!running || queue.size >= MOST_WAITING) return undefined;
      return Promise.race([queue.add(() => ask(text)), sleep(WAIT_MS, undefined, { ref: false })]);
    },
  };
}
