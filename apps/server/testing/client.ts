import { randomUUID } from 'node:crypto';
import type { Answer, AnswerEvent, Attachment } from '@visual-ai-answer/contract';
import { createParser } from 'eventsource-parser';

/** A request for `POST /answers`; the id is made up unless given. */
export type AnswerInput = Record<string, unknown> & { id?: string };

export type Client = ReturnType<typeof clientOf>;
export type Stream = ReturnType<typeof readStream>;

function readStream(id: string, response: Response) {
  const events: AnswerEvent[] = [];
  const ids: number[] = [];
  const parser = createParser({
    onEvent(message) {
      events.push(JSON.parse(message.data) as AnswerEvent);
      ids.push(Number(message.id));
    },
  });
  const reader = (response.body as ReadableStream<Uint8Array<ArrayBuffer>>)
    .pipeThrough(new TextDecoderStream())
    .getReader();

  async function readMore(): Promise<boolean> {
    const { value, done } = await reader.read();
    if (!done) parser.feed(value);
    return !done;
  }

  return {
    id,
    /** The events read so far, and their ids. */
    events,
    ids,
    /** Reads until an event matches, and returns it. */
    async until(match: (event: AnswerEvent) => unknown): Promise<AnswerEvent> {
      for (let next = 0; ;) {
        for (; next < events.length; next++) if (match(events[next] as AnswerEvent)) return events[next] as AnswerEvent;
        if (!(await readMore())) throw new Error(`The stream ended without that event: ${JSON.stringify(events)}`);
      }
    },
    /** Reads to the end. */
    async all(): Promise<AnswerEvent[]> {
      while (await readMore());
      return events;
    },
    disconnect: () => reader.cancel(),
  };
}

async function expectOk(pending: Promise<Response>): Promise<Response> {
  const response = await pending;
  if (!response.ok) throw new Error(`${response.url} replied ${response.status}: ${await response.text()}`);
  return response;
}

/** Talks to a server over HTTP as the app does. */
export function clientOf(url: string, token?: string) {
  function request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    return fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  async function json<Body>(path: string): Promise<Body> {
    return (await (await expectOk(request('GET', path))).json()) as Body;
  }

  /** Resolves when the stream opens, and throws on a refusal. */
  async function open({ id = randomUUID(), ...input }: AnswerInput): Promise<Stream> {
    return readStream(id, await expectOk(request('POST', '/answers', { id, ...input })));
  }

  /** Waits for the end, and returns the events with the answer as stored. */
  async function answer(input: AnswerInput) {
    const stream = await open(input);
    const events = await stream.all();
    return { id: stream.id, events, final: events.at(-1), answer: await json<Answer>(`/answers/${stream.id}`) };
  }

  function upload(name: string, bytes: Uint8Array | string, type = 'application/octet-stream', id = randomUUID()) {
    const headers = { 'content-type': type, ...(token && { authorization: `Bearer ${token}` }) };
    const query = new URLSearchParams({ name, id }).toString();
    return fetch(`${url}/attachments?${query}`, { method: 'POST', headers, body: Buffer.from(bytes) });
  }

  return {
    upload,
    /** Throws on a refusal. */
    attach: async (...file: Parameters<typeof upload>) =>
      (await (await expectOk(upload(...file))).json()) as Attachment,
    request,
    json,
    open,
    answer,
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
    ask: (text: string, more: AnswerInput = {}) => answer({ kind: 'ask', text, ...more }),
    async resume(id: string, lastEventId?: number): Promise<Stream> {
      const headers = lastEventId === undefined ? undefined : { 'last-event-id': String(lastEventId) };
      return readStream(id, await expectOk(request('GET', `/answers/${id}/events`, undefined, headers)));
    },
  };
}
