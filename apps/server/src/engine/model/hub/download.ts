import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { mkdir, open, rename, rm, statfs } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ModelPlatform } from '../answer-model.ts';
import { megabytes, progressBar } from './progress.ts';

export interface HubFile {
  /** `owner/name` */
  repo: string;
  file: string;
}

/** Its message tells an operator what went wrong and what to do. */
export class DownloadError extends Error {}

const QUIET_MS = 60_000;
const TRIES_WITHOUT_PROGRESS = 4;

export function hubPath({ repo, file }: HubFile, { config }: Pick<ModelPlatform, 'config'>): string {
  return join(config.DATA_DIR, 'models', repo, file);
}

const sizeOf = (path: string) => statSync(path, { throwIfNoEntry: false })?.size ?? 0;

/** The hub states a large file's checksum on the redirect that leads to it. */
async function request(url: string, from: number, signal: AbortSignal) {
  const headers = { 'accept-encoding': 'identity', ...(from > 0 && { range: `bytes=${from}-` }) };
  const first = await fetch(url, { headers, signal, redirect: 'manual' });
  const sha256 = /\b[\da-f]{64}\b/.exec(first.headers.get('x-linked-etag') ?? '')?.[0];
  const location = first.headers.get('location');
  if (!location) return { response: first, sha256 };
  await first.body?.cancel();
  return { response: await fetch(new URL(location, url), { headers, signal }), sha256 };
}

async function checksumOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Brings `part` to the file's full length, from where it stands. Only a `DownloadError` is final. */
async function fetchRest(url: string, part: string, report: ReturnType<typeof progressBar>, signal: AbortSignal) {
  const quiet = new AbortController();
  const quietTimer = setTimeout(() => quiet.abort(), QUIET_MS).unref();
  const { response, sha256 } = await request(url, sizeOf(part), AbortSignal.any([signal, quiet.signal]));
  const { status, headers } = response;
  if (!response.ok || headers.get('content-type')?.includes('text/html')) {
    await response.body?.cancel();
    if (status === 416) await rm(part);
    if (status === 416 || status === 429 || status >= 500) throw new Error(`Status ${status}`);
    if (response.ok) throw new DownloadError(`${url} sent a web page. A proxy may be in the way.`);
    const cause = status === 404 ? 'No such file: check the name.' : 'The model is private, gated or blocked here.';
    throw new DownloadError(`${url} was refused with status ${status}. ${cause}`);
  }

  let done = status === 206 ? sizeOf(part) : 0;
  const rest = Number(headers.get('content-length'));
  const total = done + rest;
  const { bavail, bsize } = await statfs(dirname(part));
  if (rest > bavail * bsize) {
    await response.body?.cancel();
    throw new DownloadError(`It needs ${megabytes(rest)} in DATA_DIR, and ${megabytes(bavail * bsize)} are free.`);
  }
  await using file = await open(part, done > 0 ? 'r+' : 'w');
  for await (const bytes of response.body ?? []) {
    quietTimer.refresh();
    done += (await file.write(bytes, 0, bytes.length, done)).bytesWritten;
    report(done, Math.max(done, total));
  }
  clearTimeout(quietTimer);
  if (sha256 && sha256 !== (await checksumOf(part))) {
    await rm(part);
    throw new DownloadError('The file arrived damaged and was removed. Start the server again to fetch it anew.');
  }
}

/** Downloads a file of the model hub into `DATA_DIR` unless it is there, and gives its path. It resumes after any break. */
export async function downloadFromHub(
  wanted: HubFile,
  platform: Pick<ModelPlatform, 'config' | 'log'>,
  signal: AbortSignal,
): Promise<string> {
  const path = hubPath(wanted, platform);
  if (existsSync(path)) return path;
  await mkdir(dirname(path), { recursive: true });
  const part = `${path}.part`;
  const url = `${platform.config.MODEL_HUB_URL}/${wanted.repo}/resolve/main/${wanted.file}`;
  const report = progressBar(basename(path), platform.log);

  for (let failures = 0, furthest = sizeOf(part); failures < TRIES_WITHOUT_PROGRESS;) {
    await sleep(failures ** 2 * 1000, undefined, { signal });
    try {
      await fetchRest(url, part, report, signal);
      await rename(part, path);
      return path;
    } catch (error) {
      if (error instanceof DownloadError || signal.aborted) throw error;
      failures = sizeOf(part) > furthest ? 0 : failures + 1;
      furthest = Math.max(furthest, sizeOf(part));
    }
  }
  throw new DownloadError(`${url} cannot be reached. The download resumes at the next start.`);
}
