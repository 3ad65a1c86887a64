import ArrowUp from 'lucide-react-native/icons/arrow-up';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnswer, type LocalAnswer } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { Chip, EmptyState, Header, Screen, space } from '../../ui';
import { AnswerActions } from '../answer/AnswerActions';
import { AnswerStatus } from '../answer/AnswerStatus';
import { CachedLine } from '../answer/CachedLine';
import { FollowUpBar } from '../answer/FollowUpBar';
import { SourcesButton } from '../answer/sources/SourcesButton';
import { Suggestions } from '../answer/Suggestions';
import { StoryHeading, StorySkeleton } from './StoryHeading';
import { StorySections } from './StorySections';
import { useStillPage } from './use-still-page';

interface PageProps {
  answer: LocalAnswer;
  onReplaced: (newId: string) => void;
  /** Its sections. */
  children: ReactNode;
}

function Page({ answer, onReplaced, children }: PageProps) {
  const { id, status, blocks, cachedAt } = answer;
  const streaming = status === 'streaming';
  return (
    <>
      {blocks.length > 0 && (
        <>
          <StoryHeading answer={answer} />
          {cachedAt && <CachedLine id={id} cachedAt={cachedAt} onReplaced={onReplaced} />}
          {children}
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
  const { shown, hasMore, catchUp, scrollProps, onKeyPointsLayout } = useStillPage(answer);
  const begun = answer && answer.blocks.length > 0;
  const gone = answer === null || (answer?.problem?.kind === 'refused' && answer.problem.status === 404);
  return (
    <Screen
      header={
        <Header title={begun ? undefined : 'News story'}>
          {hasMore ? (
            <Chip selected icon={ArrowUp} label="Show the summary" onPress={catchUp} />
          ) : (
            answer && <SourcesButton answer={answer} />
          )}
        </Header>
      }
      footer={begun && <FollowUpBar answer={answer} />}
      contentStyle={styles.page}
      scrollProps={{ ...scrollProps, tabIndex: 0, keyboardDismissMode: 'interactive' }}
    >
      {gone ? (
        <EmptyState
          icon={SearchX}
          title="This story is gone"
          message={answer?.problem?.message ?? 'It is no longer in your History or Saved.'}
          action={{ label: 'See today’s stories', onPress: () => navigation.popTo('Tabs', { screen: 'Ask' }) }}
        />
      ) : (
        answer && (
          <Page answer={answer} onReplaced={(id) => navigation.setParams({ id })}>
            {shown && <StorySections answer={shown} onKeyPointsLayout={onKeyPointsLayout} />}
          </Page>
        )
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md } });
