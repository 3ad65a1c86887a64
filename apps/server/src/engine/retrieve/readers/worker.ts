// The tasks of the readers' thread and processes.
import { isMainThread } from 'node:worker_threads';
import { chunksOf, type Chunks } from '../rank/chunks.ts';
import { Unreadable } from '../unreadable.ts';
import { readerFor } from './all.ts';
import { MAX_TEXT_CHARS, type Content, type RawFile } from './reader.ts';
import { restrainProcess } from './restrain.ts';

export { chunksOf };

if (isMainThread) restrainProcess();

/** An error's class does not cross to another thread, so a cause is returned. */
export type Reading = { content: Content; chunks: Chunks } | { cause: string };

export const readAll = (files: RawFile[]) => Promise.all(files.map(read));

export async function read(file: RawFile): Promise<Reading> {
  try {
    const content = await (await readerFor(file.type)?.load())?.read(file);
    if (!content?.text.trim()) return { cause: 'it has no text' };
    if (!content.pageStarts) content.text = content.text.slice(0, MAX_TEXT_CHARS);
    return { content, chunks: chunksOf(content) };
  } catch (error) {
    return { cause: error instanceof Unreadable ? error.message : 'it is damaged' };
  }
}
