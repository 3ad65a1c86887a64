import { openingBlockId } from '@visual-ai-answer/contract';
import Quote from 'lucide-react-native/icons/quote';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, radius, space, Text } from '../../ui';
import { CitingContext } from '../citations/context';
import { Markdown } from '../markdown/Markdown';
import type { BlockProps } from './props';

function Credit({ block }: Pick<BlockProps<'text'>, 'block'>) {
  const source = use(CitingContext)?.sources.find(({ n }) => n === block.sourceRefs[0]);
  const opens = block.id === openingBlockId;
  // The section's heading may already name the page.
  const names = source ? [source.publisher, source.title].filter((name) => name !== block.title) : [];
  return (
    <View style={styles.credit}>
      {(opens || !block.title) && <Icon icon={Quote} size={12} color="muted" />}
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.creditText}>
        Quoted from {names.join(': ') || 'a source'}
      </Text>
    </View>
  );
}

export function TextBlock({ block, growing }: BlockProps<'text'>) {
  const { text, quote } = block.payload;
  const opens = block.id === openingBlockId;
  if (quote && !opens) {
    return (
      <Card style={styles.quote}>
        <Markdown text={text} variant="passage" />
        <Credit block={block} />
      </Card>
    );
  }
  // A lead quote is set like the answer that will take its place, so that nothing jumps.
  return (
    <View style={styles.block}>
      <Markdown text={text} variant={opens ? 'lead' : 'body'} growing={growing && !quote} />
      {quote && block.title ? (
        <Text variant="caption" weight="medium" color="muted">
          {block.title}
        </Text>
      ) : null}
      {quote && <Credit block={block} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  quote: { gap: space.sm, paddingVertical: 14, borderRadius: radius.md },
  credit: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  creditText: { flex: 1 },
});
