import { OutsideError } from '../../base/net/download.ts';

const pauseMs = 60_000;
const failuresBeforePause = 3;
const unreachable = 'could not be reached';

/** Tells when a source should be left alone: for a minute once it is unreachable, or keeps failing. */
export function createSourceHealth(now: () => Date) {
  const states = new Map<string, { failures: number; pausedUntil: number }>();
  return {
    isPaused: (name: string) => now().getTime() < (states.get(name)?.pausedUntil ?? 0),
    succeeded: (name: string) => states.delete(name),
    failed(name: string, error?: unknown) {
      const failures = (states.get(name)?.failures ?? 0) + 1;
      const outside = error instanceof OutsideError ? error : undefined;
      const isDown = outside?.message === unreachable || failures >= failuresBeforePause;
      const pause = Math.min(outside?.retryAfterMs ?? (isDown ? pauseMs : 0), pauseMs);
      states.set(name, { failures, pausedUntil: now().getTime() + pause });
    },
  };
}
