import type { IncomingMessage } from 'node:http';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { z } from 'zod';
import { isSuccess, MAX_BODY_BYTES, textOf, type Client } from './client.ts';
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

/** Nothing for the closing `[DONE]`, or for whatever else is no chunk. */
function chunkOf(data: string) {
  try {
    return chunkSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** A reply that is taken at the caller's pace. What arrives meanwhile is read in one go, which costs less. */
export class Reply {
  readonly message = new MessageDraft();
  finishReason?: string;
  /** The error that the endpoint sent in place of the rest, as JSON. */
  sentError?: string;
  timings?: z.infer<typeof chunkSchema>['timings'];
  isOver = false;
  readonly #response: IncomingMessage;
  readonly #isStream: boolean;
  readonly #events = createParser({ onEvent: (event) => this.#read(event) });
  #unread = '';
  #hasClosed = false;
  #hasGrown = false;
  #wake = () => {};

  constructor(response: IncomingMessage, isStream: boolean) {
    this.#response = response;
    this.#isStream = isStream;
    let size = 0;
    response.setEncoding('utf8').on('data', (text: string) => {
      if ((size += text.length) > MAX_BODY_BYTES) response.destroy();
      else this.#unread += text;
      this.#wake();
    });
    // A reset ends it as an early end would, so what had come is kept.
    response.on('close', () => {
      this.#hasClosed = true;
      this.#wake();
    });
  }

  /** Settles once the model has written anything more, or the reply is over. */
  async news(): Promise<void> {
    this.#hasGrown = this.message.hasWords;
    while (!this.#catchUp()) await new Promise<void>((resolve) => (this.#wake = resolve));
    this.#wake = () => {};
  }

  /** Letting a finished reply run to its end frees the connection for the next; closing any other stops the model. */
  close(): void {
    if (this.#hasClosed) return;
    if (this.finishReason) setTimeout(() => this.#response.destroy(), DRAIN_MS).unref();
    else this.#response.destroy();
  }

  /** Tells whether there is news. */
  #catchUp(): boolean {
    if (this.#isStream) {
      // Some servers leave out the empty line after their last event.
      this.#events.feed(this.#hasClosed ? `${this.#unread}\n\n` : this.#unread);
      this.#unread = '';
    } else if (this.#hasClosed) this.#read({ data: this.#unread });
    this.isOver ||= this.#hasClosed;
    return this.#hasGrown || this.isOver;
  }

  #read({ event, data }: EventSourceMessage): void {
    // An empty event only keeps the connection open.
    if (this.isOver || !data) return;
    if (event === 'error') this.sentError = data;
    const chunk = event === 'error' ? undefined : chunkOf(data);
    if (chunk) {
      const choice = chunk.choices?.[0];
      // Perplexity repeats the whole message beside each delta.
      if (this.message.add(choice?.delta ?? choice?.message ?? {})) this.#hasGrown = true;
      this.timings = chunk.timings;
      this.finishReason = choice?.finish_reason?.toLowerCase();
      this.sentError = JSON.stringify(chunk.error || chunk.x_groq?.error || undefined);
    }
    this.isOver = !chunk || Boolean(this.finishReason || this.sentError);
  }
}

export async function ask(client: Client, request: { stream: boolean }, stop: AbortSignal): Promise<Reply | Refusal> {
  try {
    const response = await client('chat/completions', stop, request);
    const isJson = response.headers['content-type']?.includes('application/json');
    if (isSuccess(response)) return new Reply(response, request.stream && !isJson);
    const said = await textOf(response).catch(() => stop.throwIfAborted());
    return new Refusal({ status: response.statusCode, said: said ?? '' });
  } catch (error) {
    stop.throwIfAborted();
    return new Refusal({ code: (error as NodeJS.ErrnoException).code });
  }
}
