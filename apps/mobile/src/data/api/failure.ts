import { problemSchema } from '@visual-ai-answer/contract';

/** Why a request came to nothing. `message` is ready to show. */
export type RequestFailure = { message: string } & (
  | { kind: 'offline' }
  /** The device has a network, but the server does not reply. */
  | { kind: 'unreachable' }
  /** The session has ended. What is on the device can still be read. */
  | { kind: 'signedOut' }
  | { kind: 'rateLimited'; retryAt: number }
  | { kind: 'refused'; status: number; code: string }
);

export type Result<Value> = { ok: true; value: Value } | { ok: false; failure: RequestFailure };

export const succeed = <Value>(value: Value): Result<Value> => ({ ok: true, value });
export const fail = (failure: RequestFailure): Result<never> => ({ ok: false, failure });

export const offline: RequestFailure = { kind: 'offline', message: "You're offline" };
export const unreachable: RequestFailure = { kind: 'unreachable', message: "Can't reach the server. Try again soon." };
export const signedOut: RequestFailure = { kind: 'signedOut', message: 'Your session has ended. Sign in again.' };

export function invalid(message: string): RequestFailure {
  return { kind: 'refused', status: 400, code: 'invalid', message };
}

export function waitToAsk(retryAt: number, now: number): RequestFailure {
  const seconds = Math.max(1, Math.ceil((retryAt - now) / 1000));
  const [count, unit] = seconds < 60 ? [seconds, 'second'] : [Math.ceil(seconds / 60), 'minute'];
  const wait = `${count} ${unit}${count === 1 ? '' : 's'}`;
  return { kind: 'rateLimited', retryAt, message: `You've asked a lot just now. Try again in ${wait}.` };
}

const DEFAULT_WAIT_SECONDS = 60;

export function failureOf(status: number, headers: Headers, body: unknown, now: number): RequestFailure {
  const problem = problemSchema.safeParse(body);
  // Anything else came from a proxy or a Wi-Fi sign-in page, not from our server.
  if (!problem.success) return unreachable;
  if (status !== 429) return { kind: 'refused', status, ...problem.data };
  const seconds = Number(headers.get('retry-after')) || DEFAULT_WAIT_SECONDS;
  return { kind: 'rateLimited', retryAt: now + seconds * 1000, message: problem.data.message };
}

/** Whether the same request may succeed later. */
export function isTemporary(failure: RequestFailure): boolean {
  return failure.kind !== 'refused' || failure.status >= 500;
}
