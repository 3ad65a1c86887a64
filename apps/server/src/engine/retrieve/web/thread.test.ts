import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../testing/loopback.ts';
import { OutsideError } from '../../../base/net/download.ts';
import { readConfig } from '../../../base/settings/config.ts';
import { queryOf } from '../query.ts';
import { Unreadable } from '../unreadable.ts';
import { openWebThread } from './thread.ts';

const endless = Promise.withResolvers();
const site = await listenOnLoopback((_, response, { pathname }) => {
  if (pathname === '/endless') endless.resolve(response);
  else response.writeHead(429, { 'retry-after': '30' }).end();
});
const releases = [site.close];
const config = readConfig({ PUBLIC_SOURCES: 'off', SEARXNG_URL: site.url });
const web = await openWebThread({ config, onClose: (release) => releases.push(release) });
afterAll(() => Promise.all(releases.map((release) => release())));

test('a failure in the thread keeps its class and fields', async () => {
  const refusal = await web.engines[0].search(queryOf('tea'), new AbortController().signal).catch((error) => error);
  expect(refusal).toBeInstanceOf(OutsideError);
  expect(refusal).toMatchObject({ status: 429, retryAfterMs: 30_000 });
  await expect(web.read({ url: `${site.url}/a`, occasion: 'named' })).rejects.toStrictEqual(
    new Unreadable('the site turns away automatic readers'),
  );
});

test('stopping a reading hangs up on the site', async () => {
  const stop = new AbortController();
  const reading = web.read({ url: `${site.url}/endless`, occasion: 'named' }, stop.signal);
  const hungUp = once(await endless.promise, 'close');
  stop.abort();
  await expect(reading).rejects.toThrow('aborted');
  await hungUp;
});
