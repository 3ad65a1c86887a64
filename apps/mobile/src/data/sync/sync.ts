import {
  firstTimeline,
  syncLimits,
  syncListSchema,
  syncReplySchema,
  type Checkpoint,
  type Gap,
  type Operation,
  type SyncReply,
  type SyncRequest,
  type User,
} from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import { fail, isTemporary, signedOut, succeed, type RequestFailure, type Result } from '../api/failure.ts';
import type { Parts } from '../parts.ts';
import type { Sql } from '../store/database.ts';
import { applyPage } from './apply-page.ts';
import { feedItems } from './feed-items.ts';
import { createOutbox } from './outbox.ts';

/** The device has every change up to `revision`, except those in `gaps`. */
interface Position {
  revision: number;
  gaps: Gap[];
}

export interface SyncState {
  running: boolean;
  /** True until a new device has every page, so an empty list may not be empty yet. */
  arriving: boolean;
  /** Changes that the server has not confirmed. */
  unsent: number;
  failure?: RequestFailure;
  /** Why the server would not take the last change, which is then on this device only. */
  refusal?: string;
}

export type Sync = Awaited<ReturnType<typeof createSync>>;

export const WITHDRAWN_LINKS = 'withdrawnLinks';

const RETRY_MS = [1_000, 3_000, 10_000, 30_000];
const PAGE_TIMEOUT_MS = 60_000;
const IN_VIEW_EVERY_MS = 15_000;

const checkpointOf = ({ timeline, revision }: SyncReply): Checkpoint => ({ timeline, revision });
const countSent = ({ operations, recovered = [] }: SyncRequest) => operations.length + recovered.length;

function positionAfter({ revision, gaps }: Position, request: SyncRequest, reply: SyncReply): Position {
  // The lists take turns, so that Saved does not wait for years of History.
  return request.gap
    ? { revision, gaps: [...gaps.slice(1), ...reply.gaps] }
    : { revision: reply.revision, gaps: [...reply.gaps, ...gaps] };
}

/** Sends the outbox and reads the server's feed, newest first. docs/sync.md explains the rules. */
export async function createSync(parts: Omit<Parts, 'sync' | 'consent'>) {
  const { env, api, store } = parts;
  const { values } = store;
  const outbox = createOutbox(env);
  const stored = () => values.get<Position>('sync:position');
  const position = () => stored() ?? { revision: 0, gaps: [] };
  const state = createStore<SyncState>(() => ({ running: false, arriving: stored()?.gaps.length !== 0, unsent: 0 }));
  const countUnsent = async (sql: Sql) => state.setState({ unsent: await outbox.size(sql) });

  let running: Promise<Result<void>> | undefined;
  let wantsLatest = false;
  let batchSize: number = syncLimits.operations;
  let failures = 0;
  let inView = false;
  let cancelNextRun: (() => void) | undefined;

  await store.run(countUnsent);
  // The id need only last until the outbox is empty. A fresh one keeps two phones that were restored from one
  // backup from passing for each other.
  let deviceId = (state.getState().unsent > 0 && values.get<string>('sync:deviceId')) || env.newId();

  async function nextRequest(sql: Sql): Promise<SyncRequest | undefined> {
    const operations = await outbox.next(sql, batchSize);
    // A count that was taken inside a transaction is wrong if that was rolled back.
    if (operations.length === 0) state.setState({ unsent: 0 });
    else await countUnsent(sql);
    const recovered = operations.length > 0 ? [] : await feedItems.nextLost(sql, batchSize);
    const { revision, gaps } = position();
    const checkpoint = values.get<Checkpoint>('sync:checkpoint') ?? { timeline: firstTimeline, revision };
    const latest = wantsLatest || operations.length + recovered.length > 0;
    wantsLatest = false;
    if (!values.get('user') || (!latest && gaps.length === 0)) return undefined;
    return { deviceId, revision, checkpoint, operations, recovered, gap: latest ? undefined : gaps[0] };
  }

  /** The server has lost what followed this checkpoint. The device gives that back, then reads everything again. */
  async function rewind(sql: Sql, shared: Checkpoint = { timeline: firstTimeline, revision: 0 }): Promise<void> {
    const revision = Math.min(position().revision, shared.revision);
    const gaps = syncListSchema.options.map((list) => ({ list, after: 0, before: revision + 1 }));
    await feedItems.loseAfter(sql, shared.revision);
    const { preferences } = values.get<User>('user') ?? {};
    if (preferences?.changedAt ?? preferences?.news) await outbox.add(sql, { type: 'recoverPreferences', preferences });
    const ids = values.get<string[]>(WITHDRAWN_LINKS);
    if (ids) await outbox.add(sql, { type: 'withdrawLinks', ids });
    await values.setIn(sql, 'sync:position', { revision, gaps });
    await values.setIn(sql, 'sync:checkpoint', shared);
    wantsLatest = true;
  }

  async function receive(sql: Sql, request: SyncRequest, reply?: SyncReply): Promise<void> {
    const wipedMeanwhile = request.deviceId !== deviceId;
    if (wipedMeanwhile) return;
    if (reply?.restored) return rewind(sql, checkpointOf(reply));
    if (request.operations.length > 0) {
      await outbox.confirm(sql, request.operations);
      await countUnsent(sql);
    }
    await feedItems.confirm(sql, request.recovered ?? []);
    if (!reply) return;
    await values.setIn(sql, 'sync:checkpoint', checkpointOf(reply));
    // The page knows nothing of what is still to be sent and would undo it. The next reply replaces it.
    if (state.getState().unsent > 0 || (await feedItems.anyLost(sql))) {
      wantsLatest = true;
      return;
    }

    await applyPage(parts, sql, reply.changes);
    await feedItems.record(sql, reply.changes, reply.revision);
    const next = positionAfter(position(), request, reply);
    if (next.gaps.length === 0) await feedItems.loseUnreported(sql);
    await values.setIn(sql, 'sync:position', next);
    await values.setIn(sql, 'user', reply.user);
    await store.setClock(sql, Date.parse(reply.now));
    state.setState({ arriving: next.gaps.length > 0 });
  }

  const post = (body: SyncRequest) =>
    api.request('/sync', { method: 'POST', body, schema: syncReplySchema, timeoutMs: PAGE_TIMEOUT_MS });

  /** Fetches the next of the older pages while this one is stored. */
  function readAhead(request: SyncRequest, reply: SyncReply) {
    const [gap] = positionAfter(position(), request, reply).gaps;
    if (!request.gap || !gap || reply.restored) return undefined;
    const next = { ...request, checkpoint: checkpointOf(reply), gap };
    return { request: JSON.stringify(next), reply: post(next) };
  }

  async function exchange(): Promise<Result<void>> {
    let ahead: ReturnType<typeof readAhead>;
    for (;;) {
      const request = await store.run(nextRequest);
      if (!request) return succeed(undefined);
      // Anything that the user did meanwhile makes another request, and the page read ahead is thrown away.
      const reply = await (ahead?.request === JSON.stringify(request) ? ahead.reply : post(request));
      ahead = reply.ok ? readAhead(request, reply.value) : undefined;
      if (reply.ok) {
        await store.write((sql) => receive(sql, request, reply.value));
        continue;
      }
      if (isTemporary(reply.failure) || countSent(request) === 0) return reply;
      // One operation that the server will never take must not hold up the rest: find it, and let it go.
      if (countSent(request) === 1) {
        env.monitor.error(
          new Error(`Sync refused an operation of type ${request.operations[0]?.operation.type ?? 'recovery'}`),
        );
        state.setState({ refusal: reply.failure.message });
        await store.write((sql) => receive(sql, request));
        wantsLatest = true;
      }
      batchSize = countSent(request) === 1 ? syncLimits.operations : 1;
    }
  }

  function storeFailure(error: unknown): Result<void> {
    env.monitor.error(error);
    return fail({ kind: 'refused', status: 507, code: 'storage', message: "Couldn't write to this device's storage" });
  }

  function ended(result: Result<void>): Result<void> | Promise<Result<void>> {
    running = undefined;
    if (result.ok && wantsLatest) return run();
    const failure = result.ok ? undefined : result.failure;
    state.setState({ running: false, failure });
    if (!failure) failures = 0;
    else outbox.markDelayed();
    if (failure && failure.kind !== 'offline' && failure.kind !== 'signedOut') {
      cancelNextRun = env.later(RETRY_MS[Math.min(failures++, RETRY_MS.length - 1)] ?? 0, () => void run());
    } else if (!failure && inView) cancelNextRun = env.later(IN_VIEW_EVERY_MS, () => void (inView && run()));
    return result;
  }

  /** Resolves once the device and the server agree, or cannot. Calls made meanwhile share the run. */
  function run(): Promise<Result<void>> {
    if (!values.get('user')) return Promise.resolve(fail(signedOut));
    wantsLatest = true;
    cancelNextRun?.();
    state.setState({ running: true });
    running ??= exchange().catch(storeFailure).then(ended);
    return running;
  }

  return {
    state,
    run,
    rewind,

    /** While the app is in view, it keeps up with the user's other devices. */
    setInView: (shown: boolean) => void (inView = shown),

    /** Changes the device and tells the server, or does neither. `change` returns what to tell. */
    async submit(change: (sql: Sql) => Promise<Operation[]>): Promise<void> {
      await store.write(async (sql) => {
        for (const operation of await change(sql)) {
          await outbox.add(sql, operation);
          await feedItems.recordOwn(sql, operation);
        }
        await values.setIn(sql, 'sync:deviceId', deviceId);
        await countUnsent(sql);
      });
      state.setState({ refusal: undefined });
      void run();
    },

    /** Resolves when the outbox is empty or cannot be sent, without waiting for older pages. */
    flush(): Promise<void> {
      if (state.getState().unsent === 0) return Promise.resolve();
      void run();
      return new Promise((resolve) => {
        const stop = state.subscribe(({ running: busy, unsent }) => {
          if (busy && unsent > 0) return;
          stop();
          resolve();
        });
      });
    },

    /** After a wipe, replies that are still on their way are ignored. */
    reset(): void {
      deviceId = env.newId();
      cancelNextRun?.();
      state.setState({ arriving: true, unsent: 0, failure: undefined, refusal: undefined });
    },
  };
}
