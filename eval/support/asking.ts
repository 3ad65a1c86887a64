import { clientOf } from '../../apps/server/testing/client.ts';
import { startModelStandIn } from '../../apps/server/testing/model-stand-in.ts';
import { startSearchStandIn } from '../../apps/server/testing/search-stand-in.ts';
import { spawnServer } from '../../apps/server/testing/server-process.ts';
import { unlimited } from '../../bench/load/process.ts';

/** The real server between a search stand-in and a model stand-in with a context of 32,000 tokens. */
export async function startAsking(settings: Record<string, string> = {}) {
  const [model, search] = await Promise.all([startModelStandIn(), startSearchStandIn()]);
  const standIns = { MODEL_URL: model.url, MODEL_CONTEXT_TOKENS: '32000', SEARXNG_URL: search.url };
  const server = await spawnServer({ ...standIns, ...unlimited, ...settings });
  return {
    model,
    search,
    user: clientOf(server.url, await server.tokenFor('eval@example.com')),
    async [Symbol.asyncDispose]() {
      await server.close();
      await Promise.all([model.close(), search.close()]);
    },
  };
}
