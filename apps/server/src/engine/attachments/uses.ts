import { attachmentIdsOf, limits, type Answer, type AnswerRequest, type Attachment } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { attachmentsOwnedBy, deleteUnused, findAttachments } from './store.ts';

export const attachmentGone = () =>
  new Refusal(404, 'attachment_gone', 'That file is no longer on the server. Attach it again.');

/** The thread's attachments and then the request's. Each is looked up by its owner, as a device can make up a turn. */
export async function attachmentsFor(
  db: Database,
  userId: string,
  request: AnswerRequest,
  thread: Answer[],
): Promise<Attachment[] | undefined> {
  const own = attachmentIdsOf(request);
  const earlier = thread.flatMap(({ attachments = [] }) => attachments.map(({ id }) => id));
  const ids = [...new Set([...earlier, ...own])];
  if (ids.length === 0) return undefined;
  if (own.length > 0 && ids.length > limits.attachmentsInThread)
    throw new Refusal(400, 'too_many', `A thread can hold ${limits.attachmentsInThread} files. Ask a new question.`);
  const found = await findAttachments(db, userId, ids.slice(-limits.attachmentsInThread));
  if (!own.every((id) => found.some((each) => each.id === id))) throw attachmentGone();
  return found.map((each) => (own.includes(each.id) ? each : { ...each, thumbnail: undefined }));
}

/** Call in the transaction that stores the answer. False if any of its attachments is gone. */
export async function keepAttachments(trx: Database, userId: string, answer: Answer): Promise<boolean> {
  const ids = answer.attachments?.slice(-limits.attachmentsInThread).map(({ id }) => id) ?? [];
  if (ids.length === 0) return true;
  const held = await attachmentsOwnedBy(trx, userId).select('id').where('id', 'in', ids).execute();
  if (held.length === 0) return false;
  await trx
    .insertInto('attachment_uses')
    .values(held.map(({ id }) => ({ user_id: userId, answer_id: answer.id, attachment_id: id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return held.length === ids.length;
}

/** Deletes the attachments whose last answer is among these. */
export async function releaseAttachments(trx: Database, userId: string, answerIds: string[]): Promise<void> {
  const released = await trx
    .deleteFrom('attachment_uses')
    .where('user_id', '=', userId)
    .where('answer_id', 'in', answerIds)
    .returning('attachment_id')
    .execute();
  const ids = released.map((use) => use.attachment_id);
  if (ids.length > 0) await deleteUnused(trx).where('user_id', '=', userId).where('id', 'in', ids).execute();
}
