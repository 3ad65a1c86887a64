import PQueue from 'p-queue';
import { Tinypool, type Options } from 'tinypool';
import { Unreadable } from '../unreadable.ts';
import type * as tasks from './worker.ts';

export type Lane = ReturnType<typeof openLane<typeof tasks>>;

export interface LaneOptions extends Options {
  maxThreads: number;
  /** Counted from a task's turn. A worker that runs over is ended and replaced. */
  taskMs: number;
  /** It takes no more while it holds this much. */
  maxBytes: number;
}

/** A queue of readings before a pool of workers. Small files go first. */
export function openLane<Tasks extends Record<string, (input: never) => unknown> = typeof tasks>({
  taskMs,
  maxBytes,
  ...options
}: LaneOptions) {
  const pool = new Tinypool({ filename: new URL('worker.ts', import.meta.url).href, ...options });
  // A worker that dies while idle fails no task, and is replaced.
  pool.on('error', () => {});
  const turns = new PQueue({ concurrency: options.maxThreads });
  let heldBytes = 0;
  let isClosed = false;

  async function runNow(name: string, input: unknown) {
    if (isClosed) throw new Unreadable('the server is stopping', 'busy');
    const overdue = new AbortController();
    const timer = setTimeout(() => overdue.abort(), taskMs);
    try {
      return await pool.run(input, { name, signal: overdue.signal });
    } catch {
      throw new Unreadable(`it takes too ${overdue.signal.aborted ? 'long' : 'much memory'} to read`, 'file_too_heavy');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    isFull: () => heldBytes >= maxBytes,
    /** The bytes that each running worker has before it. */
    backlog: () => (pool.threads.length > 0 ? heldBytes / pool.threads.length : Infinity),
    run<Name extends keyof Tasks & string>(
      name: Name,
      input: Parameters<Tasks[Name]>[0],
      bytes: number,
      onTurn?: () => void,
    ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
      heldBytes += bytes;
      const start = () => {
        onTurn?.();
        return runNow(name, input);
      };
      return turns.add(start, { priority: -bytes }).finally(() => (heldBytes -= bytes));
    },
    async close(): Promise<void> {
      isClosed = true;
      await pool.destroy();
    },
  };
}
