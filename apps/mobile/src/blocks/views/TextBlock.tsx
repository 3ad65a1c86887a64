import { openingBlockId } from '@visual-ai-answer/contract';
import Quote from 'lucide-react-native/icons/quote';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Footnote, radius, space } from '../../ui';
import { CitingContext } from '../citations/context';
import { Markdown } from '../markdown/Markdown';
import { BoxedText } from './BoxedText';
import type { BlockProps } from './props';

function Credit({ block }: Pick<BlockProps<'text'>, 'block'>) {
  const source = use(CitingContext)?.sources.find(({ n }) => n === block.sourceRefs[0]);
  // The section's heading may already name the page.
  const names = source ? [source.publisher, source.title].filter((name) => name !== block.title) : [];
  const credit = `Quoted from ${names.join(': ') || 'a source'}`;
  const caveat = block.id === openingBlockId && block.title;
  return <Footnote icon={Quote} text={caveat ? `${credit}\n${caveat}` : credit} />;
}

export function TextBlock({ block, growing }: BlockProps<'text'>) {
  const { text, quote, box } = block.payload;
  const opens = block.id === openingBlockId;
  if (!text) return null;
  if (box) return <BoxedText {...{ box, text, growing }} title={block.title} />;
  if (quote && !opens) {
    return (
      <Card style={styles.quote}>
        <Markdown text={text} variant="passage" />
        <Credit block={block} />
      </Card>
    );
  }
  return (
    <View style={styles.block}>
      <Markdown text={text} variant={opens ? 'lead' : 'body'} growing={growing} standsAlone />
      {quote && <Credit block={block} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  quote: { gap: space.sm, paddingVertical: 14, borderRadius: radius.md },
});
