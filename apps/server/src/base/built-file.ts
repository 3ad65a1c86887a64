import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { fingerprint } from './files.ts';

/** A file of public data that a script builds, when run as `node SCRIPT NAME FILE ARGUMENT`. */
export interface Recipe {
  script: string;
  name: string;
  /** Raised when the tables or the rules that fill them change. */
  format: number;
  folder: string;
  inputs: string[];
  argument?: string;
}

/** A file that could not be built. The message is the script's, for the operator. */
export class BuildError extends Error {}

async function builtFiles({ folder, name }: Recipe): Promise<string[]> {
  const files = (await readdir(folder)).filter((file) => file.startsWith(`${name}-`) && file.endsWith('.sqlite'));
  return files.map((file) => join(folder, file));
}

/**
 * The path of the file, after building it if its inputs have changed. A child process builds it, so the memory
 * that takes is given back, and renames it into place, so servers can share the folder.
 */
export async function builtFile(recipe: Recipe, onBuild?: () => void): Promise<string> {
  const { script, name, format, folder, inputs, argument = '' } = recipe;
  const file = join(folder, `${name}-${format}-${fingerprint([...inputs, argument])}.sqlite`);
  if (existsSync(file)) return file;
  onBuild?.();
  await mkdir(folder, { recursive: true });
  await promisify(execFile)(process.execPath, [script, name, file, argument]).catch((cause: { stderr: string }) => {
    throw new BuildError(cause.stderr.trim(), { cause });
  });
  // Windows refuses while another server has one open; the next build tries again.
  await Promise.allSettled((await builtFiles(recipe)).filter((other) => other !== file).map((other) => rm(other)));
  return file;
}

/** The last file that was built from this recipe, whatever its inputs were. */
export async function lastBuiltFile(recipe: Recipe): Promise<string | undefined> {
  return (await builtFiles(recipe)).find((file) => file.includes(`${recipe.name}-${recipe.format}-`));
}
