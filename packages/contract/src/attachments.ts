import { z } from 'zod';
import { limits } from './limits.ts';

/** What can be attached, by the ending of its name and by its media type. */
export const attachmentFormats = {
  picture: {
    endings: ['jpg', 'jpeg', 'png', 'heic', 'heif', 'webp', 'avif', 'gif'],
    types: ['image/jpeg', 'image/png', 'image/heic', 'image/heif', 'image/webp', 'image/avif', 'image/gif'],
  },
  pdf: { endings: ['pdf'], types: ['application/pdf'] },
  docx: { endings: ['docx'], types: ['application/vnd.openxmlformats-officedocument.wordprocessingml.document'] },
  csv: { endings: ['csv', 'tsv'], types: ['text/csv', 'text/comma-separated-values', 'text/tab-separated-values'] },
  text: { endings: ['txt', 'md'], types: ['text/plain', 'text/markdown'] },
};
export type AttachmentKind = keyof typeof attachmentFormats;
export const attachmentKinds = Object.keys(attachmentFormats) as AttachmentKind[];

export const attachmentIdSchema = z.uuid().toLowerCase();
const inlineJpeg = z.string().startsWith('data:image/jpeg;base64,');

export const attachmentSchema = z.object({
  id: attachmentIdSchema,
  name: z.string(),
  kind: z.enum(attachmentKinds),
  pages: z.int().positive(),
  /** Scanned pages that there was no time to read. */
  unreadPages: z.int().positive().optional(),
  /** A picture's. It travels with the answer, so it shows offline and goes when that does. */
  thumbnail: inlineJpeg.optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** How many of a file's scanned pages have been read. Both are 0 until it turns out to have any. */
export const attachmentProgressSchema = z.object({ done: z.int().nonnegative(), total: z.int().nonnegative() });
export type AttachmentProgress = z.infer<typeof attachmentProgressSchema>;

export const attachmentPageSchema = z.object({
  page: z.int().positive(),
  pages: z.int().positive(),
  text: z.string(),
  picture: inlineJpeg.optional(),
});
export type AttachmentPage = z.infer<typeof attachmentPageSchema>;

/** Why a file is refused, with the status. The message names the file and the cause, and is shown as it is. */
export const attachmentRefusals = {
  file_empty: 400,
  file_locked: 400,
  file_damaged: 400,
  file_mislabelled: 400,
  file_unsupported: 400,
  too_large: 413,
  file_too_long: 413,
  file_too_heavy: 413,
  busy: 503,
} as const;
export type AttachmentRefusal = keyof typeof attachmentRefusals;

/** The app says it before sending the file, and the server after. */
export const tooLargeMessage = (name: string) =>
  `“${name}” is too large. A file can be up to ${limits.attachmentBytes / 1e6} MB.`;

/** An attachment has no address on the web. Its sources have this one, which only its owner's app can open. */
export const attachmentUrl = z.templateLiteral(['attachment:', z.enum(attachmentKinds), '/', z.uuid()]);

export const urlOfAttachment = ({ kind, id }: Pick<Attachment, 'kind' | 'id'>) => `attachment:${kind}/${id}`;

export function attachmentOf({ url }: { url: string }): Pick<Attachment, 'kind' | 'id'> | undefined {
  const [, kind, id] = /^attachment:(\w+)\/(.+)/.exec(url) ?? [];
  return id ? { kind: kind as AttachmentKind, id } : undefined;
}
