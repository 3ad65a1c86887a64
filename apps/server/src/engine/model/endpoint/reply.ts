import { setImmediate as nextTurn } from 'node:timers/promises';
import type { APIError, OpenAI } from 'openai';
import type { ChatCompletionCreateParams } from 'openai/resources/chat/completions';
import { z } from 'zod';
import { deltaSchema, MessageDraft } from './message-draft.ts';
import { Refusal } from './refusal.ts';

const DRAIN_MS = 2_000;

const chunkSchema = z.object({
  choices: z
    .array(
      z.object({ delta: deltaSchema.nullish(), message: deltaSchema.nullish(), finish_reason: z.string().nullish() }),
    )
    .nullish(),
  error: z.unknown().optional(),
  x_groq: z.object({ error: z.unknown().optional() }).nullish(),
  /** From llama.cpp: the tokens that it had to read, and how long they took. */
  timings: z.object({ prompt_n: z.number(), prompt_ms: z.number() }).nullish().catch(undefined),
});

type Chunks = AsyncIterable<unknown> | Iterable<unknown>;

/** A reply that is read as it comes, and taken at the caller's pace. */
export class Reply {
  readonly message = new MessageDraft();
  finishReason?: string;
  /** The error that the endpoint sent in place of the rest, as JSON. */
  sentError?: string;
  timings?: z.infer<typeof chunkSchema>['timings'];
  isOver = false;
  readonly #hangUp: () => void;
  #hasNews = false;
  #wake = () => {};
  #pause?: Promise<void>;

  constructor(chunks: Chunks, hangUp: () => void) {
    this.#hangUp = hangUp;
    void this.#read(chunks)
      .catch(({ error }: APIError) => (this.sentError = JSON.stringify(error)))
      .finally(() => this.#announce(true));
  }

  /** Settles once the model has written anything more, or the reply is over. */
  async news(): Promise<void> {
    if (!this.#hasNews) await new Promise<void>((resolve) => (this.#wake = resolve));
    this.#hasNews = false;
  }

  /** Leaves what arrives unread until `pause` ends. Chunks cost less when they are read together. */
  async gatherDuring(pause: Promise<void>): Promise<void> {
    await (this.#pause = pause);
    await nextTurn();
  }

  /** Reading a finished reply to its end frees the connection for the next; closing any other stops the model. */
  close(): void {
    if (this.finishReason) setTimeout(this.#hangUp, DRAIN_MS).unref();
    else this.#hangUp();
  }

  async #read(chunks: Chunks): Promise<void> {
    for await (const data of chunks) {
      if (this.isOver) continue;
      const { choices, error, x_groq, timings } = chunkSchema.parse(data);
      const choice = choices?.[0];
      // Perplexity repeats the whole message beside each delta.
      const hasGrown = this.message.add(choice?.delta ?? choice?.message ?? {});
      this.timings = timings;
      this.finishReason = choice?.finish_reason?.toLowerCase();
      this.sentError = JSON.stringify(error || x_groq?.error || undefined);
      const isOver = Boolean(this.finishReason || this.sentError);
      if (hasGrown || isOver) this.#announce(isOver);
      await this.#pause;
    }
  }

  #announce(isOver: boolean): void {
    this.isOver = isOver;
    if (!this.#hasNews) this.#wake();
    this.#hasNews = true;
  }
}

export async function ask(client: OpenAI, request: ChatCompletionCreateParams, stop: AbortSignal) {
  const connection = new AbortController();
  const signal = AbortSignal.any([stop, connection.signal]);
  try {
    const { data, response } = await client.chat.completions.create(request, { signal }).withResponse();
    const ignoresStream = request.stream && response.headers.get('content-type')?.includes('application/json');
    const chunks = ignoresStream ? [response.json()] : Symbol.asyncIterator in data ? data : [data];
    return new Reply(chunks, () => connection.abort());
  } catch (error) {
    stop.throwIfAborted();
    return new Refusal(error as APIError);
  }
}
