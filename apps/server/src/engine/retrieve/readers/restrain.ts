import { getPriority, setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';

const PROCESS_BYTES = 2 ** 30;
const LOW_PRIORITY = 10;

/** A heap limit does not count unpacked bytes, and a busy reader runs no timer, so a thread watches the process. */
export function restrainProcess(niceness = LOW_PRIORITY): void {
  const watch = `setInterval(() => process.memoryUsage.rss() > ${PROCESS_BYTES} && process.kill(process.pid, 'SIGKILL'), 100)`;
  new Worker(watch, { eval: true, execArgv: [], env: {} }).unref();
  setPriority(Math.max(niceness, getPriority()));
}
