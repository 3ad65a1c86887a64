import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import Sqlite, { type Database } from 'better-sqlite3';
import { fingerprint } from '../../pack/files.ts';
import type { ReferenceName } from './build/main.ts';

/** Raise it when the tables or the rules that fill them change. */
const FORMAT = 2;
const builder = join(import.meta.dirname, 'build/main.ts');

function filesOf(name: ReferenceName, files: string[]): string[] {
  return files.filter((file) => file.startsWith(`${name}-`) && file.endsWith('.sqlite'));
}

function open(file: string): Database {
  const db = new Sqlite(file, { readonly: true, fileMustExist: true });
  db.pragma('cache_size = -512');
  return db;
}

/** A file that could not be built. The message is the builder's, for the operator. */
export class BuildError extends Error {}

/**
 * Opens a table of public data, after building it if its inputs have changed. A child process builds it, so the
 * memory that takes is given back, and renames it into place, so servers can share the folder.
 */
export async function openReference(folder: string, name: ReferenceName, inputs: string[], argument = '') {
  const current = `${name}-${FORMAT}-${fingerprint([...inputs, argument])}.sqlite`;
  const file = join(folder, current);
  if (!existsSync(file)) {
    await mkdir(folder, { recursive: true });
    await promisify(execFile)(process.execPath, [builder, name, file, argument]).catch((cause: { stderr: string }) => {
      throw new BuildError(cause.stderr.trim(), { cause });
    });
    const stale = filesOf(name, await readdir(folder)).filter((other) => other !== current);
    // Windows refuses while another server has one open; the next build tries again.
    await Promise.allSettled(stale.map((other) => rm(join(folder, other))));
  }
  return open(file);
}

/** The last file that was built under this name, whatever its inputs were. */
export async function openLastBuilt(folder: string, name: ReferenceName): Promise<Database | undefined> {
  const file = filesOf(name, await readdir(folder)).find((other) => other.startsWith(`${name}-${FORMAT}-`));
  return file === undefined ? undefined : open(join(folder, file));
}
