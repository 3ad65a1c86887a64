import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, space, Text, textUnits, type Glyph } from '../../../ui';

/** Chips under a label. */
export function Group({ label, hint, children }: { label: string; hint?: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="control" color="muted">
        {label}
      </Text>
      <Chips>{children}</Chips>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const Chips = ({ children }: { children: ReactNode }) => <View style={styles.wrap}>{children}</View>;

/** Fields side by side, or one under the other when they would be too narrow. */
export function Pair({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.wrap, styles.pair]}>
      {Children.map(children, (child) => (
        <View style={styles.half}>{child}</View>
      ))}
    </View>
  );
}

export function More(button: { icon: Glyph; label: string; onPress: () => void }) {
  return <Button variant="plain" {...button} style={styles.more} />;
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
  pair: { rowGap: space.md },
  half: { flexGrow: 1, flexBasis: textUnits(140) },
  more: { alignSelf: 'flex-start', marginLeft: -space.md, marginVertical: -space.sm },
});
