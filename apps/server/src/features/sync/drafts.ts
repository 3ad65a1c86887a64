import { withDraftChange, type Answer, type Operation } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { Refusal } from '../../base/http/refusal.ts';
import type { AnswerParts } from '../../engine/answers/answers.ts';
import { unlistedIds } from '../../engine/answers/retries.ts';
import { parseAnswer } from '../../engine/answers/store.ts';

export type DraftOperation = Extract<Operation, { type: 'changeDraft' }>;

async function firstTurnOf(db: Database, userId: string, threadId: string): Promise<Answer | undefined> {
  const row = await db
    .selectFrom('answers')
    .select('body')
    .where('user_id', '=', userId)
    .where('thread_id', '=', threadId)
    .where('parent_id', 'is', null)
    .where('id', 'not in', unlistedIds(db))
    .orderBy('created_at', 'desc')
    .executeTakeFirst();
  return row && parseAnswer(row.body);
}

/** Applies a user's own change to a piece of writing, whichever answer holds it now. A deleted piece stays deleted. */
export async function changeDraft(parts: AnswerParts, userId: string, operation: DraftOperation): Promise<void> {
  const { answers, platform } = parts;
  const { answerId, threadId, change } = operation;
  const piece = (await answers.find(userId, answerId)) ?? (await firstTurnOf(platform.db, userId, threadId));
  if (piece?.request.kind !== 'skill') return;
  // The user has stopped it on their device, and that request was lost.
  if (piece.status === 'streaming') await answers.stop(userId, piece.id);
  try {
    await answers.edit(userId, piece.id, (answer) => withDraftChange(answer, change, answerId));
  } catch (error) {
    if (!(error instanceof Refusal) || error.code === 'account_full') throw error;
    const wasReplacedMeanwhile = error.code === 'not_found';
    if (wasReplacedMeanwhile) return changeDraft(parts, userId, operation);
    // A device keeps an operation only after a passing failure.
    throw new Refusal(503, 'busy', error.message);
  }
}
