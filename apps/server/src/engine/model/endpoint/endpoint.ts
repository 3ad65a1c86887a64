import type { IncomingMessage } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { AnswerFailure } from '../../writing.ts';
import { spareTime } from '../../../base/spare-time.ts';
import {
  BrokenStream,
  PromptTooLong,
  TokenLimit,
  type AnswerModel,
  type ModelPlatform,
  type Prompt,
} from '../answer-model.ts';
import { evidenceCharsFor, modelBusy, textModel } from '../text-model.ts';
import { chunksOf } from './chunks.ts';
import { createClient, readBody } from './client.ts';

/** What Ollama gives a model unless told otherwise. It cuts a longer prompt without a word. */
const ASSUMED_CONTEXT_TOKENS = 4_096;
const REASONING_TOKENS = 2_048;
/** A reply that reaches its cap with less text than this has spent the rest on thinking that is not shown. */
const FEWEST_CHARS_A_TOKEN = 2;
/** The first words are passed on as they come. Later ones are gathered, since each piece costs more than its words. */
const OPENING_CHARS = 20;
const GATHER_MS = 50;
/** In a burst they are gathered for longer, by this much for each reply whose first word is still to come. */
const GIVE_WAY_MS = 4;
const LONGEST_GATHER_MS = 600;
const BUSY_STATUSES = [408, 429, 503, 504, 529];
const FINISHED = ['stop', 'eos', 'eos_token', 'end_turn', 'stop_sequence'];

const tooLong = /context.(?:length|size|window)|too long|too many tokens/i;
const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })) });

/** The reply's own words stay out of the log, since endpoints quote the prompt. */
function adviceFor(status: number, body: string): string {
  // Anthropic refuses an empty account, and Google a wrong key, with status 400.
  if (status === 402 || /insufficient_quota|credit balance/.test(body))
    return 'The account of MODEL_KEY has no credit left.';
  if (status === 401 || status === 403 || /API.key/i.test(body)) return 'Check MODEL_KEY.';
  if (tooLong.test(body)) return 'Set MODEL_CONTEXT_TOKENS to the size of the model’s context.';
  return status >= 500 ? 'See the endpoint’s own log.' : 'Check MODEL_NAME, and that MODEL_URL ends in /v1.';
}

/** A model behind an OpenAI-compatible address. */
export function endpointModel(url: string, { config, log, onClose }: ModelPlatform): AnswerModel {
  const client = createClient(url, config.MODEL_KEY);
  onClose(client.close);
  // What the endpoint has shown of itself. A request goes out again only when this has changed.
  const known = {
    model: config.MODEL_NAME,
    capName: 'max_tokens',
    takesTemperature: true,
    takesSystem: true,
    streams: true,
    reasons: false,
    capped: true,
  };
  type Dialect = typeof known;

  function bodyOf({ system, messages, maxTokens, temperature }: Prompt, dialect: Dialect) {
    return {
      model: dialect.model,
      stream: dialect.streams,
      messages: dialect.takesSystem
        ? [{ role: 'system', content: system }, ...messages]
        : messages.map((message, at) =>
            at > 0 ? message : { ...message, content: `${system}\n\n${message.content}` },
          ),
      [dialect.capName]: dialect.capped ? maxTokens + (dialect.reasons ? REASONING_TOKENS : 0) : undefined,
      temperature: dialect.takesTemperature ? temperature : undefined,
    };
  }

  async function onlyModel(signal: AbortSignal): Promise<string | undefined> {
    const response = await client.send('/models', signal);
    const body = await readBody(response);
    if (response.statusCode !== 200) return undefined;
    const names = modelListSchema.parse(JSON.parse(body)).data.map(({ id }) => id);
    const chatModels = names.filter((name) => !/embed/i.test(name));
    if (chatModels.length === 1) return chatModels[0];
    log.error(`Set MODEL_NAME to one of the endpoint’s ${names.length} models: ${names.slice(0, 12).join(', ')}`);
    return undefined;
  }

  async function remedyFor(refusal: string, sent: Dialect, signal: AbortSignal): Promise<Partial<Dialect> | undefined> {
    if (sent.capName === 'max_tokens' && /use\W+max_completion_tokens/i.test(refusal)) {
      return { capName: 'max_completion_tokens', reasons: true };
    }
    if (sent.takesTemperature && /unsupported.{0,20}temperature|temperature.{0,20}not support/i.test(refusal)) {
      return { takesTemperature: false };
    }
    if (sent.takesSystem && /system role not supported|roles must alternate/i.test(refusal))
      return { takesSystem: false };
    if (sent.streams && /verified to stream/i.test(refusal)) {
      log.warn('OpenAI streams this model only to verified organisations, so each reply appears whole.');
      return { streams: false };
    }
    // vLLM refuses a cap that the context has no room for. Without one, it gives the room that there is.
    if (sent.capped && sent.reasons && /maximum context length/i.test(refusal)) return { capped: false };
    const model = sent.model === undefined && !tooLong.test(refusal) && (await onlyModel(signal));
    return model ? { model } : undefined;
  }

  async function open(prompt: Prompt, signal: AbortSignal): Promise<IncomingMessage> {
    const sent = { ...known };
    const response = await client.send('/chat/completions', signal, bodyOf(prompt, sent)).catch((error) => {
      if (!signal.aborted) log.error({ code: error.code }, 'The model endpoint cannot be reached. Check MODEL_URL.');
      throw new AnswerFailure('failed', 'The model cannot be reached. Try again.');
    });
    const status = response.statusCode ?? 0;
    if (status === 200) return response;

    const refusal = await readBody(response);
    if (BUSY_STATUSES.includes(status) && !refusal.includes('insufficient_quota')) throw modelBusy();
    const remedy = [400, 404, 422].includes(status) && (await remedyFor(refusal, sent, signal));
    if (remedy) {
      Object.assign(known, remedy);
      return open(prompt, signal);
    }
    log.error({ status }, `The model endpoint refused a request. ${adviceFor(status, refusal)}`);
    if (tooLong.test(refusal)) throw new PromptTooLong();
    throw new AnswerFailure('failed', 'The model could not take this request. Try again later.');
  }

  const wordless = new Set<AbortSignal>();
  const gather = () => sleep(Math.min(GATHER_MS + GIVE_WAY_MS * wordless.size, LONGEST_GATHER_MS)).then(spareTime);

  async function* complete(prompt: Prompt, signal: AbortSignal): AsyncGenerator<string> {
    const hadRoomToThink = known.reasons;
    let finishReason;
    let written = 0;
    wordless.add(signal);
    try {
      for await (const chunk of chunksOf(await open(prompt, signal))) {
        known.reasons ||= chunk.reasons || chunk.text.includes('<think>');
        finishReason = chunk.finishReason;
        if (chunk.text) {
          wordless.delete(signal);
          yield chunk.text;
        }
        written += chunk.text.length;
        if (written > OPENING_CHARS && !finishReason) await gather();
      }
    } finally {
      wordless.delete(signal);
    }
    if (finishReason?.endsWith('length')) {
      known.reasons ||= written < prompt.maxTokens * FEWEST_CHARS_A_TOKEN;
      if (written === 0 && !hadRoomToThink) return yield* complete(prompt, signal);
      throw new TokenLimit();
    }
    if (!FINISHED.includes(finishReason?.toLowerCase() ?? '')) throw new BrokenStream('The model did not finish');
  }

  const contextTokens = config.MODEL_CONTEXT_TOKENS ?? ASSUMED_CONTEXT_TOKENS;
  return {
    ready: true,
    contextTokens,
    evidenceChars: evidenceCharsFor(contextTokens),
    ...textModel(complete, config.MODEL_STALL_MS),
  };
}
