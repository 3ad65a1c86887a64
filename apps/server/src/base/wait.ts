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
