import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';

const IDLE_MS = 60_000;
const MAX_JSON_BYTES = 2_000_000;

export type Client = ReturnType<typeof createClient>;

/** Requests to one endpoint, over connections that stay open between answers. */
export function createClient(baseUrl: string, key: string | undefined) {
  const transport = baseUrl.startsWith('https:') ? https : http;
  const agent = new transport.Agent({ keepAlive: true, timeout: IDLE_MS });
  const headers = { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) };

  async function send(path: string, signal: AbortSignal, body?: object): Promise<IncomingMessage> {
    const request = transport.request(baseUrl + path, { method: body ? 'POST' : 'GET', agent, headers, signal });
    // Once there is a response, its stream reports the failure.
    request.on('error', () => undefined).end(body && JSON.stringify(body));
    try {
      const [response] = await once(request, 'response');
      return response as IncomingMessage;
    } catch (error) {
      const closedWhileIdle = request.reusedSocket && (error as NodeJS.ErrnoException).code === 'ECONNRESET';
      if (closedWhileIdle) return send(path, signal, body);
      throw error;
    }
  }

  return { send, close: () => agent.destroy() };
}

export async function readBody(response: IncomingMessage): Promise<string> {
  let body = '';
  for await (const text of response.setEncoding('utf8')) {
    body += text;
    if (body.length > MAX_JSON_BYTES) throw new Error('The reply is too long');
  }
  return body;
}
