import { hasContent, type Answer } from './answer.ts';
import type { AnswerRequest } from './request.ts';

export interface TurnLink {
  id: string;
  parentId?: string | null;
  retryOf?: string | null;
}

export function linkOf({ id, request }: { id: string; request: AnswerRequest }): TurnLink {
  return { id, parentId: request.kind === 'ask' ? request.parentId : undefined, retryOf: request.retryOf };
}

/** Puts each turn after the one that it follows, whenever it was asked. Give the turns oldest first. */
export function inThreadOrder<Turn extends TurnLink>(turns: Turn[]): Turn[] {
  const followUps = new Map<TurnLink['parentId'], Turn[]>();
  for (const turn of turns.filter(({ parentId }) => parentId)) {
    followUps.set(turn.parentId, [...(followUps.get(turn.parentId) ?? []), turn]);
  }
  const ordered = new Set<Turn>();
  function place(turn: Turn): void {
    if (ordered.has(turn)) return;
    ordered.add(turn);
    // A follow-up may still name the answer that this one replaced.
    for (const id of [turn.retryOf, turn.id]) followUps.get(id)?.forEach(place);
  }
  [...turns.filter(({ parentId }) => !parentId), ...turns].forEach(place);
  return [...ordered];
}

/** Whether an answer holds, or may yet hold, something that its user would miss. */
export function hasResult({ status, blocks, trip }: Answer): boolean {
  return status === 'complete' || status === 'streaming' || trip !== undefined || blocks.some(hasContent);
}

const isSearchOnly = ({ request, notices }: Answer) =>
  request.kind === 'ask' && notices.some(({ code }) => code === 'no-model');

/** Of a retry that has ended and the answer that it repeats, one stays. Server and app both decide by this. */
export function takesPlaceOf(retry: Answer, earlier: Answer): boolean {
  const lostItsModel = isSearchOnly(retry) && !isSearchOnly(earlier) && retry.title === earlier.title;
  return (retry.status === 'complete' && !lostItsModel) || !hasResult(earlier);
}
