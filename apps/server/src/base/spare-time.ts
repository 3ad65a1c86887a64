/** Past this, work no longer stands back, so that a flood of requests cannot starve the answers under way. */
const LONGEST_WAIT_MS = 2000;

const waiting: { since: number; resume: () => void }[] = [];

function resumeNext(): void {
  const overdue = performance.now() - LONGEST_WAIT_MS;
  do waiting.shift()?.resume();
  while (waiting[0] && waiting[0].since < overdue);
  if (waiting.length > 0) setImmediate(resumeNext);
}

/**
 * Await before work that nobody is staring at a blank screen for. The event loop serves everything that is ready
 * in each of its turns but only one caller of this, so in a burst the first words of all answers go out first.
 */
export function spareTime(): Promise<void> {
  return new Promise((resume) => {
    if (waiting.push({ since: performance.now(), resume }) === 1) setImmediate(resumeNext);
  });
}
