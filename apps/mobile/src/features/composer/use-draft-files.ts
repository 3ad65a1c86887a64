import type { AnswerKind } from '@visual-ai-answer/contract';
import { useState } from 'react';
import { filesKeyOf, useData, useStoredValue, type DraftFile, type DraftKey, type PickedFile } from '../../data';
import type { Problem } from './StatusLine';

export type DraftFiles = ReturnType<typeof useDraftFiles>;

const none: DraftFile[] = [];

/** The files of the draft under this key. They upload as soon as they are added, for a request of this kind. */
export function useDraftFiles(key: DraftKey, kind: AnswerKind) {
  const { uploads } = useData();
  const [items] = useStoredValue(filesKeyOf(key), none);
  const [problem, setProblem] = useState<Problem>();
  return {
    items,
    kind,
    /** Why the last files were not added. */
    problem,
    setProblem,
    add(picked: PickedFile[]) {
      if (picked.length > 0) void uploads.add(key, kind, picked).then(setProblem);
    },
    remove(id: string) {
      setProblem(undefined);
      uploads.remove(key, id);
    },
    retry: () => uploads.retry(key),
    /** Waits for the uploads, and gives the request's `attachments`. */
    ids: () => uploads.ids(key),
    /** Call once a request has taken them. */
    release() {
      setProblem(undefined);
      uploads.release(key);
    },
  };
}
