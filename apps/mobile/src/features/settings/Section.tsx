import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, Divider, Footnote, Icon, space, Text, Touchable, useColors, type Glyph } from '../../ui';

/** A titled card of settings rows. */
export function Section({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text heading={2} variant="control" weight="semibold" color="muted">
        {title}
      </Text>
      <Card padded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note ? <Footnote text={note} /> : null}
    </View>
  );
}

interface RowProps {
  icon: Glyph;
  label: string;
  /** The current choice, for a row that opens a picker. */
  value?: string;
  danger?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function Row({ icon, label, value, danger, busy, onPress }: RowProps) {
  const colors = useColors();
  return (
    <Touchable aria-busy={busy} onPress={busy ? undefined : onPress} style={styles.row}>
      <Icon icon={icon} size={20} color={danger ? 'danger' : 'accent'} />
      <View style={styles.words}>
        <Text color={danger ? 'danger' : 'ink'}>{label}</Text>
        {value ? (
          <Text variant="callout" color="muted" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {busy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {value !== undefined && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  value: { maxWidth: '100%' },
});
