import { once } from 'node:events';
import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply } from 'fastify';
import { SECOND } from '../../base/time.ts';
import type { EventStream } from '../../engine/answers/answers.ts';
import type { Batch } from '../../engine/answers/event-log.ts';

/** Proxies and phones drop a connection that stays silent for long. */
const KEEP_ALIVE_MS = 10 * SECOND;
const SLOW_READER_MS = 30 * SECOND;
/** With this, at most about one event waits in memory for a reader, however far behind it is. */
const WRITE_CHARS = 16_000;

function* chunksOf({ lastId, lines }: Batch): Generator<string> {
  let chunk = '';
  let id = lastId - lines.length;
  for (const line of lines) {
    chunk += `id: ${++id}\ndata: ${line}\n\n`;
    if (chunk.length < WRITE_CHARS && id < lastId) continue;
    yield chunk;
    chunk = '';
  }
}

/** Sends server-sent events at the reader's pace. A reader that is cut off resumes with `Last-Event-ID`. */
export async function sendEvents(reply: FastifyReply, stream: EventStream): Promise<void> {
  const response = reply.hijack().raw;
  response.writeHead(200, {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
  // The headers go out at once, and in one packet with the events that are there already.
  const { socket } = response;
  socket?.cork();
  response.flushHeaders();
  process.nextTick(() => socket?.uncork());
  const keepAlive = setInterval(() => response.write(': keep-alive\n\n'), KEEP_ALIVE_MS);
  const closed = new AbortController();
  response.once('close', () => closed.abort());
  try {
    for await (const batch of stream) {
      for (const chunk of chunksOf(batch)) {
        if (response.destroyed) return;
        if (!response.write(chunk))
          await once(response, 'drain', {
            signal: AbortSignal.any([closed.signal, AbortSignal.timeout(SLOW_READER_MS)]),
          });
      }
    }
    response.end();
  } catch (err) {
    if (!closed.signal.aborted) reply.log.warn({ err }, 'An event stream was cut off');
    response.destroy();
  } finally {
    clearInterval(keepAlive);
  }
}
