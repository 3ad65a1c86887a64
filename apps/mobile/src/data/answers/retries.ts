import { takesPlaceOf, type Answer } from '@visual-ai-answer/contract';
import type { Sql } from '../store/database.ts';
import { listTables } from '../store/list-tables.ts';
import type { Store } from '../store/store.ts';
import type { OpenAnswers, Setback } from './open-answers.ts';

interface Parts {
  store: Store;
  open: OpenAnswers;
}

async function moveFollowUps(store: Store, sql: Sql, from: Answer, parentId: string): Promise<void> {
  for (const turn of await listTables.history.turnLinks(sql, from.threadId)) {
    const followUp = turn.parentId === from.id ? await listTables.history.get(sql, turn.id) : undefined;
    if (followUp?.answer.request.kind !== 'ask') continue;
    const answer = { ...followUp.answer, request: { ...followUp.answer.request, parentId } };
    await store.update(sql, { ...followUp, answer });
  }
}

/**
 * Does on the device what the server does when a retry ends: one of the two answers stays. A retry that the server
 * never stored replaces nothing. Resolves to whether the retry gave way.
 */
export async function settleRetry(
  { store, open }: Parts,
  sql: Sql,
  retry: Answer & Setback,
  wasStored: boolean,
): Promise<boolean> {
  const { id, request, notices, failure, problem } = retry;
  const earlier = request.retryOf ? await open.load(sql, request.retryOf) : null;
  if (!earlier) return false;
  if (wasStored && takesPlaceOf(retry, earlier)) {
    await moveFollowUps(store, sql, earlier, id);
    await store.remove(sql, 'history', [earlier.id]);
    await open.reload(sql, [earlier.id]);
    return false;
  }
  open.show({ ...earlier, setback: { request, notices, failure, problem } });
  open.giveWay(id, earlier.id);
  await store.remove(sql, 'history', [id], 'unlessSynced');
  return true;
}
