import { z } from 'zod';
import { newsRegionSchema, newsTopicSchema } from './news-preferences.ts';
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
  /** Changes whenever its reports do. */
  version: z.string().optional(),
});
export type NewsStory = z.infer<typeof newsStorySchema>;

export const newsStoriesSchema = z.array(newsStorySchema);

const followedStorySchema = newsStorySchema.extend({
  /** When the server took in each of its reports, the latest first. */
  arrivals: z.array(instant),
});
export type FollowedStory = z.infer<typeof followedStorySchema>;

/** For each follow by its id: a topic's stories, or the one story. None once it has left the news. */
export const followingSchema = z.array(z.object({ id: z.string(), stories: z.array(followedStorySchema) }));
export type Following = z.infer<typeof followingSchema>;

/** What this server's feeds offer to choose from. */
export const newsChoicesSchema = z.object({
  languages: z.array(z.object({ code: z.string(), name: z.string() })),
  topics: z.array(newsTopicSchema),
  regions: z.array(newsRegionSchema),
  publishers: z.array(z.string()),
});
export type NewsChoices = z.infer<typeof newsChoicesSchema>;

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
