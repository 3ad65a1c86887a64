import { blockSchema } from '@visual-ai-answer/contract';
import { reportUncaughtErrors, sendReport } from './crash-reports';

const SLOW_FIRST_CONTENT_MS = 1_000;

/** An error's message may quote what the user typed, so only its kind and its stack frames are kept. */
function withoutMessage(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('Unknown error');
  const report = new Error(error.name);
  const lines = (error.stack ?? '').replace(`: ${error.message}`, '').split('\n');
  report.stack = [error.name, ...lines.filter((line) => /^\s+at .*(:\d+:\d+|\(native)\)?$/.test(line))].join('\n');
  return report;
}

export function startMonitoring(): void {
  reportUncaughtErrors(withoutMessage);
}

export function recordCrash(error: unknown): void {
  sendReport('Crash', withoutMessage(error));
}

/** A model may have put any word in `type`. */
export function recordDroppedBlock(type: string): void {
  const known = blockSchema.options.some(({ shape }) => shape.type.value === type);
  sendReport('DroppedBlock', new Error(known ? type : 'unknown'));
}

/** Call it for every answer: only those over a second are reported. */
export function recordSlowFirstContent(ms: number, kind: string): void {
  if (ms > SLOW_FIRST_CONTENT_MS) sendReport('SlowFirstContent', new Error(`${kind}: ${Math.round(ms)} ms`));
}
