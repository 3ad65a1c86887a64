import { newsStoriesSchema } from '@visual-ai-answer/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Newspaper from 'lucide-react-native/icons/newspaper';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, useResource } from '../../data';
import { Button, Card, Notice, SectionHeading, space, Text } from '../../ui';
import { StoryCard, StoryCardSkeleton } from './StoryCard';
import { MINUTE_MS } from './wording';

const STORIES_A_PAGE = 10;

/** Home holds this, as pulling anywhere on it refreshes the stories. */
export function useTodayStories() {
  const resource = useResource('/news', newsStoriesSchema, { maxAgeMs: 2 * MINUTE_MS });
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void resource.refresh().finally(() => setRefreshing(false));
  }
  return { ...resource, refreshing, refresh };
}

export function TodayStories({ today }: { today: ReturnType<typeof useTodayStories> }) {
  const { data: stories = [], loading, failure, refreshing, refresh } = today;
  const offline = useConnection() === 'offline';
  const [shown, setShown] = useState(STORIES_A_PAGE);
  const cause = offline
    ? 'New stories come when you are back online.'
    : failure && 'The latest stories could not be loaded.';
  const refreshButton = (
    <Button variant="plain" icon={RefreshCw} label="Refresh stories" busy={refreshing} onPress={refresh} />
  );

  return (
    <View style={styles.section}>
      <SectionHeading icon={Newspaper} title="Today" />
      {loading && !offline ? (
        <View role="progressbar" aria-label="Loading stories">
          <StoryCardSkeleton />
          <StoryCardSkeleton />
          <StoryCardSkeleton />
        </View>
      ) : stories.length === 0 ? (
        <Card style={styles.empty}>
          <Text variant="label">No stories right now</Text>
          <Text variant="caption" color="muted" style={styles.centered}>
            {cause ?? 'They appear here as publishers report them.'}
          </Text>
          {refreshButton}
        </Card>
      ) : (
        <>
          {cause && <Notice icon={offline ? WifiOff : undefined} message={`${cause} These are from earlier.`} />}
          <View>
            {stories.slice(0, shown).map((story) => (
              <StoryCard key={story.id} story={story} />
            ))}
          </View>
          <View style={styles.actions}>
            {stories.length > shown && (
              <Button
                variant="plain"
                icon={ChevronDown}
                label="More stories"
                onPress={() => setShown(shown + STORIES_A_PAGE)}
              />
            )}
            {refreshButton}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  empty: { alignItems: 'center', gap: space.xs, marginTop: space.xs, paddingBottom: space.xs },
  centered: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
