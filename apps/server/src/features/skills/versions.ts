import { draftOf, versionsUpTo, type Answer, type Draft, type RequestOf } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { findKept } from '../../engine/answers/kept.ts';
import { earlierIdOf } from '../../engine/answers/retries.ts';

/** The result whose place this request takes. Read it last, so that an edit made meanwhile is in it. */
export async function findReplaced(db: Database, userId: string, { id, retryOf, skill }: RequestOf<'skill'>) {
  const earlier = retryOf ? await findKept(db, userId, (await earlierIdOf(db, id)) ?? retryOf) : undefined;
  return earlier?.request.kind === 'skill' && earlier.request.skill === skill ? earlier : undefined;
}

function isAsWritten(text: string, answer: Answer | undefined): boolean {
  if (!answer || answer.unverified || answer.editedAt) return false;
  return draftOf(answer).text === text && !draftOf(answer).hasOwnWords;
}

/** A new result with the versions before it. A fragment that the user never worked on is not one. */
export function asNextVersion(written: Draft, { refine }: RequestOf<'skill'>, replaced: Answer | undefined): Draft {
  const mark = refine && !isAsWritten(refine.draft, replaced) && { hasOwnWords: true };
  const draft = { ...written, ...mark };
  const before = replaced ? draftOf(replaced) : { text: refine?.draft ?? '' };
  if (refine && draft.text === before.text) return { ...before, ...mark };
  const isFragment = !refine && replaced?.status !== 'complete' && !before.origin;
  const versions = isFragment ? [] : versionsUpTo(before);
  if (versions.length === 0) return draft;
  return { ...draft, versions, origin: refine ? { by: 'refining', instruction: refine.instruction } : { by: 'retry' } };
}
