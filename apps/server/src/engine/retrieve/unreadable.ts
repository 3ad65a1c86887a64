import type { AttachmentRefusal } from '@visual-ai-answer/contract';

/** The message ends the sentence "It could not be read: …". */
export class Unreadable extends Error {
  /** What an upload is refused with. */
  readonly code: AttachmentRefusal;

  constructor(message: string, code: AttachmentRefusal = 'file_damaged') {
    super(message);
    this.code = code;
  }
}
