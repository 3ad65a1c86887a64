import type { Answer } from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import type { RequestFailure } from '../api/failure.ts';
import type { Sql } from '../store/database.ts';
import { shelves } from '../store/shelf.ts';

export interface LocalAnswer extends Answer {
  /** Why the server did not take the request, or why its stream cannot be resumed just now. */
  problem?: RequestFailure;
}

export type OpenAnswers = ReturnType<typeof createOpenAnswers>;

const KEPT_OFF_SCREEN = 30;

function keptIfEqual<Value>(before: Value | undefined, value: Value): Value {
  return before && JSON.stringify(before) === JSON.stringify(value) ? before : value;
}

/** Equal blocks and sources keep their identity, so an answer that is read again is not redrawn. */
function mergedInto(shown: LocalAnswer | null | undefined, answer: Answer): Answer {
  if (!shown) return answer;
  const blocks = answer.blocks.map((block) => {
    const before = shown.blocks.find(({ id }) => id === block.id);
    return keptIfEqual(before, block);
  });
  const sources = keptIfEqual(shown.sources, answer.sources);
  return { ...answer, blocks, sources, cachedAt: answer.cachedAt ?? shown.cachedAt };
}

/** The answers in memory: those on screen, those streaming and a few recent ones. Null marks one that is gone. */
export function createOpenAnswers() {
  const state = createStore<Record<string, LocalAnswer | null>>(() => ({}));
  const holders = new Map<string, number>();
  const get = (id: string) => state.getState()[id];

  function evict(keep: number): void {
    const offScreen = Object.keys(state.getState()).filter((id) => !holders.has(id));
    if (offScreen.length <= keep) return;
    const evicted = new Set(offScreen.slice(0, offScreen.length - keep));
    state.setState((answers) => Object.fromEntries(Object.entries(answers).filter(([id]) => !evicted.has(id))), true);
  }

  async function find(sql: Sql, id: string): Promise<Answer | null> {
    return ((await shelves.history.get(sql, id)) ?? (await shelves.saved.get(sql, id)))?.answer ?? null;
  }

  async function reload(sql: Sql, ids: string[]): Promise<void> {
    for (const id of ids.filter((each) => get(each) !== undefined)) {
      const answer = await find(sql, id);
      state.setState({ [id]: answer && mergedInto(get(id), answer) });
    }
  }

  return {
    state,
    get,
    reload,
    show: (answer: LocalAnswer) => state.setState({ [answer.id]: answer }),

    async load(sql: Sql, id: string): Promise<LocalAnswer | null> {
      const stored = get(id) ?? (await find(sql, id));
      const answer = get(id) ?? stored;
      state.setState({ [id]: answer });
      return answer;
    },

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
        else holders.delete(id);
        evict(KEPT_OFF_SCREEN);
      };
    },
  };
}
