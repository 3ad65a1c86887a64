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
  server = await startServer({ TRUST_PROXY: 'loopback' });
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

describe('the caps', () => {
  function from(forwardedFor: string, { anonymous } = server) {
    const post = (path: string, body: object) =>
      anonymous.request('POST', path, body, { 'x-forwarded-for': forwardedFor });
    return {
      send: async (email: string) => (await post('/auth/code', { email })).status,
      verify: async (email: string, code = wrongFor(email)) => (await post('/auth/verify', { email, code })).status,
    };
  }

  async function repeated(times: number, request: (round: number) => Promise<number>) {
    const statuses = [];
    for (let round = 0; round < times; round++) statuses.push(await request(round));
    return statuses;
  }

  /** Asks for a code and guesses five times. Resolves to the number of guesses that were heard. */
  async function guess(email: string, network: string) {
    await from(network).send(email);
    return (await repeated(5, () => from(network).verify(email))).filter((status) => status === 400).length;
  }

  test('let a stranger neither replace the owner’s code, use it up, nor use up the sends and tries', async () => {
    const [email, owner] = [newEmail(), from('192.0.2.1')];
    await owner.send(email);
    const code = server.lastCode(email);
    expect(await repeated(10, () => guess(email, '198.51.100.1'))).toEqual([5, 5, 0, 0, 0, 0, 0, 0, 0, 0]);
    expect([await from('198.51.100.1').send(email), await from('192.0.2.2').send(email)]).toEqual([429, 204]);
    expect(await owner.verify(email, code)).toBe(200);
  });

  test('hear 15 guesses an hour and 40 a day, from however many networks', async () => {
    const email = newEmail();
    const heard = [];
    for (let hour = 0; hour < 4; hour++) {
      const rounds = await repeated(4, (round) => guess(email, `198.51.100.${hour * 4 + round}`));
      heard.push(rounds.reduce((sum, count) => sum + count));
      server.skipTime(HOUR);
    }
    expect(heard).toEqual([15, 15, 10, 0]);
  });

  test('leave the owner a long code when strangers have used up every try and send', async () => {
    const [email, owner] = [newEmail(), from('192.0.2.1')];
    const longCode = () => server.logs.findLast((line) => line.includes(email))?.match(/(?: \d{4}){4}/)?.[0];
    await owner.send(email);
    expect(longCode()).toBeUndefined();
    await repeated(13, (round) => guess(email, `198.51.100.${round}`));
    expect([await owner.send(email), await from('192.0.2.2').verify(email, '1'.repeat(16))]).toEqual([429, 400]);
    expect(await from('192.0.2.2').verify(email, server.lastCode(email))).toBe(429);
    expect(await owner.verify(newEmail(), longCode())).toBe(400);
    expect(await repeated(2, () => owner.verify(email, longCode()))).toEqual([200, 400]);

    await repeated(2, () => owner.send(email));
    server.skipTime(10 * MINUTE);
    expect(await owner.verify(email, longCode())).toBe(400);
  });

  test('refuse a send only while a recent code works, from any network', async () => {
    const [email, owner] = [newEmail(), from('192.0.2.1')];
    expect((await repeated(15, (round) => from(`198.51.100.${round}`).send(email))).indexOf(429)).toBe(13);
    server.skipTime(5 * MINUTE);
    expect([await from('198.51.100.1').send(email), await owner.send(email)]).toEqual([204, 429]);
    const code = server.lastCode(email);
    expect([await owner.verify(email, code), await from('198.51.100.1').verify(email, code)]).toEqual([200, 400]);
  });

  test('count the address that a trusted proxy saw, not one that the client made up', async () => {
    const email = newEmail();
    expect((await repeated(9, (round) => from(`192.0.2.${round}, 203.0.113.1`).send(email))).indexOf(429)).toBe(8);
  });

  test('without TRUST_PROXY still tell a proxy’s users apart, bound made-up ones, and warn once', async () => {
    const unset = await startServer({ CODES_PER_CLIENT: '2' });
    onTestFinished(unset.close);
    expect(await repeated(3, () => from('203.0.113.1', unset).send(newEmail()))).toEqual([204, 204, 429]);
    expect((await repeated(20, (round) => from(`192.0.2.${round}`, unset).send(newEmail()))).indexOf(429)).toBe(18);
    expect(unset.logs.filter((line) => line.includes('TRUST_PROXY'))).toHaveLength(1);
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
