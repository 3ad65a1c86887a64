import { workerData } from 'node:worker_threads';
import { allowSlowConnections } from '../../../base/net/connections.ts';
import type { Config } from '../../../base/settings/config.ts';
import type { Query } from '../providers/provider.ts';
import { openReaderPool } from '../readers/pool.ts';
import { packFailure, type Failure } from './failure.ts';
import { createWeb } from './web.ts';

allowSlowConnections();
// Tinypool passes its own data first.
const [, config] = workerData as [unknown, Config];
const readers = await openReaderPool();
const web = createWeb(config, readers);
const underWay = new Map<number, AbortController>();

const tasks = {
  search: async (input: { engine: number; method: 'search' | 'searchPictures'; query: Query }, signal: AbortSignal) =>
    web.engines[input.engine]?.[input.method]?.(input.query, signal) ?? [],
  read: web.read,
  chunksOf: web.chunksOf,
  cancel: async (id: number) => underWay.get(id)?.abort(),
  ready: async () => {},
  close: readers.close,
};

export type WebTasks = typeof tasks;
export type Outcome<Value> = { value: Value } | { failure: Failure };

export default async function run(call: { id: number; task: keyof WebTasks; input: never }): Promise<Outcome<unknown>> {
  const cancelling = new AbortController();
  underWay.set(call.id, cancelling);
  try {
    return { value: await tasks[call.task](call.input, cancelling.signal) };
  } catch (error) {
    return { failure: packFailure(error) };
  } finally {
    underWay.delete(call.id);
  }
}
