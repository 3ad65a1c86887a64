import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import { EmptyState } from '../../ui';
import { dateOf } from '../history/dates';
import { EntryList } from '../history/EntryList';
import { useRemoveBookmark } from './useRemoveBookmark';

export function SavedScreen() {
  const remove = useRemoveBookmark();
  return (
    <EntryList
      list="saved"
      title="Saved"
      empty={<EmptyState icon={Bookmark} title="Nothing saved yet" message="Bookmark an answer to keep it here." />}
      whenOf={(entry) => dateOf(entry.at)}
      removal={{ icon: BookmarkX, label: 'Remove', onRemove: (entry) => remove(entry.id) }}
    />
  );
}
