import { execFileSync, spawn, spawnSync, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, globSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** A real server on loopback, for the length of a test run. */
export interface Service {
  url: string;
  stop: () => Promise<void>;
}

function findProgram(name: string, otherFolders: string): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...globSync(otherFolders)];
  return folders.map((folder) => resolve(folder, name)).find((path) => existsSync(path));
}

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function launch(
  program: string,
  args: string[],
  folder: string,
  options: SpawnOptions,
  isReady: () => Promise<boolean> | boolean,
) {
  const child = spawn(program, args, { ...options, cwd: folder, stdio: 'ignore' });
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGQUIT');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  };
  for (let tries = 0; !(await isReady()); tries++) {
    if (child.exitCode !== null || tries > 300) throw await stop().then(() => new Error(`${program} did not start`));
    await sleep(200);
  }
  return stop;
}

export async function startPostgres(): Promise<Service | undefined> {
  const initdb = findProgram('initdb', '/usr/lib/postgresql/*/bin');
  if (!initdb) return undefined;
  const beside = (name: string) => join(dirname(realpathSync(initdb)), name);
  const folder = mkdtempSync(join(tmpdir(), 'answer-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);

  execFileSync(initdb, ['--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-locale', '--no-sync', folder], {
    ...user,
    cwd: folder,
  });
  const port = String((await freePorts(1))[0]);
  const args = ['-D', folder, '-k', folder, '-h', '127.0.0.1', '-p', port, '-N', '300', '-F'];
  const isReady = () => spawnSync(beside('pg_isready'), ['-h', '127.0.0.1', '-p', port]).status === 0;
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop: await launch(beside('postgres'), args, folder, { ...user }, isReady),
  };
}

export async function startSeaweed(): Promise<Service | undefined> {
  const weed = findProgram('weed', '.cache/seaweedfs/bin');
  if (!weed) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'answer-seaweed-'));
  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);
  const ports = await freePorts(portFlags.length);
  const args = [
    ...'server -dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.peers=none -s3 -s3.port.iceberg=0'.split(
      ' ',
    ),
    ...'-master.volumeSizeLimitMB=16 -volume.max=100 -volume.minFreeSpace=0'.split(' '),
    ...portFlags.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  const env = { ...process.env, AWS_ACCESS_KEY_ID: 'test', AWS_SECRET_ACCESS_KEY: 'test-secret' };
  const isReady = () =>
    fetch(`http://127.0.0.1:${ports[0]}`).then(
      () => true,
      () => false,
    );
  return {
    url: `http://test:test-secret@127.0.0.1:${ports[0]}`,
    stop: await launch(weed, args, folder, { env }, isReady),
  };
}
