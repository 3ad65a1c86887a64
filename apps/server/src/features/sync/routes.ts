import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import {
  answerIdSchema,
  syncLimits,
  syncReplySchema,
  syncRequestSchema,
  type SyncReply,
  type SyncRequest,
} from '@visual-ai-answer/contract';
import { z } from 'zod';
import { noContent } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { AnswerParts } from '../../engine/answers/answers.ts';
import { profileOf } from '../../base/accounts/profile.ts';
import { notFound } from '../../engine/answers/admission.ts';
import { findBookmark, listBookmarks, removeBookmark, saveBookmark } from '../../engine/answers/bookmarks.ts';
import { lockUser } from '../../engine/answers/changes.ts';
import { requireRoom } from '../../engine/answers/quota.ts';
import { readFeed } from './feed.ts';
import { closeHistory, closeThread, listHistory } from './history.ts';
import { bookmarkSchema, pageSchema, threadSchema } from './listed.ts';
import { applyOperations } from './operations.ts';
import { recover, restoredTo } from './recovery.ts';
import { pageQuery } from '../../base/db/paging.ts';

const params = z.object({ answerId: answerIdSchema });
const COMPRESS_FROM_CHARS = 8_000;
/** The default level takes several times as long, to save a sixth. */
const GZIP = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };

function historyRoutes(app: App, { platform: { db, now }, answers }: AnswerParts): void {
  app.get(
    '/history',
    {
      schema: { summary: 'Threads, newest first', replies: { 200: pageSchema(threadSchema) }, querystring: pageQuery },
    },
    (request) => listHistory(db, request.userId, request.query),
  );

  app.delete(
    '/history',
    { schema: { summary: 'Clear the history; bookmarks stay', replies: noContent } },
    async ({ userId }, reply) => {
      await answers.erase(userId, (trx) => closeHistory(trx, userId, now()));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/history/:answerId',
    { schema: { summary: 'Delete the thread of this answer', replies: noContent, params } },
    async ({ userId, params: { answerId } }, reply) => {
      const answer = await answers.get(userId, answerId);
      if (!answer) throw notFound();
      await answers.erase(userId, (trx) => closeThread(trx, userId, answer.threadId, now()));
      return reply.status(204).send();
    },
  );
}

function bookmarkRoutes(app: App, { platform: { config, db, now, scrub }, answers }: AnswerParts): void {
  app.get(
    '/bookmarks',
    {
      schema: {
        summary: 'Bookmarks, newest first',
        replies: { 200: pageSchema(bookmarkSchema) },
        querystring: pageQuery,
      },
    },
    (request) => listBookmarks(db, request.userId, request.query),
  );

  app.put(
    '/bookmarks/:answerId',
    { schema: { summary: 'Bookmark an answer', replies: noContent, params } },
    async ({ userId, params: { answerId } }, reply) => {
      await db.transaction().execute(async (trx) => {
        await lockUser(trx, userId);
        const answer = await answers.find(userId, answerId, trx);
        if (!answer) throw notFound();
        await requireRoom(trx, config, userId);
        await saveBookmark(trx, { userId }, answer, now());
      });
      return reply.status(204).send();
    },
  );

  app.delete(
    '/bookmarks/:answerId',
    { schema: { summary: 'Remove a bookmark and its snapshot', replies: noContent, params } },
    async ({ userId, params: { answerId } }, reply) => {
      await db.transaction().execute(async (trx) => {
        await lockUser(trx, userId);
        if (!(await findBookmark(trx, userId, answerId)) && !(await answers.get(userId, answerId, trx)))
          throw notFound();
        await removeBookmark(trx, { userId }, answerId);
      });
      await scrub();
      return reply.status(204).send();
    },
  );
}

async function exchange(parts: AnswerParts, userId: string, request: SyncRequest) {
  const { platform } = parts;
  const shared = request.checkpoint && (await restoredTo(platform.db, userId, request.checkpoint));
  // The request's revisions mean something else by now, so the device must go back before any of it counts.
  if (shared) return { ...shared, restored: true, changes: [], gaps: [] };
  await recover(platform, userId, request.recovered ?? []);
  await applyOperations(parts, userId, request);
  return readFeed(platform, userId, request);
}

export function syncRoutes(app: App, services: AnswerParts): void {
  const { db, now } = services.platform;
  historyRoutes(app, services);
  bookmarkRoutes(app, services);

  app.post(
    '/sync',
    {
      bodyLimit: syncLimits.bodyBytes,
      config: { largeBody: true },
      schema: {
        summary: "Apply a device's operations, then read a page of changes",
        replies: { 200: syncReplySchema },
        body: syncRequestSchema,
      },
    },
    async ({ userId, body, headers }, reply) => {
      const json = JSON.stringify({
        ...(await exchange(services, userId, body)),
        user: await profileOf(db, userId),
        now: now().toISOString(),
      } satisfies SyncReply);

      reply.type('application/json');
      if (json.length < COMPRESS_FROM_CHARS || !headers['accept-encoding']?.includes('gzip')) return json;
      return reply.header('content-encoding', 'gzip').send(await promisify(gzip)(json, GZIP));
    },
  );
}
