import { applyEvent, hasContent, settled, type Answer } from '@visual-ai-answer/contract';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import type { Api } from '../api/client.ts';
import { isTemporary, unreachable, type RequestFailure, type Result } from '../api/failure.ts';
import type { Environment } from '../environment.ts';
import type { ListedAnswer } from '../store/list-tables.ts';
import type { Store } from '../store/store.ts';
import { afterDrop, checkedEvent } from './checked.ts';
import type { LocalAnswer, OpenAnswers } from './open-answers.ts';
import { settleRetry } from './retries.ts';

interface Stream {
  answer: Answer;
  lastEventId?: string;
  /** When the user asked. Unknown for a stream that an earlier run of the app began. */
  startedAt?: number;
  /** Once a block is dropped the position is no longer stored, so a restart meets that block again. */
  dropped?: boolean;
  accepted?: Promise<Result<unknown>>;
  connection: AbortController;
  failures: number;
  cancelRetry?: () => void;
  cancelCheckpoint?: () => void;
  /** Whether the last event only added words to a block. */
  growing?: boolean;
  cancelPause?: () => void;
  release: () => void;
}

export type Streams = ReturnType<typeof createStreams>;

const CHECKPOINT_MS = 2_000;
/** Growing text is drawn at most this often. A fast model would otherwise cost a layout in every frame. */
const PAUSE_MS = 50;
/** The server sends a heartbeat more often than this, so a longer silence means a dead connection. */
const SILENCE_MS = 35_000;
const RETRY_MS = [0, 500, 1_500, 4_000, 10_000];
const FAILURES_BEFORE_TELLING = 3;

/** An overloaded server sends this one event and stores nothing. */
const wasShed = ({ answer, lastEventId }: Stream) => answer.failure?.code === 'busy' && lastEventId === '1';

/** Follows answers while the server writes them, across dropped connections and restarts of the app. */
export function createStreams({
  env,
  api,
  store,
  open,
}: {
  env: Environment;
  api: Api;
  store: Store;
  open: OpenAnswers;
}) {
  const streams = new Map<string, Stream>();
  const isLive = (stream: Stream) => streams.get(stream.answer.id) === stream;

  function track(start: Pick<Stream, 'answer' | 'lastEventId' | 'startedAt'>): Stream {
    const { answer } = start;
    const stream = { ...start, connection: new AbortController(), failures: 0, release: open.hold(answer.id) };
    streams.set(answer.id, stream);
    open.show(answer);
    return stream;
  }

  function close(stream: Stream): void {
    streams.delete(stream.answer.id);
    stream.cancelRetry?.();
    stream.cancelCheckpoint?.();
    stream.cancelPause?.();
    stream.release();
  }

  function endPause(stream: Stream): void {
    stream.cancelPause?.();
    stream.cancelPause = undefined;
  }

  /** Only words that follow other words wait, so first words and new blocks show at once. */
  function showPaced(stream: Stream): void {
    if (stream.cancelPause) return;
    const shown = stream.answer;
    open.show(shown);
    if (!stream.growing) return;
    stream.cancelPause = env.later(PAUSE_MS, () => {
      endPause(stream);
      if (stream.answer !== shown) showPaced(stream);
    });
  }

  function keep(answer: Answer, lastEventId?: string): Promise<void> {
    return store.run((sql) => store.update(sql, { answer, lastEventId }, 'unlessSynced')).catch(env.monitor.error);
  }

  function discard(id: string): void {
    store.run((sql) => store.remove(sql, 'history', [id], 'unlessSynced')).catch(env.monitor.error);
  }

  /** Whether this was a retry that leaves the earlier answer in its place. */
  async function givesWay(answer: LocalAnswer, wasStored: boolean): Promise<boolean> {
    if (!answer.request.retryOf) return false;
    const settling = store.run((sql) => settleRetry({ store, open }, sql, answer, wasStored));
    return (await settling.catch(env.monitor.error)) ?? false;
  }

  /** An answer shows as finished only once it is on the disk, so it then opens offline whenever the app is killed. */
  async function finish(stream: Stream): Promise<void> {
    const answer = stream.dropped ? afterDrop(stream.answer) : stream.answer;
    stream.cancelCheckpoint?.();
    const stored = Promise.all([givesWay(stream.answer, !wasShed(stream)), keep(answer)]);
    open.show({ ...answer, status: 'streaming' });
    const [gaveWay] = await stored;
    if (!isLive(stream)) return;
    if (!gaveWay) open.show(answer);
    close(stream);
  }

  /** The server has no such answer, so neither has the history. The screen keeps it, with the reason. */
  async function abandon(stream: Stream, problem: RequestFailure): Promise<void> {
    const answer: LocalAnswer = { ...stream.answer, status: 'failed', stage: undefined, problem };
    if (!(await givesWay(answer, false))) open.show(answer);
    if (isLive(stream)) close(stream);
    discard(answer.id);
  }

  function checkpoint(stream: Stream): void {
    stream.cancelCheckpoint = undefined;
    if (!stream.dropped) void keep(stream.answer, stream.lastEventId);
  }

  function timed(stream: Stream, answer: Answer): Answer {
    if (answer.firstByteMs !== null || stream.startedAt === undefined) return answer;
    if (answer.status === 'streaming' && !answer.trip && !answer.blocks.some(hasContent)) return answer;
    const firstByteMs = Math.max(0, Math.round(env.now() - stream.startedAt));
    env.monitor.firstContent(firstByteMs, answer.request.kind);
    return { ...answer, firstByteMs };
  }

  function receive(stream: Stream, message: EventSourceMessage): void {
    if (stream.answer.status !== 'streaming') return;
    const event = checkedEvent(message.data, env.monitor);
    if (event === 'invalid') stream.dropped = true;
    else if (event !== 'unknown') stream.answer = timed(stream, applyEvent(stream.answer, event));
    stream.growing = typeof event === 'object' && event.type === 'delta';
    if (!stream.growing) endPause(stream);
    stream.lastEventId = message.id;
    stream.failures = 0;
  }

  async function read(stream: Stream, body: ReadableStream<Uint8Array>, connection: AbortController): Promise<void> {
    const parser = createParser({ onEvent: (message) => receive(stream, message) });
    const decoder = new TextDecoder();
    const reader = body.getReader();
    for (;;) {
      const stopWatching = env.later(SILENCE_MS, () => connection.abort());
      const chunk = await reader.read().catch(() => undefined);
      stopWatching();
      if (!isLive(stream) || stream.connection !== connection) return;
      if (!chunk || chunk.done) return retryLater(stream, unreachable);

      parser.feed(decoder.decode(chunk.value, { stream: true }));
      if (stream.answer.status !== 'streaming') return finish(stream);
      showPaced(stream);
      stream.cancelCheckpoint ??= env.later(CHECKPOINT_MS, () => checkpoint(stream));
    }
  }

  function retryLater(stream: Stream, problem: RequestFailure): void {
    const delay = RETRY_MS[Math.min(stream.failures++, RETRY_MS.length - 1)] ?? 0;
    // These two end with an event, a network or a sign-in, which resumes every stream.
    const waitsForEvent = problem.kind === 'offline' || problem.kind === 'signedOut';
    if (waitsForEvent || stream.failures >= FAILURES_BEFORE_TELLING) {
      endPause(stream);
      open.show({ ...settled(stream.answer), problem });
    }
    if (!waitsForEvent) stream.cancelRetry = env.later(delay, () => void resume(stream));
  }

  async function resume(stream: Stream): Promise<void> {
    if (stream.accepted) await stream.accepted;
    if (!isLive(stream) || stream.answer.status !== 'streaming') return;
    stream.cancelRetry?.();
    stream.connection.abort();
    const connection = (stream.connection = new AbortController());
    const reply = await api.stream(`/answers/${stream.answer.id}/events`, {
      headers: stream.lastEventId ? { 'last-event-id': stream.lastEventId } : {},
      signal: connection.signal,
    });
    if (!isLive(stream) || stream.connection !== connection) return;
    if (reply.ok) {
      open.show(stream.answer);
      await read(stream, reply.value, connection);
    } else if (isTemporary(reply.failure)) retryLater(stream, reply.failure);
    else await abandon(stream, reply.failure);
  }

  async function post(stream: Stream, after: Promise<unknown>): Promise<Result<unknown>> {
    await after;
    const { connection, answer } = stream;
    const reply = await api.stream('/answers', { method: 'POST', body: answer.request, signal: connection.signal });
    if (!isLive(stream)) return reply;
    if (reply.ok) void read(stream, reply.value, connection);
    else await abandon(stream, reply.failure);
    return reply;
  }

  return {
    /** Shows the answer at once and sends its request once `after` settles. Resolves when the server takes it. */
    begin(answer: Answer, startedAt: number, after: Promise<unknown>): Promise<Result<unknown>> {
      const stream = track({ answer, startedAt });
      stream.accepted = post(stream, after);
      store
        .run((sql) => store.put(sql, 'history', [{ answer, at: Date.parse(answer.createdAt) }]))
        .catch(env.monitor.error);
      return stream.accepted;
    },

    /** Takes up answers that were streaming when the app last closed. */
    adopt: (unfinished: ListedAnswer[]) =>
      unfinished.forEach(({ answer, lastEventId }) => track({ answer, lastEventId })),

    /** A connection may be dead without saying so, as after time in the background, so each is made anew. */
    resumeAll: () => streams.forEach((stream) => void resume(stream)),

    async stop(id: string): Promise<void> {
      const stream = streams.get(id);
      if (!stream) return;
      const answer = settled(stream.answer);
      open.show(answer);
      close(stream);
      const accepted = await stream.accepted;
      stream.connection.abort();
      // If the server has it after all, the feed brings it back.
      const wasStored = Boolean(accepted?.ok || stream.lastEventId);
      void givesWay(answer, wasStored);
      if (wasStored) void keep(answer);
      else discard(id);
      await api.request(`/answers/${id}/stop`, { method: 'POST' });
    },

    async hurry(id: string): Promise<Result<void>> {
      await streams.get(id)?.accepted;
      return api.request(`/answers/${id}/answer-now`, { method: 'POST' });
    },

    /** Stops listening to these answers, or to all, because they were deleted or have arrived whole. */
    drop(ids = [...streams.keys()]): void {
      for (const stream of ids.flatMap((id) => streams.get(id) ?? [])) {
        close(stream);
        stream.connection.abort();
      }
    },

    discard,
    isStreaming: (id: string) => streams.has(id),
  };
}
