import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export interface WireMessage {
  role: string;
  content: string | { type: string; text?: string; image_url?: { url: string } }[] | null;
  tool_calls?: { id: string; function: { name: string; arguments: string } }[];
  tool_call_id?: string;
}

export interface ModelRequest {
  body: { model: string; messages: WireMessage[]; tools?: { function: { name: string } }[] } & Record<string, unknown>;
  authorization: string | undefined;
  userAgent: string | undefined;
  /** The text of all messages, joined. */
  prompt: string;
  lastMessage: string;
  /** The names of the tools that may be called now. */
  tools: string[];
  /** What the tools have answered so far, oldest first. */
  toolResults: string[];
  /** As `data:` addresses. */
  pictures: string[];
  /** `performance.now()` when the request arrived, and when the first token left. */
  receivedAt: number;
  firstTokenAt?: number;
  /** Settles when the reply is over: true if it was cut off, by the caller or by a reset. */
  cutOff: Promise<boolean>;
}

/** The first three refuse the request. The others strike after `faultAfterTokens`. */
export type Fault = 429 | 500 | 401 | 'stall' | 'reset' | 'early-end' | 'error-event' | 'length' | 'control-tokens';

/** A string is sent a word at a time; an array gives the exact tokens. */
type Words = string | string[];

/** A call's `input` is sent as JSON, or as it is if it is a string. */
export type Reply = Words | { text?: Words; reasoning?: Words; toolCalls?: { name: string; input: unknown }[] };

export interface Script {
  reply?: Reply | ((request: ModelRequest) => Reply);
  /** A request with one of these gets status 400. */
  refuses?: (keyof typeof refusals)[];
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

/** In the words of Ollama, vLLM, llama.cpp, Kimi and OpenAI. */
const refusals = {
  tools: ({ body }) => 'tools' in body && 'stand-in does not support tools',
  tool_choice: ({ body }) => 'tool_choice' in body && 'tool_choice: Extra inputs are not permitted',
  pictures: ({ pictures }) => pictures.length > 0 && 'image input is not supported',
  temperature: ({ body }) => 'temperature' in body && 'invalid temperature: only 1 is allowed for this model',
  max_tokens: ({ body }) => 'max_tokens' in body && "Unsupported parameter: 'max_tokens'",
} satisfies Record<string, (request: ModelRequest) => string | false>;

/** Every real endpoint refuses a call that has no result, and a result that has no call. */
function unpairedCall({ body: { messages } }: ModelRequest): string | false {
  const calls = new Set(messages.flatMap(({ tool_calls = [] }) => tool_calls.map(({ id }) => id)));
  const results = new Set(messages.flatMap(({ tool_call_id }) => tool_call_id ?? []));
  return calls.symmetricDifference(results).size > 0 && 'Each tool_call_id needs one tool message';
}

const tokensOf = (words: Words = []) => (typeof words === 'string' ? words.split(/(?<=\S)(?=\s)/) : words);
const partsOf = ({ content }: WireMessage) =>
  Array.isArray(content) ? content : [{ type: 'text', text: content ?? '' }];

function deltasOf(reply: Script['reply'] = 'This is the reply.', request: ModelRequest): object[] {
  const given = typeof reply === 'function' ? reply(request) : reply;
  const {
    text,
    reasoning,
    toolCalls = [],
  } = typeof given === 'string' || Array.isArray(given) ? { text: given } : given;
  const callDeltas = toolCalls.flatMap(({ name, input }, index) => {
    const fragments = (typeof input === 'string' ? input : JSON.stringify(input)).match(/[^]{1,8}/gu) ?? [];
    const id = `call_${request.toolResults.length + index + 1}`;
    return [
      { index, id, type: 'function', function: { name, arguments: '' } },
      ...fragments.map((fragment) => ({ index, function: { arguments: fragment } })),
    ];
  });
  return [
    ...tokensOf(reasoning).map((reasoning_content) => ({ reasoning_content })),
    ...tokensOf(text).map((content) => ({ content })),
    ...callDeltas.map((call) => ({ tool_calls: [call] })),
  ];
}

function sendJson(response: ServerResponse, status: number, body: object) {
  response.writeHead(status, { 'content-type': 'application/json', ...(status === 429 && { 'retry-after': '5' }) });
  response.end(JSON.stringify(body));
}

function chunk(delta: object, finishReason: string | null = null) {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ id: 'chatcmpl-1', object: 'chat.completion.chunk', created: 0, model: 'stand-in', choices })}\n\n`;
}

function finish(response: ServerResponse, fault: Fault | undefined, reason: string) {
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
      return response.end(`${chunk({}, fault === 'length' ? 'length' : reason)}data: [DONE]\n\n`);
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
    const whole = deltasOf(playing.reply, request);
    const usualCut = fault === 'stall' || fault === 'control-tokens' ? 0 : Math.ceil(whole.length / 2);
    const tokens = fault ? whole.slice(0, playing.faultAfterTokens ?? usualCut) : whole;
    if (fault === 'control-tokens') tokens.push(...CONTROL_TOKENS.map((content) => ({ content })));

    response.writeHead(200, { 'content-type': 'text/event-stream' });
    response.write(chunk({ role: 'assistant', content: null }));
    for (let index = 0; index <= tokens.length && !response.destroyed; index++) {
      if (gate && index === Math.min(gate.afterTokens, tokens.length)) {
        gate.reach();
        await gate.released;
      }
      const delta = tokens[index];
      if (!delta) break;
      // Each token is due at a fixed time after the request, so a late timer does not delay the rest.
      const wait = request.receivedAt + firstTokenMs + (index * 1000) / tokensPerSecond - performance.now();
      if (wait > 0) await sleep(Math.ceil(wait));
      request.firstTokenAt ??= performance.now();
      response.write(chunk(delta));
    }
    finish(response, fault, whole.some((delta) => 'tool_calls' in delta) ? 'tool_calls' : 'stop');
  }

  async function serve(incoming: IncomingMessage, response: ServerResponse) {
    if (incoming.url === '/v1/models') {
      return sendJson(response, 200, { object: 'list', data: script.models ?? [{ id: 'stand-in' }] });
    }
    if (incoming.url !== '/v1/chat/completions') return sendJson(response, 404, { error: { message: 'Not found' } });

    const receivedAt = performance.now();
    const cutOff = new Promise<boolean>((resolve) => response.once('close', () => resolve(!response.writableEnded)));
    const body = (await json(incoming)) as ModelRequest['body'];
    const contents = body.messages.map((message) =>
      partsOf(message)
        .flatMap(({ text }) => text ?? [])
        .join('\n'),
    );
    const request: ModelRequest = {
      body,
      authorization: incoming.headers.authorization,
      userAgent: incoming.headers['user-agent'],
      prompt: contents.join('\n'),
      lastMessage: contents.at(-1) ?? '',
      tools: body.tool_choice === 'none' ? [] : (body.tools ?? []).map((tool) => tool.function.name),
      toolResults: contents.filter((_, at) => body.messages[at]?.role === 'tool'),
      pictures: body.messages.flatMap(partsOf).flatMap(({ image_url }) => image_url?.url ?? []),
      receivedAt,
      cutOff,
    };
    requests.push(request);
    const checks = [unpairedCall, ...(script.refuses ?? []).map((part) => refusals[part])];
    const message = checks.map((check) => check(request)).find(Boolean);
    if (message) return sendJson(response, 400, { error: { message, type: 'invalid_request_error' } });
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
