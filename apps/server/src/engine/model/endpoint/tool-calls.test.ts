import { expect, it } from 'vitest';
import { afterCalls, promptWithTools } from '../../../../testing/open-model.ts';
import { data, delta, rawEndpoint, scriptedEndpoint } from '../../../../testing/raw-endpoint.ts';
import { ToolsRefused } from '../answer-model.ts';

const search = { name: 'search', arguments: '{"queries":["tea"]}' };

it('reads calls from their fragments, and sends them back with their results, a broken one as empty', async () => {
  const toolCalls = [
    { name: 'search', input: { queries: ['green tea'] } },
    { name: 'search', input: '{"quer' },
  ];
  const { standIn, reply } = await scriptedEndpoint({
    reply: ({ tools }) => (tools.length > 0 ? { text: 'One moment.', toolCalls } : 'It is hot.'),
  });
  const { text, calls } = await reply(promptWithTools);
  expect([text, ...calls.map(({ input }) => input)]).toEqual(['One moment.', '{"queries":["green tea"]}', '{"quer']);

  expect(await reply(afterCalls(calls))).toEqual({ text: 'It is hot.' });
  const { body, toolResults } = standIn.requests[1];
  expect([body.tools.length, body.tool_choice, toolResults]).toEqual([1, 'none', ['Found.', 'Found.']]);
  expect(body.messages[2].tool_calls[1].function.arguments).toBe('{}');
});

it.each([
  ['no index and no id', [{ function: search }, { function: search }]],
  ['one index for all', ['a', 'b'].map((id) => ({ index: 0, id, function: search }))],
  [
    'fragments in turn',
    [{ name: 'search' }, { arguments: '{"queries":' }, { arguments: '["tea"]}' }].flatMap((part) =>
      [0, 1].map((index) => ({ index, id: `call-${index}`, function: part })),
    ),
  ],
])('tells two calls apart with %s', async (_, parts) => {
  const stream = parts.map((part) => delta({ tool_calls: [part] })).join('') + delta({}, 'stop');
  const { calls } = await (await rawEndpoint(() => stream)).reply(promptWithTools);
  expect(calls).toMatchObject([{ input: search.arguments }, { input: search.arguments }]);
  expect(calls[0].id).not.toBe(calls[1].id);
});

const signed = { id: 'a', extra_content: { google: { thought_signature: 'c2ln' } } };
const detail = (fields: object) => ({ reasoning_details: [{ type: 'reasoning.text', index: 0, ...fields }] });

it.each([
  ['Gemini', [], signed, { tool_calls: [signed] }],
  ['DeepSeek and Kimi', [{ reasoning_content: 'H' }, { reasoning_content: 'm' }], {}, { reasoning_content: 'Hm' }],
  [
    'OpenRouter',
    [{ text: 'H' }, { text: 'm' }, { signature: 's' }].map(detail),
    {},
    detail({ text: 'Hm', signature: 's' }),
  ],
])('gives %s back the reasoning that came with a call', async (_, thoughts, call, echoed) => {
  const last = delta({ tool_calls: [{ ...call, function: search }] }, 'tool_calls');
  const { reply, bodies } = await rawEndpoint(() => thoughts.map((each) => delta(each)).join('') + last);
  await reply(afterCalls((await reply(promptWithTools)).calls));
  expect(bodies[1].messages[2]).toMatchObject(echoed);
});

it.each([
  data({ error: { code: 'tool_use_failed' } }),
  delta({}, 'function_call_filter: MALFORMED_FUNCTION_CALL'),
  delta({ content: '<tool_call>{"name":"search"}</tool_call>' }, 'stop'),
])('a call that the endpoint could not read costs only this answer its tools: %s', async (stream) => {
  const { reply, model } = await rawEndpoint(() => stream);
  expect([(await reply(promptWithTools)).error, model.callsTools]).toEqual([expect.any(ToolsRefused), true]);
});

it('passes on no call of a stream that broke', async () => {
  const { reply } = await rawEndpoint(() => delta({ tool_calls: [{ index: 0, id: 'a', function: search }] }));
  expect(await reply(promptWithTools)).toEqual({ text: '', error: expect.objectContaining({ code: 'failed' }) });
});
