import { extractText, getDocumentProxy, getMeta } from 'unpdf';
import { Unreadable } from '../unreadable.ts';
import { MAX_TEXT_CHARS, type Content, type RawFile } from './reader.ts';

/** A longer file ends at the page reached by then, rather than be lost to the pool's time limit. */
const READING_MS = 20_000;

export function openPdf(bytes: Uint8Array) {
  return getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 }).catch((error: Error) => {
    if (error.name === 'PasswordException') throw new Unreadable('it needs a password', 'file_locked');
    throw new Unreadable('it is a damaged PDF');
  });
}

export async function read({ bytes }: RawFile): Promise<Content> {
  const deadline = performance.now() + READING_MS;
  const pdf = await openPdf(bytes);
  try {
    const pageStarts: number[] = [];
    let text = '';
    while (pageStarts.length < pdf.numPages && text.length < MAX_TEXT_CHARS && performance.now() < deadline) {
      const page = await extractText(pdf, { pages: [pageStarts.push(text.length)], mergePages: true });
      text += `${page.text.replaceAll('\0', '').trim()}\n`;
    }
    if (!text.trim()) throw new Unreadable('it is a scan, with no text in it');
    if (pageStarts.length < pdf.numPages) text += `(Only ${pageStarts.length} of its ${pdf.numPages} pages were read.)`;
    const { Title: title, CreationDate: created } = (await getMeta(pdf)).info;
    const date = /^D:(\d{4})(\d\d)(\d\d)/.exec(String(created))?.slice(1).join('-');
    return { text, pageStarts, date, title: typeof title === 'string' ? title : undefined };
  } finally {
    await pdf.loadingTask.destroy();
  }
}
