import { Readable } from 'node:stream';
import { currencyCode, preferenceChangeSchema, userSchema } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { contentOfType, noContent } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { AnswerParts } from '../../engine/answers/answers.ts';
import { takeRevision } from '../../engine/answers/changes.ts';
import { changePreferences } from '../../base/accounts/preferences.ts';
import { exportOf } from './export.ts';
import { profileOf, setCurrency } from '../../base/accounts/profile.ts';

const response = { 200: userSchema };
const changes = z
  .object({ currency: z.string().trim().toUpperCase().pipe(currencyCode), preferences: preferenceChangeSchema })
  .partial()
  .refine(({ currency, preferences }) => currency ?? preferences, 'Give a currency or preferences to change');

export function accountRoutes(app: App, { platform: { db, now, scrub }, answers }: AnswerParts): void {
  app.get('/me', { schema: { summary: 'The signed-in user', response } }, ({ userId }) => profileOf(db, userId));

  app.patch(
    '/me',
    { schema: { summary: 'Change the default currency, About me or the blocked sites', body: changes, response } },
    async ({ userId, body: { currency, preferences } }) => {
      await db.transaction().execute(async (trx) => {
        await takeRevision(trx, userId);
        if (currency) await setCurrency(trx, userId, currency);
        if (preferences) await changePreferences(trx, userId, preferences, now());
      });
      if (preferences) await scrub();
      return profileOf(db, userId);
    },
  );

  app.get(
    '/me/export',
    { schema: { summary: 'Everything stored about the user', replies: contentOfType('application/json') } },
    async ({ userId }, reply) => {
      const document = Readable.from(exportOf(db, await profileOf(db, userId), now()), { objectMode: false });
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="visual-ai-answer.json"')
        .send(document);
    },
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account and all its data', replies: noContent } },
    async ({ userId }, reply) => {
      await answers.eraseUser(userId);
      return reply.status(204).send();
    },
  );
}
