import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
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
const STUCK_MS = 30 * SECOND;
const RESTART_MS = 2 * MINUTE;

/** A sentence encoder. It tells what a text is about where the language model is too small to, or missing. */
export interface Encoder {
  /** Settles once it runs, or it is clear that it will not. */
  readonly known: Promise<unknown>;
  /** A vector of length 1. Nothing while the encoder does not run, or has too much to do. */
  embed: (text: string) => Promise<number[] | undefined>;
}

/** A capable endpoint understands a text better, so then the encoder is not worth its memory. */
function isWanted(platform: ModelPlatform, { isSmall }: Pick<AnswerModel, 'isSmall'>): boolean {
  const { MODEL_ENCODER, MODEL_URL, MODEL_REPLAY, PUBLIC_SOURCES } = platform.config;
  if (MODEL_ENCODER) return MODEL_ENCODER === 'on';
  if (MODEL_REPLAY || (MODEL_URL && !isSmall)) return false;
  return PUBLIC_SOURCES === 'on' || existsSync(hubPath(encoderFile, platform));
}

/** The process's next vector, or nothing once it has ended. */
async function nextVector(child: ChildProcess): Promise<number[] | undefined> {
  const settled = new AbortController();
  const [first] = await Promise.race(['message', 'exit'].map((event) => once(child, event, settled))).catch(() => []);
  settled.abort();
  return Array.isArray(first) ? (first as number[]) : undefined;
}

export function createEncoder(platform: ModelPlatform, model: Pick<AnswerModel, 'known' | 'isSmall'>): Encoder {
  const { log, config } = platform;
  const path = hubPath(encoderFile, platform);
  const closing = new AbortController();
  const { signal } = closing;
  const queue = new PQueue({ concurrency: 1 });
  let running: ChildProcess | undefined;
  let mayStartAt = 0;
  let busySince = Infinity;

  function complain(reason: string): void {
    running = undefined;
    mayStartAt = performance.now() + RESTART_MS;
    if (!signal.aborted)
      log.error(`The encoder does not run, so indirect calls for help and terse doses may be missed. ${reason}`);
  }

  async function start(): Promise<void> {
    for (const file of existsSync(path) ? [] : publishedFiles)
      await downloadFromHub({ repo: ENCODER_REPO, file }, platform, signal);
    const child = fork(join(import.meta.dirname, 'embedding.ts'), [path], {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      signal,
      killSignal: 'SIGKILL',
    }).on('error', () => undefined);
    if (!(await nextVector(child)))
      throw new Error(`It did not load. If memory and disk suffice, delete ${dirname(path)} to fetch it anew.`);
    running = child.once('exit', () => complain('Its process ended, and is started again in two minutes.'));
    log.info({ encoderPid: child.pid }, 'The encoder is loaded');
  }

  /** An endpoint may turn out to be small long after the server has started. */
  async function startIfWanted(): Promise<void> {
    if (performance.now() < mayStartAt || signal.aborted || !isWanted(platform, model)) return;
    mayStartAt = Infinity;
    await start().catch(({ message }: Error) => complain(message));
  }

  async function ask(text: string): Promise<number[] | undefined> {
    const child = running;
    if (!child) return undefined;
    const stuck = setTimeout(() => child.kill('SIGKILL'), STUCK_MS).unref();
    busySince = performance.now();
    child.send(text.slice(-MOST_CHARS), () => undefined);
    const vector = await nextVector(child);
    clearTimeout(stuck);
    busySince = Infinity;
    return vector;
  }

  platform.onClose(() => closing.abort());
  return {
    known: Promise.resolve(config.MODEL_URL && model.known).then(startIfWanted, () => undefined),
    async embed(text) {
      void startIfWanted();
      if (!running || queue.size >= MOST_WAITING || performance.now() - busySince > WAIT_MS) return undefined;
      return Promise.race([queue.add(() => ask(text)), sleep(WAIT_MS, undefined, { ref: false })]);
    },
  };
}
