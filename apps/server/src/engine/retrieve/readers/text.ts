import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import { Unreadable } from '../unreadable.ts';
import type { Content, RawFile } from './reader.ts';

/** Pages often declare their encoding later than the 1,024 bytes that the standard allows. */
const DECLARED_WITHIN_BYTES = 16_384;

/** By its byte order mark, header or meta tag. With none of them it is UTF-8 if it can be, as in a browser. */
export function decode({ bytes, type }: Pick<RawFile, 'bytes' | 'type'>): string {
  return decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
    transportLayerEncodingLabel: /charset=["']?([\w.:-]+)/i.exec(type)?.[1],
    defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
    maxBytes: DECLARED_WITHIN_BYTES,
  });
}

export function read(file: RawFile): Content {
  const text = decode(file);
  if (text.includes('\0')) throw new Unreadable('it is not text');
  return { text: text.replace(/\r\n?/g, '\n').trim() };
}
