import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import {
  answerIdSchema,
  syncLimits,
  syncReplySchema,
  syncRequestSchema,
  type SyncReply,
} from '@visual-ai-answer/contract';
import { z } from 'zod';
import { noContent } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { AnswerParts } from '../../engine/answers/answers.ts';
import { profileOf } from '../../base/accounts/profile.ts';
import { notFound } from '../../engine/answers/admission.ts';
import {
  findBookmark,
  findSnapshot,
  listBookmarks,
  removeBookmark,
  saveBookmark,
} from '../../engine/answers/bookmarks.ts';
import { lockUser } from '../../engine/answers/changes.ts';
import { readFeed } from './feed.ts';
import { listHistory, turnIds, withdrawLinks } from './history.ts';
import { bookmarkSchema, pageSchema, threadSchema } from './listed.ts';
import { applyOperations } from './operations.ts';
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
      await answers.erase(userId, undefined, (trx) => withdrawLinks(trx, userId, now()));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/history/:answerId',
    { schema: { summary: 'Delete the thread of this answer', replies: noContent, params } },
    async ({ userId, params: { answerId } }, reply) => {
      const answer = await answers.get(userId, answerId);
      if (!answer) throw notFound();
      await answers.erase(userId, await turnIds(db, userId, answer.threadId));
      return reply.status(204).send();
    },
  );
}

function bookmarkRoutes(app: App, { platform: { db, now, scrub }, answers }: AnswerParts): void {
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
        const answer = (await answers.get(userId, answerId, trx)) ?? (await findSnapshot(trx, userId, answerId));
        if (!answer) throw notFound();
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

export function syncRoutes(app: App, services: AnswerParts): void {
  const { db, now } = services.platform;
  historyRoutes(app, services);
  bookmarkRoutes(app, services);

  app.post(
    '/sync',
    {
      bodyLimit: syncLimits.bodyBytes,
      schema: {
        summary: "Apply a device's operations, then read a page of changes",
        replies: { 200: syncReplySchema },
        body: syncRequestSchema,
      },
    },
    async ({ userId, body, headers }, reply) => {
      await applyOperations(services, userId, body);
      const page = await readFeed(db, userId, body);
      const json = JSON.stringify({
        ...page,
        user: await profileOf(db, userId),
        now: now().toISOString(),
      } satisfies SyncReply);

      reply.type('application/json');
      if (json.length < COMPRESS_FROM_CHARS || !headers['accept-encoding']?.includes('gzip')) return json;
      return reply.header('content-encoding', 'gzip').send(await promisify(gzip)(json, GZIP));
    },
  );
}
