import { z } from 'zod';

/** Stored answers hold these, so a code is never renamed. */
export type NoticeCode =
  | 'source-failed'
  | 'no-model'
  | 'unchecked'
  | 'link-unread'
  | 'needs-location'
  | 'computed'
  | 'research-cut'
  // Attachments
  | 'file-coverage'
  | 'picture-unseen'
  // Trips
  | 'source_failed'
  // Skills
  | 'rewritten'
  | 'edits_held'
  | 'answered'
  | 'figures_changed'
  | 'unchanged'
  | 'content_missing'
  | 'untranslated';

/** Says what an answer lacks or why it looks as it does. An app shows the `message` of a code that it does not know. */
export const noticeSchema = z.object({ code: z.string() as z.ZodType<NoticeCode>, message: z.string() });
export type Notice = z.infer<typeof noticeSchema>;
