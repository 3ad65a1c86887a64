import type { Answer, ReportReason } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { notFound } from '../../engine/answers/admission.ts';
import { findAnswer } from '../../engine/answers/store.ts';
import { findSnapshot } from '../../engine/answers/bookmarks.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** A report keeps no copy of its answer, so deleting the answer leaves only the reason and the date. */
    reports: { user_id: string; answer_id: string; reason: ReportReason; created_at: string };
  }
}

export async function reportedAnswer(db: Database, userId: string, answerId: string): Promise<Answer | undefined> {
  const stored = await findAnswer(db, answerId);
  return stored?.userId === userId ? stored.answer : findSnapshot(db, userId, answerId);
}

/** A second report of one answer takes the place of the first. */
export async function addReport(db: Database, userId: string, answerId: string, reason: ReportReason, now: Date) {
  if (!(await reportedAnswer(db, userId, answerId))) throw notFound();
  const report = { reason, created_at: now.toISOString() };
  await db
    .insertInto('reports')
    .values({ user_id: userId, answer_id: answerId, ...report })
    .onConflict((conflict) => conflict.columns(['user_id', 'answer_id']).doUpdateSet(report))
    .execute();
}

/** Newest first. */
export function reportRows(db: Database) {
  return db
    .selectFrom('reports')
    .select(['answer_id as answerId', 'reason', 'created_at as createdAt'])
    .orderBy('created_at', 'desc');
}
