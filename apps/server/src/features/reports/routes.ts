import { reportSchema } from '@visual-ai-answer/contract';
import { noContent } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { Platform } from '../../base/platform.ts';
import { addReport } from './reports.ts';

export function reportRoutes(app: App, { platform: { db, log, now } }: { platform: Platform }): void {
  app.post(
    '/reports',
    { schema: { summary: 'Report an answer to the operator', replies: noContent, body: reportSchema } },
    async ({ userId, body: { answerId, reason } }, reply) => {
      await addReport(db, userId, answerId, reason, now());
      log.warn({ reason }, 'An answer was reported. The reports command shows it.');
      return reply.status(204).send();
    },
  );
}
