import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import { PullToRefresh } from './PullToRefresh';

export type RefreshableListProps<Item> = LegendListProps<Item> & { refreshing: boolean; onRefresh: () => void };

export function RefreshableList<Item>({ refreshing, onRefresh, ...list }: RefreshableListProps<Item>) {
  return <LegendList {...list} refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />} />;
}
