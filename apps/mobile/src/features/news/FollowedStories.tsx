import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Rss from 'lucide-react-native/icons/rss';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, SectionHeading, space, Text } from '../../ui';
import { counted } from '../answer/steps/wording';
import { StoryCard } from './StoryCard';
import { countNew, useNewsPreferences, type Followed } from './use-news';

const UNFOLDED = 2;

function QuietStory({ id, title, stories }: Followed) {
  const [, change] = useNewsPreferences();
  return (
    <View style={styles.quiet}>
      <View style={styles.words}>
        <Text variant="label" color="muted" numberOfLines={2}>
          {title}
        </Text>
        {stories && (
          <Text variant="caption" color="muted">
            No reports this week
          </Text>
        )}
      </View>
      <IconButton quiet icon={X} label={`Unfollow ${title}`} onPress={() => change({ unfollow: id })} />
    </View>
  );
}

/** Those with something new come first, and are never folded away. */
export function FollowedStories({ followed }: { followed: Followed[] }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const rows = followed
    .map((follow) => ({ follow, story: follow.stories?.[0], fresh: countNew(follow, follow.stories?.[0]) }))
    .reverse()
    .sort((a, b) => b.fresh - a.fresh || Number(!a.story) - Number(!b.story))
    // Two that were followed may have become one.
    .filter(({ story }, place, all) => !story || all.findIndex((row) => row.story?.id === story.id) === place);
  const shown = rows.filter(({ fresh }, place) => isUnfolded || fresh > 0 || place < UNFOLDED);
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading icon={Rss} title="Following" />
      <View>
        {shown.map(({ follow, story, fresh }) =>
          story ? (
            <StoryCard key={follow.id} story={story} badge={fresh > 0 ? counted(fresh, 'new report') : undefined} />
          ) : (
            <QuietStory key={follow.id} {...follow} />
          ),
        )}
      </View>
      {shown.length < rows.length && (
        <Button
          variant="plain"
          icon={ChevronDown}
          label={`${rows.length - shown.length} more with nothing new`}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  quiet: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 9, marginRight: -space.md },
  words: { flex: 1, gap: 3 },
});
