import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { styleText } from 'node:util';
import PQueue from 'p-queue';

export type Outcome = 'passed' | 'failed' | { skipped: string };
export type Run = (command: string, env?: Record<string, string>) => Promise<Outcome>;

/** Leaves a background step a quarter of a core that is contested, which is enough for its own time limits. */
const BACKGROUND_NICENESS = 5;

export interface Step {
  work: (run: Run) => Promise<Outcome>;
  /** Steps that run first, chosen or not. */
  needs?: string[];
  /** For a step that mostly uses one core and meets none of the server's short deadlines. */
  inBackground?: boolean;
}

interface Result {
  outcome: Outcome;
  startSeconds: number;
  seconds: number;
  /** Of the processes that its commands waited for, which leaves out a database and most of a browser. */
  cpuSeconds: number;
}

/** Adds up what the shell's `times` prints. */
function secondsIn(times: string): number {
  return [...times.matchAll(/(\d+)m([\d.]+)s/g)].reduce((sum, [, m, s]) => sum + 60 * Number(m) + Number(s), 0);
}

/** With `output`, the step's commands run at a lower priority and write there instead of to the terminal. */
async function timed({ work }: Step, output?: Buffer[]): Promise<Result> {
  const startSeconds = process.uptime();
  let cpuSeconds = 0;

  const run: Run = async (command, env) => {
    const script = `(${command}) 3>&-; code=$?; times >&3; exit $code`;
    const stream = output ? 'pipe' : 'inherit';
    const child = spawn('nice', ['-n', String(output ? BACKGROUND_NICENESS : 0), 'sh', '-c', script], {
      stdio: ['ignore', stream, stream, 'pipe'],
      env: { ...process.env, ...env },
    });
    for (const each of [child.stdout, child.stderr]) each?.on('data', (chunk: Buffer) => output?.push(chunk));
    const [[code], times] = await Promise.all([once(child, 'close'), text(child.stdio[3] as Readable)]);
    cpuSeconds += secondsIn(times);
    return code === 0 ? 'passed' : 'failed';
  };

  const outcome = await work(run).catch((error: unknown) => {
    console.error(error);
    return 'failed' as const;
  });
  return { outcome, startSeconds, seconds: process.uptime() - startSeconds, cpuSeconds };
}

/**
 * Steps start in the order given: one at a time in the foreground, and several beside it on the processor time that it
 * leaves. Each step's output stays in one piece.
 */
export async function runSteps(steps: Record<string, Step>, chosen: string[]): Promise<(Result & { name: string })[]> {
  const terminal = new PQueue({ concurrency: 1 });
  // Each of these takes up to 3 GB.
  const background = new PQueue({ concurrency: Math.min(3, availableParallelism()) });
  const results = new Map<string, Promise<Result>>();
  const announce = (name: string) => console.log(styleText('bold', `\n▶ ${name}`));

  async function perform(name: string, step: Step): Promise<Result> {
    for (const need of step.needs ?? []) {
      if ((await resultOf(need)).outcome === 'passed') continue;
      return { outcome: { skipped: `${need} failed` }, startSeconds: 0, seconds: 0, cpuSeconds: 0 };
    }
    if (!step.inBackground) {
      announce(name);
      return timed(step);
    }
    const output: Buffer[] = [];
    const result = await timed(step, output);
    void terminal.add(() => {
      announce(name);
      return new Promise((written) => process.stdout.write(Buffer.concat(output), written));
    });
    return result;
  }

  function resultOf(name: string): Promise<Result> {
    const known = results.get(name);
    if (known) return known;
    const step = steps[name] as Step;
    // A step holds its place while it waits for what it needs, which must therefore be queued before it.
    for (const need of step.needs ?? []) void resultOf(need);
    const result = (step.inBackground ? background : terminal).add(() => perform(name, step));
    results.set(name, result);
    return result;
  }

  const beside = chosen.filter((name) => steps[name]?.inBackground);
  if (beside.length > 0) console.log(`In the background, each shown when the terminal is free: ${beside.join(', ')}`);
  await Promise.all(chosen.map(resultOf));
  await terminal.onIdle();
  return Promise.all([...results].map(async ([name, result]) => ({ name, ...(await result) })));
}
