import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { setDefaultAutoSelectFamilyAttemptTimeout } from 'node:net';
import { MINUTE, SECOND } from '../time.ts';

/** Node's own agents drop an idle connection within 5 s, so most questions would wait for a new handshake. */
const keptOpen = { keepAlive: true, timeout: MINUTE };
const agents = { http: new http.Agent(keptOpen), https: new https.Agent(keptOpen) };

/** Node gives up on each of a host's addresses after 250 ms, which is less than a handshake across the world takes. */
export function allowSlowConnections(): void {
  setDefaultAutoSelectFamilyAttemptTimeout(1.5 * SECOND);
}

/** `node:http` rather than `fetch`, which takes several times the CPU on the way to an answer's first word. */
export function send(url: URL, options: RequestOptions, signal: AbortSignal, body?: string): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    let replied = false;
    const [protocol, agent] = url.protocol === 'https:' ? [https, agents.https] : [http, agents.http];
    const request = protocol.request(url, { agent, ...options }, (response) => {
      replied = true;
      resolve(response);
    });
    const abort = () => request.destroy(signal.reason as Error);
    signal.addEventListener('abort', abort);
    request.on('close', () => {
      signal.removeEventListener('abort', abort);
      // After status 101, Node closes a request with neither a response nor an error.
      if (!replied) reject(new Error('The connection closed without a reply'));
    });
    request.on('error', (error: NodeJS.ErrnoException) => {
      // The other side may close a kept connection just as it is used again.
      if (!replied && request.reusedSocket && error.code === 'ECONNRESET') resolve(send(url, options, signal, body));
      else reject(error);
    });
    request.end(body);
  });
}
