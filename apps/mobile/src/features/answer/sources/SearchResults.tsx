import type { Source } from '@visual-ai-answer/contract';
import { StyleSheet, View } from 'react-native';
import { readableDate } from '../../../blocks/citations/wording';
import { Card, space, Text, Touchable } from '../../../ui';
import { Excerpt } from './Excerpt';
import { SourceName } from './SourceName';

/** Sources as the result of a question, when no model could write an answer. */
export function SearchResults({ sources, onOpen }: { sources: Source[]; onOpen: (source: Source) => void }) {
  if (sources.length === 0) return null;
  return (
    <View role="list" aria-label="Search results" style={styles.results}>
      {sources.map((source) => (
        <View key={source.n} role="listitem">
          <Touchable onPress={() => onOpen(source)}>
            <Card style={styles.result}>
              <SourceName source={source} detail={source.date && readableDate(source.date)} />
              <Text variant="heading" color="accent" numberOfLines={3}>
                {source.title}
              </Text>
              <Excerpt source={source} lines={5} variant="passage" />
            </Card>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ results: { gap: space.md }, result: { gap: 6 } });
