import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const repository = join(import.meta.dirname, '../../..');

type Command = readonly [program: string, ...args: string[]];
/** As `npm run server` starts it. */
const fromSource: Command = [process.execPath, join(repository, 'apps/server/src/main.ts')];

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** The real server in a process of its own, on loopback. Its folder is temporary unless `DATA_DIR` is given. */
export async function spawnServer(settings: Record<string, string> = {}, [program, ...args]: Command = fromSource) {
  const dataDir = settings.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'answer-server-'));
  const { PATH, HOME, WEB_DIR, MALLOC_TRIM_THRESHOLD_, NODE_COMPILE_CACHE } = process.env;
  const defaults = {
    PATH,
    HOME,
    WEB_DIR,
    MALLOC_TRIM_THRESHOLD_,
    NODE_COMPILE_CACHE,
    PORT: '0',
    CACHE_DIR: join(repository, '.cache/reference'),
  };
  const child = spawn(program, args, {
    env: { ...defaults, ...settings, DATA_DIR: dataDir, PUBLIC_SOURCES: 'off' },
    // Away from the developer's .env, which may hold real keys.
    cwd: import.meta.dirname,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logs: string[] = [];
  const lines = createInterface(child.stdout).on('line', (line) => logs.push(line));

  /** The first group of the first log line from `from` on that matches, once it is there. */
  async function logged(match: (line: string) => string | undefined, from = 0): Promise<string> {
    for (let next = from; ;) {
      for (; next < logs.length; next++) {
        const found = match(logs[next] ?? '');
        if (found) return found;
      }
      if (child.exitCode !== null || child.signalCode !== null)
        throw new Error(`The server ended:\n${logs.join('\n')}`);
      await Promise.race([once(lines, 'line'), exited]);
    }
  }

  const url = await logged((line) => /Listening on (http:\/\/[\w.:]+)/.exec(line)?.[1]);

  /** Runs `send` and returns the sign-in code that it makes the server log for `address`. */
  async function codeSentBy(address: string, send: () => Promise<unknown>): Promise<string> {
    const from = logs.length;
    await send();
    return logged((line) => (line.includes(address) ? /code"?: ?"?(\d{6})/.exec(line)?.[1] : undefined), from);
  }

  async function post(path: string, body: object): Promise<Response> {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${path} replied ${response.status}: ${await response.text()}`);
    return response;
  }

  return {
    url,
    dataDir,
    logs,
    pid: child.pid ?? 0,
    codeSentBy,
    async tokenFor(email: string): Promise<string> {
      const code = await codeSentBy(email, () => post('/auth/code', { email }));
      const reply = await post('/auth/verify', { email, code });
      return ((await reply.json()) as { token: string }).token;
    },
    async close(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
      child.kill(signal);
      await exited;
      if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
