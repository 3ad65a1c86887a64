import { afterAll, expect, it } from 'vitest';
import { startModelStandIn, type Script } from '../../../../testing/model-stand-in.ts';
import { startServer } from '../../../../testing/server.ts';
import { readConfig } from '../../../base/settings/config.ts';
import { modelCheck } from './model.ts';

const model = await startModelStandIn();
afterAll(model.close);

function check(script: Script, settings = {}) {
  model.requests.length = 0;
  model.play(script);
  return modelCheck(readConfig({ PUBLIC_SOURCES: 'off', MODEL_URL: model.url, ...settings })).run();
}

const searches = ({ tools }) => (tools.length > 0 ? { toolCalls: [{ name: 'search', input: {} }] } : 'No news.');

it.each([
  [{ reply: searches, refuses: ['temperature'] }, {}, /32,000 tokens\. It calls tools and takes their results/],
  [{ reply: 'It is.' }, {}, /called none.*MODEL_TOOLS=off/],
  [{ refuses: ['tools'] }, {}, /without tools.*refused them/],
  [{ models: [{ id: 'llama3.2:1b' }] }, {}, /without tools.*small/],
  [{}, { MODEL_TOOLS: 'off' }, /without tools.*MODEL_TOOLS is off/],
])('tells the path of model %#', async (script, settings, path) => {
  expect(await check(script, settings)).toMatch(path);
});

it('fails for a model that calls a tool and cannot answer its result', async () => {
  const reply = (request) => (request.toolResults.length > 0 ? '' : searches(request));
  await expect(check({ reply })).rejects.toThrow('no answer');
});

it('sends the instructions, tools and parameters of a real ask', async () => {
  await check({});
  const server = await startServer({ MODEL_URL: model.url });
  await (await server.signIn()).ask('how should zorblat be prepared').finally(server.close);
  const [doctor, { messages, tools, ...parameters }] = model.requests.map(({ body }) => body);
  expect(doctor).toEqual({
    ...parameters,
    tools: expect.arrayContaining(tools),
    messages: [messages[0], expect.anything()],
  });
});
