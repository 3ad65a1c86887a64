import { Tinypool } from 'tinypool';
import type { Provider } from '../providers/provider.ts';
import { prepareFiles, type LibraryPlatform } from './files.ts';
import { isDamage } from './kept-articles.ts';
import type { LibraryTasks } from './worker.ts';

/** What the server knows without a network. Every call runs on a worker thread. */
export type Library = { provider: Provider } & {
  [Task in keyof LibraryTasks]: (...args: Parameters<LibraryTasks[Task]>) => Promise<ReturnType<LibraryTasks[Task]>>;
};

async function startWorker(platform: LibraryPlatform): Promise<Tinypool> {
  return new Tinypool({
    filename: new URL('worker.ts', import.meta.url).href,
    workerData: await prepareFiles(platform),
    // A second thread would take longer to start than a burst lasts, or 25 MiB to keep.
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: 1000,
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
}

export async function openLibrary(platform: LibraryPlatform): Promise<Library> {
  let worker = startWorker(platform);
  await worker;
  platform.onClose(async () => (await worker).destroy());

  /** A file that is damaged while the server runs is built again, as it would be at a start. */
  async function run(request: { task: keyof LibraryTasks; args: unknown[] }) {
    const used = worker;
    try {
      return await (await used).run(request);
    } catch (error) {
      if (used === worker) {
        if (!isDamage(error)) throw error;
        platform.log.error('A file of the library is damaged, and is being built again');
        worker = used.then((pool) => pool.destroy()).then(() => startWorker(platform));
      }
      return (await worker).run(request);
    }
  }
  const call =
    <Task extends keyof LibraryTasks>(task: Task) =>
    (...args: Parameters<LibraryTasks[Task]>): Promise<ReturnType<LibraryTasks[Task]>> =>
      run({ task, args });

  const [search, wholeAt] = [call('search'), call('wholeAt')];
  return {
    provider: { name: 'The library', kind: 'local', search: ({ text }) => search(text), read: (url) => wholeAt(url) },
    search,
    wholeAt,
    keep: call('keep'),
    titled: call('titled'),
    photoOf: call('photoOf'),
    define: call('define'),
    releaseMemory: call('releaseMemory'),
  };
}
