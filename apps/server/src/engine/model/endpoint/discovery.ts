import { z } from 'zod';
import { SECOND } from '../../../base/time.ts';
import type { ModelFacts } from '../traits.ts';
import { isSuccess, textOf, type Client } from './client.ts';

const TIMEOUT_MS = 5 * SECOND;
/** What Ollama and LM Studio give a model unless told otherwise. Ollama cuts a longer prompt without a word. */
const LOCAL_CONTEXT_TOKENS = 4_096;

/** What an endpoint tells of itself. */
export interface Discovery {
  /** The endpoint answered, if only to say that it has no listing. */
  isReached: boolean;
  /** `MODEL_NAME`, or else the only chat model. */
  name?: string;
  names: string[];
  facts: ModelFacts;
}

const count = z.number().positive().optional().catch(undefined);

const listingSchema = z.object({
  data: z.array(
    z.object({
      id: z.string(),
      owned_by: z.string().nullish(),
      /** OpenRouter, vLLM, Groq and Mistral each have their own name for it. */
      context_length: count,
      max_model_len: count,
      context_window: count,
      max_context_length: count,
      meta: z.object({ n_params: count }).nullish(),
    }),
  ),
});

const llamaCppSchema = z.object({
  default_generation_settings: z.object({ n_ctx: count }),
  modalities: z.object({ vision: z.boolean() }).optional(),
  chat_template_caps: z.object({ supports_tool_calls: z.boolean().optional() }).optional(),
});

const ollamaLoadedSchema = z.object({ models: z.array(z.object({ name: z.string(), context_length: count })) });
const ollamaModelSchema = z.object({
  parameters: z.string().default(''),
  capabilities: z.array(z.string()).optional(),
  model_info: z.object({ 'general.parameter_count': count }).nullish(),
  remote_host: z.string().optional(),
});

type Fetch = <Shape>(path: string, schema: z.ZodType<Shape>, body?: object) => Promise<Shape | undefined>;

/** As in `qwen3:1.7b` or `SmolLM2-360M`. A name's `1M` is its context, and `A3B` the part that is active. */
function parametersIn(name = ''): number | undefined {
  const [, billions, millions] = /(?<![a-z\d.])(?:(\d+(?:\.\d+)?)b|(\d{3})m)(?![a-z\d])/i.exec(name) ?? [];
  return Number(billions) * 1e9 || Number(millions) * 1e6 || undefined;
}

async function llamaCppFacts(fetch: Fetch): Promise<ModelFacts> {
  const props = await fetch('../props', llamaCppSchema);
  return {
    startsSilently: true,
    contextTokens: props?.default_generation_settings.n_ctx ?? LOCAL_CONTEXT_TOKENS,
    takesTools: props?.chat_template_caps?.supports_tool_calls,
    sees: props?.modalities?.vision,
  };
}

/** Nothing, unless the endpoint is an Ollama that runs this model itself. */
async function ollamaFacts(fetch: Fetch, model: string | undefined): Promise<ModelFacts> {
  const loaded = await fetch('../api/ps', ollamaLoadedSchema);
  const shown = loaded && (await fetch('../api/show', ollamaModelSchema, { model }));
  if (!loaded || shown?.remote_host) return {};
  const running = loaded.models.find(({ name }) => name === model || name === `${model}:latest`);
  const configured = Number(/^num_ctx\s+(\d+)/m.exec(shown?.parameters ?? '')?.[1]);
  return {
    startsSilently: true,
    contextTokens: running?.context_length ?? (configured || LOCAL_CONTEXT_TOKENS),
    parameters: shown?.model_info?.['general.parameter_count'],
    takesTools: shown?.capabilities?.includes('tools'),
    sees: shown?.capabilities?.includes('vision'),
  };
}

function serverFacts(fetch: Fetch, owner: unknown, model: string | undefined): ModelFacts | Promise<ModelFacts> {
  if (owner === 'llamacpp') return llamaCppFacts(fetch);
  const isLmStudio = owner === 'organization_owner';
  return isLmStudio ? { startsSilently: true, contextTokens: LOCAL_CONTEXT_TOKENS } : ollamaFacts(fetch, model);
}

/** Never fails: what the endpoint does not tell stays unknown. */
export async function discover(client: Client, chosen: string | undefined): Promise<Discovery> {
  let isReached = true;
  const fetch: Fetch = async (path, schema, body) => {
    const response = await client(path, AbortSignal.timeout(TIMEOUT_MS), body).catch(() => undefined);
    isReached &&= (response?.statusCode ?? 500) < 500;
    if (!response) return undefined;
    const document = await textOf(response)
      .then(JSON.parse)
      .catch(() => undefined);
    return isSuccess(response) ? schema.safeParse(document).data : undefined;
  };

  const listed = (await fetch('models', listingSchema))?.data ?? [];
  const models = listed.filter(({ id }) => !/embed/i.test(id));
  const only = models.length === 1 ? models[0] : undefined;
  const name = chosen ?? only?.id;
  const entry = models.find(({ id }) => id === name) ?? only;
  const contextTokens =
    entry?.context_length ?? entry?.max_model_len ?? entry?.context_window ?? entry?.max_context_length;
  const facts = contextTokens ? { contextTokens } : await serverFacts(fetch, entry?.owned_by, name);
  const parameters = entry?.meta?.n_params ?? facts.parameters ?? parametersIn(name);
  return { isReached, name, names: models.map(({ id }) => id), facts: { ...facts, parameters } };
}
