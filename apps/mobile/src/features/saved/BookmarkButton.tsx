import Bookmark from 'lucide-react-native/icons/bookmark';
import { useCanKeep, useData, useIsSaved } from '../../data';
import { haptics, IconButton } from '../../ui';
import { storing } from '../history/storing';
import { useRemoveBookmark } from './useRemoveBookmark';

export function BookmarkButton({ answerId }: { answerId: string }) {
  const { bookmarks } = useData();
  const saved = useIsSaved(answerId);
  const canKeep = useCanKeep(answerId);
  const remove = useRemoveBookmark();

  function toggle() {
    haptics.tap();
    if (saved) remove(answerId);
    else storing(bookmarks.save(answerId), 'Saved');
  }

  return (
    <IconButton
      icon={Bookmark}
      label={saved ? 'Remove bookmark' : 'Bookmark'}
      filled={saved}
      color={saved ? 'accent' : 'ink'}
      disabled={!saved && !canKeep}
      onPress={toggle}
    />
  );
}
