import { Keyboard } from 'react-native';
import { useThread } from '../../../data';
import { useAsk } from '../../answer/use-ask';
import { useDraft } from '../../answer/use-draft';
import { Composer, type Message } from '../../composer/Composer';
import { BookmarkButton } from '../../saved/BookmarkButton';
import { ShareButton } from '../../share/ShareButton';
import { useEdits } from './use-edits';

interface Props {
  answerId: string;
  /** The day on screen. */
  day?: number;
  onChanged: () => void;
}

/** Words change the plan. A question about it is asked as a follow-up instead. */
export function ChangeBar({ answerId, day, onChanged }: Props) {
  const [text, setText] = useDraft(`draft:trip-change:${answerId}`);
  const { inWords } = useEdits(answerId);
  const ask = useAsk(useThread(answerId).at(-1) ?? answerId);

  async function send({ text: words, spoken }: Message) {
    const reply = await inWords(words, day);
    if (!reply.ok) return reply.failure;
    if (!reply.value.answer) return ask(words, { spoken });
    Keyboard.dismiss();
    onChanged();
    return undefined;
  }

  return (
    <Composer
      form="pill"
      label="Change anything"
      shortLabel="Change it"
      sendLabel="Send change"
      text={text}
      onChangeText={setText}
      onSend={send}
      aside={
        <>
          <BookmarkButton answerId={answerId} />
          <ShareButton answerId={answerId} />
        </>
      }
    />
  );
}
