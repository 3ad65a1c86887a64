import { expect, it, onTestFinished, vi } from 'vitest';
import { promptOf, promptWithTools } from '../../../../testing/open-model.ts';
import { delta, hello, rawEndpoint, scriptedEndpoint } from '../../../../testing/raw-endpoint.ts';
import { HOUR } from '../../../base/time.ts';
import { BrokenStream, PromptTooLong, ToolsRefused } from '../answer-model.ts';

const no = [400, { error: { message: 'Non.' } }];
const answered = { text: 'Hello' };
const pictures = [{ mediaType: 'image/png', bytes: Uint8Array.of(1, 2, 3) }];
const full = { ...promptWithTools, temperature: 0.2, messages: [{ role: 'user', content: 'What is it?', pictures }] };

it('leaves out what is refused and nothing else, and learns it once', async () => {
  const refuses = ['temperature', 'tool_choice', 'max_tokens'];
  const { standIn, reply } = await scriptedEndpoint({ reply: 'Hello', refuses });
  expect(await reply({ ...full, mustAnswer: true })).toEqual(answered);
  const learnt = standIn.requests.length;
  expect(await reply({ ...full, mustAnswer: true })).toEqual(answered);
  const kept = { pictures: ['data:image/png;base64,AQID'], tools: ['search'], body: { max_completion_tokens: 2_148 } };
  expect(standIn.requests.slice(learnt - 1)).toMatchObject([kept, kept]);
});

it('gives up refused tools for an hour, and keeps the rest', async () => {
  const { standIn, reply, model } = await scriptedEndpoint({ reply: 'Hello', refuses: ['tools'] });
  expect((await reply(full)).error).toBeInstanceOf(ToolsRefused);
  expect(model).toMatchObject({ callsTools: false, sees: true });
  expect(await reply({ ...full, tools: undefined })).toEqual(answered);
  expect(standIn.requests.at(-1).body).toMatchObject({ temperature: 0.2, max_tokens: 100 });

  vi.setSystemTime(Date.now() + HOUR);
  onTestFinished(() => void vi.useRealTimers());
  expect(model.callsTools).toBe(true);
});

it.each([400, 429, 500])('keeps tools and pictures through a spell of status %i', async (status) => {
  let isDown = true;
  const { reply, bodies } = await rawEndpoint(() => (isDown ? [status, { error: 'No tools or images' }] : hello));
  expect((await reply(full)).error).toHaveProperty('code');
  isDown = false;
  expect(await reply(full)).toEqual(answered);
  expect(bodies.at(-1)).toEqual(bodies[0]);
});

it.each([400, 500])('answers without pictures refused with %i, and tells the caller and the model', async (status) => {
  const { reply, model, bodies } = await rawEndpoint(({ messages }) =>
    Array.isArray(messages.at(-1).content) ? [status, {}] : hello,
  );
  const onPicturesUnseen = vi.fn();
  for (let ask = 0; ask < 2; ask++) expect(await reply({ ...full, onPicturesUnseen })).toEqual(answered);
  expect([model.sees, model.callsTools, onPicturesUnseen.mock.calls.length]).toEqual([false, true, 2]);
  expect(bodies.at(-1).messages[1].content).toMatch(/cannot see it.*What is it\?/s);
});

it('does not let one bad picture blind a model that has seen others', async () => {
  const { standIn, reply, model } = await scriptedEndpoint({ reply: 'Hello' });
  await reply(full);
  standIn.play({ reply: 'Hello', refuses: ['pictures'] });
  expect([await reply(full), model.sees]).toEqual([answered, true]);
});

it('puts the instructions in the first message where there is no system role', async () => {
  const { reply, bodies } = await rawEndpoint(({ messages }) => (messages[0].role === 'system' ? no : hello));
  expect(await reply(promptOf('Hi'))).toEqual(answered);
  expect(bodies.at(-1).messages).toEqual([{ role: 'user', content: 'Answer briefly.\n\nHi' }]);
});

it('takes whole replies where the account may not stream', async () => {
  const whole = [200, { choices: [{ message: { content: 'Hello' }, finish_reason: 'stop' }] }];
  const { reply, bodies } = await rawEndpoint(({ stream }) => (stream ? no : whole));
  expect(await reply(full)).toEqual(answered);
  expect(bodies.at(-1)).toEqual({ ...bodies[0], stream: false });
});

it('drops the room for thinking where the context lacks it, and otherwise reports a prompt too long', async () => {
  const tooLong = [400, { object: 'error', message: "This model's maximum context length is 2048 tokens." }];
  const { reply } = await rawEndpoint((body) =>
    body.max_tokens > 2000 ? tooLong : delta({ reasoning: 'Hm' }) + hello,
  );
  expect([await reply(), await reply()]).toEqual([answered, answered]);
  expect((await reply(promptOf('Hi', 3_000))).error).toBeInstanceOf(PromptTooLong);
});

it.each([
  ['all', '', answered],
  ['most', 'Hel', { text: 'Hel', error: expect.any(BrokenStream) }],
])('raises a cap of which unseen thinking takes %s', async (_, content, first) => {
  const { reply } = await rawEndpoint(({ max_tokens }) => (max_tokens > 2000 ? hello : delta({ content }, 'length')));
  expect([await reply(), await reply()]).toEqual([first, answered]);
});

it('asks a model that thinks past any cap only twice', async () => {
  const { reply, bodies } = await rawEndpoint(() => delta({}, 'length'));
  expect(await reply()).toMatchObject({ error: { code: 'failed' } });
  expect(bodies).toHaveLength(2);
});

it.each([
  [429, { type: 'insufficient_quota', message: 'secret' }, 'no credit'],
  [400, { message: 'Your credit balance is too low. secret' }, 'no credit'],
  [400, { message: 'API key not valid: secret' }, 'Check MODEL_KEY'],
  [404, { message: 'No model secret' }, 'Check MODEL_NAME'],
])('logs the fix for %i %o, and nothing that the endpoint quotes', async (status, error, advice) => {
  const { reply, logs } = await rawEndpoint(() => [status, { error }]);
  expect(await reply()).toMatchObject({ error: { code: 'failed' } });
  expect(logs.join()).toContain(advice);
  expect(logs.join()).not.toContain('secret');
});
