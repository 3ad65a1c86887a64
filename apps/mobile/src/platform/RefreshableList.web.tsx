import { LegendList } from '@legendapp/list/react-native';
import { PullToRefresh } from './PullToRefresh';
import type { RefreshableListProps } from './RefreshableList';

/** On the web the list would put the control among its rows, where it gets no touches. */
export function RefreshableList<Item>({ refreshing, onRefresh, ...list }: RefreshableListProps<Item>) {
  return (
    <PullToRefresh refreshing={refreshing} onRefresh={onRefresh}>
      <LegendList {...list} />
    </PullToRefresh>
  );
}
