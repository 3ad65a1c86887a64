import type { Answer, AnswerEvent, FinalEvent } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** A run of events, one JSON object a line, the last of which has the id `last_id`. */
    answer_events: { answer_id: string; last_id: number; created_at: string; lines: string };
  }
}

/** Events in JSON with consecutive ids, of which `lastId` is the last. */
export interface Batch {
  lastId: number;
  lines: string[];
}

export function after(lastSeen: number, { lastId, lines }: Batch): Batch {
  return { lastId, lines: lines.slice(Math.max(0, lines.length - (lastId - lastSeen))) };
}

export async function appendEvents(db: Database, batches: (Batch & { answerId: string })[], now: Date): Promise<void> {
  const rows = batches
    .filter(({ lines }) => lines.length > 0)
    .map(({ answerId, lastId, lines }) => ({
      answer_id: answerId,
      last_id: lastId,
      created_at: now.toISOString(),
      lines: lines.join('\n'),
    }));
  if (rows.length === 0) return;
  await db
    .insertInto('answer_events')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Puts a finished answer's whole log in one row, in place of the many that it was written in. */
export async function compactLog(trx: Database, whole: Batch & { answerId: string }, now: Date): Promise<void> {
  await trx.deleteFrom('answer_events').where('answer_id', '=', whole.answerId).execute();
  await appendEvents(trx, [whole], now);
}

/** Batches may overlap, so each is cut to what follows the one before. */
export async function readEvents(db: Database, answerId: string, lastSeen: number): Promise<Batch[]> {
  const rows = await db
    .selectFrom('answer_events')
    .select(['last_id', 'lines'])
    .where('answer_id', '=', answerId)
    .where('last_id', '>', lastSeen)
    .orderBy('last_id')
    .execute();
  return rows.map((row, index) =>
    after(rows[index - 1]?.last_id ?? lastSeen, { lastId: row.last_id, lines: row.lines.split('\n') }),
  );
}

export async function dropLogsBefore(db: Database, instant: string): Promise<void> {
  const old = db.selectFrom('answer_events').select('answer_id').where('created_at', '<', instant);
  await db.deleteFrom('answer_events').where('answer_id', 'in', old).execute();
}

function finalEventOf({ status, failure, expiresAt, cachedAt }: Answer): FinalEvent {
  if (status === 'failed') return { type: 'error', code: 'failed', ...failure };
  return { type: 'done', status: status === 'complete' ? 'complete' : 'incomplete', expiresAt, cachedAt };
}

/** A finished answer told in the fewest events. They also complete any earlier part of its stream. */
export function retell(answer: Answer, withdrawn: string[]): AnswerEvent[] {
  const { trip, days, suggestions, sources, attachments } = answer;
  const [opening] = answer.blocks;
  const placeholder = opening?.type === 'text' && ['ask', 'skill'].includes(answer.request.kind);
  return [
    ...(placeholder
      ? [{ type: 'text' as const, id: opening.id, icon: opening.icon, payload: { text: '' }, sourceRefs: [] }]
      : []),
    ...(attachments ? [{ type: 'attachments' as const, attachments }] : []),
    ...withdrawn.map((id) => ({ type: 'remove' as const, id })),
    ...(answer.steps ?? []).map((step) => ({ type: 'stage' as const, stage: 'searching', step })),
    ...(sources.length > 0 ? [{ type: 'sources' as const, sources }] : []),
    ...answer.blocks,
    ...(trip && days ? [{ type: 'trip' as const, trip, days }] : []),
    { type: 'title', title: answer.title },
    ...answer.notices.map((notice) => ({ type: 'notice' as const, ...notice })),
    ...(suggestions.length > 0 ? [{ type: 'suggestions' as const, suggestions }] : []),
    finalEventOf(answer),
  ];
}
