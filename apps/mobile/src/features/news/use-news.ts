import { useFocusEffect } from '@react-navigation/native';
import {
  followingSchema,
  isNewTo,
  newsStoriesSchema,
  type Follow,
  type FollowedStory,
  type NewsChange,
  type NewsPreferences,
} from '@visual-ai-answer/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { z } from 'zod';
import { useConnection, useData, useResource, useStoredValue } from '../../data';
import { usePreferences } from '../settings/use-preferences';
import { MINUTE_MS } from './wording';

const FRESH_MS = 2 * MINUTE_MS;

export type HomeNews = ReturnType<typeof useHomeNews>;

/** `stories` is missing until the server has heard of the follow. */
export type Followed = Follow & { stories?: FollowedStory[] };

export function useNewsPreferences(): [NewsPreferences, (change: NewsChange) => void] {
  const [{ news = {} }, change] = usePreferences();
  return [news, (wanted) => change({ news: wanted })];
}

function useNewsResource<Value>(path: string, schema: z.ZodType<Value>) {
  const { env } = useData();
  const [locale] = useState(() => env.region().locale);
  return useResource(`${path}?locale=${encodeURIComponent(locale)}`, schema, { maxAgeMs: FRESH_MS });
}

export const useStories = () => useNewsResource('/news', newsStoriesSchema);

export function useFollowed() {
  const [{ follows = [] }] = useNewsPreferences();
  const { data, refresh } = useNewsResource('/news/following', followingSchema);
  const followed = follows.map((follow): Followed => ({ ...follow, ...data?.find(({ id }) => id === follow.id) }));
  return { followed, refresh };
}

export function countNew(look: Pick<Follow, 'seenAt'>, story?: FollowedStory): number {
  return story?.arrivals.filter((arrivedAt) => isNewTo(look, arrivedAt)).length ?? 0;
}

/** Loads again once the server has heard of a choice that changes its lists, on whichever device that was made. */
function useReloadOnChoice(load: () => Promise<unknown>): void {
  const { sync } = useData();
  const connection = useConnection();
  const [{ news = {}, language, blockedSites }] = usePreferences();
  const { topics, region, hiddenPublishers, follows } = news;
  const all = [news.language, language, topics, region, hiddenPublishers, blockedSites, follows?.map(({ id }) => id)];
  const choices = all.flat().filter(Boolean).join();
  const [loadedFor, setLoadedFor] = useStoredValue('resource:news-choices', '');
  useEffect(() => {
    if (choices === loadedFor) return;
    void sync.run().then(async ({ ok }) => {
      if (!ok) return;
      setLoadedFor(choices);
      await load();
    });
  }, [choices, loadedFor, setLoadedFor, load, sync, connection]);
}

/** Home holds this, as pulling anywhere on it refreshes the stories. */
export function useHomeNews() {
  const { env } = useData();
  const { refresh: loadStories, ...stories } = useStories();
  const { refresh: loadFollowed, followed } = useFollowed();
  const load = useCallback(() => Promise.all([loadStories(), loadFollowed()]), [loadStories, loadFollowed]);
  useReloadOnChoice(load);

  const focusLoadAt = useRef<number>(undefined);
  useFocusEffect(
    useCallback(() => {
      focusLoadAt.current ??= env.now();
      if (env.now() - focusLoadAt.current < FRESH_MS) return;
      focusLoadAt.current = env.now();
      void load();
    }, [env, load]),
  );

  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void load().finally(() => setRefreshing(false));
  }
  return { ...stories, followed, refreshing, refresh };
}
