import PQueue from 'p-queue';
import type { Tinypool } from 'tinypool';
import { SECOND } from '../../base/time.ts';
import type * as tasks from './worker.ts';

type Tasks = typeof tasks;
export type WorkerProcess = ReturnType<typeof openWorkerProcess>;

const HEAP_MB = 512;
const PATIENCE_MS: Record<keyof Tasks, number> = { readFeed: 20 * SECOND, compileEdition: 60 * SECOND };

async function startPool(): Promise<Tinypool> {
  const { Tinypool } = await import('tinypool');
  return new Tinypool({
    filename: new URL('worker.ts', import.meta.url).href,
    // Unlike a thread, a process gives all its memory back when it ends.
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [...process.execArgv, `--max-old-space-size=${HEAP_MB}`],
    minThreads: 1,
    maxThreads: 1,
  });
}

/** Runs the heavy work of one poll off the main thread. The worker starts with the first task, if there is one. */
export function openWorkerProcess(stop: AbortSignal) {
  // A task's time starts when its turn comes, so that a feed that hangs the worker uses up only its own.
  const turns = new PQueue({ concurrency: 1 });
  let pool: Promise<Tinypool> | undefined;
  return {
    run<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]): Promise<ReturnType<Tasks[Name]>> {
      return turns.add(async () => {
        stop.throwIfAborted();
        const signal = AbortSignal.any([stop, AbortSignal.timeout(PATIENCE_MS[name])]);
        return (await (pool ??= startPool())).run(input, { name, signal });
      });
    },
    idle: () => turns.onIdle(),
    async close(): Promise<void> {
      await turns.onIdle();
      await (await pool)?.destroy();
    },
  };
}
