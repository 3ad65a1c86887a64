import { hasContent, keyPointsBlockId } from '@visual-ai-answer/contract';
import List from 'lucide-react-native/icons/list';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { BlockList } from '../../blocks/BlockList';
import { useAnswer, type LocalAnswer } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, Header, Screen, SectionHeading, Skeleton, space } from '../../ui';
import { AnswerActions } from '../answer/AnswerActions';
import { AnswerStatus } from '../answer/AnswerStatus';
import { CachedLine } from '../answer/CachedLine';
import { FollowUpBar } from '../answer/FollowUpBar';
import { SourcesButton } from '../answer/sources/SourcesButton';
import { Suggestions } from '../answer/Suggestions';
import { StoryHeading, StorySkeleton } from './StoryHeading';

function PendingKeyPoints() {
  return (
    <View style={styles.pending}>
      <SectionHeading icon={List} title="Key points" />
      <View role="progressbar" aria-label="Writing the key points" style={styles.page}>
        <Skeleton />
        <Skeleton width="92%" />
        <Skeleton width="55%" />
      </View>
    </View>
  );
}

/** The key points come last, so their place is held. */
function Sections({ answer }: { answer: LocalAnswer }) {
  const { blocks, status } = answer;
  const keyPoints = blocks.find(({ id }) => id === keyPointsBlockId);
  const place = keyPoints ? blocks.indexOf(keyPoints) : blocks.length;
  const below = blocks.slice(place).filter(hasContent);
  return (
    <>
      <BlockList answer={answer} blocks={blocks.slice(0, place)} />
      {status === 'streaming' && keyPoints && !hasContent(keyPoints) && <PendingKeyPoints />}
      {below.length > 0 && <BlockList answer={answer} blocks={below} />}
    </>
  );
}

function Page({ answer, onReplaced }: { answer: LocalAnswer; onReplaced: (newId: string) => void }) {
  const { id, status, blocks, cachedAt } = answer;
  const streaming = status === 'streaming';
  return (
    <>
      {blocks.length > 0 && (
        <>
          <StoryHeading answer={answer} />
          {cachedAt && <CachedLine id={id} cachedAt={cachedAt} onReplaced={onReplaced} />}
          <Sections answer={answer} />
        </>
      )}
      {blocks.length === 0 && streaming && <StorySkeleton />}
      <AnswerStatus answer={answer} onReplaced={onReplaced} hideAge />
      {blocks.length > 0 && !streaming && <AnswerActions answer={answer} />}
      {answer.status !== 'streaming' && (
        <Suggestions title="Keep exploring" questions={answer.suggestions} parentId={answer.id} />
      )}
    </>
  );
}

export function NewsStoryScreen({ route, navigation }: ScreenProps<'NewsStory'>) {
  const answer = useAnswer(route.params.id);
  const begun = answer && answer.blocks.length > 0;
  const gone = answer === null || (answer?.problem?.kind === 'refused' && answer.problem.status === 404);
  return (
    <Screen
      header={<Header title={begun ? undefined : 'News story'}>{answer && <SourcesButton answer={answer} />}</Header>}
      footer={begun && <FollowUpBar answer={answer} />}
      contentStyle={styles.page}
      scrollProps={{ tabIndex: 0, keyboardDismissMode: 'interactive' }}
    >
      {gone ? (
        <EmptyState
          icon={SearchX}
          title="This story is gone"
          message={answer?.problem?.message ?? 'It is no longer in your History or Saved.'}
          action={{ label: 'See today’s stories', onPress: () => navigation.popTo('Tabs', { screen: 'Ask' }) }}
        />
      ) : (
        answer && <Page answer={answer} onReplaced={(id) => navigation.setParams({ id })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md }, pending: { gap: space.lg, marginTop: space.sm } });
