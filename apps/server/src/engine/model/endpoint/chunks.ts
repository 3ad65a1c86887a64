import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import { BrokenStream } from '../answer-model.ts';
import { modelBusy } from '../text-model.ts';
import { readBody } from './client.ts';

const MAX_STREAM_CHARS = 16_000_000;
const MAX_EVENT_CHARS = 1_000_000;
const DRAIN_MS = 2_000;

const messageSchema = z.object({
  // Mistral's reasoning models send a list of typed parts.
  content: z.union([z.string(), z.array(z.object({ type: z.string(), text: z.string().optional() }))]).nullish(),
  reasoning: z.unknown().optional(),
  reasoning_content: z.unknown().optional(),
});

const chunkSchema = z.object({
  choices: z
    .array(
      z.object({
        delta: messageSchema.nullish(),
        message: messageSchema.nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
  error: z.unknown().optional(),
  x_groq: z.object({ error: z.unknown().optional() }).nullish(),
});

export interface Chunk {
  text: string;
  reasons: boolean;
  finishReason?: string | null;
}

function readChunk(data: string): Chunk {
  const chunk = chunkSchema.parse(JSON.parse(data));
  const error = chunk.error ?? chunk.x_groq?.error;
  if (error) {
    const overloaded = /overload|rate.?limit|over.?capacity|"code":"?(?:429|503|529)/i.test(JSON.stringify(error));
    throw overloaded ? modelBusy() : new BrokenStream('The endpoint sent an error');
  }
  const choice = chunk.choices?.[0];
  // Perplexity repeats the whole message beside each delta.
  const { content, reasoning, reasoning_content } = choice?.delta ?? choice?.message ?? {};
  const parts = Array.isArray(content) ? content : [{ type: 'text', text: content }];
  return {
    text: parts.map((part) => (part.type === 'text' && part.text) || '').join(''),
    reasons: Boolean(reasoning || reasoning_content) || parts.some((part) => part.type === 'thinking'),
    finishReason: choice?.finish_reason,
  };
}

/** Each time, all that has arrived since the last. Unlike the stream's own iterator, it loses nothing to a reset. */
async function* arrivals(response: IncomingMessage): AsyncGenerator<string> {
  let text = '';
  let size = 0;
  let ending: { error?: Error | null } | undefined;
  let wake = () => {};
  response.setEncoding('utf8').on('data', (more: string) => {
    text += more;
    size += more.length;
    if (size > MAX_STREAM_CHARS) response.destroy(new BrokenStream('The reply is too long'));
    wake();
  });
  finished(response, (error) => {
    ending = { error };
    wake();
  });
  while (text || !ending) {
    if (!text) await new Promise<void>((resolve) => (wake = resolve));
    const taken = text;
    text = '';
    yield taken;
  }
  if (ending.error) throw ending.error;
}

/** Events that came together as one chunk, up to the one that ends the reply. */
function join(events: string[]): Chunk & { over?: boolean; error?: unknown } {
  let chunk: Chunk = { text: '', reasons: false };
  try {
    for (const data of events.filter(Boolean)) {
      if (data === '[DONE]') return { ...chunk, over: true };
      const { text, reasons, finishReason } = readChunk(data);
      chunk = { text: chunk.text + text, reasons: chunk.reasons || reasons, finishReason };
      if (finishReason) return { ...chunk, over: true };
    }
    return chunk;
  } catch (error) {
    return { ...chunk, error };
  }
}

/** A reply up to its finish reason, at the caller's pace. An endpoint that ignores `stream` gives one chunk. */
export async function* chunksOf(response: IncomingMessage): AsyncGenerator<Chunk> {
  if (response.headers['content-type']?.includes('application/json')) return yield readChunk(await readBody(response));

  const events: string[] = [];
  const parser = createParser({
    maxBufferSize: MAX_EVENT_CHARS,
    onEvent: ({ data }) => events.push(data),
    // Older llama.cpp builds report a failure in a field named `error`.
    onError: ({ type, field, value }) => {
      if (field === 'error' || type === 'max-buffer-size-exceeded')
        events.push(JSON.stringify({ error: value ?? type }));
    },
  });
  let whole = false;
  try {
    for await (const text of arrivals(response)) {
      parser.feed(text);
      const { over, error, ...chunk } = join(events.splice(0));
      whole = Boolean(chunk.finishReason);
      yield chunk;
      if (error) throw error;
      if (over) return;
    }
  } finally {
    // Reading a finished reply to its end frees the connection for the next; closing any other stops the model.
    if (!whole) response.destroy();
    else if (!response.complete) setTimeout(() => response.complete || response.destroy(), DRAIN_MS).unref();
  }
}
