import type { NewsStory } from '@visual-ai-answer/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../data';
import { Button, Card, Notice, space, Text } from '../../ui';
import { StoryCard, StoryCardSkeleton } from './StoryCard';
import { useNewsPreferences, type HomeNews } from './use-news';

const STORIES_A_PAGE = 10;

interface Props<Story> {
  /** Missing while they load. */
  stories: Story[] | undefined;
  badgeOf?: (story: Story) => string | undefined;
  whenEmpty: string;
  news: Pick<HomeNews, 'failure' | 'refreshing' | 'refresh'>;
}

export function StoryList<Story extends NewsStory>({ stories: given, badgeOf, whenEmpty, news }: Props<Story>) {
  const { failure, refreshing, refresh } = news;
  const offline = useConnection() === 'offline';
  const [{ hiddenPublishers = [] }] = useNewsPreferences();
  const [shown, setShown] = useState(STORIES_A_PAGE);
  // The server leaves them out too, but this works at once and offline.
  const stories = given?.filter(({ publisher }) => !hiddenPublishers.includes(publisher)) ?? [];
  const cause = offline
    ? 'New stories come when you are back online.'
    : failure && 'The latest stories could not be loaded.';
  const refreshButton = (
    <Button variant="plain" icon={RefreshCw} label="Refresh stories" busy={refreshing} onPress={refresh} />
  );

  if (!given && !cause) {
    return (
      <View role="progressbar" aria-label="Loading stories">
        <StoryCardSkeleton />
        <StoryCardSkeleton />
        <StoryCardSkeleton />
      </View>
    );
  }
  if (stories.length === 0) {
    return (
      <Card style={styles.empty}>
        <Text variant="label" style={styles.centered}>
          No stories right now
        </Text>
        <Text variant="caption" color="muted" style={styles.centered}>
          {cause ?? whenEmpty}
        </Text>
        {refreshButton}
      </Card>
    );
  }
  return (
    <>
      {cause && <Notice icon={offline ? WifiOff : undefined} message={`${cause} These are from earlier.`} />}
      <View>
        {stories.slice(0, shown).map((story) => (
          <StoryCard key={story.id} story={story} badge={badgeOf?.(story)} />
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
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.xs, marginTop: space.xs, paddingBottom: space.xs },
  centered: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
