import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import Sqlite, { type Database } from 'better-sqlite3';
import { fingerprint } from './files.ts';

/** A database of public data, which `script` builds through `runBuilder`. */
export interface Recipe {
  script: string;
  name: string;
  /** Raised when the tables or the rules that fill them change. */
  format: number;
  folder: string;
  inputs: string[];
  argument?: string;
}

interface Builder {
  build: (db: Database, argument: string) => Promise<void> | void;
}

/** A file that could not be built. The message is the script's, for the operator. */
export class BuildError extends Error {}

/** A built file's name ends in the checksum of its bytes, which shows any damage. */
async function endingFor(file: string): Promise<string> {
  await using handle = await open(file);
  const buffer = Buffer.allocUnsafe(1 << 20);
  for (let checksum = 0; ;) {
    const { bytesRead } = await handle.read(buffer);
    if (bytesRead === 0) return `-${checksum.toString(16)}.sqlite`;
    checksum = crc32(buffer.subarray(0, bytesRead), checksum);
  }
}

async function filesStarting(start: string, folder: string): Promise<string[]> {
  await mkdir(folder, { recursive: true });
  const files = (await readdir(folder)).filter((file) => file.startsWith(`${start}-`) && file.endsWith('.sqlite'));
  return files.map((file) => join(folder, file));
}

async function intactFile(start: string, folder: string): Promise<string | undefined> {
  for (const file of await filesStarting(start, folder)) if (file.endsWith(await endingFor(file))) return file;
  return undefined;
}

export async function damagedFilesIn(folder: string): Promise<string[]> {
  const names = existsSync(folder) ? await readdir(folder) : [];
  const damaged: string[] = [];
  for (const name of names.filter((each) => /-[\da-f]{16}-[\da-f]+\.sqlite$/.test(each))) {
    const file = join(folder, name);
    if (!file.endsWith(await endingFor(file))) damaged.push(file);
  }
  return damaged;
}

/**
 * The path of the file, after building it if it is missing or damaged or its inputs have changed. A child process
 * builds it, so the memory that takes is given back, and it is renamed into place, so servers can share the folder.
 */
export async function builtFile(recipe: Recipe, onBuild?: () => void): Promise<string> {
  const { script, name, format, folder, inputs, argument = '' } = recipe;
  const start = `${name}-${format}-${fingerprint(inputs, argument)}`;
  const intact = await intactFile(start, folder);
  if (intact) return intact;

  onBuild?.();
  const outdated = await filesStarting(name, folder);
  const unfinished = join(folder, `${start}.${randomUUID()}.part`);
  try {
    await promisify(execFile)(process.execPath, [script, name, unfinished, argument]);
  } catch (cause) {
    await rm(unfinished, { force: true });
    throw new BuildError((cause as { stderr: string }).stderr.trim(), { cause });
  }
  const file = join(folder, start + (await endingFor(unfinished)));
  await rename(unfinished, file);
  // Windows refuses while another server has one open; the next build tries again.
  await Promise.allSettled(outdated.filter((other) => other !== file).map((other) => rm(other)));
  return file;
}

/** The last file that was built from this recipe, whatever its inputs were. */
export function lastBuiltFile({ name, format, folder }: Recipe): Promise<string | undefined> {
  return intactFile(`${name}-${format}`, folder);
}

/** All that a recipe's script does. `builders` are by the recipe's name. */
export async function runBuilder<Name extends string>(builders: Record<Name, () => Promise<Builder>>): Promise<void> {
  const [name, file, argument] = process.argv.slice(2) as [Name, string, string];
  try {
    const db = new Sqlite(file);
    db.exec('PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -65536; BEGIN');
    await (await builders[name]()).build(db, argument);
    db.exec('COMMIT').close();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
