import { MINUTE } from '../../../base/time.ts';

const PAUSE_MS = MINUTE;
const SILENCES_BEFORE_PAUSE = 3;

export type ProviderHealth = ReturnType<typeof createProviderHealth>;

/** Tells when a provider is left alone: when it asks for that, or keeps answers waiting in vain. A quick error costs nothing. */
export function createProviderHealth(now: () => Date) {
  const silences = new Map<string, number>();
  const pausedUntil = new Map<string, number>();
  const pause = (name: string, ms: number) => void pausedUntil.set(name, now().getTime() + Math.min(ms, PAUSE_MS));
  return {
    pause,
    isPaused: (name: string) => now().getTime() < (pausedUntil.get(name) ?? 0),
    replied: (name: string) => void silences.delete(name),
    wasSilent(name: string): void {
      const count = (silences.get(name) ?? 0) + 1;
      silences.set(name, count);
      if (count >= SILENCES_BEFORE_PAUSE) pause(name, PAUSE_MS);
    },
  };
}
