import type { ReportReason } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { notFound } from '../../engine/answers/admission.ts';
import { findKept } from '../../engine/answers/kept.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** A report keeps no copy of its answer, so deleting the answer leaves only the reason and the date. */
    reports: { user_id: string; answer_id: string; reason: ReportReason; created_at: string };
  }
}

/** A second report of one answer takes the place of the first. */
export async function addReport(db: Database, userId: string, answerId: string, reason: ReportReason, now: Date) {
  if (!(await findKept(db, userId, answerId))) throw notFound();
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
