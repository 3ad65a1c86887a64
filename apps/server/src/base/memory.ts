import { performance } from 'node:perf_hooks';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

/** Collects this thread's garbage and hands the memory back, which V8 is slow to do. It blocks for about 0.1 s. */
export function releaseMemory(): void {
  setFlagsFromString('--expose-gc');
  (runInNewContext('gc') as NodeJS.GCFunction)({ type: 'major', flavor: 'last-resort' });
}

const CHECK_MS = 5000;
const IDLE_SHARE = 0.02;
const WORTH_RELEASING_BYTES = 8 * 2 ** 20;

/** Calls `release` whenever the process has grown and then gone quiet. */
export function releaseWhenIdle(release: () => Promise<void>): void {
  let smallest = process.memoryUsage.rss();
  let since = performance.eventLoopUtilization();
  setInterval(async () => {
    const isIdle = performance.eventLoopUtilization(since).utilization < IDLE_SHARE;
    smallest = Math.min(smallest, process.memoryUsage.rss());
    if (isIdle && process.memoryUsage.rss() > smallest + WORTH_RELEASING_BYTES) {
      await release();
      smallest = process.memoryUsage.rss();
    }
    since = performance.eventLoopUtilization();
  }, CHECK_MS).unref();
}
