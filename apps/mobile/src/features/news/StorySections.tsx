import { keyPointsBlockId } from '@visual-ai-answer/contract';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { BlockList } from '../../blocks/BlockList';
import type { LocalAnswer } from '../../data';
import { Skeleton, space, Text, textUnits } from '../../ui';

const LINE_WIDTHS = ['100%', '92%', '55%', '96%', '70%'] as const;

function PendingKeyPoints({ stage }: Pick<LocalAnswer, 'stage'>) {
  const doing = stage === 'writing' ? 'Writing the key points' : 'Reading the articles';
  return (
    <View role="progressbar" aria-label={doing} style={styles.pending}>
      <Text variant="caption" color="muted">
        {doing}…
      </Text>
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </View>
  );
}

interface Props {
  answer: LocalAnswer;
  onKeyPointsLayout: (event: LayoutChangeEvent) => void;
}

/** The key points are written after the rest has come, so room is kept for them. */
export function StorySections({ answer, onKeyPointsLayout }: Props) {
  const { blocks, status, stage } = answer;
  const place = blocks.findIndex(({ id }) => id === keyPointsBlockId);
  const keyPoints = blocks[place];
  const streaming = status === 'streaming';
  return (
    <>
      {place !== 0 && <BlockList answer={answer} blocks={keyPoints ? blocks.slice(0, place) : blocks} />}
      {keyPoints && (
        <>
          <View onLayout={onKeyPointsLayout} style={streaming && styles.room}>
            <BlockList answer={answer} blocks={[keyPoints]} />
            {streaming && !keyPoints.claims?.length && <PendingKeyPoints stage={stage} />}
          </View>
          <BlockList answer={answer} blocks={blocks.slice(place + 1)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  room: { minHeight: textUnits(280) },
  pending: { gap: space.lg, marginTop: space.sm },
});
