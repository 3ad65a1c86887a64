import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Field } from './Field';
import { haptics } from './haptics';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { space } from './tokens';
import { Touchable } from './Touchable';

interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  /** Shown at the right, and searched too. */
  detail?: string;
}

interface Props<Value extends string> {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  selected?: Value | null;
  /** The sheet closes by itself afterwards. */
  onSelect: (value: Value) => void;
}

function fold(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** Exact matches come first, then names that start with the text, then those that hold it. */
function matching<Value extends string>(options: readonly PickerOption<Value>[], search: string) {
  const text = fold(search);
  if (!text) return options;
  const rank = ({ value, label, detail = '' }: PickerOption) => {
    const names = [value, label, detail].map(fold);
    if (names.includes(text)) return 0;
    if (names.some((name) => name.startsWith(text))) return 1;
    return names.some((name) => name.includes(text)) ? 2 : 3;
  };
  const ranks = options.map(rank);
  return [0, 1, 2].flatMap((wanted) => options.filter((_, index) => ranks[index] === wanted));
}

function Choices<Value extends string>({ options, selected, onSelect, onClose }: Props<Value>) {
  const [search, setSearch] = useState('');
  // What was chosen when the sheet opened leads the list, and stays there while it closes.
  const [first] = useState(selected);
  const isChosen = ({ value }: PickerOption) => value === first;
  const choose = (value: Value) => {
    haptics.select();
    onSelect(value);
    onClose();
  };
  return (
    <>
      <View style={styles.search}>
        <Field
          hideLabel
          label="Search"
          placeholder="Search"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
          leading={<Icon icon={Search} size={18} color="muted" />}
        />
      </View>
      <FlatList
        data={matching([...options.filter(isChosen), ...options.filter((option) => !isChosen(option))], search)}
        keyExtractor={(option) => option.value}
        initialNumToRender={16}
        windowSize={5}
        maxToRenderPerBatch={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="muted" style={styles.row}>
            Nothing matches. Try another spelling.
          </Text>
        }
        renderItem={({ item }) => (
          <Touchable onPress={() => choose(item.value)} style={styles.row}>
            <Text style={styles.label} weight={item.value === selected ? 'semibold' : undefined}>
              {item.label}
            </Text>
            {item.detail ? (
              <Text variant="callout" color="muted" style={styles.detail}>
                {item.detail}
              </Text>
            ) : null}
            {item.value === selected && <Icon icon={Check} color="accent" />}
          </Touchable>
        )}
      />
    </>
  );
}

export function PickerSheet<Value extends string>(props: Props<Value>) {
  return (
    <Sheet visible={props.visible} onClose={props.onClose} title={props.title} scroll={false}>
      <Choices {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  label: { flex: 1 },
  detail: { maxWidth: '50%' },
});
