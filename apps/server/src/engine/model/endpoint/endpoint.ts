import { setTimeout as sleep } from 'node:timers/promises';
import { spareTime } from '../../../base/spare-time.ts';
import {
  BrokenStream,
  TokenLimit,
  ToolsRefused,
  type AnswerModel,
  type ModelPlatform,
  type Prompt,
  type ToolCall,
} from '../answer-model.ts';
import { ReadingSpeed } from '../reading-speed.ts';
import { modelBusy, textModel } from '../text-model.ts';
import type { ModelFacts } from '../traits.ts';
import { createClient } from './client.ts';
import { discover, type Discovery } from './discovery.ts';
import { Negotiation } from './negotiation.ts';
import { Refusal } from './refusal.ts';
import { ask, type Reply } from './reply.ts';
import { requestOf } from './request.ts';

const USUAL_CHARS_A_TOKEN = 3.5;
/** A reply that reaches its cap with less text than this has spent the rest on thinking that is not shown. */
const FEWEST_CHARS_A_TOKEN = 2;
/** The first words are passed on as they come. Later ones are gathered, since each piece costs more than its words. */
const OPENING_CHARS = 20;
const GATHER_MS = 50;
/** In a burst all are gathered, and the later ones for this much longer for each reply whose first word is still to come. */
const GIVE_WAY_MS = 4;
const LONGEST_GATHER_MS = 600;
const FINISHED = ['stop', 'eos', 'eos_token', 'end_turn', 'stop_sequence', 'tool_calls', 'tool_use'];

const overloaded = /overload|rate.?limit|over.?capacity|"code":"?(?:429|503|529)/i;

/** The tools that a reply calls, or an error if it did not end well. */
function endingOf({ message: { calls }, finishReason = '', sentError = '' }: Reply, prompt: Prompt): ToolCall[] {
  const isCapped = finishReason.endsWith('length');
  // A call that was cut short is answered as any wrong call is.
  if (FINISHED.includes(finishReason) || (isCapped && calls.length > 0)) return calls;
  if (isCapped) throw new TokenLimit('The reply reached its cap');
  if (overloaded.test(sentError)) throw modelBusy();
  // Groq and Gemini end a reply so when they cannot read the model's call.
  if (prompt.tools?.length && /tool|function/i.test(finishReason + sentError)) throw new ToolsRefused();
  throw new BrokenStream(sentError ? 'The endpoint sent an error' : 'The model did not finish');
}

/** A model behind an OpenAI-compatible address. */
export function endpointModel(url: string, platform: ModelPlatform): AnswerModel {
  const { config, log } = platform;
  const client = createClient(url, platform);
  const negotiation = new Negotiation(log);
  const speed = new ReadingSpeed();
  const wordless = new Set<AbortSignal>();
  let told: Discovery = { isReached: false, name: config.MODEL_NAME, names: [], facts: {} };
  let discovering: Promise<void> | undefined;
  let thinks = false;

  function rediscover(): Promise<void> {
    return (discovering ??= discover(client, config.MODEL_NAME).then((found) => {
      if (found.isReached || !told.isReached) told = found;
      discovering = undefined;
    }));
  }

  function facts(): ModelFacts {
    return {
      ...told.facts,
      ...(told.facts.startsSilently && { charsPerSecond: speed.charsPerSecond }),
      ...(negotiation.refuses('tools') && { takesTools: false }),
      ...(negotiation.refuses('pictures') && { sees: false }),
    };
  }

  async function open(prompt: Prompt, signal: AbortSignal, roomToThink = thinks): Promise<Reply> {
    if (!told.isReached) void rediscover();
    const model = told.name;
    const outcome = await negotiation.open(prompt, (without) =>
      ask(client, requestOf(prompt, { model, thinks: roomToThink, without }), signal),
    );
    if (!(outcome instanceof Refusal)) return outcome;

    // vLLM refuses a cap that the context has no room for.
    if (outcome.kind === 'length' && roomToThink) return open(prompt, signal, false);
    if (outcome.kind === 'request' && !config.MODEL_NAME) {
      await rediscover();
      if (told.name !== model) return open(prompt, signal);
      const { names } = told;
      if (names.length > 1)
        log.error(`Set MODEL_NAME to one of ${names.length} models: ${names.slice(0, 12).join(', ')}`);
    }
    log.error(outcome.details, outcome.advice);
    throw outcome.failure;
  }

  /** Without llama.cpp's timings, the last message stands for what was new to the model. */
  function learnFrom({ timings }: Reply, prompt: Prompt, firstPieceMs: number): void {
    if (timings) speed.record(timings.prompt_n * USUAL_CHARS_A_TOKEN, timings.prompt_ms);
    else speed.record(prompt.messages.at(-1)?.content.length ?? 0, firstPieceMs);
    // Ollama tells a model's context only while it is loaded.
    void rediscover();
  }

  const giveWayMs = () => GIVE_WAY_MS * wordless.size;
  const isBurst = () => giveWayMs() > GATHER_MS;

  async function gather(written: number): Promise<void> {
    if (written > OPENING_CHARS) await sleep(Math.min(GATHER_MS + giveWayMs(), LONGEST_GATHER_MS)).then(spareTime);
    else if (isBurst()) await sleep(GATHER_MS);
  }

  async function* complete(prompt: Prompt, signal: AbortSignal): AsyncGenerator<string | ToolCall> {
    const hadRoomToThink = thinks;
    const start = performance.now();
    let firstPieceMs: number | undefined;
    let written = 0;
    let reply: Reply | undefined;
    wordless.add(signal);
    try {
      reply = await open(prompt, signal);
      for (let isLast = false; !isLast;) {
        await reply.news();
        firstPieceMs ??= performance.now() - start;
        wordless.delete(signal);
        // A reply that is read late has more than its opening, and the rest must not hold up the others' openings.
        const words = reply.message.takeWords(written <= OPENING_CHARS && isBurst() ? OPENING_CHARS + 1 : Infinity);
        isLast = reply.isOver && !reply.message.hasWords;
        written += words.length;
        yield words;
        if (!reply.isOver || reply.message.hasWords) await gather(written);
      }
    } finally {
      wordless.delete(signal);
      reply?.close();
    }
    signal.throwIfAborted();
    if (told.facts.startsSilently && reply.finishReason && firstPieceMs) learnFrom(reply, prompt, firstPieceMs);
    const isCapped = reply.finishReason?.endsWith('length') ?? false;
    thinks ||= reply.message.hasThought || (isCapped && written < prompt.maxTokens * FEWEST_CHARS_A_TOKEN);
    yield* isCapped && written === 0 && !hadRoomToThink ? complete(prompt, signal) : endingOf(reply, prompt);
  }

  return textModel({ isReady: () => true, known: rediscover(), facts, complete }, platform);
}
