import { StyleSheet } from 'react-native';
import { Card, space, Text } from '../../ui';
import type { BlockProps } from './props';

export function ResultBlock({ block: { payload } }: BlockProps<'result'>) {
  return (
    <Card style={styles.card}>
      <Text variant="callout" color="muted">
        {payload.label}
      </Text>
      <Text selectable variant="display" color="accent">
        {payload.value}
      </Text>
      {payload.detail ? (
        <Text variant="caption" color="muted">
          {payload.detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, padding: space.gutter } });
