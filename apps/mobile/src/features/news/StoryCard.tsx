import type { NewsStory } from '@visual-ai-answer/contract';
import { useRef } from 'react';
import { View } from 'react-native';
import { useData } from '../../data';
import { useAppNavigation } from '../../navigation/routes';
import { haptics, makeStyles, radius, Skeleton, space, Text, toast, Touchable, useNow, useTextScale } from '../../ui';
import { StoryPicture } from './StoryPicture';
import { useStories } from './use-news';
import { ageOf, MINUTE_MS } from './wording';

const picture = { width: 92, height: 72 };

function useOpenStory({ id: storyId, version }: NewsStory) {
  const navigation = useAppNavigation();
  const { answers } = useData();
  const opening = useRef(false);
  return async () => {
    if (opening.current) return;
    opening.current = true;
    haptics.tap();
    const started = await answers.start({ kind: 'news', storyId, version }).finally(() => (opening.current = false));
    if (started.ok) navigation.navigate('NewsStory', { id: started.value });
    else toast(started.failure.message, { tone: 'error' });
  };
}

export function StoryCard({ story, badge }: { story: NewsStory; badge?: string }) {
  const styles = useStyles();
  const open = useOpenStory(story);
  const textScale = useTextScale();
  const { title, publisher, outlets, publishedAt, imageUrl } = story;
  const details = [outlets > 1 && `${outlets} outlets`, ageOf(publishedAt, useNow(MINUTE_MS))];
  return (
    <Touchable onPress={() => void open()} style={styles.row}>
      <View style={styles.words}>
        {badge ? (
          <View style={styles.badge}>
            <Text variant="caption" weight="semibold" color="accent">
              {badge}
            </Text>
          </View>
        ) : null}
        <Text variant="label" numberOfLines={Math.round(4 * textScale)}>
          {title}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" weight="medium" color="accent">
            {publisher}
          </Text>
          <Text variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <StoryPicture url={imageUrl} style={styles.picture} />
    </Touchable>
  );
}

/** A card that an answer stored, brought up to date while its story is on Home. */
export function StoredStoryCard({ story }: { story: NewsStory }) {
  return (
    <StoryCard
      story={
        useStories().data?.find(({ id, publishedAt }) => id === story.id && publishedAt >= story.publishedAt) ?? story
      }
    />
  );
}

export function StoryCardSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.words, styles.lines]}>
        <Skeleton />
        <Skeleton width="70%" />
        <Skeleton width="45%" height={11} />
      </View>
      <Skeleton {...picture} radius={radius.md} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1, gap: 3 },
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  lines: { gap: space.sm },
  picture: { ...picture, borderRadius: radius.md },
}));
