import { Tinypool } from 'tinypool';
import { stockShelves, type LibraryPlatform } from './stock.ts';
import type { LibraryTasks } from './worker.ts';

/** The server's own reference works. Every call runs on a worker thread. */
export type Library = {
  [Task in keyof LibraryTasks]: (...args: Parameters<LibraryTasks[Task]>) => Promise<ReturnType<LibraryTasks[Task]>>;
};

export async function openLibrary(platform: LibraryPlatform): Promise<Library> {
  const pool = new Tinypool({
    filename: new URL('worker.ts', import.meta.url).href,
    workerData: await stockShelves(platform),
    // A second thread would take longer to start than a burst lasts, or 25 MiB to keep.
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: 1000,
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
  platform.onClose(() => pool.destroy());
  const call =
    <Task extends keyof LibraryTasks>(task: Task) =>
    (...args: Parameters<LibraryTasks[Task]>): Promise<ReturnType<LibraryTasks[Task]>> =>
      pool.run({ task, args });

  return {
    search: call('search'),
    rankResults: call('rankResults'),
    keep: call('keep'),
    subjectNamed: call('subjectNamed'),
    photoOf: call('photoOf'),
    chronicle: call('chronicle'),
    background: call('background'),
    releaseMemory: call('releaseMemory'),
  };
}
