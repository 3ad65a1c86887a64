import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { PullToRefresh } from './PullToRefresh';

type Scrolling = Pick<ScrollViewProps, 'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'style' | 'testID'>;

export interface RefreshableListProps<Item> extends Scrolling {
  data: Item[];
  renderItem: (row: { item: Item }) => ReactElement;
  keyExtractor: (item: Item) => string;
  getItemType: (item: Item) => string;
  estimatedItemSize: number;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  refreshing: boolean;
  onRefresh: () => void;
}

export function RefreshableList<Item>({ refreshing, onRefresh, ...list }: RefreshableListProps<Item>) {
  return (
    <LegendList
      {...list}
      recycleItems={false}
      refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />}
    />
  );
}
