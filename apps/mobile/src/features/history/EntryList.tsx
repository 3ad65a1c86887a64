import type { SyncList } from '@visual-ai-answer/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useData, useEntries, useSyncOnFocus, useSyncState, type Entry } from '../../data';
import { PullToRefresh } from '../../platform/PullToRefresh';
import { RefreshableList } from '../../platform/RefreshableList';
import { EmptyState, Field, Header, Icon, IconButton, Screen, Skeleton, space, Text } from '../../ui';
import { SyncNotice } from '../settings/SyncNotice';
import { EntryRow, type Removal } from './EntryRow';

type Item = Entry | string;

interface Props {
  list: SyncList;
  title: string;
  /** Controls beside the title, shown while the list has entries. */
  actions?: ReactNode;
  empty: ReactNode;
  /** Entries with the same heading are grouped under it. */
  headingOf?: (entry: Entry) => string;
  whenOf: (entry: Entry) => string;
  removal: Removal;
}

function withHeadings(entries: Entry[], headingOf?: Props['headingOf']): Item[] {
  const headings = entries.map((entry) => headingOf?.(entry));
  return entries.flatMap((entry, index) => {
    const heading = headings[index];
    return heading && heading !== headings[index - 1] ? [heading, entry] : [entry];
  });
}

function Loading() {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.top}>
      {[0, 1, 2, 3].map((row) => (
        <Skeleton key={row} height={68} />
      ))}
    </View>
  );
}

function useRefresh() {
  const { sync } = useData();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void sync.run().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

const DOUBLE_TAP_MS = 500;

/** The next row moves under the finger as one goes, and would take the second half of a double tap. */
function useOncePerTap(remove: Removal['onRemove']): Removal['onRemove'] {
  const lastAt = useRef(-Infinity);
  return (entry) => {
    if (performance.now() - lastAt.current < DOUBLE_TAP_MS) return;
    lastAt.current = performance.now();
    remove(entry);
  };
}

/** The searchable screen behind History and Saved. */
export function EntryList({ list, title, actions, empty, headingOf, whenOf, removal }: Props) {
  const [search, setSearch] = useState('');
  const { entries, showMore } = useEntries(list, search);
  const arriving = useSyncState((state) => state.arriving && !state.failure);
  useSyncOnFocus();
  const refresh = useRefresh();
  const onRemove = useOncePerTap(removal.onRemove);
  const hasEntries = Boolean(entries?.length);

  function renderItem({ item }: { item: Item }) {
    if (typeof item !== 'string')
      return <EntryRow entry={item} when={whenOf(item)} removal={{ ...removal, onRemove }} />;
    return (
      <Text heading={2} variant="control" weight="semibold" color="muted" style={styles.heading}>
        {item}
      </Text>
    );
  }

  function withoutEntries() {
    if (search) return <EmptyState icon={Search} title="Nothing found" message="Try fewer or different words." />;
    return entries && !arriving ? empty : <Loading />;
  }

  return (
    <Screen
      scroll={false}
      header={
        <Header large title={title}>
          {hasEntries && actions}
        </Header>
      }
    >
      <View style={styles.top}>
        <SyncNotice />
        {(hasEntries || search !== '') && (
          <Field
            hideLabel
            label={`Search ${title.toLowerCase()}`}
            placeholder={`Search ${title.toLowerCase()}`}
            value={search}
            onChangeText={setSearch}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            leading={<Icon icon={Search} size={18} color="muted" />}
            trailing={
              search !== '' && (
                <IconButton
                  icon={X}
                  label="Empty the search"
                  color="muted"
                  style={styles.reset}
                  onPress={() => setSearch('')}
                />
              )
            }
          />
        )}
      </View>
      {entries && hasEntries ? (
        <RefreshableList
          {...refresh}
          testID="entries"
          data={withHeadings(entries, headingOf)}
          renderItem={renderItem}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.threadId)}
          getItemType={(item) => typeof item}
          estimatedItemSize={86}
          onEndReached={showMore}
          onEndReachedThreshold={1.5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.list}
        />
      ) : (
        <ScrollView
          refreshControl={<PullToRefresh {...refresh} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.empty}
        >
          {withoutEntries()}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  reset: { marginRight: -space.md },
  list: { flex: 1 },
  empty: { flexGrow: 1 },
  heading: { paddingHorizontal: space.gutter, paddingTop: space.gutter, paddingBottom: space.xs },
});
