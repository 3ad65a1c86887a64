import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export interface ModelRequest {
  body: { model: string; messages: { role: string; content: string }[] } & Record<string, unknown>;
  authorization: string | undefined;
  /** All messages, joined. */
  prompt: string;
  lastMessage: string;
  /** `performance.now()` when the request arrived, and when the first token left. */
  receivedAt: number;
  firstTokenAt?: number;
  /** Settles when the reply is over: true if it was cut off, by the caller or by a reset. */
  cutOff: Promise<boolean>;
}

/** The first three refuse the request. The others strike after `faultAfterTokens`. */
export type Fault = 429 | 500 | 401 | 'stall' | 'reset' | 'early-end' | 'error-event' | 'length' | 'control-tokens';

export interface Script {
  /** A string is sent a word at a time; an array gives the exact tokens. */
  reply?: string | string[] | ((request: ModelRequest) => string | string[]);
  firstTokenMs?: number;
  tokensPerSecond?: number;
  fault?: Fault;
  /** By default half of the reply; none for `stall` and `control-tokens`. */
  faultAfterTokens?: number;
  /** What `GET /models` lists. */
  models?: { id: string; [detail: string]: unknown }[];
}

export interface Gate {
  /** Settles when a reply has come to the gate. */
  reached: Promise<void>;
  release: () => void;
}

export type ModelStandIn = Awaited<ReturnType<typeof startModelStandIn>>;

const CONTROL_TOKENS = ['<|im_start|>', 'assistant', '\n', '<|im_', 'end|>', '<|endoftext|>'];

function tokensOf(reply: Script['reply'] = 'This is the reply.', request: ModelRequest): string[] {
  const given = typeof reply === 'function' ? reply(request) : reply;
  return typeof given === 'string' ? given.split(/(?<=\S)(?=\s)/) : given;
}

function sendJson(response: ServerResponse, status: number, body: object) {
  response.writeHead(status, { 'content-type': 'application/json', ...(status === 429 && { 'retry-after': '5' }) });
  response.end(JSON.stringify(body));
}

function chunk(delta: object, finishReason: string | null = null) {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ id: 'chatcmpl-1', object: 'chat.completion.chunk', created: 0, model: 'stand-in', choices })}\n\n`;
}

function finish(response: ServerResponse, fault: Fault | undefined) {
  switch (fault) {
    case 'stall':
      return response.write(': ping\n\n');
    case 'reset':
      return response.write(': ping\n\n', () => response.destroy());
    case 'early-end':
      return response.end();
    case 'error-event':
      return response.end('data: {"error":{"message":"The provider went away","code":502}}\n\n');
    default:
      return response.end(`${chunk({}, fault === 'length' ? 'length' : 'stop')}data: [DONE]\n\n`);
  }
}

/** An OpenAI-compatible endpoint on loopback. Give its `url` to the server as `MODEL_URL`. */
export async function startModelStandIn(initial: Script = {}) {
  const requests: ModelRequest[] = [];
  let script = initial;
  let gate: { afterTokens: number; reach: () => void; released: Promise<void> } | undefined;
  let connections = 0;

  async function stream(response: ServerResponse, request: ModelRequest, playing: Script) {
    const { fault, firstTokenMs = 0, tokensPerSecond = Infinity } = playing;
    const whole = tokensOf(playing.reply, request);
    const usualCut = fault === 'stall' || fault === 'control-tokens' ? 0 : Math.ceil(whole.length / 2);
    const tokens = fault ? whole.slice(0, playing.faultAfterTokens ?? usualCut) : whole;
    if (fault === 'control-tokens') tokens.push(...CONTROL_TOKENS);

    response.writeHead(200, { 'content-type': 'text/event-stream' });
    response.write(chunk({ role: 'assistant', content: null }));
    for (let index = 0; index <= tokens.length && !response.destroyed; index++) {
      if (gate && index === Math.min(gate.afterTokens, tokens.length)) {
        gate.reach();
        await gate.released;
      }
      if (index === tokens.length) break;
      // Each token is due at a fixed time after the request, so a late timer does not delay the rest.
      const wait = request.receivedAt + firstTokenMs + (index * 1000) / tokensPerSecond - performance.now();
      if (wait > 0) await sleep(Math.ceil(wait));
      request.firstTokenAt ??= performance.now();
      response.write(chunk({ content: tokens[index] }));
    }
    finish(response, fault);
  }

  async function serve(incoming: IncomingMessage, response: ServerResponse) {
    if (incoming.url === '/v1/models') {
      return sendJson(response, 200, { object: 'list', data: script.models ?? [{ id: 'stand-in' }] });
    }
    if (incoming.url !== '/v1/chat/completions') return sendJson(response, 404, { error: { message: 'Not found' } });

    const receivedAt = performance.now();
    const cutOff = new Promise<boolean>((resolve) => response.once('close', () => resolve(!response.writableEnded)));
    const body = (await json(incoming)) as ModelRequest['body'];
    const contents = body.messages.map((message) => message.content);
    const request: ModelRequest = {
      body,
      authorization: incoming.headers.authorization,
      prompt: contents.join('\n'),
      lastMessage: contents.at(-1) ?? '',
      receivedAt,
      cutOff,
    };
    requests.push(request);
    if (typeof script.fault !== 'number') return stream(response, request, script);
    sendJson(response, script.fault, { error: { message: `Refused with ${script.fault}`, type: 'stand_in' } });
  }

  const server = createServer((incoming, response) => void serve(incoming, response).catch(() => response.destroy()));
  server.on('connection', () => connections++);
  await once(server.listen({ port: 0, host: '127.0.0.1', backlog: 4096 }), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    connections: () => connections,
    /** Replaces the script for the requests to come. */
    play(next: Script) {
      script = next;
    },
    /** Holds every reply after so many tokens, or before its end if it is shorter, until `release`. */
    hold(afterTokens = 0): Gate {
      const reached = Promise.withResolvers<undefined>();
      const released = Promise.withResolvers<undefined>();
      gate = { afterTokens, reach: () => reached.resolve(undefined), released: released.promise };
      return {
        reached: reached.promise,
        release() {
          gate = undefined;
          released.resolve(undefined);
        },
      };
    },
    async close() {
      server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
}
