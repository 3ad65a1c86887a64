import { randomUUID } from 'node:crypto';
import {
  attachmentIdSchema,
  attachmentPageSchema,
  attachmentProgressSchema,
  attachmentSchema,
} from '@visual-ai-answer/contract';
import { z } from 'zod';
import type { App } from '../../base/http/app.ts';
import { noContent } from '../../base/http/replies.ts';
import { onOneLine } from '../../base/language/sentences.ts';
import type { Platform } from '../../base/platform.ts';
import { attachmentsOwnedBy, findAttachments, inlineJpeg, loadAttachment } from '../../engine/attachments/store.ts';
import { attachmentGone } from '../../engine/attachments/uses.ts';
import { createUploads } from './uploads.ts';

const NAME_CHARS = { start: 80, end: 20 };

/** Without its folder, control characters or marks that reverse it. A long one keeps its ending. */
function tidyName(given: string): string {
  const name = onOneLine(given.replace(/^.*[/\\]|[\p{Cc}\p{Bidi_Control}]/gsu, ' ')).normalize();
  const isLong = name.length > NAME_CHARS.start + NAME_CHARS.end;
  return (
    (isLong ? `${name.slice(0, NAME_CHARS.start)}…${name.slice(-NAME_CHARS.end)}` : name).toWellFormed() || 'Untitled'
  );
}

const params = z.object({ id: attachmentIdSchema });
const querystring = z.object({ name: z.string().default(''), id: attachmentIdSchema.optional() });

export async function attachmentRoutes(app: App, { platform }: { platform: Platform }): Promise<void> {
  const { db } = platform;
  const uploads = createUploads(platform);

  // In a scope of its own, where a body of any type is left unread until the upload is let in.
  await app.register(async (scope: App) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    const summary = 'Attach a file: its bytes are the body. Replies once it is read';
    scope.post(
      '/attachments',
      { config: { largeBody: true }, schema: { summary, querystring, response: { 200: attachmentSchema } } },
      ({ userId, query, headers, raw }, reply) => {
        const left = new AbortController();
        reply.raw.once('close', () => left.abort());
        return uploads.add({
          userId,
          id: query.id ?? randomUUID(),
          name: tidyName(query.name),
          type: headers['content-type'] ?? '',
          size: headers['content-length'] ? Number(headers['content-length']) : undefined,
          body: raw,
          signal: left.signal,
        });
      },
    );
  });

  app.get(
    '/attachments/:id',
    { schema: { summary: 'An attachment', params, response: { 200: attachmentSchema } } },
    async ({ userId, params: { id } }) => {
      const [attachment] = await findAttachments(db, userId, [id]);
      if (!attachment) throw attachmentGone();
      return attachment;
    },
  );

  app.get(
    '/attachments/:id/progress',
    {
      schema: {
        summary: 'How many of its scanned pages have been read',
        params,
        response: { 200: attachmentProgressSchema },
      },
    },
    async ({ userId, params: { id } }) => {
      const own = attachmentsOwnedBy(db, userId).select(['scans_done as done', 'scans_total as total']);
      return own.where('id', '=', id).executeTakeFirstOrThrow(attachmentGone);
    },
  );

  app.get(
    '/attachments/:id/pages/:page',
    {
      schema: {
        summary: 'A page’s text, or a picture with its text',
        params: params.extend({ page: z.string() }),
        response: { 200: attachmentPageSchema },
      },
    },
    async ({ userId, params: { id, page } }) => {
      const { pages = [], picture } = (await loadAttachment(db, userId, id)) ?? {};
      const text = pages[Number(page) - 1];
      if (text === undefined) throw attachmentGone();
      return { page: Number(page), pages: pages.length, text, picture: picture ? inlineJpeg(picture) : undefined };
    },
  );

  app.delete(
    '/attachments/:id',
    { schema: { summary: 'Remove an attachment that was not sent', params, replies: noContent } },
    async ({ userId, params: { id } }, reply) => {
      await uploads.remove(userId, id);
      return reply.status(204).send();
    },
  );
}
