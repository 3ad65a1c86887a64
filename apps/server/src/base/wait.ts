/** Settles as `work` does, or rejects with the signal's reason. The work itself goes on. */
export async function unlessAborted<Value>(work: Promise<Value>, signal: AbortSignal): Promise<Value> {
  const aborted = Promise.withResolvers<never>();
  const abort = () => aborted.reject(signal.reason);
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    return await Promise.race([aborted.promise, work]);
  } finally {
    signal.removeEventListener('abort', abort);
  }
}

/** Waits for `work` for `ms` at most, and tells whether it was done by then. */
export async function settlesWithin(work: Promise<unknown>, ms: number, signal: AbortSignal): Promise<boolean> {
  const timeUp = Promise.withResolvers<boolean>();
  const timer = setTimeout(timeUp.resolve, ms, false);
  try {
    return await unlessAborted(Promise.race([work.then(() => true), timeUp.promise]), signal);
  } finally {
    clearTimeout(timer);
  }
}

/** Aborts when `outer` does, or after `ms`. `AbortSignal.any` and `.timeout` cost more, and outlive the work. */
export class CutOff extends AbortController {
  readonly #outer: AbortSignal | undefined;
  readonly #timer: NodeJS.Timeout | undefined;
  readonly #follow = () => this.abort(this.#outer?.reason);

  constructor(outer: AbortSignal | undefined, ms?: number) {
    super();
    this.#outer = outer;
    if (ms !== undefined) this.#timer = setTimeout(() => this.abort(), ms).unref();
    if (outer?.aborted) this.#follow();
    else outer?.addEventListener('abort', this.#follow);
  }

  [Symbol.dispose](): void {
    clearTimeout(this.#timer);
    this.#outer?.removeEventListener('abort', this.#follow);
  }
}
