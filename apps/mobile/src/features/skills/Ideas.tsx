import type { Idea } from '@visual-ai-answer/contract';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { Card, copy, directionOf, IconButton, NumberBadge, space, Text } from '../../ui';

export function Ideas({ ideas }: { ideas: Idea[] }) {
  return ideas.map(({ title, detail }, index) => (
    <View key={index} {...directionOf(title)}>
      <Card padded={false} style={styles.card}>
        <View style={styles.number}>
          <NumberBadge number={index + 1} />
        </View>
        <View style={styles.words}>
          <Text variant={detail ? 'heading' : 'body'}>{title}</Text>
          {detail ? (
            <Text variant="callout" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={Copy}
          color="muted"
          label={`Copy idea ${index + 1}`}
          onPress={() => void copy(detail ? `${title}: ${detail}` : title)}
        />
      </Card>
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: space.xs },
  number: { paddingHorizontal: 10, paddingTop: 10 },
  words: { flex: 1, gap: 2, paddingVertical: 10 },
});
