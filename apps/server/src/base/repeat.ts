import type { Logger } from 'pino';

/** Runs `task` now, and again `everyMs` after each run. The result stops it and waits for a run under way. */
export function repeat(
  log: Logger,
  name: string,
  everyMs: number,
  task: (signal: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let failing = false;

  async function run(): Promise<void> {
    try {
      await task(stopping.signal);
      failing = false;
    } catch (err) {
      if (!failing && !stopping.signal.aborted) log.error({ err, task: name }, 'A background task failed');
      failing = true;
    }
    if (!stopping.signal.aborted) timer = setTimeout(() => (current = run()), everyMs);
  }

  let current = run();
  return () => {
    stopping.abort();
    clearTimeout(timer);
    return current;
  };
}
