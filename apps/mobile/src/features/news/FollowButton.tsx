import { isNewTo, type Answer } from '@visual-ai-answer/contract';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent } from 'react';
import { Chip, haptics, toast } from '../../ui';
import { useFollowed, useNewsPreferences } from './use-news';

/** While it shows, a followed story counts as seen up to when this page was made. */
export function FollowButton({ storyId, answer: { title, createdAt: seenAt } }: { storyId: string; answer: Answer }) {
  const [, change] = useNewsPreferences();
  const follows = useFollowed().followed.filter(
    ({ kind, id, stories }) => kind === 'story' && (id === storyId || stories?.[0]?.id === storyId),
  );
  const isFollowed = follows.length > 0;

  const noteLook = useEffectEvent((at: string) => {
    for (const follow of follows) if (isNewTo(follow, at)) change({ seen: { id: follow.id, title, seenAt: at } });
  });
  useEffect(() => {
    if (isFollowed) noteLook(seenAt);
  }, [isFollowed, seenAt]);

  function toggle(): void {
    haptics.tap();
    for (const { id } of follows) change({ unfollow: id });
    if (isFollowed) return;
    change({ follow: { kind: 'story', id: storyId, title, seenAt } });
    toast('New reports on this story will show on Home');
  }

  return (
    <Chip
      icon={isFollowed ? Check : Plus}
      label={isFollowed ? 'Following' : 'Follow'}
      selected={isFollowed}
      onPress={toggle}
    />
  );
}
