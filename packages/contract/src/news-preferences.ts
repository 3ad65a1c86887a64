import { z } from 'zod';
import { instant } from './primitives.ts';

export const newsTopicSchema = z.enum([
  'world',
  'politics',
  'business',
  'technology',
  'science',
  'health',
  'sport',
  'culture',
]);
export type NewsTopic = z.infer<typeof newsTopicSchema>;

export const newsRegionSchema = z.enum([
  'africa',
  'asia',
  'europe',
  'latin-america',
  'middle-east',
  'north-america',
  'oceania',
]);
export type NewsRegion = z.infer<typeof newsRegionSchema>;

export const newsLimits = { follows: 30, hiddenPublishers: 100, topicChars: 60 } as const;

const followSchema = z.object({
  kind: z.enum(['story', 'topic']),
  /** A story's id when it was followed, or a topic in lower case. */
  id: z.string().min(1).max(100),
  /** A story's headline at the last look, or a topic as it was typed. */
  title: z.string().trim().min(1).max(200),
  /** What the server took in after this is new. */
  seenAt: instant,
});
export type Follow = z.infer<typeof followSchema>;

const topics = z.array(newsTopicSchema).max(newsTopicSchema.options.length);
const language = z.string().regex(/^[a-z]{2,3}$/, 'Use an ISO 639 code such as es');
const publishers = z
  .array(z.string().min(1).max(260))
  .max(newsLimits.hiddenPublishers, `You can hide up to ${newsLimits.hiddenPublishers} publishers`);

export const newsPreferencesSchema = z
  .object({
    topics,
    region: newsRegionSchema,
    language,
    hiddenPublishers: publishers,
    follows: z
      .array(followSchema)
      .max(newsLimits.follows, `You can follow up to ${newsLimits.follows} stories and topics`),
    changedAt: instant,
  })
  .partial();
export type NewsPreferences = z.infer<typeof newsPreferencesSchema>;

export const newsChangeSchema = z
  .strictObject({
    topics,
    region: newsRegionSchema.nullable(),
    language: language.nullable(),
    hide: publishers,
    unhide: publishers,
    follow: followSchema,
    unfollow: followSchema.shape.id,
    seen: followSchema.omit({ kind: true }),
  })
  .partial();
export type NewsChange = z.infer<typeof newsChangeSchema>;

export const isNewTo = ({ seenAt }: Pick<Follow, 'seenAt'>, arrivedAt: string) =>
  Date.parse(arrivedAt) > Date.parse(seenAt);

/** A look only moves forward, never past the present, and does not bring back what another device has unfollowed. */
export function withNewsChange(before: NewsPreferences, change: NewsChange, now: Date): NewsPreferences {
  const { topics = before.topics, region = before.region, language = before.language } = change;
  const { hide = [], unhide = [], follow, unfollow, seen } = change;
  const { hiddenPublishers = [], follows = [] } = before;
  const added = follow && !follows.some(({ id }) => id === follow.id) ? [follow] : [];
  return {
    topics,
    region: region ?? undefined,
    language: language ?? undefined,
    hiddenPublishers: [...new Set([...hiddenPublishers, ...hide])].filter((name) => !unhide.includes(name)),
    follows: [...follows, ...added]
      .filter(({ id }) => id !== unfollow)
      .map((each) => (each.id === seen?.id && isNewTo(each, seen.seenAt) ? { ...each, ...seen } : each))
      .map((each) => (Date.parse(each.seenAt) > now.getTime() ? { ...each, seenAt: now.toISOString() } : each)),
    changedAt: now.toISOString(),
  };
}
