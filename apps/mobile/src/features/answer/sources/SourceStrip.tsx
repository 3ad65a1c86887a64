import type { Source } from '@visual-ai-answer/contract';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { ChipRow, makeStyles, radius, Skeleton, space, Text, textUnits, Touchable } from '../../../ui';
import { SourceName } from './SourceName';

/** The drawer has the rest. */
const MOST_CARDS = 10;
/** A phone shows no more than these, so the others can follow a frame later. */
const FIRST_FRAME_CARDS = 3;
const AWAITED_CARDS = [1, 2, 3];

function AwaitedCard() {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.awaited]}>
      <Skeleton height={10} width="50%" />
      <Skeleton height={10} />
      <Skeleton height={10} width="70%" />
    </View>
  );
}

interface Props {
  /** With none, blank cards hold their room. */
  sources: Source[];
  onOpen: (source: Source) => void;
}

export const SourceStrip = memo(function SourceStrip({ sources, onOpen }: Props) {
  const styles = useStyles();
  const count = useDeferredValue(MOST_CARDS, FIRST_FRAME_CARDS);
  return (
    <View role="group" aria-label="Source cards">
      <ChipRow>
        {sources.length === 0 && AWAITED_CARDS.map((key) => <AwaitedCard key={`awaited ${key}`} />)}
        {sources.slice(0, count).map((source) => (
          <Touchable key={source.n} onPress={() => onOpen(source)} style={styles.card}>
            <SourceName source={source} />
            <Text variant="caption" numberOfLines={2}>
              {source.title}
            </Text>
          </Touchable>
        ))}
      </ChipRow>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: {
    width: textUnits(158),
    maxWidth: 250,
    minHeight: textUnits(79),
    gap: 2,
    paddingHorizontal: 11,
    paddingVertical: 9,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  awaited: { justifyContent: 'center', gap: space.sm },
}));
