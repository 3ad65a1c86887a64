import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** An HTTP server on a free loopback port, for a stand-in to answer on. */
export async function listenOnLoopback(
  answer: (request: IncomingMessage, response: ServerResponse, url: URL) => unknown,
) {
  const server = createServer((request, response) => {
    answer(request, response, new URL(request.url ?? '/', `http://${request.headers.host}`));
  });
  await once(server.listen({ port: 0, host: '127.0.0.1', backlog: 4096 }), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
