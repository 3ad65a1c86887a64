import { createRequire } from 'node:module';
import type { OpenAI } from 'openai';
import { userAgent } from '../../../base/net/user-agent.ts';
import { DAY } from '../../../base/time.ts';
import type { ModelPlatform } from '../answer-model.ts';
import { createTransport } from './transport.ts';

export function createClient(baseURL: string, { config, onClose }: ModelPlatform): OpenAI {
  // A server without an endpoint does not carry the library's 20 MiB.
  const library = createRequire(import.meta.url)('openai') as { OpenAI: typeof OpenAI };
  const { fetch, close } = createTransport(baseURL);
  onClose(close);
  return new library.OpenAI({
    baseURL,
    fetch,
    // Left out, these would be read from OPENAI_ variables that are meant for another program.
    apiKey: config.MODEL_KEY ?? 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    defaultHeaders: { 'user-agent': userAgent(config), ...(!config.MODEL_KEY && { authorization: null }) },
    // The user decides whether to try again, and MODEL_STALL_MS how long to wait.
    maxRetries: 0,
    timeout: DAY,
  });
}
