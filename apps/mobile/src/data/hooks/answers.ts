import { hasContent } from '@visual-ai-answer/contract';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { LocalAnswer } from '../answers/open-answers.ts';
import { absoluteUrl } from '../saved-photos.ts';
import { useData } from './context.ts';

/** This id, or that of the answer in its place: a retry that replaced it, or the answer that it failed to replace. */
export function useCurrentId<Id extends string | undefined>(id: Id): string | Id {
  return useStore(useData().open.successors, (successors) => (id && successors[id]) || id);
}

/** Undefined while it is read from the device, and null when it is in neither History nor Saved. */
export function useAnswer(askedId: string | undefined): LocalAnswer | null | undefined {
  const { env, answers, open } = useData();
  const id = useCurrentId(askedId);
  useEffect(() => {
    if (id === undefined) return;
    const release = open.hold(id);
    if (!open.get(id)) answers.load(id).catch(env.monitor.error);
    return release;
  }, [env, answers, open, id]);
  return useStore(open.state, (all) => (id === undefined ? undefined : all[id]));
}

/** The ids of the turns in this answer's thread, in order. */
export function useThread(id: string): string[] {
  const { env, store, open, answers } = useData();
  const version = useStore(store.versions, (versions) => versions.history);
  const request = useStore(open.state, (all) => all[id]?.request);
  const successors = useStore(open.successors);
  const [stored, setStored] = useState([id]);
  const ids = stored.map((turn) => successors[turn] ?? turn);

  useEffect(() => {
    let current = true;
    answers.thread(id).then((read) => {
      if (current) setStored((shown) => (shown.join() === read.join() ? shown : read));
    }, env.monitor.error);
    return () => void (current = false);
  }, [env, answers, id, version]);

  // Until the store has been read again, a new turn takes the place that its request names.
  const replaced = request?.retryOf;
  if (ids.includes(id)) return replaced && ids.includes(replaced) ? ids.filter((turn) => turn !== replaced) : ids;
  if (replaced && ids.includes(replaced)) return ids.map((turn) => (turn === replaced ? id : turn));
  const parent = request?.kind === 'ask' ? ids.indexOf(request.parentId ?? '') : -1;
  return [...ids.slice(0, parent + 1), id];
}

export function useStreamingId(ids: string[]): string | undefined {
  return useStore(useData().open.state, (all) => ids.find((id) => all[id]?.status === 'streaming'));
}

export function useIsSaved(id: string): boolean {
  return useStore(useData().bookmarks.ids, (ids) => ids.has(id));
}

/** Whether the answer has, or will have, something to bookmark or share. */
export function useCanKeep(id: string): boolean {
  return useStore(useData().open.state, ({ [id]: answer }) =>
    answer?.status === 'failed' ? answer.blocks.some(hasContent) : answer !== null,
  );
}

/** An address that an image can load: the device's own copy when there is one. */
export function usePictureUrl(url: string): string {
  const { env, photos } = useData();
  return useStore(photos.copies, (copies) => copies[url]) ?? absoluteUrl(env.serverUrl, url);
}
