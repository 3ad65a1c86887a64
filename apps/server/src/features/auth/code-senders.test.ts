import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../../testing/loopback.ts';
import { startServer, type TestServer } from '../../../testing/server.ts';

const mails: { to: string[]; message: string }[] = [];
const refusals = {
  nobody: [550, 'No such user'],
  unknown: [550, '5.1.1 User unknown'],
  postfix: [554, '5.7.1 <postfix@example.com>: Relay access denied'],
  exim: [550, 'relay not permitted'],
  from: [553, '5.1.8 Domain not found'],
};
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    username === 'codes' && password === 'p@ss' ? done(null, { user: username }) : done(new Error('Bad login')),
  onRcptTo: ({ address }, _session, done) => {
    const [responseCode, words] = refusals[address.split('@')[0]] ?? [];
    done(words ? Object.assign(new Error(words), { responseCode }) : null);
  },
  async onData(stream, { envelope }, done) {
    mails.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
    done();
  },
});

const texts: { path: string; authorization?: string; form: Record<string, string> }[] = [];
const twilioFaults: Record<string, [number, number]> = { '+442079460001': [400, 21408], '+442079460002': [429, 20429] };
const twilio = await listenOnLoopback(async (request, response, { pathname }) => {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  texts.push({ path: pathname, authorization: request.headers.authorization, form });
  const [status, code] = twilioFaults[form.To ?? ''] ?? [201];
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(
    JSON.stringify(code ? { code, message: `Refused ${form.To}`, status } : { sid: 'SM1', status: 'queued' }),
  );
});

const mailSettings = (password: string) => ({
  NODE_ENV: 'production',
  SMTP_URL: `smtp://codes:${password}@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
  MAIL_FROM: 'Answers <codes@example.com>',
});

let server: TestServer;
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const sms = {
    TWILIO_URL: twilio.url,
    TWILIO_ACCOUNT_SID: 'AC123',
    TWILIO_AUTH_TOKEN: 'token',
    TWILIO_FROM: '+1 (500) 555-0006',
  };
  server = await startServer({ ...mailSettings('p%40ss'), ...sms, CODES_PER_CLIENT: '3' });
});
afterAll(async () => {
  await server.close();
  await twilio.close();
  smtp.close();
});

test('a mailed code signs in, and is in no log', async () => {
  await server.anonymous.post('/auth/code', { email: 'Ana@example.com' });
  expect(mails).toEqual([
    { to: ['ana@example.com'], message: expect.stringContaining('From: Answers <codes@example.com>') },
  ]);
  const code = /^(\d{6}) is your/m.exec(mails[0]?.message ?? '')?.[1];
  expect((await server.anonymous.post('/auth/verify', { email: 'ana@example.com', code })).status).toBe(200);
  expect(server.logs.join()).not.toContain(code);
});

test('a texted code goes to Twilio as its API asks, and signs in', async () => {
  const phone = '+442079460958';
  await server.anonymous.post('/auth/code', { phone });
  expect(texts.at(-1)).toEqual({
    path: '/2010-04-01/Accounts/AC123/Messages.json',
    authorization: `Basic ${btoa('AC123:token')}`,
    form: { To: phone, From: '+15005550006', Body: expect.any(String) },
  });
  expect(
    (await server.anonymous.post('/auth/verify', { phone, code: texts.at(-1)?.form.Body?.slice(0, 6) })).status,
  ).toBe(200);
});

test.each([
  [{ email: 'nobody@example.com' }, 400, 'cannot be delivered'],
  [{ email: 'unknown@example.com' }, 400, 'cannot be delivered'],
  [{ phone: '+442079460001' }, 400, 'that country'],
  [{ phone: '+442079460002' }, 503, 'could not be sent'],
])('a refusal for %o reaches the user as %i', async (address, status, words) => {
  const reply = await server.anonymous.post('/auth/code', address);
  expect([reply.status, await reply.text()]).toEqual([status, expect.stringContaining(words)]);
  expect(server.logs.join()).not.toContain(Object.values(address).join());
});

test.each([
  ['postfix@example.com', '554 5.7.1'],
  ['exim@example.com', '550'],
  ['from@example.com', '553 5.1.8'],
])('a relay’s refusal of %s is logged as %s, and is not the user’s fault', async (email, status) => {
  expect((await server.anonymous.post('/auth/code', { email })).status).toBe(503);
  expect(JSON.parse(server.logs.at(-1))).toMatchObject({ level: 'error', channel: 'mail', err: { status } });
  expect(server.logs.join()).not.toContain(email);
});

test('sends that fail use up nothing, and leave the earlier code working', async () => {
  const phone = '+442079460003';
  const send = async () => (await server.anonymous.post('/auth/code', { phone })).status;
  await send();
  const code = texts.at(-1)?.form.Body?.slice(0, 6);
  for (const [fault, status] of [
    [[400, 21408], 400],
    [[429, 20429], 503],
  ]) {
    twilioFaults[phone] = fault;
    for (let round = 0; round < 14; round++) expect(await send()).toBe(status);
  }
  expect((await server.anonymous.post('/auth/verify', { phone, code })).status).toBe(200);
});

test('production never falls back on the log', async () => {
  const broken = await startServer(mailSettings('wrong'));
  onTestFinished(broken.close);
  expect(await server.anonymous.json('/config')).toMatchObject({ codes: { email: 'mail', phone: 'sms' } });
  expect(await broken.anonymous.json('/config')).toMatchObject({ codes: { email: 'mail', phone: 'off' } });
  expect((await broken.anonymous.post('/auth/code', { email: 'ana@example.com' })).status).toBe(503);
  expect((await broken.anonymous.post('/auth/code', { phone: '+442079460958' })).status).toBe(400);
  expect(broken.logs.join()).toContain('EAUTH');
  expect(broken.logs.join()).not.toMatch(/code: \d/);
});
