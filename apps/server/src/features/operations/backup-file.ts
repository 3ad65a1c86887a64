import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { z } from 'zod';
import { SettingsError } from '../../base/settings/config.ts';

export const FORMAT = 'visual-ai-answer backup 1';

const base64 = z.codec(z.string(), z.instanceof(Buffer), {
  decode: (text) => Buffer.from(text, 'base64'),
  encode: (bytes) => bytes.toString('base64'),
});
const binaryCell = z.codec(z.object({ base64 }), z.instanceof(Buffer), {
  decode: (cell) => cell.base64,
  encode: (bytes) => ({ base64: bytes }),
});

/** A backup is gzipped JSON lines that either database can take: a header, batches of rows, then pictures. */
const entrySchema = z.union([
  z.object({ format: z.literal(FORMAT), migrations: z.array(z.string()) }),
  z.object({ table: z.string(), rows: z.array(z.record(z.string(), z.union([binaryCell, z.json()]))) }),
  z.object({ picture: z.string().regex(/^[\w-]+$/), base64 }),
]);
type Entry = z.output<typeof entrySchema>;

const lineOf = (entry: object) => `${JSON.stringify(entrySchema.encode(entry as Entry))}\n`;

export async function* readEntries(file: string): AsyncGenerator<Entry, undefined> {
  // Not `readline`, which also ends a line at U+2028 and U+2029. JSON leaves those as they are.
  const lines = split('\n');
  // Each chunk is joined to the unfinished line, so small ones would make a long line slow. Errors reach the loop.
  pipeline(createReadStream(file, { highWaterMark: 2 ** 22 }), createGunzip({ chunkSize: 2 ** 22 }), lines).catch(
    () => {},
  );
  try {
    for await (const line of lines) yield entrySchema.parse(JSON.parse(line as string));
  } catch (error) {
    // A parser's own message may quote a user's text.
    const reason = 'code' in (error as Error) ? (error as Error).message : 'a line is not in its format';
    throw new SettingsError([`${file} cannot be read as a backup (${reason}).`]);
  }
}

/** The file gets its name only once it has been read back as it was written. */
export async function writeEntries(file: string, entries: AsyncIterable<object>): Promise<void> {
  const unfinished = `${file}.part`;
  const [written, read] = [createHash('sha256'), createHash('sha256')];
  async function* lines() {
    for await (const entry of entries) {
      const line = lineOf(entry);
      written.update(line);
      yield line;
    }
  }

  try {
    await pipeline(lines, createGzip(), createWriteStream(unfinished, { mode: 0o600, flush: true }));
    for await (const entry of readEntries(unfinished)) read.update(lineOf(entry));
    if (!read.digest().equals(written.digest())) {
      throw new SettingsError(['The backup did not read back as it was written, and was removed. Check the disk.']);
    }
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
