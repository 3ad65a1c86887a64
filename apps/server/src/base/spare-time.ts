import { setImmediate as nextTurn } from 'node:timers/promises';

/** Past this, work gets half of the thread, so that a flood of requests cannot starve the answers under way. */
const LONGEST_WAIT_MS = 2000;

const waiting: { since: number; resume: () => void }[] = [];

const isOverdue = () => performance.now() - (waiting[0]?.since ?? Infinity) > LONGEST_WAIT_MS;

/** Settles once the caller has done what it can without I/O. */
async function resumeNext(): Promise<void> {
  waiting[0]?.resume();
  await new Promise((resolve) => process.nextTick(resolve));
  waiting.shift();
}

async function serve(): Promise<void> {
  while (waiting.length > 0) {
    const turnStart = performance.now();
    await nextTurn();
    const othersMs = performance.now() - turnStart;
    do await resumeNext();
    while (isOverdue() && performance.now() < turnStart + 2 * othersMs);
  }
}

/**
 * Await before work that nobody is staring at a blank screen for. The event loop serves everything that is ready
 * in each of its turns but only one caller of this, so in a burst the first words of all answers go out first.
 */
export function spareTime(): Promise<void> {
  return new Promise((resume) => {
    if (waiting.push({ since: performance.now(), resume }) === 1) void serve();
  });
}
