import { Tinypool } from 'tinypool';
import { createRepair, isDamage } from '../../../base/repair.ts';
import type { Provider } from '../providers/provider.ts';
import { prepareFiles, type LibraryPlatform } from './files.ts';
import type { LibraryTasks } from './worker.ts';

/** What the server knows without a network. Every call runs on a worker thread. */
export type Library = { provider: Provider; isSound: () => boolean } & {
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
    // A thread that sleeps between tasks never gives memory back.
    useAtomics: false,
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
}

export async function openLibrary(platform: LibraryPlatform): Promise<Library> {
  let worker = await startWorker(platform);
  const repair = createRepair({
    of: 'the library',
    log: platform.log,
    async reopen() {
      await worker.destroy();
      worker = await startWorker(platform);
    },
  });
  platform.onClose(() => repair.ended().then(() => worker.destroy()));

  /** A call that meets a damaged file waits until it is built again. */
  async function run(request: { task: keyof LibraryTasks; args: unknown[] }) {
    if (repair.isSound()) {
      try {
        return await worker.run(request);
      } catch (error) {
        if (repair.isSound() && !isDamage(error)) throw error;
      }
    }
    await repair.start();
    if (!repair.isSound()) throw new Error('The library is damaged');
    return worker.run(request);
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
    isSound: repair.isSound,
  };
}
