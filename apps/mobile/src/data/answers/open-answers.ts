import type { Answer } from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import type { RequestFailure } from '../api/failure.ts';
import type { Sql } from '../store/database.ts';
import { listTables } from '../store/list-tables.ts';

export interface LocalAnswer extends Answer {
  /** Why the server did not take the request, or why its stream cannot be resumed just now. */
  problem?: RequestFailure;
  /** The retry that failed to replace this answer. It is forgotten once the answer has been on screen. */
  setback?: Setback;
}

export type Setback = Pick<LocalAnswer, 'request' | 'notices' | 'failure' | 'problem'>;

export type OpenAnswers = ReturnType<typeof createOpenAnswers>;

const KEPT_OFF_SCREEN = 30;

function keptIfEqual<Value>(before: Value | undefined, value: Value): Value {
  return before && JSON.stringify(before) === JSON.stringify(value) ? before : value;
}

/** Equal blocks and sources keep their identity, so an answer that is read again is not redrawn. */
function mergedInto(shown: LocalAnswer | null | undefined, answer: Answer): LocalAnswer {
  if (!shown) return answer;
  const blocks = answer.blocks.map((block) => {
    const before = shown.blocks.find(({ id }) => id === block.id);
    return keptIfEqual(before, block);
  });
  const sources = keptIfEqual(shown.sources, answer.sources);
  return { ...answer, blocks, sources, cachedAt: answer.cachedAt ?? shown.cachedAt, setback: shown.setback };
}

/** The answers in memory: those on screen, those streaming and a few recent ones. Null marks one that is gone. */
export function createOpenAnswers() {
  const state = createStore<Record<string, LocalAnswer | null>>(() => ({}));
  /** For an answer that is gone, the one that stands in its place. */
  const successors = createStore<Record<string, string>>(() => ({}));
  const holders = new Map<string, number>();
  const get = (id: string) => state.getState()[id];

  function evict(keep: number): void {
    const offScreen = Object.keys(state.getState()).filter((id) => !holders.has(id));
    if (offScreen.length <= keep) return;
    const evicted = new Set(offScreen.slice(0, offScreen.length - keep));
    state.setState((answers) => Object.fromEntries(Object.entries(answers).filter(([id]) => !evicted.has(id))), true);
  }

  async function find(sql: Sql, id: string): Promise<Answer | null> {
    return ((await listTables.history.get(sql, id)) ?? (await listTables.saved.get(sql, id)))?.answer ?? null;
  }

  function giveWay(goneId: string, successorId: string): void {
    const earlier = Object.entries(successors.getState())
      .filter(([from]) => from !== successorId)
      .map(([from, to]) => [from, to === goneId ? successorId : to] as const);
    successors.setState({ ...Object.fromEntries(earlier), [goneId]: successorId }, true);
    state.setState({ [goneId]: null });
  }

  async function load(sql: Sql, id: string): Promise<LocalAnswer | null> {
    const stored = get(id) ?? (await find(sql, id));
    const answer = get(id) ?? stored;
    state.setState({ [id]: answer });
    return answer;
  }

  async function forget(sql: Sql, id: string): Promise<void> {
    const threadId = get(id)?.threadId;
    const turns = threadId ? await listTables.history.turnLinks(sql, threadId) : [];
    const retry = turns.find(({ retryOf }) => retryOf === id);
    if (retry && (await load(sql, retry.id))) giveWay(id, retry.id);
    else state.setState({ [id]: null });
  }

  async function reload(sql: Sql, ids: string[]): Promise<void> {
    for (const id of ids.filter((each) => get(each) !== undefined)) {
      const answer = await find(sql, id);
      if (answer) state.setState({ [id]: mergedInto(get(id), answer) });
      else await forget(sql, id);
    }
  }

  function release(id: string): void {
    holders.delete(id);
    const answer = get(id);
    if (answer?.setback) state.setState({ [id]: { ...answer, setback: undefined } });
  }

  return {
    state,
    successors,
    giveWay,
    get,
    load,
    reload,
    show: (answer: LocalAnswer) => state.setState({ [answer.id]: answer }),

    reloadAll(sql: Sql): Promise<void> {
      evict(0);
      return reload(sql, Object.keys(state.getState()));
    },

    /** Keeps the answer in memory until the returned function is called. */
    hold(id: string): () => void {
      holders.set(id, (holders.get(id) ?? 0) + 1);
      return () => {
        const count = (holders.get(id) ?? 0) - 1;
        if (count > 0) holders.set(id, count);
        else release(id);
        evict(KEPT_OFF_SCREEN);
      };
    },
  };
}
