import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { OutsideError } from '../../base/net/download.ts';

const TRIES = 4;

/** Waits as long as Wikimedia asks, however often; any other fault gets a few tries. */
async function patiently<Result>(work: () => Promise<Result>, pauseMs: number): Promise<Result> {
  for (let failures = 0; ;) {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof OutsideError)) throw error;
      if (!error.retryAfterMs && ++failures >= TRIES) throw error;
      await sleep(error.retryAfterMs ?? pauseMs * failures);
    }
  }
}

export type Journal = ReturnType<typeof openJournal>;

/** Keeps each finished request's result on disk, so that a build that was cut off goes on where it stood. */
export function openJournal(packDir: string, pauseMs: number) {
  const folder = join(packDir, '.progress');
  mkdirSync(folder, { recursive: true });
  return {
    async once<Result>(key: unknown[], work: () => Promise<Result>): Promise<Result> {
      const file = join(folder, createHash('sha256').update(JSON.stringify(key)).digest('hex'));
      if (!existsSync(file)) writeWhole(file, JSON.stringify(await patiently(work, pauseMs)));
      return JSON.parse(readFileSync(file, 'utf8')) as Result;
    },
    close: () => rmSync(folder, { recursive: true }),
  };
}

/** A reader sees the old file or the new one, never a part. */
export function writeWhole(file: string, content: string | Buffer): void {
  writeFileSync(`${file}.part`, content);
  renameSync(`${file}.part`, file);
}
