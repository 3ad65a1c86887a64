import type { Follow } from '@visual-ai-answer/contract';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, IconButton, SectionHeading, space } from '../../ui';
import { FollowedStories } from './FollowedStories';
import { NewsSheet } from './NewsSheet';
import { StoryList } from './StoryList';
import { countNew, useNewsPreferences, type Followed, type HomeNews } from './use-news';

type Look = Pick<Follow, 'id' | 'seenAt'>;

const newStoriesOf = ({ stories = [] }: Followed, look: Look) => stories.filter((story) => countNew(look, story) > 0);

function TopicChip({ topic, ...props }: { topic: Followed; selected: boolean; onPress: () => void }) {
  const { length } = newStoriesOf(topic, topic);
  return <Chip label={length > 0 ? `${topic.title} · ${length} new` : topic.title} {...props} />;
}

export function TodayStories({ news }: { news: HomeNews }) {
  const [{ topics: chosen = [] }, change] = useNewsPreferences();
  const [isChoosing, setIsChoosing] = useState(false);
  // The open topic as it was before this look, so that its new stories stay marked.
  const [look, setLook] = useState<Look>();
  const topics = news.followed.filter(({ kind }) => kind === 'topic');
  const followed = news.followed.filter(({ kind }) => kind === 'story');
  const others = news.data?.filter(({ id }) => !followed.some(({ stories }) => stories?.[0]?.id === id));
  const topic = topics.find(({ id }) => id === look?.id);

  function lookAt({ id, title, seenAt, stories = [] }: Followed): void {
    setLook({ id, seenAt });
    const latest = stories
      .flatMap(({ arrivals }) => arrivals[0] ?? [])
      .sort()
      .pop();
    if (latest && latest > seenAt) change({ seen: { id, title, seenAt: latest } });
  }

  return (
    <>
      <FollowedStories followed={followed} />
      <View style={styles.section}>
        <SectionHeading icon={Newspaper} title="Today">
          <IconButton
            quiet
            icon={SlidersHorizontal}
            label="Choose your news"
            onPress={() => setIsChoosing(true)}
            style={styles.choose}
          />
        </SectionHeading>
        {topics.length > 0 && (
          <ChipRow>
            <Chip label="Top stories" selected={!topic} onPress={() => setLook(undefined)} />
            {topics.map((each) => (
              <TopicChip key={each.id} topic={each} selected={each === topic} onPress={() => lookAt(each)} />
            ))}
          </ChipRow>
        )}
        {topic && look ? (
          <StoryList
            key={topic.id}
            stories={topic.stories && [...new Set([...newStoriesOf(topic, look), ...topic.stories])]}
            badgeOf={(story) => (countNew(look, story) > 0 ? 'New' : undefined)}
            whenEmpty={`Stories on “${topic.title}” appear here as publishers report them.`}
            news={news}
          />
        ) : (
          <StoryList
            stories={others?.length ? others : news.data}
            whenEmpty={
              chosen.length > 0
                ? 'There is nothing on your topics today. Try choosing more.'
                : 'They appear here as publishers report them.'
            }
            news={news}
          />
        )}
      </View>
      <NewsSheet visible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  choose: { marginVertical: -space.sm, marginRight: -space.md },
});
