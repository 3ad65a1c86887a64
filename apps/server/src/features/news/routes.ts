import { followingSchema, newsChoicesSchema, newsStoriesSchema } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { preferencesOf } from '../../base/accounts/preferences.ts';
import type { App } from '../../base/http/app.ts';
import type { Platform } from '../../base/platform.ts';
import type { News } from './news.ts';
import type { Reader } from './reader.ts';

const querystring = z.object({ locale: z.string().max(35).optional() });

export function newsRoutes(app: App, { platform, news }: { platform: Pick<Platform, 'db'>; news: News }): void {
  async function readerOf({ userId, query }: { userId: string; query: z.infer<typeof querystring> }): Promise<Reader> {
    return { preferences: await preferencesOf(platform.db, userId), locale: query.locale };
  }

  app.get(
    '/news',
    {
      schema: {
        summary: 'Today’s stories for the user, best first',
        querystring,
        response: { 200: newsStoriesSchema },
      },
    },
    async (request) => news.home(await readerOf(request)),
  );
  app.get(
    '/news/following',
    { schema: { summary: 'The stories that the user follows', querystring, response: { 200: followingSchema } } },
    async (request) => news.following(await readerOf(request)),
  );
  app.get(
    '/news/choices',
    { schema: { summary: 'The languages, topics, regions and publishers', response: { 200: newsChoicesSchema } } },
    () => news.choices(),
  );
}
