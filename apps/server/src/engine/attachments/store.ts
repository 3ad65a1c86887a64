import type { Attachment } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** The file itself is not kept, only what was read of it. The last three are null until then. */
    attachments: {
      user_id: string;
      id: string;
      created_at: string;
      /** What it counts for against the account, in bytes. */
      size: number;
      scans_done: number;
      scans_total: number;
      /** JSON: the Attachment. */
      details: string | null;
      /** JSON: each page's text. */
      pages: string | null;
      /** A JPEG. */
      picture: Buffer | null;
    };
    /** The answers, in History or Saved, that keep an attachment. A follow-up is one of them. */
    attachment_uses: { user_id: string; answer_id: string; attachment_id: string };
  }
}

export interface StoredAttachment {
  attachment: Attachment;
  pages: string[];
  picture: Buffer | null;
}

export const attachmentsOwnedBy = (db: Database, userId: string) =>
  db.selectFrom('attachments').where('user_id', '=', userId);

/** Those of them that the user has, in the order given. */
export async function findAttachments(db: Database, userId: string, ids: string[]): Promise<Attachment[]> {
  const rows = await attachmentsOwnedBy(db, userId).select('details').where('id', 'in', ids).execute();
  return rows
    .flatMap(({ details }) => (details ? (JSON.parse(details) as Attachment) : []))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function loadAttachment(db: Database, userId: string, id: string): Promise<StoredAttachment | undefined> {
  const own = attachmentsOwnedBy(db, userId).select(['details', 'pages', 'picture']);
  const { details, pages, picture = null } = (await own.where('id', '=', id).executeTakeFirst()) ?? {};
  if (!details || !pages) return undefined;
  return { attachment: JSON.parse(details) as Attachment, pages: JSON.parse(pages) as string[], picture };
}

export const inlineJpeg = (jpeg: Uint8Array) => `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;

/** One at a time, for an export. */
export async function* everyAttachment(db: Database, userId: string) {
  for (const { id } of await attachmentsOwnedBy(db, userId).select('id').execute()) {
    const { attachment, pages, picture } = (await loadAttachment(db, userId, id)) ?? {};
    if (attachment) yield { ...attachment, texts: pages, picture: picture ? inlineJpeg(picture) : undefined };
  }
}

/** Narrow it to the attachments meant. Any that an answer uses stay. */
export function deleteUnused(db: Database) {
  return db
    .deleteFrom('attachments')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('attachment_uses as uses')
            .select('uses.attachment_id')
            .whereRef('uses.user_id', '=', 'attachments.user_id')
            .whereRef('uses.attachment_id', '=', 'attachments.id'),
        ),
      ),
    );
}
