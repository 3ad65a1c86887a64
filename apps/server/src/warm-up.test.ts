import { expect, onTestFinished, test, vi } from 'vitest';
import { startModelStandIn } from '../testing/model-stand-in.ts';
import { startSearchStandIn } from '../testing/search-stand-in.ts';
import { startServer } from '../testing/server.ts';
import { warmUp } from './warm-up.ts';

test('the warm-up runs asks, and none is sent, stored, logged or counted', async () => {
  const [model, search] = await Promise.all([startModelStandIn(), startSearchStandIn()]);
  const server = await startServer({ MODEL_URL: model.url, SEARXNG_URL: search.url });
  onTestFinished(async () => void (await Promise.all([server, model, search].map((each) => each.close()))));
  const { db, metrics } = server.services.platform;
  const searches = vi.spyOn(server.services.library, 'search');
  server.logs.length = 0;

  await warmUp(server.services);

  expect(searches.mock.calls.length).toBeGreaterThan(50);
  expect([model.requests, search.requests, server.logs]).toEqual([[], [], []]);
  expect(await db.selectFrom('users').select('id').execute()).toEqual([]);
  expect(await metrics.registry.metrics()).not.toMatch(/^(?:answers|http_requests)_total/m);
});
