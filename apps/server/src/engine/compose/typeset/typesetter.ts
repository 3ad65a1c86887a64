import type { Tinypool } from 'tinypool';
import { MINUTE, SECOND } from '../../../base/time.ts';
import type * as tasks from './worker.ts';

type Tasks = typeof tasks;

/** Undefined for what cannot be set, or not in time. It then shows as plain text. */
export type Typesetter = <Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
) => Promise<Awaited<ReturnType<Tasks[Name]>> | undefined>;

const PATIENCE_MS = 10 * SECOND;
const IDLE_MS = MINUTE;
const HEAP_MB = 192;

async function startPool(): Promise<Tinypool> {
  const { Tinypool } = await import('tinypool');
  return new Tinypool({
    filename: new URL('worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
}

/** Works on a thread that starts with the first formula or code and ends when idle, so that neither can stall the server. */
export function createTypesetter(): Typesetter {
  let pool: Promise<Tinypool> | undefined;
  return async (name, input) =>
    (await (pool ??= startPool()))
      .run(input, { name, signal: AbortSignal.timeout(PATIENCE_MS) })
      .catch(() => undefined);
}
