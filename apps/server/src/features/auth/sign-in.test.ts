import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { renewedTokenHeader, signedInSchema } from '@visual-ai-answer/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../../../testing/client.ts';
import { startServer, type TestServer } from '../../../testing/server.ts';
import { sqliteFile } from '../../base/db/database.ts';
import { DAY, HOUR, MINUTE } from '../../base/time.ts';
import { findOrCreateUser } from '../../base/accounts/users.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const newEmail = () => `${randomUUID()}@example.com`;
const send = (address: object) => server.anonymous.post('/auth/code', address);
const verify = (body: object) => server.anonymous.post('/auth/verify', body);
const wrongFor = (email: string) => (server.lastCode(email) === '000000' ? '111111' : '000000');
const problemOf = async (reply: Response) => [reply.status, ((await reply.json()) as { code: string }).code];

describe('a code', () => {
  test.each([
    [{ email: ' Ana@Example.com ' }, { email: 'ana@example.com' }],
    [{ phone: '+44 (0)20 7946 0958' }, { phone: '+442079460958' }],
  ])('sent to %o signs in %o, once', async (typed, meant) => {
    expect((await send(typed)).status).toBe(204);
    const code = server.lastCode(Object.values(meant).join()) ?? '';
    const reply = await verify({ ...meant, code: `${code.slice(0, 3)} ${code.slice(3)}` });
    expect(signedInSchema.parse(await reply.json()).user).toMatchObject(meant);
    expect(await problemOf(await verify({ ...meant, code }))).toEqual([400, 'code_expired']);
  });

  test.each([{}, { email: 'ana@' }, { phone: '020 7946 0958' }, { email: 'a@example.com', phone: '+442079460958' }])(
    'is not sent to %o',
    async (address) => expect(await problemOf(await send(address))).toEqual([400, 'bad_input']),
  );

  test('is stored only as a hash, and expires after ten minutes', async () => {
    const email = newEmail();
    await send({ email });
    const stored = JSON.stringify(await server.services.platform.db.selectFrom('sign_in_codes').selectAll().execute());
    expect(stored).not.toMatch(new RegExp(`${email}|${server.lastCode(email)}`));
    server.skipTime(10 * MINUTE);
    expect(await problemOf(await verify({ email, code: server.lastCode(email) }))).toEqual([400, 'code_expired']);
  });

  test('allows five tries, even when they are made at once', async () => {
    const email = newEmail();
    await send({ email });
    const replies = await Promise.all(Array.from({ length: 9 }, () => verify({ email, code: wrongFor(email) })));
    const codes = (await Promise.all(replies.map(problemOf))).map(([, code]) => code);
    expect(codes.filter((code) => code === 'wrong_code')).toHaveLength(4);
    expect(await problemOf(await verify({ email, code: server.lastCode(email) }))).toEqual([400, 'too_many_tries']);
    await send({ email });
    expect((await verify({ email, code: server.lastCode(email) })).status).toBe(200);
  });

  test('sent again does not give unlimited tries or sends', async () => {
    const email = newEmail();
    for (let round = 0; round < 3; round++) {
      await send({ email });
      for (let attempt = 0; attempt < 5; attempt++) await verify({ email, code: wrongFor(email) });
    }
    for (let round = 3; round < 8; round++) expect((await send({ email })).status).toBe(204);
    expect(await problemOf(await verify({ email, code: server.lastCode(email) }))).toEqual([429, 'rate_limited']);
    const refused = await send({ email });
    expect([refused.status, Number(refused.headers.get('retry-after')) > 3000]).toEqual([429, true]);
    server.skipTime(HOUR);
    expect((await server.signIn(email)).user.email).toBe(email);
  });

  test.each([
    [{ locale: 'pt_BR' }, 'BRL'],
    [{ locale: 'ja' }, 'JPY'],
    [{ locale: 'en-GB', currency: 'CHF' }, 'CHF'],
    [{ locale: 'not a locale' }, 'USD'],
  ])('verified with %o starts an account in %s', async (device, currency) => {
    const email = newEmail();
    await send({ email });
    expect(await (await verify({ email, code: server.lastCode(email), ...device })).json()).toMatchObject({
      user: { currency },
    });
  });
});

describe('the cap per client', () => {
  async function statusesFrom(env: Record<string, string>, forwardedFor: string[]): Promise<number[]> {
    const capped = await startServer({ CODES_PER_CLIENT: '2', ...env });
    onTestFinished(capped.close);
    const statuses = [];
    for (const client of forwardedFor) {
      const reply = await capped.anonymous.request(
        'POST',
        '/auth/code',
        { email: newEmail() },
        { 'x-forwarded-for': client },
      );
      statuses.push(reply.status);
    }
    return statuses;
  }

  test('ignores X-Forwarded-For unless a proxy is trusted', async () => {
    expect(await statusesFrom({}, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([204, 204, 429]);
  });

  test('behind a proxy counts the address that the proxy saw, not one that the client made up', async () => {
    const clients = ['192.0.2.7, 192.0.2.1', '192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
    expect(await statusesFrom({ TRUST_PROXY: 'loopback' }, clients)).toEqual([204, 204, 429, 204]);
  });
});

describe('a session', () => {
  test('needs a token that this server signed', async () => {
    const { token } = await server.signIn();
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${token.split('.')[1]}.`;
    for (const bad of [undefined, 'nonsense', unsigned, `${token.slice(0, -4)}AAAA`]) {
      expect(await problemOf(await clientOf(server.url, bad).get('/history'))).toEqual([401, 'signed_out']);
    }
  });

  test('ends at sign-out, on that device only', async () => {
    const email = newEmail();
    const [phone, laptop] = [await server.signIn(email), await server.signIn(email)];
    const signedOut = await phone.request('POST', '/auth/signout', undefined, { 'content-type': 'application/json' });
    expect(signedOut.status).toBe(204);
    expect(await problemOf(await phone.get('/history'))).toEqual([401, 'signed_out']);
    expect((await laptop.get('/history')).status).toBe(200);
  });

  test('renews while in use and otherwise lapses', async () => {
    const ana = await server.signIn();
    expect((await ana.get('/history')).headers.has(renewedTokenHeader)).toBe(false);
    server.skipTime(20 * DAY);
    const renewed = (await ana.get('/history')).headers.get(renewedTokenHeader) ?? '';
    server.skipTime(20 * DAY);
    expect((await ana.get('/history')).status).toBe(401);
    expect((await clientOf(server.url, renewed).get('/history')).status).toBe(200);
  });

  test('tells a device that its account was deleted, also after the token has expired', async () => {
    const ana = await server.signIn();
    await ana.delete('/me');
    expect(await problemOf(await ana.get('/history'))).toEqual([401, 'account_deleted']);
    server.skipTime(31 * DAY);
    expect(await problemOf(await ana.get('/history'))).toEqual([401, 'account_deleted']);
  });
});

test('a deleted account’s address is in no file, however many accounts share its pages', async () => {
  const sqlite = await startServer({ DATABASE_URL: '' });
  onTestFinished(sqlite.close);
  const { platform, answers } = sqlite.services;
  const users = [];
  for (let index = 0; index < 60; index++) {
    users.push(await findOrCreateUser(platform.db, { email: `leaving-${newEmail()}` }, new Date(), 'EUR'));
  }
  for (const { id, email } of users.slice(0, 30)) {
    await answers.eraseUser(id);
    expect(readFileSync(sqliteFile(sqlite.dataDir)).includes(email ?? '')).toBe(false);
  }
});
