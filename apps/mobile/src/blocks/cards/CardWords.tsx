import { detailsText, type ListCard } from '@visual-ai-answer/contract';
import { StyleSheet, View } from 'react-native';
import { NumberBadge, space, Text } from '../../ui';
import { Inline } from '../markdown/Inline';
import { Markdown } from '../markdown/Markdown';

interface Props {
  card: ListCard;
  growing?: boolean;
  credit?: string;
  isNarrow?: boolean;
}

export function CardWords({ card, growing, credit, isNarrow }: Props) {
  const { number, name, text, details } = card;
  const credits = new Set([details?.publisher, credit].filter(Boolean));
  return (
    <View style={styles.words}>
      <View style={styles.head}>
        {number !== undefined && <NumberBadge number={number} />}
        {name ? (
          <Inline text={name} variant={isNarrow ? 'callout' : 'body'} weight="semibold" style={styles.name} />
        ) : null}
      </View>
      {text ? <Markdown text={text} variant={isNarrow ? 'caption' : 'callout'} growing={growing} /> : null}
      {credits.size > 0 && (
        <View style={styles.foot}>
          {details && (
            <Text variant="caption" weight="semibold" color="accent">
              {detailsText(details)}
            </Text>
          )}
          <Text variant="micro" color="muted" numberOfLines={1}>
            {(details ? '' : 'Photo: ') + [...credits].join(' · Photo: ')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, gap: 2, paddingHorizontal: 14, paddingVertical: space.md },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  name: { flexShrink: 1 },
  foot: { marginTop: 'auto', paddingTop: 6 },
});
