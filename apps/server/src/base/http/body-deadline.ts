import { MINUTE, SECOND } from '../time.ts';
import type { App } from './app.ts';
import { Refusal } from './refusal.ts';

/** `large` is time for the largest attachment on a slow mobile connection. */
export const BODY_MS = { usual: 30 * SECOND, large: 5 * MINUTE };

/** Node has one deadline for all requests. This shortens it, unless a signed-in user sends to a `largeBody` route. */
export function limitBodyTime(app: App, ms = BODY_MS.usual): void {
  app.addHook('onRequest', async (request, reply) => {
    const { raw, headers } = request;
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) return;
    const timer = setTimeout(() => {
      if (raw.complete || raw.destroyed || (request.userId && request.routeOptions.config.largeBody)) return;
      if (reply.raw.headersSent) raw.destroy();
      else
        reply.header('connection', 'close').send(new Refusal(408, 'too_slow', 'The request took too long to arrive.'));
    }, ms).unref();
    raw.once('close', () => clearTimeout(timer));
  });
}
