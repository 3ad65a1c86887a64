import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

const maxLineChars = 2_000_000;

/** A fault in a pack that its operator can mend. */
export class PackError extends Error {
  constructor(file: string, line: number | undefined, problem: string) {
    super(`${basename(file)}${line ? `, line ${line}` : ''}: ${problem}`);
  }
}

/** The path of a pack's file, gzipped or not; undefined when the pack has none. */
export function findPackFile(packDir: string, name: string): string | undefined {
  return [name, `${name}.gz`].map((file) => join(packDir, file)).find((path) => existsSync(path));
}

/** Changes with `salt`, and when any of the files is added, removed or written to, but not when their folder moves. */
export function fingerprint(files: string[], salt = ''): string {
  const states = files.map((file) => {
    const stats = statSync(file, { throwIfNoEntry: false });
    return [basename(file), stats?.size, stats?.mtimeMs];
  });
  return createHash('sha256')
    .update(JSON.stringify([states, salt]))
    .digest('hex')
    .slice(0, 16);
}

function openBytes(file: string): Readable {
  const stream = createReadStream(file);
  // The pipeline hands a failure on to the last stream, whose reader reports it.
  return file.endsWith('.gz') ? pipeline(stream, createGunzip(), () => {}) : stream;
}

/** The lines of a UTF-8 file, whatever their endings. */
export async function* readLines(file: string): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  let rest = '';
  let count = 0;
  const checked = (line: string) => {
    count += 1;
    if (line.includes('\0') || (line.includes('\ufffd') && !isUtf8)) {
      throw new PackError(file, count, 'this is not UTF-8 text. Save the file as UTF-8');
    }
    return line;
  };
  const replacementBytes = Buffer.from('\ufffd');
  let isUtf8 = false;
  try {
    for await (const bytes of openBytes(file) as AsyncIterable<Buffer>) {
      // Real articles hold the replacement character, so it proves nothing once the file itself has spelled it.
      isUtf8 ||= bytes.includes(replacementBytes);
      const lines = (rest + decoder.decode(bytes, { stream: true })).split(/\r\n|\n|\r(?!$)/);
      rest = lines.pop() ?? '';
      for (const line of lines) yield checked(line);
      if (rest.length > maxLineChars) throw new PackError(file, count + 1, `longer than ${maxLineChars} characters`);
    }
  } catch (error) {
    if (error instanceof PackError) throw error;
    throw new PackError(file, count + 1, `cannot be read (${(error as Error).message})`);
  }
  if (rest.trim()) yield checked(rest.trimEnd());
}
