import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { data, delta, hello, rawEndpoint, scriptedEndpoint } from '../../../../testing/raw-endpoint.ts';
import { MINUTE } from '../../../base/time.ts';
import { BrokenStream } from '../answer-model.ts';

const broken = expect.any(BrokenStream);

it('says who it is, and keeps one connection for many answers', async () => {
  const { standIn, reply } = await scriptedEndpoint({ reply: 'Hi there.' }, { MODEL_KEY: 'k', MODEL_NAME: 'm' });
  for (let turn = 0; turn < 6; turn++) expect(await reply()).toEqual({ text: 'Hi there.' });
  expect(standIn.requests[0]).toMatchObject({
    authorization: 'Bearer k',
    userAgent: expect.stringMatching(/^VisualAiAnswer\//),
    body: { model: 'm', stream: true },
  });
  // The next request may leave before the last reply's closing bytes have been read.
  expect(standIn.connections()).toBeLessThanOrEqual(2);
});

it('sends no key that was meant for another program', async () => {
  vi.stubEnv('OPENAI_API_KEY', 'theirs');
  onTestFinished(() => void vi.unstubAllEnvs());
  const { standIn, reply } = await scriptedEndpoint({});
  await reply();
  expect(standIn.requests).toMatchObject([{ authorization: undefined }]);
});

describe('the ways in which services write a stream', () => {
  it.each([
    ['comments and empty choices', `:\n\n: PROCESSING\n\n${data({ choices: [] })}${delta({ content: null })}${hello}`],
    ['empty events', `data:\n\nevent: ping\ndata: \n\n${hello}`],
    ['reasoning fields', delta({ content: '', reasoning: 'Hm' }) + delta({ reasoning_content: 'Hm' }) + hello],
    ['typed parts', delta({ content: [{ type: 'thinking' }, { type: 'text', text: 'Hello' }] }, 'stop')],
    ['inline thinking', ['<th', 'ink>Hm</', 'think>\n\n'].map((content) => delta({ content })).join('') + hello],
    ['CRLF', hello.replaceAll('\n', '\r\n')],
    ['a plain reply', [200, { choices: [{ message: { content: 'Hello' }, finish_reason: 'stop' }] }]],
  ])('%s', async (_, stream) => expect(await (await rawEndpoint(() => stream)).reply()).toEqual({ text: 'Hello' }));

  it.each([
    ['an error field', 'error: {"message":"no"}\n\ndata: [DONE]\n\n'],
    ['an x_groq error', data({ choices: [], x_groq: { error: 'stopped' } })],
    ['bad JSON', 'data: {"choi\n\n'],
    ['[DONE] with no finish reason', 'data: [DONE]\n\n'],
    ['a content filter', delta({}, 'content_filter')],
  ])('%s breaks it', async (_, fault) => {
    const { reply, logs } = await rawEndpoint(() => delta({ content: 'Half' }) + fault + hello);
    expect(await reply()).toEqual({ text: 'Half', error: broken });
    expect(logs.join()).toContain('not whole');
  });

  it('an overload in the stream is busy', async () => {
    const { reply } = await rawEndpoint(() => data({ error: { code: 429, message: 'Later' } }));
    expect(await reply()).toMatchObject({ error: { code: 'busy' } });
  });
});

describe('silence', () => {
  function stopTheClock() {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
  }

  it.each([
    ['Ollama may load a model for two minutes', { '/api/ps': { models: [] } }, 2, { text: 'Hello' }],
    ['but not for six', { '/api/ps': { models: [] } }, 6, { error: { code: 'busy' } }],
    ['and a hosted model not at all', {}, 0.5, { error: { code: 'busy' } }],
  ])('%s', async (_, documents, minutes, outcome) => {
    const { reply, logs } = await rawEndpoint(() => vi.advanceTimersByTime(minutes * MINUTE) && hello, documents);
    stopTheClock();
    expect(await reply()).toMatchObject(outcome);
    expect(logs.join().includes('MODEL_STALL_MS')).toBe('error' in outcome);
  });

  it.each([
    ['thinking', { reasoning: 'Let me see', text: 'Hello' }],
    ['thinking aloud', '<think> Let me see</think>Hello'],
    ['writing a call', { toolCalls: [{ name: 'search', input: { queries: ['tea'] } }] }],
  ])('%s is none', async (_, script) => {
    const { standIn, reply } = await scriptedEndpoint({ reply: script });
    stopTheClock();
    let gate = standIn.hold(0);
    const replying = reply();
    for (const tokens of [1, 2, 3]) {
      await gate.reached;
      // Once a later request has come back, what was sent before it has been read.
      await fetch(`${standIn.url}/models`);
      vi.advanceTimersByTime(15_000);
      gate.release();
      gate = standIn.hold(tokens);
    }
    gate.release();
    expect(await replying).not.toHaveProperty('error');
  });
});

it('gives every reply of a burst whole, wherever its opening is cut', async () => {
  const text = '🌉'.repeat(40);
  const { reply } = await rawEndpoint(() => delta({ content: text }, 'stop'));
  expect(await Promise.all(Array.from({ length: 30 }, () => reply()))).toEqual(Array(30).fill({ text }));
});

it('limits the size of a reply', async () => {
  const words = Array.from({ length: 200 }, (_, n) => `${n}`.padEnd(1_000, 'abc'));
  const { text, error } = await (await scriptedEndpoint({ reply: words })).reply();
  expect(error).toEqual(broken);
  expect(text.length).toBeGreaterThan(63_000);
  expect(text.length).toBeLessThanOrEqual(64_000);
});
