import { hasContent, type Answer } from '@visual-ai-answer/contract';
import { useData } from '../../data';
import { Composer } from '../composer/Composer';
import { DeepSwitch } from '../composer/DeepSwitch';
import { BookmarkButton } from '../saved/BookmarkButton';
import { ShareButton } from '../share/ShareButton';
import { silence } from '../voice/reading';
import { activityOf } from './steps/wording';
import { useAskField } from './use-ask';

/** Once there are words, a tool's work shows here rather than under them, where the growing text would push it along. */
function pauseOf(answer: Answer): string | undefined {
  const hasWords = answer.blocks.some((block) => block.type === 'text' && hasContent(block));
  const usesTool = answer.steps?.some(({ status }) => status === 'running');
  return hasWords && usesTool ? `${activityOf(answer).verb}…` : undefined;
}

interface FieldProps extends Pick<Answer, 'id' | 'threadId' | 'status'> {
  shownId: string;
  pause?: string;
}

/** It takes no whole answer, so that it rests while the words stream in. */
function FollowUpField({ id, threadId, status, shownId, pause }: FieldProps) {
  const { answers } = useData();
  const { composing, deep } = useAskField(`draft:thread:${threadId}`, id);

  function stop() {
    silence();
    answers.stop(id);
  }
  return (
    <Composer
      {...composing}
      form="pill"
      label="Ask a follow-up"
      shortLabel="Follow up"
      placeholder={pause}
      sendLabel="Send follow-up"
      onStop={status === 'streaming' ? stop : undefined}
      tools={<DeepSwitch {...deep} />}
      aside={
        <>
          <BookmarkButton answerId={shownId} />
          <ShareButton answerId={shownId} />
        </>
      }
    />
  );
}

interface Props {
  /** The turn that a follow-up continues. */
  answer: Answer;
  /** The turn that is bookmarked or shared, when the user has scrolled to another. */
  shownId?: string;
}

/** A thread's footer: the composer, with Stop in it while the answer streams, then bookmark and share. */
export function FollowUpBar({ answer, shownId }: Props) {
  const { id, threadId, status } = answer;
  return <FollowUpField id={id} threadId={threadId} status={status} shownId={shownId ?? id} pause={pauseOf(answer)} />;
}
