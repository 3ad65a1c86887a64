import type { z } from 'zod';

export interface DownloadOptions {
  timeoutMs: number;
  maxBytes: number;
  signal?: AbortSignal;
  headers?: Record<string, string>;
}

export interface Download {
  status: number;
  headers: Headers;
  body: Buffer;
}

/** An outside service could not be reached or gave no usable reply. The message never holds the query. */
export class OutsideError extends Error {
  readonly status?: number;
  readonly retryAfterMs?: number;

  constructor(message: string, reply?: Pick<Download, 'status' | 'headers'>) {
    super(message);
    this.status = reply?.status;
    this.retryAfterMs = Number(reply?.headers.get('retry-after')) * 1000 || undefined;
  }
}

export async function readUpTo(body: AsyncIterable<Uint8Array> | Uint8Array[], maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > maxBytes) throw new OutsideError(`sent more than ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Fetches an address that the operator set, within a time and a size. Statuses from 400 up throw. */
export async function download(url: URL | string, options: DownloadOptions): Promise<Download> {
  const timeout = AbortSignal.timeout(options.timeoutMs);
  const signal = options.signal ? AbortSignal.any([timeout, options.signal]) : timeout;
  try {
    const response = await fetch(url, { signal, headers: options.headers });
    if (response.status >= 400) {
      await response.body?.cancel();
      throw new OutsideError(`replied with status ${response.status}`, response);
    }
    return {
      status: response.status,
      headers: response.headers,
      body: await readUpTo(response.body ?? [], options.maxBytes),
    };
  } catch (error) {
    if (error instanceof OutsideError || options.signal?.aborted) throw error;
    throw new OutsideError(timeout.aborted ? 'did not reply in time' : 'could not be reached');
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
