import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  haptics,
  Icon,
  IconButton,
  Input,
  space,
  Text,
  textUnits,
  Touchable,
  touchTarget,
  type Glyph,
} from '../../../ui';
import { readCount } from './typed';

interface Titled {
  icon: Glyph;
  label: string;
}

function Title({ icon, label, children }: Titled & { children?: ReactNode }) {
  return (
    <View style={styles.title}>
      <Icon icon={icon} size={18} color="muted" />
      <View style={styles.words}>
        <Text>{label}</Text>
        {children}
      </View>
    </View>
  );
}

/** A value that is chosen in a sheet. */
export function ChoiceRow({ value, onPress, ...title }: Titled & { value: string; onPress: () => void }) {
  return (
    <Touchable aria-label={`${title.label}: ${value}`} onPress={onPress} style={styles.row}>
      <Title {...title} />
      <View style={styles.choice}>
        <Text weight="semibold">{value}</Text>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </View>
    </Touchable>
  );
}

interface CountProps extends Titled {
  value: string;
  onChange: (value: string) => void;
  hint?: string;
  error?: string;
}

/** A number to step or type. It may pass its limit, so that the limit can be explained. */
export function CountRow({ value, onChange, hint, error, ...title }: CountProps) {
  const count = Math.trunc(readCount(value)) || 0;
  const noun = title.label.toLowerCase();
  const step = (by: number) => {
    haptics.select();
    onChange(String(Math.max(1, count + by)));
  };
  return (
    <View>
      <View style={styles.row}>
        <Title {...title}>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </Title>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            variant="secondary"
            label={`Fewer ${noun}`}
            disabled={count <= 1}
            onPress={() => step(-1)}
          />
          <Input
            aria-label={title.label}
            aria-invalid={Boolean(error)}
            variant="heading"
            inputMode="numeric"
            selectTextOnFocus
            maxLength={3}
            value={value}
            onChangeText={onChange}
            style={styles.count}
          />
          <IconButton
            icon={Plus}
            variant="secondary"
            label={`More ${noun}`}
            disabled={count > 1 && Boolean(error)}
            onPress={() => step(1)}
          />
        </View>
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 6,
  },
  title: { flexGrow: 1, flexBasis: textUnits(110), flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.xs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { width: textUnits(touchTarget), minHeight: touchTarget, textAlign: 'center' },
  error: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
