import { shortName, type FoundPlace, type Point } from '@visual-ai-answer/contract';
import Building from 'lucide-react-native/icons/building';
import Flag from 'lucide-react-native/icons/flag';
import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Card,
  Field,
  haptics,
  Icon,
  IconButton,
  space,
  Text,
  Touchable,
  type Glyph,
  type InputHandle,
} from '../../../ui';
import { entryOf, type PlaceEntry } from './draft';
import { NO_SUCH_PLACE, useSuggestions } from './places';

const MAX_SUGGESTIONS = 5;
const kindIcons: Record<FoundPlace['kind'], Glyph> = {
  city: Building,
  landmark: Landmark,
  island: TreePalm,
  region: Mountain,
  country: Flag,
};

function Suggestion({ place, onPress }: { place: FoundPlace; onPress: () => void }) {
  const name = shortName(place);
  return (
    <Touchable onPress={onPress} style={styles.suggestion}>
      <Icon icon={kindIcons[place.kind]} size={18} color="muted" />
      <Text variant="callout" color="muted" style={styles.name}>
        <Text variant="label">{name}</Text>
        {place.name.slice(name.length)}
      </Text>
    </Touchable>
  );
}

interface Props {
  label: string;
  hideLabel?: boolean;
  placeholder: string;
  icon: Glyph;
  entry: PlaceEntry;
  near?: Point;
  onChange: (entry: PlaceEntry) => void;
  error?: string;
  hint?: string;
  /** Stands in the clear button's place while the field is empty. */
  whenEmpty?: ReactNode;
}

export function PlaceField({
  label,
  hideLabel,
  placeholder,
  icon,
  entry,
  near,
  onChange,
  error,
  hint,
  whenEmpty,
}: Props) {
  const input = useRef<InputHandle>(null);
  const found = useSuggestions(entry.place || entry.isHome ? '' : entry.text, near);
  const places = found?.ok ? found.value.slice(0, MAX_SUGGESTIONS) : [];
  const trouble = found && (found.ok ? (places.length === 0 ? NO_SUCH_PLACE : undefined) : found.failure.message);
  const pick = (place: FoundPlace) => {
    haptics.select();
    Keyboard.dismiss();
    onChange(entryOf(place));
  };
  const clear = () => {
    onChange({ text: '' });
    input.current?.focus();
  };
  return (
    <View style={styles.field}>
      <Field
        ref={input}
        label={label}
        hideLabel={hideLabel}
        placeholder={placeholder}
        value={entry.text}
        onChangeText={(text) => onChange({ text })}
        maxLength={100}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        error={error}
        hint={trouble ?? hint}
        leading={<Icon icon={icon} size={18} color={entry.place ? 'accent' : 'muted'} />}
        trailing={
          <View style={styles.trailing}>
            {entry.text ? (
              <IconButton icon={X} label={`Clear ${label.toLowerCase()}`} color="muted" onPress={clear} />
            ) : (
              whenEmpty
            )}
          </View>
        }
      />
      {places.length > 0 && (
        <Card padded={false} role="group" aria-label="Suggested places" style={styles.suggestions}>
          {places.map((place, index) => (
            <Suggestion key={index} place={place} onPress={() => pick(place)} />
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  trailing: { marginRight: -space.md },
  suggestions: { paddingVertical: space.xs },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  name: { flex: 1 },
});
