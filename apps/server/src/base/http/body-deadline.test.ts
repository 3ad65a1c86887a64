import { once } from 'node:events';
import { request } from 'node:http';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { limitBodyTime } from './body-deadline.ts';
import { sendProblem } from './problems.ts';

test('only a signed-in user’s large body may arrive slowly', async () => {
  const app = Fastify({ forceCloseConnections: true }).setErrorHandler(sendProblem);
  onTestFinished(() => app.close());
  limitBodyTime(app, 1);
  app.addHook('onRequest', async (incoming) => void (incoming.userId = incoming.headers.authorization));
  app.post('/small', () => 'taken');
  app.post('/large', { config: { largeBody: true } }, () => 'taken');
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function begin(path, authorization) {
    const headers = { authorization, 'content-type': 'application/json', 'content-length': 2 };
    const sending = request(url + path, { method: 'POST', headers }).on('error', () => undefined);
    const status = once(sending, 'response').then(([response]) => response.resume().statusCode);
    sending.write('{');
    await once(app.server, 'request');
    return { sending, status };
  }

  const upload = await begin('/large', 'ana');
  expect(await (await begin('/small', 'ana')).status).toBe(408);
  expect(await (await begin('/large', '')).status).toBe(408);
  upload.sending.end('}');
  expect(await upload.status).toBe(200);
});
