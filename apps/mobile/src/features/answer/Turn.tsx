import type { RequestOf } from '@visual-ai-answer/contract';
import { isToday } from 'date-fns/isToday';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { SourceActionsContext, type SourceActions } from '../../blocks/citations/source-actions';
import { useAnswer } from '../../data';
import { Footnote, IconButton, space, Text } from '../../ui';
import { Attached } from '../attachments/shown/Attached';
import { dateOf, timeOf } from '../history/dates';
import { onlySites } from '../sites/ChosenSites';
import { AnswerActions } from './AnswerActions';
import { AnswerBody } from './AnswerBody';
import { AnswerStatus } from './AnswerStatus';
import { CachedLine } from './CachedLine';
import { EditQuestion } from './EditQuestion';
import { Question } from './Question';
import { SetbackNotice } from './SetbackNotice';
import { BlockedSiteNotice, BlockSiteButton } from './sources/BlockSite';
import { Suggestions } from './Suggestions';
import { useAnnouncedEnd } from './use-announced-end';
import { useAskAgain } from './use-ask-again';

function Scope({ request: { sites = [], near } }: { request: RequestOf<'ask'> }) {
  if (sites.length === 0 && !near) return null;
  return (
    <View style={styles.scope}>
      {sites.length > 0 && <Footnote icon={Globe} text={onlySites(sites)} />}
      {near ? <Footnote icon={MapPin} text={`Near ${near}`} /> : null}
    </View>
  );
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
  const { refresh, repeat } = useAskAgain(id, onReplaced);
  // What stands under a finished answer is drawn after its last words, not in one long task with them.
  const wasStreaming = useDeferredValue(answer?.status === 'streaming');
  useAnnouncedEnd(answer?.request.kind === 'ask' ? answer : undefined);
  if (!answer) return null;
  const { title, request, createdAt, cachedAt, status } = answer;
  const ended = status !== 'streaming' && !wasStreaming;

  const sourceActions: SourceActions = (source, closeSheet) => (
    <>
      <BlockSiteButton source={source} />
      <BlockedSiteNotice
        source={source}
        onAnswerAgain={() => {
          closeSheet();
          refresh();
        }}
      />
    </>
  );
  return (
    <View style={styles.turn}>
      {!(first && isToday(createdAt)) && (
        <Text variant="caption" color="muted" style={styles.date}>
          {isToday(createdAt) ? 'Today' : dateOf(Date.parse(createdAt))}, {timeOf(Date.parse(createdAt))}
        </Text>
      )}
      <Attached answer={answer} />
      <Question text={title} first={first} />
      {request.kind === 'ask' && <Scope request={request} />}
      {cachedAt && <CachedLine id={id} cachedAt={cachedAt} onReplaced={onReplaced} />}
      {request.kind === 'ask' && <SetbackNotice answer={answer} onReplaced={onReplaced} />}
      <SourceActionsContext value={request.kind === 'ask' ? sourceActions : undefined}>
        <AnswerBody answer={answer} status={<AnswerStatus answer={answer} onReplaced={onReplaced} hideAge />}>
          {ended && (
            <AnswerActions answer={answer}>
              {status === 'complete' && <IconButton quiet icon={RefreshCw} label="Another answer" onPress={refresh} />}
              {request.kind === 'ask' && <EditQuestion request={request} onAsk={repeat} />}
            </AnswerActions>
          )}
          {ended && last && <Suggestions title="Keep exploring" questions={answer.suggestions} parentId={id} />}
        </AnswerBody>
      </SourceActionsContext>
    </View>
  );
});

const styles = StyleSheet.create({
  turn: { gap: space.md },
  date: { marginBottom: -space.sm },
  scope: { marginTop: -space.xs },
});
