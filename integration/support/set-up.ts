import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach } from 'vitest';
import type { Environment } from '../../apps/mobile/src/data/environment.ts';
import { MINUTE } from '../../apps/server/src/base/time.ts';
import { startModelStandIn } from '../../apps/server/testing/model-stand-in.ts';
import { startServer } from '../../apps/server/testing/server.ts';
import { phoneOf } from './phone.ts';

export const REPLY = 'The first paragraph is here.\n\nThe second one follows it.\n\nThe third one ends it.';

/** One server and model for a test file, and a new user for each of its tests. */
export async function setUp(settings: Record<string, string> = {}) {
  const model = await startModelStandIn({ reply: REPLY });
  const server = await startServer({ MODEL_URL: model.url, ...settings });
  let email = '';
  beforeEach(() => {
    email = `${randomUUID()}@example.com`;
    model.play({ reply: REPLY });
    // All tests sign in from one address, which may ask for only so many codes an hour.
    server.skipTime(61 * MINUTE);
  });
  afterAll(async () => {
    await server.close();
    await model.close();
  });

  return {
    model,
    server,
    email: () => email,
    newPhone(overrides?: Partial<Environment>) {
      server.skipTime(MINUTE);
      return phoneOf(server, email, overrides);
    },
  };
}
