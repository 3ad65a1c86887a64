import { once } from 'node:events';
import { get } from 'node:http';
import { serverConfigSchema } from '@visual-ai-answer/contract';
import { decodeJwt } from 'jose';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { scriptAsks } from '../../../testing/scripted-writer.ts';
import { startServer } from '../../../testing/server.ts';
import { readConfig } from '../../base/settings/config.ts';
import { thirdParties } from '../../base/settings/third-parties.ts';

const server = await startServer({ LOG_LEVEL: 'trace' });
afterAll(server.close);

test('/config says where codes go, and that nothing leaves this machine', async () => {
  expect(serverConfigSchema.parse(await server.anonymous.json('/config'))).toMatchObject({
    codes: { email: 'log', phone: 'log' },
    mapStyleUrl: null,
    model: { ready: false },
    thirdParties: [],
  });
});

test('outside services that get users’ words are named, without their keys', () => {
  const config = readConfig({ MODEL_URL: 'https://user:key@models.example/v1', SEARXNG_URL: 'http://localhost:8888' });
  expect(thirdParties(config)).toEqual([
    { name: 'models.example', purpose: 'model' },
    { name: 'wikipedia.org', purpose: 'search' },
    { name: 'Web search engines, through SearXNG', purpose: 'search' },
  ]);
});

test('logs are JSON and hold no user’s text, even at their most talkative', async () => {
  scriptAsks(server);
  const ana = await server.signIn();
  await ana.ask('is zanzibar safe');
  await ana.get('/places?q=zanzibar');
  await ana.get('/zanzibar');
  await ana.post('/answers', { kind: 'zanzibar' });
  expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: '/places', status: 200 }),
  );
  expect(server.logs.join()).not.toMatch(new RegExp(`zanzibar|${ana.token}`, 'i'));
});

test('metrics are for this machine, or for whoever has the token', async () => {
  const metrics = await (await server.anonymous.get('/metrics')).text();
  for (const name of [
    'answer_first_content_seconds',
    'answer_blocks_dropped_total',
    'answer_claims_unfound_total',
    'source_failures_total',
  ]) {
    expect(metrics).toContain(`# TYPE ${name} `);
  }
  expect(
    (await server.anonymous.request('GET', '/metrics', undefined, { 'x-forwarded-for': '192.0.2.1' })).status,
  ).toBe(401);

  for (const headers of [{ origin: 'https://other.example' }, { host: 'other.example' }]) {
    const [reply] = await once(get(`${server.url}/metrics`, { headers }), 'response');
    expect([reply.resume().statusCode, reply.headers['access-control-allow-origin']]).toEqual([401, undefined]);
  }

  const guarded = await startServer({ METRICS_TOKEN: 'scraper' });
  onTestFinished(guarded.close);
  expect((await guarded.anonymous.get('/metrics')).status).toBe(401);
  expect(
    (await guarded.anonymous.request('GET', '/metrics', undefined, { authorization: 'Bearer scraper' })).status,
  ).toBe(200);
});

test('OpenAPI describes the routes, and each that it marks as guarded refuses a stranger', async () => {
  type Paths = Record<string, Record<string, { security: unknown[] }>>;
  const { paths } = await server.anonymous.json<{ paths: Paths }>('/openapi.json');
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/answers', '/answers/{id}/events', '/history', '/places']),
  );
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      const { status } = await server.anonymous.request(method.toUpperCase(), path);
      expect(status === 401, `${method} ${path}`).toBe(security.length > 0);
    }
  }
});

test('OpenAPI gives each route its real status, the type of its reply and the shape of an error', async () => {
  type Paths = Record<string, Record<string, { responses: Record<string, { content?: object }> }>>;
  const { paths } = await server.anonymous.json<{ paths: Paths }>('/openapi.json');
  for (const [path, operations] of Object.entries(paths)) {
    for (const { responses } of Object.values(operations)) {
      expect(responses[204] ?? responses[200]?.content, path).toBeDefined();
      expect(JSON.stringify(responses.default), path).toContain('"message"');
    }
  }
  const { status } = await (await server.signIn()).delete('/history');
  expect(paths['/history']?.delete?.responses[status]).toEqual({ description: 'Done' });
});

test('a body that is not JSON is refused in the usual shape, with the security headers', async () => {
  for (const type of ['application/json', 'text/plain']) {
    const reply = await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': type },
      body: '{oops',
    });
    expect([reply.status, await reply.json()]).toEqual([400, { code: 'bad_input', message: expect.any(String) }]);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  }
});

test('no reply about a user may be kept in a cache', async () => {
  const user = await server.signIn();
  for (const reply of [await user.get('/history'), await user.get('/me/export'), await server.anonymous.get('/me')]) {
    expect(reply.headers.get('cache-control')).toBe('no-store');
  }
});

test('a session can be ended by its id alone, and an unknown id tells nothing', async () => {
  const user = await server.signIn();
  for (const sessionId of [decodeJwt(user.token).sid, crypto.randomUUID()]) {
    expect((await server.anonymous.post('/auth/revoke', { sessionId })).status).toBe(204);
  }
  expect((await user.get('/history')).status).toBe(401);
});
