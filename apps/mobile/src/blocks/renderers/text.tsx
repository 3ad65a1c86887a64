import { openingBlockId } from '@visual-ai-answer/contract';
import Quote from 'lucide-react-native/icons/quote';
import { use } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, space, Text } from '../../ui';
import { CitingContext } from '../citations/context';
import { Markdown } from '../markdown/Markdown';
import type { BlockProps, Renderer } from '../renderer';

function TextBlock({ block, growing }: BlockProps<'text'>) {
  const styles = useStyles();
  const { text, quote } = block.payload;
  const source = use(CitingContext)?.sources.find(({ n }) => n === block.sourceRefs[0]);
  // A lead quote is set like the answer that will take its place, so that nothing jumps.
  const opens = block.id === openingBlockId;
  return (
    <View style={[styles.block, quote && !opens && styles.quote]}>
      <Markdown text={text} variant={opens ? 'lead' : quote ? 'passage' : 'body'} growing={growing && !quote} />
      {quote && (
        <View style={styles.credit}>
          <Icon icon={Quote} size={12} color="muted" />
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.creditText}>
            Quoted from {source ? `${source.publisher}: ${source.title}` : 'a source'}
          </Text>
        </View>
      )}
    </View>
  );
}

export const text: Renderer<'text'> = { Body: TextBlock, icon: 'sparkles', words: (payload) => payload.text };

const useStyles = makeStyles((colors) => ({
  block: { gap: 6 },
  quote: { paddingLeft: 14, borderLeftWidth: 3, borderColor: colors.line },
  credit: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  creditText: { flex: 1 },
}));
