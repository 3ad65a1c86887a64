import type { AttachmentKind } from '@visual-ai-answer/contract';
import { Unreadable } from '../../retrieve/unreadable.ts';

export interface Upload {
  bytes: Uint8Array;
  /** As in a Content-Type header. */
  type: string;
  claimed?: AttachmentKind;
}

export interface Format {
  kind: AttachmentKind;
  ending: string;
}

const nouns = { picture: 'a picture', pdf: 'a PDF', docx: 'a Word document', csv: 'a CSV file', text: 'text' };
const pictureEndings = ['jpg', 'png', 'apng', 'heic', 'webp', 'avif', 'gif'];
const SAMPLE_BYTES = 4_096;
/** A PDF may have this much before its header. */
const PDF_HEADER_BYTES = 1_024;
/** The stream that holds a Word document with a password. */
const encryptedPackage = Buffer.from('EncryptedPackage', 'utf16le');

async function isText({ bytes, type }: Upload): Promise<boolean> {
  const { decode } = await import('../../retrieve/readers/text.ts');
  // eslint-disable-next-line no-control-regex
  return !/[\0-\x08\x0e-\x19]|^\{\\rtf/.test(decode({ bytes: bytes.subarray(0, SAMPLE_BYTES), type }));
}

/** Text is tried before signatures, some of which are two letters that a text may start with. */
async function detect(upload: Upload): Promise<Partial<Format>> {
  const { claimed } = upload;
  const bytes = Buffer.from(upload.bytes.buffer, upload.bytes.byteOffset, upload.bytes.length);
  if (bytes.subarray(0, claimed === 'pdf' ? PDF_HEADER_BYTES : 5).includes('%PDF-'))
    return { kind: 'pdf', ending: 'pdf' };
  if (await isText(upload)) return { kind: claimed === 'csv' ? 'csv' : 'text', ending: 'txt' };

  const { fileTypeFromBuffer } = await import('file-type');
  const ending = (await fileTypeFromBuffer(bytes))?.ext;
  if (ending === 'cfb' && bytes.includes(encryptedPackage)) throw new Unreadable('it needs a password', 'file_locked');
  if (ending === 'cfb') return { ending: 'older Office' };
  if (ending === 'docx' || (ending === 'zip' && claimed === 'docx')) return { kind: 'docx', ending };
  return { kind: ending && pictureEndings.includes(ending) ? 'picture' : undefined, ending };
}

/** What a file is, by its content. Throws `Unreadable` when that cannot be read or is not what it claims. */
export async function formatOf(upload: Upload): Promise<Format> {
  const { claimed } = upload;
  const { kind, ending } = await detect(upload);
  if (kind && ending && (claimed ?? kind) === kind) return { kind, ending };
  if (!claimed)
    throw new Unreadable(`this type of file${ending ? ` (${ending})` : ''} is not supported`, 'file_unsupported');
  if (!ending) throw new Unreadable(`it is damaged, or is not ${nouns[claimed]}`);
  const truth = kind ? nouns[kind] : `another type of file (${ending})`;
  throw new Unreadable(`it is not ${nouns[claimed]}, as it is labelled, but ${truth}`, 'file_mislabelled');
}
