import { sendReport } from './crash-reports';

const SLOW_FIRST_CONTENT_MS = 1_000;

/** An error's message may quote what the user typed, so only its kind and its stack frames are kept. */
export function recordCrash(error: unknown): void {
  const report = new Error(error instanceof Error ? error.name : 'Unknown error');
  if (error instanceof Error) {
    const frames = (error.stack ?? '').replace(error.message, '').split('\n');
    report.stack = [report.message, ...frames.filter((line) => /^\s+at /.test(line))].join('\n');
  }
  sendReport('Crash', report);
}

export function recordDroppedBlock(type: string): void {
  sendReport('DroppedBlock', new Error(/^[a-z]{1,20}$/i.test(type) ? type : 'unknown'));
}

/** Call it for every answer: only those over a second are reported. */
export function recordSlowFirstContent(ms: number, kind: string): void {
  if (ms > SLOW_FIRST_CONTENT_MS) sendReport('SlowFirstContent', new Error(`${kind}: ${Math.round(ms)} ms`));
}
