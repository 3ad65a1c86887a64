import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { styleText } from 'node:util';
import PQueue from 'p-queue';

export type Outcome = 'passed' | 'failed' | { skipped: string };
export type Run = (command: string, env?: Record<string, string>) => Promise<Outcome>;

export interface Step {
  work: (run: Run) => Promise<Outcome>;
  /** Steps that run first, chosen or not. */
  needs?: string[];
  /** For a step with no time limits. It runs beside the others, on the processor time that they leave. */
  inBackground?: boolean;
}

interface Result {
  outcome: Outcome;
  seconds: number;
}

/** With `output`, commands run at the lowest priority and write there instead of to the terminal. */
function runner(output?: Buffer[]): Run {
  return async (command, env) => {
    const child = spawn('nice', ['-n', output ? '19' : '0', 'sh', '-c', command], {
      stdio: output ? ['ignore', 'pipe', 'pipe'] : 'inherit',
      env: { ...process.env, ...env },
    });
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk: Buffer) => output?.push(chunk));
    const [code] = await once(child, 'close');
    return code === 0 ? 'passed' : 'failed';
  };
}

async function timed({ work }: Step, run: Run): Promise<Result> {
  const start = performance.now();
  const outcome = await work(run).catch((error: unknown) => {
    console.error(error);
    return 'failed' as const;
  });
  return { outcome, seconds: Math.round((performance.now() - start) / 1000) };
}

/** Steps with time limits run one at a time, so that none slows another. Each step's output stays in one piece. */
export async function runSteps(steps: Record<string, Step>, chosen: string[]): Promise<(Result & { name: string })[]> {
  const terminal = new PQueue({ concurrency: 1 });
  // Each of these takes up to 3 GB.
  const background = new PQueue({ concurrency: availableParallelism() > 2 ? 2 : 1 });
  const results = new Map<string, Promise<Result>>();

  function show<Value>(name: string, write: () => Promise<Value>): Promise<Value> {
    return terminal.add(() => {
      console.log(styleText('bold', `\n▶ ${name}`));
      return write();
    });
  }

  async function perform(name: string, step: Step): Promise<Result> {
    for (const need of step.needs ?? []) {
      if ((await resultOf(need)).outcome !== 'passed') return { outcome: { skipped: `${need} failed` }, seconds: 0 };
    }
    if (!step.inBackground) return show(name, () => timed(step, runner()));
    const output: Buffer[] = [];
    const result = await background.add(() => timed(step, runner(output)));
    void show(name, () => new Promise((written) => process.stdout.write(Buffer.concat(output), written)));
    return result;
  }

  function resultOf(name: string): Promise<Result> {
    const result = results.get(name) ?? perform(name, steps[name] as Step);
    results.set(name, result);
    return result;
  }

  const beside = chosen.filter((name) => steps[name]?.inBackground);
  if (beside.length > 0) console.log(`In the background, each shown when it ends: ${beside.join(', ')}`);
  const besideEnded = Promise.all(beside.map(resultOf));
  for (const name of chosen) if (!beside.includes(name)) await resultOf(name);
  await besideEnded;
  await terminal.onIdle();
  return Promise.all([...results].map(async ([name, result]) => ({ name, ...(await result) })));
}
