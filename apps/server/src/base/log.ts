import { pino, type DestinationStream, type Logger } from 'pino';

/** Leaves out the message, which may quote a user's text, and keeps what locates the fault. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, status } = error as { code?: unknown; status?: unknown };
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [];
  return { type: error.constructor.name, code, status, at: frames.slice(0, 6) };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, error: describeError },
    },
    destination,
  );
}
