import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { keptOpen } from '../../../base/net/connections.ts';

const MAX_BODY_BYTES = 16_000_000;

/** A reset ends it as an early end would, since a stream that fails loses what it had not yet handed over. */
function bodyOf(response: IncomingMessage): ReadableStream<Uint8Array> {
  const arrived: Buffer[] = [];
  let size = 0;
  let isOver = false;
  let wake = () => {};
  response.on('data', (bytes: Buffer) => {
    size += bytes.length;
    if (size > MAX_BODY_BYTES) response.destroy();
    else if (arrived.push(bytes) === 1) wake();
  });
  response.on('close', () => {
    isOver = true;
    wake();
  });
  return new ReadableStream(
    {
      async pull(body) {
        if (arrived.length === 0 && !isOver) await new Promise<void>((resolve) => (wake = resolve));
        if (arrived.length > 0) body.enqueue(Buffer.concat(arrived.splice(0)));
        else body.close();
      },
    },
    { highWaterMark: 0 },
  );
}

/** A `fetch` for one endpoint. Node's own does not keep a connection open, and costs more for each token. */
export function createTransport(baseUrl: string) {
  const protocol = baseUrl.startsWith('https:') ? https : http;
  const agent = new protocol.Agent(keptOpen);

  async function fetch(url: string | URL | Request, init: RequestInit = {}): Promise<Response> {
    const headers = Object.fromEntries(new Headers(init.headers));
    const signal = init.signal ?? undefined;
    const request = protocol.request(String(url), { method: init.method, agent, headers, signal });
    request.on('error', () => undefined).end(init.body);
    try {
      const [response] = (await once(request, 'response')) as [IncomingMessage];
      const type = response.headers['content-type'] ?? '';
      return new Response(bodyOf(response), { status: response.statusCode, headers: { 'content-type': type } });
    } catch (error) {
      const closedWhileIdle = request.reusedSocket && (error as NodeJS.ErrnoException).code === 'ECONNRESET';
      if (closedWhileIdle) return fetch(url, init);
      throw error;
    }
  }

  return { fetch, close: () => agent.destroy() };
}
