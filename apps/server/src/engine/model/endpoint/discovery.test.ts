import { expect, it, vi } from 'vitest';
import { data, hello, rawEndpoint } from '../../../../testing/raw-endpoint.ts';

const listing = (...models: object[]) => ({ '/v1/models': { data: models } });
const llamaCpp = {
  ...listing({ id: 'model.gguf', owned_by: 'llamacpp', meta: { n_params: 1_711_376_384 } }),
  '/props': { default_generation_settings: { n_ctx: 8_192 }, modalities: { vision: false } },
};
const ollama = {
  ...listing({ id: 'gemma3:latest', owned_by: 'library' }, { id: 'nomic-embed-text', owned_by: 'library' }),
  '/api/ps': { models: [] },
  '/api/show': { capabilities: ['completion', 'vision'], model_info: { 'general.parameter_count': 4.3e9 } },
};

it.each([
  [
    'one that tells nothing',
    {},
    { contextTokens: 32_000, isSlow: false, isSmall: false, callsTools: true, sees: true },
  ],
  [
    'OpenRouter',
    listing({ id: 'qwen/qwen3-30b-a3b', context_length: 131_072 }),
    { evidenceChars: 14_000, isSmall: false },
  ],
  [
    'vLLM',
    listing({ id: 'Qwen/Qwen2.5-1.5B-Instruct', max_model_len: 2_048 }),
    { contextTokens: 2_048, isSmall: true },
  ],
  ['llama.cpp', llamaCpp, { contextTokens: 8_192, isSmall: true, callsTools: false, sees: false }],
  ['Ollama', ollama, { contextTokens: 4_096, isSmall: false, callsTools: false, sees: true }],
])('knows the model of %s', async (_, documents, traits) => {
  expect((await rawEndpoint(() => hello, documents)).model).toMatchObject(traits);
});

it('asks Ollama for its only chat model, and learns the context once that is loaded', async () => {
  const documents = structuredClone(ollama);
  const { reply, model, bodies } = await rawEndpoint(() => hello, documents);
  documents['/api/ps'].models.push({ name: 'gemma3:latest', context_length: 32_768 });
  await reply();
  expect(bodies).toMatchObject([{ model: 'gemma3:latest' }]);
  await vi.waitFor(() => expect(model.contextTokens).toBe(32_768), 10_000);
});

it.each([
  [7_000, { isSlow: true, evidenceChars: 2_100 }],
  [200, { isSlow: false, evidenceChars: 6_088 }],
])('measures a local model that reads 700 tokens in %i ms', async (prompt_ms, traits) => {
  const choices = [{ delta: { content: 'Hi' }, finish_reason: 'stop' }];
  const { reply, model } = await rawEndpoint(() => data({ choices, timings: { prompt_n: 700, prompt_ms } }), llamaCpp);
  await reply();
  expect(model).toMatchObject(traits);
});

it('leaves the choice among several models to the operator', async () => {
  const { reply, logs } = await rawEndpoint(() => [400, {}], listing({ id: 'a' }, { id: 'b' }));
  expect(await reply()).toMatchObject({ error: { code: 'failed' } });
  expect(logs.join()).toMatch(/Set MODEL_NAME .*: a, b/);
});
