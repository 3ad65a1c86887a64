import { hasContent } from '@visual-ai-answer/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useData, type LocalAnswer } from '../../data';
import { waitToAsk } from '../../data/api/failure';
import { EmptyState, Notice, space, useNow } from '../../ui';
import { AnswerNotices, lackOfSources } from './AnswerNotices';
import { CachedLine } from './CachedLine';
import { SetbackNotice } from './SetbackNotice';
import { troubleOf } from './trouble';
import { useAnnouncedEnd } from './use-announced-end';
import { useAskAgain } from './use-ask-again';

function Wait({ retryAt, onRetry }: { retryAt: number; onRetry: () => void }) {
  const now = useNow(1_000);
  if (now < retryAt) return <Notice tone="warning" icon={Hourglass} message={waitToAsk(retryAt, now).message} />;
  return <Notice tone="info" message="You can ask again now." action={{ label: 'Retry', onPress: onRetry }} />;
}

interface Props {
  answer: LocalAnswer;
  /** Retry and Refresh make a new answer, which the screen should then show. */
  onReplaced: (newId: string) => void;
  /** For a screen that shows a cached answer's age elsewhere. */
  hideAge?: boolean;
}

/** Stands under an answer once it has ended, so that nothing is pushed along while it grows. */
export function AnswerStatus({ answer, onReplaced, hideAge }: Props) {
  const { session } = useData();
  const { busy, retry, repeat } = useAskAgain(answer.id, onReplaced);
  // A question's turn does both itself: it is there before the first word, and its reader is taken to its top.
  const standsAlone = answer.request.kind !== 'ask';
  const setback = standsAlone && answer.setback;
  useAnnouncedEnd(standsAlone ? answer : undefined);

  const { id, request, status, blocks, problem, notices, cachedAt } = answer;
  const trouble = troubleOf(answer);
  const aged = !hideAge && cachedAt;
  if (status === 'streaming' || !(trouble || setback || aged || notices.length > 0 || lackOfSources(answer)))
    return null;

  const icon = problem?.kind === 'offline' ? WifiOff : CircleAlert;
  const remedy =
    problem?.kind === 'signedOut'
      ? { label: 'Sign in', onPress: session.signInAgain }
      : { label: busy ? 'Retrying…' : 'Retry', onPress: retry };
  return (
    <View style={styles.status}>
      {setback && <SetbackNotice answer={answer} onReplaced={onReplaced} />}
      {problem?.kind === 'rateLimited' ? (
        <Wait retryAt={problem.retryAt} onRetry={retry} />
      ) : trouble && request.kind === 'ask' && status === 'failed' && !blocks.some(hasContent) ? (
        <EmptyState icon={icon} title="No answer this time" message={trouble} action={remedy} />
      ) : trouble ? (
        <Notice tone={status === 'failed' ? 'danger' : 'warning'} icon={icon} message={trouble} action={remedy} />
      ) : null}
      <AnswerNotices answer={answer} onTown={(near) => request.kind === 'ask' && repeat({ ...request, near })} />
      {aged ? <CachedLine id={id} cachedAt={aged} onReplaced={onReplaced} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: space.md } });
