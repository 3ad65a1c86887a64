import { Tinypool } from 'tinypool';
import type { Platform } from '../../../base/platform.ts';
import { unlessAborted } from '../../../base/wait.ts';
import { searchEngines } from '../providers/all.ts';
import type { Provider } from '../providers/provider.ts';
import { Unreadable } from '../unreadable.ts';
import { unpackFailure } from './failure.ts';
import type { Web } from './web.ts';
import type { Outcome, WebTasks } from './worker.ts';

/**
 * `Web` in a thread of its own, so that connections, handshakes and pages' bytes cost the answers' thread nothing.
 * That thread only fetches, and hands the files to the readers.
 */
export async function openWebThread({ config, onClose }: Pick<Platform, 'config' | 'onClose'>): Promise<Web> {
  const thread = new Tinypool({
    filename: new URL('worker.ts', import.meta.url).href,
    workerData: config,
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: 100_000,
    // Or it would sleep between tasks, deaf to its kept connections and its readers.
    useAtomics: false,
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  });
  // A thread that dies fails its tasks, and is replaced.
  thread.on('error', () => {});
  let lastId = 0;
  let isClosed = false;

  async function call<Task extends keyof WebTasks>(
    task: Task,
    input: Parameters<WebTasks[Task]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<WebTasks[Task]>>> {
    if (isClosed) throw new Unreadable('the server is stopping', 'busy');
    const id = ++lastId;
    const running: Promise<Outcome<never>> = thread.run({ id, task, input });
    const outcome = await (signal ? unlessAborted(running, signal) : running).catch((error: unknown) => {
      if (signal?.aborted) call('cancel', id).catch(() => {});
      throw error;
    });
    if ('failure' in outcome) throw unpackFailure(outcome.failure);
    return outcome.value;
  }

  onClose(async () => {
    const closing = call('close', undefined);
    isClosed = true;
    await closing.finally(() => thread.destroy());
  });
  await call('ready', undefined);

  const remote = ({ name, kind, searchPictures }: Provider, engine: number): Provider => ({
    name,
    kind,
    search: (query, signal) => call('search', { engine, method: 'search', query }, signal),
    searchPictures:
      searchPictures && ((query, signal) => call('search', { engine, method: 'searchPictures', query }, signal)),
  });
  return {
    engines: searchEngines(config).map(remote),
    read: (page, signal) => call('read', page, signal),
    chunksOf: (text) => call('chunksOf', text),
  };
}
