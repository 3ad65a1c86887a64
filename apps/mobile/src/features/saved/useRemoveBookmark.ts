import { useData } from '../../data';
import { storingWithUndo } from '../history/storing';

/** Removes a bookmark and offers Undo. */
export function useRemoveBookmark(): (answerId: string) => void {
  const { bookmarks } = useData();
  return (answerId) => {
    // Removing it twice would replace the Undo with one that has nothing to put back.
    if (bookmarks.ids.getState().has(answerId)) storingWithUndo(bookmarks.remove(answerId), 'Removed from Saved');
  };
}
