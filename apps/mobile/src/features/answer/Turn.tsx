import { hasContent } from '@visual-ai-answer/contract';
import { isToday } from 'date-fns/isToday';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BlockList } from '../../blocks/BlockList';
import { useAnswer, type LocalAnswer } from '../../data';
import { Button, column, directionOf, Notice, space, Text, useTextScale } from '../../ui';
import { dateOf, timeOf } from '../history/dates';
import { AnswerActions } from './AnswerActions';
import { AnswerStatus } from './AnswerStatus';
import { CachedLine } from './CachedLine';
import { Suggestions } from './Suggestions';

// For a phone of this width at the usual text size.
const PHONE_WIDTH = 390;
const TITLE_CHARS = 60;
const FOLDED_CHARS = 160;

/** A long question is set smaller and folded, so that the answer still starts on the first screen. */
function Question({ text, first }: { text: string; first: boolean }) {
  const [unfolded, setUnfolded] = useState(false);
  const width = Math.min(useWindowDimensions().width, column.maxWidth);
  const length = (text.length * useTextScale() * PHONE_WIDTH) / width;
  const folded = length > FOLDED_CHARS && !unfolded;
  return (
    <View {...directionOf(text)}>
      <Text
        heading={first ? 1 : 2}
        variant={length > TITLE_CHARS ? 'subtitle' : 'title'}
        numberOfLines={folded ? 3 : undefined}
      >
        {text}
      </Text>
      {folded && (
        <Button
          variant="plain"
          label="Show all"
          aria-label="Show all of the question"
          onPress={() => setUnfolded(true)}
          style={styles.unfold}
        />
      )}
    </View>
  );
}

function hasUnsourcedClaims({ sources, blocks }: LocalAnswer): boolean {
  return sources.length > 0 && blocks.some(({ claims }) => claims?.some(({ support }) => support.length === 0));
}

interface Props {
  id: string;
  first: boolean;
  last: boolean;
  onReplaced: (newId: string) => void;
}

/** One question and its answer. It reads its own answer, so earlier turns rest while a new one streams. */
export const Turn = memo(function Turn({ id, first, last, onReplaced }: Props) {
  const answer = useAnswer(id);
  // What stands under a finished answer is drawn after its last words, not in one long task with them.
  const wasStreaming = useDeferredValue(answer?.status === 'streaming');
  if (!answer) return null;
  const { title, createdAt, cachedAt, status, blocks } = answer;
  const ended = status !== 'streaming' && !wasStreaming;
  return (
    <View style={styles.turn}>
      {!(first && isToday(createdAt)) && (
        <Text variant="caption" color="muted" style={styles.date}>
          {isToday(createdAt) ? 'Today' : dateOf(Date.parse(createdAt))}, {timeOf(Date.parse(createdAt))}
        </Text>
      )}
      <Question text={title} first={first} />
      {cachedAt && <CachedLine id={id} cachedAt={cachedAt} onReplaced={onReplaced} />}
      <BlockList answer={answer}>
        {ended && hasUnsourcedClaims(answer) && (
          <Notice tone="warning" message="Claims marked ? are unsourced: none of the sources was found to say them." />
        )}
        <AnswerStatus answer={answer} onReplaced={onReplaced} hideAge />
        {ended && blocks.some(hasContent) && <AnswerActions answer={answer} />}
        {ended && last && <Suggestions title="Keep exploring" questions={answer.suggestions} parentId={id} />}
      </BlockList>
    </View>
  );
});

const styles = StyleSheet.create({
  turn: { gap: space.md },
  date: { marginBottom: -space.sm },
  unfold: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.md },
});
