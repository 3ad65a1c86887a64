import { limits } from '@visual-ai-answer/contract';
import type { Platform } from '../../../base/platform.ts';
import { SECOND } from '../../../base/time.ts';
import { openLane } from '../../retrieve/readers/lane.ts';
import { inProcesses } from '../../retrieve/readers/pool.ts';
import { Unreadable } from '../../retrieve/unreadable.ts';
import { claimedKindOf } from './claimed-kind.ts';
import type { Upload } from './format.ts';
import type * as tasks from './worker.ts';

export type FileContent = Omit<tasks.Reading, 'scans'> & { unreadPages: number };

interface Watcher {
  signal: AbortSignal;
  onProgress: (progress: { done: number; total: number }) => Promise<void>;
}

/** No further scanned page is begun after this, since phones and proxies give up on a reply after a minute. */
const SCANNING_MS = 45 * SECOND;
/** Five hundred pages of the smallest print. */
const MOST_CHARS = 5_000_000;
/** A larger PDF is read by all the processes at once. */
const SHARED_PDF_BYTES = 200_000;

function valueOf<Value>(attempt: tasks.Attempt<Value>): Value {
  if ('cause' in attempt) throw new Unreadable(attempt.cause, attempt.code);
  return attempt.value;
}

/** Reads uploads in processes of their own, so that no scan holds up the pages that other answers wait for. */
export function openFileReader({ onClose }: Pick<Platform, 'onClose'>, scanningMs = SCANNING_MS) {
  const lane = openLane<typeof tasks>({ ...inProcesses, filename: new URL('worker.ts', import.meta.url).href });
  onClose(() => lane.close());

  async function readText(upload: Upload): Promise<tasks.Reading> {
    const { length } = upload.bytes;
    const count = upload.claimed === 'pdf' && length > SHARED_PDF_BYTES ? inProcesses.maxThreads : 1;
    const readShare = async (_: unknown, index: number) =>
      valueOf(await lane.run('read', { ...upload, maxPages: limits.attachmentPages, share: { index, count } }, length));
    return (await Promise.all(Array.from({ length: count }, readShare))).reduce((all, { pages, scans = [] }) => ({
      ...all,
      pages: all.pages.map((text, at) => text + (pages[at] ?? '')),
      scans: all.scans?.concat(scans).sort((a, b) => a - b),
    }));
  }

  /** A page to a task, so that other files get their turn in between. Returns how many were left unread. */
  async function readScans(bytes: Uint8Array, { pages, scans = [] }: tasks.Reading, { signal, onProgress }: Watcher) {
    const deadline = performance.now() + scanningMs;
    const waiting = [...scans];
    let done = 0;
    let failure: Unreadable | undefined;
    async function readOn(): Promise<void> {
      for (let page = waiting.shift(); page; page = performance.now() < deadline ? waiting.shift() : undefined) {
        signal.throwIfAborted();
        const scan = lane.run('readScan', { bytes, page }, bytes.length);
        const text = await scan.then(valueOf).catch((error: Unreadable) => void (failure = error));
        if (text === undefined) continue;
        pages[page - 1] = `${text}\n${pages[page - 1]}`.trim();
        await onProgress({ done: ++done, total: scans.length });
      }
    }
    if (scans.length > 0) await onProgress({ done, total: scans.length });
    await Promise.all(Array.from({ length: inProcesses.maxThreads }, readOn)).finally(() => waiting.splice(0));
    if (failure && !pages.some(Boolean)) throw failure;
    return scans.length - done;
  }

  /** Throws `Unreadable`. */
  return async function readFile(
    { name, type, bytes }: { name: string; type: string; bytes: Uint8Array },
    watcher: Watcher,
  ): Promise<FileContent> {
    if (bytes.length === 0) throw new Unreadable('it is empty', 'file_empty');
    const reading = await readText({ bytes, type, claimed: claimedKindOf(name, type) });
    const unreadPages = await readScans(bytes, reading, watcher);
    const chars = reading.pages.reduce((sum, { length }) => sum + length, 0);
    if (chars > MOST_CHARS) throw new Unreadable('it is too large once unpacked', 'file_too_heavy');
    if (chars > 0 || reading.picture) return { ...reading, unreadPages };
    throw new Unreadable('it is empty, or has no legible text', 'file_empty');
  };
}
