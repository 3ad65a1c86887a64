import { existsSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import type { Tinypool } from 'tinypool';
import type { ModelPlatform } from '../../model/answer-model.ts';
import { DownloadError, downloadFromHub, hubPath } from '../../model/hub/download.ts';
import { MINUTE } from '../../../base/time.ts';

export interface Comparison {
  claim: string;
  /** The sentences of the passage that are closest to the claim. */
  premise: string;
  passage: string;
  question: string;
}

export interface Meaning {
  /** Log odds that the premise entails the claim, and that it contradicts it. */
  entailment: number;
  contradiction: number;
  /** Cosines: claim with premise, and question and claim together with passage. */
  similarity: number;
  relevance?: number;
}

export interface ModelFolders {
  entailment: string;
  similarity: string;
}

/** Gives nothing while the models are off, downloading or behind; the check then goes by wording alone. */
export type CompareMeaning = (comparison: Comparison) => Promise<Meaning | undefined>;

const DEFAULT_ENTAILMENT = 'cross-encoder/nli-deberta-v3-xsmall';
const DEFAULT_SIMILARITY = 'Xenova/all-MiniLM-L6-v2';
const FILES = ['config.json', 'tokenizer.json', 'tokenizer_config.json', 'onnx/model.onnx'];
const LONGEST_QUEUE = 40;
const PATIENCE_MS = 15_000;

export function createMeaningComparer(platform: ModelPlatform): CompareMeaning {
  const { CHECK_MODEL, SIMILARITY_MODEL = DEFAULT_SIMILARITY, PUBLIC_SOURCES } = platform.config;
  const name = CHECK_MODEL ?? (PUBLIC_SOURCES === 'on' ? DEFAULT_ENTAILMENT : 'off');
  if (name.toLowerCase() === 'off') return async () => undefined;

  const folderOf = (repo: string) => (existsSync(repo) ? repo : hubPath({ repo, file: '' }, platform));
  const folders = { entailment: folderOf(name), similarity: folderOf(SIMILARITY_MODEL) };
  const missing = [name, SIMILARITY_MODEL]
    .filter((repo) => !existsSync(repo))
    .flatMap((repo) => FILES.map((file) => ({ repo, file })))
    .filter((file) => !existsSync(hubPath(file, platform)));
  const closing = new AbortController();
  platform.onClose(() => closing.abort());

  function giveUp(error: unknown): undefined {
    const reason =
      error instanceof DownloadError ? error.message : 'The models of CHECK_MODEL and SIMILARITY_MODEL did not run.';
    if (!closing.signal.aborted) platform.log.warn({ err: error }, `Claims are checked by wording alone. ${reason}`);
    return undefined;
  }

  async function start(): Promise<Tinypool> {
    for (const file of [...missing]) {
      await downloadFromHub(file, platform, closing.signal);
      missing.shift();
    }
    const { Tinypool } = await import('tinypool');
    const filename = new URL('inference.ts', import.meta.url).href;
    const pool = new Tinypool({
      filename,
      runtime: 'child_process',
      execArgv: process.execArgv,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: 10 * MINUTE,
    });
    platform.onClose(() => pool.destroy());
    return pool;
  }

  let starting: Promise<Tinypool | undefined> | undefined;
  let waiting = 0;
  return async (comparison) => {
    starting ??= start().catch(giveUp);
    const pool = missing.length === 0 ? await starting : undefined;
    if (!pool || waiting >= LONGEST_QUEUE) return undefined;
    waiting++;
    const compared = (pool.run({ folders, comparison }) as Promise<Meaning>).catch(giveUp).finally(() => waiting--);
    // A late comparison is not aborted: that would end the process, and on a slow machine it would never finish loading.
    return Promise.race([compared, setTimeout(PATIENCE_MS, undefined, { ref: false })]);
  };
}
