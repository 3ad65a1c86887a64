import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface StoredPicture {
  id: string;
  bytes: number;
  storedAt: number;
}

/** Where the copies live: this server's disk, or a bucket that several share. */
export interface PictureStore {
  read: (id: string) => Promise<Buffer | undefined>;
  write: (id: string, jpeg: Buffer) => Promise<void>;
  remove: (id: string) => Promise<void>;
  list: () => Promise<StoredPicture[]>;
}

function ifMissing<Value>(value: Value) {
  return (error: NodeJS.ErrnoException): Value => {
    if (error.code === 'ENOENT') return value;
    throw error;
  };
}

export function diskStore(folder: string): PictureStore {
  return {
    read: (id) => readFile(join(folder, id)).catch(ifMissing(undefined)),
    remove: (id) => rm(join(folder, id), { force: true }),

    async write(id, jpeg) {
      const unfinished = join(folder, `${randomUUID()}.part`);
      await mkdir(folder, { recursive: true });
      try {
        await writeFile(unfinished, jpeg);
        await rename(unfinished, join(folder, id));
      } finally {
        await rm(unfinished, { force: true });
      }
    },

    async list() {
      const pictures: StoredPicture[] = [];
      for (const id of await readdir(folder).catch(ifMissing([]))) {
        const file = await stat(join(folder, id)).catch(ifMissing(undefined));
        if (file) pictures.push({ id, bytes: file.size, storedAt: file.mtimeMs });
      }
      return pictures;
    },
  };
}

/** Removes the oldest copies until the rest fit. A removed picture is copied again when it is next asked for. */
export async function trim(store: PictureStore, maxBytes: number): Promise<void> {
  let total = 0;
  for (const { id, bytes } of (await store.list()).sort((a, b) => b.storedAt - a.storedAt)) {
    total += bytes;
    if (total > maxBytes) await store.remove(id);
  }
}
