import { fork } from 'node:child_process';
import { join } from 'node:path';
import type { Prompt, ToolCall } from '../answer-model.ts';
import type { ReadingSpeed } from '../reading-speed.ts';
import type { Ending, Loading, Order, Report } from './messages.ts';

/** A process that has not obeyed a Stop by then is stuck. */
const STOP_MS = 30_000;

interface Setup {
  modelPath: string;
  promptsFolder: string;
  /** By default, as many as suit the model and the machine. */
  contextTokens?: number;
}

export type OnPiece = (piece: string | ToolCall) => void;
export type ModelProcess = ReturnType<typeof startModelProcess>;

/** Runs the model in a child process, where neither its work nor a crash can hold up the server. */
export function startModelProcess({ modelPath, contextTokens, promptsFolder }: Setup, speed: ReadingSpeed) {
  const child = fork(join(import.meta.dirname, 'inference.ts'), [modelPath, promptsFolder, `${contextTokens ?? ''}`], {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const loading = Promise.withResolvers<Loading>();
  const exit = Promise.withResolvers<undefined>();
  let job: { onPiece: OnPiece; end: (ending: Ending) => void } | undefined;

  const order = (message: Order) => child.send(message, () => undefined);
  const kill = () => child.kill('SIGKILL');

  child.on('message', (report: Report) => {
    if (report.type === 'piece') job?.onPiece(report.piece);
    else if (report.type === 'end') job?.end(report.ending);
    else if (report.type === 'read') speed.record(report.chars, report.ms);
    else loading.resolve(report);
  });
  for (const event of ['exit', 'error']) {
    child.on(event, () => {
      loading.resolve({
        type: 'unusable',
        reason: 'Its process ended while loading, which is most often a lack of memory.',
      });
      exit.resolve(undefined);
      job?.end('broken');
    });
  }

  return {
    pid: child.pid,
    loading: loading.promise,
    exited: exit.promise,
    kill,
    /** Settles once the process is free again. */
    async write(prompt: Prompt, onPiece: OnPiece, signal: AbortSignal): Promise<Ending> {
      if (signal.aborted || !child.connected) return 'broken';
      const { promise, resolve } = Promise.withResolvers<Ending>();
      let stuckTimer: NodeJS.Timeout | undefined;
      const stop = () => {
        order({ type: 'stop' });
        stuckTimer = setTimeout(kill, STOP_MS).unref();
      };
      job = { onPiece, end: resolve };
      signal.addEventListener('abort', stop);
      order({ type: 'write', prompt });
      const ending = await promise;
      signal.removeEventListener('abort', stop);
      clearTimeout(stuckTimer);
      job = undefined;
      return ending;
    },
  };
}
