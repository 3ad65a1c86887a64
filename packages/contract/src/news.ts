import { z } from 'zod';
import { instant, pictureUrl, webUrl } from './primitives.ts';

export const newsStorySchema = z.object({
  id: z.string(),
  title: z.string(),
  imageUrl: pictureUrl.nullable(),
  publisher: z.string(),
  /** When its latest report appeared. */
  publishedAt: instant,
  /** Outlets that only reprint another's text are not counted. */
  outlets: z.int().positive().default(1),
});
export type NewsStory = z.infer<typeof newsStorySchema>;

export const newsStoriesSchema = z.array(newsStorySchema);

const articleLink = z.object({
  title: z.string(),
  url: webUrl,
  publishedAt: instant,
  extract: z.string(),
  /** Set when it repeats the text of an earlier article. */
  syndicated: z.boolean().optional(),
});

export const coverageSchema = z.object({
  outlets: z.array(z.object({ publisher: z.string(), articles: z.array(articleLink) })),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const keyPointsBlockId = 'key-points';
