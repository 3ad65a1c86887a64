import { useData } from '../../data';
import { toast } from '../../ui';
import { storing } from '../history/storing';

/** Removes a bookmark and offers Undo. */
export function useRemoveBookmark(): (answerId: string) => void {
  const { bookmarks } = useData();
  const offerUndo = (undo: () => Promise<void>) =>
    toast('Removed from Saved', { action: { label: 'Undo', onPress: () => storing(undo()) } });
  return (answerId) => storing(bookmarks.remove(answerId).then(offerUndo));
}
