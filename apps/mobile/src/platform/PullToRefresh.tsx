import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../ui';

/** A scroll view's `refreshControl`, in the app's colours. */
export function PullToRefresh(props: RefreshControlProps) {
  const { accent, card } = useColors();
  return <RefreshControl tintColor={accent} colors={[accent]} progressBackgroundColor={card} {...props} />;
}
