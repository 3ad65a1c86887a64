import { json } from 'node:stream/consumers';
import { PassThrough } from 'node:stream';
import * as fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../../../testing/loopback.ts';
import { startModelStandIn, type Script } from '../../../../testing/model-stand-in.ts';
import { openModel, promptOf } from '../../../../testing/open-model.ts';
import { BrokenStream } from '../answer-model.ts';
import { chunksOf } from './chunks.ts';

function connect(url: string, settings = {}) {
  const opened = openModel({ MODEL_URL: url, ...settings });
  onTestFinished(() => opened[Symbol.asyncDispose]());
  return opened;
}

async function scripted(script: Script, settings = {}) {
  const standIn = await startModelStandIn(script);
  onTestFinished(standIn.close);
  return { standIn, ...connect(standIn.url, settings) };
}

/** An endpoint that replies with exact bytes, or refuses with a status and a body. */
async function raw(answer: (body: Record<string, unknown>, path: string) => string | [number, object]) {
  const bodies: Record<string, unknown>[] = [];
  const endpoint = await listenOnLoopback(async (request, response, { pathname }) => {
    const body = request.method === 'POST' ? ((await json(request)) as Record<string, unknown>) : {};
    bodies.push(body);
    const reply = answer(body, pathname);
    if (typeof reply === 'string') response.writeHead(200, { 'content-type': 'text/event-stream' }).end(reply);
    else response.writeHead(reply[0], { 'content-type': 'application/json' }).end(JSON.stringify(reply[1]));
  });
  onTestFinished(endpoint.close);
  return { bodies, ...connect(`${endpoint.url}/v1`) };
}

const data = (value: object) => `data: ${JSON.stringify(value)}\n\n`;
const delta = (value: object, finish_reason?: string) => data({ choices: [{ delta: value, finish_reason }] });
const hello = delta({ content: 'Hello' }, 'stop');
const broken = expect.any(BrokenStream);

it('sends the key and the name, and keeps one connection for many answers', async () => {
  const { standIn, reply } = await scripted({ reply: 'Hi there.' }, { MODEL_KEY: 'k', MODEL_NAME: 'm' });
  for (let turn = 0; turn < 6; turn++) expect(await reply()).toEqual({ text: 'Hi there.' });
  expect(standIn.requests[0]).toMatchObject({ authorization: 'Bearer k', body: { model: 'm', stream: true } });
  // The next request may leave before the last reply's closing bytes have been read.
  expect(standIn.connections()).toBeLessThanOrEqual(2);
});

describe('the ways in which services write a stream', () => {
  it.each([
    ['comments and empty choices', `:\n\n: PROCESSING\n\n${data({ choices: [] })}${delta({ content: null })}${hello}`],
    ['reasoning fields', delta({ content: '', reasoning: 'Hm' }) + delta({ reasoning_content: 'Hm' }) + hello],
    ['typed parts', delta({ content: [{ type: 'thinking' }, { type: 'text', text: 'Hello' }] }, 'stop')],
    ['inline thinking', ['<th', 'ink>Hm</', 'think>\n\n'].map((content) => delta({ content })).join('') + hello],
    [
      'channels',
      delta({ content: '<|channel|>analysis<|message|>Hm<|end|><|start|>assistant<|channel|>final<|message|>' }) +
        hello,
    ],
    ['CRLF', hello.replaceAll('\n', '\r\n')],
  ])('%s', async (_, stream) => expect(await (await raw(() => stream)).reply()).toEqual({ text: 'Hello' }));

  it('a plain reply to a request for a stream', async () => {
    const { reply } = await raw(() => [200, { choices: [{ message: { content: 'Hello' }, finish_reason: 'stop' }] }]);
    expect(await reply()).toEqual({ text: 'Hello' });
  });

  it.each([
    ['an error field', 'error: {"message":"no"}\n\n'],
    ['an x_groq error', data({ choices: [], x_groq: { error: 'stopped' } })],
    ['bad JSON', 'data: {"choi\n\n'],
    ['[DONE] with no finish reason', 'data: [DONE]\n\n'],
    ['a content filter', delta({}, 'content_filter')],
    ['an oversized event', `data: ${'x'.repeat(1_100_000)}`],
  ])('%s breaks it', async (_, fault) => {
    const { reply } = await raw(() => delta({ content: 'Half' }) + fault + hello);
    expect(await reply()).toEqual({ text: 'Half', error: broken });
  });
});

it('reads the same text up to any junk, wherever the bytes are cut', async () => {
  const texts = fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 8 });
  const readsAll = async (pieces: string[], junk: string, size: number) => {
    const bytes = Buffer.from(`${pieces.map((content) => delta({ content })).join('')}data: {x${junk}\n\n${hello}`);
    const response = Object.assign(new PassThrough(), { headers: {} });
    for (let at = 0; at < bytes.length; at += size) response.write(bytes.subarray(at, at + size));
    let text = '';
    const read = async () => {
      for await (const chunk of chunksOf(response.end() as never)) text += chunk.text;
    };
    await expect(read()).rejects.toThrow(SyntaxError);
    expect(text).toBe(pieces.join(''));
  };
  await fc.assert(fc.asyncProperty(texts, fc.string(), fc.integer({ min: 1, max: 60 }), readsAll), { seed: 1 });
});

describe('what an endpoint refuses is learnt once', () => {
  it('a missing model name, where it serves one model', async () => {
    const { reply, bodies } = await raw(({ model }, path) => {
      if (path === '/v1/models') return [200, { data: [{ id: 'qwen3:4b' }, { id: 'nomic-embed-text' }] }];
      return model ? hello : [400, { error: { message: 'model is required' } }];
    });
    expect([await reply(), await reply()]).toEqual([{ text: 'Hello' }, { text: 'Hello' }]);
    expect(bodies.map(({ model }) => model)).toEqual([undefined, undefined, 'qwen3:4b', 'qwen3:4b']);
  });

  it('but among several models the operator has to choose', async () => {
    const { reply, logs } = await raw((_, path) =>
      path === '/v1/models' ? [200, { data: [{ id: 'a' }, { id: 'b' }] }] : [400, {}],
    );
    expect(await reply()).toMatchObject({ error: { code: 'failed' } });
    expect(logs.join()).toMatch(/Set MODEL_NAME .*: a, b/);
  });

  it('the system role, which some chat templates lack', async () => {
    const { reply, bodies } = await raw(({ messages }) =>
      messages[0].role === 'system' ? [400, { object: 'error', message: 'System role not supported' }] : hello,
    );
    const prompt = promptOf('Hi');
    expect(await reply(prompt)).toEqual({ text: 'Hello' });
    expect(bodies[1]?.messages).toEqual([{ role: 'user', content: `${prompt.system}\n\nHi` }]);
  });

  it('a cap on reasoning that the context has no room for', async () => {
    const { reply, bodies } = await raw(({ max_tokens }) =>
      max_tokens > 2000
        ? [400, { object: 'error', message: "This model's maximum context length is 2048 tokens." }]
        : delta({ reasoning: 'Hm.' }) + hello,
    );
    expect([await reply(), await reply()]).toEqual([{ text: 'Hello' }, { text: 'Hello' }]);
    expect(bodies[2]).not.toHaveProperty('max_tokens');
  });

  it('a stream, where the account may have only whole replies', async () => {
    const { reply, bodies } = await raw(({ stream }) =>
      stream
        ? [400, { error: { message: 'Your organization must be verified to stream this model.', param: 'stream' } }]
        : [200, { choices: [{ message: { content: 'Hello' }, finish_reason: 'stop' }] }],
    );
    expect([await reply(), await reply()]).toEqual([{ text: 'Hello' }, { text: 'Hello' }]);
    expect(bodies.map(({ stream }) => stream)).toEqual([true, false, false]);
  });

  it.each([
    ['all', '', { text: 'Hello' }],
    ['most', 'Hel', { text: 'Hel', error: broken }],
  ])('a cap of which unseen thinking takes %s', async (_, content, first) => {
    const { reply } = await raw(({ max_tokens }) => (max_tokens > 2000 ? hello : delta({ content }, 'length')));
    expect([await reply(), await reply()]).toEqual([first, { text: 'Hello' }]);
  });

  it('but a model that thinks past any cap is asked only twice', async () => {
    const { reply, bodies } = await raw(() => delta({}, 'length'));
    expect(await reply()).toMatchObject({ error: { code: 'failed' } });
    expect(bodies).toHaveLength(2);
  });

  it('the parameters that reasoning models do not take', async () => {
    const { reply, bodies } = await raw(({ max_tokens, temperature }) => {
      if (max_tokens)
        return [400, { error: { message: "Unsupported parameter. Use 'max_completion_tokens' instead." } }];
      return temperature ? [400, { error: { message: "Unsupported value: 'temperature'" } }] : hello;
    });
    const prompt = { ...promptOf('Hi'), temperature: 0.2 };
    expect([await reply(prompt), await reply(prompt)]).toEqual([{ text: 'Hello' }, { text: 'Hello' }]);
    expect(bodies).toHaveLength(4);
    expect(bodies[3]?.max_completion_tokens).toBeGreaterThan(prompt.maxTokens);
  });
});

it('does not call a lack of credit busy, and logs nothing that the endpoint quotes', async () => {
  const { reply, logs } = await raw(() => [429, { error: { type: 'insufficient_quota', message: 'my secret' } }]);
  expect(await reply()).toMatchObject({ error: { code: 'failed' } });
  expect(logs.join()).toContain('no credit');
  expect(logs.join()).not.toContain('secret');
});

it.each([
  ['API key not valid.', 'Check MODEL_KEY'],
  ['Your credit balance is too low.', 'no credit'],
])('names the fix for a 400 that says: %s', async (message, advice) => {
  const { reply, logs } = await raw(() => [400, { error: { message } }]);
  await reply();
  expect(logs.join()).toContain(advice);
});

it('takes a reply of reasoning alone for a stall', async () => {
  const script = { reply: ['<think>', ...Array(10_000).fill('hm ')], tokensPerSecond: 200 };
  const { reply } = await scripted(script, { MODEL_STALL_MS: '60' });
  expect(await reply()).toMatchObject({ text: '', error: { code: 'busy' } });
});

it('cuts an endless repetition, unless the text it was given repeats so', async () => {
  const loop = 'It is very tall. '.repeat(400);
  const { reply } = await scripted({ reply: loop });
  const cut = await reply();
  expect(cut.error).toEqual(broken);
  expect(cut.text.length).toBeLessThan(2_500);
  expect(await reply(promptOf(loop))).toEqual({ text: loop });
});

it('limits the size of a reply', async () => {
  const { reply } = await scripted({ reply: Array.from({ length: 200 }, (_, n) => `${n}`.padEnd(1_000, 'abc')) });
  const { text, error } = await reply();
  expect(error).toEqual(broken);
  expect(text.length).toBeGreaterThan(63_000);
  expect(text.length).toBeLessThanOrEqual(64_000);
});
