import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';
import { useData } from '../../data';
import { Button, EmptyState, space } from '../../ui';
import { dayOf, timeOf } from './dates';
import { EntryList } from './EntryList';
import { storingWithUndo } from './storing';
import { useClearHistory } from './useClearHistory';

export function HistoryScreen() {
  const { history, store } = useData();
  const { clear, clearing } = useClearHistory();
  return (
    <EntryList
      list="history"
      title="History"
      actions={<Button variant="plain" label="Clear all" busy={clearing} onPress={clear} style={styles.clear} />}
      empty={<EmptyState icon={Clock} title="No history yet" message="What you ask shows here, on all your devices." />}
      headingOf={(entry) => dayOf(entry.at, store.now())}
      whenOf={(entry) => timeOf(entry.at)}
      removal={{
        icon: Trash,
        label: 'Delete',
        onRemove: (entry) => storingWithUndo(history.removeThreadSoon(entry.threadId), 'Deleted from History'),
      }}
    />
  );
}

// In large text it stands under the title, in line with it.
const styles = StyleSheet.create({ clear: { marginLeft: -space.md } });
