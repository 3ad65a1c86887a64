// The tasks of the processes that read uploads. Each kind's libraries load when it is first met.
import { Console } from 'node:console';
import { PassThrough } from 'node:stream';
import type { AttachmentKind, AttachmentRefusal } from '@visual-ai-answer/contract';
import { restrainProcess } from '../../retrieve/readers/restrain.ts';
import { Unreadable } from '../../retrieve/unreadable.ts';
import { formatOf, type Upload } from './format.ts';
import { requirePages } from './page-limit.ts';
import { pagesOf } from './paginate.ts';
import type { Share } from './pdf.ts';

export interface Reading {
  kind: AttachmentKind;
  pages: string[];
  /** The pages, from 1, that are left for `readScan`. */
  scans?: number[];
  /** JPEGs. */
  picture?: Uint8Array;
  thumbnail?: Uint8Array;
}

/** An error's class does not cross to another process. */
export type Attempt<Value> = { value: Value } | { cause: string; code: AttachmentRefusal };

/** Only a little below the server, since a user is waiting. */
const NICENESS = 3;

restrainProcess(NICENESS);
// What libraries print would reach the server's log, and may quote the file.
globalThis.console = new Console(new PassThrough().resume());

const textReaders = {
  docx: () => import('../../retrieve/readers/docx.ts'),
  csv: () => import('../../retrieve/readers/csv.ts'),
  text: () => import('../../retrieve/readers/text.ts'),
};

async function attempt<Value>(work: () => Promise<Value>): Promise<Attempt<Value>> {
  try {
    return { value: await work() };
  } catch (error) {
    const { message, code } = error instanceof Unreadable ? error : new Unreadable('it is damaged');
    return { cause: message, code };
  }
}

export function read({ maxPages, share, ...upload }: Upload & { maxPages: number; share: Share }) {
  return attempt(async (): Promise<Reading> => {
    const { bytes, type } = upload;
    const { kind, ending } = await formatOf(upload);
    if (kind === 'pdf') return { kind, ...(await (await import('./pdf.ts')).readPdf(bytes, maxPages, share)) };
    if (kind === 'picture')
      return { kind, ...(await (await import('./picture.ts')).readPicture(bytes, ending === 'heic')) };
    const pages = pagesOf((await textReaders[kind]()).read({ bytes, type, url: '' }));
    requirePages(pages.length, maxPages);
    return { kind, pages };
  });
}

export function readScan({ bytes, page }: { bytes: Uint8Array; page: number }) {
  return attempt(async () => (await import('./pdf.ts')).readScannedPage(bytes, page));
}
