// The tasks of the readers' thread and processes.
import { getPriority, setPriority } from 'node:os';
import { isMainThread, Worker } from 'node:worker_threads';
import { chunksOf, type Chunks } from '../rank/chunks.ts';
import { Unreadable } from '../unreadable.ts';
import { readerFor } from './all.ts';
import { MAX_TEXT_CHARS, type Content, type RawFile } from './reader.ts';

export { releaseMemory } from '../../../base/memory.ts';
export { chunksOf };

const PROCESS_BYTES = 2 ** 30;
const LOW_PRIORITY = 10;

/** A heap limit does not count unpacked bytes, and a busy reader runs no timer, so a thread watches the process. */
function restrainProcess(): void {
  const watch = `setInterval(() => process.memoryUsage.rss() > ${PROCESS_BYTES} && process.kill(process.pid, 'SIGKILL'), 100)`;
  new Worker(watch, { eval: true, execArgv: [], env: {} }).unref();
  setPriority(Math.max(LOW_PRIORITY, getPriority()));
}

if (isMainThread) restrainProcess();

/** An error's class does not cross to another thread, so a cause is returned. */
export async function read(file: RawFile): Promise<{ content: Content; chunks: Chunks } | { cause: string }> {
  try {
    const content = await (await readerFor(file.type)?.load())?.read(file);
    if (!content?.text.trim()) return { cause: 'it has no text' };
    if (!content.pageStarts) content.text = content.text.slice(0, MAX_TEXT_CHARS);
    return { content, chunks: chunksOf(content) };
  } catch (error) {
    return { cause: error instanceof Unreadable ? error.message : 'it is damaged' };
  }
}
