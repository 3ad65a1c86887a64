import { applyEvent, newAnswer, type Answer, type AnswerEvent } from '@visual-ai-answer/contract';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../../testing/loopback.ts';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { startServer } from '../../../testing/server.ts';

const model = await startModelStandIn();
const server = await startServer({ MODEL_URL: model.url, ASKS_PER_10_MIN: '2' });
afterAll(() => Promise.all([server.close(), model.close()]));

async function another(settings: Record<string, string>) {
  const started = await startServer(settings);
  onTestFinished(started.close);
  return started;
}

const reply = 'Let the dough rest until it is soft and then shape it with care.';
const textOf = ({ blocks }: Answer) =>
  blocks.map((block) => (block.id === 'opening' && block.type === 'text' ? block.payload.text : '')).join('');
const hasWords = (event: AnswerEvent) => JSON.stringify(event).includes('dough');

describe.each([
  { kind: 'ask', text: 'how should zorblat be prepared' },
  { kind: 'skill', skill: 'write', text: 'A baking tip' },
])('the model’s faults in $kind', (request) => {
  it.each([
    [429, 'busy'],
    [500, 'failed'],
    [401, 'failed'],
    ['control-tokens', 'failed'],
  ] as const)('%s is the error %s, with one call, no markup, and the ask not counted', async (fault, code) => {
    const user = await server.signIn();
    const calls = model.requests.length;
    model.play({ reply, fault });
    for (let attempt = 0; attempt < 3; attempt++) {
      const { final, events } = await user.answer(request);
      expect(final).toMatchObject({ type: 'error', code });
      expect(JSON.stringify(events)).not.toMatch(/<\||im_|assistant/);
    }
    expect(model.requests.length - calls).toBe(3);
  });

  it.each(['reset', 'early-end', 'error-event', 'length'] as const)(
    '%s keeps the words so far, incomplete and not cached',
    async (fault) => {
      const user = await server.signIn();
      model.play({ reply, fault, faultAfterTokens: 4 });
      const broken = await user.answer(request);
      expect(broken.final).toEqual({ type: 'done', status: 'incomplete' });
      expect(textOf(broken.answer)).toBe('Let the dough rest');

      model.play({ reply });
      expect(textOf((await user.answer(request)).answer)).toBe(reply);
    },
  );

  it('a stall is busy, before the first word or after it, and hangs up on the model', async () => {
    const user = await (await another({ MODEL_URL: model.url, MODEL_STALL_MS: '400' })).signIn();
    for (const [faultAfterTokens, kept] of [
      [0, ''],
      [3, 'Let the dough'],
    ] as const) {
      model.play({ reply, fault: 'stall', faultAfterTokens });
      const { final, answer } = await user.answer(request);
      expect([final, textOf(answer)]).toMatchObject([{ type: 'error', code: 'busy' }, kept]);
      expect(await model.requests.at(-1)?.cutOff).toBe(true);
    }
  });

  it('words show before the paragraph ends, and Stop hangs up on the model', async () => {
    const user = await server.signIn();
    model.play({ reply });
    const gate = model.hold(3);
    onTestFinished(gate.release);
    const stream = await user.open(request);
    await stream.until(hasWords);
    await user.post(`/answers/${stream.id}/stop`);
    expect((await stream.all()).at(-1)).toEqual({ type: 'done', status: 'incomplete' });
    expect(await model.requests.at(-1)?.cutOff).toBe(true);
  });

  it('a phone that drops out gets the whole answer on return, from the one call', async () => {
    const user = await server.signIn();
    const calls = model.requests.length;
    model.play({ reply });
    const gate = model.hold(3);
    onTestFinished(gate.release);
    const first = await user.open(request);
    await first.until(hasWords);
    await first.disconnect();
    gate.release();

    const rest = await (await user.resume(first.id, first.ids.at(-1))).all();
    const empty = newAnswer({ id: first.id, kind: 'ask', text: request.text }, new Date());
    expect(textOf([...first.events, ...rest].reduce(applyEvent, empty))).toBe(reply);
    expect(model.requests.length - calls).toBe(1);
  });

  it('a text of 200,000 characters never reaches the model', async () => {
    const calls = model.requests.length;
    await expect((await server.signIn()).open({ ...request, text: 'x '.repeat(100_000) })).rejects.toThrow('413');
    expect(model.requests.length).toBe(calls);
  });
});

it('a replayed block that is invalid is dropped, and the rest arrives as incomplete', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const lines = [
    '{"type":"text","icon":"sparkles","payload":{"text":"Knead it."},"sourceRefs":[]}',
    '{"type":"map","icon":"map-pin","payload":{"center":"nowhere"},"sourceRefs":[]}',
    'not JSON',
    '{"type":"steps","icon":"list","payload":{"steps":[{"text":"Bake it."}]},"sourceRefs":[]}',
  ];
  writeFileSync(join(folder, 'any.jsonl'), lines.join('\n'));
  const { answer } = await (
    await (await another({ MODEL_REPLAY: folder })).signIn()
  ).ask('how should zorblat be prepared');
  expect([answer.status, answer.blocks.map(({ type }) => type)]).toEqual(['incomplete', ['text', 'steps']]);
});

it('the server is healthy while a download hangs', async () => {
  const asked = Promise.withResolvers<undefined>();
  const hub = await listenOnLoopback(() => asked.resolve(undefined));
  onTestFinished(hub.close);
  const waiting = await another({ MODEL_HUB_URL: hub.url, MODEL_FILE: 'acme/tiny/tiny.gguf' });
  await asked.promise;
  expect((await waiting.anonymous.get('/health')).status).toBe(200);
  expect(waiting.services.model.ready).toBe(false);
});
