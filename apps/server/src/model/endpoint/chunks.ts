import type { IncomingMessage } from 'node:http';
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

/** The chunks of a reply up to the one with a finish reason. An endpoint that ignores `stream` gives one. */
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
  let size = 0;
  let finished = false;
  try {
    for await (const text of response.setEncoding('utf8').iterator({ destroyOnReturn: false })) {
      size += text.length;
      if (size > MAX_STREAM_CHARS) throw new BrokenStream('The reply is too long');
      parser.feed(text);
      for (const data of events.splice(0)) {
        if (data === '[DONE]') return;
        if (!data) continue;
        const chunk = readChunk(data);
        finished = Boolean(chunk.finishReason);
        yield chunk;
        if (finished) return;
      }
    }
  } finally {
    // Reading a finished reply to its end frees the connection for the next; closing any other stops the model.
    if (!finished) response.destroy();
    else if (!response.resume().complete) setTimeout(() => response.complete || response.destroy(), DRAIN_MS).unref();
  }
}
