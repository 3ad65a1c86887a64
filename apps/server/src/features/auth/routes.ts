import {
  currencyCode,
  emailSchema,
  renewedTokenHeader,
  signedInSchema,
  signInCodeSchema,
  type Address,
} from '@visual-ai-answer/contract';
import { z } from 'zod';
import { Refusal } from '../../base/http/refusal.ts';
import { noContent } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { Platform } from '../../base/platform.ts';
import { clientReader } from './client.ts';
import type { createCodes } from './codes.ts';
import type { Sessions } from './sessions.ts';
import { currencyOf, findOrCreateUser } from '../../base/accounts/users.ts';

const addressBody = z.object({ email: emailSchema.nullish(), phone: z.string().nullish() });

const verifyBody = addressBody.extend({
  code: signInCodeSchema,
  locale: z.string().max(100).optional().describe('Gives a new account its currency'),
  currency: currencyCode.optional().describe('A new account’s currency, where the device knows it'),
});

/** The numbering plans are large, so they are loaded when the first number comes. */
async function readPhone(written: string): Promise<string> {
  const { phoneSchema } = await import('@visual-ai-answer/contract/phone');
  const { data, error } = phoneSchema().safeParse(written);
  if (error) throw new Refusal(400, 'bad_input', error.issues[0]?.message ?? error.message);
  return data;
}

async function addressIn({ email, phone }: z.output<typeof addressBody>): Promise<Address> {
  if (email && !phone) return { email };
  if (phone && !email) return { phone: await readPhone(phone) };
  throw new Refusal(400, 'bad_input', 'Give either an email address or a phone number.');
}

/** Guards every route that is not marked public. It runs before the body is read. */
export function requireSession(app: App, sessions: Sessions): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const session = await sessions.check(/^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
    request.userId = session.userId;
    request.sessionId = session.id;
    if (session.renewedToken) reply.header(renewedTokenHeader, session.renewedToken);
  });
}

interface AuthParts {
  platform: Platform;
  codes: ReturnType<typeof createCodes>;
  sessions: Sessions;
}

export function authRoutes(app: App, { platform, codes, sessions }: AuthParts): void {
  const open = { config: { public: true }, bodyLimit: 4096 };
  const clientOf = clientReader(platform);

  app.post(
    '/auth/code',
    { ...open, schema: { summary: 'Send a sign-in code', replies: noContent, body: addressBody } },
    async (request, reply) => {
      await codes.send(await addressIn(request.body), clientOf(request));
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      ...open,
      schema: { summary: 'Exchange a code for a token', body: verifyBody, response: { 200: signedInSchema } },
    },
    async (request) => {
      const { body } = request;
      const address = await addressIn(body);
      await codes.redeem(address, body.code, clientOf(request));
      const user = await findOrCreateUser(
        platform.db,
        address,
        platform.now(),
        body.currency ?? currencyOf(body.locale),
      );
      return { token: await sessions.open(user.id), user };
    },
  );

  // A device that signs out offline forgets its token, and keeps only this id, which is good for nothing else.
  app.post(
    '/auth/revoke',
    {
      ...open,
      schema: { summary: 'End a session by its id', replies: noContent, body: z.object({ sessionId: z.uuid() }) },
    },
    async (request, reply) => {
      await sessions.end(request.body.sessionId);
      return reply.status(204).send();
    },
  );

  app.post('/auth/signout', { schema: { summary: 'End this session', replies: noContent } }, async (request, reply) => {
    await sessions.end(request.sessionId);
    return reply.removeHeader(renewedTokenHeader).status(204).send();
  });
}
