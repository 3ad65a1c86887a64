import { existsSync } from 'node:fs';
import { outlineOf, outlineText, reportReasons, type Answer } from '@visual-ai-answer/contract';
import { SettingsError, type Config } from '../../base/settings/config.ts';
import { openDatabase, sqliteFile } from '../../base/db/database.ts';
import { createLog } from '../../base/log.ts';
import { findKept } from '../../engine/answers/kept.ts';
import { reportRows } from './reports.ts';

/** Indented, and without control characters, so that no answer can pose as a report or steer the terminal. */
function quoted(answer: Answer): string {
  const { request } = answer;
  const origin = answer.unverified ? '(A copy from its user’s device, which this server may not have written.)\n' : '';
  const title = origin + ('text' in request ? request.text : answer.title);
  return outlineText({ ...outlineOf(answer), title })
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/^(?=.)/gm, '    ');
}

/** The newest reports as text for the operator, who is not told whose they are. */
export async function listReports(config: Config, [count = '50', ...rest]: string[]): Promise<string> {
  if (!/^[1-9]\d{0,5}$/.test(count) || rest.length > 0) throw new SettingsError(['Give one number, such as 20.']);
  if (!config.DATABASE_URL && !existsSync(sqliteFile(config.DATA_DIR))) {
    throw new SettingsError([`There is no database in ${config.DATA_DIR}. Set DATA_DIR as the server has it.`]);
  }
  const db = await openDatabase(config, createLog('silent'));
  try {
    const entries = [];
    for (const report of await reportRows(db).select('user_id').limit(Number(count)).execute()) {
      const answer = await findKept(db, report.user_id, report.answerId);
      const content = answer ? quoted(answer) : '    Its user has since deleted or replaced this answer.';
      entries.push(`${report.createdAt}  ${reportReasons[report.reason]}\n${content}`);
    }
    return entries.join('\n\n') || 'No answer has been reported.';
  } finally {
    await db.destroy();
  }
}
