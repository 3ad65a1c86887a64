import type { Readable } from 'node:stream';
import {
  attachmentRefusals,
  limits,
  tooLargeMessage,
  type Attachment,
  type AttachmentRefusal,
} from '@visual-ai-answer/contract';
import { PAGE_BYTES } from '../../base/db/padding.ts';
import { Refusal } from '../../base/http/refusal.ts';
import type { Platform } from '../../base/platform.ts';
import { createRateLimit } from '../../base/rate-limit.ts';
import { DAY, HOUR, isoAfter, MINUTE } from '../../base/time.ts';
import { lockUser } from '../../engine/answers/changes.ts';
import { requireRoom } from '../../engine/answers/quota.ts';
import { openFileReader } from '../../engine/attachments/reading/file-reader.ts';
import { attachmentsOwnedBy, deleteUnused, findAttachments, inlineJpeg } from '../../engine/attachments/store.ts';
import { attachmentGone } from '../../engine/attachments/uses.ts';
import { Unreadable } from '../../engine/retrieve/unreadable.ts';

interface Upload {
  userId: string;
  id: string;
  name: string;
  type: string;
  /** As the request declares it, if it does. */
  size?: number;
  body: Readable;
  signal: AbortSignal;
}

const UNSENT_MS = DAY;
/** Files are held in memory while they are read. No one user can take all of that room. */
const HELD_BYTES = { server: 300e6, user: limits.attachments * limits.attachmentBytes };
const RETRY_SECONDS = 10;

const remedies: Partial<Record<AttachmentRefusal, string>> = {
  file_locked: 'Attach a copy that is not locked.',
  file_mislabelled: 'Correct the ending of its name, or save it again.',
  file_unsupported: 'Attach a picture, or a PDF, DOCX, text or CSV file.',
  file_too_long: 'Attach the part that you need.',
  busy: 'Try again in a moment.',
};

function refusalOf({ code, message }: Unreadable, name: string): Refusal {
  const words = `“${name}” could not be read: ${message}. ${remedies[code] ?? ''}`.trim();
  return new Refusal(attachmentRefusals[code], code, words, code === 'busy' ? RETRY_SECONDS : undefined);
}

function requireSize(bytes: number, name: string): void {
  if (bytes > limits.attachmentBytes) throw new Refusal(413, 'too_large', tooLargeMessage(name));
}

async function receive({ body, name }: Upload): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    requireSize((size += chunk.length), name);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function forgetUnsent({ db, now, scrub }: Platform): Promise<void> {
  const lapsed = await deleteUnused(db).where('created_at', '<', isoAfter(now(), -UNSENT_MS)).executeTakeFirst();
  if (lapsed.numDeletedRows > 0n) await scrub();
}

export function createUploads(platform: Platform) {
  const { db, config, commit, now, scrub } = platform;
  const readFile = openFileReader(platform);
  const rate = createRateLimit(platform, {
    name: 'uploads',
    allowed: Math.max(limits.attachmentsInThread, 2 * config.ASKS_PER_10_MIN),
    windowMs: 10 * MINUTE,
    reason: 'You have attached a lot in a short time.',
  });
  const held = new Set<Upload>();

  platform.schedule('unsent attachments', HOUR, () => forgetUnsent(platform));

  function requireMemory(userId: string): void {
    const bytesOf = (uploads: Upload[]) => uploads.reduce((sum, { size = limits.attachmentBytes }) => sum + size, 0);
    const own = [...held].filter((upload) => upload.userId === userId);
    if (bytesOf([...held]) > HELD_BYTES.server || bytesOf(own) > HELD_BYTES.user)
      throw new Unreadable('the server has too much to read just now', 'busy');
  }

  /** The row is there from the start, so that any server can tell the progress. */
  async function readAndStore({ userId, id, name, type, signal }: Upload, bytes: Buffer): Promise<void> {
    const key = { user_id: userId, id };
    const blank = { ...key, created_at: now().toISOString(), size: PAGE_BYTES, scans_done: 0, scans_total: 0 };
    await db
      .insertInto('attachments')
      .values(blank)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const row = db
      .updateTable('attachments')
      .where((eb) => eb.and(key))
      .where('details', 'is', null);
    try {
      const { kind, pages, unreadPages, picture, thumbnail } = await readFile(
        { name, type, bytes },
        {
          signal,
          async onProgress({ done, total }) {
            const { numUpdatedRows } = await row.set({ scans_done: done, scans_total: total }).executeTakeFirst();
            if (numUpdatedRows === 0n) throw attachmentGone();
          },
        },
      );
      const attachment: Attachment = {
        id,
        name,
        kind,
        pages: pages.length,
        unreadPages: unreadPages || undefined,
        thumbnail: thumbnail && inlineJpeg(thumbnail),
      };
      const content = {
        details: JSON.stringify(attachment),
        pages: JSON.stringify(pages),
        picture: picture && Buffer.from(picture),
      };
      const size = Object.values(content).reduce((sum, value = '') => sum + Buffer.byteLength(value), PAGE_BYTES);
      await row.set({ ...content, size }).execute();
    } catch (error) {
      // After a lost connection the row may be that of the sender's next try.
      if (!signal.aborted)
        await db
          .deleteFrom('attachments')
          .where((eb) => eb.and(key))
          .where('details', 'is', null)
          .execute();
      throw error;
    }
  }

  return {
    /** The same id again gives the attachment that it already names. */
    async add(upload: Upload): Promise<Attachment> {
      const { userId, id, name, size = 0, body, signal } = upload;
      requireSize(size, name);
      held.add(upload);
      try {
        const [known] = await findAttachments(db, userId, [id]);
        if (known) return known;
        requireMemory(userId);
        await requireRoom(db, config, userId);
        await rate.take(userId);
        await readAndStore(upload, await receive(upload));
      } catch (error) {
        if (error instanceof Unreadable) throw refusalOf(error, name);
        throw signal.aborted || body.readableAborted
          ? new Refusal(400, 'bad_input', 'The upload was broken off.')
          : error;
      } finally {
        held.delete(upload);
        body.resume();
      }
      const [stored] = await findAttachments(db, userId, [id]);
      if (!stored) throw attachmentGone();
      return stored;
    },

    async remove(userId: string, id: string): Promise<void> {
      await commit.durably(async (trx) => {
        await lockUser(trx, userId);
        const deleted = await deleteUnused(trx).where('user_id', '=', userId).where('id', '=', id).executeTakeFirst();
        if (deleted.numDeletedRows > 0n) return;
        if (!(await attachmentsOwnedBy(trx, userId).select('id').where('id', '=', id).executeTakeFirst()))
          throw attachmentGone();
        throw new Refusal(
          409,
          'attachment_in_use',
          'An answer uses this file. Delete the answer, and the file goes too.',
        );
      });
      await scrub();
    },
  };
}
