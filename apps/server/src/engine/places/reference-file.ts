import { join } from 'node:path';
import Sqlite, { type Database } from 'better-sqlite3';
import { builtFile, lastBuiltFile } from '../../base/built-file.ts';
import type { ReferenceName } from './build/main.ts';

const script = join(import.meta.dirname, 'build/main.ts');
const formats: Record<ReferenceName, number> = {
  cities: 6,
  destinations: 6,
  geography: 6,
  holidays: 5,
  rail: 1,
  sights: 8,
};

function open(file: string): Database {
  const db = new Sqlite(file, { readonly: true, fileMustExist: true });
  db.pragma('cache_size = -1024');
  return db;
}

/** Opens a table of public data, after building it if its inputs have changed. */
export async function openReference(folder: string, name: ReferenceName, inputs: string[], argument?: string) {
  return open(await builtFile({ script, format: formats[name], folder, name, inputs, argument }));
}

export async function openLastBuilt(folder: string, name: ReferenceName): Promise<Database | undefined> {
  const file = await lastBuiltFile({ script, format: formats[name], folder, name, inputs: [] });
  return file === undefined ? undefined : open(file);
}
