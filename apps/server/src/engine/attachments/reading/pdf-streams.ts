import { inflateSync } from 'node:zlib';
import { Unreadable } from '../../retrieve/unreadable.ts';

/** No page's text or drawing comes near this. A scan's picture can, and is left to the process's memory cap. */
const STREAM_BYTES = 100_000_000;
/** Deflate packs no tighter. */
const MOST_RATIO = 1_032;
const DICTIONARY_BYTES = 600;

/** Refuses at once a PDF that would take many seconds to run the reader out of memory. */
export function requireModestStreams(bytes: Uint8Array): void {
  const pdf = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  for (
    let end = 0, start = pdf.indexOf('stream');
    start >= 0;
    start = pdf.indexOf('stream', end + 'endstream'.length)
  ) {
    end = pdf.indexOf('endstream', start);
    if (end < 0) return;
    if (end - start < STREAM_BYTES / MOST_RATIO) continue;
    const dictionary = pdf.toString('latin1', Math.max(0, start - DICTIONARY_BYTES), start);
    if (/\/Subtype\s*\/Image/.test(dictionary)) continue;
    try {
      inflateSync(pdf.subarray(pdf.indexOf('\n', start) + 1, end), {
        maxOutputLength: STREAM_BYTES,
        chunkSize: 2 ** 20,
      });
    } catch (error) {
      if (error instanceof RangeError)
        throw new Unreadable(`it is too large once unpacked, over ${STREAM_BYTES / 1e6} MB`, 'file_too_heavy');
    }
  }
}
