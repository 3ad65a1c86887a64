import { z } from 'zod';
import { instant, pictureUrl, webUrl } from './primitives.ts';

export const newsStorySchema = z.object({
  id: z.string(),
  title: z.string(),
  imageUrl: pictureUrl.nullable(),
  publisher: z.string(),
  publishedAt: instant,
  outlets: z.int().positive().default(1),
});
export type NewsStory = z.infer<typeof newsStorySchema>;

const articleLink = z.object({ title: z.string(), url: webUrl, publishedAt: instant, extract: z.string() });

export const coverageSchema = z.object({
  outlets: z.array(z.object({ publisher: z.string(), articles: z.array(articleLink) })),
});
