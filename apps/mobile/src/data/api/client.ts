import { renewedTokenHeader } from '@visual-ai-answer/contract';
import { createFetch, FetchError, type FetchOptions } from 'ofetch';
import type { z } from 'zod';
import type { Environment, PickedFile, UploadOptions } from '../environment.ts';
import type { Connection } from './connection.ts';
import { fail, failureOf, offline, signedOut, succeed, unreachable, type Result } from './failure.ts';
import { parseJson } from './json.ts';

type Upload = { file: PickedFile } & Pick<UploadOptions, 'onProgress'>;

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: Record<string, string | number | undefined>;
  body?: object;
  /** A file whose bytes are the body. */
  upload?: Upload;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface Credentials {
  token: () => string | null;
  renewed: (token: string) => void;
  rejected: (code: string) => void;
}

export type Api = ReturnType<typeof createApi>;

const TIMEOUT_MS = 15_000;

export function createApi(env: Environment, connection: Connection, credentials: Credentials) {
  const http = createFetch({
    fetch: env.fetch,
    defaults: { baseURL: env.serverUrl, retryDelay: 250, retryStatusCodes: [502, 504] },
  });

  function uploading({ file, onProgress }: Upload) {
    const fetch: Environment['fetch'] = (url, init) => {
      const given = Object.fromEntries(new Headers(init?.headers));
      const headers = { ...given, 'content-type': file.type ?? 'application/octet-stream' };
      return env.pickedFiles.upload(file, url as string, { headers, signal: init?.signal ?? undefined, onProgress });
    };
    return http.create({}, { fetch });
  }

  /** ofetch drops its own timeout when given a signal, so both are folded into one. */
  function withTimeout({ signal, timeoutMs = TIMEOUT_MS }: RequestOptions) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    return { signal: controller.signal, clear: env.later(timeoutMs, abort) };
  }

  async function refusal(error: unknown) {
    const response = error instanceof FetchError ? error.response : undefined;
    if (!response) return unreachable;
    const body: unknown = response.bodyUsed ? response._data : await response.text().catch(() => null);
    return failureOf(response.status, response.headers, typeof body === 'string' ? parseJson(body) : body, env.now());
  }

  async function send(path: string, options: RequestOptions, extra: FetchOptions): Promise<Result<unknown>> {
    if (connection.isOffline()) return fail(offline);
    const token = credentials.token();
    const timeout = withTimeout(options);
    // A reply that arrives after sign-out belongs to an account that has left this device.
    const sameSession = () => token === null || credentials.token() !== null;
    try {
      const response = await (options.upload ? uploading(options.upload) : http).raw(path, {
        method: options.method,
        query: options.query,
        body: options.body,
        headers: { ...options.headers, ...(token && { authorization: `Bearer ${token}` }) },
        signal: timeout.signal,
        ...extra,
      });
      connection.setReachable(true);
      if (!sameSession()) return fail(signedOut);
      const renewed = response.headers.get(renewedTokenHeader);
      if (renewed && token === credentials.token()) credentials.renewed(renewed);
      return succeed(response._data);
    } catch (error) {
      if (options.signal?.aborted) return fail(unreachable);
      if (connection.isOffline()) return fail(offline);
      const failure = await refusal(error);
      connection.setReachable(failure.kind !== 'unreachable');
      if (failure.kind !== 'refused' || failure.status !== 401) return fail(failure);
      if (token === credentials.token()) credentials.rejected(failure.code);
      return fail(signedOut);
    } finally {
      timeout.clear();
    }
  }

  return {
    async request<Value = void>(
      path: string,
      options: RequestOptions & { schema?: z.ZodType<Value> } = {},
    ): Promise<Result<Value>> {
      const reply = await send(path, options, { responseType: 'json' });
      if (!reply.ok || !options.schema) return reply as Result<Value>;
      const parsed = options.schema.safeParse(reply.value);
      return parsed.success ? succeed(parsed.data) : fail(unreachable);
    },

    text: (path: string, options: RequestOptions) =>
      send(path, options, { responseType: 'text' }) as Promise<Result<string>>,

    /** Resolves when the reply's headers arrive. Both streaming routes are safe to send twice. */
    async stream(path: string, options: RequestOptions): Promise<Result<ReadableStream<Uint8Array>>> {
      const headers = { accept: 'text/event-stream', ...options.headers };
      const reply = await send(path, { ...options, headers }, { responseType: 'stream', retry: 1, retryDelay: 0 });
      return reply as Result<ReadableStream<Uint8Array>>;
    },
  };
}
