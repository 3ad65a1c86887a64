import { FlatList } from 'react-native';
import { PullToRefresh } from './PullToRefresh';
import type { RefreshableListProps } from './RefreshableList';

/**
 * Legend List would add a twelfth to the first download, which holds FlatList anyway.
 * The control wraps the list, since it would get no touches among the rows.
 */
export function RefreshableList<Item>({ refreshing, onRefresh, ...list }: RefreshableListProps<Item>) {
  return (
    <PullToRefresh refreshing={refreshing} onRefresh={onRefresh}>
      <FlatList {...list} initialNumToRender={12} windowSize={7} />
    </PullToRefresh>
  );
}
