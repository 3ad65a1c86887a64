import type { IncomingMessage, RequestOptions } from 'node:http';
import { pipeline } from 'node:stream';
import { createBrotliDecompress, createUnzip } from 'node:zlib';
import type { z } from 'zod';
import { CutOff } from '../wait.ts';
import { send } from './connections.ts';
import { PRODUCT_NAME } from './user-agent.ts';

const MAX_REDIRECTS = 8;
/** Some sites' cookies and policies pass Node's default of 16 KiB. */
const MAX_HEADER_BYTES = 65_536;

export interface DownloadOptions {
  timeoutMs: number;
  maxBytes: number;
  signal?: AbortSignal;
  headers?: Record<string, string>;
  /** Called before each request, redirects included. It throws to refuse, or says how to connect. */
  guard?: (url: URL) => Promise<RequestOptions>;
  /** Sent as the body of a POST. */
  json?: object;
  /** 0 for a request with a key, which must not be sent on to another host. */
  maxRedirects?: number;
  /** Called with the reply's headers. It throws to refuse, or gives a size at which the body is cut and not refused. */
  cutAt?: (headers: Download['headers']) => number | undefined;
}

export interface Download {
  /** Where the reply came from, after redirects. */
  url: string;
  status: number;
  headers: Pick<Headers, 'get'>;
  body: Buffer;
}

/** An outside service could not be reached or gave no usable reply. The message never holds the query. */
export class OutsideError extends Error {
  readonly status?: number;
  readonly retryAfterMs?: number;

  constructor(message: string, reply?: Pick<Download, 'status' | 'headers'>) {
    super(message);
    this.status = reply?.status;
    // Seconds, or a date.
    const retryAfter = reply?.headers.get('retry-after') ?? '';
    this.retryAfterMs = Math.max(0, Number(retryAfter) * 1000 || Date.parse(retryAfter) - Date.now()) || undefined;
  }
}

export async function readUpTo(body: AsyncIterable<Uint8Array>, maxBytes: number, cutAt = Infinity): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    chunks.push(chunk);
    if (size >= cutAt) return Buffer.concat(chunks, cutAt);
    if (size > maxBytes) throw new OutsideError(`sent more than ${maxBytes.toLocaleString('en')} bytes`);
  }
  return Buffer.concat(chunks);
}

function decoded(response: IncomingMessage): AsyncIterable<Uint8Array> {
  const encoding = response.headers['content-encoding']?.toLowerCase();
  if (response.statusCode === 304) return response;
  if (encoding !== 'gzip' && encoding !== 'deflate' && encoding !== 'br') return response;
  return pipeline(response, encoding === 'br' ? createBrotliDecompress() : createUnzip(), () => {});
}

const percentEncoded = (byte: string) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`;

async function follow(first: URL, options: DownloadOptions, signal: AbortSignal): Promise<Download> {
  const { json, maxBytes, maxRedirects = MAX_REDIRECTS } = options;
  const headers = {
    accept: '*/*',
    'accept-encoding': 'gzip',
    'user-agent': PRODUCT_NAME,
    ...(json && { 'content-type': 'application/json' }),
    ...options.headers,
  };
  const request = { method: json ? 'POST' : 'GET', headers, maxHeaderSize: MAX_HEADER_BYTES };
  for (let url = first, hops = 0; hops <= maxRedirects; hops++) {
    const response = await send(url, { ...request, ...(await options.guard?.(url)) }, signal, JSON.stringify(json));
    const { statusCode: status = 0, headers: received } = response;
    const reply = {
      url: url.href,
      status,
      headers: { get: (name: string) => received[name.toLowerCase()]?.toString() ?? null },
    };
    const location = status >= 300 ? received.location : undefined;
    try {
      if (status < 400 && !location) {
        const cutAt = options.cutAt?.(reply.headers);
        return { ...reply, body: await readUpTo(decoded(response), maxBytes, cutAt) };
      }
    } finally {
      // A reply that has come whole leaves its connection fit for the next request.
      if (response.complete) response.resume();
      else response.destroy();
    }
    if (status >= 400) throw new OutsideError(`replied with status ${status}`, reply);
    // Node reads a header's bytes as Latin-1, and the address must keep them as they were sent.
    url = new URL(location?.replace(/[\x80-\xff]/g, percentEncoded) ?? '', url);
  }
  throw new OutsideError('redirected too often');
}

/** Fetches an address that the operator set, within a time and an unpacked size. Statuses from 400 up throw. */
export async function download(url: URL | string, options: DownloadOptions): Promise<Download> {
  using cutOff = new CutOff(options.signal, options.timeoutMs);
  try {
    return await follow(typeof url === 'string' ? new URL(url) : url, options, cutOff.signal);
  } catch (error) {
    options.signal?.throwIfAborted();
    if (error instanceof OutsideError) throw error;
    throw new OutsideError(cutOff.signal.aborted ? 'did not reply in time' : 'could not be reached');
  }
}

export async function downloadJson<T>(url: URL | string, schema: z.ZodType<T>, options: DownloadOptions): Promise<T> {
  const reply = await download(url, options);
  try {
    return schema.parse(JSON.parse(reply.body.toString()));
  } catch {
    throw new OutsideError('sent a reply of the wrong shape', reply);
  }
}
