import { hasContent } from '@visual-ai-answer/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData, type LocalAnswer } from '../../data';
import { waitToAsk } from '../../data/api/failure';
import { announce, EmptyState, Footnote, haptics, Notice, space, useNow } from '../../ui';
import { CachedLine } from './CachedLine';
import { useAskAgain } from './use-ask-again';

const failures = {
  busy: 'The model is busy right now. Try again in a moment.',
  failed: 'This answer could not be made.',
};

/** What went wrong with an answer, in words; nothing for one that is streaming or whole. */
function troubleOf({ status, problem, failure }: LocalAnswer): string | undefined {
  if (status === 'failed') return problem?.message ?? failure?.message ?? failures[failure?.code ?? 'failed'];
  if (status !== 'incomplete') return undefined;
  return problem ? `This answer is incomplete. ${problem.message}` : 'This answer is incomplete.';
}

function useAnnouncedEnd(answer: LocalAnswer): void {
  const wasStreaming = useRef(false);
  const { status } = answer;
  const trouble = troubleOf(answer);
  useEffect(() => {
    if (wasStreaming.current && status !== 'streaming') {
      announce(trouble ?? 'Answer complete');
      haptics[status === 'failed' ? 'error' : 'tap']();
    }
    wasStreaming.current = status === 'streaming';
  }, [status, trouble]);
}

function Wait({ retryAt, onRetry }: { retryAt: number; onRetry: () => void }) {
  const now = useNow(1_000);
  if (now < retryAt) return <Notice tone="warning" icon={Hourglass} message={waitToAsk(retryAt, now).message} />;
  return <Notice tone="info" message="You can ask again now." action={{ label: 'Retry', onPress: onRetry }} />;
}

const saysNoModel = ({ code }: { code: string }) => code === 'computed' || code === 'no-model';

/** No AI wrote a computed card, an answer made without a model, or the help that opens one in an emergency. */
function lacksSources({ request, sources, blocks, notices }: LocalAnswer): boolean {
  const afterHelp = blocks.slice(blocks.findIndex(({ type }) => type === 'help') + 1);
  return request.kind === 'ask' && sources.length === 0 && !notices.some(saysNoModel) && afterHelp.some(hasContent);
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
  const { busy, retry } = useAskAgain(answer.id, onReplaced);
  useAnnouncedEnd(answer);

  const { id, request, status, blocks, problem, notices, cachedAt } = answer;
  const trouble = troubleOf(answer);
  const aged = !hideAge && cachedAt;
  if (status === 'streaming' || !(trouble || aged || notices.length > 0 || lacksSources(answer))) return null;

  const icon = problem?.kind === 'offline' ? WifiOff : CircleAlert;
  const remedy =
    problem?.kind === 'signedOut'
      ? { label: 'Sign in', onPress: session.signInAgain }
      : { label: busy ? 'Retrying…' : 'Retry', onPress: retry };
  return (
    <View style={styles.status}>
      {problem?.kind === 'rateLimited' ? (
        <Wait retryAt={problem.retryAt} onRetry={retry} />
      ) : trouble && request.kind === 'ask' && status === 'failed' && !blocks.some(hasContent) ? (
        <EmptyState icon={icon} title="No answer this time" message={trouble} action={remedy} />
      ) : trouble ? (
        <Notice tone={status === 'failed' ? 'danger' : 'warning'} icon={icon} message={trouble} action={remedy} />
      ) : null}
      {lacksSources(answer) && <Notice icon={Sparkles} message="Written by AI, no sources found" />}
      {notices.map(({ code, message }) =>
        request.kind === 'ask' && saysNoModel({ code }) ? (
          <Footnote key={code} text={message} />
        ) : (
          <Notice key={code} message={message} />
        ),
      )}
      {aged ? <CachedLine id={id} cachedAt={aged} onReplaced={onReplaced} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: space.md } });
